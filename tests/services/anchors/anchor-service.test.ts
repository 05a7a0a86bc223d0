import { moveAnchorsEndpoint } from '@/domain/anchors/anchor';
import { ApiError } from '@/domain/api/api-error';
import { createAudiobookSource } from '@/services/playback/playback-source';
import { subscribeToNewerProgress } from '@/services/progress/newer-progress';
import { buildTitle } from '@/tests/support/catalog-builders';
import { requestDownload } from '@/tests/support/download-helpers';
import { buildCfi, buildCfiRange } from '@/tests/support/fake-reader-page';
import { FakeServer } from '@/tests/support/fake-server';
import { flushPromises } from '@/tests/support/flush-promises';
import { buildBookmark, buildHighlight } from '@/tests/support/record-builders';
import { failMoves, FIRST_VERSION, SECOND_VERSION, serveMoves } from '@/tests/support/republished-title';
import { TestDevice } from '@/tests/support/test-device';

const READING = { itemId: 'test-title', itemType: 'ebook' } as const;

let server: FakeServer;
let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  server = new FakeServer();
  server.account = { plan: 'strategist' };
  serveMoves(server);
  device = await new TestDevice(server).launchApp();
  await fetchTitle(device);
});

afterEach(() => jest.useRealTimers());

async function fetchTitle({ services }: TestDevice) {
  await services.itemCache.fetchDetail('test-title');
  await flushPromises();
}

async function republishTitle(target = device) {
  server.items = [SECOND_VERSION];
  await fetchTitle(target);
}

async function readToOffset({ services }: TestDevice, offset: number, contentVersion?: string) {
  server.clock.advanceTime(1000);
  services.records.saveProgress({ ...READING, position: buildCfi(offset), percent: offset / 30, contentVersion });
  await services.sync.syncRecords();
  await flushPromises();
}

function getReadingPosition({ services } = device) {
  return services.records.getProgress('ebook', 'test-title')?.position;
}

function listenForNewerProgress() {
  const listener = jest.fn();
  subscribeToNewerProgress(device.services.records, { ...READING, item: buildTitle() }, listener);
  return listener;
}

test('records of the open version need no request', async () => {
  await readToOffset(device, 300, 'v1');

  expect(server.getRequests(moveAnchorsEndpoint)).toEqual([]);
});

describe('after a republish', () => {
  beforeEach(() => readToOffset(device, 300, 'v1'));

  test('the reading position shows in the new version', async () => {
    await republishTitle();

    expect(device.services.records.getProgress('ebook', 'test-title')).toMatchObject({
      contentVersion: 'v2',
      position: buildCfi(1300),
      percent: expect.closeTo(43.3, 1),
    });
  });

  test('the stored record and its date stay as they are', async () => {
    const expectedRecords = server.getSyncStore().getRecords('progress');

    await republishTitle();
    await device.services.sync.syncRecords();

    expect(server.getSyncStore().getRecords('progress')).toEqual(expectedRecords);
    expect(device.services.records.getProgress('ebook', 'test-title')?.updatedAt).toBe(expectedRecords[0]?.updatedAt);
  });

  test('the move is not reported as a newer position', async () => {
    await readToOffset(await new TestDevice(server).launchApp(), 400, 'v1');
    await device.services.sync.syncRecords();
    const listener = listenForNewerProgress();

    await republishTitle();

    expect(listener).not.toHaveBeenCalled();
  });

  test('the list entry alone moves a bookmark, with its time, percent and chapter', async () => {
    const otherDevice = await new TestDevice(server).launchApp();
    otherDevice.services.records.saveRecord(buildBookmark({ contentVersion: 'v1' }));
    server.items = [SECOND_VERSION];

    await otherDevice.services.itemCache.fetchSummaries(['test-title']);
    await flushPromises();

    expect(otherDevice.services.records.store.getState().bookmark.get('bookmark-1')).toMatchObject({
      position: '150',
      percent: expect.closeTo(83.3, 1),
      chapterName: 'Chapter 3',
    });
  });

  test('a note on a moved highlight leaves its stored range alone', async () => {
    const { records, sync } = device.services;
    records.saveRecord(buildHighlight({ cfiRange: buildCfiRange(10, 20) }));
    await republishTitle();

    records.updateRecord(records.store.getState().highlight.get('highlight-1')!, { note: 'Try this' });
    await sync.syncRecords();

    expect(server.getSyncStore().getRecords('highlight')).toMatchObject([
      { contentVersion: 'v1', cfiRange: buildCfiRange(10, 20), note: 'Try this' },
    ]);
  });

  test('450 highlights move in requests of at most 200', async () => {
    for (let index = 0; index < 450; index += 1) {
      device.services.records.saveRecord(buildHighlight({ id: `h${index}`, cfiRange: buildCfiRange(index, 5) }));
    }

    await republishTitle();

    expect(server.getRequests(moveAnchorsEndpoint).map(({ body }) => body.anchors.length)).toEqual([200, 200, 51]);
  });

  test('the move persists after a restart without a connection', async () => {
    await republishTitle();
    await device.updateStatus({ isOnline: false });

    await device.launchApp();

    expect(getReadingPosition()).toBe(buildCfi(1300));
  });

  test('a failed request is repeated automatically', async () => {
    failMoves(server);
    await republishTitle();
    serveMoves(server);

    await jest.advanceTimersByTimeAsync(2000);
    await flushPromises();

    expect(getReadingPosition()).toBe(buildCfi(1300));
  });

  test('a refused request is not repeated at each change of a record', async () => {
    failMoves(server, new ApiError(403, 'entitlement_required', 'plan "none" does not include format "ebook"'));
    await republishTitle();

    device.services.records.saveRecord(buildHighlight());
    await flushPromises();

    expect(server.getRequests(moveAnchorsEndpoint)).toHaveLength(1);
  });
});

