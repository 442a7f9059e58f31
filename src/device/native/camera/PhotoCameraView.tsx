import { useImperativeHandle, type ReactElement } from 'react';
import {
  CommonResolutions,
  usePhotoOutput,
  type CameraPhotoOutput,
} from 'react-native-vision-camera';

import type { CapturedPhoto, PhotoCameraViewProps } from '../../camera';
import { toFileUri } from '../filePaths';
import { getFileSize } from '../files';
import { saveScaledJpeg } from '../saveScaledJpeg';
import { BackCamera } from './BackCamera';

const MAX_EDGE_PX = 1920;

async function capturePhoto(output: CameraPhotoOutput): Promise<CapturedPhoto> {
  const photo = await output.capturePhoto({ flashMode: 'off' }, {});
  const image = await photo.toImageAsync().finally(() => photo.dispose());
  const { height, path, width } = await saveScaledJpeg(image, MAX_EDGE_PX);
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
