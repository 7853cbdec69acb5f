import type { Coordinates } from '../records/garden';
import { toRadians } from './angles';
import { computeSolarDay, type SolarDay } from './solarDay';
import { computeSunVector, MS_PER_DAY, type SunVector } from './solarPosition';

export const AXIAL_TILT_DEG = 23.44;
export const ZENITH_DEG = 90;
export const MONTH_INDEXES = Array.from({ length: 12 }, (_, monthIndex) => monthIndex);

const STEP_MINUTES = 10;
export const STEP_HOURS = STEP_MINUTES / 60;

/** A month is represented by its 15th day, in one fixed year so that stored figures stay comparable. */
const SAMPLE_DAY_OF_MONTH = 15;
const SAMPLE_YEAR = 2026;

export function computeSampleDay(coordinates: Coordinates, monthIndex: number): SolarDay {
  return computeSolarDay(coordinates, Date.UTC(SAMPLE_YEAR, monthIndex, SAMPLE_DAY_OF_MONTH) / MS_PER_DAY);
}

/** Returns the sun at the middle of each 10-minute step of the month's sample day, while it is up. */
export function sampleSun(coordinates: Coordinates, monthIndex: number): SunVector[] {
  const { path, halfDaylightMinutes } = computeSampleDay(coordinates, monthIndex);
  const samples: SunVector[] = [];
  for (let minutes = STEP_MINUTES / 2; minutes < halfDaylightMinutes; minutes += STEP_MINUTES) {
    samples.push(computeSunVector(path, -minutes), computeSunVector(path, minutes));
  }
  return samples;
}

/** The sun's elevation at solar noon on the summer solstice. */
export function computeMidsummerElevationDeg(lat: number): number {
  return ZENITH_DEG - Math.abs(Math.abs(lat) - AXIAL_TILT_DEG);
}

/**
 * Returns the effective hours in one step of full sun, per unit of `SunVector.up`. One effective hour is an
 * hour of the midsummer noon sun at `lat`.
 */
export function computeStepWeight(lat: number): number {
  return STEP_HOURS / Math.sin(toRadians(computeMidsummerElevationDeg(lat)));
}
