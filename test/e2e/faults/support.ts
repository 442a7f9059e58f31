import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

import {
  getAlertNotifications,
  reopenApp,
  waitForRaise,
  type RaiseRequest,
} from '../alerts/support/phoneActions';
import { getDeliveries, waitForAlert } from '../alerts/support/serverState';
import { openAlertChoice, raiseAlert } from '../support/alertActions';
import type { ApiClient } from '../support/ApiClient';
import type { SignedInPhone } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import type { Stack } from '../support/Stack';

export const RAISE_URL = /\/alerts$/;
const SNAPSHOT_URL = /\/alerts\/live$/;

/** Raises a panic through the API, with a `createdAt` that the server's clock cannot produce. */
export async function postPanic(api: ApiClient): Promise<RaiseRequest> {
  const createdAt = new Date(Date.now() - 20_000).toISOString();
  const raise = { createdAt, id: randomUUID() };
  await api.post('/alerts', { ...raise, type: 'panic' });
  return raise;
}

/** Raises an alert on `phone`, and returns the body of its first request. */
export async function raiseAndCapture(
  phone: Phone,
  choice: 'Duress' | 'Panic' = 'Panic',
): Promise<RaiseRequest> {
  const [raise] = await Promise.all([
    waitForRaise(phone),
    raiseAlert(phone, choice),
  ]);
  return raise;
}

/** Fails every GET /alerts/live, so that only the socket can deliver. Returns the undo function. */
export async function blockSnapshots(
  phone: Phone,
): Promise<() => Promise<void>> {
  await phone.page.route(SNAPSHOT_URL, (route) => route.abort());
  // The app sends one at a time, so after a failed one no earlier one is pending.
  await Promise.all([
    phone.page.waitForEvent('requestfailed', (request) =>
      SNAPSHOT_URL.test(request.url()),
    ),
    reopenApp(phone),
  ]);
  return () => phone.page.unroute(SNAPSHOT_URL);
}

async function refetchSnapshot(phone: Phone): Promise<void> {
  const [request] = await Promise.all([
    phone.page.waitForRequest(SNAPSHOT_URL),
    reopenApp(phone),
  ]);
  await request.response();
}

/** Asserts that `phone` confirmed `sequence`, and showed `notificationCount` notifications. */
export async function expectNotifications(
  stack: Stack,
  phone: SignedInPhone,
  alertId: string,
  { notificationCount = 1, sequence = 1 } = {},
): Promise<void> {
  await expect
    .poll(() => getDeliveries(stack, alertId))
    .toContainEqual({ isPending: false, name: phone.user.name, sequence });
  // The second snapshot is requested after the first, which repeats the delivery, is applied.
  await refetchSnapshot(phone);
  await refetchSnapshot(phone);
  expect(await getAlertNotifications(phone, alertId)).toHaveLength(
    notificationCount,
  );
}

/** Asserts that `raise` is the only alert, has its `createdAt`, and notified each recipient once. */
export async function expectSingleAlert(
  stack: Stack,
  raise: RaiseRequest,
  recipients: SignedInPhone[],
): Promise<void> {
  for (const phone of recipients) {
    await expectNotifications(stack, phone, raise.id);
  }
  const alerts = await stack.runQuery<RaiseRequest>(
    'SELECT id, created_at AS "createdAt" FROM alerts_alert',
  );
  expect(
    alerts.map(({ createdAt, id }) => [id, Date.parse(createdAt)]),
  ).toEqual([[raise.id, Date.parse(raise.createdAt)]]);
}

/** Raises a panic with the app's timers stopped, so that it arrives only if no timer precedes it. */
export async function raiseWithTimersPaused(
  stack: Stack,
  phone: Phone,
): Promise<RaiseRequest> {
  await openAlertChoice(phone);
  await phone.page.clock.install({ time: Date.now() - 60_000 });
  await phone.page.clock.pauseAt(Date.now());
  const [raise] = await Promise.all([
    waitForRaise(phone),
    phone.getButton('Panic').dispatchEvent('click'),
  ]);
  await waitForAlert(stack, raise.id);
  await phone.page.clock.resume();
  return raise;
}