test('a position without a version shows unchanged until it is moved', async () => {
  failMoves(server);

  await readToOffset(device, 300);

  expect(getReadingPosition()).toBe(buildCfi(300));
});

test('what a device wrote offline in the old version arrives in the new one', async () => {
  const offlineDevice = await new TestDevice(server).launchApp();
  await offlineDevice.updateStatus({ isOnline: false });
  await republishTitle();
  await readToOffset(offlineDevice, 500, 'v1');

  await offlineDevice.updateStatus({ isOnline: true });
  await device.services.records.pullRecords();

  expect(getReadingPosition()).toBe(buildCfi(1500));
});

describe('with the old version downloaded, while another device reads the new one', () => {
  beforeEach(async () => {
    await requestDownload(device);
    await readToOffset(device, 300, 'v1');
    await republishTitle();
    await readToOffset(await new TestDevice(server).launchApp(), 1700, 'v2');
  });

  test('the newer position is reported once, in the downloaded version', async () => {
    const listener = listenForNewerProgress();

    await device.services.records.pullRecords();

    expect(listener.mock.calls).toMatchObject([[{ contentVersion: 'v1', position: buildCfi(700) }]]);
  });

  test('the last position stays until the newer one is moved', async () => {
    failMoves(server);

    await device.services.records.pullRecords();

    expect(getReadingPosition()).toBe(buildCfi(300));
  });

  test('updating the download shows the position as it was written', async () => {
    await device.services.records.pullRecords();

    await requestDownload(device, SECOND_VERSION);

    expect(getReadingPosition()).toBe(buildCfi(1700));
  });
});

describe('a loaded audiobook', () => {
  beforeEach(async () => {
    device.services.playback.playSource(createAudiobookSource(FIRST_VERSION), 75);
    await flushPromises();
  });

  async function pausePlayback() {
    device.services.playback.pausePlayback();
    await flushPromises();
  }

  function expectPlayback(status: string, contentVersion: string, positionSec: number) {
    const expectedState = { status, positionSec, source: { item: { contentVersion } } };
    expect(device.services.playback.store.getState()).toMatchObject(expectedState);
  }

  test('that is paused changes to the new version at the same moment of the recording', async () => {
    await pausePlayback();

    await republishTitle();

    expectPlayback('paused', 'v2', 135);
  });

  test('that plays is not interrupted', async () => {
    await republishTitle();

    expectPlayback('playing', 'v1', 75);
  });

  test('that played during the republish changes version when it is paused', async () => {
    await republishTitle();

    await pausePlayback();

    expectPlayback('paused', 'v2', 135);
  });
});
