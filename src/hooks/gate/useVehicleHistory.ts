import { useMemo } from 'react';

import type { ListState } from '@/components/templates/ListScreen';
import { mergeMovements, type HistoryEvent } from '@/data/gateMovements';
import { gateApi } from '@/data/services/gate';
import { usePagedQuery } from '@/hooks/data/usePagedQuery';

import { useLocalEvents } from './useLocalEvents';

interface VehicleHistory {
  events: HistoryEvent[];
  state: ListState;
}

export function useVehicleHistory(plate: string): VehicleHistory {
  const localEvents = useLocalEvents();
  const { items, state } = usePagedQuery(
    gateApi.useGetVehicleHistoryInfiniteQuery(plate),
  );
  const events = useMemo(() => {
    const missingEvents = localEvents.filter(
      (event) =>
        event.plate === plate && !items.some(({ id }) => id === event.id),
    );
    return mergeMovements([...missingEvents, ...items], ({ id }) => id);
  }, [items, localEvents, plate]);
  return { events, state };
}
