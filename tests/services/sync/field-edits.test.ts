import { millisecondsInMinute } from 'date-fns/constants';

import { selectContinueLearningIds } from '@/services/progress/continue-learning';
import { FakeServer } from '@/tests/support/fake-server';
import { buildHighlight, buildProgress } from '@/tests/support/record-builders';
import { TestDevice } from '@/tests/support/test-device';

const AUDIOBOOK = { itemId: 'test-title', itemType: 'audio' } as const;

let server: FakeServer;
let deviceA: TestDevice;
let deviceB: TestDevice;

/** Both devices hold a highlight and progress at 10%, and are offline. */
beforeEach(async () => {
  server = new FakeServer();
  server.getSyncStore().saveRecords([buildHighlight(), buildProgress()]);
  deviceA = await new TestDevice(server).launchApp();
  deviceB = await new TestDevice(server).launchApp();
  for (const device of [deviceA, deviceB]) await device.updateStatus({ isOnline: false });
});

async function reconnectDevices() {
  server.clock.advanceTime(millisecondsInMinute);
  for (const device of [deviceA, deviceB]) await device.updateStatus({ isOnline: true });
  for (const device of [deviceA, deviceB]) await device.services.sync.syncRecords();
}

function getHighlights() {
  return [deviceA, deviceB].map(({ services }) => services.records.store.getState().highlight.get('highlight-1'));
}

function getProgress(device: TestDevice, itemId = 'test-title') {
  return device.services.records.getProgress('audio', itemId);
}

describe('a highlight', () => {
  test('keeps the note from one device and the colour from another', async () => {
    deviceA.services.records.updateRecord(buildHighlight(), { note: 'Try this' });
    server.clock.advanceTime(millisecondsInMinute);
    deviceB.services.records.updateRecord(buildHighlight(), { color: 'pink' });

    await reconnectDevices();

    expect(getHighlights()).toMatchObject([
      { note: 'Try this', color: 'pink' },
      { note: 'Try this', color: 'pink' },
    ]);
  });

  test('keeps its note when another device moves it to a new content version', async () => {
    deviceA.services.records.updateRecord(buildHighlight(), { note: 'Try this' });
    server.clock.advanceTime(millisecondsInMinute);
    deviceB.services.records.updateRecord(buildHighlight(), { cfiRange: 'epubcfi(/6/4)', contentVersion: 'v2' });

    await reconnectDevices();

    expect(getHighlights()[0]).toMatchObject({ note: 'Try this', cfiRange: 'epubcfi(/6/4)', contentVersion: 'v2' });
  });

  test('takes the later note although the earlier one came from a clock that is an hour fast', async () => {
    deviceA.clockSkewMs = 60 * millisecondsInMinute;
    deviceA.services.records.updateRecord(buildHighlight(), { note: 'Earlier', color: 'blue' });
    server.clock.advanceTime(10 * millisecondsInMinute);
    deviceB.services.records.updateRecord(buildHighlight(), { note: 'Later' });

    await reconnectDevices();

    expect(getHighlights()[0]).toMatchObject({ note: 'Later', color: 'blue' });
  });
});

describe('completion', () => {
  test('is cleared on every device', async () => {
    deviceA.services.records.saveProgress({ ...AUDIOBOOK, position: '180', percent: 100, completed: true });
    await reconnectDevices();

    deviceB.services.records.setCompleted(AUDIOBOOK, false);
    await deviceB.services.sync.syncRecords();
    await deviceA.services.sync.syncRecords();

    expect(getProgress(deviceA)).toMatchObject({ completed: false, completedAt: null });
  });

  test('is not cleared by a later position from a device that has not seen it', async () => {
    deviceA.services.records.setCompleted(AUDIOBOOK, true);
    server.clock.advanceTime(millisecondsInMinute);
    deviceB.services.records.saveProgress({ ...AUDIOBOOK, position: '36', percent: 20 });

    await reconnectDevices();

    expect(getProgress(deviceA)).toMatchObject({ completed: true, percent: 20 });
  });

  test('is not restored by a later position from a device that has not seen it cleared', async () => {
    deviceA.services.records.setCompleted(AUDIOBOOK, true);
    await reconnectDevices();
    await deviceB.updateStatus({ isOnline: false });
    deviceA.services.records.setCompleted(AUDIOBOOK, false);
    server.clock.advanceTime(millisecondsInMinute);
    deviceB.services.records.saveProgress({ ...AUDIOBOOK, position: '36', percent: 20 });

    await reconnectDevices();
    await deviceA.services.sync.syncRecords();

    expect(getProgress(deviceA)).toMatchObject({ completed: false, percent: 20 });
  });

  test('leaves the position and its date alone', () => {
    deviceA.services.records.setCompleted(AUDIOBOOK, true);

    expect(getProgress(deviceA)).toMatchObject({ position: '18', percent: 10, updatedAt: 1000 });
  });

  test('of an unopened item does not add it to Continue Learning', () => {
    deviceA.services.records.setCompleted({ itemId: 'unopened', itemType: 'audio' }, true);

    expect(selectContinueLearningIds(deviceA.services.records.store.getState().progress.values())).toEqual([
      'test-title',
    ]);
  });

  test('of an unopened item keeps an earlier position from another device', async () => {
    deviceB.services.records.saveProgress({ itemId: 'unopened', itemType: 'audio', position: '36', percent: 20 });
    server.clock.advanceTime(millisecondsInMinute);
    deviceA.services.records.setCompleted({ itemId: 'unopened', itemType: 'audio' }, true);

    await reconnectDevices();

    expect(getProgress(deviceB, 'unopened')).toMatchObject({ completed: true, percent: 20 });
  });
});
