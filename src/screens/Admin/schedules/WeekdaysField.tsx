import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Touchable } from '@/components/atoms/Touchable';
import { Field } from '@/components/molecules/Field';
import { formatWeekday, formatWeekdays, WEEKDAYS } from '@/data/labels/admin';
import type { ValueProps } from '@/hooks/forms/useField';

const MIN_SINGLE_ROW_WIDTH =
  WEEKDAYS.length * TOUCH_TARGET_SIZE + 2 * spacing.lg;

export function WeekdaysField({
  error,
  onChange,
  value,
}: ValueProps<number[]>): ReactElement {
  const { colors, tones } = useTheme();
  const isNarrow = useWindowDimensions().width < MIN_SINGLE_ROW_WIDTH;
  const selectedStyle = {
    backgroundColor: tones.accent.fill,
    borderColor: tones.accent.fill,
  };

  function toggleWeekday(toggledWeekday: number): void {
    onChange(
      WEEKDAYS.filter(
        (weekday) => value.includes(weekday) !== (weekday === toggledWeekday),
      ),
    );
  }

  return (
    <Field error={error} hint={formatWeekdays(value)} label="Days">
      <View style={styles.row}>
        {WEEKDAYS.map((weekday) => {
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              aria-checked={isSelected}
              key={weekday}
              label={formatWeekday(weekday, 'long')}
              onPress={() => toggleWeekday(weekday)}
              role="checkbox"
              style={[styles.target, isNarrow ? styles.wide : styles.even]}
            >
              <View
                style={[
                  styles.day,
                  { borderColor: colors.controlBorder },
                  isSelected && selectedStyle,
                ]}
              >
                <AppText
                  color={isSelected ? 'onFill' : 'textSecondary'}
                  maxFontSizeMultiplier={1.3}
                  variant="label"
                >
                  {formatWeekday(weekday)}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    flex: 1,
    justifyContent: 'center',
  },
  even: { flex: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  target: { height: TOUCH_TARGET_SIZE, padding: 2 },
  wide: { width: '25%' },
});
