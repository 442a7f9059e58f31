import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';

import type { CapturedMedia, MediaPicker, PickRequest } from '../../media';
import { toFilePath, toFileUri } from '../filePaths';
import { getFileSize } from '../files';
import { saveScaledJpeg } from '../saveScaledJpeg';

const MAX_PHOTO_EDGE_PX = 2560;
const MAX_THUMBNAIL_EDGE_PX = 512;

const COMMON_OPTIONS = {
  // Makes iOS convert HEIC to JPEG and HEVC to H.264.
  assetRepresentationMode: 'compatible',
  maxHeight: MAX_PHOTO_EDGE_PX,
  maxWidth: MAX_PHOTO_EDGE_PX,
  quality: 0.8,
} as const;

function launchPicker(request: PickRequest): Promise<ImagePickerResponse> {
  const mediaType = request.kind === 'photoOrVideo' ? 'mixed' : request.kind;
  return request.source === 'camera'
    ? launchCamera({
        ...COMMON_OPTIONS,
        durationLimit: Math.floor((request.maxDurationMs ?? 0) / 1000),
        mediaType,
        // A minute at `high` can exceed 100 MB. Android's only other level is for MMS.
        videoQuality: Platform.OS === 'ios' ? 'medium' : 'high',
      })
    : launchImageLibrary({
        ...COMMON_OPTIONS,
        mediaType,
        selectionLimit: request.maxCount,
      });
}

async function toCapturedMedia(asset: Asset): Promise<CapturedMedia> {
  const { duration, type = '', uri = '' } = asset;
  const isVideo = duration !== undefined;
  return {
    durationMs: isVideo ? Math.round(duration * 1000) : null,
    kind: isVideo ? 'video' : 'photo',
    mimeType: type === 'image/jpg' ? 'image/jpeg' : type,
    sizeBytes: await getFileSize(toFilePath(uri)),
    uri,
  };
}

export const mediaPicker: MediaPicker = {
  async createVideoThumbnail(videoUri) {
    // The library needs a path on iOS and a URI on Android.
    const url = Platform.OS === 'ios' ? toFilePath(videoUri) : videoUri;
    const frame = await createThumbnail({ format: 'jpeg', url });
    // On iOS it ignores `maxWidth` for local files, and on Android it omits the extension.
    const image = await Images.loadFromFileAsync(toFilePath(frame.path));
    const { path } = await saveScaledJpeg(image, MAX_THUMBNAIL_EDGE_PX);
    return toFileUri(path);
  },

  async pickMedia(request) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchPicker(request);
    if (errorCode) {
      throw new Error(`Picker failed with code ${errorCode}: ${errorMessage}`);
    }
    return Promise.all(assets.map(toCapturedMedia));
  },
};
