import type { IsoDate } from '../domain/dates/isoDate';
import type { Task } from '../domain/records/planting';

export type ReminderPermission = 'granted' | 'denied';

export interface ReminderOptions {
  /** The last day that has had its reminder. It gets no second one. */
  lastReminderDate: IsoDate | null;
  /** Returns the task's line in a notification, such as "Transplant: Tomato (Kitchen bed)". */
  describeTask(task: Task): string;
}

export interface ReminderScheduler {
  /** Replaces every pending notification. Resolves with the time of the first, or null when there is none. */
  scheduleReminders(hour: number, tasks: readonly Task[], options: ReminderOptions): Promise<Date | null>;
  cancelAllReminders(): Promise<void>;
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToReminderTaps(listener: () => void): () => void;
}
