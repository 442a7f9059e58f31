import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle } from 'react-native-svg';

import { spacing, useTheme } from '@/assets/theme';
import { AppLogo } from '@/components/atoms/AppLogo';
import { AppText } from '@/components/atoms/AppText';
import { useIsCompactHeight } from '@/hooks/app/useIsCompactHeight';

const RING_RADII = [68, 112, 164, 224];
const RINGS_SIZE = 450;

function RingedLogo(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.logo}>
      <Svg
        aria-hidden
        height={RINGS_SIZE}
        style={styles.rings}
        width={RINGS_SIZE}
      >
        {RING_RADII.map((radius, index) => (
          <Circle
            cx={RINGS_SIZE / 2}
            cy={RINGS_SIZE / 2}
            fill={colors.accent}
            fillOpacity={0.05 - index * 0.012}
            key={radius}
            r={radius}
          />
        ))}
      </Svg>
      <View>
        <AppLogo size={88} />
      </View>
    </View>
  );
}

export function SignInLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompactHeight();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop: insets.top },
      ]}
    >
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <View style={styles.brand}>
          {isCompact ? <AppLogo size={56} /> : <RingedLogo />}
          <AppText isCentered role="heading" variant="display">
            Watchpost
          </AppText>
          <AppText color="textSecondary" isCentered>
            Help is one press away.
          </AppText>
        </View>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.xs,
    justifyContent: 'center',
    paddingBottom: spacing.md,
    paddingTop: spacing.xl,
  },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  logo: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xxl,
  },
  rings: { pointerEvents: 'none', position: 'absolute' },
  screen: { flex: 1 },
});
