import { test } from '../alerts/support/fixtures';
import { waitForEmptyOutbox } from '../alerts/support/phoneActions';
import { expectSingleAlert, raiseWithTimersPaused } from './support';

test('the alert goes at once while NetInfo wrongly reports offline', async ({
  openPhone,
  stack,
}) => {
  const officer = await openPhone('officer', { isOnShift: true });
  const staff = await openPhone('staff');
  await staff.evaluateDevice(({ connectivity }) =>
    connectivity.setConnected(false),
  );

  const raise = await raiseWithTimersPaused(stack, staff);

  await waitForEmptyOutbox(staff);
  await expectSingleAlert(stack, raise, [officer]);
});
