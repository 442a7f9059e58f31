import { v4 as createUuid } from 'uuid';

import type { QueueEntry } from '@/runtime/queue';

/** An outbox entry that is not an alert. The fake API accepts its request. */
export function createQueueEntry(
  overrides: Partial<QueueEntry> = {},
): QueueEntry {
  return {
    groupId: createUuid(),
    invalidatedTags: [],
    kind: 'delivery.test',
    label: 'Test record',
    request: { data: {}, method: 'POST', url: '/deliveries/test' },
    ...overrides,
  };
}
