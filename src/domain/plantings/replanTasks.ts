import { CROP_CATALOG } from '../crops/cropCatalog';
import type { IsoDate } from '../dates/isoDate';
import { resolveGardenClimate } from '../frost/resolveGardenClimate';
import { groupBy, indexById } from '../records/collections';
import type { Task } from '../records/planting';
import type { Records } from '../records/records';
import { isMovableTask } from './taskDates';
import { moveTasks } from './taskPlan';
import { isDeadlineTask } from './taskStatus';

/** Returns the undone, unrescheduled tasks whose planned date changes under the climate of `records`. */
export function replanTasks(records: Records, today: IsoDate): Task[] {
  const climate = resolveGardenClimate(records);
  if (!climate) {
    return [];
  }
  const cropsById = indexById([...CROP_CATALOG, ...records.customCrops]);
  const tasksByPlantingId = groupBy(records.tasks, (task) => task.plantingId);

  return records.plantings.flatMap((planting) => {
    const crop = cropsById.get(planting.cropId);
    const tasks = tasksByPlantingId.get(planting.id) ?? [];
    const hasMovableTask = tasks.some((task) => isMovableTask(task) && !isDeadlineTask(task));
    if (!crop || planting.finishedDate !== null || !hasMovableTask) {
      return [];
    }
    return moveTasks({ climate, crop, planting, tasks, today }).filter(
      (task, index) => task !== tasks[index],
    );
  });
}
