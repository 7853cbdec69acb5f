import type { Hemisphere } from '../dates/season';
import type { ClimateSummary, FrostKind } from '../records/garden';
import type { Records } from '../records/records';
import { buildFrostBaseline, type FrostBaseline } from './frostBaseline';
import { assessFrostLogs, type AssessedFrostLog } from './frostLogs';
import { computeFrostOutlook, type FrostOutlook } from './frostOutlook';
import { toDayOffset, toMonthDay } from './frostYear';
import type { FrostDates, GardenClimate } from './gardenClimate';

type ClimateRecords = Pick<Records, 'gardens' | 'climateSummaries' | 'frostLogs'>;

/** The garden's climate with the steps that led to it, which the Frost screen explains. */
export interface ClimateReport {
  climate: GardenClimate;
  summary: ClimateSummary;
  baseline: FrostBaseline;
  logs: AssessedFrostLog[];
  outlooks: Record<FrostKind, FrostOutlook>;
}

function combineFrostDates({ spring, autumn }: Record<FrostKind, FrostOutlook>): FrostDates | null {
  if (spring.dates === null || autumn.dates === null) {
    return null;
  }
  return {
    springMedian: spring.dates.median,
    springSafe: spring.dates.safe,
    autumnMedian: autumn.dates.median,
    autumnSafe: autumn.dates.safe,
  };
}

function computeFrostPeriod(
  hemisphere: Hemisphere,
  summary: ClimateSummary,
  logs: AssessedFrostLog[],
): GardenClimate['frostPeriod'] {
  const dayOffsets = [summary.earliestFrost, summary.latestFrost]
    .filter((monthDay) => monthDay !== null)
    .map((monthDay) => toDayOffset(hemisphere, monthDay))
    .concat(logs.map((entry) => entry.dayOffset));
  if (dayOffsets.length === 0) {
    return null;
  }
  return {
    start: toMonthDay(hemisphere, Math.min(...dayOffsets)),
    end: toMonthDay(hemisphere, Math.max(...dayOffsets)),
  };
}

/** Returns null without a garden or a climate summary. */
export function buildClimateReport(records: ClimateRecords): ClimateReport | null {
  const [garden] = records.gardens;
  const [summary] = records.climateSummaries;
  if (!garden || !summary) {
    return null;
  }
  const baseline = buildFrostBaseline(garden, summary);
  const logs = assessFrostLogs(baseline, records.frostLogs);
  const outlooks = {
    spring: computeFrostOutlook(baseline, logs, 'spring'),
    autumn: computeFrostOutlook(baseline, logs, 'autumn'),
  };
  const climate: GardenClimate = {
    hemisphere: baseline.hemisphere,
    frostPattern: baseline.frostPattern,
    frostDates: combineFrostDates(outlooks),
    frostPeriod: computeFrostPeriod(baseline.hemisphere, summary, logs),
    winterMinC: summary.winterMinC,
    monthlyMeanC: summary.monthlyMeanC,
    monthlyMeanMinC: summary.monthlyMeanMinC,
    monthlyHeatDays: summary.monthlyHeatDays,
  };
  return { climate, summary, baseline, logs, outlooks };
}

/** Returns null without a garden or a climate summary. */
export function resolveGardenClimate(records: ClimateRecords): GardenClimate | null {
  return buildClimateReport(records)?.climate ?? null;
}
