import { getHemisphere, type Hemisphere } from '../../src/domain/dates/season';
import type { ClimateHistory } from '../../src/domain/frost/climateHistory';
import { FROST_YEAR_DAY_COUNT } from '../../src/domain/frost/frostYear';
import type { ClimateSource } from '../../src/services/climateSource';
import { respondInMode, type FakeControls, type FakeMode } from './fakeMode';

const NORTHERN_MONTHLY_MEAN_C = [1, 2, 5, 9, 13, 17, 19, 19, 15, 10, 5, 2];
const NORTHERN_MONTHLY_HEAT_DAYS = [0, 0, 0, 0, 0, 2, 4, 3, 0, 0, 0, 0];

const ANNUAL_MEAN_MIN_C = 2;
const SEASONAL_AMPLITUDE_C = 10;
const WARMEST_DAY_OFFSET = 23;
/** The coldest and the warmest year differ by this much. */
const YEAR_SPREAD_C = 6;

function orientMonths(hemisphere: Hemisphere, northernValues: number[]): number[] {
  return hemisphere === 'north'
    ? northernValues
    : [...northernValues.slice(6), ...northernValues.slice(0, 6)];
}

function buildDailyMinima(yearOffsetC: number): number[] {
  return Array.from({ length: FROST_YEAR_DAY_COUNT }, (_, dayOffset) => {
    const angle = (2 * Math.PI * (dayOffset - WARMEST_DAY_OFFSET)) / FROST_YEAR_DAY_COUNT;
    return ANNUAL_MEAN_MIN_C + SEASONAL_AMPLITUDE_C * Math.cos(angle) + yearOffsetC;
  });
}

function buildHistory(hemisphere: Hemisphere, yearCount: number): ClimateHistory {
  return {
    dailyMinC: Array.from({ length: yearCount }, (_, yearIndex) =>
      buildDailyMinima(YEAR_SPREAD_C * ((yearIndex + 0.5) / yearCount - 0.5)),
    ),
    monthlyHeatDays: orientMonths(hemisphere, NORTHERN_MONTHLY_HEAT_DAYS),
    monthlyMeanC: orientMonths(hemisphere, NORTHERN_MONTHLY_MEAN_C),
  };
}

/** Returns one temperate climate with regular frost for every location, half a year apart in the south. */
export function createFakeClimateSource(mode: FakeMode = 'working'): ClimateSource & FakeControls {
  const source: ClimateSource & FakeControls = {
    mode,
    getClimateHistory: (lat, _lon, yearCount) =>
      respondInMode(source.mode, () => buildHistory(getHemisphere(lat), yearCount)),
  };
  return source;
}
