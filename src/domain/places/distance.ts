import type { Coordinates } from '../records/garden';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const KM_PER_DEGREE_LAT = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Great-circle distance by the haversine formula. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lonTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const haversine =
    latTerm + Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE) * lonTerm;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
