import type { ReactElement } from 'react';

import { ListRow } from '@/components/molecules/ListRow';
import type { Movement } from '@/data/gateMovements';
import { UNSENT_LABELS } from '@/data/labels/gate';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { joinDetails } from '@/utils/text';
import { formatRelativeTime } from '@/utils/time';

import { DIRECTION_APPEARANCES } from './appearance';

interface VehicleRowProps {
  lastMovement: Movement;
  now: number;
}

export function VehicleRow({
  lastMovement: { at, direction, plate, siteName, unsentState },
  now,
}: VehicleRowProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      {...DIRECTION_APPEARANCES[direction]}
      onPress={() => navigation.navigate('VehicleHistory', { plate })}
      subtitle={joinDetails(
        `${direction === 'entry' ? 'Inside' : 'Left'} ${siteName}`,
        formatRelativeTime(at, now),
        unsentState && UNSENT_LABELS[unsentState],
      )}
      title={plate}
    />
  );
}
