import LibraryPicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../views';

/** Android has no combined dialog, so `datetime` opens the date's, then the time's. */
function AndroidDialog({
  maximum,
  minimum,
  mode,
  onChange,
  onDismiss,
  value,
}: DateTimePickerProps): null {
  function openDialog(dialogMode: 'date' | 'time', initialValue: Date): void {
    DateTimePickerAndroid.open({
      is24Hour: true,
      maximumDate: maximum,
      minimumDate: minimum,
      mode: dialogMode,
      onDismiss,
      onError: onDismiss,
      onValueChange: (_event, date) =>
        mode === 'datetime' && dialogMode === 'date'
          ? openDialog('time', date)
          : onChange(date),
      value: initialValue,
    });
  }

  const openFirstDialog = useEffectEvent(() =>
    openDialog(mode === 'time' ? 'time' : 'date', value),
  );

  useEffect(() => {
    openFirstDialog();
    return () => {
      void DateTimePickerAndroid.dismiss('date');
      void DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  if (Platform.OS === 'android') {
    return <AndroidDialog {...props} />;
  }
  return (
    <LibraryPicker
      display="spinner"
      locale="en-GB"
      maximumDate={props.maximum}
      minimumDate={props.minimum}
      mode={props.mode}
      onValueChange={(_event, date) => props.onChange(date)}
      style={styles.wheel}
      themeVariant={props.isDark ? 'dark' : 'light'}
      value={props.value}
    />
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
