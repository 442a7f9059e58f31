import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { darkTheme, radii, spacing } from '@/assets/theme';
import { Banner } from '@/components/molecules/Banner';
import { ViewfinderButton } from '@/components/molecules/ViewfinderButton';
import type { PhotoCameraHandle } from '@/device/camera';
import { useDevice } from '@/hooks/app/useRuntime';
import { useIsCameraActive } from '@/hooks/camera/useIsCameraActive';
import type { PlateCamera, PlateCapture } from '@/hooks/gate/usePlateCapture';

interface PlateCameraPanelProps {
  camera: PlateCamera;
  cameraRef: Ref<PhotoCameraHandle>;
  capture: PlateCapture | null;
  /** Set when the screen's main action no longer takes the photo. */
  hasShutterButton: boolean;
  isDoubtful: boolean;
  onRetake: () => void;
}

// As fractions of the photo's width.
const OUTLINE_MARGIN = 0.035;
const OUTLINE_WIDTH = 0.006;

function CapturedPlate({
  capture: { photo, reading },
  isDoubtful,
}: {
  capture: PlateCapture;
  isDoubtful: boolean;
}): ReactElement {
  const { MediaImage } = useDevice();
  const { frame } = reading;
  const margin = photo.width * OUTLINE_MARGIN;
  return (
    <View style={StyleSheet.absoluteFill}>
      <MediaImage
        fit="cover"
        label="Photo of the vehicle"
        source={{ uri: photo.uri }}
        style={StyleSheet.absoluteFill}
      />
      {frame && (
        <Svg
          height="100%"
          // Crops exactly as the photo's `cover` does.
          preserveAspectRatio="xMidYMid slice"
          style={StyleSheet.absoluteFill}
          viewBox={`0 0 ${photo.width} ${photo.height}`}
          width="100%"
        >
          <Rect
            fill="none"
            height={frame.height + 2 * margin}
            rx={margin}
            stroke={darkTheme.colors[isDoubtful ? 'warning' : 'success']}
            strokeWidth={photo.width * OUTLINE_WIDTH}
            width={frame.width + 2 * margin}
            x={frame.left - margin}
            y={frame.top - margin}
          />
        </Svg>
      )}
    </View>
  );
}

export function PlateCameraPanel({
  camera,
  cameraRef,
  capture,
  hasShutterButton,
  isDoubtful,
  onRetake,
}: PlateCameraPanelProps): ReactElement {
  const { PhotoCameraView } = useDevice();
  const isVisible = useIsCameraActive();
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (capture) {
    return (
      <View style={styles.panel}>
        <CapturedPlate capture={capture} isDoubtful={isDoubtful} />
        <ViewfinderButton icon={Camera} label="Retake" onPress={onRetake} />
      </View>
    );
  }
  if (camera.status === 'denied') {
    return (
      <Banner
        icon={CameraOff}
        message="Open settings to let it read plates, or type the plate."
        onPress={camera.openSettings}
        title="Camera is off"
      />
    );
  }
  if (camera.status === 'failed') {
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
    <View style={styles.panel}>
      {camera.status === 'ready' && (
        <View style={StyleSheet.absoluteFill}>
          <PhotoCameraView
            isActive={isVisible}
            isTorchOn={isTorchOn}
            onError={() => camera.setHasFailed(true)}
            ref={cameraRef}
          />
        </View>
      )}
      <View style={[StyleSheet.absoluteFill, styles.guideLayer]}>
        <View style={styles.guide} />
      </View>
      {hasShutterButton && (
        <ViewfinderButton
          icon={Camera}
          label="Add photo"
          onPress={() => void camera.readPlate()}
        />
      )}
      <ViewfinderButton
        icon={Flashlight}
        isLabelHidden
        isOn={isTorchOn}
        label="Torch"
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </View>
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
  panel: {
    alignItems: 'flex-end',
    backgroundColor: darkTheme.colors.surface,
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: spacing.sm,
    height: 192,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: spacing.sm,
  },
});
