import { createSelector } from 'reselect';
import type { PlantingDraft } from '../domain/plantings/plantingDraft';
import { planPlanting, type PlantingPlan } from '../domain/plantings/plantingPlan';
import { isCurrentPlanting } from '../domain/plantings/plantingStatus';
import { isTooLateForSeed } from '../domain/plantings/startMethod';
import {
  buildTaskIndex,
  updateTaskIndex,
  type TaskIndex,
  type TaskLookup,
} from '../domain/plantings/taskIndex';
import type { Bed } from '../domain/records/bed';
import { groupBy, indexById } from '../domain/records/collections';
import type { Crop } from '../domain/records/crop';
import type { Planting, Task } from '../domain/records/planting';
import { buildRotationHistory } from '../domain/tools/rotationGuard';
import { computeLearnedDtms } from '../domain/tools/learnedDtm';
import type { AppState } from './appContext';
import { selectGardenClimate } from './climateSelectors';
import { selectCropsById } from './cropSelectors';
import { selectBedsById, selectCurrentSeason, selectHemisphere } from './gardenSelectors';

const NO_TASKS: readonly Task[] = [];

const selectPlantings = (state: AppState) => state.records.plantings;
const selectHarvests = (state: AppState) => state.records.harvests;

export const selectPlantingsById = createSelector([selectPlantings], indexById<Planting>);

const selectPlantingsByBedId = createSelector([selectPlantings], (plantings) =>
  groupBy(plantings, (planting) => planting.bedId),
);

export const selectHarvestsByPlantingId = createSelector([selectHarvests], (harvests) =>
  groupBy(harvests, (harvest) => harvest.plantingId),
);

let taskIndex = buildTaskIndex(NO_TASKS);

export function selectTaskIndex(state: AppState): TaskIndex {
  taskIndex = updateTaskIndex(taskIndex, state.records.tasks);
  return taskIndex;
}

/** A planting's array keeps its identity while other plantings' tasks are updated. */
export function selectTasksByPlantingId(state: AppState): TaskLookup {
  return selectTaskIndex(state).tasksByPlantingId;
}

/** In insertion order. */
export function selectPlantingTasks(state: AppState, plantingId: string): readonly Task[] {
  return selectTasksByPlantingId(state).get(plantingId) ?? NO_TASKS;
}

export interface BedPlantings {
  /** Planned or in the ground, in insertion order. */
  current: readonly Planting[];
  /** Latest season first. */
  past: readonly Planting[];
}

export const selectBedPlantings = createSelector(
  [
    (state: AppState, bedId: string) => selectPlantingsByBedId(state).get(bedId),
    selectTasksByPlantingId,
    selectCropsById,
    selectCurrentSeason,
    (state: AppState) => state.today,
  ],
  (plantings, tasksByPlantingId, cropsById, currentSeason, today): BedPlantings => {
    const groups = groupBy(plantings ?? [], (planting) =>
      isCurrentPlanting({
        planting,
        tasks: tasksByPlantingId.get(planting.id) ?? [],
        lifecycle: cropsById.get(planting.cropId)?.lifecycle ?? 'annual',
        currentSeason,
        today,
      }),
    );
    const past = (groups.get(false) ?? []).sort((first, second) => second.season - first.season);
    return { current: groups.get(true) ?? [], past };
  },
);

export interface PlantingDetails {
  planting: Planting;
  crop: Crop;
  bed: Bed;
}

/** Joins one row; subscribe through `useShallow`. Null once the planting has been deleted. */
export function selectPlantingDetails(state: AppState, plantingId: string): PlantingDetails | null {
  const planting = selectPlantingsById(state).get(plantingId);
  const crop = planting && selectCropsById(state).get(planting.cropId);
  const bed = planting && selectBedsById(state).get(planting.bedId);
  return planting && crop && bed ? { planting, crop, bed } : null;
}

/** Returns what saving `draft` would write, as an edit when `plantingId` is given. Null without a climate or crop. */
export function selectPlantingPlan(
  state: AppState,
  draft: PlantingDraft,
  plantingId?: string,
): PlantingPlan | null {
  const climate = selectGardenClimate(state);
  const crop = selectCropsById(state).get(draft.cropId);
  const planting = selectPlantingsById(state).get(plantingId ?? '');
  const existing = planting && { planting, tasks: selectPlantingTasks(state, planting.id) };
  return climate && crop ? planPlanting({ climate, crop, draft, today: state.today, existing }) : null;
}

/** Agrees with the method that Sow now offers for the crop. */
export function selectDefaultStartMethod(state: AppState, crop: Crop): Planting['startMethod'] {
  const climate = selectGardenClimate(state);
  return climate && isTooLateForSeed(climate, crop, state.today) ? 'boughtPlants' : 'seed';
}

export const selectRotationHistory = createSelector(
  [selectPlantings, selectCropsById, selectHemisphere, selectCurrentSeason],
  buildRotationHistory,
);

export const selectLearnedDtms = createSelector(
  [selectPlantings, (state: AppState) => state.records.tasks, selectHarvests, selectCropsById],
  (plantings, tasks, harvests, cropsById) => computeLearnedDtms({ plantings, tasks, harvests }, cropsById),
);

/** Reads only the records of `cropId`, so that a save in the planting editor does not time every crop. */
export const selectCropLearnedDtms = createSelector(
  [
    selectPlantings,
    selectTasksByPlantingId,
    selectHarvestsByPlantingId,
    selectCropsById,
    (_state: AppState, cropId: string) => cropId,
  ],
  (allPlantings, tasksByPlantingId, harvestsByPlantingId, cropsById, cropId) => {
    const plantings = allPlantings.filter((planting) => planting.cropId === cropId);
    const tasks = plantings.flatMap(({ id }) => tasksByPlantingId.get(id) ?? []);
    const harvests = plantings.flatMap(({ id }) => harvestsByPlantingId.get(id) ?? []);
    return computeLearnedDtms({ plantings, tasks, harvests }, cropsById);
  },
);

export const selectRotationHistoryByBedId = createSelector([selectRotationHistory], (history) =>
  groupBy(history, (entry) => entry.bedId),
);
