import { formatDistance } from '@/utils/geography';
import { joinDetails } from '@/utils/text';
import {
  formatClockTime,
  formatDate,
  formatDuration,
  getElapsedMs,
  isSameDay,
} from '@/utils/time';

import type { CheckIn, PatrolRunSummary } from '../services/patrols';

type CheckInEvidence = Pick<
  CheckIn,
  'accuracyM' | 'distanceM' | 'flagReason' | 'isTyped'
>;

const MIN_REPORTED_DELAY_MS = 5 * 60_000;

export const FLAG_LABELS: Record<NonNullable<CheckIn['flagReason']>, string> = {
  mocked_location: 'Fake location',
  no_location: 'No location',
  too_far: 'Too far',
};

/** "80 m away · GPS ±12 m · typed", which tells poor GPS from absence. */
export function describeEvidence({
  accuracyM,
  distanceM,
  isTyped,
}: CheckInEvidence): string {
  return joinDetails(
    distanceM !== null && `${formatDistance(distanceM)} away`,
    accuracyM !== null && `GPS ±${formatDistance(accuracyM)}`,
    isTyped && 'Typed',
  );
}

/** The flag's reason, followed by the evidence. */
export function describeFlag(checkIn: CheckInEvidence): string {
  return joinDetails(
    checkIn.flagReason && FLAG_LABELS[checkIn.flagReason],
    describeEvidence(checkIn),
  );
}

/** Shows that a check-in's time rests on the phone's clock. */
export function describeDelay({ at, receivedAt }: CheckIn): string | undefined {
  const delayMs = getElapsedMs(at, receivedAt);
  return delayMs < MIN_REPORTED_DELAY_MS
    ? undefined
    : `Sent ${formatDuration(delayMs)} later`;
}

export function describeProgress(run: PatrolRunSummary): string {
  return `${run.checkedInCount} of ${run.checkpointCount}`;
}

/** "08:30" today, otherwise "Thu 7 Jan, 08:30". */
export function formatRunTime(instant: string, now: number): string {
  const clockTime = formatClockTime(instant);
  return isSameDay(instant, now)
    ? clockTime
    : `${formatDate(instant, now)}, ${clockTime}`;
}
