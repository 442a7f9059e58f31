import type { Route } from '@playwright/test';

import { expect, test } from '../alerts/support/fixtures';
import { reopenApp, waitForEmptyOutbox } from '../alerts/support/phoneActions';
import { waitForAlert } from '../alerts/support/serverState';
import type { SignedInPhone } from '../support/fixtures';
import type { Stack } from '../support/Stack';
import { expectSingleAlert, RAISE_URL, raiseAndCapture } from './support';

const REFRESH_URL = /\/auth\/refresh$/;

let officer: SignedInPhone;
let staff: SignedInPhone;
/** The phone's first refresh request, which has not reached the server yet. */
let heldRefresh: Route;

test.beforeEach(async ({ openPhone, stack }) => {
  officer = await openPhone('officer', { isOnShift: true });
  staff = await openPhone('staff');
  const credentials = JSON.parse(
    await staff.evaluateDevice(
      ({ keychain }) => keychain.entries.credentials ?? '',
    ),
  );
  credentials.accessToken = await stack.arrange('alerts.expire_access_token', {
    access_token: credentials.accessToken,
  });
  await staff.killApp();
  await staff.page.addInitScript((json) => {
    window.configureDevice = ({ keychain }) => {
      keychain.entries.credentials = json;
    };
  }, JSON.stringify(credentials));
  const refresh = new Promise<Route>((resolve) => {
    void staff.page.route(REFRESH_URL, resolve, { times: 1 });
  });
  await staff.startApp();
  heldRefresh = await refresh;
});

async function expireSession(stack: Stack): Promise<void> {
  await stack.runQuery(
    "UPDATE accounts_devicesession SET expires_at = now() - interval '1 day' WHERE user_id = %s",
    [staff.user.id],
  );
}

test('the alert does not wait for a refresh, which is then refused', async ({
  stack,
}) => {
  await expireSession(stack);

  const raise = await raiseAndCapture(staff);
  await waitForAlert(stack, raise.id);
  await heldRefresh.continue();

  await expect(staff.getButton(/^Organisation/)).toBeVisible();
  await waitForEmptyOutbox(staff);
  await expectSingleAlert(stack, raise, [officer]);
});

test('an unsent alert is sent after a refused refresh has ended the session', async ({
  stack,
}) => {
  await expireSession(stack);
  await staff.page.route(RAISE_URL, (route) => route.abort());
  const raise = await raiseAndCapture(staff);
  await heldRefresh.continue();
  await expect(staff.getButton(/^Organisation/)).toBeVisible();

  await staff.page.unroute(RAISE_URL);
  await reopenApp(staff);

  await waitForEmptyOutbox(staff);
  await expectSingleAlert(stack, raise, [officer]);
});

test('a lost refresh response costs neither the alert nor the session', async ({
  stack,
}) => {
  expect((await heldRefresh.fetch()).status()).toBe(200);
  await heldRefresh.abort('connectionreset');

  const raise = await raiseAndCapture(staff);

  await expect(staff.getText('Waiting for a response')).toBeVisible();
  await waitForEmptyOutbox(staff);
  await expectSingleAlert(stack, raise, [officer]);
});
