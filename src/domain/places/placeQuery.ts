import { getCanonicalWord, splitPlaceWords } from './placeKey';

/** One way to read the text: a town's name, then the words that name its region or country. */
export interface PlaceQuery {
  nameKey: string;
  qualifierWords: string[];
}

/** More than the longest town name followed by its region and country. */
const MAX_WORD_COUNT = 14;

const LEADING_POSTCODE = /^\s*\d{4,}\s/;

/** Words in an address that do not identify its region. */
const IGNORED_QUALIFIER_WORDS = new Set(['the', 'county', 'province', 'state', 'region']);

const LEADING_COMPASS_LETTER = /^\s*([nsew])[.\s]+(?=\w\w)/i;
const COMPASS_WORDS: Record<string, string> = { n: 'north', s: 'south', e: 'east', w: 'west' };

/** Returns every reading of `text`. "S. Lake Tahoe" is also read as "South Lake Tahoe". */
export function parsePlaceQueries(text: string): PlaceQuery[] {
  const expandedText = text.replace(
    LEADING_COMPASS_LETTER,
    (_match, letter: string) => `${COMPASS_WORDS[letter.toLowerCase()]} `,
  );
  return [...new Set([text, expandedText])].flatMap(splitNameFromQualifiers);
}

/** A comma ends the name; without one, any word may. */
function splitNameFromQualifiers(text: string): PlaceQuery[] {
  const [firstPart = [], ...laterParts] = text
    .replace(LEADING_POSTCODE, '')
    .split(/[,;，、]/)
    .map(splitPlaceWords)
    .filter((part) => part.length > 0);
  const words = [...firstPart, ...laterParts.flat()].slice(0, MAX_WORD_COUNT);
  const canonicalWords = words.map(getCanonicalWord);

  const queries: PlaceQuery[] = [];
  // The last word may be unfinished: "st" begins "stockholm" as well as standing for "saint".
  const lastWord = words[words.length - 1];
  if (laterParts.length === 0 && lastWord !== canonicalWords[words.length - 1]) {
    queries.push({ nameKey: [...canonicalWords.slice(0, -1), lastWord].join(' '), qualifierWords: [] });
  }
  for (let wordCount = Math.min(firstPart.length, words.length); wordCount > 0; wordCount--) {
    queries.push({
      nameKey: canonicalWords.slice(0, wordCount).join(' '),
      qualifierWords: words.slice(wordCount).filter(isQualifierWord),
    });
  }
  return queries;
}

function isQualifierWord(word: string): boolean {
  const isPostcode = /\d/.test(word);
  return !isPostcode && !IGNORED_QUALIFIER_WORDS.has(word);
}
