import { getIncomingAlert, postAlert } from '../support/alertActions';
import { expect, test } from './support/fixtures';
import { getAlertNotifications } from './support/phoneActions';
import {
  expireResponseDeadline,
  getDeliveries,
  getEmailAddresses,
} from './support/serverState';

test('an alert that reaches no phone goes to the supervisors, by socket and by email', async ({
  openPhone,
  organisation,
  stack,
}) => {
  await organisation.startShift('officer');
  const supervisor = await openPhone('supervisor');

  await postAlert(await organisation.createApiClient('staff'), 'panic');

  await expect(getIncomingAlert(supervisor)).toBeVisible({ timeout: 60_000 });
  await expect
    .poll(() => getEmailAddresses(stack))
    .toEqual([
      organisation.getUser('depotSupervisor').email,
      supervisor.user.email,
    ]);
  expect(stack.getEmails()[0]).toContain(
    'Ngozi Eze raised a panic alert at Harbour Terminal',
  );
  await supervisor.getButton('View details').click();
  await expect(supervisor.getText('Amaka Obi').locator('../..')).toContainText(
    'Not reached',
  );
});

test('each deadline reminds the recipient, until someone acknowledges', async ({
  openPhone,
  organisation,
  stack,
}) => {
  const officer = await openPhone('officer', { isOnShift: true });
  const alertId = await postAlert(
    await organisation.createApiClient('staff'),
    'panic',
  );

  for (const notificationCount of [2, 3]) {
    await officer.getButton('View details').click();
    await expireResponseDeadline(stack, alertId);

    await expect(getIncomingAlert(officer)).toBeVisible();
    expect(await getAlertNotifications(officer, alertId)).toHaveLength(
      notificationCount,
    );
  }
  await officer.getButton('Acknowledge').click();
  await expect(getIncomingAlert(officer)).toBeHidden();
  await expireResponseDeadline(stack, alertId);
  await stack.arrange('alerts.run_periodic_tasks');

  expect(await getDeliveries(stack, alertId)).toContainEqual(
    expect.objectContaining({ name: officer.user.name, sequence: 3 }),
  );
});
