import type { Coordinates } from '../records/garden';
import { normalizeBearing, toDegrees, toRadians, toSignedAngle } from './angles';

export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 1440;
export const MS_PER_DAY = MS_PER_MINUTE * MINUTES_PER_DAY;

/** The Earth turns one degree in four minutes. */
export const MINUTES_PER_DEGREE = 4;

const J2000_EPOCH_MS = Date.UTC(2000, 0, 1, 12);

/** The unit vector toward the sun. `up` is the sine of its elevation. */
export interface SunVector {
  east: number;
  north: number;
  up: number;
}

interface SolarPosition {
  /** Geometric, without refraction. */
  elevationDeg: number;
  /** Clockwise from true north. */
  azimuthDeg: number;
}

interface Ephemeris {
  declinationRad: number;
  /** Apparent solar time minus mean solar time. */
  equationOfTimeMinutes: number;
}

/** The terms of the hour-angle equations that depend only on latitude and declination. */
export interface SunPath {
  sinLat: number;
  cosLat: number;
  sinDeclination: number;
  cosDeclination: number;
}

/** The Astronomical Almanac's low-precision formulas for the sun. */
export function computeEphemeris(instantMs: number): Ephemeris {
  'worklet';
  const dayCount = (instantMs - J2000_EPOCH_MS) / MS_PER_DAY;
  const meanLongitudeDeg = 280.46 + 0.9856474 * dayCount;
  const meanAnomalyRad = toRadians(357.528 + 0.9856003 * dayCount);
  const obliquityRad = toRadians(23.439 - 0.0000004 * dayCount);
  const eclipticLongitudeRad = toRadians(
    meanLongitudeDeg + 1.915 * Math.sin(meanAnomalyRad) + 0.02 * Math.sin(2 * meanAnomalyRad),
  );
  const rightAscensionDeg = toDegrees(
    Math.atan2(Math.cos(obliquityRad) * Math.sin(eclipticLongitudeRad), Math.cos(eclipticLongitudeRad)),
  );
  return {
    declinationRad: Math.asin(Math.sin(obliquityRad) * Math.sin(eclipticLongitudeRad)),
    equationOfTimeMinutes: toSignedAngle(meanLongitudeDeg - rightAscensionDeg) * MINUTES_PER_DEGREE,
  };
}

export function buildSunPath(lat: number, declinationRad: number): SunPath {
  'worklet';
  return {
    sinLat: Math.sin(toRadians(lat)),
    cosLat: Math.cos(toRadians(lat)),
    sinDeclination: Math.sin(declinationRad),
    cosDeclination: Math.cos(declinationRad),
  };
}

/** `minutesFromNoon` is measured from solar noon and is negative in the morning. */
export function computeSunVector(path: SunPath, minutesFromNoon: number): SunVector {
  'worklet';
  const hourAngleRad = toRadians(minutesFromNoon / MINUTES_PER_DEGREE);
  const meridianComponent = path.cosDeclination * Math.cos(hourAngleRad);
  return {
    east: -path.cosDeclination * Math.sin(hourAngleRad),
    north: path.cosLat * path.sinDeclination - path.sinLat * meridianComponent,
    up: path.sinLat * path.sinDeclination + path.cosLat * meridianComponent,
  };
}

export function toSolarPosition({ east, north, up }: SunVector): SolarPosition {
  'worklet';
  return {
    elevationDeg: toDegrees(Math.atan2(up, Math.hypot(east, north))),
    azimuthDeg: normalizeBearing(toDegrees(Math.atan2(east, north))),
  };
}

export function computeSolarPosition({ lat, lon }: Coordinates, instant: Date): SolarPosition {
  const { declinationRad, equationOfTimeMinutes } = computeEphemeris(instant.getTime());
  const minutesFromUtcNoon = (instant.getTime() - J2000_EPOCH_MS) / MS_PER_MINUTE;
  const minutesFromNoon = minutesFromUtcNoon + lon * MINUTES_PER_DEGREE + equationOfTimeMinutes;
  return toSolarPosition(computeSunVector(buildSunPath(lat, declinationRad), minutesFromNoon));
}
