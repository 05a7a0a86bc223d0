import { hash } from 'node:crypto';

import { AppState, Platform } from 'react-native';

import type { TransferOptions } from '@/services/files/file-store';
import { nativeFileStore as fileStore } from '@/services/files/native-file-store';

import { FakeMediaHost, mockNativeDownloadTask } from '../support/native-download-task';

const PATH = 'documents/test/chapter.m4a.partial';
const TOTAL_BYTES = 5_000_000;
const CONTENT = Uint8Array.from({ length: TOTAL_BYTES }, (_value, index) => index % 251);

let host: FakeMediaHost;

beforeEach(async () => {
  AppState.currentState = 'active';
  host = new FakeMediaHost(CONTENT);
  mockNativeDownloadTask(host);
  await fileStore.deleteDirectory('documents/test');
});

function resumeDownload(options: TransferOptions = {}) {
  return fileStore.resumeDownload(
    host.validUrl,
    { path: PATH, totalBytes: TOTAL_BYTES },
    'cache/test/segment',
    options,
  );
}

async function hashStoredFile() {
  return hash('sha256', await fileStore.readBytes(PATH, 0, 2 * TOTAL_BYTES));
}

test('fetches a whole file', async () => {
  await resumeDownload();

  expect(await hashStoredFile()).toBe(hash('sha256', CONTENT));
});

test('leaves a response of the wrong size for the caller to detect', async () => {
  host.content = new Uint8Array(38);

  await resumeDownload();

  expect(await fileStore.getFileBytes(PATH)).toBe(38);
});

test('requests the rest of the file at once in the background', async () => {
  AppState.currentState = 'background';

  await resumeDownload();

  expect(host.requestedRanges).toHaveLength(1);
});

test('requests nothing after an abort', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(resumeDownload({ signal: controller.signal })).rejects.toThrow();
  expect(host.requestedRanges).toEqual([]);
});

describe('after the connection is lost at byte 2,500,000 and the URL is renewed', () => {
  beforeEach(async () => {
    host.maxSentBytes = 2_500_000;
    await expect(resumeDownload()).rejects.toThrow('Unable to download');
    Object.assign(host, {
      maxSentBytes: Infinity,
      sentBytes: 0,
      validUrl: 'https://media.test/chapter.m4a?signature=2',
    });
  });

  test('fetches the rest: from that byte on Android, and from the last whole segment on iOS', async () => {
    await resumeDownload();

    expect(host.sentBytes).toBe(Platform.select({ android: 2_500_000, ios: 3_000_000 }));
  });

  test.each([
    [false, 'active'],
    [true, 'active'],
    [false, 'background'],
  ] as const)('ends with the right bytes when ignoresRange is %s and the app is %s', async (ignoresRange, appState) => {
    host.ignoresRange = ignoresRange;
    AppState.currentState = appState;

    await resumeDownload();

    expect(await hashStoredFile()).toBe(hash('sha256', CONTENT));
  });

  test('reports progress that includes the stored bytes', async () => {
    const onProgress = jest.fn();

    await resumeDownload({ onProgress });

    expect(onProgress).toHaveBeenLastCalledWith({ receivedBytes: TOTAL_BYTES, totalBytes: TOTAL_BYTES });
  });
});
