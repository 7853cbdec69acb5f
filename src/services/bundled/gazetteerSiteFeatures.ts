import { computeDistanceKm, KM_PER_DEGREE_LAT } from '../../domain/places/distance';
import type { Coordinates } from '../../domain/records/garden';
import { decodeNumber, MISSING_ELEVATION_M, TOWN_FIELDS } from './gazetteerFormat';
import { findFirstRow, findNextRow, type GazetteerTable } from './gazetteerTable';

export interface SiteFeatures {
  /** The elevation of the nearest town within 10 km that has one. */
  elevationM: number | null;
  /** The population of the towns of 5,000 and more within 15 km. */
  nearbyPopulation: number;
}

const ELEVATION_RADIUS_KM = 10;
const POPULATION_RADIUS_KM = 15;
const BAND_HALF_WIDTH_DEG = POPULATION_RADIUS_KM / KM_PER_DEGREE_LAT;

/** Reads only the band of latitudes that can hold a town within the larger radius. */
export function computeSiteFeatures(table: GazetteerTable, site: Coordinates): SiteFeatures {
  const { text } = table;
  const findRowAtLat = (lat: number) =>
    findFirstRow(table, table.towns, (row) => decodeNumber(text, row, TOWN_FIELDS.lat) < lat);
  const bandEnd = findRowAtLat(site.lat + BAND_HALF_WIDTH_DEG);

  let elevationM: number | null = null;
  let nearestDistanceKm = ELEVATION_RADIUS_KM;
  let nearbyPopulation = 0;
  for (let row = findRowAtLat(site.lat - BAND_HALF_WIDTH_DEG); row < bandEnd; row = findNextRow(table, row)) {
    const distanceKm = computeDistanceKm(site, {
      lat: decodeNumber(text, row, TOWN_FIELDS.lat),
      lon: decodeNumber(text, row, TOWN_FIELDS.lon),
    });
    if (distanceKm > POPULATION_RADIUS_KM) {
      continue;
    }
    nearbyPopulation += decodeNumber(text, row, TOWN_FIELDS.urbanPopulation);
    const townElevationM = decodeNumber(text, row, TOWN_FIELDS.elevationM);
    if (distanceKm <= nearestDistanceKm && townElevationM !== MISSING_ELEVATION_M) {
      nearestDistanceKm = distanceKm;
      elevationM = townElevationM;
    }
  }
  return { elevationM, nearbyPopulation: Math.round(nearbyPopulation) };
}
