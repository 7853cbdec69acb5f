import { listAllCrops } from '../crops/cropCatalog';
import type { IsoDate } from '../dates/isoDate';
import { getSeasonOfDate } from '../dates/season';
import { resolveGardenClimate } from '../frost/resolveGardenClimate';
import { groupBy, indexById } from '../records/collections';
import type { Task } from '../records/planting';
import type { Records } from '../records/records';
import { isCurrentPlanting } from './plantingStatus';
import { isMovableTask } from './taskDates';
import { moveTasks } from './taskPlan';
import { getTaskStatus, isDeadlineTask, isOpenStatus } from './taskStatus';

/** Returns the current plantings' tasks whose planned date changes under the climate of `records`. */
export function replanTasks(records: Records, today: IsoDate): Task[] {
  const climate = resolveGardenClimate(records);
  if (!climate) {
    return [];
  }
  const currentSeason = getSeasonOfDate(climate.hemisphere, today);
  const cropsById = indexById(listAllCrops(records.customCrops));
  const tasksByPlantingId = groupBy(records.tasks, (task) => task.plantingId);

  return records.plantings.flatMap((planting) => {
    const crop = cropsById.get(planting.cropId);
    const tasks = tasksByPlantingId.get(planting.id) ?? [];
    const hasMovableTask = tasks.some(
      (task) =>
        isMovableTask(task) &&
        !isDeadlineTask(task) &&
        isOpenStatus(getTaskStatus(task, planting, tasks, today)),
    );
    if (
      !crop ||
      !hasMovableTask ||
      !isCurrentPlanting({ planting, tasks, lifecycle: crop.lifecycle, currentSeason, today })
    ) {
      return [];
    }
    return moveTasks({ climate, crop, planting, tasks, today }).filter(
      (task, index) => task !== tasks[index],
    );
  });
}
