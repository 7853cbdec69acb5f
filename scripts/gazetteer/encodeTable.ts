import {
  encodeNumber,
  escapeText,
  MISSING_ELEVATION_M,
  NAME_FIELDS,
  TOWN_FIELDS,
  type GazetteerHeader,
  type NumberField,
  type Section,
} from '../../src/services/bundled/gazetteerFormat';
import type { Town } from './geoNames';
import { buildCountries, buildRegionRows } from './regions';
import { listTownKeys } from './townNames';

interface NameEntry {
  key: string;
  rank: number;
  isAlternate: boolean;
  townOffset: number;
}

/** Each tier is several times the size of the one before, so a short prefix is answered by the first. */
const TIER_MAX_RANKS = [8, 5.5, 4.7, 3.9, 3.2];

const MIN_URBAN_POPULATION = 5000;
/** A section of a city, whose people are already counted in the city's own row. */
const CITY_SECTION_FEATURE_CODE = 'PPLX';

function encodeRow<Name extends string>(
  fields: Record<Name, NumberField>,
  values: Record<NoInfer<Name>, number>,
  text: string,
): string {
  const names = Object.keys(fields) as Name[];
  return `${names.map((name) => encodeNumber(fields[name], values[name])).join('')}${text}\n`;
}

function encodeTown(town: Town, regionOffset: number): string {
  const isUrban = town.population >= MIN_URBAN_POPULATION && town.featureCode !== CITY_SECTION_FEATURE_CODE;
  const values = {
    lat: town.lat,
    lon: town.lon,
    elevationM: town.elevationM ?? MISSING_ELEVATION_M,
    urbanPopulation: isUrban ? town.population : 0,
    regionOffset,
  };
  return encodeRow(TOWN_FIELDS, values, escapeText(town.name));
}

/** Code-unit order, which is the order of the reader's `<`. */
function compareKeys(first: NameEntry, second: NameEntry): number {
  return Number(first.key > second.key) - Number(first.key < second.key);
}

function encodeNameTier(entries: NameEntry[], tierIndex: number): string {
  const minRank = TIER_MAX_RANKS[tierIndex + 1] ?? -Infinity;
  return entries
    .filter(({ rank }) => rank > minRank && rank <= TIER_MAX_RANKS[tierIndex])
    .sort(compareKeys)
    .map((entry) => encodeRow(NAME_FIELDS, { ...entry, isAlternate: Number(entry.isAlternate) }, entry.key))
    .join('');
}

export function encodeTable(unsortedTowns: Town[]): string {
  const towns = [...unsortedTowns].sort((first, second) => first.lat - second.lat);
  const regionRows = buildRegionRows(towns);

  let regionText = '';
  const regionOffsets = new Map<string, number>();
  let townText = '';
  const nameEntries: NameEntry[] = [];
  towns.forEach((town, index) => {
    const regionRow = regionRows[index];
    const regionOffset = regionOffsets.get(regionRow) ?? regionText.length;
    if (!regionOffsets.has(regionRow)) {
      regionOffsets.set(regionRow, regionOffset);
      regionText += regionRow;
    }
    for (const { key, rank, isAlternate } of listTownKeys(town)) {
      nameEntries.push({ key: escapeText(key), rank, isAlternate, townOffset: townText.length });
    }
    townText += encodeTown(town, regionOffset);
  });

  let body = '';
  function appendSection(text: string): Section {
    const start = body.length;
    body += text;
    return { start, end: body.length };
  }
  const header: GazetteerHeader = {
    countries: buildCountries(towns),
    regions: appendSection(regionText),
    towns: appendSection(townText),
    nameTiers: TIER_MAX_RANKS.map((maxRank, tierIndex) => ({
      ...appendSection(encodeNameTier(nameEntries, tierIndex)),
      maxRank,
    })),
  };
  return `${JSON.stringify(header)}\n${body}`;
}
