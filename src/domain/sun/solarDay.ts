import type { EpochDay } from '../dates/isoDate';
import type { Coordinates } from '../records/garden';
import { clampValue } from '../units/measures';
import { toDegrees } from './angles';
import {
  buildSunPath,
  computeEphemeris,
  MINUTES_PER_DAY,
  MINUTES_PER_DEGREE,
  MS_PER_DAY,
  MS_PER_MINUTE,
  type SunPath,
} from './solarPosition';

export const HALF_DAY_MINUTES = MINUTES_PER_DAY / 2;

export interface SolarDay {
  path: SunPath;
  /** The instant of solar noon. */
  noonMs: number;
  /** Minutes from solar noon to sunset: 0 in polar night and `HALF_DAY_MINUTES` in polar day. */
  halfDaylightMinutes: number;
}

export function computeHalfDaylightMinutes(path: SunPath): number {
  'worklet';
  const cosSunsetHourAngle = -(path.sinLat * path.sinDeclination) / (path.cosLat * path.cosDeclination);
  return toDegrees(Math.acos(clampValue(cosSunsetHourAngle, -1, 1))) * MINUTES_PER_DEGREE;
}

/** The declination of solar noon is used for the whole day; it changes by at most 0.4 degrees a day. */
export function computeSolarDay({ lat, lon }: Coordinates, epochDay: EpochDay): SolarDay {
  'worklet';
  const meanNoonMs = epochDay * MS_PER_DAY + (HALF_DAY_MINUTES - lon * MINUTES_PER_DEGREE) * MS_PER_MINUTE;
  const { declinationRad, equationOfTimeMinutes } = computeEphemeris(meanNoonMs);
  const path = buildSunPath(lat, declinationRad);
  return {
    path,
    noonMs: meanNoonMs - equationOfTimeMinutes * MS_PER_MINUTE,
    halfDaylightMinutes: computeHalfDaylightMinutes(path),
  };
}
