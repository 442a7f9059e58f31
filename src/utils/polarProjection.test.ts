import { getOffset, getRingStep } from './polarProjection';

test('a position to the north-west has a negative east offset and a positive north offset', () => {
  const offset = getOffset({ lat: 60, lng: 3 }, { lat: 60.001, lng: 2.999 });

  expect(offset.eastM).toBeCloseTo(-55.6, 1);
  expect(offset.northM).toBeCloseTo(111.2, 1);
});

test('the offset takes the short way across the antimeridian', () => {
  expect(
    getOffset({ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 }).eastM,
  ).toBeCloseTo(222.4, 1);
});

test.each([
  [0, 10],
  [11, 20],
  [100, 100],
  [230, 500],
  [501, 1000],
])('getRingStep(%d) returns %d', (distanceM, expected) => {
  expect(getRingStep(distanceM)).toBe(expected);
});
