import { countDaysBetween, getYear, type IsoDate } from '../../domain/dates/isoDate';
import type { TaskStatus } from '../../domain/plantings/taskStatus';
import type { Task } from '../../domain/records/planting';
import { i18n } from '../../i18n/i18n';
import { formatDayOrFullDate, formatShortDay } from '../format/dateText';

/** "6 May" in the year of `today`, and "6 May 2028" in any other, with the month abbreviated. */
export function formatTaskDate(date: IsoDate, today: IsoDate): string {
  const day = formatShortDay(date);
  return getYear(date) === getYear(today) ? day : `${day} ${getYear(date)}`;
}

/** "3 days late", "Today", "6 May" or "Done today". */
export function formatTaskStatus(task: Task, status: TaskStatus, today: IsoDate): string {
  if (task.actualDate !== null) {
    return task.actualDate === today
      ? i18n.t('tasks:status.doneToday')
      : i18n.t('tasks:status.doneOn', { date: formatTaskDate(task.actualDate, today) });
  }
  if (status === 'skipped' || status === 'obsolete') {
    return i18n.t(`tasks:status.${status}`);
  }
  const dayCount = countDaysBetween(today, task.plannedDate);
  if (dayCount < 0) {
    return i18n.t('tasks:status.late', { count: -dayCount });
  }
  if (dayCount <= 1) {
    return i18n.t(dayCount === 0 ? 'tasks:status.today' : 'tasks:status.tomorrow');
  }
  return formatTaskDate(task.plannedDate, today);
}

/** "Planned 12 April" */
export function formatPlannedDate(task: Task, today: IsoDate): string {
  return i18n.t('tasks:planned', { date: formatDayOrFullDate(task.plannedDate, today) });
}

/** "2 days early", "On the day" or "3 days late". */
export function formatVariance(plannedDate: IsoDate, actualDate: IsoDate): string {
  const dayCount = countDaysBetween(plannedDate, actualDate);
  if (dayCount === 0) {
    return i18n.t('tasks:variance.onTime');
  }
  return i18n.t(dayCount < 0 ? 'tasks:variance.early' : 'tasks:status.late', { count: Math.abs(dayCount) });
}

/** "Tomorrow" or "In 45 days", for an upcoming task. */
export function formatDaysAhead(task: Task, today: IsoDate): string {
  return i18n.t('tasks:status.ahead', { count: countDaysBetween(today, task.plannedDate) });
}
