import { screen } from '@testing-library/react-native';

import { selectSites } from '@/store/selectors';
import { selectIsSessionLoaded, selectUser } from '@/store/slices/session';

import { enqueueEntry, raiseAlert, signOut } from '../support/actions';
import { advanceTime, flushUpdates } from '../support/clock';
import { mountApp, pressControl } from '../support/renderApp';
import { startRuntime, type TestPhone } from '../support/startRuntime';

async function restartWithUnreadableKeychain(phone?: TestPhone) {
  return (phone ?? (await startRuntime())).restart(({ api, device }) => {
    api.isOffline = false;
    api.requests.length = 0;
    device.keychain.isReadFailing = true;
  });
}

test('a read error neither signs out nor clears the cache', async () => {
  const { store } = await restartWithUnreadableKeychain();

  expect(selectIsSessionLoaded(store.getState())).toBe(false);
  expect(selectSites(store.getState())).toHaveLength(1);
});

test.each<[string, (phone: TestPhone) => Promise<void>]>([
  [
    'on foreground',
    ({ device }) => flushUpdates(() => device.lifecycle.setForeground(true)),
  ],
  ['after 5 s', () => advanceTime(5_000)],
])('the session is read again %s', async (_, trigger) => {
  const phone = await restartWithUnreadableKeychain();
  phone.device.keychain.isReadFailing = false;

  await trigger(phone);

  expect(selectUser(phone.store.getState())).toEqual(phone.user);
});

test("the user's queued item is sent once the session is read", async () => {
  const previousPhone = await startRuntime();
  await previousPhone.setOffline(true);
  await enqueueEntry(previousPhone);
  const { api, device } = await restartWithUnreadableKeychain(previousPhone);

  device.keychain.isReadFailing = false;
  await advanceTime(5_000);

  expect(api.getRequests('POST /deliveries/test')).toHaveLength(1);
});

test("a signed-out user's alert is sent once it can be read", async () => {
  const previousPhone = await startRuntime();
  await previousPhone.setOffline(true);
  const id = await raiseAlert(previousPhone, 'duress');
  await signOut(previousPhone);
  const { api, device } = await restartWithUnreadableKeychain(previousPhone);

  device.keychain.isReadFailing = false;
  await advanceTime(5_000);

  expect(api.getBodies('POST /alerts')).toMatchObject([{ id }]);
});

test('Try again opens the app once the keychain can be read', async () => {
  const { device } = await mountApp(await restartWithUnreadableKeychain());
  device.keychain.isReadFailing = false;

  await pressControl('Try again');

  expect(screen.getByLabelText('SOS')).toBeOnTheScreen();
});

test('Try again says when it has failed', async () => {
  await mountApp(await restartWithUnreadableKeychain());

  await pressControl('Try again');

  expect(screen.getByText(/^Still can't open/)).toBeOnTheScreen();
});

test('Sign in again opens Sign-in while the keychain stays unreadable', async () => {
  await mountApp(await restartWithUnreadableKeychain());

  await pressControl('Sign in again');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
