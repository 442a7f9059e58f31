import { useMemo } from 'react';

import type { HistoryEvent } from '@/data/gateMovements';
import { GATE_EVENT_KIND, type GateEventBody } from '@/data/services/gate';
import { useUser } from '@/hooks/account/useUser';
import { useAppSelector } from '@/hooks/app/useStore';
import { selectSites } from '@/store/selectors';
import { createQueuedItemsSelector } from '@/store/slices/outbox';
import { selectSentGateEvents } from '@/store/slices/sentGateEvents';

const selectQueuedEvents =
  createQueuedItemsSelector<GateEventBody>(GATE_EVENT_KIND);

/** This phone's queued events and those that reached the server after `asOf`, newest first. */
export function useLocalEvents(asOf?: string): HistoryEvent[] {
  const { name } = useUser();
  const sites = useAppSelector(selectSites);
  const queuedItems = useAppSelector(selectQueuedEvents);
  const sentEvents = useAppSelector(selectSentGateEvents);
  return useMemo(() => {
    const queuedEvents = queuedItems.map(
      ({ failureReason, request: { data } }): HistoryEvent => ({
        ...data,
        media: [],
        officerName: name,
        siteName: sites.find(({ id }) => id === data.siteId)?.name ?? 'a site',
        unsentState: failureReason === null ? 'pending' : 'failed',
      }),
    );
    return [
      ...queuedEvents.reverse(),
      ...sentEvents.filter(
        ({ receivedAt }) => !asOf || Date.parse(receivedAt) >= Date.parse(asOf),
      ),
    ];
  }, [asOf, name, queuedItems, sentEvents, sites]);
}
