import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { computeDistanceKm } from '../../src/domain/places/distance';
import type { Gazetteer } from '../../src/services/bundled/gazetteer';
import type { Place } from '../../src/services/placeSearch';

const HIT_RESULT_COUNT = 3;
const HIT_RADIUS_KM = 25;

const coordinateField = z.string().trim().min(1).transform(Number).pipe(z.number());
const labelledQuerySchema = z.object({ query: z.string(), lat: coordinateField, lon: coordinateField });
type LabelledQuery = z.infer<typeof labelledQuerySchema>;

/** Reads rows of `query,lat,lon`. The header row is optional. */
export function readLabelledQueries(csvPath: string): LabelledQuery[] {
  const rows = parse(readFileSync(csvPath), { bom: true, skip_empty_lines: true });
  return rows
    .filter(([, lat], index) => index > 0 || !/^\s*lat/i.test(lat))
    .map(([query, lat, lon]) => {
      const result = labelledQuerySchema.safeParse({ query, lat, lon });
      if (!result.success) {
        throw new Error(
          `${csvPath}: query "${query}" needs a numeric lat and lon, received ${lat} and ${lon}`,
        );
      }
      return result.data;
    });
}

export async function findMisses(gazetteer: Gazetteer, labelledQueries: LabelledQuery[]) {
  const misses: { query: string; topPlaces: Place[] }[] = [];
  for (const { query, ...expected } of labelledQueries) {
    const topPlaces = (await gazetteer.searchTowns(query)).slice(0, HIT_RESULT_COUNT);
    if (!topPlaces.some((place) => computeDistanceKm(place, expected) <= HIT_RADIUS_KM)) {
      misses.push({ query, topPlaces });
    }
  }
  return misses;
}
