import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Banner } from '@/components/molecules/Banner';
import { ListScreen } from '@/components/templates/ListScreen';
import { useAppSelector } from '@/hooks/app/useStore';
import { useOutbox } from '@/hooks/settings/useOutbox';
import { CONNECTION_STATUSES } from '@/hooks/settings/useSyncStatus';
import { selectConnectionStatus } from '@/store/slices/connection';

import { OutboxItemCard } from './OutboxItemCard';

export function OutboxScreen(): ReactElement {
  const { discardItem, items, retryItem, retryPendingItems } = useOutbox();
  const connectionStatus = useAppSelector(selectConnectionStatus);
  const { icon, label, tone } = CONNECTION_STATUSES[connectionStatus];
  const hasPendingItems = items.some((item) => item.failureReason === null);

  return (
    <ListScreen
      actions={
        hasPendingItems && (
          <Button
            icon={RotateCw}
            label="Retry now"
            onPress={retryPendingItems}
          />
        )
      }
      empty={{
        hint: 'Anything you save without a signal waits here, then sends by itself.',
        icon: CloudCheck,
        title: 'Nothing waiting to send',
        tone: 'success',
      }}
      headerRight={<Badge icon={icon} label={label} tone={tone} />}
      items={items}
      keyExtractor={(item) => item.id}
      listHeader={
        connectionStatus === 'offline' &&
        hasPendingItems && (
          <Banner
            icon={WifiOff}
            message="You're offline. These are saved on this phone and will send when the signal returns."
          />
        )
      }
      onRefresh={retryPendingItems}
      renderItem={({ item }) => (
        <OutboxItemCard
          item={item}
          onDiscard={() => discardItem(item)}
          onRetry={() => retryItem(item)}
        />
      )}
      title="Outbox"
    />
  );
}
