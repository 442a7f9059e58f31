import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import type { Movement } from '@/data/gateMovements';
import { describeMovement } from '@/data/labels/gate';
import { useNow } from '@/hooks/app/useNow';

import {
  DIRECTION_APPEARANCES,
  MAX_PLATE_FONT_SCALE,
  PLATE_TEXT_STYLE,
} from './appearance';

interface VehicleSummaryCardProps {
  lastMovement: Movement | undefined;
  plate: string;
}

/** A longer plate would wrap on a narrow screen if it grew with the text size. */
const MAX_SCALED_LENGTH = 8;

export function VehicleSummaryCard({
  lastMovement,
  plate,
}: VehicleSummaryCardProps): ReactElement {
  const { colors } = useTheme();
  const now = useNow();
  return (
    <Card>
      <View style={styles.heading}>
        <View
          style={[
            styles.plate,
            { backgroundColor: colors.background, borderColor: colors.text },
          ]}
        >
          <AppText
            maxFontSizeMultiplier={
              plate.length > MAX_SCALED_LENGTH ? 1 : MAX_PLATE_FONT_SCALE
            }
            role="heading"
            style={PLATE_TEXT_STYLE}
          >
            {plate}
          </AppText>
        </View>
        {lastMovement && (
          <Badge
            {...DIRECTION_APPEARANCES[lastMovement.direction]}
            label={lastMovement.direction === 'entry' ? 'On site' : 'Left'}
          />
        )}
      </View>
      {lastMovement && (
        <AppText color="textSecondary" variant="metadata">
          {describeMovement(lastMovement, now)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    justifyContent: 'space-between',
  },
  plate: {
    borderRadius: spacing.sm,
    borderWidth: 2,
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
