import { DateTime, Duration } from 'luxon';

/** An ISO 8601 string, or epoch milliseconds. */
export type Instant = number | string;

const SECOND_MS = 1_000;
const MINUTE_MS = 60_000;
const HOUR_MS = 3_600_000;

function toDateTime(instant: Instant): DateTime {
  return DateTime.fromJSDate(new Date(instant)).setLocale('en-GB');
}

export function getElapsedMs(start: Instant, end: Instant): number {
  return Math.max(0, new Date(end).getTime() - new Date(start).getTime());
}

export function isSameDay(instant: Instant, otherInstant: Instant): boolean {
  return toDateTime(instant).hasSame(toDateTime(otherInstant), 'day');
}

/** "09:41" */
export function formatClockTime(instant: Instant): string {
  return toDateTime(instant).toFormat('HH:mm');
}

/** "Thu 7 Jan", with the year when it is not the current one. */
export function formatDate(
  instant: Instant,
  now: Instant = Date.now(),
): string {
  const time = toDateTime(instant);
  const isThisYear = time.hasSame(toDateTime(now), 'year');
  return time.toFormat(isThisYear ? 'ccc d LLL' : 'd LLL yyyy');
}

/** "09:41:07" today, otherwise "Thu 7 Jan, 09:41:07". */
export function formatExactTime(
  instant: Instant,
  now: Instant = Date.now(),
): string {
  const time = toDateTime(instant);
  const clockTime = time.toFormat('HH:mm:ss');
  return time.hasSame(toDateTime(now), 'day')
    ? clockTime
    : `${formatDate(instant, now)}, ${clockTime}`;
}

/** "8 s", "14 min", "3 h 41 min" or "2 d 3 h". */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) {
    return `${Math.floor(durationMs / SECOND_MS)} s`;
  }
  const { days, hours, minutes } = Duration.fromMillis(durationMs).shiftTo(
    'days',
    'hours',
    'minutes',
    'seconds',
  );
  const parts: [number, string][] = [
    [days, 'd'],
    [hours, 'h'],
    [days > 0 ? 0 : minutes, 'min'],
  ];
  return parts
    .filter(([count]) => count > 0)
    .map(([count, unit]) => `${count} ${unit}`)
    .join(' ');
}

/** "0:08", or "1:02:08" from one hour on. */
export function formatTimer(durationMs: number): string {
  return Duration.fromMillis(durationMs).toFormat(
    durationMs < HOUR_MS ? 'm:ss' : 'h:mm:ss',
  );
}

/** "Just now", "4 min ago", "Today, 06:10", "Yesterday, 22:14" or "Thu 7 Jan". */
export function formatRelativeTime(instant: Instant, now: Instant): string {
  const elapsedMs = getElapsedMs(instant, now);
  if (elapsedMs < MINUTE_MS) {
    return 'Just now';
  }
  if (elapsedMs < HOUR_MS) {
    return `${formatDuration(elapsedMs)} ago`;
  }
  const time = toDateTime(instant);
  const today = toDateTime(now);
  if (time.hasSame(today, 'day')) {
    return `Today, ${formatClockTime(instant)}`;
  }
  return time.hasSame(today.minus({ days: 1 }), 'day')
    ? `Yesterday, ${formatClockTime(instant)}`
    : formatDate(instant, now);
}
