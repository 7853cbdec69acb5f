import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { monthDayField } from '../../src/domain/records/fields';

const numberColumn = z.string().min(1).transform(Number).pipe(z.number());

/** A blank or absent observation becomes null. */
function makeOptional<Value>(column: z.ZodType<Value, string>) {
  return z.preprocess((text) => (text === '' || text === undefined ? null : text), column.nullable());
}

const stationSchema = z.object({
  id: z.string().min(1),
  country: z.string().default(''),
  lat: numberColumn.pipe(z.number().min(-90).max(90)),
  lon: numberColumn.pipe(z.number().min(-180).max(180)),
  spring_p50: makeOptional(monthDayField),
  spring_p90: makeOptional(monthDayField),
  autumn_p50: makeOptional(monthDayField),
  autumn_p10: makeOptional(monthDayField),
  winter_min_c: makeOptional(numberColumn),
  heat_days: makeOptional(numberColumn),
});
export type Station = z.infer<typeof stationSchema>;

const REGION_BY_COUNTRY: Record<string, string> = {
  Australia: 'Australia',
  Canada: 'Canada',
  China: 'China',
  Ireland: 'Britain and Ireland',
  Russia: 'Russia',
  'United Kingdom': 'Britain and Ireland',
  'United States': 'United States',
  'United States of America': 'United States',
};
const EUROPE_BOUNDS = { minLat: 36, minLon: -25, maxLon: 41 };

export function readStations(csvPath: string): Station[] {
  const rows: unknown[] = parse(readFileSync(csvPath), {
    columns: true,
    bom: true,
    trim: true,
    skip_empty_lines: true,
  });
  return rows.map((row, rowIndex) => {
    const result = stationSchema.safeParse(row);
    if (!result.success) {
      throw new Error(`${csvPath}, data row ${rowIndex + 1}: ${z.prettifyError(result.error)}`);
    }
    return result.data;
  });
}

/** Splits by one-degree square, so that two records of one site fall in the same half. */
export function isCalibrationStation({ lat, lon }: Station): boolean {
  const digest = createHash('sha256')
    .update(`${Math.floor(lat)},${Math.floor(lon)}`)
    .digest();
  return digest.readUInt8(0) % 2 === 0;
}

export function getRegionName({ country, lat, lon }: Station): string {
  const isInEurope =
    lat >= EUROPE_BOUNDS.minLat && lon >= EUROPE_BOUNDS.minLon && lon <= EUROPE_BOUNDS.maxLon;
  const otherRegion = lat < 0 ? 'Other, south' : 'Other, north';
  return REGION_BY_COUNTRY[country] ?? (isInEurope ? 'Rest of Europe' : otherRegion);
}
