import { skipToken } from '@reduxjs/toolkit/query';

import { getLastMovements, type Movement } from '@/data/gateMovements';
import { gateApi } from '@/data/services/gate';
import { useDebouncedValue } from '@/hooks/app/useDebouncedValue';

import { useOnSiteVehicles } from './useOnSiteVehicles';

/**
 * Answers at once from the phone's own data, which the vehicle's history refines
 * if it arrives. Null means not inside, and undefined means unknown.
 */
export function useLastMovement(
  plate: string | null,
): Movement | null | undefined {
  const { isComplete, lastMovements } = useOnSiteVehicles();
  const debouncedPlate = useDebouncedValue(plate);
  const { currentData, isError } = gateApi.useGetVehicleHistoryInfiniteQuery(
    debouncedPlate ?? skipToken,
  );
  if (plate === null) {
    return undefined;
  }
  const history =
    debouncedPlate === plate && !isError
      ? currentData?.pages[0]?.results
      : undefined;
  const [lastMovement] = getLastMovements([
    ...lastMovements.filter((movement) => movement.plate === plate),
    ...(history ?? []),
  ]);
  return lastMovement ?? (isComplete || history ? null : undefined);
}
