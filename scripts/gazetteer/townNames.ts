import { buildPlaceKey } from '../../src/domain/places/placeKey';
import { getOrCompute } from '../../src/domain/records/collections';
import type { Town } from './geoNames';
import { getCountryLocale } from './regions';

/** An alternate name ranks like the main name of a town this many powers of ten smaller. */
const ALTERNATE_NAME_PENALTY = 1.2;
const MIN_RANKED_POPULATION = 500;

// Alternate names are most of the table's size, so smaller towns keep fewer kinds.
const MIN_POPULATION_FOR_LATIN_NAMES = 5_000;
const MIN_POPULATION_FOR_LOCAL_SCRIPT = 15_000;
const MIN_POPULATION_FOR_INITIALS = 500_000;
const MAX_ALTERNATE_NAME_LENGTH = 28;

/** GeoNames' machine transliterations begin in lower case, and its codes have no lower case. */
const LATIN_NAME = /^['’]?(?=.*\p{Ll})(?:\p{Lu}|s-|t )[\p{Script=Latin}\p{M} .'’-]+$/u;
const INITIALS = /^[A-Z]{2,3}$/;
const LEADING_ARTICLE = /^(?:the|l[aeo]s?|el|al|a|o|s) /;

/** ISO 15924 codes that are not the name of one Unicode script. */
const UNICODE_SCRIPTS: Record<string, string[]> = {
  Hans: ['Han'],
  Hant: ['Han'],
  Jpan: ['Han', 'Hiragana'],
  Kore: ['Hangul'],
};

const localScriptPatterns = new Map<string, RegExp | null>();

/** Returns null for a country that writes in the Latin script. */
function getLocalScriptPattern(countryCode: string): RegExp | null {
  return getOrCompute(localScriptPatterns, countryCode, () => {
    const { script = 'Latn' } = getCountryLocale(countryCode);
    const letters = (UNICODE_SCRIPTS[script] ?? [script]).map((name) => `\\p{Script=${name}}`).join('');
    return script === 'Latn' ? null : new RegExp(`^[${letters}]`, 'u');
  });
}

function isSearchableAlternate({ population, countryCode }: Town, name: string): boolean {
  if (name.length > MAX_ALTERNATE_NAME_LENGTH) {
    return false;
  }
  if (INITIALS.test(name)) {
    return population >= MIN_POPULATION_FOR_INITIALS;
  }
  if (LATIN_NAME.test(name)) {
    return population >= MIN_POPULATION_FOR_LATIN_NAMES;
  }
  return population >= MIN_POPULATION_FOR_LOCAL_SCRIPT && !!getLocalScriptPattern(countryCode)?.test(name);
}

export function listTownKeys(town: Town): { key: string; rank: number; isAlternate: boolean }[] {
  const rank = Math.log10(Math.max(town.population, MIN_RANKED_POPULATION));
  // A bilingual name such as "Donostia / San Sebastián" is also found by each half.
  const mainKeys = [town.name, town.asciiName, ...town.name.split('/')].map(buildPlaceKey);
  const alternateKeys = [
    ...mainKeys.map((key) => key.replace(LEADING_ARTICLE, '')),
    ...town.alternateNames.filter((name) => isSearchableAlternate(town, name)).map(buildPlaceKey),
  ];

  return [...new Set([...mainKeys, ...alternateKeys])].filter(Boolean).map((key) => {
    const isAlternate = !mainKeys.includes(key);
    return { key, rank: isAlternate ? rank - ALTERNATE_NAME_PENALTY : rank, isAlternate };
  });
}
