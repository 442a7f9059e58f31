import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Icon } from '@/components/atoms/Icon';
import { Touchable } from '@/components/atoms/Touchable';
import { useDevice } from '@/hooks/app/useRuntime';
import type { MediaEntry } from '@/hooks/media/mediaEntry';
import { useMediaSource } from '@/hooks/media/useMediaSource';
import { MEDIA_KIND_LABELS } from '@/utils/media';
import { formatTimer } from '@/utils/time';

import { getUploadStatus, MEDIA_KIND_ICONS } from './appearance';

interface MediaTileProps {
  item: MediaEntry;
  /** Defaults to the item's kind. The upload state is appended. */
  label?: string;
  onPress: () => void;
  /** A fixed side, for a list row. Without it the tile fills its cell. */
  size?: number;
}

/** The tile does not grow with the text. Its label and the viewer carry the same facts. */
const MAX_TILE_FONT_SCALE = 1.15;

function Thumbnail({
  isLocal,
  label,
  uri,
}: {
  isLocal: boolean;
  label: string;
  uri: string;
}): ReactElement | null {
  const { MediaImage } = useDevice();
  const { onError, source } = useMediaSource(uri, isLocal);
  return (
    source && (
      <MediaImage
        fit="cover"
        label={label}
        onError={onError}
        source={source}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

export function MediaTile({
  item,
  label = MEDIA_KIND_LABELS[item.kind],
  onPress,
  size,
}: MediaTileProps): ReactElement {
  const { colors } = useTheme();
  const { durationMs, isLocal, kind, state, thumbnailUri } = item;
  const status = getUploadStatus(item);
  const isCompact = size !== undefined;
  const hasStatusBar = status && !(isCompact && state === 'uploaded');

  return (
    <Touchable
      label={status ? `${label}, ${status.label}` : label}
      onPress={onPress}
      style={[
        styles.tile,
        {
          backgroundColor: colors.surfaceRaised,
          borderColor: state === 'failed' ? colors.danger : colors.border,
          width: size,
        },
      ]}
    >
      <View style={styles.picture}>
        <Icon
          color="textSecondary"
          icon={MEDIA_KIND_ICONS[kind]}
          size={isCompact ? 20 : 26}
        />
        {thumbnailUri !== null && (
          <Thumbnail
            isLocal={isLocal}
            key={thumbnailUri}
            label={label}
            uri={thumbnailUri}
          />
        )}
        {durationMs !== null && !isCompact && (
          <View style={[styles.duration, { backgroundColor: colors.surface }]}>
            <Icon icon={Play} size={10} />
            <AppText
              isTabular
              maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
              variant="caption"
            >
              {formatTimer(durationMs)}
            </AppText>
          </View>
        )}
      </View>
      {hasStatusBar && (
        <View style={[styles.status, { backgroundColor: colors.surface }]}>
          {!isCompact && (
            <Icon icon={status.icon} size={12} tone={status.tone} />
          )}
          <AppText
            isTabular
            maxFontSizeMultiplier={isCompact ? 1 : MAX_TILE_FONT_SCALE}
            numberOfLines={1}
            tone={status.tone}
            variant="caption"
          >
            {status.label}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  duration: {
    alignItems: 'center',
    borderRadius: radii.round,
    bottom: spacing.xs,
    flexDirection: 'row',
    gap: 3,
    left: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    position: 'absolute',
  },
  picture: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  status: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    paddingVertical: 3,
  },
  tile: {
    aspectRatio: 1,
    borderRadius: radii.input,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
