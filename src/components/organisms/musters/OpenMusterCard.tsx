import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import { ListRow } from '@/components/molecules/ListRow';
import { describeStart } from '@/data/labels/musters';
import type { Muster } from '@/data/services/musters';
import { useUser } from '@/hooks/account/useUser';
import { useMusterCounts } from '@/hooks/musters/useMusterCounts';
import { useOwnCheckIn } from '@/hooks/musters/useOwnCheckIn';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

import { MusterTally } from './MusterTally';

const OWN_STATUS_BADGES = {
  absent: { label: 'Check in', tone: 'warning' },
  present: { label: 'Present', tone: 'success' },
  sending: { label: 'Sending', tone: 'neutral' },
  unsent: { label: 'Not sent yet', tone: 'warning' },
} as const;

export function OpenMusterCard({ muster }: { muster: Muster }): ReactElement {
  const navigation = useAppNavigation();
  const isSupervisor = useUser().role === 'supervisor';
  const counts = useMusterCounts(muster);
  const badge = OWN_STATUS_BADGES[useOwnCheckIn(muster).status];
  const summary = isSupervisor ? `${counts.missingCount} missing` : badge.label;
  return (
    <Card
      label={`Muster at ${muster.siteName}, ${summary}`}
      onPress={() =>
        navigation.navigate('MusterDetail', { musterId: muster.id })
      }
      tone="warning"
    >
      <ListRow
        icon={ClipboardCheck}
        isFlush
        subtitle={describeStart(muster)}
        title={muster.siteName}
        tone="warning"
        badge={!isSupervisor && <Badge {...badge} />}
      />
      {isSupervisor && <MusterTally counts={counts} />}
    </Card>
  );
}
