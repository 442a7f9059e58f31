import {
  Children,
  Fragment,
  isValidElement,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import {
  BUTTON_HEIGHT,
  SOS_BOTTOM_OFFSET,
  SOS_BUTTON_SIZE,
  SOS_SLOT_WIDTH,
  spacing,
} from '@/assets/theme';
import { ScreenChromeContext } from '@/components/ScreenChromeContext';

/** Buttons side by side, level with the SOS button and clear of it. They wrap when narrow. */
export function ActionRow({ children }: { children: ReactNode }): ReactElement {
  const { hasSosButton = true } = useContext(ScreenChromeContext);
  const isFragment =
    isValidElement<{ children: ReactNode }>(children) &&
    children.type === Fragment;
  const actions = Children.toArray(
    isFragment ? children.props.children : children,
  );
  return (
    <View style={[styles.row, hasSosButton && styles.sosSlot]}>
      {Children.map(actions, (action) => (
        <View style={styles.action}>{action}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, maxWidth: '100%' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingBottom: SOS_BOTTOM_OFFSET + (SOS_BUTTON_SIZE - BUTTON_HEIGHT) / 2,
    paddingTop: spacing.lg,
  },
  sosSlot: { paddingRight: SOS_SLOT_WIDTH },
});
