import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SOS_CLEARANCE, spacing, TAB_BAR_HEIGHT } from '@/assets/theme';

interface ScreenInsets {
  /** The safe-area inset inside the screen. The tab bar absorbs it on tab screens. */
  bottomInset: number;
  contentPaddingBottom: number;
  isTabScreen: boolean;
  /** Height below the action bar, which the keyboard covers. */
  keyboardOffset: number;
}

export function useScreenInsets(hasActions: boolean): ScreenInsets {
  const { bottom } = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTabScreen ? 0 : bottom;
  return {
    bottomInset,
    contentPaddingBottom: hasActions ? spacing.lg : bottomInset + SOS_CLEARANCE,
    isTabScreen,
    keyboardOffset: bottom + (isTabScreen ? TAB_BAR_HEIGHT : 0),
  };
}
