import { useState } from 'react';

import type { Muster } from '@/data/services/musters';
import { useServerEvent } from '@/hooks/data/useServerEvent';

export type MusterCounts = Pick<
  Muster,
  'missingCount' | 'presentCount' | 'version'
>;

/** The counts of `muster`, or those of a later `muster:progress`. */
export function useMusterCounts(muster: Muster): MusterCounts {
  const [progress, setProgress] = useState<
    MusterCounts & { musterId: string }
  >();
  useServerEvent((event) => {
    if (event.type === 'muster:progress' && event.musterId === muster.id) {
      // Two web processes can deliver their events out of order.
      setProgress((current) =>
        current?.musterId === muster.id && current.version > event.version
          ? current
          : event,
      );
    }
  });
  return progress?.musterId === muster.id && progress.version > muster.version
    ? progress
    : muster;
}
