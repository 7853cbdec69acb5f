import type { Task } from '../domain/records/planting';

export type ReminderPermission = 'granted' | 'denied';

export interface DescribedTask extends Task {
  /** The task's line in a notification, such as "Transplant Tomato (Kitchen bed)". */
  description: string;
}

export interface ReminderScheduler {
  /** Replaces every pending notification. */
  scheduleReminders(hour: number, tasks: DescribedTask[]): Promise<void>;
  cancelAllReminders(): Promise<void>;
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToReminderTaps(listener: () => void): () => void;
}
