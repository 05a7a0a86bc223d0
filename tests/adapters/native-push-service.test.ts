import * as Notifications from 'expo-notifications';

import { nativePushService } from '@/services/reminder/native-push-service';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

afterEach(() => jest.clearAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reports %j as %s', async (status, expectedPermission) => {
  notifications.getPermissionsAsync.mockResolvedValue(status as Notifications.NotificationPermissionsStatus);

  expect(await nativePushService.getPermission()).toBe(expectedPermission);
});

test('schedules a date trigger on the reminder channel for each time', async () => {
  await nativePushService.scheduleStreakReminder([1000, 2000]);

  expect(notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request.trigger)).toEqual([
    { type: 'date', date: 1000, channelId: 'streak-reminders' },
    { type: 'date', date: 2000, channelId: 'streak-reminders' },
  ]);
});

test('an empty schedule cancels the earlier reminders', async () => {
  await nativePushService.scheduleStreakReminder([]);

  expect(notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('returns the device token', async () => {
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'apns-token' });

  expect(await nativePushService.getToken()).toBe('apns-token');
});

test('returns null when the device has no token', async () => {
  notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Default FirebaseApp is not initialized'));

  expect(await nativePushService.getToken()).toBeNull();
});

test('reports the tap that launched the app', () => {
  notifications.getLastNotificationResponse.mockReturnValue({} as Notifications.NotificationResponse);
  const listener = jest.fn();

  nativePushService.subscribeToReminderTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
