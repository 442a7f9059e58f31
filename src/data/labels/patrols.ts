import { DateTime } from 'luxon';

import { formatDistance } from '@/utils/geography';
import { joinDetails } from '@/utils/text';
import {
  formatClockTime,
  formatDate,
  formatDuration,
  getElapsedMs,
} from '@/utils/time';

import type {
  CheckIn,
  PatrolRunSummary,
  RunCheckpoint,
} from '../services/patrols';

type CheckInEvidence = Pick<
  CheckIn,
  'accuracyM' | 'distanceM' | 'flagReason' | 'isTyped'
>;

const DAY_LABELS = new Map([
  [-1, 'Yesterday'],
  [1, 'Tomorrow'],
]);
const MAX_LISTED_COUNT = 4;
const MIN_REPORTED_DELAY_MS = 5 * 60_000;

export const FLAG_LABELS: Record<NonNullable<CheckIn['flagReason']>, string> = {
  mocked_location: 'Fake location',
  no_location: 'No location',
  too_far: 'Too far',
};

function preventWrapping(text: string): string {
  return text.replace(/ /g, '\u00a0');
}

/** "80 m away · GPS ±12 m · Typed", which tells poor GPS from absence. */
export function describeEvidence({
  accuracyM,
  distanceM,
  isTyped,
}: CheckInEvidence): string {
  return joinDetails(
    distanceM !== null && preventWrapping(`${formatDistance(distanceM)} away`),
    accuracyM !== null && preventWrapping(`GPS ±${formatDistance(accuracyM)}`),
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

/** "Cold store and North fence", or "A, B, C, D and 8 more". */
export function describeCheckpoints(checkpoints: RunCheckpoint[]): string {
  const labels = checkpoints.map(({ label }) => label);
  const parts =
    labels.length > MAX_LISTED_COUNT + 1
      ? [
          ...labels.slice(0, MAX_LISTED_COUNT),
          `${labels.length - MAX_LISTED_COUNT} more`,
        ]
      : labels;
  return [parts.slice(0, -1).join(', '), parts.at(-1)]
    .filter(Boolean)
    .join(' and ');
}

/** "08:30" today, "Tomorrow, 00:30", "Yesterday, 23:50" or "Thu 7 Jan, 08:30". */
export function formatRunTime(instant: string, now: number): string {
  const clockTime = formatClockTime(instant);
  const dayOffset = DateTime.fromISO(instant)
    .startOf('day')
    .diff(DateTime.fromMillis(now).startOf('day'), 'days').days;
  return dayOffset === 0
    ? clockTime
    : `${DAY_LABELS.get(dayOffset) ?? formatDate(instant, now)}, ${clockTime}`;
}
