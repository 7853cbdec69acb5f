import { createSelector } from 'reselect';
import { assessCropFit, type CropFit, type SowingContext } from '../domain/sowing/cropOutlook';
import { buildSowNowPlan, type SowNowFilter, type SowNowPlan } from '../domain/sowing/sowNow';
import type { AppState } from './appContext';
import { selectGardenClimate } from './climateSelectors';
import { selectCrops } from './cropSelectors';
import { selectBedsById, selectCurrentSeason } from './gardenSelectors';

/** Null without climate data, as are the selectors below. */
export const selectSowingContext = createSelector(
  [selectGardenClimate, selectCurrentSeason],
  (climate, season): SowingContext | null => climate && { climate, season },
);

/** Every crop's fit for one bed, in catalogue order. */
export const selectBedCropFits = createSelector(
  [selectSowingContext, selectCrops, (state: AppState, bedId: string) => selectBedsById(state).get(bedId)],
  (context, crops, bed): CropFit[] | null =>
    context && bed ? crops.map((crop) => assessCropFit(context, crop, bed)) : null,
);

export const selectSowNowPlan = createSelector(
  [
    selectSowingContext,
    selectCrops,
    (state: AppState) => state.records.beds,
    (state: AppState) => state.today,
    (_state: AppState, filter: SowNowFilter) => filter,
  ],
  (context, crops, beds, today, filter): SowNowPlan | null =>
    context && buildSowNowPlan(context, crops, beds, today, filter),
);
