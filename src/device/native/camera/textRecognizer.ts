import TextRecognition from '@react-native-ml-kit/text-recognition';

import type { TextRecognizer } from '../../camera';

const EMPTY_FRAME = { height: 0, left: 0, top: 0, width: 0 };

export const textRecognizer: TextRecognizer = {
  async recognizeLines(photoUri) {
    const { blocks } = await TextRecognition.recognize(photoUri);
    return blocks
      .flatMap((block) => block.lines)
      .map(({ frame = EMPTY_FRAME, text }) => ({ frame, text }));
  },
};
