import type { MonthDay } from '../dates/isoDate';
import type { FrostKind } from '../records/garden';
import { DEFAULT_SAFE_GAP_DAYS, type FrostBaseline } from './frostBaseline';
import type { AssessedFrostLog } from './frostLogs';
import { computeFrostRange, countDaysTowardSafety, SAFE_DIRECTION, type FrostRange } from './frostRange';
import { toMonthDay } from './frostYear';

/** From this many logged seasons on, the baseline has no weight. */
export const FULL_WEIGHT_SEASON_COUNT = 3;

export interface OutlookDates {
  median: MonthDay;
  safe: MonthDay;
}

/** One kind of frost after the logs are blended in. */
export interface FrostOutlook {
  /** Null where frost is rare and too few seasons are logged. */
  dates: OutlookDates | null;
  loggedSeasonCount: number;
}

/** A few logs understate the spread, so the gap to the safe date is at least the baseline's. */
function computeLoggedRange(
  kind: FrostKind,
  dayOffsets: number[],
  baselineRange: FrostRange | null,
): FrostRange {
  const { median, safe } = computeFrostRange(kind, dayOffsets);
  const gapDays = Math.max(
    DEFAULT_SAFE_GAP_DAYS,
    baselineRange ? countDaysTowardSafety(kind, baselineRange.median, baselineRange.safe) : 0,
    countDaysTowardSafety(kind, median, safe),
  );
  return { median, safe: median + gapDays * SAFE_DIRECTION[kind] };
}

function blendRange(
  kind: FrostKind,
  dayOffsets: number[],
  baselineRange: FrostRange | null,
): FrostRange | null {
  if (dayOffsets.length === 0) {
    return baselineRange;
  }
  const loggedRange = computeLoggedRange(kind, dayOffsets, baselineRange);
  if (dayOffsets.length >= FULL_WEIGHT_SEASON_COUNT) {
    return loggedRange;
  }
  const loggedWeight = dayOffsets.length / FULL_WEIGHT_SEASON_COUNT;
  return (
    baselineRange && {
      median: loggedWeight * loggedRange.median + (1 - loggedWeight) * baselineRange.median,
      safe: loggedWeight * loggedRange.safe + (1 - loggedWeight) * baselineRange.safe,
    }
  );
}

export function computeFrostOutlook(
  baseline: FrostBaseline,
  logs: AssessedFrostLog[],
  kind: FrostKind,
): FrostOutlook {
  const { hemisphere, ranges } = baseline;
  const dayOffsets = logs
    .filter(({ log, status }) => log.kind === kind && status === 'counted')
    .map(({ dayOffset }) => dayOffset);
  const range = blendRange(kind, dayOffsets, ranges[kind]);
  return {
    dates: range && {
      median: toMonthDay(hemisphere, range.median),
      safe: toMonthDay(hemisphere, range.safe),
    },
    loggedSeasonCount: dayOffsets.length,
  };
}

/** How far the logs have replaced the baseline, over both kinds of frost. */
export function getLoggingStage({
  spring,
  autumn,
}: Record<FrostKind, FrostOutlook>): 'none' | 'partial' | 'complete' {
  if (Math.min(spring.loggedSeasonCount, autumn.loggedSeasonCount) >= FULL_WEIGHT_SEASON_COUNT) {
    return 'complete';
  }
  return spring.loggedSeasonCount + autumn.loggedSeasonCount > 0 ? 'partial' : 'none';
}
