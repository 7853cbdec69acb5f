import { addDays } from '../dates/isoDate';
import type { DateRange } from '../dates/season';
import type { Planting, Task } from '../records/planting';
import { findStageTask } from './taskDates';
import { getTaskDate, isApplicableTask } from './taskStatus';

export interface PlantingPhase extends DateRange {
  name: 'indoors' | 'growing' | 'harvest';
}

/** In date order, from actual dates where known. Empty without both an outdoor task and a harvest task. */
export function listPlantingPhases(
  harvestWindowDays: Planting['harvestWindowDays'],
  tasks: readonly Task[],
): PlantingPhase[] {
  const indoorTask = findStageTask(tasks, 'indoor');
  const outdoorTask = findStageTask(tasks, 'outdoor');
  const harvestTask = findStageTask(tasks, 'harvest');
  if (!outdoorTask || !harvestTask) {
    return [];
  }
  const outdoorDate = getTaskDate(outdoorTask);
  const harvestDate = getTaskDate(harvestTask);
  const phases: PlantingPhase[] = [
    { name: 'growing', startDate: outdoorDate, endDate: harvestDate },
    { name: 'harvest', startDate: harvestDate, endDate: addDays(harvestDate, harvestWindowDays) },
  ];
  return indoorTask && isApplicableTask(indoorTask, tasks)
    ? [{ name: 'indoors', startDate: getTaskDate(indoorTask), endDate: outdoorDate }, ...phases]
    : phases;
}
