import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Banner } from '@/components/molecules/Banner';
import { ListRow } from '@/components/molecules/ListRow';
import { useNow } from '@/hooks/app/useNow';
import type { QueuedItem } from '@/store/slices/outbox';
import { formatRelativeTime } from '@/utils/time';

interface OutboxItemCardProps {
  item: QueuedItem;
  onDiscard: () => void;
  onRetry: () => void;
}

function describeProgress(
  { attemptCount, isSending, nextAttemptAt }: QueuedItem,
  now: number,
): string {
  const delaySeconds = Math.ceil((nextAttemptAt - now) / 1000);
  if (isSending) {
    return 'Sending now';
  }
  return attemptCount > 0 && delaySeconds > 0
    ? `Retrying in ${delaySeconds} s`
    : 'Waiting to send';
}

export function OutboxItemCard({
  item,
  onDiscard,
  onRetry,
}: OutboxItemCardProps): ReactElement {
  const now = useNow(1000);
  const savedText = formatRelativeTime(item.enqueuedAt, now);

  if (item.failureReason === null) {
    return (
      <Card>
        <ListRow
          icon={item.isSending ? CloudUpload : Clock}
          isFlush
          subtitle={describeProgress(item, now)}
          title={item.label}
          tone="warning"
          trailing={<Badge label="Not sent yet" tone="warning" />}
        />
      </Card>
    );
  }
  return (
    <Card tone="danger">
      <ListRow
        icon={CloudUpload}
        isFlush
        subtitle={savedText}
        title={item.label}
        tone="danger"
        trailing={<Badge label="Failed" tone="danger" />}
      />
      <Banner icon={CircleAlert} message={item.failureReason} tone="danger" />
      <View style={styles.actions}>
        <Button
          accessibilityLabel={`Discard ${item.label}`}
          label="Discard"
          onPress={onDiscard}
          size="small"
          style={styles.action}
          variant="outline"
        />
        <Button
          accessibilityLabel={`Retry ${item.label}`}
          icon={RotateCw}
          label="Retry"
          onPress={onRetry}
          size="small"
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
