import type { IsoDate } from '../../../domain/dates/isoDate';
import { hasStarted, type PlantingPlan } from '../../../domain/plantings/plantingPlan';
import { isActiveTask, isDeadlineTask } from '../../../domain/plantings/taskStatus';
import { i18n } from '../../../i18n/i18n';
import { formatTaskDate } from '../../../shared/tasks/taskText';
import { formatTaskKind } from '../../../store/plantingText';

/** The line under the editor's title, which stays in view when the full preview does not. */
export function formatPlanSummary(
  { planting, tasks, windowFit }: PlantingPlan,
  today: IsoDate,
): string | undefined {
  if (windowFit.type !== 'open' && !hasStarted(tasks)) {
    return i18n.t(
      windowFit.type === 'partial' ? 'plantings:window.partialSummary' : 'plantings:window.title',
    );
  }
  const nextTask = tasks.find((task) => isActiveTask(task, tasks) && !isDeadlineTask(task));
  return (
    nextTask &&
    i18n.t('plantings:preview.nextTask', {
      kind: formatTaskKind(nextTask, planting),
      date:
        nextTask.plannedDate === today
          ? i18n.t('tasks:status.today')
          : formatTaskDate(nextTask.plannedDate, today),
    })
  );
}
