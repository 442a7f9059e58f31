import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import type { DateTimePickerProps } from '@/device/views';

const FORMATS = {
  date: 'yyyy-MM-dd',
  datetime: 'yyyy-MM-dd HH:mm',
  time: 'HH:mm',
};

/** A text input that reports once its text is a complete value in `FORMATS`. */
export function FakeDateTimePicker({
  mode,
  onChange,
  onDismiss,
  value,
}: DateTimePickerProps): ReactElement {
  return (
    <TextInput
      aria-label="Date and time picker"
      autoFocus
      onChangeText={(text) => {
        const typedValue = DateTime.fromFormat(text, FORMATS[mode]);
        if (typedValue.isValid) {
          onChange(typedValue.toJSDate());
        }
      }}
      onSubmitEditing={onDismiss}
      placeholder={DateTime.fromJSDate(value).toFormat(FORMATS[mode])}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { backgroundColor: 'white', borderRadius: 8, padding: 12 },
});
