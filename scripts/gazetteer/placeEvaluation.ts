import { z } from 'zod';
import { computeDistanceKm } from '../../src/domain/places/distance';
import type { Gazetteer } from '../../src/services/bundled/gazetteer';
import type { Place } from '../../src/services/placeSearch';
import { coordinateColumns, readCsvRows } from '../support/csvRows';

const HIT_RESULT_COUNT = 3;
const HIT_RADIUS_KM = 25;

const labeledQuerySchema = z.object({ query: z.string(), ...coordinateColumns });
type LabeledQuery = z.infer<typeof labeledQuerySchema>;

/** Reads rows of `query,lat,lon`. The header row is optional. */
export function readLabeledQueries(csvPath: string): LabeledQuery[] {
  return readCsvRows(csvPath, labeledQuerySchema, { isHeaderOptional: true });
}

export async function findMisses(gazetteer: Gazetteer, labeledQueries: LabeledQuery[]) {
  const misses: { query: string; topPlaces: Place[] }[] = [];
  for (const { query, ...expected } of labeledQueries) {
    const topPlaces = (await gazetteer.searchTowns(query)).slice(0, HIT_RESULT_COUNT);
    if (!topPlaces.some((place) => computeDistanceKm(place, expected) <= HIT_RADIUS_KM)) {
      misses.push({ query, topPlaces });
    }
  }
  return misses;
}
