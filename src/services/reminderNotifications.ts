import { toIsoDate, type IsoDate } from '../domain/dates/isoDate';
import { getOrCompute, indexById } from '../domain/records/collections';
import type { Task } from '../domain/records/planting';
import { buildReminderPlan } from '../domain/reminders/reminderPlan';
import { i18n } from '../i18n/i18n';
import type { ReminderOptions } from './reminderScheduler';

/** More lines than an expanded notification shows on either platform. */
const MAX_LISTED_TASK_COUNT = 20;

export interface ReminderNotification {
  date: IsoDate;
  fireAt: Date;
  title: string;
  /** Plain text, one line a task. */
  lines: string[];
  taskIds: string[];
}

/**
 * Yields the notifications that every `ReminderScheduler` registers, nearest first. Each text is built on
 * demand, so a scheduler that awaits each registration never builds them all in one task.
 */
export function* generateReminderNotifications(
  hour: number,
  tasks: readonly Task[],
  { lastReminderDate, describeTask }: ReminderOptions,
  now: Date,
): Generator<ReminderNotification> {
  const tasksById = indexById(tasks);
  // An overdue task is listed on every day of the plan, so its line is built once.
  const overdueLines = new Map<Task, string>();

  function buildLine(task: Task, date: IsoDate): string {
    if (task.plannedDate === date) {
      return describeTask(task);
    }
    return getOrCompute(overdueLines, task, () =>
      i18n.t('reminders:overdueLine', { task: describeTask(task) }),
    );
  }

  const plan = buildReminderPlan({ tasks, reminderHour: hour, now, lastReminderDate });
  for (const { fireAt, taskIds } of plan) {
    const date = toIsoDate(fireAt);
    const listedTasks = taskIds.slice(0, MAX_LISTED_TASK_COUNT).flatMap((id) => tasksById.get(id) ?? []);
    const lines = listedTasks.map((task) => buildLine(task, date));
    if (taskIds.length > lines.length) {
      lines.push(i18n.t('reminders:moreTasks', { count: taskIds.length - lines.length }));
    }
    yield { date, fireAt, title: i18n.t('reminders:title', { count: taskIds.length }), lines, taskIds };
  }
}
