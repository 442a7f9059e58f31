import { PLATE_FORMATS, type Country, type PlateFormat } from './formats';

export interface FormatMatch {
  /** The text with each look-alike replaced by the character that the format allows. */
  correctedPlate: string;
  /** How far the text is from the format. The lowest cost wins. */
  cost: number;
  country: Country;
  doubtfulIndexes: number[];
}

/** What each recognised character may really be, likeliest first. */
const LOOK_ALIKES: Partial<Record<string, string>> = {
  0: 'ODQ',
  1: 'ILT',
  2: 'Z',
  4: 'A',
  5: 'S',
  6: 'G',
  7: 'TZ',
  8: 'B',
  A: '4',
  B: '8',
  D: '0',
  G: '6',
  I: '1LT',
  L: '1',
  O: '0DQ',
  Q: '0OD',
  S: '5',
  T: '7',
  U: 'V',
  Z: '2',
};

/** O for 0 and I for 1 are so common that they beat even an exact match of another format. */
const COMMON_SUBSTITUTION_COST = -0.1;
const SUBSTITUTION_COST = 1;
// These two exceed SUBSTITUTION_COST, so that one look-alike is the likelier explanation.
const RARE_FORMAT_COST = 1.05;
export const GAP_MISMATCH_COST = 1.1;
const UNLIKELY_SUBSTITUTION_COST = 1.2;
/** A costlier correction would be a guess. */
const MAX_CORRECTION_COST = 2;

function getSubstitutionCost(character: string, replacement: string): number {
  if (['I1', 'O0'].includes(character + replacement)) {
    return COMMON_SUBSTITUTION_COST;
  }
  return LOOK_ALIKES[character]?.startsWith(replacement)
    ? SUBSTITUTION_COST
    : UNLIKELY_SUBSTITUTION_COST;
}

function countGapMismatches(format: PlateFormat, gaps: number[]): number {
  if (gaps.length === 0) {
    return Math.min(format.expectedGaps.length, 1);
  }
  return (
    gaps.filter((gap) => !format.allowedGaps.includes(gap)).length +
    format.expectedGaps.filter((gap) => !gaps.includes(gap)).length
  );
}

function compareWithFormat(
  plate: string,
  gaps: number[],
  format: PlateFormat,
): FormatMatch | null {
  const match: FormatMatch = {
    correctedPlate: '',
    cost:
      countGapMismatches(format, gaps) * GAP_MISMATCH_COST +
      (format.isRare ? RARE_FORMAT_COST : 0),
    country: format.country,
    doubtfulIndexes: [],
  };
  for (const [index, slot] of format.slots.entries()) {
    const character = plate.charAt(index);
    const replacement = Array.from(
      character + (LOOK_ALIKES[character] ?? ''),
    ).find((option) => slot.includes(option));
    if (replacement === undefined) {
      return null;
    }
    match.correctedPlate += replacement;
    if (replacement !== character) {
      match.cost += getSubstitutionCost(character, replacement);
      match.doubtfulIndexes.push(index);
    }
  }
  const isExact = match.doubtfulIndexes.length === 0;
  return isExact || match.cost <= MAX_CORRECTION_COST ? match : null;
}

/** Finds the known format that best explains `words`, the groups of one plate. */
export function matchFormat(words: string[]): FormatMatch | null {
  const plate = words.join('');
  // A single word or number is not taken for a misread plate.
  if (words.length === 1 && /^(\d+|\D+)$/.test(plate)) {
    return null;
  }
  const gaps = words
    .slice(1)
    .map((_, index) => words.slice(0, index + 1).join('').length);
  const matches = PLATE_FORMATS.filter(
    ({ slots }) => slots.length === plate.length,
  ).flatMap((format) => compareWithFormat(plate, gaps, format) ?? []);
  return matches.sort((a, b) => a.cost - b.cost)[0] ?? null;
}
