import { createSelector } from 'reselect';
import type { IsoDate } from '../domain/dates/isoDate';
import { listTasksBetween, type TaskLookup } from '../domain/plantings/taskIndex';
import {
  compareTasks,
  getTaskStatus,
  isDeadlineTask,
  isOpenStatus,
  type TaskStatus,
} from '../domain/plantings/taskStatus';
import type { Planting, Task } from '../domain/records/planting';
import type { AppState } from './appContext';
import {
  selectPlantingDetails,
  selectPlantingsById,
  selectPlantingTasks,
  selectTaskIndex,
  selectTasksByPlantingId,
  type PlantingDetails,
} from './plantingSelectors';

const selectToday = (state: AppState) => state.today;

function createStatusResolver(
  plantingsById: ReadonlyMap<string, Planting>,
  tasksByPlantingId: TaskLookup,
  today: IsoDate,
): (task: Task) => TaskStatus {
  return (task) => {
    const planting = plantingsById.get(task.plantingId);
    const plantingTasks = tasksByPlantingId.get(task.plantingId) ?? [];
    return planting ? getTaskStatus(task, planting, plantingTasks, today) : 'obsolete';
  };
}

const selectStatusResolver = createSelector(
  [selectPlantingsById, selectTasksByPlantingId, selectToday],
  createStatusResolver,
);

export function selectTaskStatus(state: AppState, task: Task): TaskStatus {
  return selectStatusResolver(state)(task);
}

/** The overdue, due and upcoming tasks, in date order. */
export const selectOpenTasks = createSelector(
  [selectTaskIndex, selectStatusResolver],
  (index, getStatus): readonly Task[] =>
    index.outstandingTasks.filter((task) => isOpenStatus(getStatus(task))),
);

export interface TaskCounts {
  /** Planned for today and not done. Excludes the overdue tasks. */
  dueCount: number;
  overdueCount: number;
}

export const selectTaskCounts = createSelector(
  [selectOpenTasks, selectToday],
  (openTasks, today): TaskCounts => {
    const currentTasks = openTasks.filter((task) => task.plannedDate <= today);
    const dueCount = currentTasks.filter((task) => task.plannedDate === today).length;
    return { dueCount, overdueCount: currentTasks.length - dueCount };
  },
);

/** The done, skipped and open tasks whose `getTaskDate` is in the inclusive range, in no particular order. */
export const selectUnsortedTasksInRange = createSelector(
  [
    selectTaskIndex,
    selectStatusResolver,
    (_state: AppState, startDate: IsoDate) => startDate,
    (_state: AppState, _startDate: IsoDate, endDate: IsoDate) => endDate,
  ],
  (index, getStatus, startDate, endDate): readonly Task[] =>
    listTasksBetween(index, startDate, endDate).filter((task) => getStatus(task) !== 'obsolete'),
);

/** The same tasks in date order. */
export const selectTasksInRange = createSelector([selectUnsortedTasksInRange], (tasks): readonly Task[] =>
  [...tasks].sort(compareTasks),
);

/** The planting's earliest open task other than its deadline, or null when it has none. */
export function selectNextTask(state: AppState, plantingId: string): Task | null {
  const openTasks = selectPlantingTasks(state, plantingId).filter(
    (task) => !isDeadlineTask(task) && isOpenStatus(selectTaskStatus(state, task)),
  );
  return openTasks.sort(compareTasks)[0] ?? null;
}

export interface TaskDetails extends PlantingDetails {
  status: TaskStatus;
}

/** Joins one row; subscribe through `useShallow`. Null once the task's planting has been deleted. */
export function selectTaskDetails(state: AppState, task: Task): TaskDetails | null {
  const plantingDetails = selectPlantingDetails(state, task.plantingId);
  return plantingDetails && { ...plantingDetails, status: selectTaskStatus(state, task) };
}
