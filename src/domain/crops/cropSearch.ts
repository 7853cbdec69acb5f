import { weakMapMemoize } from 'reselect';
import type { Crop } from '../records/crop';
import { foldText } from '../text/foldText';
import { isPrefixWithOneTypo } from '../text/typoMatch';
import { OTHER_NAMES } from './catalog/otherNames';

/** Lower is better. */
const MATCH_RANKS = { wholeName: 0, wholeWords: 1, nameStart: 2, wordStarts: 3, insideName: 4, typo: 10 };
const NO_MATCH_RANK = Infinity;

/** Puts a partial match on another name after every match on a name that the list displays. */
const OTHER_NAME_RANK_OFFSET = MATCH_RANKS.insideName;

/** Shorter text inside a word, or with a typo, matches too many unrelated names. */
const MIN_INSIDE_MATCH_LENGTH = 4;
const MIN_TYPO_MATCH_LENGTH = 5;

/** Endings that differ between singular and plural: tomato(es), radish(es), berr(y|ies), chill(i|ies). */
const STEM_AND_NUMBER_ENDING = /^(.{3,}?)(?:ies|es|s|ie|e|i|y)$/;

interface SearchName {
  original: string;
  text: string;
  words: string[];
  stems: string[];
}

/** A hybrid's "×" is typed as "x". `foldText` drops the first, so this drops the second. */
const HYBRID_MARKER = ' x ';

function parseName(name: string): SearchName {
  const text = foldText(name).replace(HYBRID_MARKER, ' ');
  const words = text.split(' ');
  return {
    original: name,
    text,
    words,
    stems: words.map((word) => word.replace(STEM_AND_NUMBER_ENDING, '$1')),
  };
}

const getSearchNames = weakMapMemoize((crop: Crop): SearchName[] => {
  const scientificNames = crop.scientificName === null ? [] : [crop.scientificName];
  return [crop.name, ...(OTHER_NAMES.get(crop.id) ?? []), ...scientificNames].map(parseName);
});

function rankMatch(name: SearchName, query: SearchName): number {
  // Joined without spaces, so that "black currants" equals "Blackcurrant".
  if (name.stems.join('') === query.stems.join('') || name.words.join('') === query.words.join('')) {
    return MATCH_RANKS.wholeName;
  }
  if (query.stems.every((stem) => name.stems.includes(stem))) {
    return MATCH_RANKS.wholeWords;
  }
  if (name.text.startsWith(query.text)) {
    return MATCH_RANKS.nameStart;
  }
  const isEveryWordStarted = query.words.every(
    (queryWord, index) =>
      name.stems.includes(query.stems[index]) || name.words.some((word) => word.startsWith(queryWord)),
  );
  if (isEveryWordStarted) {
    return MATCH_RANKS.wordStarts;
  }
  const queryStem = query.stems.join(' ');
  if (queryStem.length >= MIN_INSIDE_MATCH_LENGTH && name.text.includes(queryStem)) {
    return MATCH_RANKS.insideName;
  }
  const isTypo = query.text.length >= MIN_TYPO_MATCH_LENGTH && isPrefixWithOneTypo(query.text, name.text);
  return isTypo ? MATCH_RANKS.typo : NO_MATCH_RANK;
}

function rankCrop(crop: Crop, query: SearchName): number {
  const [nameRank, ...otherRanks] = getSearchNames(crop).map((name) => rankMatch(name, query));
  const otherRank = Math.min(...otherRanks);
  return otherRank === MATCH_RANKS.wholeName
    ? otherRank
    : Math.min(nameRank, otherRank + OTHER_NAME_RANK_OFFSET);
}

/**
 * Returns the crops whose name, other names or scientific name match `text`, best match first and otherwise
 * in the order of `crops`. Case, accents and plurals make no difference, and one typo is tolerated when
 * nothing matches as typed. Blank `text` returns every crop.
 */
export function searchCrops(crops: readonly Crop[], text: string): readonly Crop[] {
  const query = parseName(text);
  if (query.text === '') {
    return crops;
  }
  const matches = crops
    .map((crop, index) => ({ crop, index, rank: rankCrop(crop, query) }))
    .filter(({ rank }) => rank !== NO_MATCH_RANK)
    .sort((first, second) => first.rank - second.rank || first.index - second.index);
  const matchesAsTyped = matches.filter(({ rank }) => rank < MATCH_RANKS.typo);
  return (matchesAsTyped.length > 0 ? matchesAsTyped : matches).map(({ crop }) => crop);
}

/** Returns the other name that explains why `crop` matches `text`, or null when its own name matches. */
export function findMatchingOtherName(crop: Crop, text: string): string | null {
  const query = parseName(text);
  const [name, ...otherNames] = getSearchNames(crop);
  if (rankMatch(name, query) !== NO_MATCH_RANK) {
    return null;
  }
  return otherNames.find((otherName) => rankMatch(otherName, query) !== NO_MATCH_RANK)?.original ?? null;
}
