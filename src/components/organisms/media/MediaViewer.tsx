import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  darkTheme,
  SOS_CLEARANCE,
  SOS_SLOT_WIDTH,
  spacing,
  ThemeProvider,
} from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { IconButton } from '@/components/atoms/IconButton';
import { ScreenTitle } from '@/components/molecules/ScreenTitle';
import { Portal } from '@/components/overlays/Portal';
import { useScreenBlur } from '@/components/overlays/useScreenBlur';
import { useBackPress } from '@/hooks/app/useBackPress';
import type { MediaEntry } from '@/hooks/media/mediaEntry';
import { MEDIA_KIND_LABELS } from '@/utils/media';

import { MediaContent } from './MediaContent';
import { UploadPanel } from './UploadPanel';

interface MediaViewerProps {
  initialIndex?: number;
  items: MediaEntry[];
  onClose: () => void;
  title?: string;
}

/** Covers the app with the dark palette in both themes, below the SOS button. */
export function MediaViewer({
  initialIndex = 0,
  items,
  onClose,
  title,
}: MediaViewerProps): ReactElement | null {
  const { bottom, top } = useSafeAreaInsets();
  const [chosenIndex, setChosenIndex] = useState(initialIndex);
  useBackPress(onClose);
  useScreenBlur(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  const lastIndex = items.length - 1;
  const index = Math.min(chosenIndex, lastIndex);
  const item = items[index];
  if (!item) {
    return null;
  }
  const moveIndex = (step: number): void =>
    setChosenIndex(Math.max(0, Math.min(index + step, lastIndex)));

  return (
    <Portal>
      <ThemeProvider preference="dark">
        <StatusBar barStyle="light-content" />
        <View
          aria-label="Media viewer"
          role="dialog"
          style={[styles.viewer, { paddingBottom: bottom, paddingTop: top }]}
        >
          <View style={styles.header}>
            <IconButton icon={X} label="Close" onPress={onClose} />
            <ScreenTitle title={title ?? MEDIA_KIND_LABELS[item.kind]} />
          </View>
          <View style={styles.content}>
            <MediaContent
              item={item}
              key={`${item.id}/${item.isLocal}`}
              onSwipe={moveIndex}
            />
          </View>
          <UploadPanel item={item} />
          <View style={styles.footer}>
            {items.length > 1 && (
              <>
                <IconButton
                  icon={ChevronLeft}
                  isDisabled={index === 0}
                  label="Previous"
                  onPress={() => moveIndex(-1)}
                />
                <AppText
                  aria-live="polite"
                  isTabular
                  maxFontSizeMultiplier={1.4}
                  variant="rowTitle"
                >
                  {index + 1} of {items.length}
                </AppText>
                <IconButton
                  icon={ChevronRight}
                  isDisabled={index === lastIndex}
                  label="Next"
                  onPress={() => moveIndex(1)}
                />
              </>
            )}
          </View>
        </View>
      </ThemeProvider>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, overflow: 'hidden' },
  footer: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    height: SOS_CLEARANCE,
    paddingLeft: spacing.xs,
    paddingRight: SOS_SLOT_WIDTH + spacing.lg,
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: 56,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  viewer: { backgroundColor: darkTheme.colors.background, flex: 1 },
});
