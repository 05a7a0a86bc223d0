import { flushPromises } from '../../support/flush-promises';
import { buildSession } from '../../support/record-builders';
import { TestDevice } from '../../support/test-device';

let device: TestDevice;

beforeEach(async () => {
  device = new TestDevice();
  device.server.clock.nowMs = new Date('2027-03-01T12:00').getTime();
  await device.launchApp();
  await device.services.reminders.enableReminders();
});

async function getFirstReminder() {
  await flushPromises();
  return device.push.scheduledTimesMs.map((timeMs) => new Date(timeMs))[0];
}

test('schedules the first reminder for this evening', async () => {
  expect(await getFirstReminder()).toEqual(new Date('2027-03-01T19:30'));
});

test('a time that has passed today starts tomorrow', async () => {
  device.services.reminders.setReminderTime(8 * 60);

  expect(await getFirstReminder()).toEqual(new Date('2027-03-02T08:00'));
});

test('a time after 22:45 is scheduled for 22:45', async () => {
  device.services.reminders.setReminderTime(23 * 60 + 45);

  expect(await getFirstReminder()).toEqual(new Date('2027-03-01T22:45'));
});

test('drops the reminder of a day that reaches five minutes', async () => {
  device.services.records.saveRecord(buildSession({ localDate: '2027-03-01', seconds: 300 }));

  expect(await getFirstReminder()).toEqual(new Date('2027-03-02T19:30'));
});

test('signing out cancels the reminders', async () => {
  await device.switchAccount(null);

  expect(await getFirstReminder()).toBeUndefined();
});

test('a permission withdrawn in Settings cancels the reminders on return', async () => {
  await device.updateStatus({ isForeground: false });
  device.push.permission = 'denied';

  await device.updateStatus({ isForeground: true });

  expect(await getFirstReminder()).toBeUndefined();
});
