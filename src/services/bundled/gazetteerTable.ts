import type { Place } from '../placeSearch';
import {
  decodeNumber,
  NAME_FIELDS,
  NAME_KEY_OFFSET,
  TOWN_FIELDS,
  TOWN_NAME_OFFSET,
  unescapeText,
  type GazetteerHeader,
  type Section,
} from './gazetteerFormat';

const LAST_ASCII_CHARACTER = '\x7f';

/** Section offsets are absolute positions in `text`, and so is every `row` parameter. */
export interface GazetteerTable extends GazetteerHeader {
  text: string;
}

export function openGazetteerTable(text: string): GazetteerTable {
  const bodyStart = text.indexOf('\n') + 1;
  const header = JSON.parse(text.slice(0, bodyStart)) as GazetteerHeader;

  function shiftSection<Shifted extends Section>(section: Shifted): Shifted {
    return { ...section, start: section.start + bodyStart, end: section.end + bodyStart };
  }

  return {
    text,
    countries: header.countries,
    regions: shiftSection(header.regions),
    towns: shiftSection(header.towns),
    nameTiers: header.nameTiers.map(shiftSection),
  };
}

export function findNextRow({ text }: GazetteerTable, row: number): number {
  return text.indexOf('\n', row) + 1;
}

function readRowText({ text }: GazetteerTable, row: number, textOffset: number): string {
  return text.slice(row + textOffset, text.indexOf('\n', row));
}

/** Bisects a sorted section. Returns the first row for which `isBefore` is false, or the section's end. */
export function findFirstRow(
  table: GazetteerTable,
  section: Section,
  isBefore: (row: number) => boolean,
): number {
  let low = section.start;
  let high = section.end;
  while (low < high) {
    const middleRow = table.text.lastIndexOf('\n', ((low + high) >> 1) - 1) + 1;
    if (isBefore(middleRow)) {
      low = findNextRow(table, middleRow);
    } else {
      high = middleRow;
    }
  }
  return low;
}

function findFirstKeyRow(table: GazetteerTable, tier: Section, minKey: string): number {
  return findFirstRow(table, tier, (row) => readRowText(table, row, NAME_KEY_OFFSET) < minKey);
}

/** Visits the rows of `tier` whose key starts with `prefix`, until `visitRow` returns false. */
export function scanKeys(
  table: GazetteerTable,
  tier: Section,
  prefix: string,
  visitRow: (row: number, key: string) => boolean,
): void {
  for (let row = findFirstKeyRow(table, tier, prefix); row < tier.end; row = findNextRow(table, row)) {
    const key = readRowText(table, row, NAME_KEY_OFFSET);
    if (!key.startsWith(prefix) || !visitRow(row, key)) {
      return;
    }
  }
}

/** Returns the number of characters in the rows of `tier` whose key starts with `prefix`. */
export function measureKeyRange(table: GazetteerTable, tier: Section, prefix: string): number {
  return findFirstKeyRow(table, tier, prefix + LAST_ASCII_CHARACTER) - findFirstKeyRow(table, tier, prefix);
}

export function isAlternateName(table: GazetteerTable, nameRow: number): boolean {
  return decodeNumber(table.text, nameRow, NAME_FIELDS.isAlternate) === 1;
}

export function findRegionRow(table: GazetteerTable, townRow: number): number {
  return table.regions.start + decodeNumber(table.text, townRow, TOWN_FIELDS.regionOffset);
}

/** `keywords` holds the escaped search words of the region and its country, each between two spaces. */
export function readRegion(table: GazetteerTable, regionRow: number) {
  const [countryCode, label, regionKeywords] = readRowText(table, regionRow, 0).split('\t');
  const country = table.countries[countryCode];
  return { label, countryName: country.name, keywords: ` ${regionKeywords} ${country.keywords} ` };
}

export function readPlace(table: GazetteerTable, townRow: number): Place {
  const { label, countryName } = readRegion(table, findRegionRow(table, townRow));
  return {
    name: unescapeText(readRowText(table, townRow, TOWN_NAME_OFFSET)),
    region: label === '' ? null : unescapeText(label),
    country: unescapeText(countryName),
    lat: decodeNumber(table.text, townRow, TOWN_FIELDS.lat),
    lon: decodeNumber(table.text, townRow, TOWN_FIELDS.lon),
  };
}
