import { expect, test } from '../alerts/support/fixtures';
import {
  expireResponseDeadline,
  getAlertDetail,
  getEmailAddresses,
} from '../alerts/support/serverState';
import { expectNotifications, expectSingleAlert, postPanic } from './support';

test('a deadline that passes while the worker is dead, and is then processed twice, expands once', async ({
  openPhone,
  organisation,
  stack,
}) => {
  const officer = await openPhone('officer', { isOnShift: true });
  const supervisor = await openPhone('supervisor');
  await stack.worker.kill();
  const raise = await postPanic(await organisation.createApiClient('staff'));
  await expectNotifications(stack, officer, raise.id);

  await expireResponseDeadline(stack, raise.id);
  await stack.arrange('alerts.enqueue_deadline_task');
  await stack.arrange('alerts.enqueue_deadline_task');
  await stack.worker.start();
  await expect
    .poll(() => stack.getEmails().length, { timeout: 60_000 })
    .toBeGreaterThanOrEqual(2);
  await stack.arrange('alerts.run_periodic_tasks');

  expect(getEmailAddresses(stack)).toEqual([
    organisation.getUser('depotSupervisor').email,
    supervisor.user.email,
  ]);
  const { timeline } = await getAlertDetail(supervisor.api, raise.id);
  expect(timeline.map(({ kind }) => kind)).toEqual(['raised', 'expanded']);
  await expectNotifications(stack, officer, raise.id, {
    notificationCount: 2,
    sequence: 2,
  });
  await expectSingleAlert(stack, raise, [supervisor]);
});
