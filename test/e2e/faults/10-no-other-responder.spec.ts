import { expect, test } from '../alerts/support/fixtures';
import { getDeliveries } from '../alerts/support/serverState';
import { expectSingleAlert, raiseAndCapture } from './support';

test('the panic of the only officer on shift goes to every supervisor', async ({
  openPhone,
  stack,
}) => {
  const supervisors = [
    await openPhone('depotSupervisor'),
    await openPhone('supervisor'),
  ];
  const officer = await openPhone('officer', { isOnShift: true });

  const raise = await raiseAndCapture(officer);

  await expectSingleAlert(stack, raise, supervisors);
  expect(await getDeliveries(stack, raise.id)).toMatchObject(
    supervisors.map(({ user }) => ({ name: user.name })),
  );
  expect(await officer.getNotifications()).toEqual([]);
});

test('the panic of the only supervisor goes to the admins', async ({
  openPhone,
  organisation,
  stack,
}) => {
  await stack.runQuery(
    'UPDATE accounts_user SET is_active = false WHERE id = %s',
    [organisation.getUser('depotSupervisor').id],
  );
  const admin = await openPhone('admin');
  const supervisor = await openPhone('supervisor', { isOnShift: true });

  const raise = await raiseAndCapture(supervisor);

  await expectSingleAlert(stack, raise, [admin]);
  expect(await getDeliveries(stack, raise.id)).toMatchObject([
    { name: admin.user.name },
  ]);
  expect(await supervisor.getNotifications()).toEqual([]);
});
