import { screen } from '@testing-library/react-native';

import { QrScannerPanel } from '@/components/organisms/QrScannerPanel';

import {
  createFakeDevice,
  type FakeDevice,
} from '../../../dev/device/createFakeDevice';
import { advanceTime, flushUpdates } from '../../support/clock';
import { enterText, pressControl } from '../../support/renderApp';
import { renderOnScreen } from '../../support/renderOnScreen';

async function renderPanel(
  arrange?: (device: FakeDevice) => void,
  isPaused = false,
) {
  const device = createFakeDevice();
  const onCode = jest.fn();
  arrange?.(device);
  const { coverScreen } = await renderOnScreen(
    <QrScannerPanel
      codeLabel="Code"
      hint="Scan"
      isPaused={isPaused}
      onCode={onCode}
    />,
    device,
  );
  const scanCode = (value: string) =>
    flushUpdates(() => device.camera.scanCode(value));
  return { coverScreen, device, onCode, scanCode };
}

function denyCamera({ permissions }: FakeDevice) {
  permissions.camera = 'denied';
  permissions.promptResult = 'denied';
}

test('reports a code held in view once, with one haptic', async () => {
  const { device, onCode, scanCode } = await renderPanel();

  for (let second = 0; second < 10; second += 1) {
    await scanCode('AB12');
    await advanceTime(1_000);
  }

  expect(onCode.mock.calls).toEqual([['AB12', { isTyped: false }]]);
  expect(device.haptics.history).toEqual(['impact']);
});

test('reports two codes in view once each', async () => {
  const { onCode, scanCode } = await renderPanel();

  for (const value of ['AB12', 'CD34', 'AB12', 'CD34']) {
    await scanCode(value);
  }

  expect(onCode.mock.calls.map(([value]) => value)).toEqual(['AB12', 'CD34']);
});

test('reports a code again after it has left the viewfinder', async () => {
  const { onCode, scanCode } = await renderPanel();

  await scanCode('AB12');
  await advanceTime(3_000);
  await scanCode('AB12');

  expect(onCode).toHaveBeenCalledTimes(2);
});

test('ignores codes while paused', async () => {
  const { onCode, scanCode } = await renderPanel(undefined, true);

  await scanCode('AB12');

  expect(onCode).not.toHaveBeenCalled();
});

test('switches the torch on', async () => {
  const { device } = await renderPanel();

  await pressControl('Torch', 'switch');

  expect(device.camera.isTorchOn).toBe(true);
});

test('stops the camera in the background', async () => {
  const { device } = await renderPanel();
  expect(device.camera.isActive).toBe(true);

  await flushUpdates(() => device.lifecycle.setForeground(false));

  expect(device.camera.isActive).toBe(false);
});

test('stops the camera under another screen', async () => {
  const { coverScreen, device } = await renderPanel();

  await coverScreen();

  expect(device.camera.isActive).toBe(false);
});

test('does not prompt again when the app returns from a refused prompt', async () => {
  const { device } = await renderPanel(denyCamera);

  await flushUpdates(() => device.lifecycle.setForeground(false));
  await flushUpdates(() => device.lifecycle.setForeground(true));

  expect(device.prompts).toEqual(['camera']);
});

test('starts the camera once it is allowed in Settings', async () => {
  const { device } = await renderPanel(denyCamera);

  await pressControl('Open settings');
  await flushUpdates(() => device.lifecycle.setForeground(false));
  device.permissions.camera = 'granted';
  await flushUpdates(() => device.lifecycle.setForeground(true));

  expect(device.links.appSettingsOpenCount).toBe(1);
  expect(device.camera.isActive).toBe(true);
});

test('takes a typed code when the camera is denied', async () => {
  const { onCode } = await renderPanel(denyCamera);

  await pressControl('Type the code');
  await enterText('Code', ' AB12 ');
  await pressControl('Submit code');

  expect(onCode.mock.calls).toEqual([['AB12', { isTyped: true }]]);
});

test('refuses a blank typed code', async () => {
  const { onCode } = await renderPanel();

  await pressControl('Type the code');
  await pressControl('Submit code');

  expect(screen.getByText('Enter the code.')).toBeOnTheScreen();
  expect(onCode).not.toHaveBeenCalled();
});

test('restarts a camera that failed', async () => {
  const { device } = await renderPanel(({ camera }) => {
    camera.failure = 'start';
  });

  device.camera.failure = null;
  await pressControl('Try again');

  expect(device.camera.isActive).toBe(true);
});
