import type { IsoDate } from '../dates/isoDate';
import { groupBy } from '../records/collections';
import type { Task } from '../records/planting';
import { getTaskDate, isDeadlineTask, isPendingTask } from './taskStatus';

/** Each patch copies its groups, so a rebuild is faster for a bulk change such as a restore. */
const MAX_PATCHED_TASK_COUNT = 32;

type TaskGroups = ReadonlyMap<string, readonly Task[]>;

/** Lets a selector read the tasks that it needs without a pass over past seasons' tasks. */
export interface TaskIndex {
  tasks: readonly Task[];
  tasksByPlantingId: TaskGroups;
  /** Keyed by the `YYYY-MM` of `getTaskDate`. */
  tasksByMonth: TaskGroups;
  /** The pending tasks other than deadlines, which stay pending for ever once they have passed. */
  outstandingTasks: readonly Task[];
}

const getMonthKey = (date: IsoDate) => date.slice(0, 'YYYY-MM'.length);
const getTaskMonthKey = (task: Task) => getMonthKey(getTaskDate(task));
const getPlantingId = (task: Task) => task.plantingId;
const isOutstandingTask = (task: Task) => isPendingTask(task) && !isDeadlineTask(task);

export function buildTaskIndex(tasks: readonly Task[]): TaskIndex {
  return {
    tasks,
    tasksByPlantingId: groupBy(tasks, getPlantingId),
    tasksByMonth: groupBy(tasks, getTaskMonthKey),
    outstandingTasks: tasks.filter(isOutstandingTask),
  };
}

function regroupTasks(
  previous: TaskGroups,
  getKey: (task: Task) => string,
  replacements: Map<Task, Task>,
): TaskGroups {
  const groups = new Map(previous);
  for (const [oldTask, newTask] of replacements) {
    const [oldKey, newKey] = [getKey(oldTask), getKey(newTask)];
    const oldGroup = [...(groups.get(oldKey) ?? [])];
    oldGroup.splice(oldGroup.indexOf(oldTask), 1, ...(oldKey === newKey ? [newTask] : []));
    groups.set(oldKey, oldGroup);
    if (oldKey !== newKey) {
      groups.set(newKey, [...(groups.get(newKey) ?? []), newTask]);
    }
  }
  return groups;
}

/**
 * Returns the index of `tasks`. An update keeps a row's position in its table, so only the groups of
 * updated rows are replaced and the others keep their identity. An insert or a delete rebuilds the index.
 */
export function updateTaskIndex(previous: TaskIndex, tasks: readonly Task[]): TaskIndex {
  const previousTasks = previous.tasks;
  if (tasks === previousTasks) {
    return previous;
  }
  if (tasks.length !== previousTasks.length) {
    return buildTaskIndex(tasks);
  }
  const replacements = new Map<Task, Task>();
  for (let index = 0; index < tasks.length; index++) {
    if (tasks[index] !== previousTasks[index]) {
      if (tasks[index].id !== previousTasks[index].id || replacements.size === MAX_PATCHED_TASK_COUNT) {
        return buildTaskIndex(tasks);
      }
      replacements.set(previousTasks[index], tasks[index]);
    }
  }
  return {
    tasks,
    tasksByPlantingId: regroupTasks(previous.tasksByPlantingId, getPlantingId, replacements),
    tasksByMonth: regroupTasks(previous.tasksByMonth, getTaskMonthKey, replacements),
    outstandingTasks: previous.outstandingTasks
      .filter((task) => !replacements.has(task))
      .concat([...replacements.values()].filter(isOutstandingTask)),
  };
}

/** Returns, in no particular order, the tasks whose `getTaskDate` is in the inclusive range. */
export function listTasksBetween({ tasksByMonth }: TaskIndex, startDate: IsoDate, endDate?: IsoDate): Task[] {
  const isInRange = (value: string, start: string, end?: string) => value >= start && (!end || value <= end);
  return [...tasksByMonth]
    .filter(([month]) => isInRange(month, getMonthKey(startDate), endDate && getMonthKey(endDate)))
    .flatMap(([, tasks]) => tasks.filter((task) => isInRange(getTaskDate(task), startDate, endDate)));
}
