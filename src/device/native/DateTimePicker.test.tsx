import LibraryPicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DateTimeMode } from '../views';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  DateTimePickerAndroid: { dismiss: jest.fn(), open: jest.fn() },
  default: () => null,
}));

const dialog = jest.mocked(DateTimePickerAndroid);
const DAY = new Date('2027-01-12T09:00:00Z');
const DAY_AND_TIME = new Date('2027-01-12T14:30:00Z');

function renderPicker(platform: 'android' | 'ios', mode: DateTimeMode) {
  jest.replaceProperty(Platform, 'OS', platform);
  const props = {
    isDark: true,
    mode,
    onChange: jest.fn(),
    onDismiss: jest.fn(),
  };
  render(<DateTimePicker {...props} value={new Date(0)} />);
  return props;
}

function confirmDialog(value: Date) {
  dialog.open.mock.lastCall?.[0].onValueChange?.({} as never, value);
}

beforeEach(() => jest.clearAllMocks());

test('on Android, asks for the time on the chosen date', () => {
  const { onChange } = renderPicker('android', 'datetime');

  confirmDialog(DAY);
  confirmDialog(DAY_AND_TIME);

  expect(dialog.open.mock.calls.flat()).toMatchObject([
    { mode: 'date' },
    { mode: 'time', value: DAY },
  ]);
  expect(onChange.mock.calls).toEqual([[DAY_AND_TIME]]);
});

test('on Android, does not reopen the dialog on a render', () => {
  const props = renderPicker('android', 'time');

  screen.rerender(
    <DateTimePicker {...props} onChange={jest.fn()} value={DAY} />,
  );

  expect(dialog.open).toHaveBeenCalledTimes(1);
});

test('on Android, closes the dialog on unmount', () => {
  renderPicker('android', 'time');

  screen.unmount();

  expect(dialog.dismiss).toHaveBeenCalledWith('time');
});

test("on iOS, reports the wheel's value", () => {
  const { onChange } = renderPicker('ios', 'datetime');

  screen.UNSAFE_getByType(LibraryPicker).props.onValueChange({}, DAY_AND_TIME);

  expect(onChange).toHaveBeenCalledWith(DAY_AND_TIME);
});
