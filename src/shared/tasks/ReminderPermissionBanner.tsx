import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { requestReminderPermission, selectCanRequestReminderPermission } from '../../store/reminderActions';
import { useActionRunner } from '../hooks/useActionRunner';
import { useAppState } from '../hooks/useAppContext';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Renders nothing unless a task exists and notifications are not allowed. */
export function ReminderPermissionBanner() {
  const { t } = useTranslation('reminders');
  const { runAction } = useActionRunner();
  const isVisible = useAppState(
    (state) => state.reminderPermission === 'denied' && state.records.tasks.length > 0,
  );
  const canRequest = useAppState(selectCanRequestReminderPermission);
  if (!isVisible) {
    return null;
  }
  const enableReminders = canRequest ? requestReminderPermission : () => Linking.openSettings();
  return (
    <Notice kind="warning" icon="bell-off-outline" title={t('banner.title')} message={t('banner.message')}>
      <Button
        variant="secondary"
        label={t(canRequest ? 'prompt.allow' : 'banner.openSettings')}
        onPress={() => runAction(enableReminders, t('banner.failed'))}
      />
    </Notice>
  );
}
