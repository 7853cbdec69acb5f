import type { Coordinates } from '../records/garden';
import { toRadians } from '../sun/angles';

const EARTH_RADIUS_KM = 6371;

export const KM_PER_DEGREE_LAT = EARTH_RADIUS_KM * toRadians(1);

/** Great-circle distance by the haversine formula. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const lonTerm = Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  const haversine = latTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * lonTerm;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
