import type { ComponentProps, ReactElement } from 'react';

import { Avatar } from '@/components/atoms/Avatar';
import { Badge } from '@/components/atoms/Badge';
import { ListRow } from '@/components/molecules/ListRow';
import { ROLE_LABELS } from '@/data/labels/accounts';
import type { Responder } from '@/data/services/alerts';
import { formatDistance } from '@/utils/geography';
import { joinDetails } from '@/utils/text';
import { formatDuration, getElapsedMs } from '@/utils/time';

interface ResponderRowProps {
  isAlertActive: boolean;
  now: number;
  responder: Responder;
}

const DELIVERY_BADGES: Record<
  NonNullable<Responder['deliveryState']>,
  ComponentProps<typeof Badge>
> = {
  acknowledged: { label: 'Responding', tone: 'success' },
  delivered: { label: 'Delivered', tone: 'neutral' },
  pending: { label: 'Not reached', tone: 'warning' },
};

export function ResponderRow({
  isAlertActive,
  now,
  responder: { deliveryState, distanceM, name, role, seenAt },
}: ResponderRowProps): ReactElement {
  const hasResponded = deliveryState === 'acknowledged' && !isAlertActive;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      subtitle={
        distanceM === null || seenAt === null
          ? joinDetails(ROLE_LABELS[role], isAlertActive && 'no position')
          : joinDetails(
              formatDistance(distanceM),
              `seen ${formatDuration(getElapsedMs(seenAt, now))} ago`,
            )
      }
      title={name}
      badge={
        deliveryState && (
          <Badge
            {...DELIVERY_BADGES[deliveryState]}
            {...(hasResponded && { label: 'Responded' })}
          />
        )
      }
    />
  );
}
