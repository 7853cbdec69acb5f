import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { isDeadlineTask, isDoneOutdoorTask } from '../../../domain/plantings/taskStatus';
import { TASK_KINDS } from '../../../domain/records/planting';
import { useAppState } from '../../../shared/hooks/useAppContext';
import {
  selectHarvestsByPlantingId,
  selectPlantingDetails,
  selectPlantingTasks,
} from '../../../store/plantingSelectors';

/** A planting with its tasks in stage order and its harvests, latest first. */
export function usePlantingRecord(plantingId: string) {
  const details = useAppState(useShallow((state) => selectPlantingDetails(state, plantingId)));
  const storedTasks = useAppState((state) => selectPlantingTasks(state, plantingId));
  const storedHarvests = useAppState((state) => selectHarvestsByPlantingId(state).get(plantingId));
  const outdoorDate = storedTasks.find(isDoneOutdoorTask)?.actualDate ?? undefined;

  // An undone deadline is hidden once the outdoor task is done.
  const tasks = storedTasks
    .filter((task) => !(isDeadlineTask(task) && task.actualDate === null && outdoorDate))
    .sort((first, second) => TASK_KINDS.indexOf(first.kind) - TASK_KINDS.indexOf(second.kind));
  const harvests = useMemo(
    () =>
      [...(storedHarvests ?? [])].sort((first, second) => first.date.localeCompare(second.date)).reverse(),
    [storedHarvests],
  );
  return { details, tasks, harvests, outdoorDate };
}
