/** @jest-environment ./tests/support/time-zone-environment.js */
import { calculateStreak, sumSessionsByDate } from '@/services/progress/streaks';

import { buildSession } from '../../support/record-builders';
import { TestDevice } from '../../support/test-device';

declare function setTimeZone(timeZone: string): void;

let device: TestDevice;

beforeEach(async () => {
  setTimeZone('America/New_York');
  device = await new TestDevice().launchApp();
});

function addStreakDates(...localDates: string[]) {
  for (const localDate of localDates) device.services.records.saveRecord(buildSession({ id: localDate, localDate }));
}

function recordInterval(start: string, end: string) {
  device.services.learningTime.recordInterval('test-title', { startMs: Date.parse(start), endMs: Date.parse(end) });
}

function getDurations() {
  return sumSessionsByDate(device.services.records.store.getState().session.values());
}

describe('listening from Monday 23:53 to Tuesday 00:06 after a streak of 3', () => {
  beforeEach(() => {
    addStreakDates('2027-02-26', '2027-02-27', '2027-02-28');
    recordInterval('2027-03-01T23:53-05:00', '2027-03-02T00:06-05:00');
  });

  test('credits 420 s to Monday and 360 s to Tuesday', () => {
    expect([getDurations().get('2027-03-01'), getDurations().get('2027-03-02')]).toEqual([420, 360]);
  });

  test('makes the streak 5', () => {
    expect(calculateStreak(getDurations(), '2027-03-02')).toBe(5);
  });
});

describe('learning on Friday at 22:00 in Los Angeles after a streak of 6 in New York', () => {
  const newYorkDates = ['2027-02-27', '2027-02-28', '2027-03-01', '2027-03-02', '2027-03-03', '2027-03-04'];

  beforeEach(() => {
    for (const date of newYorkDates) recordInterval(`${date}T01:00-05:00`, `${date}T01:05-05:00`);
    setTimeZone('America/Los_Angeles');
    recordInterval('2027-03-05T22:00-08:00', '2027-03-05T22:05-08:00');
  });

  test('adds Friday and leaves the earlier dates unchanged', () => {
    expect([...getDurations().keys()]).toEqual([...newYorkDates, '2027-03-05']);
  });

  test('makes the streak 7', () => {
    expect(calculateStreak(getDurations(), '2027-03-05')).toBe(7);
  });
});

test('overlapping reading and listening count once', () => {
  recordInterval('2027-03-01T10:00-05:00', '2027-03-01T10:02-05:00');
  recordInterval('2027-03-01T10:01-05:00', '2027-03-01T10:03-05:00');

  expect(getDurations().get('2027-03-01')).toBe(180);
});

test('a pause adds no time', () => {
  recordInterval('2027-03-01T10:00-05:00', '2027-03-01T10:01-05:00');
  recordInterval('2027-03-01T10:10-05:00', '2027-03-01T10:11-05:00');

  expect(getDurations().get('2027-03-01')).toBe(120);
});

test('recording continues after the clock is set back', () => {
  recordInterval('2027-03-02T10:00-05:00', '2027-03-02T10:01-05:00');
  recordInterval('2027-03-01T10:00-05:00', '2027-03-01T10:01-05:00');

  expect(getDurations().get('2027-03-01')).toBe(60);
});

test('a session that syncs late repairs the streak', async () => {
  addStreakDates('2027-02-26', '2027-02-28');
  device.server.getSyncStore().saveRecords([buildSession({ localDate: '2027-02-27' })]);

  await device.services.sync.syncRecords();

  expect(calculateStreak(getDurations(), '2027-03-01')).toBe(3);
});
