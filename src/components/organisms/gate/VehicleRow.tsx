import type { ReactElement } from 'react';

import { ListRow } from '@/components/molecules/ListRow';
import type { Movement } from '@/data/gateMovements';
import { UNSENT_LABELS } from '@/data/labels/gate';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { joinDetails } from '@/utils/text';
import { formatRelativeTime } from '@/utils/time';

import { DIRECTION_APPEARANCES } from './appearance';
import { UnsentBadge } from './UnsentBadge';

interface VehicleRowProps {
  lastMovement: Movement;
  now: number;
}

export function VehicleRow({
  lastMovement: { at, direction, plate, siteName, unsentState },
  now,
}: VehicleRowProps): ReactElement {
  const navigation = useAppNavigation();
  const subtitle = joinDetails(
    `${direction === 'entry' ? 'Inside' : 'Left'} ${siteName}`,
    formatRelativeTime(at, now),
  );
  return (
    <ListRow
      {...DIRECTION_APPEARANCES[direction]}
      accessibilityLabel={
        unsentState && `${plate}, ${subtitle}, ${UNSENT_LABELS[unsentState]}`
      }
      badge={unsentState && <UnsentBadge state={unsentState} />}
      onPress={() => navigation.navigate('VehicleHistory', { plate })}
      subtitle={subtitle}
      title={plate}
    />
  );
}
