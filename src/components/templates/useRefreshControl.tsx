import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/assets/theme';

/** The pull-to-refresh indicator in the theme's colours, or undefined without `onRefresh`. */
export function useRefreshControl(
  onRefresh: (() => void) | undefined,
  isRefreshing = false,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  return (
    onRefresh && (
      <RefreshControl
        colors={[colors.accent]}
        onRefresh={onRefresh}
        progressBackgroundColor={colors.surfaceRaised}
        refreshing={isRefreshing}
        tintColor={colors.textSecondary}
      />
    )
  );
}
