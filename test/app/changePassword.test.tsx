import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from '../support/clock';
import { enterText, pressControl, renderApp } from '../support/renderApp';

const ROUTE = 'POST /auth/change-password';
const VALID_PASSWORD = 'harmattan evening 42';

async function fillForm(
  newPassword = VALID_PASSWORD,
  repeatedPassword = newPassword,
) {
  const app = await renderApp();
  await app.navigate('ChangePassword');
  await enterText('Current password', 'old password 1');
  await enterText('New password', newPassword);
  await enterText('Repeat new password', repeatedPassword);
  return app;
}

test.each([
  ['short 1', 'short 1', /^Use at least 12 characters/],
  [VALID_PASSWORD, 'another password 1', /don't match/],
])(
  '%j repeated as %j is refused on the phone',
  async (password, repeatedPassword, message) => {
    const { api } = await fillForm(password, repeatedPassword);

    await pressControl('Save password');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(api.getRequests(ROUTE)).toEqual([]);
  },
);

test("the keyboard's Done key saves the password", async () => {
  const { api } = await fillForm();

  await flushUpdates(() =>
    fireEvent(screen.getByLabelText('Repeat new password'), 'submitEditing'),
  );

  expect(api.getRequests(ROUTE)).toHaveLength(1);
});

test("the server's field error is shown and the typed text is kept", async () => {
  const { api } = await fillForm();
  api.refuseNext(ROUTE, 400, {
    fieldErrors: { currentPassword: ['Wrong password.'] },
  });

  await pressControl('Save password');

  expect(screen.getByRole('alert')).toHaveTextContent('Wrong password.');
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(
    VALID_PASSWORD,
  );
});

test('saving offline says why it failed', async () => {
  const app = await fillForm();
  await app.setOffline(true);

  await pressControl('Save password');

  expect(screen.getByText(/Can't reach Watchpost/)).toBeOnTheScreen();
});

test('a saved password closes the form without asking', async () => {
  await fillForm();

  await pressControl('Save password');

  expect(screen.queryByLabelText('New password')).toBeNull();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('Keep editing stays on a form with changes', async () => {
  await fillForm();
  await pressControl('Back');

  await pressControl('Keep editing');

  expect(screen.getByLabelText('New password')).toHaveDisplayValue(
    VALID_PASSWORD,
  );
});

test('Discard leaves a form with changes', async () => {
  await fillForm();
  await pressControl('Back');

  await pressControl('Discard');

  expect(screen.queryByLabelText('New password')).toBeNull();
});
