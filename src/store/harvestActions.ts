import { findStageTask } from '../domain/plantings/taskDates';
import { harvestSchema, type Harvest } from '../domain/records/planting';
import { createRecordId } from '../domain/records/recordId';
import type { AppContext } from './appContext';
import { commitChanges, type Commit } from './commitChanges';
import { selectPlantingTasks } from './plantingSelectors';
import { listEditedTasks } from './taskActions';

/** Without an `id`, a new harvest. A weight is in kilograms. */
export type HarvestDraft = Omit<Harvest, 'id'> & { id?: string };

/** The planting's first harvest also marks its `harvestStart` task done on that date. */
export function saveHarvest(context: AppContext, draft: HarvestDraft): Promise<Commit> {
  return commitChanges(context, (state) => {
    const harvest = harvestSchema.parse({ ...draft, id: draft.id ?? createRecordId() });
    if (harvest.date > state.today) {
      throw new RangeError(`harvest.date must be ${state.today} or earlier, received ${harvest.date}`);
    }
    const task = findStageTask(selectPlantingTasks(state, harvest.plantingId), 'harvest');
    const isFirstHarvest = task && (task.actualDate === null || harvest.date < task.actualDate);
    const tasks = isFirstHarvest
      ? listEditedTasks(state, task, { actualDate: harvest.date, isSkipped: false })
      : [];
    return { saved: { harvests: [harvest], tasks } };
  });
}

export function deleteHarvest(context: AppContext, harvest: Harvest): Promise<Commit> {
  return commitChanges(context, () => ({ deleted: { harvests: [harvest] } }));
}
