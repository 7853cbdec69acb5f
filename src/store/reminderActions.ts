import type { AppContext, AppState } from './appContext';
import { refillReminders } from './reminderSync';
import { updateSettings } from './settingsActions';

/** iOS shows its dialog once, and lists the app's notifications in its settings only after that. */
export function selectCanRequestReminderPermission({ settings, reminderPermission }: AppState): boolean {
  return reminderPermission === 'denied' && !settings.hasAskedReminderPermission;
}

/** Shows the phone's permission dialog and schedules the reminders if it is accepted. */
export async function requestReminderPermission(context: AppContext): Promise<void> {
  const reminderPermission = await context.services.reminderScheduler.requestPermission();
  context.store.setState({ reminderPermission });
  await updateSettings(context, { hasAskedReminderPermission: true });
  await refillReminders(context);
}
