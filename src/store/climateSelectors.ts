import { createSelector } from 'reselect';
import type { GardenClimate } from '../domain/frost/gardenClimate';
import { buildClimateReport } from '../domain/frost/resolveGardenClimate';
import type { AppState } from './appContext';

/** Null until the climate has been fetched. */
export const selectClimateReport = createSelector(
  [
    (state: AppState) => state.records.gardens,
    (state: AppState) => state.records.climateSummaries,
    (state: AppState) => state.records.frostLogs,
  ],
  (gardens, climateSummaries, frostLogs) => buildClimateReport({ gardens, climateSummaries, frostLogs }),
);

/** Null until the climate has been fetched. */
export function selectGardenClimate(state: AppState): GardenClimate | null {
  return selectClimateReport(state)?.climate ?? null;
}
