import { selectMenuItem } from '../e2e/support/accountActions';
import { test } from './support/fixtures';

test('an unreadable keychain', async ({ capture, installPhone }) => {
  const phone = await installPhone({
    configureDevice: (device) => {
      device.keychain.isReadFailing = true;
    },
  });
  await capture(phone, '01-unreadable-session');
});

test('signing out offline during a shift', async ({ capture, openPhone }) => {
  const phone = await openPhone('officer', { isOnShift: true });
  await phone.setAirplaneMode(true);
  await selectMenuItem(phone, 'Sign out');
  await phone.getText(/Your shift stays open/).waitFor();
  await capture(phone, '02-sign-out-offline');
});
