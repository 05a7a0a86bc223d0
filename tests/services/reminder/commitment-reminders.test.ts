/** @jest-environment ./tests/support/time-zone-environment.js */
import type { Commitment } from '@/domain/practice/commitment';
import { shiftDate } from '@/services/progress/local-date';
import { flushPromises } from '@/tests/support/flush-promises';
import { buildCommitment } from '@/tests/support/record-builders';
import { TestDevice } from '@/tests/support/test-device';

declare function setTimeZone(timeZone: string): void;

const COMMITMENT = buildCommitment({ localDate: '2027-03-02', reminderMinute: 8 * 60 + 30 });

let device: TestDevice;

beforeEach(async () => {
  setTimeZone('UTC');
  device = new TestDevice();
  device.server.clock.nowMs = Date.parse('2027-03-01T12:00Z');
  device.push.permission = 'granted';
  await device.launchApp();
  device.services.records.saveRecord(COMMITMENT);
});

async function listReminderTimes() {
  await flushPromises();
  return device.push.commitmentReminders.map(({ timeMs }) => new Date(timeMs).toISOString().slice(0, 16));
}

test('schedules a commitment while the streak reminder is off', async () => {
  expect(await listReminderTimes()).toEqual(['2027-03-02T08:30']);
});

test.each<[string, Partial<Commitment>]>([
  ['has an outcome', { outcome: 'well' }],
  ['has its reminder turned off', { reminderMinute: null }],
  ['has moved to a time that has passed', { localDate: '2027-03-01' }],
  ['is deleted', { deletedAt: 2000 }],
])('cancels the reminder of a commitment that %s', async (_description, changes) => {
  device.services.records.updateRecord(COMMITMENT, changes);

  expect(await listReminderTimes()).toEqual([]);
});

test('follows a new date from another device', async () => {
  await flushPromises();
  const otherDevice = await new TestDevice(device.server).launchApp();
  device.server.clock.advanceTime(1000);
  otherDevice.services.records.updateRecord(COMMITMENT, { localDate: '2027-03-05' });
  await flushPromises();

  await device.services.sync.syncRecords();

  expect(await listReminderTimes()).toEqual(['2027-03-05T08:30']);
});

test('keeps the wall-clock time when the app returns in another time zone', async () => {
  await device.updateStatus({ isForeground: false });
  setTimeZone('America/New_York');

  await device.updateStatus({ isForeground: true });

  expect(await listReminderTimes()).toEqual(['2027-03-02T13:30']);
});

test('signing out cancels the reminder', async () => {
  await device.switchAccount(null);

  expect(await listReminderTimes()).toEqual([]);
});

describe('with 100 commitments and the streak reminder', () => {
  beforeEach(async () => {
    for (let dayCount = 99; dayCount > 0; dayCount -= 1) {
      const localDate = shiftDate(COMMITMENT.localDate, dayCount);
      device.services.records.saveRecord({ ...COMMITMENT, id: localDate, localDate });
    }
    await device.services.reminders.enableReminders();
    await flushPromises();
  });

  test('64 notifications are pending', () => {
    expect(device.push.scheduledTimesMs.length + device.push.commitmentReminders.length).toBe(64);
  });

  test('the earliest commitments are the scheduled ones', async () => {
    expect((await listReminderTimes()).at(-1)).toBe('2027-04-20T08:30');
  });
});
