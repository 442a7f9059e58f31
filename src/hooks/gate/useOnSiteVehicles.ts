import { useMemo } from 'react';

import type { ListState } from '@/components/templates/ListScreen';
import {
  getLastMovements,
  toLastMovement,
  type Movement,
} from '@/data/gateMovements';
import { gateApi } from '@/data/services/gate';
import { useCachedQuery } from '@/hooks/data/useCachedQuery';
import { usePagedQuery } from '@/hooks/data/usePagedQuery';

import { useLocalEvents } from './useLocalEvents';

interface OnSiteVehicles {
  /** True when a vehicle that is missing from `lastMovements` is outside. */
  isComplete: boolean;
  /** The entries of the vehicles inside, and the exits that this phone has logged since. */
  lastMovements: Movement[];
  state: ListState;
}

export function useOnSiteVehicles(): OnSiteVehicles {
  const query = gateApi.useGetOnSiteVehiclesInfiniteQuery();
  const { items, state } = usePagedQuery(query);
  const pages = useCachedQuery(query).data?.pages;
  const localEvents = useLocalEvents(pages?.[0]?.asOf);
  const lastMovements = useMemo(
    () => getLastMovements([...localEvents, ...items.map(toLastMovement)]),
    [items, localEvents],
  );
  const isComplete = pages?.at(-1)?.nextCursor === null;
  return { isComplete, lastMovements, state };
}
