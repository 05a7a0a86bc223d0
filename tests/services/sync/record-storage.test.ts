import { shiftDate } from '@/services/progress/local-date';
import { flushPromises } from '@/tests/support/flush-promises';
import { buildHighlight, buildSession } from '@/tests/support/record-builders';
import { TestDevice } from '@/tests/support/test-device';

let device: TestDevice;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  device = await new TestDevice().launchApp();
});

afterEach(() => jest.restoreAllMocks());

function countHighlights() {
  return device.services.records.store.getState().highlight.size;
}

describe('with a full disk', () => {
  beforeEach(() => {
    device.storage.isFull = true;
  });

  test('a failed save is shown', async () => {
    device.services.records.addRecord(buildHighlight());
    await flushPromises();

    expect(device.services.toasts.store.getState().toast?.message).toBe(
      'Couldn’t save on this phone. Free up some storage.',
    );
  });

  test('a new record still reaches the server', async () => {
    device.services.records.addRecord(buildHighlight());
    await flushPromises();

    expect(device.server.getSyncStore().getRecords('highlight')).toHaveLength(1);
  });

  test('the next successful write also stores the record that failed', async () => {
    await device.updateStatus({ isOnline: false });
    device.services.records.saveRecord(buildHighlight({ id: 'first' }));
    await flushPromises();
    device.storage.isFull = false;

    device.services.records.saveRecord(buildHighlight({ id: 'second' }));
    await device.launchApp();

    expect(countHighlights()).toBe(2);
  });

  test('received records that could not be stored are fetched again at the next launch', async () => {
    device.server.getSyncStore().saveRecords([buildHighlight()]);
    await device.services.sync.syncRecords();
    device.storage.isFull = false;

    await device.launchApp();

    expect(countHighlights()).toBe(1);
  });
});

test('a synced record survives the corruption of any one stored value', async () => {
  device.services.records.addRecord(buildHighlight());
  await flushPromises();

  const highlightCounts = new Set();
  for (const key of await device.storage.getAllKeys()) {
    device.storage.values.set(key, '{"trunc');
    await device.launchApp();
    highlightCounts.add(countHighlights());
  }

  expect(highlightCounts).toEqual(new Set([1]));
});

describe.each([
  ['is not a row', () => 42],
  ['has lost its ID', (json: string) => JSON.parse(json.replace('"id":', '"di":'))],
  ['has an invalid field', (json: string) => JSON.parse(json.replace('"note":null', '"note":7'))],
])('when a synced record in a shard %s', (_fault, corruptRow) => {
  const SHARD_KEY = 'v1/members/member-1/records/highlight:00';

  beforeEach(async () => {
    device.services.records.saveRecord(buildHighlight({ id: 'synced-00' }));
    await flushPromises();
    await device.updateStatus({ isOnline: false });
    device.services.records.saveRecord(buildHighlight({ id: 'unsynced-00' }));
    const [syncedRow, unsyncedRow] = JSON.parse(device.storage.values.get(SHARD_KEY)!);
    device.storage.values.set(SHARD_KEY, JSON.stringify([corruptRow(JSON.stringify(syncedRow)), unsyncedRow]));
    await device.launchApp();
    await device.launchApp();
    await device.updateStatus({ isOnline: true });
  });

  test("the shard's unsynced record still reaches the server", () => {
    expect(device.server.getSyncStore().getRecords('highlight')).toMatchObject([
      { id: 'synced-00' },
      { id: 'unsynced-00' },
    ]);
  });

  test('it is fetched again', () => {
    expect(countHighlights()).toBe(2);
  });
});

describe('ten years of daily sessions compared with one week', () => {
  async function launchWithHistory(dayCount: number) {
    const historyDevice = new TestDevice();
    const sessions = Array.from({ length: dayCount }, (_, index) =>
      buildSession({ id: `session-${index}`, localDate: shiftDate('2027-03-01', -index) }),
    );
    historyDevice.server.getSyncStore().saveRecords(sessions);
    return historyDevice.launchApp();
  }

  async function measureSaveBytes(dayCount: number) {
    const { services, storage } = await launchWithHistory(dayCount);
    const endMs = services.clock.getNowMs();
    storage.writtenByteCount = 0;
    services.records.saveProgress({ itemId: 'test-title', itemType: 'audio', position: '5', percent: 3 });
    services.learningTime.recordInterval('test-title', { startMs: endMs - 5000, endMs });
    return storage.writtenByteCount;
  }

  test('a save during playback writes the same number of bytes', async () => {
    expect(await measureSaveBytes(3650)).toBe(await measureSaveBytes(7));
  });
});
