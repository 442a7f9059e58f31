import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';

import { Banner } from '@/components/molecules/Banner';
import { PermissionDeniedState } from '@/components/molecules/PermissionDeniedState';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { useDevice } from '@/hooks/app/useRuntime';
import {
  useMediaCapture,
  type CaptureSource,
  type MediaCaptureOptions,
} from '@/hooks/incidents/useMediaCapture';

import { RecorderSheet } from './RecorderSheet';
import { TileGrid, type Tile } from './TileGrid';

const SOURCE_TILES: Tile<CaptureSource>[] = [
  {
    accessibilityLabel: 'Take a photo',
    icon: Camera,
    label: 'Photo',
    value: 'photo',
  },
  {
    accessibilityLabel: 'Record a video',
    icon: Video,
    label: 'Video',
    value: 'video',
  },
  {
    accessibilityLabel: 'Record audio',
    icon: Mic,
    label: 'Audio',
    value: 'audio',
  },
  {
    accessibilityLabel: 'Choose from library',
    icon: Images,
    label: 'Library',
    value: 'library',
  },
];

const DENIED_STATES = {
  camera: {
    icon: CameraOff,
    reason:
      'Watchpost needs the camera to take photos and videos of an incident.',
    title: 'Camera access is off',
  },
  microphone: {
    icon: MicOff,
    reason:
      'Watchpost needs the microphone to record what you or a witness say.',
    title: 'Microphone access is off',
  },
};

/** The buttons that add a photo, a video or a recording to an incident. */
export function MediaSources(options: MediaCaptureOptions): ReactElement {
  const { links } = useDevice();
  const capture = useMediaCapture(options);
  const { captureMedia, deniedPermission, dismissPermission } = capture;
  return (
    <>
      {capture.isImporting && (
        <Banner icon={Hourglass} message="Adding…" tone="accent" />
      )}
      {capture.errorMessage !== undefined && (
        <Banner
          icon={CircleAlert}
          message={capture.errorMessage}
          tone="danger"
        />
      )}
      <TileGrid
        columnCount={4}
        isDisabled={capture.isImporting}
        label="Add evidence"
        onPress={(source) => void captureMedia(source)}
        tiles={SOURCE_TILES}
      />
      <RecorderSheet {...capture.recording} />
      {deniedPermission && (
        <BottomSheet
          isOpen
          isTitleHidden
          onClose={dismissPermission}
          title={DENIED_STATES[deniedPermission].title}
        >
          <PermissionDeniedState
            {...DENIED_STATES[deniedPermission]}
            alternative={
              deniedPermission === 'camera'
                ? {
                    label: 'Use the library instead',
                    onPress: () => void captureMedia('library'),
                  }
                : { label: 'Type it instead', onPress: dismissPermission }
            }
            onOpenSettings={() => {
              dismissPermission();
              void links.openAppSettings();
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}
