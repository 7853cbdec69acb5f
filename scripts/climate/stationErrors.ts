import { mean, median, quantile } from 'simple-statistics';
import type { MonthDay } from '../../src/domain/dates/isoDate';
import { getHemisphere } from '../../src/domain/dates/season';
import { MAX_REGULAR_SEASON_DAYS, type ClimateEstimate } from '../../src/domain/frost/estimateClimate';
import { countDaysTowardSafety } from '../../src/domain/frost/frostRange';
import { countSeasonDays, toDayOffset } from '../../src/domain/frost/frostYear';
import type { FrostKind } from '../../src/domain/records/garden';
import type { Station } from './stations';

/** A safe date is unsafe when the station's own lies more than this far beyond it. */
const UNSAFE_TOLERANCE_DAYS = 7;

export interface StationResult {
  station: Station;
  estimate: ClimateEstimate;
}

/** Days by which each estimated date is safer than the observed one; null when either is missing. */
interface DateErrors {
  springMedian: number | null;
  springSafe: number | null;
  autumnMedian: number | null;
  autumnSafe: number | null;
}

function computeDateErrors(station: Station, estimate: ClimateEstimate): DateErrors {
  const hemisphere = getHemisphere(station.lat);
  function computeError(
    kind: FrostKind,
    observed: MonthDay | null,
    estimated: MonthDay | null,
  ): number | null {
    // The dates of the yearRound pattern refer to -4 C and the stations' to 0 C.
    if (observed === null || estimated === null || estimate.frostPattern === 'yearRound') {
      return null;
    }
    return countDaysTowardSafety(kind, toDayOffset(hemisphere, observed), toDayOffset(hemisphere, estimated));
  }
  return {
    springMedian: computeError('spring', station.spring_p50, estimate.lastSpringMedian),
    springSafe: computeError('spring', station.spring_p90, estimate.lastSpringSafe),
    autumnMedian: computeError('autumn', station.autumn_p50, estimate.firstAutumnMedian),
    autumnSafe: computeError('autumn', station.autumn_p10, estimate.firstAutumnSafe),
  };
}

export function hasRegularFrost({ lat, spring_p50, autumn_p50 }: Station): boolean {
  if (spring_p50 === null || autumn_p50 === null) {
    return false;
  }
  const hemisphere = getHemisphere(lat);
  return (
    countSeasonDays(toDayOffset(hemisphere, spring_p50), toDayOffset(hemisphere, autumn_p50)) <=
    MAX_REGULAR_SEASON_DAYS
  );
}

export interface DateAccuracy {
  stationCount: number;
  meanErrorDays: number;
  medianErrorDays: number;
  p90ErrorDays: number;
  /** Positive on the safe side, as is that of `safeDate`. */
  biasDays: number;
  /** Null when no station has an observed safe date. */
  safeDate: { biasDays: number; unsafePercent: number } | null;
}

function computeSafeDateAccuracy(errorsDays: number[]): DateAccuracy['safeDate'] {
  if (errorsDays.length === 0) {
    return null;
  }
  const unsafeCount = errorsDays.filter((days) => days < -UNSAFE_TOLERANCE_DAYS).length;
  return { biasDays: median(errorsDays), unsafePercent: (100 * unsafeCount) / errorsDays.length };
}

/** Returns null when no station has both an observed and an estimated median date. */
export function computeDateAccuracy(results: StationResult[], kind: FrostKind): DateAccuracy | null {
  const errors = results.map(({ station, estimate }) => computeDateErrors(station, estimate));
  const medianErrors = errors.map((error) => error[`${kind}Median`]).filter((days) => days !== null);
  const safeErrors = errors.map((error) => error[`${kind}Safe`]).filter((days) => days !== null);
  if (medianErrors.length === 0) {
    return null;
  }
  const absoluteErrors = medianErrors.map(Math.abs);
  return {
    stationCount: medianErrors.length,
    meanErrorDays: mean(absoluteErrors),
    medianErrorDays: median(absoluteErrors),
    p90ErrorDays: quantile(absoluteErrors, 0.9),
    biasDays: median(medianErrors),
    safeDate: computeSafeDateAccuracy(safeErrors),
  };
}
