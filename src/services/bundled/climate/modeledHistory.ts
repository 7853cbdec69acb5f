import { mean, sum } from 'simple-statistics';
import type { Hemisphere } from '../../../domain/dates/season';
import type { ClimateHistory } from '../../../domain/frost/climateHistory';
import { getMonthSpans } from '../../../domain/frost/frostYear';
import type { DailyNormal } from './dailyNormals';
import type { YearNoise } from './weatherNoise';

export function buildModeledHistory(
  hemisphere: Hemisphere,
  normals: DailyNormal[],
  noise: YearNoise[],
): ClimateHistory {
  const months = getMonthSpans(hemisphere).map((span) => normals.slice(span.startOffset, span.endOffset));
  return {
    dailyMinC: noise.map(({ offsetC, dailyAnomalies }) =>
      normals.map(
        (normal, dayOffset) =>
          normal.expectedMinC + offsetC + normal.minDeviationC * (dailyAnomalies[dayOffset] ?? 0),
      ),
    ),
    monthlyHeatDays: months.map((days) => sum(days.map((day) => day.heatProbability))),
    monthlyMeanC: months.map((days) => mean(days.map((day) => day.meanC))),
  };
}
