import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { darkTheme, spacing, ThemeProvider } from '@/assets/theme';
import { Portal } from '@/components/overlays/Portal';
import { useBackPress } from '@/hooks/app/useBackPress';
import { useIsCompactHeight } from '@/hooks/app/useIsCompactHeight';

interface FullScreenNoticeProps {
  actions: ReactNode;
  children: ReactNode;
  /** Drawn above `children`, where the screen has room for it. */
  illustration?: ReactNode;
  /** Without it the background stays plain, for a notice that must be discreet. */
  isUrgent?: boolean;
  label: string;
  /** Android's back button. */
  onClose: () => void;
}

const URGENT_COLOR = '#8E1622';

/** Covers the app in both themes with the dark palette, below the SOS button. */
export function FullScreenNotice({
  actions,
  children,
  illustration,
  isUrgent,
  label,
  onClose,
}: FullScreenNoticeProps): ReactElement {
  const { bottom, top } = useSafeAreaInsets();
  const { background } = darkTheme.colors;
  const isCompact = useIsCompactHeight();
  useBackPress(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <ThemeProvider preference="dark">
        <StatusBar barStyle="light-content" />
        <View
          aria-label={label}
          aria-live="assertive"
          role="alertdialog"
          style={[styles.fill, { backgroundColor: background }]}
        >
          {isUrgent && (
            <Svg height="100%" style={StyleSheet.absoluteFill} width="100%">
              <Defs>
                <LinearGradient id="urgent" x1="0" x2="0" y1="0" y2="0.62">
                  <Stop offset="0" stopColor={URGENT_COLOR} />
                  <Stop offset="1" stopColor={background} />
                </LinearGradient>
              </Defs>
              <Rect fill="url(#urgent)" height="100%" width="100%" />
            </Svg>
          )}
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.content,
              isCompact && styles.compactContent,
            ]}
            style={{ marginTop: top }}
          >
            {!isCompact && illustration}
            {children}
          </ScrollView>
          <View style={[styles.actions, { paddingBottom: bottom }]}>
            {actions}
          </View>
        </View>
      </ThemeProvider>
    </Portal>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  compactContent: { gap: spacing.md, paddingVertical: spacing.sm },
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    justifyContent: 'center',
    padding: spacing.lg,
  },
  fill: { flex: 1 },
});
