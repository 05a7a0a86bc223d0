import * as Notifications from 'expo-notifications';

import { nativePushService } from '@/services/reminder/native-push-service';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

function buildRequest(identifier: string, data = {}) {
  return { identifier, content: { data } } as Notifications.NotificationRequest;
}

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

test('a commitment reminder holds fixed text and the commitment’s ID', async () => {
  await nativePushService.scheduleCommitmentReminders([{ commitmentId: 'commitment-1', timeMs: 1000 }]);

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: {
      title: 'Today’s the day',
      body: 'You planned to try something. Open Cairnway to see it.',
      data: { commitmentId: 'commitment-1' },
    },
    trigger: { type: 'date', date: 1000, channelId: 'commitment-reminders' },
  });
});

test.each([
  ['scheduleStreakReminder', 'streak'],
  ['scheduleCommitmentReminders', 'commitment'],
] as const)('%s with an empty list cancels only the %s reminders', async (methodName, expectedIdentifier) => {
  const requests = [buildRequest('streak'), buildRequest('commitment', { commitmentId: 'commitment-1' })];
  notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce(requests);

  await nativePushService[methodName]([]);

  expect(notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([[expectedIdentifier]]);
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
  const notification = { request: buildRequest('reminder', { commitmentId: 'commitment-1' }) };
  notifications.getLastNotificationResponse.mockReturnValue({ notification } as Notifications.NotificationResponse);
  const listener = jest.fn();

  nativePushService.subscribeToReminderTaps(listener);

  expect(listener.mock.calls).toEqual([['commitment-1']]);
});
