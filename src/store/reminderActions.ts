import type { AppContext, AppState } from './appContext';
import { refillReminders } from './reminderSync';
import { updateSettings } from './settingsActions';

/** True from the first task until the gardener has answered, unless the phone already allows notifications. */
export function selectShouldAskReminderPermission({
  records,
  settings,
  reminderPermission,
}: AppState): boolean {
  return records.tasks.length > 0 && reminderPermission === 'denied' && !settings.hasAskedReminderPermission;
}

/** Shows the phone's permission dialog. The phone answers without one if it was refused before. */
export async function requestReminderPermission(context: AppContext): Promise<void> {
  const reminderPermission = await context.services.reminderScheduler.requestPermission();
  context.store.setState({ reminderPermission });
  await dismissReminderPrompt(context);
  await refillReminders(context);
}

export function dismissReminderPrompt(context: AppContext): Promise<void> {
  return updateSettings(context, { hasAskedReminderPermission: true });
}
