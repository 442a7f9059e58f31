import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_LABEL_FONT_SCALE, radii, spacing, useTheme } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Icon } from '@/components/atoms/Icon';
import { Touchable } from '@/components/atoms/Touchable';

export interface Tile<Value extends string> {
  accessibilityLabel?: string;
  icon: LucideIcon;
  label: string;
  value: Value;
}

interface TileGridProps<Value extends string> {
  /** The tiles in a row at normal text size. Large text has two. */
  columnCount: number;
  isDisabled?: boolean;
  label: string;
  onPress: (value: Value) => void;
  /** Makes the tiles radio buttons. Null selects none. */
  selectedValue?: Value | null;
  tiles: readonly Tile<Value>[];
}

const LARGE_FONT_SCALE = 1.3;

export function TileGrid<Value extends string>({
  columnCount,
  isDisabled,
  label,
  onPress,
  selectedValue,
  tiles,
}: TileGridProps<Value>): ReactElement {
  const { colors, tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  const tilesPerRow = fontScale > LARGE_FONT_SCALE ? 2 : columnCount;
  const isChoice = selectedValue !== undefined;
  const { fill } = tones.accent;
  return (
    <View
      aria-label={label}
      role={isChoice ? 'radiogroup' : 'group'}
      style={styles.grid}
    >
      {tiles.map((tile) => {
        const isSelected = tile.value === selectedValue;
        const textColor = isDisabled ? 'textSecondary' : 'text';
        const iconColor = isDisabled ? 'controlBorder' : 'accent';
        return (
          <View
            key={tile.value}
            style={[
              styles.cell,
              { minWidth: `${Math.floor(100 / tilesPerRow)}%` },
            ]}
          >
            <Touchable
              aria-checked={isChoice ? isSelected : undefined}
              disabled={isDisabled}
              label={tile.accessibilityLabel ?? tile.label}
              onPress={() => onPress(tile.value)}
              role={isChoice ? 'radio' : 'button'}
              style={[
                styles.tile,
                isSelected
                  ? { backgroundColor: fill, borderColor: fill }
                  : {
                      backgroundColor: colors.surface,
                      borderColor: colors.border,
                    },
              ]}
            >
              <Icon
                color={isSelected ? 'onFill' : iconColor}
                icon={tile.icon}
                size={22}
              />
              <AppText
                color={isSelected ? 'onFill' : textColor}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                variant="label"
              >
                {tile.label}
              </AppText>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  tile: {
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
  },
});
