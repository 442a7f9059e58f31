import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useTheme } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import type { FieldProps } from '@/components/molecules/Field';
import { PickerField } from '@/components/molecules/PickerField';
import { useScreenBlur } from '@/components/overlays/useScreenBlur';
import type { DateTimeMode } from '@/device/views';
import { useDevice } from '@/hooks/app/useRuntime';
import { formatClockTime, formatDate } from '@/utils/time';

import { BottomSheet } from './BottomSheet';

interface DateTimeFieldProps extends FieldProps {
  maximum?: Date;
  minimum?: Date;
  mode: DateTimeMode;
  onChange: (value: string) => void;
  /** By `mode`: "2027-01-10", "08:30" or an ISO 8601 instant. */
  value: string | null | undefined;
}

function formatLabel(date: Date, mode: DateTimeMode): string {
  const day = formatDate(date.getTime());
  const time = formatClockTime(date.getTime());
  return { date: day, datetime: `${day}, ${time}`, time }[mode];
}

function serializeValue(date: Date, mode: DateTimeMode): string {
  const minute = DateTime.fromJSDate(date).startOf('minute');
  return {
    date: minute.toISODate() ?? '',
    datetime: minute.toJSDate().toISOString(),
    time: formatClockTime(date.getTime()),
  }[mode];
}

export function DateTimeField({
  maximum,
  minimum,
  mode,
  onChange,
  value,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { config, DateTimePicker } = useDevice();
  const { isDark } = useTheme();
  /** The open picker's value, or null while it is closed. */
  const [draft, setDraft] = useState<Date | null>(null);
  const date = value ? DateTime.fromISO(value).toJSDate() : undefined;

  function openPicker(): void {
    Keyboard.dismiss();
    setDraft(date ?? new Date(Math.max(Date.now(), minimum?.getTime() ?? 0)));
  }

  function closePicker(): void {
    setDraft(null);
  }

  function commitValue(nextDate: Date): void {
    closePicker();
    onChange(serializeValue(nextDate, mode));
  }

  useScreenBlur(closePicker);
  const pickerProps = {
    isDark,
    maximum,
    minimum,
    mode,
    onDismiss: closePicker,
  };

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={mode === 'time' ? Clock : Calendar}
        onPress={openPicker}
        valueText={date && formatLabel(date, mode)}
      />
      {draft && config.platform === 'android' && (
        <DateTimePicker {...pickerProps} onChange={commitValue} value={draft} />
      )}
      {draft && config.platform === 'ios' && (
        <BottomSheet
          actions={<Button label="Done" onPress={() => commitValue(draft)} />}
          isOpen
          isScrollable={false}
          onClose={closePicker}
          title={fieldProps.label}
        >
          <DateTimePicker {...pickerProps} onChange={setDraft} value={draft} />
        </BottomSheet>
      )}
    </>
  );
}
