// The server has the same rules, and test/fixtures/plates.json tests both.

export const MAX_PLATE_LENGTH = 10;
/** The limit on typed text, separators included. */
export const MAX_PLATE_TEXT_LENGTH = 40;
export const PLATE_RULE_MESSAGE =
  "A plate has 4 to 10 letters or digits, and no symbols. Spaces and dashes don't count.";

const SEPARATORS = /[\p{Dash}\p{White_Space}\p{Cf}]/gu;
const NON_ALPHANUMERICS = /[^\p{L}\p{Nd}]/gu;
const VALID_PLATE = /^[\p{L}\p{Nd}]{4,10}$/u;
const FULL_WIDTH_FORMS = /[\uFF01-\uFF5E]/g;

export function convertToUpperCase(text: string): string {
  // toUpperCase() turns ß into SS but keeps the capital ẞ, and it can decompose a letter.
  return text
    .normalize('NFC')
    .replace(FULL_WIDTH_FORMS, (character) => character.normalize('NFKC'))
    .toUpperCase()
    .replace(/ẞ/g, 'SS')
    .normalize('NFC');
}

export function removeSeparators(text: string): string {
  return text.replace(SEPARATORS, '');
}

/** Returns the stored form of `text`, or null unless it has 4 to 10 letters or digits. */
export function normalisePlate(text: string): string | null {
  const plate = convertToUpperCase(removeSeparators(text));
  return VALID_PLATE.test(plate) ? plate : null;
}

/** Drops the case, punctuation and accents of `text`, and reads O as 0 and I as 1. */
export function getSearchKey(text: string): string {
  return convertToUpperCase(text)
    .normalize('NFD')
    .replace(NON_ALPHANUMERICS, '')
    .normalize('NFC')
    .replace(/O/g, '0')
    .replace(/I/g, '1');
}
