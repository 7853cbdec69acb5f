import { createSelector } from 'reselect';
import type { Bed } from '../domain/records/bed';
import { computeOpenSkyHours } from '../domain/sun/effectiveHours';
import { compareLearnedDtms } from '../domain/tools/dtmComparison';
import { checkFit, type FitCheck, type FitQuery } from '../domain/tools/fitCheck';
import { buildLeaderboards } from '../domain/tools/leaderboard';
import { buildBedRotation, listRotationSeasons, type BedRotation } from '../domain/tools/rotationGrid';
import { suggestLadderCrops } from '../domain/tools/successionLadder';
import type { AppState } from './appContext';
import { selectGardenClimate } from './climateSelectors';
import { selectCrops, selectCropsById } from './cropSelectors';
import { selectCurrentSeason, selectGarden } from './gardenSelectors';
import { selectLearnedDtms, selectRotationHistory, selectRotationHistoryByBedId } from './plantingSelectors';

const selectBeds = (state: AppState) => state.records.beds;
const selectPlantings = (state: AppState) => state.records.plantings;

export interface RotationRow extends BedRotation {
  bed: Bed;
}

/** One row a bed, the beds with the most active conflicts first. */
export const selectRotationRows = createSelector(
  [selectBeds, selectRotationHistory, selectRotationHistoryByBedId, selectCurrentSeason],
  (beds, history, historyByBedId, currentSeason): RotationRow[] => {
    const seasons = listRotationSeasons(history, currentSeason);
    return beds
      .map((bed) => ({ bed, ...buildBedRotation(historyByBedId.get(bed.id) ?? [], seasons, currentSeason) }))
      .sort((first, second) => second.activeConflicts.length - first.activeConflicts.length);
  },
);

export const selectRotationConflictCount = createSelector([selectRotationRows], (rows) =>
  rows.reduce((total, row) => total + row.activeConflicts.length, 0),
);

export const selectSuggestedLadderCrops = createSelector([selectCrops, selectPlantings], suggestLadderCrops);

export const selectDtmComparisons = createSelector([selectLearnedDtms, selectCropsById], compareLearnedDtms);

export const selectLeaderboards = createSelector(
  [selectPlantings, (state: AppState) => state.records.tasks, (state: AppState) => state.records.harvests],
  (plantings, tasks, harvests) => buildLeaderboards({ plantings, tasks, harvests }),
);

const selectOpenSkyHours = createSelector([selectGarden], computeOpenSkyHours);

/** Null without climate data. */
export const selectFitCheck = createSelector(
  [
    selectGardenClimate,
    selectBeds,
    selectOpenSkyHours,
    (_state: AppState, query: FitQuery) => query.tagRating,
    (_state: AppState, query: FitQuery) => query.crop,
    (_state: AppState, query: FitQuery) => query.plantingDate,
  ],
  (climate, beds, openSkyHours, tagRating, crop, plantingDate): FitCheck | null =>
    climate && checkFit({ climate, beds, openSkyHours, tagRating, crop, plantingDate }),
);
