import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { createUser } from '../../factories/accounts';
import { SITE_ID, SITE_NAME } from '../../factories/sites';
import { enterText, pressControl, renderApp } from '../../support/renderApp';

beforeEach(() => {
  jest.mocked(useKeyboardState).mockReturnValue(false);
});

async function fillRequest() {
  const app = await renderApp({ role: 'staff' });
  await app.navigate('Visitors');
  await pressControl('Request a visit');
  await enterText("Visitor's name", ' Bola Ajayi ');
  await enterText('Purpose', 'Audit');
  return app;
}

test('a request defaults to the user as host, at the current site', async () => {
  const { api, user } = await fillRequest();

  await pressControl('Send request');

  expect(api.getBodies('POST /visitors')).toMatchObject([
    { host: user.name, name: 'Bola Ajayi', siteId: SITE_ID },
  ]);
});

test('a host without a current site gets the only site', async () => {
  const app = await renderApp({
    user: createUser({ currentSiteId: null, role: 'staff' }),
  });

  await app.navigate('NewVisitor');

  expect(screen.getByLabelText(`Site, ${SITE_NAME}`)).toBeOnTheScreen();
});

test('a sent request opens its detail', async () => {
  await fillRequest();

  await pressControl('Send request');

  expect(screen.getByText('Timeline')).toBeOnTheScreen();
});

test('a blank name is not sent', async () => {
  const { api } = await fillRequest();
  await enterText("Visitor's name", '  ');

  await pressControl('Send request');

  expect(screen.getByText("Enter the visitor's name.")).toBeOnTheScreen();
  expect(api.getRequests('POST /visitors')).toEqual([]);
});

test("the server's field error is shown", async () => {
  const { api } = await fillRequest();
  api.refuseNext('POST /visitors', 400, {
    fieldErrors: { expectedAt: ['That time has passed.'] },
  });

  await pressControl('Send request');

  expect(screen.getByText('That time has passed.')).toBeOnTheScreen();
});

test('a retry repeats the id', async () => {
  const { api } = await fillRequest();
  api.refuseNext('POST /visitors', 500);
  await pressControl('Send request');

  await pressControl('Send request');

  const [firstBody] = api.getBodies('POST /visitors');
  expect(api.getBodies('POST /visitors')).toEqual([firstBody, firstBody]);
});

test('the form cannot be sent offline', async () => {
  const app = await fillRequest();

  await app.setOffline(true);

  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
});

test('the offline notice is hidden while the keyboard is open', async () => {
  const app = await fillRequest();
  jest.mocked(useKeyboardState).mockReturnValue(true);

  await app.setOffline(true);

  expect(screen.queryByText(/Reconnect to save/)).toBeNull();
});

test('an officer registers a walk-in', async () => {
  const app = await renderApp();
  await app.navigate('Visitors');
  await pressControl('Walk-in');
  await enterText("Visitor's name", 'Bola Ajayi');
  await enterText('Host', 'Ngozi Eze');
  await enterText('Purpose', 'Delivery');

  await pressControl('Approve and check in');

  expect(screen.getByText('Visitor checked in')).toBeOnTheScreen();
});
