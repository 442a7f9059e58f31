import { fireEvent, screen } from '@testing-library/react-native';

import { createOrganisation } from '../factories/accounts';
import { advanceTime, flushUpdates } from '../support/clock';
import {
  enterText,
  mountApp,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { startRuntime } from '../support/startRuntime';

async function selectOrganisation(hasSso = true) {
  const app = await renderApp({
    isSignedIn: false,
    records: { organisations: [createOrganisation({ hasSso })] },
  });
  await pressControl(/^Organisation/);
  await pressControl('Marina Logistics', 'radio');
  return app;
}

function emitWebViewEvent(name: string, url?: string) {
  return flushUpdates(() =>
    fireEvent(screen.getByTestId('sign-in-web-view'), name, url),
  );
}

test('signing in without an organisation asks for one', async () => {
  await renderApp({ isSignedIn: false });

  await pressControl('Sign in');

  expect(screen.getByText('Choose your organisation first.')).toBeOnTheScreen();
});

test('the organisation search goes to the server', async () => {
  const { api } = await renderApp({ isSignedIn: false });
  await pressControl(/^Organisation/);

  await enterText('Search', ' mar ');
  await advanceTime(1_000);

  expect(api.getRequests('GET /organisations').at(-1)?.query).toEqual({
    search: 'mar',
  });
});

test('the organisation list reloads when the network returns', async () => {
  const phone = await startRuntime({
    isSignedIn: false,
    records: { organisations: [createOrganisation()] },
  });
  await phone.setOffline(true);
  await mountApp(phone);
  await pressControl(/^Organisation/);

  await phone.setOffline(false);

  expect(screen.getByRole('radio')).toHaveAccessibleName('Marina Logistics');
});

test.each([
  [true, 'sso'],
  [false, 'password'],
])('with hasSso=%s, Sign in uses the %s method', async (hasSso, method) => {
  const { api } = await selectOrganisation(hasSso);

  await pressControl('Sign in');

  expect(api.getBodies('POST /auth/sso/start')).toMatchObject([{ method }]);
});

test('a refusal in the redirect is shown', async () => {
  const { device } = await selectOrganisation();
  await pressControl('Sign in');

  await emitWebViewEvent(
    'redirect',
    `${device.config.signInRedirectUri}?error=Ask+your+admin.`,
  );

  expect(screen.getByText('Ask your admin.')).toBeOnTheScreen();
});

test('a page that fails to load returns to Sign-in with a message', async () => {
  await selectOrganisation();
  await pressControl('Sign in');

  await emitWebViewEvent('error');

  expect(screen.getByText(/sign-in page didn't load/)).toBeOnTheScreen();
});

test('a code that the system browser reports twice is exchanged once', async () => {
  const { api, device } = await selectOrganisation();
  const redirectUrl = `${device.config.signInRedirectUri}?code=abc`;
  await pressControl('Sign in');
  await pressControl('Use my browser instead');

  await flushUpdates(() => {
    device.links.emitUrl(redirectUrl);
    device.links.emitUrl(redirectUrl);
  });

  expect(api.getBodies('POST /auth/token')).toMatchObject([{ code: 'abc' }]);
});

test('a redirect without a sign-in attempt is ignored', async () => {
  const { api, device } = await selectOrganisation();

  await flushUpdates(() =>
    device.links.emitUrl(`${device.config.signInRedirectUri}?code=abc`),
  );

  expect(api.getRequests('POST /auth/token')).toEqual([]);
});
