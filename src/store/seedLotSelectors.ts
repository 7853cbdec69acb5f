import { createSelector } from 'reselect';
import { groupBy } from '../domain/records/collections';
import type { SeedLot } from '../domain/records/crop';
import type { Planting } from '../domain/records/planting';
import type { AppState } from './appContext';

const NO_PLANTINGS: readonly Planting[] = [];

/** Latest first, so that a new lot appears at the top of the list. */
export const selectSeedLots = createSelector(
  [(state: AppState) => state.records.seedLots],
  (seedLots): readonly SeedLot[] => [...seedLots].reverse(),
);

const selectPlantingsBySeedLotId = createSelector(
  [(state: AppState) => state.records.plantings],
  (plantings) => groupBy(plantings, (planting) => planting.seedLotId),
);

export function selectSeedLotPlantings(state: AppState, seedLotId: string): readonly Planting[] {
  return selectPlantingsBySeedLotId(state).get(seedLotId) ?? NO_PLANTINGS;
}
