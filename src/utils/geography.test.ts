import { formatDistance, getBearing, getPosition } from './geography';

const ORIGIN = { lat: 0, lng: 0 };

test.each([
  [120.4, '120 m'],
  [999.6, '1.0 km'],
  [1_440, '1.4 km'],
])('formatDistance(%d) is %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

test.each([
  [0.001, 0, 'north'],
  [0, 0.001, 'east'],
  [-0.001, -0.00001, 'south'],
  [-0.001, -0.001, 'south-west'],
  [0.001, -0.001, 'north-west'],
])('lat %d, lng %d lies to the %s', (lat, lng, expected) => {
  expect(getBearing(ORIGIN, { lat, lng }).direction).toBe(expected);
});

test('0.001 degrees of latitude are 111 m', () => {
  expect(getBearing(ORIGIN, { lat: 0.001, lng: 0 }).distanceM).toBeCloseTo(
    111,
    0,
  );
});

test('zero is a coordinate and null is not', () => {
  expect(getPosition(ORIGIN)).toEqual(ORIGIN);
  expect(getPosition({ lat: 6.4, lng: null })).toBeNull();
});
