import { createSelector } from 'reselect';
import { listAllCrops } from '../domain/crops/cropCatalog';
import { indexById } from '../domain/records/collections';
import type { Crop } from '../domain/records/crop';
import type { AppState } from './appContext';

export function selectCustomCrops(state: AppState): readonly Crop[] {
  return state.records.customCrops;
}

export const selectCrops = createSelector([selectCustomCrops], listAllCrops);

export const selectCropsById = createSelector([selectCrops], indexById<Crop>);
