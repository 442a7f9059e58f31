import { expect, test } from '../alerts/support/fixtures';
import { waitForEmptyOutbox } from '../alerts/support/phoneActions';
import { expectSingleAlert, RAISE_URL, raiseAndCapture } from './support';

test('a lost response to POST /alerts is retried without a duplicate', async ({
  openPhone,
  stack,
}) => {
  const officer = await openPhone('officer', { isOnShift: true });
  const staff = await openPhone('staff');
  await staff.page.route(
    RAISE_URL,
    async (route) => {
      await route.fetch();
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
  const retryResponse = staff.page.waitForResponse(RAISE_URL, {
    timeout: 60_000,
  });

  const raise = await raiseAndCapture(staff);

  expect((await retryResponse).status()).toBe(200);
  await waitForEmptyOutbox(staff);
  await expectSingleAlert(stack, raise, [officer]);
});
