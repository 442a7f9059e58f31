import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '@/assets/theme';
import { Icon } from '@/components/atoms/Icon';
import { Touchable } from '@/components/atoms/Touchable';
import { Banner } from '@/components/molecules/Banner';
import type { MediaEntry } from '@/hooks/media/mediaEntry';
import { useUploadActions } from '@/hooks/media/useUploadActions';
import { MEDIA_KIND_LABELS } from '@/utils/media';

import { MediaTile } from './MediaTile';
import { MediaViewer } from './MediaViewer';

interface MediaGalleryProps {
  items: MediaEntry[];
  /** Adds a remove button to each tile, for a draft. */
  onRemove?: (id: string) => void;
  title?: string;
}

/** "Photo 2", counted within the item's kind. */
function getItemLabel(item: MediaEntry, items: MediaEntry[]): string {
  const index = items.filter(({ kind }) => kind === item.kind).indexOf(item);
  return `${MEDIA_KIND_LABELS[item.kind]} ${index + 1}`;
}

export function MediaGallery({
  items,
  onRemove,
  title,
}: MediaGalleryProps): ReactElement | null {
  const { colors } = useTheme();
  const { retryUpload } = useUploadActions();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (items.length === 0) {
    return null;
  }

  return (
    <View style={styles.gallery}>
      <View style={styles.grid}>
        {items.map((item, index) => (
          <View key={item.id} style={styles.cell}>
            <MediaTile
              item={item}
              label={getItemLabel(item, items)}
              onPress={() => setOpenIndex(index)}
            />
            {onRemove && (
              <Touchable
                label={`Remove ${getItemLabel(item, items).toLowerCase()}`}
                onPress={() => onRemove(item.id)}
                style={styles.removeTarget}
              >
                <View
                  style={[styles.remove, { backgroundColor: colors.surface }]}
                >
                  <Icon icon={X} size={16} />
                </View>
              </Touchable>
            )}
          </View>
        ))}
      </View>
      {items
        .filter(({ isLocal, state }) => isLocal && state === 'failed')
        .map((item) => (
          <Banner
            actionLabel="Retry"
            icon={CircleAlert}
            key={item.id}
            message={item.failureReason ?? ''}
            onPress={() => retryUpload(item.id)}
            title={`${getItemLabel(item, items)} wasn't sent`}
            tone="danger"
          />
        ))}
      {openIndex !== null && (
        <MediaViewer
          initialIndex={openIndex}
          items={items}
          onClose={() => setOpenIndex(null)}
          title={title}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { padding: spacing.xs, width: '33.33%' },
  gallery: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  remove: { borderRadius: radii.round, padding: spacing.xs },
  removeTarget: {
    alignItems: 'flex-end',
    height: TOUCH_TARGET_SIZE,
    padding: spacing.sm,
    position: 'absolute',
    right: 0,
    top: 0,
    width: TOUCH_TARGET_SIZE,
  },
});
