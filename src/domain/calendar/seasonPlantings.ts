import type { DateRange } from '../dates/season';
import type { TaskLookup } from '../plantings/taskIndex';
import { getTaskDate, isDeadlineTask } from '../plantings/taskStatus';
import type { Planting, Task } from '../records/planting';

/** Includes a planting of another season that has work in this one, such as last autumn's garlic. */
export function listSeasonPlantings(
  plantings: readonly Planting[],
  tasksByPlantingId: TaskLookup,
  season: number,
  { startDate, endDate }: DateRange,
): Planting[] {
  function isInSeason(task: Task): boolean {
    return !isDeadlineTask(task) && getTaskDate(task) >= startDate && getTaskDate(task) <= endDate;
  }
  return plantings.filter(
    (planting) => planting.season === season || tasksByPlantingId.get(planting.id)?.some(isInSeason),
  );
}
