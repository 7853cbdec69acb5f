import { median } from 'simple-statistics';
import { groupBy } from '../../src/domain/records/collections';
import { FROST_KINDS } from '../../src/domain/records/garden';
import { computeDateAccuracy, hasRegularFrost, type DateAccuracy, type StationResult } from './stationErrors';
import { getRegionName, isCalibrationStation } from './stations';

const MAX_MEDIAN_ERROR_DAYS = 7.5;
const MAX_P90_ERROR_DAYS = 22;
const MAX_UNSAFE_PERCENT = 18;

function formatDateAccuracy(accuracy: DateAccuracy | null): string {
  if (accuracy === null) {
    return '-';
  }
  const days = [accuracy.medianErrorDays, accuracy.p90ErrorDays, accuracy.biasDays].map((value) =>
    value.toFixed(1),
  );
  const unsafeShare = accuracy.safeDate ? `${accuracy.safeDate.unsafePercent.toFixed(0)}%` : '-';
  return [...days, unsafeShare].join(' / ');
}

function formatMedianError(pairs: [observed: number | null, estimated: number][]): string {
  const errors = pairs.flatMap(([observed, estimated]) =>
    observed === null ? [] : [Math.abs(estimated - observed)],
  );
  return errors.length === 0 ? '-' : median(errors).toFixed(1);
}

function buildReportRow(results: StationResult[]) {
  const spring = computeDateAccuracy(results, 'spring');
  return {
    stations: results.length,
    dated: spring?.stationCount ?? 0,
    spring: formatDateAccuracy(spring),
    autumn: formatDateAccuracy(computeDateAccuracy(results, 'autumn')),
    calledRare: results.filter(
      ({ station, estimate }) => hasRegularFrost(station) && estimate.frostPattern === 'rare',
    ).length,
    winterMinC: formatMedianError(
      results.map(({ station, estimate }) => [station.winter_min_c, estimate.winterMinC]),
    ),
    heatDays: formatMedianError(
      results.map(({ station, estimate }) => [station.heat_days, estimate.heatDays]),
    ),
  };
}

/** Returns the stations that the calibration does not use, then all stations. */
export function getReportGroups(results: StationResult[]): [name: string, results: StationResult[]][] {
  return [
    ['Held-out half', results.filter(({ station }) => !isCalibrationStation(station))],
    ['All stations', results],
  ];
}

export function printErrorTable(groupName: string, results: StationResult[]): void {
  const regions = [...groupBy(results, ({ station }) => getRegionName(station))].sort(([first], [second]) =>
    first.localeCompare(second),
  );
  console.log(
    `\n${groupName}. Dates: median error / 90th percentile / bias toward safety in days / unsafe share`,
  );
  console.table({
    World: buildReportRow(results),
    ...Object.fromEntries(regions.map(([name, regionResults]) => [name, buildReportRow(regionResults)])),
  });
}

/** Returns one message per missed threshold. */
export function findMissedThresholds(groupName: string, results: StationResult[]): string[] {
  return FROST_KINDS.flatMap((kind) => {
    const accuracy = computeDateAccuracy(results, kind);
    if (accuracy === null) {
      return [];
    }
    const checks = [
      { name: 'medianErrorDays', value: accuracy.medianErrorDays, limit: MAX_MEDIAN_ERROR_DAYS },
      { name: 'p90ErrorDays', value: accuracy.p90ErrorDays, limit: MAX_P90_ERROR_DAYS },
      { name: 'unsafePercent', value: accuracy.safeDate?.unsafePercent ?? 0, limit: MAX_UNSAFE_PERCENT },
    ];
    return checks
      .filter(({ value, limit }) => value > limit)
      .map(
        ({ name, value, limit }) => `${groupName}: ${kind} ${name} is ${value.toFixed(1)}, limit ${limit}`,
      );
  });
}
