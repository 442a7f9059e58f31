import TextRecognition from '@react-native-ml-kit/text-recognition';

import { textRecognizer } from './textRecognizer';

jest.mock('@react-native-ml-kit/text-recognition', () => ({
  recognize: jest.fn(),
}));

test("returns every block's lines, with an empty frame where one is missing", async () => {
  const frame = { height: 90, left: 10, top: 20, width: 400 };
  jest.mocked(TextRecognition.recognize).mockResolvedValue({
    blocks: [
      { lines: [{ elements: [], frame, text: 'KJA-482 XA' }] },
      { lines: [{ elements: [], text: 'LAGOS' }] },
    ],
  } as never);

  await expect(textRecognizer.recognizeLines('file:///a.jpg')).resolves.toEqual(
    [
      { frame, text: 'KJA-482 XA' },
      { frame: { height: 0, left: 0, top: 0, width: 0 }, text: 'LAGOS' },
    ],
  );
});
