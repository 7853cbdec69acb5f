import type { Planting, Task } from '../records/planting';
import { getVarietyKey } from '../tools/varieties';
import { isActiveTask, isDeadlineTask } from './taskStatus';

interface PlantingWithTasks {
  planting: Planting;
  tasks: readonly Task[];
}

function getDeadlineKey({ bedId, cropId, variety }: Planting, deadline: Task): string {
  return `${bedId}/${getVarietyKey(cropId, variety)}/${deadline.plannedDate}`;
}

/**
 * Returns the tasks of `plans` without the new deadlines that another sowing of the same variety in the same
 * bed has on that date. Among `plans` the last keeps the deadline, because it goes outside last.
 */
export function omitDuplicateDeadlines(
  plans: readonly PlantingWithTasks[],
  storedPlantings: readonly PlantingWithTasks[],
): Task[] {
  const storedDeadlines = storedPlantings.flatMap(({ planting, tasks }) =>
    tasks.filter(isDeadlineTask).map((task) => ({ planting, task, isActive: isActiveTask(task, tasks) })),
  );
  const storedTaskIds = new Set(storedDeadlines.map(({ task }) => task.id));

  // A later entry replaces an earlier one with the same key, so a stored deadline has precedence.
  const keptTaskIdsByKey = new Map<string, string>();
  for (const { planting, tasks } of plans) {
    tasks
      .filter(isDeadlineTask)
      .forEach((task) => keptTaskIdsByKey.set(getDeadlineKey(planting, task), task.id));
  }
  for (const { planting, task, isActive } of storedDeadlines) {
    if (isActive && planting.finishedDate === null) {
      keptTaskIdsByKey.set(getDeadlineKey(planting, task), task.id);
    }
  }

  const keptTaskIds = new Set([...storedTaskIds, ...keptTaskIdsByKey.values()]);
  return plans.flatMap(({ tasks }) =>
    tasks.filter((task) => !isDeadlineTask(task) || keptTaskIds.has(task.id)),
  );
}
