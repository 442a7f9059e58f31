import { expect, test } from '../alerts/support/fixtures';
import { waitForEmptyOutbox } from '../alerts/support/phoneActions';
import { getAlertDetail } from '../alerts/support/serverState';
import { expectSingleAlert, raiseWithTimersPaused } from './support';

test('the alert goes at once, without coordinates, while the location request hangs', async ({
  openPhone,
  stack,
}) => {
  const officer = await openPhone('officer', { isOnShift: true });
  const staff = await openPhone('staff', {
    configureDevice: ({ location }) => {
      location.fixOutcome = 'pending';
    },
  });

  const raise = await raiseWithTimersPaused(stack, staff);

  await waitForEmptyOutbox(staff);
  await expectSingleAlert(stack, raise, [officer]);
  expect(await getAlertDetail(officer.api, raise.id)).toMatchObject({
    lat: null,
    lng: null,
  });
});
