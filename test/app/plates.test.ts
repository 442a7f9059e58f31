import { extractPlate } from '@/utils/plateReading/extractPlate';
import { getSearchKey, normalisePlate } from '@/utils/plateReading/plateText';

import cases from '../fixtures/plates.json';

const FRAME = { height: 100, left: 100, top: 200, width: 500 };

describe('normalisePlate', () => {
  test.each(cases.normalize)('$input is $expected', ({ expected, input }) => {
    expect(normalisePlate(input)).toBe(expected);
  });

  test.each(cases.separators)('removes the separator %j', (separator) => {
    expect(normalisePlate(`AB${separator}123`)).toBe('AB123');
  });
});

describe('getSearchKey', () => {
  test.each(cases.searchKeys)('$input is $expected', ({ expected, input }) => {
    expect(getSearchKey(input)).toBe(expected);
  });
});

describe('extractPlate', () => {
  test.each(cases.singleLines)('reads $text', ({ text, ...expected }) => {
    expect(extractPlate([{ frame: FRAME, text }])).toMatchObject(expected);
  });

  test.each(cases.extract)('reads $name', ({ expected, lines }) => {
    expect(extractPlate(lines)).toMatchObject(expected);
  });

  test('gives the indexes of the doubtful characters', () => {
    const reading = extractPlate([{ frame: FRAME, text: 'KJA-4BO XA' }]);

    expect(reading.doubtfulIndexes).toEqual([4, 5]);
  });

  test('gives one frame around a plate on two lines', () => {
    const { frame } = extractPlate([
      { frame: FRAME, text: 'LK67' },
      { frame: { ...FRAME, top: 310 }, text: 'WTR' },
    ]);

    expect(frame).toEqual({ ...FRAME, height: 210 });
  });
});
