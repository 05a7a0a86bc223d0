import { syncEndpoint } from '@/domain/sync/sync';
import { buildBookmark, buildFollow, buildHighlight, buildProgress } from '@/tests/support/record-builders';
import { createReleaseDevice } from '@/tests/support/release-fixtures';
import { TestDevice } from '@/tests/support/test-device';

const UNKNOWN_RECORD = { kind: 'reflection', id: 'one', updatedAt: 1000, deviceId: 'device-z', mood: 'calm' };
const PURPLE_HIGHLIGHT = { ...buildHighlight(), color: 'purple', tags: ['team'] };

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
});

function getRecords() {
  return device.services.records.store.getState();
}

function getStoredText() {
  return [...device.storage.values.values()].join();
}

describe('a record of an unknown kind', () => {
  beforeEach(async () => {
    device.server.getSyncStore().writeRecord(UNKNOWN_RECORD);
    device.server.getSyncStore().saveRecords([buildHighlight()]);
    await device.launchApp();
  });

  test('does not keep the other records from arriving', () => {
    expect(getRecords().highlight.size).toBe(1);
  });

  test('is kept whole across a restart', async () => {
    await device.launchApp();

    expect(getStoredText()).toContain(JSON.stringify(UNKNOWN_RECORD));
  });

  test('is not fetched again at each launch', async () => {
    await device.launchApp();

    expect(device.server.getRequests(syncEndpoint).map(({ body }) => body.cursor)).toEqual([0, 2]);
  });
});

describe('a highlight with an unknown colour and field', () => {
  beforeEach(async () => {
    device.server.getSyncStore().writeRecord(PURPLE_HIGHLIGHT);
    await device.launchApp();
  });

  test('shows in yellow', () => {
    expect(getRecords().highlight.get('highlight-1')).toMatchObject({ color: 'yellow' });
  });

  test('keeps both when its note is edited', async () => {
    device.services.records.updateRecord(getRecords().highlight.get('highlight-1')!, { note: 'Try this' });
    await device.services.sync.syncRecords();

    expect(device.server.getSyncStore().getRawRecord('highlight:highlight-1')).toMatchObject({
      color: 'purple',
      tags: ['team'],
      note: 'Try this',
    });
  });

  test('keeps both when its deletion is undone', async () => {
    await device.updateStatus({ isOnline: false });
    const highlight = getRecords().highlight.get('highlight-1')!;
    device.services.records.deleteRecord(highlight);

    device.services.records.restoreRecord(highlight);

    const storedRecords = [...device.storage.values.values()]
      .flatMap((json) => JSON.parse(json))
      .map((row) => row?.record);
    expect(storedRecords).toContainEqual(expect.objectContaining({ color: 'purple', tags: ['team'], deletedAt: null }));
  });
});

test('saving a position keeps an unknown field of the progress', async () => {
  device.server.getSyncStore().writeRecord({ ...buildProgress(), readCount: 2 });
  await device.launchApp();

  device.services.records.saveProgress({ itemId: 'test-title', itemType: 'audio', position: '36', percent: 20 });
  await device.services.sync.syncRecords();

  expect(device.server.getSyncStore().getRawRecord('progress:audio:test-title')).toMatchObject({
    percent: 20,
    readCount: 2,
  });
});

test('a bookmark in an unknown format is hidden and kept', async () => {
  device.server.getSyncStore().writeRecord({ ...buildBookmark(), itemType: 'video' });

  await device.launchApp();

  expect([getRecords().bookmark.size, getStoredText().includes('"itemType":"video"')]).toEqual([0, true]);
});

describe('a record that an earlier release stored without knowing it', () => {
  beforeEach(async () => {
    const rows = [{ record: buildHighlight(), isPending: false, isUnknown: true }];
    device.storage.values.set('v1/members/member-1/records/highlight:highlight-1', JSON.stringify(rows));
    await device.updateStatus({ isOnline: false });
    await device.launchApp();
  });

  test('opens without a request', () => {
    expect(getRecords().highlight.size).toBe(1);
  });

  test('is edited in the shard that holds it', async () => {
    device.services.records.updateRecord(buildHighlight(), { note: 'Try this' });

    await device.launchApp();

    expect(getRecords().highlight.get('highlight-1')?.note).toBe('Try this');
  });
});

test('a phone upgraded from release 1.0 fetches the records that were hidden from it', async () => {
  device = createReleaseDevice('member');
  for (const authorId of 'abcdefghij') device.server.getSyncStore().saveRecords([buildFollow({ authorId })]);

  await device.launchApp();

  expect(getRecords().follow.has('a')).toBe(true);
});
