import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';

import { mediaPicker } from './mediaPicker';

jest.mock('react-native-create-thumbnail', () => ({
  createThumbnail: jest.fn(async () => ({ path: '/cache/thumb' })),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(async () => ({ didCancel: true })),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({
  Images: {
    loadFromFileAsync: async () => ({
      height: 1080,
      resizeAsync: async (width: number, height: number) => ({
        saveToTemporaryFileAsync: async () => `/tmp/${width}x${height}.jpg`,
      }),
      width: 1920,
    }),
  },
}));
jest.mock('../files', () => ({ getFileSize: async () => 2_000 }));

function pickFromLibrary(response: ImagePickerResponse) {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  return mediaPicker.pickMedia({
    kind: 'photoOrVideo',
    maxCount: 3,
    source: 'library',
  });
}

test('asks the library for compatible formats, up to the count', async () => {
  await pickFromLibrary({ didCancel: true });

  expect(jest.mocked(launchImageLibrary).mock.lastCall?.[0]).toMatchObject({
    assetRepresentationMode: 'compatible',
    mediaType: 'mixed',
    selectionLimit: 3,
  });
});

test('gives the camera the duration limit in seconds', async () => {
  await mediaPicker.pickMedia({
    kind: 'video',
    maxDurationMs: 60_000,
    source: 'camera',
  });

  expect(jest.mocked(launchCamera).mock.lastCall?.[0].durationLimit).toBe(60);
});

test('describes a picked video', async () => {
  const uri = 'file:///tmp/a.mov';

  await expect(
    pickFromLibrary({
      assets: [{ duration: 4.5, type: 'video/quicktime', uri }],
    }),
  ).resolves.toEqual([
    {
      durationMs: 4_500,
      kind: 'video',
      mimeType: 'video/quicktime',
      sizeBytes: 2_000,
      uri,
    },
  ]);
});

test('corrects the JPEG type that iOS reports', async () => {
  await expect(
    pickFromLibrary({
      assets: [{ type: 'image/jpg', uri: 'file:///tmp/a.jpg' }],
    }),
  ).resolves.toMatchObject([{ kind: 'photo', mimeType: 'image/jpeg' }]);
});

test('returns nothing on cancel', async () => {
  await expect(pickFromLibrary({ didCancel: true })).resolves.toEqual([]);
});

test('rejects on an error code, which the library resolves', async () => {
  await expect(pickFromLibrary({ errorCode: 'others' })).rejects.toThrow(
    'others',
  );
});

test.each([
  ['android', 'file:///tmp/a.mp4'],
  ['ios', '/tmp/a.mp4'],
] as const)('on %s, reads a thumbnail from %s', async (platform, url) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await mediaPicker.createVideoThumbnail('file:///tmp/a.mp4');

  expect(createThumbnail).toHaveBeenLastCalledWith({ format: 'jpeg', url });
});

test('scales a thumbnail to 512 pixels', async () => {
  await expect(
    mediaPicker.createVideoThumbnail('file:///tmp/a.mp4'),
  ).resolves.toBe('file:///tmp/512x288.jpg');
});
