import { getEarlierDate, getLaterDate, type IsoDate } from '../dates/isoDate';
import type { Task } from '../records/planting';
import {
  getTaskDate,
  getTaskStage,
  isApplicableTask,
  isDeadlineTask,
  isOutdoorTask,
  isSupersededTask,
  TASK_STAGES,
} from './taskStatus';

/** Deadlines are outside the order in which a planting's work is done. */
function isEarlierStage(first: Task, second: Task): boolean {
  return (
    !isDeadlineTask(first) &&
    !isDeadlineTask(second) &&
    TASK_STAGES.indexOf(getTaskStage(first)) < TASK_STAGES.indexOf(getTaskStage(second))
  );
}

export interface DateBounds {
  minDate?: IsoDate;
  maxDate?: IsoDate;
}

/** An actual date is not in the future, and keeps the planting's done tasks in order. */
export function getActualDateBounds(task: Task, plantingTasks: readonly Task[], today: IsoDate): DateBounds {
  const doneTasks = plantingTasks.filter((other) => other.actualDate !== null);
  const earlierDates = doneTasks.filter((other) => isEarlierStage(other, task)).map(getTaskDate);
  const laterDates = doneTasks.filter((other) => isEarlierStage(task, other)).map(getTaskDate);
  const maxDate = laterDates.reduce(getEarlierDate, today);
  return {
    minDate: earlierDates.length > 0 ? getEarlierDate(earlierDates.reduce(getLaterDate), maxDate) : undefined,
    maxDate,
  };
}

/**
 * A planned date is not in the past, and keeps its order with the outdoor date before it and with the dates
 * that the gardener has chosen. The other tasks follow it. Returns null when no date is valid.
 */
export function getPlannedDateBounds(
  task: Task,
  plantingTasks: readonly Task[],
  today: IsoDate,
): DateBounds | null {
  const tasks = plantingTasks.filter((other) => isApplicableTask(other, plantingTasks));
  const minDate = tasks
    .filter((other) => isEarlierStage(other, task) && (isOutdoorTask(other) || other.isRescheduled))
    .map(getTaskDate)
    .reduce(getLaterDate, today);
  const maxDate = tasks
    .filter((other) => isEarlierStage(task, other) && other.isRescheduled)
    .map(getTaskDate)
    .sort()
    .at(0);
  const isEmptyRange = maxDate !== undefined && maxDate < minDate;
  return isEmptyRange || isSupersededTask(task, plantingTasks) ? null : { minDate, maxDate };
}

export function isWithinBounds(date: IsoDate, { minDate = date, maxDate = date }: DateBounds): boolean {
  return date >= minDate && date <= maxDate;
}
