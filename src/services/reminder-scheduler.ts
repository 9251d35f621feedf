import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { getPermissionStatus, type PermissionStatus } from './permission';

type WeeklyReminder = {
  /** 0 is Sunday. */
  weekdays: number[];
  hour: number;
  minute: number;
  title: string;
  body: string;
  /** The name under which Android's notification settings list the reminders. */
  channelName: string;
};

export type ReminderScheduler = {
  /** Android 13 and later report 'denied' before the first request too. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Replaces every scheduled reminder. After a failure, none is scheduled. */
  scheduleReminders(reminder: WeeklyReminder): Promise<void>;
  /** Also removes delivered reminders from the notification centre. */
  cancelReminders(): Promise<void>;
  /**
   * Reports each tap on a reminder. The tap that launched the app is reported during the first
   * call. Returns a function that removes the listener.
   */
  subscribeToTaps(listener: () => void): () => void;
};

const CHANNEL_ID = 'reminders';

async function replaceReminders(reminder: WeeklyReminder): Promise<void> {
  const { weekdays, hour, minute, title, body, channelName } = reminder;
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
      showBadge: false,
    });
  }

  try {
    for (const weekday of new Set(weekdays)) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
          channelId: CHANNEL_ID,
          // expo-notifications numbers Sunday as 1.
          weekday: weekday + 1,
          hour,
          minute,
        },
      });
    }
  } catch (error) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    throw error;
  }
}

async function removeReminders(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

function subscribeToTaps(listener: () => void): () => void {
  function reportTap(): void {
    Notifications.clearLastNotificationResponse();
    listener();
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  if (Notifications.getLastNotificationResponse()) reportTap();
  return () => subscription.remove();
}

export function createDeviceReminderScheduler(): ReminderScheduler {
  let lastUpdate = Promise.resolve();

  /** Runs updates in order. Interleaved, two of them would both leave their reminders. */
  function enqueueUpdate(runUpdate: () => Promise<void>): Promise<void> {
    lastUpdate = lastUpdate.then(runUpdate, runUpdate);
    return lastUpdate;
  }

  return {
    getPermission: () => Notifications.getPermissionsAsync().then(getPermissionStatus),
    requestPermission: () => Notifications.requestPermissionsAsync().then(getPermissionStatus),
    scheduleReminders: (reminder) => enqueueUpdate(() => replaceReminders(reminder)),
    cancelReminders: () => enqueueUpdate(removeReminders),
    subscribeToTaps,
  };
}
