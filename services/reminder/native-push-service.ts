import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { PushPermission, PushService } from './push-service';

const CHANNEL_ID = 'streak-reminders';
const REMINDER_CONTENT = {
  title: 'Five minutes for today?',
  body: 'Pick up where you left off, and today counts toward your streak.',
};

function convertPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android shows neither the permission prompt nor a reminder until a channel exists. It does nothing on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Streak reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Schedules reminders on the phone itself. No push server is involved. */
export const nativePushService: PushService = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    try {
      return (await Notifications.getDevicePushTokenAsync()).data;
    } catch {
      // Simulators, and Android builds without an FCM configuration, have no token.
      return null;
    }
  },

  async scheduleStreakReminder(timesMs) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    if (timesMs.length > 0) await createChannel();
    for (const date of timesMs) {
      const trigger = { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID } as const;
      await Notifications.scheduleNotificationAsync({ content: REMINDER_CONTENT, trigger });
    }
  },

  subscribeToReminderTaps(listener) {
    function handleResponse(): void {
      Notifications.clearLastNotificationResponse();
      listener();
    }
    if (Notifications.getLastNotificationResponse()) handleResponse();
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  openSystemSettings: () => Linking.openSettings(),
};
