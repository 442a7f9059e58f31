import type { GateDirection, GateEvent, Vehicle } from './services/gate';

/** An entry or exit, whether it is on the server or still on this phone. */
export interface Movement extends Pick<
  GateEvent,
  'at' | 'direction' | 'plate' | 'siteId' | 'siteName'
> {
  /** Absent once the server has the movement. */
  unsentState?: 'failed' | 'pending';
}

export type HistoryEvent = Movement &
  Pick<GateEvent, 'id' | 'media' | 'note' | 'officerName'>;

export function toLastMovement(vehicle: Vehicle): Movement {
  return {
    at: vehicle.lastSeen,
    direction: vehicle.isInside ? 'entry' : 'exit',
    plate: vehicle.plate,
    siteId: vehicle.lastSiteId,
    siteName: vehicle.lastSiteName,
  };
}

/** Sorts newest first, and keeps the first item of each key. Ties keep their order. */
export function mergeMovements<Item extends Movement>(
  items: Item[],
  getKey: (item: Item) => string,
): Item[] {
  const itemsByKey = new Map<string, Item>();
  const sortedItems = [...items].sort(
    (a, b) => Date.parse(b.at) - Date.parse(a.at),
  );
  for (const item of sortedItems) {
    if (!itemsByKey.has(getKey(item))) {
      itemsByKey.set(getKey(item), item);
    }
  }
  return [...itemsByKey.values()];
}

/** Each vehicle's newest movement, newest first. */
export function getLastMovements(movements: Movement[]): Movement[] {
  return mergeMovements(movements, ({ plate }) => plate);
}

export function isInsideSite(
  lastMovement: Movement | null | undefined,
  siteId: string | undefined,
): boolean {
  return lastMovement?.direction === 'entry' && lastMovement.siteId === siteId;
}

/** A vehicle that is inside another site is arriving at this one. */
export function getLikelyDirection(
  lastMovement: Movement | null | undefined,
  siteId: string | undefined,
): GateDirection {
  return isInsideSite(lastMovement, siteId) ? 'exit' : 'entry';
}
