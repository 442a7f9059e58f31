import {
  formatClockTime,
  formatDate,
  formatDuration,
  getElapsedMs,
  isSameDay,
  type Instant,
} from '@/utils/time';

import type { Visitor, VisitorAction } from '../services/visitors';

export const ACTION_LABELS: Record<VisitorAction, string> = {
  approve: 'Approve',
  check_in: 'Check in',
  check_out: 'Check out',
  reject: 'Reject',
};

export const ACTION_RESULTS: Record<VisitorAction, string> = {
  approve: 'approved',
  check_in: 'checked in',
  check_out: 'checked out',
  reject: 'rejected',
};

/** "at 10:00" on the day of `now`, otherwise "Thu 7 Jan, 10:00". */
export function formatVisitTime(instant: Instant, now: Instant): string {
  const clockTime = formatClockTime(instant);
  return isSameDay(instant, now)
    ? `at ${clockTime}`
    : `${formatDate(instant, now)}, ${clockTime}`;
}

/** The time that matters in the visitor's current status. */
export function describeVisitTime(visitor: Visitor, now: Instant): string {
  const actedTime = formatVisitTime(visitor.actedAt, now);
  switch (visitor.status) {
    case 'approved':
    case 'pending':
      return `Expected ${formatVisitTime(visitor.expectedAt, now)}`;
    case 'checked_in': {
      const elapsedMs = getElapsedMs(visitor.actedAt, now);
      return elapsedMs < 60_000
        ? 'Just arrived'
        : `Arrived ${actedTime} · ${formatDuration(elapsedMs)} on site`;
    }
    case 'checked_out':
      return `Left ${actedTime}`;
    case 'rejected':
      return `Decided ${actedTime}`;
  }
}
