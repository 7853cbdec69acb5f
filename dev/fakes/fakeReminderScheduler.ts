import type { Clock } from '../../src/services/clock';
import {
  generateReminderNotifications,
  type ReminderNotification,
} from '../../src/services/reminderNotifications';
import type { ReminderPermission, ReminderScheduler } from '../../src/services/reminderScheduler';
import { respondInMode, type FakeControls, type FakeMode } from './fakeMode';

export interface FakeReminderScheduler extends ReminderScheduler, FakeControls {
  /** The current permission. In `refusing` mode it reads as denied, whatever this value is. */
  permission: ReminderPermission;
  /** What the gardener answers when `requestPermission` is called. */
  permissionAnswer: ReminderPermission;
  /** The name of every method called so far, in order. */
  calls: (keyof ReminderScheduler)[];
  /** The notifications whose time is after the clock's. */
  getPendingNotifications(): ReminderNotification[];
  /** The notifications whose time the clock reached before they were replaced or cancelled. */
  getDeliveredNotifications(): ReminderNotification[];
  tapReminder(): void;
}

export function createFakeReminderScheduler(clock: Clock, mode: FakeMode = 'working'): FakeReminderScheduler {
  const tapListeners = new Set<() => void>();
  let registeredNotifications: ReminderNotification[] = [];
  let earlierDeliveries: ReminderNotification[] = [];

  function replaceNotifications(notifications: ReminderNotification[]): void {
    earlierDeliveries = scheduler.getDeliveredNotifications();
    registeredNotifications = notifications;
  }

  async function recordCall<Value>(
    name: keyof ReminderScheduler,
    getValue: () => Value | Promise<Value>,
    refusedValue: Value,
  ): Promise<Value> {
    scheduler.calls.push(name);
    const result = await respondInMode(scheduler.mode, getValue);
    return result.isOk ? result.value : refusedValue;
  }

  const scheduler: FakeReminderScheduler = {
    mode,
    permission: 'granted',
    permissionAnswer: 'granted',
    calls: [],
    scheduleReminders(hour, tasks, options) {
      const registerNotifications = async () => {
        const notifications: ReminderNotification[] = [];
        for (const notification of generateReminderNotifications(hour, tasks, options, clock.getNow())) {
          notifications.push(notification);
          // A phone awaits a native call for each notification.
          await clock.yieldToEventLoop();
        }
        replaceNotifications(notifications);
        return registeredNotifications[0]?.fireAt ?? null;
      };
      return recordCall('scheduleReminders', registerNotifications, null);
    },
    async cancelAllReminders() {
      await recordCall('cancelAllReminders', () => undefined, undefined);
      replaceNotifications([]);
    },
    getPermission: () => recordCall('getPermission', () => scheduler.permission, 'denied'),
    requestPermission() {
      const applyAnswer = () => (scheduler.permission = scheduler.permissionAnswer);
      return recordCall('requestPermission', applyAnswer, 'denied');
    },
    subscribeToReminderTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    getPendingNotifications: () => registeredNotifications.filter(({ fireAt }) => fireAt > clock.getNow()),
    getDeliveredNotifications: () => [
      ...earlierDeliveries,
      ...registeredNotifications.filter(({ fireAt }) => fireAt <= clock.getNow()),
    ],
    tapReminder: () => tapListeners.forEach((listener) => listener()),
  };
  return scheduler;
}
