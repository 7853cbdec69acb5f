import { groupBy } from '../records/collections';
import type { Task } from '../records/planting';

export interface TaskIndex {
  tasks: readonly Task[];
  tasksByPlantingId: ReadonlyMap<string, readonly Task[]>;
}

export function buildTaskIndex(tasks: readonly Task[]): TaskIndex {
  return { tasks, tasksByPlantingId: groupBy(tasks, (task) => task.plantingId) };
}

/**
 * Returns the index of `tasks`. An update keeps a row's position in its table, so only the groups of
 * updated rows are replaced and the others keep their identity. An insert or a delete rebuilds the index.
 */
export function updateTaskIndex(previous: TaskIndex, tasks: readonly Task[]): TaskIndex {
  if (tasks === previous.tasks) {
    return previous;
  }
  if (tasks.length !== previous.tasks.length) {
    return buildTaskIndex(tasks);
  }
  const tasksByPlantingId = new Map(previous.tasksByPlantingId);
  for (let index = 0; index < tasks.length; index++) {
    const task = tasks[index];
    const previousTask = previous.tasks[index];
    if (!task || task === previousTask) {
      continue;
    }
    if (task.id !== previousTask?.id || task.plantingId !== previousTask.plantingId) {
      return buildTaskIndex(tasks);
    }
    const group = tasksByPlantingId.get(task.plantingId) ?? [];
    tasksByPlantingId.set(
      task.plantingId,
      group.map((member) => (member === previousTask ? task : member)),
    );
  }
  return { tasks, tasksByPlantingId };
}
