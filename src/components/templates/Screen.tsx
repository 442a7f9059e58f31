import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SOS_CLEARANCE, spacing } from '@/assets/theme';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';
import { useScreenInsets } from './useScreenInsets';

interface ScreenProps extends ScreenFrameProps {
  isRefreshing?: boolean;
  onRefresh?: () => void;
}

export function Screen({
  children,
  isRefreshing,
  onRefresh,
  ...frameProps
}: ScreenProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh, isRefreshing);
  const { contentPaddingBottom } = useScreenInsets(Boolean(frameProps.actions));
  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        bottomOffset={SOS_CLEARANCE + spacing.xxl}
        contentContainerStyle={styles.container}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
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
