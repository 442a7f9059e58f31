import {
  formatDate,
  formatDuration,
  formatExactTime,
  formatRelativeTime,
  formatTimer,
  getElapsedMs,
} from './time';

/** In the process's own time zone, which the formats use. */
function toLocalTime(text: string) {
  return new Date(text).getTime();
}

const NOW = toLocalTime('2026-03-10T09:30:00');

test('a start in the future counts as no elapsed time', () => {
  expect(getElapsedMs(NOW + 5_000, NOW)).toBe(0);
});

test.each([
  [59_999, '59 s'],
  [60_000, '1 min'],
  [3_600_000, '1 h'],
  [13_260_000, '3 h 41 min'],
  [183_900_000, '2 d 3 h'],
])('formatDuration(%i) is %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [8_900, '0:08'],
  [3_728_000, '1:02:08'],
])('formatTimer(%i) is %s', (durationMs, expected) => {
  expect(formatTimer(durationMs)).toBe(expected);
});

test.each([
  ['2026-03-10T09:29:01', 'Just now'],
  ['2026-03-10T09:26:00', '4 min ago'],
  ['2026-03-10T06:10:00', 'Today, 06:10'],
  ['2026-03-09T22:14:00', 'Yesterday, 22:14'],
  ['2026-01-07T12:00:00', 'Wed 7 Jan'],
])('formatRelativeTime(%s) is %s', (text, expected) => {
  expect(formatRelativeTime(toLocalTime(text), NOW)).toBe(expected);
});

test('a date of another year names the year', () => {
  expect(formatDate(toLocalTime('2025-12-31T12:00:00'), NOW)).toBe(
    '31 Dec 2025',
  );
});

test('an exact time of another day names the day', () => {
  expect(formatExactTime(toLocalTime('2026-03-09T23:59:07'), NOW)).toBe(
    'Mon 9 Mar, 23:59:07',
  );
});
