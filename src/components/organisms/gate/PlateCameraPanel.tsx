import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { darkTheme, radii } from '@/assets/theme';
import { Banner } from '@/components/molecules/Banner';
import { ViewfinderButton } from '@/components/molecules/ViewfinderButton';
import { Viewfinder } from '@/components/organisms/Viewfinder';
import type { PhotoCameraHandle } from '@/device/camera';
import { useDevice } from '@/hooks/app/useRuntime';
import type { PlateCamera, PlateCapture } from '@/hooks/gate/usePlateCapture';

import { CapturedPlate } from './CapturedPlate';

interface PlateCameraPanelProps {
  camera: PlateCamera;
  cameraRef: Ref<PhotoCameraHandle>;
  capture: PlateCapture | null;
  /** Set when the screen's main action no longer takes the photo. */
  hasShutterButton: boolean;
  isDoubtful: boolean;
  onRetake: () => void;
}

/** Below this, the viewfinder leaves room for the plate field, and a button label would cover the plate. */
const SHORT_SCREEN_HEIGHT = 700;

export function PlateCameraPanel({
  camera,
  cameraRef,
  capture,
  hasShutterButton,
  isDoubtful,
  onRetake,
}: PlateCameraPanelProps): ReactElement {
  const { PhotoCameraView } = useDevice();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  if (!capture && camera.status === 'denied') {
    return (
      <Banner
        icon={CameraOff}
        message="Open settings to let it read plates, or type the plate."
        onPress={camera.openSettings}
        title="Camera is off"
      />
    );
  }
  if (!capture && camera.status === 'failed') {
    return (
      <Banner
        icon={CameraOff}
        message="Tap to try again, or type the plate."
        onPress={() => camera.setHasFailed(false)}
        title="The camera isn't working"
      />
    );
  }
  return (
    <Viewfinder
      action={
        capture ? (
          <ViewfinderButton
            icon={isShortScreen ? RotateCcw : Camera}
            isLabelHidden={isShortScreen}
            label="Retake"
            onPress={onRetake}
          />
        ) : (
          hasShutterButton && (
            <ViewfinderButton
              icon={Camera}
              isLabelHidden={isShortScreen}
              label="Add photo"
              onPress={() => void camera.readPlate()}
            />
          )
        )
      }
      hasCamera={!capture && camera.status === 'ready'}
      minHeight={isShortScreen ? 124 : 192}
      renderCamera={(state) => (
        <PhotoCameraView
          {...state}
          onError={() => camera.setHasFailed(true)}
          ref={cameraRef}
        />
      )}
    >
      {capture ? (
        <CapturedPlate capture={capture} isDoubtful={isDoubtful} />
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.guideLayer]}>
          <View style={styles.guide} />
        </View>
      )}
    </Viewfinder>
  );
}

const styles = StyleSheet.create({
  guide: {
    aspectRatio: 3.4,
    borderColor: darkTheme.colors.onFill,
    borderRadius: radii.input,
    borderWidth: 2,
    opacity: 0.8,
    width: '66%',
  },
  guideLayer: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
