import { parsePlaceQueries, type PlaceQuery } from '../../domain/places/placeQuery';
import { getOrCompute } from '../../domain/records/collections';
import { isPrefixWithOneTypo } from '../../domain/text/typoMatch';
import type { Place } from '../placeSearch';
import { decodeNumber, escapeText, NAME_FIELDS } from './gazetteerFormat';
import { createRanking, type Ranking } from './gazetteerRanking';
import {
  findRegionRow,
  readPlace,
  readRegion,
  isAlternateName,
  measureKeyRange,
  scanKeys,
  type GazetteerTable,
} from './gazetteerTable';

// A score is a name's rank plus these terms. A difference of 1 weighs as much as ten times the population.
const WHOLE_NAME_BONUS = 2;
const WHOLE_WORDS_BONUS = 0.7;
/** Keeps Cairo ("Le Caire") out of the results for "le". */
const PARTIAL_ALTERNATE_PENALTY = 1;
const TYPO_PENALTY = 1;
const PARTIAL_QUALIFIER_PENALTY = 1.5;
const UNKNOWN_QUALIFIER_PENALTY = 2.5;
const EXCLUDING_PENALTY = Infinity;

/** A shorter name earns a bonus only for a city: "la" offers Los Angeles, but "lo" not the village of Lo. */
const MIN_FINISHED_KEY_LENGTH = 3;
const CITY_TIER_COUNT = 2;
const MIN_TYPO_KEY_LENGTH = 5;
const MIN_TYPO_FREE_LENGTH = 2;
/** In characters of the table: about 250 names. */
const MAX_TYPO_SCAN_LENGTH = 4500;
/** A name that starts more of a tier's names than this, as "san" does, is not short for any of them. */
const MAX_SHORTENED_NAME_COUNT = 60;

interface Search {
  table: GazetteerTable;
  ranking: Ranking;
}

export function searchTable(table: GazetteerTable, text: string): Place[] {
  const search = { table, ranking: createRanking() };
  const queries = parsePlaceQueries(text).map(({ nameKey, qualifierWords }) => ({
    nameKey: escapeText(nameKey),
    qualifierWords: qualifierWords.map(escapeText),
  }));

  for (const query of queries) {
    // A name that is followed by a qualifier is finished, though it may be short for a longer one.
    const minBonus = query.qualifierWords.length > 0 ? WHOLE_WORDS_BONUS : 0;
    rankNameMatches(search, query, minBonus, EXCLUDING_PENALTY);
  }
  if (search.ranking.getTownRows().length === 0) {
    for (const query of queries) {
      // The table lacks many counties and districts, so an unknown qualifier must not hide the town.
      rankNameMatches(search, query, WHOLE_NAME_BONUS, UNKNOWN_QUALIFIER_PENALTY);
      rankTypoMatches(search, query);
    }
  }
  return search.ranking.getTownRows().map((townRow) => readPlace(table, townRow));
}

/** In key order the bonus never rises: the whole name, then names with further words, then the other keys. */
function rankNameMatches(search: Search, query: PlaceQuery, minBonus: number, unknownPenalty: number): void {
  const { table, ranking } = search;
  const addMatch = createMatchAdder(search, query.qualifierWords, unknownPenalty);
  const isFinished = query.nameKey.length >= MIN_FINISHED_KEY_LENGTH || query.qualifierWords.length > 0;

  for (const [tierIndex, tier] of table.nameTiers.entries()) {
    const isBonusApplied = isFinished || tierIndex < CITY_TIER_COUNT;
    let remainingRowCount = query.qualifierWords.length > 0 ? MAX_SHORTENED_NAME_COUNT : Infinity;
    scanKeys(table, tier, query.nameKey, (row, key) => {
      const bonus = isBonusApplied ? computeNameBonus(query.nameKey, key) : 0;
      if (bonus < minBonus || tier.maxRank + bonus <= ranking.getCutoffScore()) {
        return false;
      }
      const isPartialAlternate = bonus < WHOLE_NAME_BONUS && isAlternateName(table, row);
      addMatch(row, isPartialAlternate ? bonus - PARTIAL_ALTERNATE_PENALTY : bonus);
      return bonus === WHOLE_NAME_BONUS || --remainingRowCount > 0;
    });
  }
}

function rankTypoMatches(search: Search, { nameKey, qualifierWords }: PlaceQuery): void {
  if (nameKey.length < MIN_TYPO_KEY_LENGTH) {
    return;
  }
  const { table } = search;
  const addMatch = createMatchAdder(search, qualifierWords, EXCLUDING_PENALTY);
  for (const tier of table.nameTiers) {
    // Trusting more of the text as typed keeps the scan short where many names start alike, as with "san".
    let prefixLength = MIN_TYPO_FREE_LENGTH;
    while (
      prefixLength < nameKey.length &&
      measureKeyRange(table, tier, nameKey.slice(0, prefixLength)) > MAX_TYPO_SCAN_LENGTH
    ) {
      prefixLength++;
    }
    scanKeys(table, tier, nameKey.slice(0, prefixLength), (row, key) => {
      if (key.length >= nameKey.length - 1 && isPrefixWithOneTypo(nameKey, key)) {
        addMatch(row, -TYPO_PENALTY);
      }
      return true;
    });
  }
}

function computeNameBonus(nameKey: string, key: string): number {
  if (key.length === nameKey.length) {
    return WHOLE_NAME_BONUS;
  }
  return key[nameKey.length] === ' ' ? WHOLE_WORDS_BONUS : 0;
}

/** Returns a function that scores a name row against `qualifierWords` and adds its town to the ranking. */
function createMatchAdder({ table, ranking }: Search, qualifierWords: string[], unknownPenalty: number) {
  const penaltiesByRegionRow = new Map<number, number>();

  function getQualifierPenalty(townRow: number): number {
    return getOrCompute(penaltiesByRegionRow, findRegionRow(table, townRow), (regionRow) =>
      computeQualifierPenalty(qualifierWords, readRegion(table, regionRow).keywords, unknownPenalty),
    );
  }

  return function addMatch(nameRow: number, bonus: number): void {
    const nameScore = decodeNumber(table.text, nameRow, NAME_FIELDS.rank) + bonus;
    if (nameScore <= ranking.getCutoffScore()) {
      return;
    }
    const townRow = table.towns.start + decodeNumber(table.text, nameRow, NAME_FIELDS.townOffset);
    const score = qualifierWords.length > 0 ? nameScore - getQualifierPenalty(townRow) : nameScore;
    if (score > ranking.getCutoffScore()) {
      ranking.addTown({ townRow, score, isAlternate: isAlternateName(table, nameRow) });
    }
  };
}

function computeQualifierPenalty(qualifierWords: string[], keywords: string, unknownPenalty: number): number {
  let penalty = 0;
  for (const word of qualifierWords) {
    if (!keywords.includes(` ${word} `)) {
      penalty += keywords.includes(` ${word}`) ? PARTIAL_QUALIFIER_PENALTY : unknownPenalty;
    }
  }
  return penalty;
}
