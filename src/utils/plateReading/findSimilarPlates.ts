import { getSearchKey } from './plateText';

const MIN_KEY_LENGTH = 2;
/** Shorter text differs from too many plates in one character. */
const MIN_MISREAD_LENGTH = 5;
const MAX_MATCH_COUNT = 3;

function differsInOneCharacter(key: string, otherKey: string): boolean {
  return (
    key.length === otherKey.length &&
    key.split('').filter((character, index) => character !== otherKey[index])
      .length === 1
  );
}

/** The first of `plates` that contain `text`, or differ from it in one character. */
export function findSimilarPlates(text: string, plates: string[]): string[] {
  const key = getSearchKey(text);
  if (key.length < MIN_KEY_LENGTH) {
    return [];
  }
  return plates
    .filter((plate) => {
      const plateKey = getSearchKey(plate);
      return (
        plateKey.includes(key) ||
        (key.length >= MIN_MISREAD_LENGTH &&
          differsInOneCharacter(key, plateKey))
      );
    })
    .slice(0, MAX_MATCH_COUNT);
}
