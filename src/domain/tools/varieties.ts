import { getOrCompute, groupBy } from '../records/collections';
import type { Planting } from '../records/planting';
import { foldText } from '../text/foldText';

/** Equal for two spellings of a variety that differ only in case, accents or spacing. */
export function getVarietyKey(cropId: string, variety: string | null): string {
  return `${cropId}/${foldText(variety ?? '')}`;
}

/** Groups by `getVarietyKey`, keeping the order of `plantings`. Each spelling's key is computed once. */
export function groupByVariety(plantings: readonly Planting[]): Planting[][] {
  const keysBySpelling = new Map<string, string>();
  const groups = groupBy(plantings, ({ cropId, variety }) =>
    getOrCompute(keysBySpelling, `${cropId}/${variety ?? ''}`, () => getVarietyKey(cropId, variety)),
  );
  return [...groups.values()];
}
