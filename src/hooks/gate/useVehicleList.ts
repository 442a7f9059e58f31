import type { ListState } from '@/components/templates/ListScreen';
import {
  getLastMovements,
  toLastMovement,
  type Movement,
} from '@/data/gateMovements';
import { gateApi } from '@/data/services/gate';
import { useDebouncedValue } from '@/hooks/app/useDebouncedValue';
import { usePagedQuery } from '@/hooks/data/usePagedQuery';
import { getSearchKey } from '@/utils/plateReading/plateText';

import { useLocalEvents } from './useLocalEvents';
import { useOnSiteVehicles } from './useOnSiteVehicles';

export type VehicleView = 'onSite' | 'recent' | 'search';

interface VehicleFilter {
  search: string;
  siteId: string | undefined;
  view: VehicleView;
}

interface VehicleList {
  /** The number of `movements`, unless more pages remain. Only for the on-site view. */
  count?: number;
  movements: Movement[];
  state: ListState;
}

/** A search matches the phone's cached vehicles at once, and adds the server's when they arrive. */
export function useVehicleList({
  search,
  siteId,
  view,
}: VehicleFilter): VehicleList {
  const debouncedSearch = useDebouncedValue(search);
  const localEvents = useLocalEvents();
  const onSite = useOnSiteVehicles();
  const recent = usePagedQuery(
    gateApi.useGetVehiclesInfiniteQuery({ search: '' }),
  );
  const results = usePagedQuery(
    gateApi.useGetVehiclesInfiniteQuery({ search: debouncedSearch }),
  );
  const recentMovements = [...localEvents, ...recent.items.map(toLastMovement)];

  switch (view) {
    case 'onSite': {
      const movements = onSite.lastMovements.filter(
        (movement) =>
          movement.direction === 'entry' &&
          (siteId === undefined || movement.siteId === siteId),
      );
      const count = onSite.isComplete ? movements.length : undefined;
      return { count, movements, state: onSite.state };
    }
    case 'recent':
      return {
        movements: getLastMovements(recentMovements),
        state: recent.state,
      };
    case 'search': {
      const key = getSearchKey(search);
      const movements = [
        ...recentMovements,
        ...onSite.lastMovements,
        ...results.items.map(toLastMovement),
      ].filter(({ plate }) => key !== '' && getSearchKey(plate).includes(key));
      const isLoading = results.state.isLoading || search !== debouncedSearch;
      return {
        movements: getLastMovements(movements),
        state: { ...results.state, isLoading },
      };
    }
  }
}
