import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import type { PhotoCameraHandle } from '../../camera';
import { PhotoCameraView } from './PhotoCameraView';
import { QrScannerView } from './QrScannerView';

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  CommonResolutions: {},
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));
jest.mock('../files', () => ({ getFileSize: async () => 2_000 }));

const CAMERA_PROPS = { isActive: true, isTorchOn: true, onError: jest.fn() };

function getCameraProps() {
  return screen.UNSAFE_getByType(Camera).props;
}

function renderScanner({ hasTorch = true } = {}) {
  const onCode = jest.fn();
  jest.mocked(useCameraDevice).mockReturnValue({ hasTorch } as never);
  render(<QrScannerView {...CAMERA_PROPS} onCode={onCode} />);
  return onCode;
}

test('sets the torch only once the session has started', () => {
  renderScanner();
  expect(getCameraProps().torchMode).toBeUndefined();

  act(() => getCameraProps().onStarted());

  expect(getCameraProps().torchMode).toBe('on');
});

test('sets no torch mode on a camera without a torch', () => {
  renderScanner({ hasTorch: false });

  act(() => getCameraProps().onStarted());

  expect(getCameraProps().torchMode).toBeUndefined();
});

test('reports each code that has text', () => {
  const onCode = renderScanner();
  const options = jest.mocked(useBarcodeScannerOutput).mock.lastCall?.[0];

  options?.onBarcodeScanned([{ rawValue: 'AB12' }, {}] as never);

  expect(onCode.mock.calls).toEqual([['AB12']]);
});

test('keeps the scanner output across renders', () => {
  renderScanner();
  act(() => getCameraProps().onStarted());
  screen.rerender(<QrScannerView {...CAMERA_PROPS} onCode={jest.fn()} />);

  const formatLists = jest
    .mocked(useBarcodeScannerOutput)
    .mock.calls.map(([options]) => options.barcodeFormats);

  expect(new Set(formatLists).size).toBe(1);
});

test('captures a scaled JPEG and releases the native photo', async () => {
  const scaledImage = { saveToTemporaryFileAsync: async () => '/tmp/a.jpg' };
  const image = {
    height: 4032,
    resizeAsync: async () => scaledImage,
    width: 3024,
  };
  const photo = { dispose: jest.fn(), toImageAsync: async () => image };
  jest
    .mocked(usePhotoOutput)
    .mockReturnValue({ capturePhoto: async () => photo } as never);
  const ref = createRef<PhotoCameraHandle>();
  render(<PhotoCameraView {...CAMERA_PROPS} ref={ref} />);

  await expect(ref.current?.capturePhoto()).resolves.toMatchObject({
    height: 1920,
    sizeBytes: 2_000,
    uri: 'file:///tmp/a.jpg',
    width: 1440,
  });
  expect(photo.dispose).toHaveBeenCalled();
});
