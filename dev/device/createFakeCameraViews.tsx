import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ReactElement,
} from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Device } from '@/device';
import type {
  CameraViewProps,
  PhotoCameraViewProps,
  QrScannerViewProps,
} from '@/device/camera';

import type { FakeCamera } from './FakeCamera';

export function createFakeCameraViews(
  camera: FakeCamera,
): Pick<Device, 'PhotoCameraView' | 'QrScannerView'> {
  function useSession({ isActive, isTorchOn, onError }: CameraViewProps): void {
    const reportError = useEffectEvent(onError);

    useEffect(() => {
      if (camera.failure === 'start') {
        reportError();
      } else if (isActive) {
        Object.assign(camera, { isActive, isTorchOn });
        return () => {
          Object.assign(camera, { isActive: false, isTorchOn: false });
        };
      }
    }, [isActive, isTorchOn]);
  }

  function PhotoCameraView({
    ref,
    ...props
  }: PhotoCameraViewProps): ReactElement {
    const [uri] = useState(() => camera.drawPlate(camera.plateText));
    useSession(props);
    useImperativeHandle(ref, () => camera, []);
    return (
      <Image source={{ uri }} style={styles.preview} testID="photo-camera" />
    );
  }

  function QrScannerView({
    onCode,
    ...props
  }: QrScannerViewProps): ReactElement {
    useSession(props);
    useEffect(
      () => (props.isActive ? camera.codes.subscribe(onCode) : undefined),
      [onCode, props.isActive],
    );
    return <View style={styles.preview} testID="qr-scanner" />;
  }

  return { PhotoCameraView, QrScannerView };
}

const styles = StyleSheet.create({
  preview: { backgroundColor: '#394156', flex: 1 },
});
