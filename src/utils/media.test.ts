import { checkMediaLimits, formatByteCount } from './media';

const MEGABYTE = 1024 * 1024;

test.each([
  ['video', 62_000, 1, 'A video can be up to 60 seconds and 100 MB.'],
  ['video', 1_000, 101, 'A video can be up to 60 seconds and 100 MB.'],
  ['audio', 302_000, 1, 'A recording can be up to 5 minutes and 25 MB.'],
  ['photo', null, 26, 'A photo can be up to 25 MB.'],
] as const)(
  'a %s of %s ms and %s MB is refused',
  (kind, durationMs, megabyteCount, message) => {
    const sizeBytes = megabyteCount * MEGABYTE;

    expect(() => checkMediaLimits({ durationMs, kind, sizeBytes })).toThrow(
      message,
    );
  },
);

test('a video that the camera stopped at the limit is accepted', () => {
  const video = { durationMs: 60_400, sizeBytes: 100 * MEGABYTE };

  expect(() => checkMediaLimits({ ...video, kind: 'video' })).not.toThrow();
});

test.each([
  [1, '1 KB'],
  [MEGABYTE - 1, '1 MB'],
  [12.44 * MEGABYTE, '12.4 MB'],
])('%s bytes is %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
