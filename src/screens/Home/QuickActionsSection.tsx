import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { fonts, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { IconCircle } from '@/components/atoms/IconCircle';
import { useUser } from '@/hooks/account/useUser';
import { isAllowedForRole } from '@/hooks/navigation/roles';
import { useOpenDestination } from '@/hooks/navigation/useAppNavigation';

import { QUICK_ACTIONS } from './quickActions';

const MAX_ACTION_COUNT = 4;
/** The window's width divided by the font scale. Below it, the tiles form two columns. */
const MIN_SINGLE_ROW_WIDTH = 320;

export function QuickActionsSection(): ReactElement {
  const { role } = useUser();
  const openDestination = useOpenDestination();
  const { fontScale, width } = useWindowDimensions();
  const isTwoColumn = width / fontScale < MIN_SINGLE_ROW_WIDTH;
  const actions = QUICK_ACTIONS.filter((action) =>
    isAllowedForRole(action, role),
  ).slice(0, MAX_ACTION_COUNT);
  return (
    <View style={styles.row}>
      {actions.map(({ icon, label, name }) => (
        <Card
          isFlush
          key={name}
          label={label}
          onPress={() => openDestination(name)}
          style={[styles.tile, isTwoColumn && styles.wideTile]}
        >
          <IconCircle icon={icon} size={42} />
          <AppText isCentered style={styles.label} variant="caption">
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Equalises the tiles of a single row.
  label: { fontFamily: fonts.semiBold, minWidth: 62 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 6,
    paddingVertical: spacing.md,
  },
  wideTile: { flexBasis: '40%' },
});
