import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { PushPermission, PushService } from './push-service';

const REMINDER_KINDS = {
  streak: {
    channelId: 'streak-reminders',
    channelName: 'Streak reminders',
    title: 'Five minutes for today?',
    body: 'Pick up where you left off, and today counts toward your streak.',
  },
  commitment: {
    channelId: 'commitment-reminders',
    channelName: 'Commitment reminders',
    title: 'Today’s the day',
    body: 'You planned to try something. Open Cairnway to see it.',
  },
};
type ReminderKind = keyof typeof REMINDER_KINDS;

function convertPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function getCommitmentId({ content }: Notifications.NotificationRequest): string | undefined {
  const commitmentId = content.data?.commitmentId;
  return typeof commitmentId === 'string' ? commitmentId : undefined;
}

/** Android shows neither the permission prompt nor a reminder until a channel exists. It does nothing on iOS. */
async function createChannel(kind: ReminderKind): Promise<void> {
  const { channelId, channelName } = REMINDER_KINDS[kind];
  await Notifications.setNotificationChannelAsync(channelId, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function replaceReminders(
  kind: ReminderKind,
  reminders: readonly { timeMs: number; commitmentId?: string }[],
): Promise<void> {
  for (const request of await Notifications.getAllScheduledNotificationsAsync()) {
    const requestKind = getCommitmentId(request) === undefined ? 'streak' : 'commitment';
    if (requestKind === kind) await Notifications.cancelScheduledNotificationAsync(request.identifier);
  }

  if (reminders.length > 0) await createChannel(kind);
  const { channelId, title, body } = REMINDER_KINDS[kind];
  for (const { timeMs, ...data } of reminders) {
    const trigger = { type: Notifications.SchedulableTriggerInputTypes.DATE, date: timeMs, channelId } as const;
    await Notifications.scheduleNotificationAsync({ content: { title, body, data }, trigger });
  }
}

/** Schedules reminders on the phone itself. No push server is involved. */
export const nativePushService: PushService = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel('streak');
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

  scheduleStreakReminder: (timesMs) =>
    replaceReminders(
      'streak',
      timesMs.map((timeMs) => ({ timeMs })),
    ),

  scheduleCommitmentReminders: (reminders) => replaceReminders('commitment', reminders),

  subscribeToReminderTaps(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(getCommitmentId(notification.request));
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  openSystemSettings: () => Linking.openSettings(),
};
