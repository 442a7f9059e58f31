import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  type CameraOutput,
} from 'react-native-vision-camera';

import type { CameraViewProps } from '../../camera';

export function BackCamera({
  isActive,
  isTorchOn,
  onError,
  output,
}: CameraViewProps & { output: CameraOutput }): ReactElement {
  const hasTorch = useCameraDevice('back')?.hasTorch ?? false;
  const [isStarted, setIsStarted] = useState(false);
  // Setting a torch mode fails without a torch, and while the session is stopped.
  const canSetTorch = hasTorch && isActive && isStarted;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      device="back"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      // Android's default SurfaceView ignores its parent's rounded corners.
      implementationMode="compatible"
      isActive={isActive}
      onError={() => onError()}
      onStarted={() => setIsStarted(true)}
      onStopped={() => setIsStarted(false)}
      // The photo then matches the viewfinder, however the phone is tilted.
      orientationSource="interface"
      outputs={[output]}
      style={StyleSheet.absoluteFill}
      torchMode={canSetTorch ? torchMode : undefined}
    />
  );
}
