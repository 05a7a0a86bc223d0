import { createMediaUrlEndpoint } from '@/domain/media/media';

import { AUDIO_KEY, createStrategistDevice, getDownload, requestDownload } from '../../support/download-helpers';
import { flushPromises } from '../../support/flush-promises';
import type { TestDevice } from '../../support/test-device';

const AUDIO_PATH = `documents/members/member-1/downloads/${AUDIO_KEY}` as const;
const AUDIO_TEXT = Array.from({ length: 250 }, (_value, index) => String(index).padStart(4, '0')).join('');
const COVER_KEY = 'public/cover.jpg';

let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  device = await createStrategistDevice().launchApp();
  device.fileStore.remoteFiles.set(AUDIO_KEY, AUDIO_TEXT);
});

afterEach(() => jest.useRealTimers());

const getStoredBytes = () => device.services.downloads.usageStore.getState().storedBytes;
const getCoverUri = () => device.services.downloads.coverUriStore.getState()['test-title'];

async function waitForStallTimeout() {
  await jest.advanceTimersByTimeAsync(30_000);
  await flushPromises();
}

describe('a file that stalls after 400 of its 1,000 bytes', () => {
  beforeEach(async () => {
    device.fileStore.stallFractionByKey.set(AUDIO_KEY, 0.4);
    await requestDownload(device);
    device.fileStore.stallFractionByKey.clear();
  });

  const continuations: [string, () => Promise<unknown>][] = [
    ['a retry', () => waitForStallTimeout().then(() => requestDownload(device))],
    ['a relaunch', () => device.launchApp()],
    ['a failure and a relaunch', () => waitForStallTimeout().then(() => device.launchApp())],
    [
      'a wait for Wi-Fi',
      () => device.updateStatus({ isMetered: true }).then(() => device.updateStatus({ isMetered: false })),
    ],
  ];

  test.each(continuations)('fetches no byte twice after %s', async (_description, continueDownload) => {
    await continueDownload();

    expect([getDownload(device)?.state, device.fileStore.fetchedBytes]).toEqual(['done', 4050]);
  });

  test.each([false, true])('ends with the right bytes when ignoresRange is %s', async (ignoresRange) => {
    device.fileStore.ignoresRange = ignoresRange;

    await device.launchApp();

    expect(await device.fileStore.readText(AUDIO_PATH)).toBe(AUDIO_TEXT);
  });

  test('resumes with a new URL after the first has expired', async () => {
    device.server.clock.advanceTime(3_600_000);

    await device.launchApp();

    const urls = device.fileStore.requestedUrls.filter((url) => url.includes(AUDIO_KEY));
    expect(new Set(urls).size).toBe(2);
  });

  test('needs free space only for the missing bytes', async () => {
    device.fileStore.freeBytes = 100_001_600;

    await device.launchApp();

    expect(getDownload(device)?.state).toBe('done');
  });

  test('counts toward the storage used while it downloads', () => {
    expect(getStoredBytes()).toBe(2400);
  });

  test('counts toward the storage used after it fails and the app relaunches offline', async () => {
    await waitForStallTimeout();
    await device.updateStatus({ isOnline: false });

    await device.launchApp();

    expect([getDownload(device)?.state, getStoredBytes()]).toEqual(['failed', 2400]);
  });

  test('uses no storage once it is removed', async () => {
    device.services.downloads.deleteDownload('test-title');
    await flushPromises();

    expect([getStoredBytes(), device.fileStore.files.size]).toEqual([0, 0]);
  });
});

test('a transfer that breaks off continues automatically with a newly signed URL', async () => {
  device.fileStore.failureFractionByKey.set(AUDIO_KEY, 0.4);

  await requestDownload(device);

  const signatures = device.server.getRequests(createMediaUrlEndpoint).filter(({ body }) => body.fileKey === AUDIO_KEY);
  expect([signatures.length, device.fileStore.fetchedBytes]).toEqual([2, 4050]);
});

test('a transfer that breaks off without adding a byte fails', async () => {
  device.fileStore.failureFractionByKey.set(AUDIO_KEY, 0);

  await requestDownload(device);

  expect(getDownload(device)?.failure).toBe('network');
});

test('a partial file that has every byte is not requested again', async () => {
  device.fileStore.stallFractionByKey.set(AUDIO_KEY, 1);
  await requestDownload(device);

  await device.launchApp();

  expect([getDownload(device)?.state, device.fileStore.fetchedBytes]).toEqual(['done', 4050]);
});

test('a cover that stalls does not delay the download', async () => {
  device.fileStore.stallFractionByKey.set(COVER_KEY, 0);

  await requestDownload(device);

  expect(getDownload(device)?.state).toBe('done');
});

describe('a cover that fails', () => {
  beforeEach(async () => {
    device.fileStore.failureFractionByKey.set(COVER_KEY, 0.5);
    await requestDownload(device);
  });

  test('leaves the download done', () => {
    expect([getDownload(device)?.state, getCoverUri()]).toEqual(['done', undefined]);
  });

  test('is fetched at the next launch', async () => {
    await device.launchApp();

    expect([getCoverUri(), getStoredBytes()]).toEqual([expect.stringMatching(/cover\.jpg$/), 4050]);
  });

  test('is fetched when the connection returns', async () => {
    await device.updateStatus({ isOnline: false });

    await device.updateStatus({ isOnline: true });

    expect(getCoverUri()).toMatch(/cover\.jpg$/);
  });
});
