import { selectMenuItem } from '../e2e/support/accountActions';
import { raiseAlert } from '../e2e/support/alertActions';
import { test } from './support/fixtures';

test('an officer starts a shift', async ({ capture, openPhone }) => {
  const phone = await openPhone('officer');
  await phone.getButton(/^Current site/).click();
  await capture(phone, '01-site-picker');
  await phone.getButton('Cancel').click();
  await capture(phone, '02-off-shift');
  await phone.page.getByRole('switch', { name: 'On shift' }).click();
  await phone.page.getByRole('switch', { name: 'Share my location' }).click();
  await capture(phone, '03-on-shift');
  await phone.getButton('Open menu').click();
  await capture(phone, '04-drawer');
  await phone.getButton('Switch organisation').click();
  await capture(phone, '05-switch-organisation');
});

test('a phone that is not ready', async ({ capture, openPhone }) => {
  const phone = await openPhone('officer', {
    configureDevice: (device) => {
      device.location.permission = 'blocked';
      device.readiness.failingCheckIds = ['batteryOptimisation'];
    },
  });
  await phone.page.getByRole('switch', { name: 'On shift' }).click();
  await phone.getButton('Later').waitFor();
  await capture(phone, '06-shift-warning');
  await phone.getButton('Later').click();
  await phone.page.getByRole('switch', { name: 'Share my location' }).click();
  await capture(phone, '07-location-denied');
  await phone.getButton('Not now').click();
  await phone.getButton(/Fix$/).click();
  await capture(phone, '08-readiness-failing');
});

test('a test notification', async ({ capture, openPhone }) => {
  const phone = await openPhone('staff');
  await selectMenuItem(phone, 'Settings');
  await phone.getButton(/^Alert readiness/).click();
  await phone.getButton('Send a test').click();
  await phone.getText('The test reached this phone.').waitFor();
  await capture(phone, '09-readiness-passing');
});

test('the outbox', async ({ capture, openPhone }) => {
  const phone = await openPhone('staff');
  await phone.getButton(/^Sync status/).click();
  await capture(phone, '10-outbox-empty');
  await phone.getButton('Back').click();
  await phone.setAirplaneMode(true);
  await raiseAlert(phone, 'Panic');
  await phone.getButton('Back').click();
  await capture(phone, '11-offline');
  await selectMenuItem(phone, 'Sign out');
  await capture(phone, '12-sign-out-warning');
  await phone.getButton('Cancel').click();
  await phone
    .getButton(/^Sync status/)
    .first()
    .click();
  await capture(phone, '13-outbox-pending');

  await phone.setAirplaneMode(false);
  await phone.getText('Nothing waiting to send').waitFor();
  await phone.page.route('**/mark-safe', (route) =>
    route.fulfill({
      json: {
        code: 'not_found',
        fieldErrors: {},
        message: "We couldn't find that.",
      },
      status: 404,
    }),
  );
  await phone.getButton('SOS').click();
  await phone.getButton(/m safe$/).click();
  await phone.getButton("Yes, I'm safe").click();
  await phone.getButton('Back').click();
  await phone.getButton(/^Discard/).waitFor();
  await capture(phone, '14-outbox-failed');
});

test('a screen that fails to render', async ({ capture, openPhone }) => {
  const phone = await openPhone('staff');
  await phone.page.route('**/activity', (route) =>
    route.fulfill({ json: { results: [null] } }),
  );
  await selectMenuItem(phone, 'My activity');
  await phone.getHeading('Something went wrong').waitFor();
  await capture(phone, '15-recovery');
});

test('Home for the other roles', async ({ capture, openPhone }) => {
  await capture(await openPhone('staff'), '16-staff');
  await capture(await openPhone('admin'), '17-admin');
});
