import type { IsoDate } from '../domain/dates/isoDate';
import { findStageTask } from '../domain/plantings/taskDates';
import { harvestSchema, type Harvest, type Task } from '../domain/records/planting';
import { createRecordId } from '../domain/records/recordId';
import type { AppContext, AppState } from './appContext';
import { commitChanges, type Commit } from './commitChanges';
import { selectHarvestsByPlantingId, selectPlantingTasks } from './plantingSelectors';
import { listEditedTasks } from './taskActions';

/** Without an `id`, a new harvest. A weight is in kilograms. */
export type HarvestDraft = Omit<Harvest, 'id'> & { id?: string };

/**
 * Keeps the `harvestStart` task on the date of the first harvest when `harvest` takes `newDate`, or is
 * deleted when `newDate` is null. An earlier actual date that came from no harvest stays.
 */
function listAffectedTasks(state: AppState, harvest: Harvest, newDate: IsoDate | null): Task[] {
  const task = findStageTask(selectPlantingTasks(state, harvest.plantingId), 'harvest');
  if (!task) {
    return [];
  }
  const storedHarvests = selectHarvestsByPlantingId(state).get(harvest.plantingId) ?? [];
  const isDatedByHarvest = storedHarvests.some(({ date }) => date === task.actualDate);
  const otherDates = storedHarvests.filter(({ id }) => id !== harvest.id).map(({ date }) => date);
  const [actualDate = null] = [...otherDates, newDate, isDatedByHarvest ? null : task.actualDate]
    .filter((date) => date !== null)
    .sort();
  return actualDate === task.actualDate ? [] : listEditedTasks(state, task, { actualDate, isSkipped: false });
}

export function saveHarvest(context: AppContext, draft: HarvestDraft): Promise<Commit> {
  return commitChanges(context, (state) => {
    const harvest = harvestSchema.parse({ ...draft, id: draft.id ?? createRecordId() });
    if (harvest.date > state.today) {
      throw new RangeError(`harvest.date must be ${state.today} or earlier, received ${harvest.date}`);
    }
    return { saved: { harvests: [harvest], tasks: listAffectedTasks(state, harvest, harvest.date) } };
  });
}

export function deleteHarvest(context: AppContext, harvest: Harvest): Promise<Commit> {
  return commitChanges(context, (state) => ({
    saved: { tasks: listAffectedTasks(state, harvest, null) },
    deleted: { harvests: [harvest] },
  }));
}
