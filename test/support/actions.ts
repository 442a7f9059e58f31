import type { AlertType } from '@/data/services/alerts';
import type { QueueEntry } from '@/runtime/queue';

import type { FakeStorage } from '../../dev/device/FakeStorage';
import { createOrganisation } from '../factories/accounts';
import { createQueueEntry } from '../factories/outbox';
import { flushUpdates } from './clock';
import type { TestPhone } from './startRuntime';

export async function raiseAlert(
  { runtime }: TestPhone,
  type: AlertType,
): Promise<string> {
  let alertId = '';
  await flushUpdates(() => (alertId = runtime.alerts.raiseAlert(type)));
  return alertId;
}

export function enqueueEntry(
  { runtime }: TestPhone,
  overrides?: Partial<QueueEntry>,
): Promise<void> {
  return flushUpdates(() => runtime.queue.enqueue(createQueueEntry(overrides)));
}

export function signIn(phone: TestPhone, user = phone.user): Promise<void> {
  phone.api.records.me = user;
  return flushUpdates(async () => {
    const attempt = await phone.runtime.session.beginSignIn(
      createOrganisation(),
      'sso',
    );
    await attempt.complete('code-1');
  });
}

export function signOut(
  { runtime }: TestPhone,
  isSwitchingOrganisation = false,
): Promise<void> {
  return flushUpdates(() =>
    runtime.session.signOut({ isSwitchingOrganisation }),
  );
}

export function getOutboxKeys({ entries }: FakeStorage): string[] {
  return Object.keys(entries).filter((key) => key.startsWith('outbox.'));
}
