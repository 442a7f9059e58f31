import type { Region } from 'react-native-maps';

import type { Coordinates } from '../location';

// About 330 m, so that one marker is shown with its surroundings.
const MIN_SPAN_DEGREES = 0.003;
const PADDING_FACTOR = 1.5;

function getRange(values: number[]): { centre: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return {
    centre: (min + max) / 2,
    span: Math.max((max - min) * PADDING_FACTOR, MIN_SPAN_DEGREES),
  };
}

export function getBoundingRegion(points: Coordinates[]): Region | undefined {
  if (points.length === 0) {
    return undefined;
  }
  const latitudes = getRange(points.map((point) => point.lat));
  const longitudes = getRange(points.map((point) => point.lng));
  return {
    latitude: latitudes.centre,
    latitudeDelta: latitudes.span,
    longitude: longitudes.centre,
    longitudeDelta: longitudes.span,
  };
}
