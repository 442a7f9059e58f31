import { screen } from '@testing-library/react-native';

import { DateTimeField } from '@/components/organisms/DateTimeField';
import type { DateTimeMode } from '@/device/views';

import { createFakeDevice } from '../../../dev/device/createFakeDevice';
import { enterText, pressControl } from '../../support/renderApp';
import { renderOnScreen } from '../../support/renderOnScreen';

const PICKER = 'Date and time picker';
const INSTANT = new Date(2026, 2, 12, 8, 30).toISOString();

async function renderField(
  mode: DateTimeMode,
  value: string | null = null,
  platform: 'android' | 'ios' = 'android',
) {
  const device = createFakeDevice();
  device.config.platform = platform;
  const onChange = jest.fn();
  const { coverScreen } = await renderOnScreen(
    <DateTimeField
      label="When"
      mode={mode}
      onChange={onChange}
      value={value}
    />,
    device,
  );
  await pressControl(/^When, /);
  return { coverScreen, onChange };
}

test.each([
  ['date', '2026-03-12', 'Thu 12 Mar'],
  ['time', '08:30', '08:30'],
  ['datetime', INSTANT, 'Thu 12 Mar, 08:30'],
] as const)('shows a %s value', async (mode, value, expected) => {
  await renderField(mode, value);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['date', '2026-03-12', '2026-03-12'],
  ['time', '08:30', '08:30'],
  ['datetime', '2026-03-12 08:30', INSTANT],
] as const)('reports a picked %s', async (mode, text, expected) => {
  const { onChange } = await renderField(mode);

  await enterText(PICKER, text);

  expect(onChange.mock.calls).toEqual([[expected]]);
});

test("on iOS, reports the wheel's value only on Done", async () => {
  const { onChange } = await renderField('time', '06:00', 'ios');

  await enterText(PICKER, '08:30');
  expect(onChange).not.toHaveBeenCalled();
  await pressControl('Done');

  expect(onChange.mock.calls).toEqual([['08:30']]);
});

test('closes the picker under another screen', async () => {
  const { coverScreen } = await renderField('date');

  await coverScreen();

  expect(
    screen.queryByLabelText(PICKER, { includeHiddenElements: true }),
  ).toBeNull();
});
