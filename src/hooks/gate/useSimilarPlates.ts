import { useMemo } from 'react';

import { isInsideSite } from '@/data/gateMovements';
import { findSimilarPlates } from '@/utils/plateReading/findSimilarPlates';

import { useOnSiteVehicles } from './useOnSiteVehicles';

/** The vehicles inside `siteId` whose plate `plateText` may be a part or a misreading of. */
export function useSimilarPlates(
  plateText: string,
  siteId: string | undefined,
): string[] {
  const { lastMovements } = useOnSiteVehicles();
  return useMemo(
    () =>
      findSimilarPlates(
        plateText,
        lastMovements
          .filter((movement) => isInsideSite(movement, siteId))
          .map(({ plate }) => plate),
      ),
    [lastMovements, plateText, siteId],
  );
}
