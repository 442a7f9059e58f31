import type { OutboxEntry, OutboxItem } from './types';

export function isAlertItem(item: OutboxItem): boolean {
  return item.alertToken !== null;
}

/** The device-generated id of the record that `entry` creates, if it creates one. */
export function getCreatedRecordId({ request }: OutboxEntry): unknown {
  return (request.data as { id?: unknown } | undefined)?.id;
}

/** The first pending item of each user's groups. */
export function getGroupHeads(items: OutboxItem[]): OutboxItem[] {
  const groupHeads = new Map<string, OutboxItem>();
  for (const item of items) {
    const groupKey = `${item.userId}/${item.groupId}`;
    if (item.failureReason === null && !groupHeads.has(groupKey)) {
      groupHeads.set(groupKey, item);
    }
  }
  return [...groupHeads.values()];
}
