import { joinDetails } from '@/utils/text';
import {
  formatClockTime,
  formatDuration,
  formatExactTime,
  getElapsedMs,
} from '@/utils/time';

import type { Muster, RollEntry } from '../services/musters';
import { ROLE_LABELS } from './accounts';

export function describeStart({ startedAt, startedByName }: Muster): string {
  return `Started ${formatExactTime(startedAt)} by ${startedByName}`;
}

export function describeClose(
  { closedByName, startedAt }: Muster,
  closedAt: string,
): string {
  const duration = formatDuration(getElapsedMs(startedAt, closedAt));
  return `Closed after ${duration}, at ${formatClockTime(closedAt)}, by ${closedByName}`;
}

export function describePerson(entry: RollEntry): string {
  return joinDetails(
    entry.role ? ROLE_LABELS[entry.role] : `Visiting ${entry.host}`,
    !entry.isExpected && 'not expected',
    entry.checkedOutAt && `checked out ${formatClockTime(entry.checkedOutAt)}`,
  );
}

/** Null for someone who is missing. */
export function describePresence(
  { checkedInAt, markedByName, method, receivedAt }: RollEntry,
  { closedAt }: Muster,
): string | null {
  if (checkedInAt === null) {
    return null;
  }
  const selfAction = method === 'code' ? 'Scanned in' : 'Checked in';
  const action = markedByName ? `Marked by ${markedByName}` : selfAction;
  return joinDetails(
    `${action} at ${formatClockTime(checkedInAt)}`,
    closedAt !== null &&
      getElapsedMs(closedAt, receivedAt ?? closedAt) > 0 &&
      'received after closing',
  );
}
