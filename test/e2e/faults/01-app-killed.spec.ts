import { expect, test } from '../alerts/support/fixtures';
import {
  getOutboxKeys,
  waitForEmptyOutbox,
} from '../alerts/support/phoneActions';
import { waitForAlert } from '../alerts/support/serverState';
import { listActiveAlerts } from '../support/alertActions';
import { expectSingleAlert, RAISE_URL, raiseAndCapture } from './support';

test('an app killed before its request reaches the server sends the alert on restart', async ({
  openPhone,
  stack,
}) => {
  const officer = await openPhone('officer', { isOnShift: true });
  const staff = await openPhone('staff');
  await staff.page.route(RAISE_URL, () => {}, { times: 1 });
  const raise = await raiseAndCapture(staff);
  expect(await getOutboxKeys(staff)).not.toEqual([]);

  await staff.killApp();
  expect(await listActiveAlerts(officer.api)).toEqual([]);
  await staff.startApp();

  await waitForEmptyOutbox(staff);
  await expectSingleAlert(stack, raise, [officer]);
});

test('an app killed after the server stored its alert makes no duplicate on restart', async ({
  openPhone,
  stack,
}) => {
  const officer = await openPhone('officer', { isOnShift: true });
  const staff = await openPhone('staff');
  await staff.page.route(RAISE_URL, (route) => route.fetch(), { times: 1 });
  const raise = await raiseAndCapture(staff);
  await waitForAlert(stack, raise.id);

  await staff.killApp();
  const repeatResponse = staff.page.waitForResponse(RAISE_URL);
  await staff.startApp();

  expect((await repeatResponse).status()).toBe(200);
  await waitForEmptyOutbox(staff);
  await expectSingleAlert(stack, raise, [officer]);
});
