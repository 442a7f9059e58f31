import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Icon } from '@/components/atoms/Icon';
import { Touchable } from '@/components/atoms/Touchable';

import type { ChoiceProps } from './option';

const CHIP_HEIGHT = 36;

/** A single-choice filter that scrolls to the screen's edges. */
export function ChipRow<Value extends string>({
  label,
  onChange,
  options,
  value,
}: ChoiceProps<Value>): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <ScrollView
      aria-label={label}
      contentContainerStyle={styles.content}
      horizontal
      keyboardShouldPersistTaps="handled"
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onFill' : 'textSecondary';
        return (
          <Touchable
            aria-checked={isSelected}
            key={option.value}
            label={option.label}
            onPress={() => {
              onChange(option.value);
            }}
            role="radio"
            style={styles.target}
          >
            <View
              style={[
                styles.chip,
                isSelected
                  ? {
                      backgroundColor: tones.accent.fill,
                      borderColor: tones.accent.fill,
                    }
                  : { borderColor: colors.border },
              ]}
            >
              {option.icon && (
                <Icon color={color} icon={option.icon} size={16} />
              )}
              <AppText color={color} variant="label">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 14,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: (CHIP_HEIGHT - TOUCH_TARGET_SIZE) / 2,
  },
  target: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
});
