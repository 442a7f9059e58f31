import {
  getIncomingAlert,
  listActiveAlerts,
  raiseAlert,
} from '../support/alertActions';
import { expect, test } from '../support/fixtures';

test("an officer's panic notifies the supervisor on shift within 5 s, and is open", async ({
  openPhone,
}) => {
  const officer = await openPhone('officer', { isOnShift: true });
  const supervisor = await openPhone('supervisor', { isOnShift: true });

  await raiseAlert(officer, 'Panic');

  await expect
    .poll(() => supervisor.getNotifications(), { timeout: 5000 })
    .toMatchObject([{ kind: 'panic', title: `Panic: ${officer.user.name}` }]);
  await expect(getIncomingAlert(supervisor)).toContainText(officer.user.name);
  expect(await listActiveAlerts(supervisor.api)).toMatchObject([
    {
      raisedBy: officer.user.id,
      siteName: 'Harbour Terminal',
      status: 'open',
      type: 'panic',
    },
  ]);
});

test('the raiser sees that the panic reached a responder', async ({
  openPhone,
}) => {
  const staff = await openPhone('staff');
  await openPhone('officer', { isOnShift: true });

  await raiseAlert(staff, 'Panic');

  await expect(staff.getText('Waiting for a response')).toBeVisible();
});

test('a tap on SOS raises a panic after the countdown', async ({
  openPhone,
}) => {
  const staff = await openPhone('staff');
  const officer = await openPhone('officer', { isOnShift: true });

  await staff.getButton('SOS').click();

  await expect(getIncomingAlert(officer)).toContainText(staff.user.name);
});
