import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { Badge } from '@/components/atoms/Badge';
import type { Movement } from '@/data/gateMovements';
import { UNSENT_LABELS } from '@/data/labels/gate';

interface UnsentBadgeProps {
  state: NonNullable<Movement['unsentState']>;
}

export function UnsentBadge({ state }: UnsentBadgeProps): ReactElement {
  return state === 'failed' ? (
    <Badge icon={CircleAlert} label={UNSENT_LABELS.failed} tone="danger" />
  ) : (
    <Badge icon={Clock} label={UNSENT_LABELS.pending} tone="warning" />
  );
}
