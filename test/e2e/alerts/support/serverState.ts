import { expect } from '@playwright/test';

import type { Schemas } from '@/data/types';

import type { ApiClient } from '../../support/ApiClient';
import type { Stack } from '../../support/Stack';

interface Delivery {
  isPending: boolean;
  name: string;
  sequence: number;
}

export function expireResponseDeadline(
  stack: Stack,
  alertId: string,
): Promise<void> {
  return stack.arrange('alerts.expire_response_deadline', {
    alert_id: alertId,
  });
}

export function getAlertDetail(
  api: ApiClient,
  alertId: string,
): Promise<Schemas['AlertDetail']> {
  return api.get(`/alerts/${alertId}`);
}

/** Sorted by the recipient's name. */
export function getDeliveries(
  stack: Stack,
  alertId: string,
): Promise<Delivery[]> {
  return stack.runQuery(
    `SELECT name, sequence, is_pending AS "isPending" FROM realtime_delivery
     JOIN accounts_user ON accounts_user.id = user_id WHERE subject_id = %s ORDER BY name`,
    [alertId],
  );
}

/** One address per email sent, sorted. */
export function getEmailAddresses(stack: Stack): string[] {
  return stack
    .getEmails()
    .flatMap((email) => /^To: (.+)$/m.exec(email)?.[1] ?? [])
    .sort();
}

/** Waits until the server has stored `alertId`. */
export async function waitForAlert(
  stack: Stack,
  alertId: string,
): Promise<void> {
  await expect
    .poll(() =>
      stack.runQuery('SELECT id FROM alerts_alert WHERE id = %s', [alertId]),
    )
    .toHaveLength(1);
}
