import { cumulativeStdNormalProbability, sum } from 'simple-statistics';
import { getHemisphere, type Hemisphere } from '../../../domain/dates/season';
import { HEAT_DAY_C } from '../../../domain/frost/climateHistory';
import { FROST_YEAR_DAY_COUNT } from '../../../domain/frost/frostYear';
import type { RegionalClimate } from './climateTable';
import {
  computeModelFeatures,
  computeModelTerms,
  computeRegionWeight,
  getSeasonalMeans,
  type Region,
  type Site,
} from './modelFeatures';

/** The distribution of one day's temperatures over the years. */
export interface DailyNormal {
  meanC: number;
  expectedMinC: number;
  minDeviationC: number;
  heatProbability: number;
}

/** A region where the model ends the spring frosts too early. */
export interface SpringCorrection extends Region {
  /**
   * Widens the spread of nightly minima at mid-spring, fading to 0 at midwinter and midsummer.
   * Lowering their mean instead would also delay the month in which nights reach 10 C.
   */
  logDeviationOffset: number;
}

/** Mid-July and mid-December, the two months of the table, as day offsets in the frost year. */
const TABLE_DAY_OFFSETS: Record<Hemisphere, { summer: number; winter: number }> = {
  north: { summer: 15, winter: 167 },
  south: { summer: 349, winter: 196 },
};
const DAYS_FROM_SOLSTICE_TO_FROST_YEAR = 10;
const SECOND_HARMONIC_SCALE = 0.1;
/** The standard atmosphere's cooling with height. */
const LAPSE_RATE_C_PER_KM = 6.5;
/** The table holds 1961-1990 means. The model's terms for minima and maxima already include the warming since. */
const WARMING_SINCE_TABLE_C = 0.8;
/** The minima were fitted to frosts alone, and without this bound exceed the daily mean in the tropics. */
const MIN_NIGHT_COOLING_C = 2.5;

/** Returns one normal per day of the frost year. docs/climate-data.md gives the equations. */
export function computeDailyNormals(
  site: Site,
  regional: RegionalClimate,
  corrections: SpringCorrection[],
): DailyNormal[] {
  const features = computeModelFeatures(site, regional);
  const terms = computeModelTerms(features);
  const { summerMeanC, winterMeanC } = getSeasonalMeans(site.lat, regional);
  const tableDays = TABLE_DAY_OFFSETS[getHemisphere(site.lat)];
  const warmestOffset = terms.seasonalLagDays - DAYS_FROM_SOLSTICE_TO_FROST_YEAR;
  const getAngle = (dayOffset: number) => (2 * Math.PI * (dayOffset - warmestOffset)) / FROST_YEAR_DAY_COUNT;
  const summerCosine = Math.cos(getAngle(tableDays.summer));
  const amplitudeC = (summerMeanC - winterMeanC) / (summerCosine - Math.cos(getAngle(tableDays.winter)));
  const lapseC = LAPSE_RATE_C_PER_KM * (features.elevationBelowCellKm - features.elevationAboveCellKm);
  const springLogDeviation = sum(
    corrections.map((region) => region.logDeviationOffset * computeRegionWeight(site, region)),
  );
  const maxDeviationC = Math.exp(terms.logSigmaMax);

  return Array.from({ length: FROST_YEAR_DAY_COUNT }, (_, dayOffset) => {
    const angle = getAngle(dayOffset);
    const winterWeight = (1 - Math.cos(angle)) / 2;
    const summerWeight = 1 - winterWeight;
    const springWeight = Math.max(-Math.sin(angle), 0);
    const cellMeanC = summerMeanC + amplitudeC * (Math.cos(angle) - summerCosine);
    const minOffsetC =
      terms.minOffsetAnnual + winterWeight * terms.minOffsetWinter + summerWeight * terms.minOffsetSummer;
    const secondHarmonic =
      terms.secondHarmonicSine * Math.sin(2 * angle) + terms.secondHarmonicCosine * Math.cos(2 * angle);
    const logMinDeviation =
      terms.logSigmaAnnual +
      winterWeight ** 4 * terms.logSigmaMidwinter +
      winterWeight * terms.logSigmaWinter +
      summerWeight * terms.logSigmaSummer +
      springWeight * springLogDeviation;
    const meanC = cellMeanC + lapseC + WARMING_SINCE_TABLE_C;
    const fittedMinC = cellMeanC + minOffsetC + SECOND_HARMONIC_SCALE * amplitudeC * secondHarmonic;
    return {
      meanC,
      expectedMinC: Math.min(fittedMinC, meanC - MIN_NIGHT_COOLING_C),
      minDeviationC: Math.exp(logMinDeviation),
      heatProbability: cumulativeStdNormalProbability(
        (cellMeanC + terms.maxOffset - HEAT_DAY_C) / maxDeviationC,
      ),
    };
  });
}
