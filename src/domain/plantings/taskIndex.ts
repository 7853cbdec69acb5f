import { getYearMonth, type IsoDate } from '../dates/isoDate';
import { getOrCompute, groupBy, insertSorted } from '../records/collections';
import type { Task } from '../records/planting';
import { listRowChanges, type RowChange } from '../records/rowChanges';
import { compareTasks, getTaskDate, isActiveTask } from './taskStatus';

/** A patch costs more per task than a rebuild, which is faster for a bulk change such as a restore. */
const MAX_PATCHED_TASK_COUNT = 200;

type TaskGroups = ReadonlyMap<string, readonly Task[]>;
export type TaskLookup = Pick<TaskGroups, 'get'>;

/** A patch copies only `patchedGroups`, because `builtGroups` has an entry for every planting ever made. */
interface LayeredTaskGroups extends TaskLookup {
  builtGroups: TaskGroups;
  patchedGroups: TaskGroups;
}

/** Lets a selector read the tasks that it needs without a pass over past seasons' tasks. */
export interface TaskIndex {
  tasks: readonly Task[];
  tasksByPlantingId: LayeredTaskGroups;
  /** Keyed by the `YYYY-MM` of `getTaskDate`. */
  tasksByMonth: TaskGroups;
  /** The pending tasks, except the superseded ones, in `compareTasks` order. */
  outstandingTasks: readonly Task[];
}

const getTaskMonth = (task: Task) => getYearMonth(getTaskDate(task));
const getPlantingId = (task: Task) => task.plantingId;

function layerGroups(builtGroups: TaskGroups, patchedGroups: TaskGroups): LayeredTaskGroups {
  return { builtGroups, patchedGroups, get: (key) => patchedGroups.get(key) ?? builtGroups.get(key) };
}

function isOutstandingTask(task: Task, tasksByPlantingId: TaskLookup): boolean {
  return isActiveTask(task, tasksByPlantingId.get(task.plantingId) ?? []);
}

export function buildTaskIndex(tasks: readonly Task[]): TaskIndex {
  const tasksByPlantingId = groupBy(tasks, getPlantingId);
  return {
    tasks,
    tasksByPlantingId: layerGroups(tasksByPlantingId, new Map()),
    tasksByMonth: groupBy(tasks, getTaskMonth),
    outstandingTasks: tasks.filter((task) => isOutstandingTask(task, tasksByPlantingId)).sort(compareTasks),
  };
}

/** Returns only the groups that `changes` touches. A task that stays in its group keeps its position. */
function regroupTasks(
  previous: TaskLookup,
  getKey: (task: Task) => string,
  changes: RowChange<Task>[],
): TaskGroups {
  const groups = new Map<string, Task[]>();
  const getGroupCopy = (task: Task) =>
    getOrCompute(groups, getKey(task), (key) => previous.get(key)?.concat() ?? []);
  for (const { oldRow, newRow } of changes) {
    if (oldRow && newRow && getKey(oldRow) === getKey(newRow)) {
      const group = getGroupCopy(oldRow);
      group[group.indexOf(oldRow)] = newRow;
      continue;
    }
    if (oldRow) {
      const group = getGroupCopy(oldRow);
      group.splice(group.indexOf(oldRow), 1);
    }
    if (newRow) {
      getGroupCopy(newRow).push(newRow);
    }
  }
  return groups;
}

function patchOutstandingTasks(previous: readonly Task[], changedPlantingGroups: TaskGroups): Task[] {
  const outstandingTasks = previous.filter((task) => !changedPlantingGroups.has(task.plantingId));
  for (const task of [...changedPlantingGroups.values()].flat()) {
    if (isOutstandingTask(task, changedPlantingGroups)) {
      insertSorted(outstandingTasks, task, compareTasks);
    }
  }
  return outstandingTasks;
}

/** Returns the index of `tasks`. Only the groups of changed rows are replaced; the others keep their identity. */
export function updateTaskIndex(previous: TaskIndex, tasks: readonly Task[]): TaskIndex {
  if (tasks === previous.tasks) {
    return previous;
  }
  const isResized = Math.abs(tasks.length - previous.tasks.length) > MAX_PATCHED_TASK_COUNT;
  const changes = isResized ? null : listRowChanges(previous.tasks, tasks);
  if (!changes || changes.length > MAX_PATCHED_TASK_COUNT) {
    return buildTaskIndex(tasks);
  }
  const plantingGroups = regroupTasks(previous.tasksByPlantingId, getPlantingId, changes);
  const monthGroups = regroupTasks(previous.tasksByMonth, getTaskMonth, changes);
  const { builtGroups, patchedGroups } = previous.tasksByPlantingId;
  return {
    tasks,
    tasksByPlantingId: layerGroups(builtGroups, new Map([...patchedGroups, ...plantingGroups])),
    tasksByMonth: new Map([...previous.tasksByMonth, ...monthGroups]),
    outstandingTasks: patchOutstandingTasks(previous.outstandingTasks, plantingGroups),
  };
}

/** Returns, in no particular order, the tasks whose `getTaskDate` is in the inclusive range. */
export function listTasksBetween({ tasksByMonth }: TaskIndex, startDate: IsoDate, endDate: IsoDate): Task[] {
  const [startMonth, endMonth] = [getYearMonth(startDate), getYearMonth(endDate)];
  return [...tasksByMonth.keys()]
    .filter((month) => month >= startMonth && month <= endMonth)
    .flatMap((month) => tasksByMonth.get(month) ?? [])
    .filter((task) => {
      const date = getTaskDate(task);
      return date >= startDate && date <= endDate;
    });
}
