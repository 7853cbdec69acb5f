import { createSelector } from 'reselect';
import { CROP_CATALOG } from '../domain/crops/cropCatalog';
import { indexById } from '../domain/records/collections';
import type { Crop } from '../domain/records/crop';
import type { AppState } from './appContext';

export function selectCustomCrops(state: AppState): readonly Crop[] {
  return state.records.customCrops;
}

/** The catalogue, then the gardener's own crops. */
export const selectCrops = createSelector([selectCustomCrops], (customCrops): readonly Crop[] => [
  ...CROP_CATALOG,
  ...customCrops,
]);

export const selectCropsById = createSelector([selectCrops], indexById<Crop>);
