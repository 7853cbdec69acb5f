import { buildPlantingDeletion } from '../domain/plantings/deletions';
import type { PlantingDraft } from '../domain/plantings/plantingDraft';
import type { PlantingPlan } from '../domain/plantings/plantingPlan';
import { omitDuplicateDeadlines } from '../domain/plantings/duplicateDeadlines';
import { plantingSchema, type Planting, type Task } from '../domain/records/planting';
import type { AppContext, AppState } from './appContext';
import { commitChanges, type Commit } from './commitChanges';
import { selectPlantingPlan, selectPlantingsById, selectPlantingTasks } from './plantingSelectors';

function getStoredPlanting(state: AppState, plantingId: string): Planting {
  const planting = selectPlantingsById(state).get(plantingId);
  if (!planting) {
    throw new Error(`No planting with id ${plantingId} exists`);
  }
  return planting;
}

function buildSavablePlan(state: AppState, draft: PlantingDraft, plantingId?: string): PlantingPlan {
  const plan = selectPlantingPlan(state, draft, plantingId);
  if (!plan) {
    throw new Error(`Saving a planting requires a climate summary and a crop with id ${draft.cropId}`);
  }
  if (!plan.canSave) {
    throw new RangeError(`Crop ${draft.cropId} has no sowing window left in season ${plan.planting.season}`);
  }
  return { ...plan, planting: plantingSchema.parse(plan.planting) };
}

function listTasksToSave(state: AppState, plans: readonly PlantingPlan[]): Task[] {
  const seasons = new Set(plans.map(({ planting }) => planting.season));
  const plantingIds = new Set(plans.map(({ planting }) => planting.id));
  const storedPlantings = state.records.plantings
    .filter(({ id, season }) => seasons.has(season) || plantingIds.has(id))
    .map((planting) => ({ planting, tasks: selectPlantingTasks(state, planting.id) }));
  return omitDuplicateDeadlines(plans, storedPlantings);
}

/** Saves every draft with its tasks in one transaction. The new records are in `commit.changes.saved`. */
export function createPlantings(context: AppContext, drafts: readonly PlantingDraft[]): Promise<Commit> {
  return commitChanges(context, (state) => {
    const plans = drafts.map((draft) => buildSavablePlan(state, draft));
    return {
      saved: { plantings: plans.map((plan) => plan.planting), tasks: listTasksToSave(state, plans) },
    };
  });
}

/** Replans the planting's tasks and keeps their actual dates and notes. */
export function updatePlanting(
  context: AppContext,
  plantingId: string,
  draft: PlantingDraft,
): Promise<Commit> {
  return commitChanges(context, (state) => {
    const plan = buildSavablePlan(state, draft, getStoredPlanting(state, plantingId).id);
    const tasks = listTasksToSave(state, [plan]);
    const droppedTasks = selectPlantingTasks(state, plantingId).filter(
      (storedTask) => !tasks.some((task) => task.id === storedTask.id),
    );
    return { saved: { plantings: [plan.planting], tasks }, deleted: { tasks: droppedTasks } };
  });
}

function patchPlanting(context: AppContext, plantingId: string, patch: Partial<Planting>): Promise<Commit> {
  return commitChanges(context, (state) => ({
    saved: { plantings: [plantingSchema.parse({ ...getStoredPlanting(state, plantingId), ...patch })] },
  }));
}

export function savePlantingNotes(context: AppContext, plantingId: string, notes: string): Promise<Commit> {
  return patchPlanting(context, plantingId, { notes: notes.trim() });
}

/** Clears the planting from its bed. Its undone tasks stay stored but are no longer due. */
export function finishPlanting(context: AppContext, plantingId: string): Promise<Commit> {
  return patchPlanting(context, plantingId, { finishedDate: context.store.getState().today });
}

export function reopenPlanting(context: AppContext, plantingId: string): Promise<Commit> {
  return patchPlanting(context, plantingId, { finishedDate: null });
}

export function deletePlanting(context: AppContext, plantingId: string): Promise<Commit> {
  return commitChanges(context, (state) => buildPlantingDeletion(state.records, plantingId));
}
