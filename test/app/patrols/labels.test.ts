import { describeCheckpoints, formatRunTime } from '@/data/labels/patrols';

test.each([
  [new Date(2026, 2, 10, 0, 5), '00:05'],
  [new Date(2026, 2, 11, 0, 30), 'Tomorrow, 00:30'],
  [new Date(2026, 2, 9, 23, 50), 'Yesterday, 23:50'],
  [new Date(2026, 2, 8, 23, 50), 'Sun 8 Mar, 23:50'],
])('formats %s as "%s" just before midnight', (date, expected) => {
  const now = new Date(2026, 2, 10, 23, 55).getTime();
  expect(formatRunTime(date.toISOString(), now)).toBe(expected);
});

test.each([
  [['A'], 'A'],
  [['A', 'B', 'C', 'D', 'E'], 'A, B, C, D and E'],
  [['A', 'B', 'C', 'D', 'E', 'F'], 'A, B, C, D and 2 more'],
])('describes the checkpoints %j as "%s"', (labels, expected) => {
  const checkpoints = labels.map((label) => ({
    checkIn: null,
    codeHash: '',
    id: label,
    label,
  }));
  expect(describeCheckpoints(checkpoints)).toBe(expected);
});
