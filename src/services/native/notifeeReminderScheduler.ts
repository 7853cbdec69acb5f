import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { i18n } from '../../i18n/i18n';
import { systemClock, type Clock } from '../clock';
import { generateReminderNotifications, type ReminderNotification } from '../reminderNotifications';
import type { ReminderPermission, ReminderScheduler } from '../reminderScheduler';
import { formatNotifeeText } from './notifeeContent';

const CHANNEL_ID = 'daily-reminder';

async function resolvePermission({ authorizationStatus }: NotificationSettings): Promise<ReminderPermission> {
  const isAuthorized = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID)) ? 'granted' : 'denied';
}

function createTrigger({ date, fireAt, title, lines }: ReminderNotification): Promise<string> {
  const body = formatNotifeeText(lines, Platform.OS);
  return notifee.createTriggerNotification(
    {
      id: date,
      title: formatNotifeeText([title], Platform.OS),
      body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        category: AndroidCategory.REMINDER,
        pressAction: { id: 'default', launchActivity: 'default' },
        style: { type: AndroidStyle.BIGTEXT, text: body },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt.getTime(),
      // Android 12 and later drop an exact alarm without an error unless a special permission is held.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Call once, from the entry point: notifee needs its background handler before the first render. */
export function createNotifeeReminderScheduler(clock: Clock = systemClock): ReminderScheduler {
  const tapListeners = new Set<() => void>();
  let hasUnreportedTap = false;

  function reportTap(): void {
    hasUnreportedTap = tapListeners.size === 0;
    tapListeners.forEach((listener) => listener());
  }

  function handleEvent({ type }: Event): void {
    if (type === EventType.PRESS) {
      reportTap();
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return {
    async scheduleReminders(hour, tasks, options) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: i18n.t('reminders:channelName'),
        importance: AndroidImportance.DEFAULT,
      });
      // Cancelling first keeps the count under the platform's limit at every moment.
      await notifee.cancelTriggerNotifications();
      let firstFireAt: Date | null = null;
      for (const notification of generateReminderNotifications(hour, tasks, options, clock.getNow())) {
        firstFireAt ??= notification.fireAt;
        await createTrigger(notification);
      }
      return firstFireAt;
    },
    cancelAllReminders: () => notifee.cancelTriggerNotifications(),
    getPermission: async () => resolvePermission(await notifee.getNotificationSettings()),
    requestPermission: async () => resolvePermission(await notifee.requestPermission({ badge: false })),
    subscribeToReminderTaps(listener) {
      tapListeners.add(listener);
      if (hasUnreportedTap) {
        reportTap();
      } else if (Platform.OS === 'android') {
        // iOS reports the launching tap as a press event. If the query fails, the app opens on its first tab.
        notifee.getInitialNotification().then(
          (initialNotification) => initialNotification && reportTap(),
          () => undefined,
        );
      }
      return () => void tapListeners.delete(listener);
    },
  };
}
