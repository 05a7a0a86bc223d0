import { millisecondsInMinute } from 'date-fns/constants';

import { syncEndpoint } from '@/domain/sync/sync';
import { syncRecords } from '@/functions/src/sync/sync-records';
import { FakeServer } from '@/tests/support/fake-server';
import { flushPromises } from '@/tests/support/flush-promises';
import { buildHighlight, buildProgress } from '@/tests/support/record-builders';
import { TestDevice } from '@/tests/support/test-device';

let server: FakeServer;
let deviceA: TestDevice;
let deviceB: TestDevice;

beforeEach(async () => {
  server = new FakeServer();
  deviceA = await new TestDevice(server).launchApp();
  deviceB = await new TestDevice(server).launchApp();
});

afterEach(() => jest.restoreAllMocks());

function savePercent(device: TestDevice, percent: number) {
  device.services.records.saveProgress({ itemId: 'test-title', itemType: 'audio', position: '1', percent });
}

function getPercent(device: TestDevice) {
  return device.services.records.getProgress('audio', 'test-title')?.percent;
}

function getHighlights(device: TestDevice) {
  return [...device.services.records.store.getState().highlight.values()];
}

async function syncDevices(...devices: TestDevice[]) {
  for (const device of devices) await device.services.sync.syncRecords();
}

describe('queue', () => {
  test('progress saved offline survives a restart and replaces the older server value', async () => {
    server.getSyncStore().saveRecords([buildProgress({ percent: 10 })]);
    await deviceA.updateStatus({ isOnline: false });
    savePercent(deviceA, 40);
    deviceA.killApp();

    await deviceA.updateStatus({ isOnline: true });
    await deviceA.launchApp();

    expect(server.getSyncStore().getRecords('progress')).toMatchObject([{ percent: 40 }]);
  });

  test('an acknowledged record is not sent again after a restart', async () => {
    savePercent(deviceA, 40);
    await syncDevices(deviceA);

    await deviceA.launchApp();

    expect(server.getRequests(syncEndpoint).at(-1)?.body).toEqual({ cursor: 1, records: [] });
  });

  test('leaving the foreground sends pending progress', async () => {
    savePercent(deviceA, 40);

    await deviceA.updateStatus({ isForeground: false });

    expect(server.getSyncStore().getRecords('progress')).toMatchObject([{ percent: 40 }]);
  });

  test('leaving the foreground sends no request when nothing is pending', async () => {
    await deviceA.updateStatus({ isForeground: false });

    expect(server.getRequests(syncEndpoint)).toHaveLength(2);
  });

  test('progress is sent every 10 seconds however often it is saved', async () => {
    for (const percent of [1, 2, 3, 4, 5]) {
      server.clock.advanceTime(5000);
      savePercent(deviceA, percent);
      await flushPromises();
    }

    expect(server.getRequests(syncEndpoint).flatMap(({ body }) => body.records)).toMatchObject([
      { percent: 2 },
      { percent: 4 },
    ]);
  });

  test('an edit made while its record is in flight stays pending', async () => {
    server.setHandler(syncEndpoint, ({ body }) => {
      if (getPercent(deviceA) === 40) savePercent(deviceA, 41);
      return syncRecords(server.getSyncStore(), body, server.clock.getNowMs());
    });
    savePercent(deviceA, 40);
    await syncDevices(deviceA);

    server.clock.advanceTime(1000);
    await syncDevices(deviceA);

    expect(server.getSyncStore().getRecords('progress')).toMatchObject([{ percent: 41 }]);
  });

  test.each([
    ['count', 450, null, [200, 200, 50]],
    ['bytes', 40, '語'.repeat(5000), [16, 16, 8]],
  ])('batches are bounded by %s', async (_limit, recordCount, note, expectedBatchSizes) => {
    for (let index = 0; index < recordCount; index += 1) deviceA.services.records.addRecord(buildHighlight({ note }));

    await syncDevices(deviceA);

    expect(
      server
        .getRequests(syncEndpoint)
        .slice(2)
        .map(({ body }) => body.records.length),
    ).toEqual(expectedBatchSizes);
  });

  test('a record that the server rejects is not sent again in the same launch', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const results = [{ status: 'invalid', message: 'color: unknown value' } as const];
    server.setHandler(syncEndpoint, () => ({
      results,
      changes: [],
      cursor: 0,
      hasMore: false,
      serverTime: server.clock.getNowMs(),
    }));
    deviceA.services.records.addRecord(buildHighlight());

    await syncDevices(deviceA, deviceA);

    expect(server.getRequests(syncEndpoint).at(-1)?.body.records).toEqual([]);
  });
});

describe('a device whose clock is one hour fast saves 30%, and another saves 35% ten minutes later', () => {
  beforeEach(async () => {
    await deviceA.updateStatus({ isOnline: false });
    deviceA.clockSkewMs = 60 * millisecondsInMinute;
    savePercent(deviceA, 30);
    server.clock.advanceTime(10 * millisecondsInMinute);
    savePercent(deviceB, 35);
    await syncDevices(deviceB);
    server.clock.advanceTime(millisecondsInMinute);
    await deviceA.updateStatus({ isOnline: true });
    await syncDevices(deviceB);
  });

  test('both devices hold 35%', () => {
    expect([getPercent(deviceA), getPercent(deviceB)]).toEqual([35, 35]);
  });

  test('the stored time is the true time of the later write', () => {
    expect(server.getSyncStore().getRecords('progress')).toMatchObject([
      { updatedAt: Date.parse('2027-03-01T12:10:00Z') },
    ]);
  });
});

test('a write after the clock is set forward wins over the previous one, although the response is slow', async () => {
  savePercent(deviceA, 30);
  await syncDevices(deviceA);
  server.setHandler(syncEndpoint, async ({ uid, body }) => {
    const response = await syncRecords(server.getSyncStore(uid), body, server.clock.getNowMs());
    server.clock.advanceTime(2000);
    return response;
  });
  server.clock.advanceTime(1000);
  deviceA.clockSkewMs = millisecondsInMinute;

  savePercent(deviceA, 35);
  await syncDevices(deviceA);

  expect(server.getSyncStore().getRecords('progress')).toMatchObject([{ percent: 35 }]);
});

test('a highlight deleted on one device is not restored by a later offline edit on another', async () => {
  server.getSyncStore().saveRecords([buildHighlight()]);
  await syncDevices(deviceA, deviceB);
  await deviceB.updateStatus({ isOnline: false });
  deviceA.services.records.deleteRecord(buildHighlight());
  server.clock.advanceTime(5 * millisecondsInMinute);
  deviceB.services.records.saveRecord(buildHighlight({ color: 'pink' }));

  await deviceB.updateStatus({ isOnline: true });
  await syncDevices(deviceA, deviceB);

  expect([getHighlights(deviceA), getHighlights(deviceB)]).toEqual([[], []]);
});

test('undoing a deletion brings the highlight back on another device', async () => {
  deviceA.services.records.deleteRecord(buildHighlight());
  await syncDevices(deviceA);

  deviceA.services.records.restoreRecord(buildHighlight());
  await syncDevices(deviceA, deviceB);

  expect(getHighlights(deviceB)).toMatchObject([{ text: 'Hand over the outcome.', createdAt: 1000 }]);
});
