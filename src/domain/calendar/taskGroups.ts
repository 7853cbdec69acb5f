import type { IsoDate } from '../dates/isoDate';
import { getTaskDate, isPendingTask } from '../plantings/taskStatus';
import { groupBy } from '../records/collections';
import type { Task } from '../records/planting';

export interface TaskGroup {
  /** Null for the overdue tasks, which share one group. */
  date: IsoDate | null;
  tasks: readonly Task[];
}

interface TaskGroupInput {
  /** In date order. */
  openTasks: readonly Task[];
  /** The done, skipped and open tasks of `date`. */
  dayTasks: readonly Task[];
  date: IsoDate;
  today: IsoDate;
}

function isOverdueTask(task: Task, today: IsoDate): boolean {
  return isPendingTask(task) && task.plannedDate < today;
}

/**
 * Returns the overdue tasks when `date` is today, then the group of `date` even when it is empty, then one
 * group for each later day that has an open task.
 */
export function groupTasksFromDate({ openTasks, dayTasks, date, today }: TaskGroupInput): TaskGroup[] {
  const overdueTasks = date === today ? openTasks.filter((task) => isOverdueTask(task, today)) : [];
  const laterTasks = openTasks.filter((task) => task.plannedDate > date);
  return [
    ...(overdueTasks.length > 0 ? [{ date: null, tasks: overdueTasks }] : []),
    { date, tasks: dayTasks },
    ...[...groupBy(laterTasks, getTaskDate)].map(([laterDate, tasks]) => ({ date: laterDate, tasks })),
  ];
}
