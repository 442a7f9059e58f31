import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { Badge } from '@/components/atoms/Badge';
import type { Movement } from '@/data/gateMovements';

interface UnsentBadgeProps {
  state: NonNullable<Movement['unsentState']>;
}

export function UnsentBadge({ state }: UnsentBadgeProps): ReactElement {
  return state === 'failed' ? (
    <Badge icon={CircleAlert} label="Failed" tone="danger" />
  ) : (
    <Badge icon={Clock} label="Not sent yet" tone="warning" />
  );
}
