export type Country = 'DE' | 'FR' | 'GB' | 'IN' | 'NG' | 'US';

export interface PlateFormat {
  /** The indexes before which the plate may have a gap. Includes `expectedGaps`. */
  allowedGaps: number[];
  country: Country;
  expectedGaps: number[];
  /** A rare format yields to a misreading of a common one. */
  isRare: boolean;
  /** The characters allowed at each index. */
  slots: string[];
}

const CHARACTER_CLASSES: Partial<Record<string, string>> = {
  '#': '0123456789',
  A: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  /** German districts. */
  D: 'ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÜ',
  /** French series. */
  F: 'ABCDEFGHJKLMNPQRSTVWXYZ',
  /** Indian series. */
  N: 'ABCDEFGHJKLMNPQRSTUVWXYZ',
  /** British letters. */
  U: 'ABCDEFGHJKLMNOPRSTUVWXYZ',
};

const MAX_GERMAN_LENGTH = 8;

/** A district, one or two letters, a number, and E (electric) or H (historic) or neither. */
function listGermanMasks(): string[] {
  return ['D', 'DD', 'DDD']
    .flatMap((mask) => [`${mask} A`, `${mask} AA`])
    .flatMap((mask) =>
      ['#', '##', '###', '####'].map((end) => `${mask} ${end}`),
    )
    .flatMap((mask) => [mask, `${mask}.e`, `${mask}.h`])
    .filter((mask) => mask.replace(/[ .]/g, '').length <= MAX_GERMAN_LENGTH);
}

/**
 * In a mask, a key of CHARACTER_CLASSES is that class, a lower-case letter is
 * that letter, a space is an expected gap, and a dot is an optional gap.
 */
function parseMask(
  country: Country,
  mask: string,
  isRare: boolean,
): PlateFormat {
  const format: PlateFormat = {
    allowedGaps: [],
    country,
    expectedGaps: [],
    isRare,
    slots: [],
  };
  for (const symbol of mask) {
    if (symbol === ' ') {
      format.expectedGaps.push(format.slots.length);
    }
    if (symbol === ' ' || symbol === '.') {
      format.allowedGaps.push(format.slots.length);
    } else {
      format.slots.push(CHARACTER_CLASSES[symbol] ?? symbol.toUpperCase());
    }
  }
  return format;
}

function createFormats(
  country: Country,
  masks: string[],
  rareMasks: string[] = [],
): PlateFormat[] {
  return [
    ...masks.map((mask) => parseMask(country, mask, false)),
    ...rareMasks.map((mask) => parseMask(country, mask, true)),
  ];
}

/** The earlier format wins a tie. */
export const PLATE_FORMATS: PlateFormat[] = [
  ...createFormats('NG', ['AAA.###.AA'], ['AA.###.AAA', 'AAA.##.AA']),
  ...createFormats('GB', ['UU.##.UUU'], ['U###.UUU', 'UUU.###U']),
  ...createFormats('FR', ['FF.###.FF'], ['####.FF.##', '###.FFF.##']),
  ...createFormats('IN', [
    'AA.##.NN.####',
    'AA.##.N.####',
    'dl.#.N.N.####',
    'dl.#.N.NN.####',
    '##.bh.####.N',
    '##.bh.####.NN',
  ]),
  ...createFormats(
    'US',
    ['#.AAA.###', 'AAA.####', 'AAA.###', '###.AAA', 'AA.#####'],
    ['#AA.####', 'AAA.A##', 'A##.AAA', '#AA.A##', 'AA#.A#A', '####.AA'],
  ),
  ...createFormats('DE', listGermanMasks()),
];
