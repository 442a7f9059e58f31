import { formatDuration, formatRelativeTime, getElapsedMs } from '@/utils/time';

import type { Alert, AlertType } from '../services/alerts';
import type { Schemas } from '../types';

const LATE_ARRIVAL_MS = 60_000;

export const ALERT_TYPE_LABELS: Record<AlertType, string> = {
  duress: 'DURESS',
  panic: 'Panic',
};

export const OUTCOME_LABELS: Record<Schemas['AlertOutcome'], string> = {
  real: 'Real emergency',
  false_alarm: 'False alarm',
  drill: 'Drill',
};

export const INSTRUCTIONS: Record<
  Schemas['Instruction'],
  { detail: string; title: string }
> = {
  evacuate: {
    detail: 'Leave by the nearest safe exit and go to the assembly point.',
    title: 'Evacuate',
  },
  lock_down: {
    detail: 'Lock the doors, keep out of sight and stay quiet.',
    title: 'Lock down',
  },
  shelter: {
    detail: 'Go indoors, close doors and windows, and stay there.',
    title: 'Shelter',
  },
  stay_alert: {
    detail: 'Carry on with care and be ready for instructions.',
    title: 'Stay alert',
  },
};

export function needsVerification({ status, type }: Alert): boolean {
  return type === 'duress' && status === 'safe';
}

export function describeResponse({ acks }: Alert): string {
  const [firstAck] = acks;
  if (!firstAck) {
    return 'Nobody has responded yet';
  }
  return acks.length === 1
    ? `${firstAck.userName} is responding`
    : `${firstAck.userName} and ${acks.length - 1} more are responding`;
}

export function isLateAlert({ createdAt, receivedAt }: Alert): boolean {
  return getElapsedMs(createdAt, receivedAt) >= LATE_ARRIVAL_MS;
}

/** "2 min ago", or "Raised 14 min ago, received just now" for a late alert. */
export function describeAlertAge(alert: Alert, now: number): string {
  if (!isLateAlert(alert)) {
    return formatRelativeTime(alert.receivedAt, now);
  }
  const formatAge = (instant: string): string => {
    const ageMs = getElapsedMs(instant, now);
    return ageMs < LATE_ARRIVAL_MS
      ? 'just now'
      : `${formatDuration(ageMs)} ago`;
  };
  return `Raised ${formatAge(alert.createdAt)}, received ${formatAge(alert.receivedAt)}`;
}
