import { createHash } from 'node:crypto';
import { z } from 'zod';
import { monthDayField } from '../../src/domain/records/fields';
import { coordinateColumns, makeOptional, numberColumn, readCsvRows } from '../support/csvRows';

const monthDayColumn = z.string().refine((text) => monthDayField.safeParse(text).success, 'Expected MM-DD');

const stationSchema = z.object({
  id: z.string().min(1),
  country: z.string().default(''),
  ...coordinateColumns,
  spring_p50: makeOptional(monthDayColumn),
  spring_p90: makeOptional(monthDayColumn),
  autumn_p50: makeOptional(monthDayColumn),
  autumn_p10: makeOptional(monthDayColumn),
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
  return readCsvRows(csvPath, stationSchema);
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
