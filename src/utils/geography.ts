import type { Coordinates } from '@/device/location';

import { getOffset } from './polarProjection';

const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

/** "120 m" or "1.4 km". */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM);
  return roundedM < 1000
    ? `${roundedM} m`
    : `${(roundedM / 1000).toFixed(1)} km`;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Null unless both coordinates are present. */
export function getPosition({
  lat,
  lng,
}: {
  lat: number | null;
  lng: number | null;
}): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** The distance and the nearest of eight compass points, from `origin`. */
export function getBearing(
  origin: Coordinates,
  destination: Coordinates,
): { direction: string; distanceM: number } {
  const { eastM, northM } = getOffset(origin, destination);
  const turns = Math.atan2(eastM, northM) / (2 * Math.PI);
  return {
    direction: COMPASS_POINTS.at(Math.round(turns * 8)) ?? '',
    distanceM: Math.hypot(eastM, northM),
  };
}
