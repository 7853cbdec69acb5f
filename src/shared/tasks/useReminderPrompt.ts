import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import type { Commit } from '../../store/commitChanges';
import { requestReminderPermission, selectCanRequestReminderPermission } from '../../store/reminderActions';
import { formatClockTime } from '../format/dateText';
import { useActionRunner } from '../hooks/useActionRunner';
import { useAppContext } from '../hooks/useAppContext';
import { useConfirm } from '../overlays/confirmation';

/** Returns a function that gives the reason for reminders and asks for permission if `commit` saved the first tasks. */
export function useReminderPrompt(): (commit: Commit) => Promise<void> {
  const { t } = useTranslation('reminders');
  const { store } = useAppContext();
  const { runAction } = useActionRunner();
  const confirm = useConfirm();

  return async ({ changes }) => {
    const state = store.getState();
    const hasSavedFirstTasks = changes.saved?.tasks?.length === state.records.tasks.length;
    if (!hasSavedFirstTasks || !selectCanRequestReminderPermission(state)) {
      return;
    }
    const isAccepted = await confirm({
      title: t('prompt.title'),
      message: t('prompt.message', { time: formatClockTime(state.settings.reminderHour * minutesInHour) }),
      confirmLabel: t('prompt.allow'),
      cancelLabel: t('prompt.decline'),
    });
    if (isAccepted) {
      await runAction(requestReminderPermission, t('banner.failed'));
    }
  };
}
