import { mean } from 'simple-statistics';
import { groupBy } from '../records/collections';
import { RANGES } from '../records/limits';
import { HARVEST_UNITS, type Harvest, type HarvestUnit, type Planting } from '../records/planting';
import type { Records } from '../records/records';
import { roundToDecimals } from '../units/measures';
import { computeActualDtms, computeMedianDtm } from './learnedDtm';
import { groupByVariety } from './varieties';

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

/** Returns each planting's total in `unit`, for the plantings that have a harvest in it. */
function sumYieldsByPlantingId(harvests: readonly Harvest[], unit: HarvestUnit): Map<string, number> {
  const yields = new Map<string, number>();
  harvests
    .filter((harvest) => harvest.unit === unit)
    .forEach(({ plantingId, quantity }) => yields.set(plantingId, (yields.get(plantingId) ?? 0) + quantity));
  return yields;
}

function buildResult(
  plantings: readonly Planting[],
  yields: ReadonlyMap<string, number>,
  actualDtms: ReadonlyMap<string, number>,
): VarietyResult {
  return {
    variety: plantings[plantings.length - 1].variety,
    yieldPerPlanting: roundToDecimals(
      mean(plantings.map(({ id }) => yields.get(id) ?? 0)),
      YIELD_DECIMAL_COUNT,
    ),
    plantingCount: plantings.length,
    dtm: computeMedianDtm(plantings, actualDtms),
  };
}

function compareResults(first: VarietyResult, second: VarietyResult): number {
  const getSortDtm = ({ dtm }: VarietyResult) => dtm ?? RANGES.dtm.max + 1;
  return second.yieldPerPlanting - first.yieldPerPlanting || getSortDtm(first) - getSortDtm(second);
}

/** Returns one leaderboard for each crop and harvest unit, those with the most varieties first. */
export function buildLeaderboards(records: Pick<Records, 'plantings' | 'tasks' | 'harvests'>): Leaderboard[] {
  const actualDtms = computeActualDtms(records);
  const leaderboards = HARVEST_UNITS.flatMap((unit) => {
    const yields = sumYieldsByPlantingId(records.harvests, unit);
    const varieties = groupByVariety(records.plantings.filter(({ id }) => yields.has(id)));
    return [...groupBy(varieties, (plantings) => plantings[0].cropId)].map(([cropId, cropVarieties]) => ({
      cropId,
      unit,
      results: cropVarieties
        .map((plantings) => buildResult(plantings, yields, actualDtms))
        .sort(compareResults),
    }));
  });
  return leaderboards.sort((first, second) => second.results.length - first.results.length);
}
