/**
 * The layout of the gazetteer table, shared by its builder and its reader. The table is one ASCII string:
 * a line of JSON (`GazetteerHeader`), then sections of rows. A row is fixed-width fields, text and a line feed.
 * Nothing but the header is parsed in advance: a lookup bisects the rows of a section.
 */

/** Character offsets, counted from the end of the header line. `end` is exclusive. */
export interface Section {
  start: number;
  end: number;
}

export interface NameTier extends Section {
  /** No row of this tier has a higher rank. */
  maxRank: number;
}

export interface GazetteerHeader {
  countries: Record<string, { name: string; keywords: string }>;
  /** Rows of tab-separated country code, label and keywords. */
  regions: Section;
  /** Rows of `TOWN_FIELDS` and a name, sorted by latitude. */
  towns: Section;
  /** Rows of `NAME_FIELDS` and a search key, sorted by key within a tier. The highest ranks come first. */
  nameTiers: NameTier[];
}

/** A number stored in base 36 as `(value - min) * scale`. */
export interface NumberField {
  offset: number;
  width: number;
  min: number;
  scale: number;
}

const RADIX = 36;

export const MISSING_ELEVATION_M = -500;

export const TOWN_FIELDS = {
  lat: { offset: 0, width: 4, min: -90, scale: 1000 },
  lon: { offset: 4, width: 4, min: -180, scale: 1000 },
  elevationM: { offset: 8, width: 3, min: MISSING_ELEVATION_M, scale: 1 },
  /** What the town adds to the nearby population: 0 for a village or for a district of a larger city. */
  urbanPopulation: { offset: 11, width: 4, min: 0, scale: 0.05 },
  regionOffset: { offset: 15, width: 4, min: 0, scale: 1 },
} satisfies Record<string, NumberField>;
export const TOWN_NAME_OFFSET = 19;

export const NAME_FIELDS = {
  /** The base-10 logarithm of the population, less a penalty for an alternate name. */
  rank: { offset: 0, width: 2, min: -4, scale: 100 },
  townOffset: { offset: 2, width: 5, min: 0, scale: 1 },
  /** 1 for a name other than the one that the result shows, else 0. */
  isAlternate: { offset: 7, width: 1, min: 0, scale: 1 },
} satisfies Record<string, NumberField>;
export const NAME_KEY_OFFSET = 8;

export function encodeNumber({ width, min, scale }: NumberField, value: number): string {
  const stored = Math.round((value - min) * scale);
  if (!(stored >= 0 && stored < RADIX ** width)) {
    throw new RangeError(
      `value ${value} does not fit a field with width ${width}, min ${min}, scale ${scale}`,
    );
  }
  return stored.toString(RADIX).padStart(width, '0');
}

export function decodeNumber(text: string, rowStart: number, field: NumberField): number {
  const start = rowStart + field.offset;
  const stored = parseInt(text.slice(start, start + field.width), RADIX);
  return (stored + field.min * field.scale) / field.scale;
}

/** Hermes stores an ASCII string at one byte a character, and any other string at two. */
export function escapeText(text: string): string {
  return text.replace(/[^ -}]/g, (character) => `~${character.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

export function unescapeText(text: string): string {
  return text.replace(/~(.{4})/g, (_escape, hex: string) => String.fromCharCode(parseInt(hex, 16)));
}
