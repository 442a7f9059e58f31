import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { ListRow } from '@/components/molecules/ListRow';
import type { Muster } from '@/data/services/musters';
import { useUser } from '@/hooks/account/useUser';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { joinDetails } from '@/utils/text';
import { formatRelativeTime } from '@/utils/time';

interface ClosedMusterRowProps {
  muster: Muster;
  now: number;
}

export function ClosedMusterRow({
  muster: { checkedInAt, id, missingCount, siteName, startedAt },
  now,
}: ClosedMusterRowProps): ReactElement {
  const navigation = useAppNavigation();
  const isSupervisor = useUser().role === 'supervisor';
  const isComplete = isSupervisor ? missingCount === 0 : checkedInAt !== null;
  const rollResult = isComplete ? 'All present' : `${missingCount} missing`;
  const ownResult = isComplete ? 'Present' : 'Not checked in';
  const result = isSupervisor ? rollResult : ownResult;
  const time = formatRelativeTime(startedAt, now);
  return (
    <ListRow
      accessibilityLabel={joinDetails(siteName, time, result)}
      icon={ClipboardCheck}
      onPress={() => navigation.navigate('MusterDetail', { musterId: id })}
      subtitle={time}
      title={siteName}
      tone="neutral"
      badge={<Badge label={result} tone={isComplete ? 'success' : 'warning'} />}
    />
  );
}
