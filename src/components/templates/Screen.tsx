import type { ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SOS_CLEARANCE, spacing, useTheme } from '@/assets/theme';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useScreenInsets } from './useScreenInsets';

interface ScreenProps extends ScreenFrameProps {
  isRefreshing?: boolean;
  onRefresh?: () => void;
}

export function Screen({
  children,
  isRefreshing = false,
  onRefresh,
  ...frameProps
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const { contentPaddingBottom } = useScreenInsets(Boolean(frameProps.actions));
  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        bottomOffset={SOS_CLEARANCE + spacing.xxl}
        contentContainerStyle={styles.container}
        keyboardShouldPersistTaps="handled"
        refreshControl={
          onRefresh && (
            <RefreshControl
              onRefresh={onRefresh}
              refreshing={isRefreshing}
              tintColor={colors.textSecondary}
            />
          )
        }
      >
        <View style={[styles.content, { paddingBottom: contentPaddingBottom }]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
