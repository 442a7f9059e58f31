import type { GateEvent, Vehicle } from '@/data/services/gate';

import { createGateEvent } from '../../factories/gate';
import type { Handlers } from '../routes';

export function createGateRecords() {
  /** Newest first. */
  return { gateEvents: [] as GateEvent[] };
}

function listVehicles(events: GateEvent[]): Vehicle[] {
  return events
    .filter((event) => event === events.find((e) => e.plate === event.plate))
    .map(({ at, direction, plate, siteId, siteName }) => ({
      firstSeen: at,
      id: plate,
      isInside: direction === 'entry',
      lastSeen: at,
      lastSiteId: siteId,
      lastSiteName: siteName,
      plate,
    }));
}

export const gateHandlers: Handlers = {
  'GET /gate-events': ({ query }, { gateEvents }) => ({
    nextCursor: null,
    results: gateEvents.filter(({ plate }) => plate === query.plate),
  }),
  'GET /vehicles': ({ query }, { gateEvents }) => ({
    nextCursor: null,
    results: listVehicles(gateEvents).filter(({ plate }) =>
      plate.includes(query.search as string),
    ),
  }),
  'GET /vehicles/on-site': (_, { gateEvents }) => ({
    asOf: new Date().toISOString(),
    nextCursor: null,
    results: listVehicles(gateEvents).filter(({ isInside }) => isInside),
  }),
  'POST /gate-events': ({ body }, { gateEvents, me }) => {
    const event = createGateEvent({
      ...body,
      officerId: me.id,
      officerName: me.name,
      receivedAt: new Date().toISOString(),
    });
    if (!gateEvents.some(({ id }) => id === event.id)) {
      gateEvents.unshift(event);
    }
    return event;
  },
};
