import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { ListRow } from '@/components/molecules/ListRow';
import { useAppSelector } from '@/hooks/app/useStore';
import { useMusterQueue } from '@/hooks/musters/useMusterQueue';
import { selectCurrentSite } from '@/store/selectors';
import {
  selectOpenMusters,
  selectQueuedCheckIns,
} from '@/store/slices/musters';

/** A check-in for a muster that started while the phone was offline. */
export function OfflineCheckInCard(): ReactElement | null {
  const queue = useMusterQueue();
  const site = useAppSelector(selectCurrentSite);
  const musters = useAppSelector(selectOpenMusters);
  const isQueued = useAppSelector(selectQueuedCheckIns).some(
    ({ failureReason, groupId }) =>
      groupId === site?.id && failureReason === null,
  );
  if (!site || musters.some(({ siteId }) => siteId === site.id)) {
    return null;
  }
  return (
    <Card>
      <ListRow
        icon={CloudOff}
        isFlush
        subtitle={
          isQueued
            ? "It goes when you're back online. Tell a supervisor that you're here."
            : "Your phone can't tell while it's offline. You can still check in."
        }
        title={
          isQueued
            ? 'Check-in not sent yet'
            : `Is there a muster at ${site.name}?`
        }
        tone="warning"
      />
      {!isQueued && (
        <Button
          label="I'm at the assembly point"
          onPress={() => void queue.checkInAtSite(site)}
        />
      )}
    </Card>
  );
}
