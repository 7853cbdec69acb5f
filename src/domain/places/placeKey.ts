import { foldText } from '../text/foldText';

/** Words that people write in several ways, and the form in which they are indexed. */
const CANONICAL_WORDS = new Map([
  ['st', 'saint'],
  ['ste', 'saint'],
  ['sainte', 'saint'],
  ['sankt', 'saint'],
  ['sint', 'saint'],
  ['mt', 'mount'],
  ['ft', 'fort'],
  ['upon', 'on'],
]);

const DOTTED_INITIALS = /\b(?:[a-z]\.)+[a-z]\b/gi;

/** Splits a name into folded words. "U.S.A." is one word. */
export function splitPlaceWords(text: string): string[] {
  const folded = foldText(
    text.replace(DOTTED_INITIALS, (initials) => initials.replace(/\./g, '')).replace(/&/g, ' and '),
  );
  return folded === '' ? [] : folded.split(' ');
}

export function getCanonicalWord(word: string): string {
  return CANONICAL_WORDS.get(word) ?? word;
}

/** Returns the search key of a complete name: "St. Albans" and "Saint Albans" both give "saint albans". */
export function buildPlaceKey(name: string): string {
  return splitPlaceWords(name).map(getCanonicalWord).join(' ');
}
