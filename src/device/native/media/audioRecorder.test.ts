import Sound, { type RecordBackType } from 'react-native-nitro-sound';

import { createAudioRecorder } from './audioRecorder';

jest.mock('react-native-nitro-sound', () => ({
  __esModule: true,
  AudioEncoderAndroidType: { AAC: 3 },
  default: {
    addRecordBackListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
    setSubscriptionDuration: jest.fn(),
    startRecorder: jest.fn(),
    stopRecorder: jest.fn(),
  },
  OutputFormatAndroidType: { MPEG_4: 2 },
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
}));
jest.mock('uuid', () => ({ v4: () => 'uuid' }));
jest.mock('../files', () => ({ getFileSize: async () => 2_000 }));

const sound = jest.mocked(Sound);

function emitProgress(progress: RecordBackType) {
  sound.addRecordBackListener.mock.lastCall?.[0](progress);
}

test('records to a plain path in the cache, with metering', async () => {
  await createAudioRecorder().startRecording(jest.fn());

  expect(sound.startRecorder).toHaveBeenLastCalledWith(
    '/cache/uuid.m4a',
    expect.objectContaining({ AudioChannels: 1, AVFormatIDKeyIOS: 'aac' }),
    true,
  );
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [2, 1],
  [undefined, 0],
])('reports %p dB as level %p', async (currentMetering, level) => {
  const onProgress = jest.fn();
  await createAudioRecorder().startRecording(onProgress);

  emitProgress({ currentMetering, currentPosition: 100 });

  expect(onProgress).toHaveBeenCalledWith({ durationMs: 100, level });
});

test('returns the file with its last reported duration', async () => {
  const recorder = createAudioRecorder();
  await recorder.startRecording(jest.fn());
  emitProgress({ currentPosition: 4_200.4 });

  await expect(recorder.stopRecording()).resolves.toEqual({
    durationMs: 4_200,
    kind: 'audio',
    mimeType: 'audio/mp4',
    sizeBytes: 2_000,
    uri: 'file:///cache/uuid.m4a',
  });
});
