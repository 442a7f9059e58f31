import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Badge } from '@/components/atoms/Badge';
import { ProgressBar } from '@/components/atoms/ProgressBar';
import { Banner } from '@/components/molecules/Banner';
import { RetryActions } from '@/components/molecules/RetryActions';
import type { MediaEntry } from '@/hooks/media/mediaEntry';
import { useUploadActions } from '@/hooks/media/useUploadActions';
import { formatByteCount, MEDIA_KIND_LABELS } from '@/utils/media';
import { joinDetails } from '@/utils/text';

import { getUploadStatus } from './appearance';

/** The viewer's caption: what the item is, and how its upload stands. */
export function UploadPanel({ item }: { item: MediaEntry }): ReactElement {
  const { discardUpload, retryUpload } = useUploadActions();
  const { byteCount, failureReason, id, isLocal, kind, progress } = item;
  const status = getUploadStatus(item);
  const label = MEDIA_KIND_LABELS[kind];

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
      style={styles.panel}
    >
      <View style={styles.caption}>
        <AppText
          color="textSecondary"
          maxFontSizeMultiplier={1.3}
          variant="metadata"
        >
          {joinDetails(label, formatByteCount(byteCount))}
        </AppText>
        {status && <Badge {...status} />}
      </View>
      {progress !== null && failureReason === null && (
        <ProgressBar label="Upload progress" progress={progress} />
      )}
      {isLocal && failureReason !== null && (
        <>
          <Banner icon={CircleAlert} message={failureReason} tone="danger" />
          <RetryActions
            label={label.toLowerCase()}
            onDiscard={() => discardUpload(id, label)}
            onRetry={() => retryUpload(id)}
          />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  caption: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'space-between',
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // Large text scrolls here, and leaves the picture its share of the screen.
  panel: { flexGrow: 0, maxHeight: '50%' },
});
