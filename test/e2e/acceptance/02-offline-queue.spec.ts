import { listActiveAlerts, raiseAlert } from '../support/alertActions';
import { expect, test } from '../support/fixtures';

test('a panic raised in airplane mode arrives once, with its original createdAt', async ({
  openPhone,
  organisation,
}) => {
  const raisedAt = new Date(Date.now() - 14 * 60_000);
  const supervisorApi = await organisation.startShift('supervisor');
  const staff = await openPhone('staff');
  await staff.setAirplaneMode(true);
  await staff.page.clock.setFixedTime(raisedAt);

  await raiseAlert(staff, 'Panic');
  await expect(staff.getText('Not sent yet')).toBeVisible();
  expect(await listActiveAlerts(supervisorApi)).toEqual([]);
  await staff.page.clock.setSystemTime(new Date());
  await staff.setAirplaneMode(false);

  await expect(
    staff.getText('It has not reached a responder yet. Still trying.'),
  ).toBeVisible();
  const alerts = await listActiveAlerts(supervisorApi);
  expect(alerts.map(({ createdAt }) => new Date(createdAt))).toEqual([
    raisedAt,
  ]);
});
