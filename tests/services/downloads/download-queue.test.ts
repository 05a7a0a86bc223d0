import { ApiError, NetworkError } from '@/domain/api/api-error';
import { createMediaUrlEndpoint } from '@/domain/media/media';

import { buildCourse } from '../../support/catalog-builders';
import {
  AUDIO_KEY,
  createStrategistDevice,
  getDownload,
  listFileNames,
  requestDownload,
} from '../../support/download-helpers';
import { flushPromises } from '../../support/flush-promises';
import type { TestDevice } from '../../support/test-device';

let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  device = await createStrategistDevice().launchApp();
});

afterEach(() => jest.useRealTimers());

describe('contents', () => {
  test('holds every format of the plan and the cover', async () => {
    await requestDownload(device);

    expect(listFileNames(device)).toEqual(['book.epub', 'chapter0.m4a', 'chapter1.m4a', 'chapter2.m4a', 'cover.jpg']);
  });

  test('omits a format outside the plan', async () => {
    device.server.account = { plan: 'explorer' };
    await device.launchApp();

    await requestDownload(device);

    expect(listFileNames(device)).toEqual(['book.epub', 'cover.jpg']);
  });

  test.each([
    ['strategist', 12],
    ['visionary', 13],
  ] as const)('a course on plan %s has %i files', async (plan, fileCount) => {
    device.server.account = { plan };
    device.server.items = [buildCourse()];
    await device.launchApp();

    await requestDownload(device);

    expect(listFileNames(device)).toHaveLength(fileCount);
  });
});

describe('a transfer that stalls after 40% of a file', () => {
  beforeEach(async () => {
    device.fileStore.stallFractionByKey.set(AUDIO_KEY, 0.4);
    await requestDownload(device);
    device.fileStore.stallFractionByKey.clear();
  });

  test('reports the bytes received across files', () => {
    expect(device.services.downloads.progressStore.getState()).toEqual({ receivedBytes: 2400, totalBytes: 4000 });
  });

  test.each([
    [29_999, 'downloading'],
    [30_000, 'failed'],
  ])('after %i ms without bytes is %s', async (elapsedMs, state) => {
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(getDownload(device)?.state).toBe(state);
  });

  test('does not time out while the app is in the background', async () => {
    await device.updateStatus({ isForeground: false });

    await jest.advanceTimersByTimeAsync(120_000);

    expect(getDownload(device)?.state).toBe('downloading');
  });

  test('gets a full timeout again when the app returns to the foreground', async () => {
    await device.updateStatus({ isForeground: false });
    await jest.advanceTimersByTimeAsync(29_000);
    await device.updateStatus({ isForeground: true });

    await jest.advanceTimersByTimeAsync(29_000);

    expect(getDownload(device)?.state).toBe('downloading');
  });

  test('never serves the partial file', async () => {
    await jest.advanceTimersByTimeAsync(30_000);
    await device.updateStatus({ isOnline: false });

    await expect(device.services.contentFiles.getUri(AUDIO_KEY)).rejects.toThrow(NetworkError);
  });

  test('ends with the exact byte count after a retry', async () => {
    await jest.advanceTimersByTimeAsync(30_000);

    await requestDownload(device);

    expect(await device.fileStore.getFileBytes(`documents/members/member-1/downloads/${AUDIO_KEY}`)).toBe(1000);
  });

  test('keeps a later download waiting', async () => {
    await requestDownload(device, buildCourse());

    expect(getDownload(device, 'test-course')?.state).toBe('queued');
  });

  test('lets a later download finish once it has failed', async () => {
    device.server.items.push(buildCourse());
    await requestDownload(device, buildCourse());

    await jest.advanceTimersByTimeAsync(30_000);
    await flushPromises();

    expect(getDownload(device, 'test-course')?.state).toBe('done');
  });

  test('leaves no file when it is cancelled', async () => {
    device.services.downloads.cancelDownload('test-title');
    await flushPromises();

    expect(listFileNames(device)).toEqual([]);
  });

  test('finishes when it is cancelled and requested again at once', async () => {
    device.services.downloads.cancelDownload('test-title');
    await requestDownload(device);

    expect(listFileNames(device)).toHaveLength(5);
  });

  test('fetches only the missing bytes after the app is killed', async () => {
    device.fileStore.fetchedBytes = 0;

    await device.launchApp();

    expect([getDownload(device)?.state, device.fileStore.fetchedBytes]).toEqual(['done', 1650]);
  });

  test('returns to the queue when Wi-Fi is lost', async () => {
    await device.updateStatus({ isMetered: true });

    expect(getDownload(device)?.state).toBe('queued');
  });
});

describe('on a cellular connection', () => {
  beforeEach(async () => {
    await device.updateStatus({ isMetered: true });
    await requestDownload(device);
  });

  test('fetches nothing by default', () => {
    expect(device.fileStore.fetchedBytes).toBe(0);
  });

  test('starts when Wi-Fi returns', async () => {
    await device.updateStatus({ isMetered: false });

    expect(getDownload(device)?.state).toBe('done');
  });

  test('starts when the Wi-Fi-only setting is turned off', async () => {
    device.services.downloads.setWifiOnly(false);
    await flushPromises();

    expect(getDownload(device)?.state).toBe('done');
  });
});

describe('failures', () => {
  test('a download requested offline fails at once', async () => {
    await device.updateStatus({ isOnline: false });

    await requestDownload(device);

    expect(getDownload(device)).toMatchObject({ state: 'failed', failure: 'network' });
  });

  test('a download that failed offline finishes after reconnecting', async () => {
    await device.updateStatus({ isOnline: false });
    await requestDownload(device);

    await device.updateStatus({ isOnline: true });

    expect(getDownload(device)?.state).toBe('done');
  });

  test('too little free space fails before any transfer', async () => {
    device.fileStore.freeBytes = 100_003_999;

    await requestDownload(device);

    expect([getDownload(device)?.failure, device.fileStore.fetchedBytes]).toEqual(['storage', 0]);
  });

  test('a 403 is recorded as a refusal', async () => {
    device.server.setHandler(createMediaUrlEndpoint, () => {
      throw new ApiError(403, 'entitlement_required', 'plan "none" does not include format "ebook"');
    });

    await requestDownload(device);

    expect(getDownload(device)?.failure).toBe('refused');
  });

  test('a response of the wrong size is not kept', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    device.fileStore.remoteFiles.set(AUDIO_KEY, '<html>Sign in to the hotel Wi-Fi</html>');

    await requestDownload(device);

    expect([getDownload(device)?.state, listFileNames(device)]).toEqual(['failed', ['book.epub', 'chapter0.m4a']]);
  });
});
