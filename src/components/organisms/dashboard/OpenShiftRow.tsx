import type { ReactElement } from 'react';

import { Avatar } from '@/components/atoms/Avatar';
import { Badge } from '@/components/atoms/Badge';
import { ListRow } from '@/components/molecules/ListRow';
import { describePositionAge } from '@/data/labels/dashboard';
import type { OpenShift } from '@/data/services/dashboard';
import { formatDuration, getElapsedMs } from '@/utils/time';

interface OpenShiftRowProps {
  now: number;
  onPress: () => void;
  shift: OpenShift;
}

export function OpenShiftRow({
  now,
  onPress,
  shift: { isConnected, name, position, siteName, startedAt },
}: OpenShiftRowProps): ReactElement {
  const status = isConnected ? 'Connected' : 'Not connected';
  const lines = [
    `${formatDuration(getElapsedMs(startedAt, now))} at ${siteName}`,
    position ? describePositionAge(position, now) : 'No location',
  ];
  return (
    <ListRow
      accessibilityLabel={[name, status, ...lines].join(', ')}
      leading={<Avatar name={name} />}
      onPress={onPress}
      subtitle={lines.join('\n')}
      title={name}
      badge={
        <Badge label={status} tone={isConnected ? 'success' : 'warning'} />
      }
    />
  );
}
