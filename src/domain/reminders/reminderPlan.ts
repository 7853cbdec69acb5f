import { setHours } from 'date-fns/setHours';
import { addDays, getLaterDate, parseIsoDate, subtractDays, toIsoDate, type IsoDate } from '../dates/isoDate';
import { compareTasks, isActiveTask, isDeadlineTask, type SchedulableTask } from '../plantings/taskStatus';
import { groupBy } from '../records/collections';
import { RANGES } from '../records/limits';

/** Android allows 50 pending notifications and iOS 64. */
const MAX_REMINDER_COUNT = 48;

export interface ReminderPlanInput {
  tasks: readonly SchedulableTask[];
  reminderHour: number;
  now: Date;
  /** The last day that has had its reminder. The plan starts after it. */
  lastReminderDate?: IsoDate | null;
}

export interface PlannedReminder {
  fireAt: Date;
  /** The tasks planned for that day, then the overdue ones, oldest first. */
  taskIds: string[];
}

/** An hour that a daylight-saving change skips resolves to the next hour. */
function getFireTime(date: IsoDate, hour: number): Date {
  return setHours(parseIsoDate(date), hour);
}

function getFirstAvailableDate({ reminderHour, now, lastReminderDate }: ReminderPlanInput): IsoDate {
  const today = toIsoDate(now);
  const isTodayAvailable = lastReminderDate !== today && getFireTime(today, reminderHour) > now;
  return isTodayAvailable ? today : addDays(today, 1);
}

/** Returns, in date order, the tasks that can be due on `firstDate` or later. */
function listRemindableTasks(tasks: readonly SchedulableTask[], firstDate: IsoDate): SchedulableTask[] {
  const tasksByPlantingId = groupBy(tasks, (task) => task.plantingId);
  return tasks
    .filter((task) => isActiveTask(task, tasksByPlantingId.get(task.plantingId) ?? []))
    .filter((task) => !isDeadlineTask(task) || task.plannedDate >= firstDate)
    .sort(compareTasks);
}

/** Plans one reminder for each of the next days with a due or overdue task, at the local wall-clock hour. */
export function buildReminderPlan(input: ReminderPlanInput): PlannedReminder[] {
  const { reminderHour } = input;
  const { min, max } = RANGES.reminderHour;
  if (!Number.isInteger(reminderHour) || reminderHour < min || reminderHour > max) {
    throw new RangeError(`reminderHour must be an integer from ${min} to ${max}, received ${reminderHour}`);
  }

  let date = getFirstAvailableDate(input);
  const tasks = listRemindableTasks(input.tasks, date);
  const plan: PlannedReminder[] = [];
  const overdueTaskIds: string[] = [];
  let taskIndex = 0;

  while (plan.length < MAX_REMINDER_COUNT) {
    if (overdueTaskIds.length === 0) {
      const nextTask = tasks[taskIndex];
      if (!nextTask) {
        break;
      }
      date = getLaterDate(date, nextTask.plannedDate);
    }
    const dueTasks: SchedulableTask[] = [];
    for (let task = tasks[taskIndex]; task && task.plannedDate <= date; task = tasks[++taskIndex]) {
      if (task.plannedDate === date) {
        dueTasks.push(task);
      } else {
        overdueTaskIds.push(task.id);
      }
    }
    const taskIds = dueTasks.map((task) => task.id).concat(overdueTaskIds);
    plan.push({ fireAt: getFireTime(date, reminderHour), taskIds });
    dueTasks.filter((task) => !isDeadlineTask(task)).forEach((task) => overdueTaskIds.push(task.id));
    date = addDays(date, 1);
  }
  return plan;
}

/**
 * Returns the last day on which a plan fired, or null when its first reminder, `firstFireAt`, is still
 * pending. An undone task is repeated daily, so the plan has fired at that hour on every day since.
 */
export function findLastFiredDate(firstFireAt: Date, now: Date): IsoDate | null {
  if (firstFireAt > now) {
    return null;
  }
  const today = toIsoDate(now);
  return getFireTime(today, firstFireAt.getHours()) <= now ? today : subtractDays(today, 1);
}
