interface Position {
  lat: number;
  lng: number;
}

export interface Offset {
  eastM: number;
  northM: number;
}

const METRES_PER_DEGREE = 111_195;
const MIN_RING_STEP_M = 10;

/** Equirectangular projection around `center`, accurate at the scale of a site. */
export function getOffset(center: Position, position: Position): Offset {
  const longitudeDelta = ((position.lng - center.lng + 540) % 360) - 180;
  return {
    eastM:
      longitudeDelta *
      METRES_PER_DEGREE *
      Math.cos((center.lat * Math.PI) / 180),
    northM: (position.lat - center.lat) * METRES_PER_DEGREE,
  };
}

/** Rounds `distanceM` up to 1, 2 or 5 times a power of ten. */
export function getRingStep(distanceM: number): number {
  const minimumM = Math.max(distanceM, MIN_RING_STEP_M);
  const magnitude = 10 ** Math.floor(Math.log10(minimumM));
  return (
    magnitude *
    ([1, 2, 5].find((factor) => factor * magnitude >= minimumM) ?? 10)
  );
}
