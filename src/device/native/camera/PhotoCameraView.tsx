import { useImperativeHandle, type ReactElement } from 'react';
import {
  CommonResolutions,
  usePhotoOutput,
  type CameraPhotoOutput,
} from 'react-native-vision-camera';

import type { CapturedPhoto, PhotoCameraViewProps } from '../../camera';
import { toFileUri } from '../filePaths';
import { getFileSize } from '../files';
import { BackCamera } from './BackCamera';

const MAX_EDGE_PX = 1920;
const JPEG_QUALITY = 80;

async function capturePhoto(output: CameraPhotoOutput): Promise<CapturedPhoto> {
  const photo = await output.capturePhoto({ flashMode: 'off' }, {});
  const image = await photo.toImageAsync().finally(() => photo.dispose());
  const scale = Math.min(1, MAX_EDGE_PX / Math.max(image.width, image.height));
  const width = Math.round(image.width * scale);
  const height = Math.round(image.height * scale);
  // Resizing also rotates the pixels, so text frames need no EXIF correction.
  const uprightImage = await image.resizeAsync(width, height);
  const path = await uprightImage.saveToTemporaryFileAsync('jpg', JPEG_QUALITY);
  return {
    durationMs: null,
    height,
    kind: 'photo',
    mimeType: 'image/jpeg',
    sizeBytes: await getFileSize(path),
    uri: toFileUri(path),
    width,
  };
}

export function PhotoCameraView({
  ref,
  ...cameraProps
}: PhotoCameraViewProps): ReactElement {
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });
  useImperativeHandle(ref, () => ({
    capturePhoto: () => capturePhoto(output),
  }));
  return <BackCamera {...cameraProps} output={output} />;
}
