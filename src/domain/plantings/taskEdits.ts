import { getEarlierDate, getLaterDate, type IsoDate } from '../dates/isoDate';
import type { Task } from '../records/planting';
import {
  getTaskDate,
  getTaskStage,
  isDeadlineTask,
  isOutdoorTask,
  isPendingTask,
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

/** Replaces one of a planting's tasks. A done task skips the pending tasks before it, which no longer apply. */
export function applyTaskEdit(plantingTasks: readonly Task[], editedTask: Task): Task[] {
  return plantingTasks.map((task) => {
    if (task.id === editedTask.id) {
      return editedTask;
    }
    const isSuperseded =
      editedTask.actualDate !== null && isPendingTask(task) && isEarlierStage(task, editedTask);
    return isSuperseded ? { ...task, isSkipped: true } : task;
  });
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

/** The harvest cannot be rescheduled before the outdoor date. An indoor start follows its transplant instead. */
export function getEarliestPlannedDate(task: Task, plantingTasks: readonly Task[], today: IsoDate): IsoDate {
  return plantingTasks
    .filter((other) => isEarlierStage(other, task) && (isOutdoorTask(other) || other.isRescheduled))
    .map(getTaskDate)
    .reduce(getLaterDate, today);
}
