import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import Sound, {
  AudioEncoderAndroidType,
  OutputFormatAndroidType,
  type AudioSet,
} from 'react-native-nitro-sound';
import { v4 as createUuid } from 'uuid';

import type { AudioRecorder } from '../../media';
import { toFileUri } from '../filePaths';
import { getFileSize } from '../files';

const PROGRESS_INTERVAL_S = 0.1;
const SILENCE_DB = -60;

// Mono speech at 64 kbit/s: five minutes take 2.4 MB.
const AUDIO_SET: AudioSet = {
  AudioChannels: 1,
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  AudioEncodingBitRate: 64_000,
  AudioSamplingRate: 44_100,
  AVFormatIDKeyIOS: 'aac',
  OutputFormatAndroid: OutputFormatAndroidType.MPEG_4,
};

function toLevel(decibels = SILENCE_DB): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DB));
}

export function createAudioRecorder(): AudioRecorder {
  let path = '';
  let durationMs = 0;

  return {
    async startRecording(onProgress) {
      path = `${CachesDirectoryPath}/${createUuid()}.m4a`;
      durationMs = 0;
      Sound.setSubscriptionDuration(PROGRESS_INTERVAL_S);
      Sound.addRecordBackListener(({ currentMetering, currentPosition }) => {
        durationMs = Math.round(currentPosition);
        onProgress({ durationMs, level: toLevel(currentMetering) });
      });
      await Sound.startRecorder(path, AUDIO_SET, true);
    },

    async stopRecording() {
      Sound.removeRecordBackListener();
      await Sound.stopRecorder();
      return {
        durationMs,
        kind: 'audio',
        mimeType: 'audio/mp4',
        sizeBytes: await getFileSize(path),
        uri: toFileUri(path),
      };
    },
  };
}
