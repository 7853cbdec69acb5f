import {
  createEditDraft,
  createPlantingDraft,
  createRepeatDraft,
} from '../../../domain/plantings/plantingDraft';
import type { PlantingEditorParams } from '../../../shared/navigation/routes';
import type { AppState } from '../../../store/appContext';
import { selectCropsById } from '../../../store/cropSelectors';
import { selectBedsById, selectCurrentSeason } from '../../../store/gardenSelectors';
import { selectDefaultStartMethod, selectPlantingDetails } from '../../../store/plantingSelectors';
import { buildEmptyFormValues, buildFormValues, type PlantingFormValues } from './plantingForm';

/** A choice with one option, such as the garden's only bed, is made for the gardener. */
function getOnlyItem<Item>(items: readonly Item[] = []): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

export function buildInitialFormValues(state: AppState, params: PlantingEditorParams): PlantingFormValues {
  const requestedBed = selectBedsById(state).get(params.bedId ?? '');
  const source = selectPlantingDetails(state, params.plantingId ?? params.repeatPlantingId ?? '');
  if (source && params.plantingId) {
    return buildFormValues(source.crop, createEditDraft(source.planting), state.today);
  }
  if (source) {
    const draft = createRepeatDraft(source.planting, selectCurrentSeason(state));
    return buildFormValues(source.crop, { ...draft, bedId: requestedBed?.id ?? draft.bedId }, state.today);
  }
  const bedId = (requestedBed ?? getOnlyItem(state.records.beds))?.id ?? '';
  const crop = selectCropsById(state).get(params.cropId ?? getOnlyItem(params.cropIds) ?? '');
  if (!crop) {
    return buildEmptyFormValues(bedId, state.today);
  }
  const draft = { ...createPlantingDraft(crop, bedId), startMethod: selectDefaultStartMethod(state, crop) };
  return buildFormValues(crop, draft, state.today);
}
