import { useTranslation } from 'react-i18next';
import type { IsoDate } from '../../domain/dates/isoDate';
import type { Task } from '../../domain/records/planting';
import { completeTask, reopenTask, rescheduleTask, skipTask } from '../../store/taskActions';
import { formatFullDate } from '../format/dateText';
import { useUndoableAction } from '../hooks/useUndoableAction';

/** Each action shows its result with Undo, or its failure. `title` names the task in the message. */
export function useTaskActions(task: Task, title: string) {
  const { t } = useTranslation('tasks');
  const runUndoable = useUndoableAction();
  return {
    completeTask: () =>
      runUndoable((context) => completeTask(context, task), t('messages.completed', { title })),
    completeTaskOn: (date: IsoDate) =>
      runUndoable(
        (context) => completeTask(context, task, date),
        t('messages.dated', { date: formatFullDate(date) }),
      ),
    rescheduleTask: (date: IsoDate) =>
      runUndoable(
        (context) => rescheduleTask(context, task, date),
        t('messages.rescheduled', { date: formatFullDate(date) }),
      ),
    skipTask: () => runUndoable((context) => skipTask(context, task), t('messages.skipped', { title })),
    reopenTask: () => runUndoable((context) => reopenTask(context, task), t('messages.reopened', { title })),
  };
}
