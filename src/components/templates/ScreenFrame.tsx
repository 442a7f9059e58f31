import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { spacing, useTheme } from '@/assets/theme';
import { ActionRow } from '@/components/molecules/ActionRow';
import {
  ScreenHeader,
  type ScreenHeaderProps,
} from '@/components/organisms/ScreenHeader';

import { useScreenInsets } from './useScreenInsets';

export interface ScreenFrameProps extends ScreenHeaderProps {
  /** A button, or a fragment of buttons, pinned to the bottom beside the SOS button. */
  actions?: ReactNode;
  children: ReactNode;
  /** A full-width button above `actions`. Shown only together with them. */
  leadAction?: ReactNode;
}

/** The header and action bar around a body that does not scroll by itself. */
export function ScreenFrame({
  actions,
  children,
  leadAction,
  ...headerProps
}: ScreenFrameProps): ReactElement {
  const { colors } = useTheme();
  const hasActions = Boolean(actions);
  const { bottomInset, isTabScreen, keyboardOffset } =
    useScreenInsets(hasActions);
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <ScreenHeader {...headerProps} />
      <View style={styles.fill}>{children}</View>
      {hasActions && (
        <KeyboardStickyView offset={{ opened: keyboardOffset }}>
          <View
            style={[
              styles.actions,
              !isTabScreen && styles.divided,
              {
                backgroundColor: colors.background,
                borderColor: colors.border,
                paddingBottom: bottomInset,
              },
            ]}
          >
            {Boolean(leadAction) && (
              <View style={styles.leadAction}>{leadAction}</View>
            )}
            <ActionRow>{actions}</ActionRow>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.lg },
  divided: { borderTopWidth: 1 },
  fill: { flex: 1 },
  leadAction: { paddingTop: spacing.lg },
});
