import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, radii, spacing, useTheme } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Icon } from '@/components/atoms/Icon';
import { Touchable } from '@/components/atoms/Touchable';

import type { ChoiceProps } from './option';

interface SegmentedControlProps<
  Value extends string,
> extends ChoiceProps<Value> {
  /** Use 'tab' when the control switches between lists. */
  role?: 'radio' | 'tab';
}

export function SegmentedControl<Value extends string>({
  label,
  onChange,
  options,
  role = 'radio',
  value,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, tones } = useTheme();
  const isCompact = options.length > 2;
  return (
    <View
      aria-label={label}
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      style={[styles.track, { backgroundColor: colors.surfaceRaised }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onFill' : 'textSecondary';
        const selection =
          role === 'tab'
            ? { 'aria-selected': isSelected }
            : { 'aria-checked': isSelected };
        return (
          <Touchable
            key={option.value}
            label={option.label}
            onPress={() => {
              onChange(option.value);
            }}
            role={role}
            style={[styles.target, isCompact && styles.compactTarget]}
            {...selection}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: tones.accent.fill },
              ]}
            >
              {option.icon && (
                <Icon
                  color={color}
                  icon={option.icon}
                  size={isCompact ? 16 : 18}
                />
              )}
              <AppText
                color={color}
                isCentered
                style={styles.label}
                variant={isCompact ? 'label' : 'rowTitle'}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  compactTarget: { flexBasis: 'auto' },
  label: { flexShrink: 1 },
  segment: {
    alignItems: 'center',
    borderRadius: radii.input,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 6,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  target: {
    flexBasis: 0,
    flexGrow: 1,
    flexShrink: 1,
    minHeight: BUTTON_HEIGHT,
    paddingVertical: spacing.xs,
  },
  track: {
    borderRadius: radii.card,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
  },
});
