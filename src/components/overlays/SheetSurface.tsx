import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, SOS_CLEARANCE, spacing, useTheme } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { FadeIn } from '@/components/atoms/FadeIn';
import { ActionRow } from '@/components/molecules/ActionRow';
import { useBackPress } from '@/hooks/app/useBackPress';

import { SheetHandle } from './SheetHandle';

export interface SheetSurfaceProps {
  /** Buttons pinned to the bottom, beside the SOS button. */
  actions?: ReactNode;
  children: ReactNode;
  /** Set to false when `children` scroll by themselves. */
  isScrollable?: boolean;
  isTitleHidden?: boolean;
  onClose: () => void;
  role?: 'alertdialog' | 'dialog';
  title: string;
}

export function SheetSurface({
  actions,
  children,
  isScrollable = true,
  isTitleHidden,
  onClose,
  role = 'dialog',
  title,
}: SheetSurfaceProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  useBackPress(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <>
      <FadeIn
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable
          aria-label="Dismiss"
          onPress={onClose}
          role="button"
          style={StyleSheet.absoluteFill}
        />
        <FadeIn
          aria-label={title}
          dragOffset={dragOffset}
          offsetY={spacing.xxl}
          onAccessibilityEscape={onClose}
          role={role}
          style={[
            styles.sheet,
            {
              backgroundColor: colors.surface,
              paddingBottom: insets.bottom + (actions ? 0 : SOS_CLEARANCE),
            },
          ]}
        >
          <SheetHandle dragOffset={dragOffset} onDismiss={onClose}>
            {!isTitleHidden && (
              <AppText role="heading" style={styles.title} variant="header">
                {title}
              </AppText>
            )}
          </SheetHandle>
          {isScrollable ? (
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={styles.body}
              keyboardShouldPersistTaps="handled"
              persistentScrollbar
              style={styles.shrinkable}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.body, styles.shrinkable]}>{children}</View>
          )}
          {Boolean(actions) && (
            <View style={styles.actions}>
              <ActionRow>{actions}</ActionRow>
            </View>
          )}
        </FadeIn>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    flexShrink: 1,
  },
  shrinkable: { flexGrow: 0, flexShrink: 1 },
  title: { marginBottom: spacing.md, paddingHorizontal: spacing.lg },
});
