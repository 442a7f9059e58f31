import { formatCount, joinDetails } from './text';

test('joinDetails skips absent parts', () => {
  expect(joinDetails('Officer', null, false, '', 'Gate 2')).toBe(
    'Officer · Gate 2',
  );
});

test.each([
  [0, '0 visitors'],
  [1, '1 visitor'],
  [1200, '1,200 visitors'],
])('formatCount(%i) is %s', (count, expected) => {
  expect(formatCount(count, 'visitor')).toBe(expected);
});
