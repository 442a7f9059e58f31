import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import { ProgressBar } from '@/components/atoms/ProgressBar';
import { Banner } from '@/components/molecules/Banner';
import { ListRow } from '@/components/molecules/ListRow';
import { RetryActions } from '@/components/molecules/RetryActions';
import { MEDIA_KIND_ICONS } from '@/components/organisms/media/appearance';
import { useNow } from '@/hooks/app/useNow';
import type { UnsentItem } from '@/store/unsentItems';
import { formatByteCount } from '@/utils/media';
import { formatRelativeTime } from '@/utils/time';

interface OutboxItemCardProps {
  item: UnsentItem;
  onDiscard: () => void;
  onRetry: () => void;
}

function describeProgress(item: UnsentItem, now: number): string {
  const isUpload = 'parentId' in item;
  const delaySeconds = Math.ceil((item.nextAttemptAt - now) / 1000);
  if (!isUpload && item.isSending) {
    return 'Sending now';
  }
  if (isUpload && item.offset === item.byteCount) {
    return 'Being checked';
  }
  if (item.attemptCount > 0 && delaySeconds > 0) {
    return `Retrying in ${delaySeconds} s`;
  }
  return isUpload && item.offset > 0
    ? `${formatByteCount(item.offset)} of ${formatByteCount(item.byteCount)}`
    : 'Waiting to send';
}

function getIcon(item: UnsentItem): LucideIcon {
  if ('parentId' in item) {
    return MEDIA_KIND_ICONS[item.kind];
  }
  return item.isSending || item.failureReason !== null ? CloudUpload : Clock;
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
          icon={getIcon(item)}
          isFlush
          subtitle={describeProgress(item, now)}
          title={item.label}
          tone="warning"
          badge={<Badge label="Not sent yet" tone="warning" />}
        />
        {'parentId' in item && item.offset > 0 && (
          <ProgressBar
            label={`Progress of ${item.label}`}
            progress={item.offset / item.byteCount}
          />
        )}
      </Card>
    );
  }
  return (
    <Card tone="danger">
      <ListRow
        icon={getIcon(item)}
        isFlush
        subtitle={savedText}
        title={item.label}
        tone="danger"
        badge={<Badge label="Failed" tone="danger" />}
      />
      <Banner icon={CircleAlert} message={item.failureReason} tone="danger" />
      <RetryActions
        label={item.label}
        onDiscard={onDiscard}
        onRetry={onRetry}
      />
    </Card>
  );
}
