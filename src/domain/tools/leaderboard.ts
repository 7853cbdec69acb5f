import { mean, median } from 'simple-statistics';
import { computeHarvestTotals } from '../plantings/harvestTotals';
import { groupBy } from '../records/collections';
import { RANGES } from '../records/limits';
import type { HarvestUnit } from '../records/planting';
import type { Records } from '../records/records';
import { roundToDecimals } from '../units/measures';
import { computeActualDtms, getVarietyKey } from './learnedDtm';

/** Yields are compared to the gram, so that floating-point error cannot break a tie. */
const YIELD_DECIMAL_COUNT = 3;

export interface VarietyResult {
  /** As typed on the latest of its plantings. */
  variety: string | null;
  /** The mean over the plantings that have a harvest in the leaderboard's unit. */
  yieldPerPlanting: number;
  plantingCount: number;
  /** The median days from the actual outdoor date to the first harvest; null without an outdoor date. */
  dtm: number | null;
}

export interface Leaderboard {
  cropId: string;
  unit: HarvestUnit;
  /** Highest yield first, then lowest `dtm`. Never empty. */
  results: VarietyResult[];
}

interface YieldSample {
  cropId: string;
  variety: string | null;
  unit: HarvestUnit;
  quantity: number;
  dtm: number | undefined;
}

function buildResult(samples: readonly YieldSample[]): VarietyResult {
  const dtms = samples.flatMap((sample) => sample.dtm ?? []);
  return {
    variety: samples[samples.length - 1].variety,
    yieldPerPlanting: roundToDecimals(mean(samples.map((sample) => sample.quantity)), YIELD_DECIMAL_COUNT),
    plantingCount: samples.length,
    dtm: dtms.length > 0 ? Math.round(median(dtms)) : null,
  };
}

function compareResults(first: VarietyResult, second: VarietyResult): number {
  const getSortDtm = ({ dtm }: VarietyResult) => dtm ?? RANGES.dtm.max + 1;
  return second.yieldPerPlanting - first.yieldPerPlanting || getSortDtm(first) - getSortDtm(second);
}

/** Returns one leaderboard for each crop and harvest unit, those with the most varieties first. */
export function buildLeaderboards(records: Pick<Records, 'plantings' | 'tasks' | 'harvests'>): Leaderboard[] {
  const actualDtms = computeActualDtms(records);
  const harvestsByPlantingId = groupBy(records.harvests, (harvest) => harvest.plantingId);
  const samples = records.plantings.flatMap(({ id, cropId, variety }) =>
    computeHarvestTotals(harvestsByPlantingId.get(id) ?? []).map((total): YieldSample => ({
      ...total,
      cropId,
      variety,
      dtm: actualDtms.get(id),
    })),
  );
  return [...groupBy(samples, ({ cropId, unit }) => `${cropId}/${unit}`).values()]
    .map((cropSamples) => {
      const { cropId, unit } = cropSamples[0];
      const varietySamples = groupBy(cropSamples, ({ variety }) => getVarietyKey(cropId, variety));
      return { cropId, unit, results: [...varietySamples.values()].map(buildResult).sort(compareResults) };
    })
    .sort((first, second) => second.results.length - first.results.length);
}
