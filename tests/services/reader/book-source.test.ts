import { ApiError, NetworkError } from '@/domain/api/api-error';
import { createMediaUrlEndpoint } from '@/domain/media/media';
import type { EbookTitle } from '@/services/reader/reading-position';
import { buildTitle } from '@/tests/support/catalog-builders';
import { createStrategistDevice, EPUB_KEY, requestDownload } from '@/tests/support/download-helpers';
import { flushPromises } from '@/tests/support/flush-promises';
import type { TestDevice } from '@/tests/support/test-device';

/** Three blocks: 32,768 times "a", as many times "b", and "end". */
const CONTENT = `${'a'.repeat(32_768)}${'b'.repeat(32_768)}end`;
const title = buildTitle({ bytesByFileKey: { [EPUB_KEY]: CONTENT.length } }) as EbookTitle;

let device: TestDevice;

beforeEach(async () => {
  device = createStrategistDevice();
  device.server.items = [title];
  device.fileStore.remoteFiles.set(EPUB_KEY, CONTENT);
  await device.launchApp();
});

/** Prepares the title, which fetches no more than the page requests. */
async function prepareSession() {
  const { reader } = device.services;
  await reader.prepareSession(title);
  const session = reader.findPreparedSession(title);
  if (!session) throw new Error('no session is prepared');
  session.page.attachView(device.readerPage);
  device.readerPage.startPage(session.page.receiveMessage);
  await flushPromises();
  return session;
}

async function openSession() {
  const session = await prepareSession();
  device.services.reader.openSession(session);
  await flushPromises();
  return session;
}

async function requestBlocks(firstIndex: number, blockCount = 1) {
  device.readerPage.postEvent({ type: 'blocksRequested', firstIndex, blockCount });
  await flushPromises();
  return atob(device.readerPage.getLastCommand('receiveBlocks')?.base64 ?? '');
}

function refuseSigning() {
  device.server.setHandler(createMediaUrlEndpoint, () =>
    Promise.reject(new ApiError(403, 'entitlement_required', 'locked')),
  );
}

function failNextRange(status: number) {
  jest.spyOn(device.fileStore, 'handleRangeRequest').mockReturnValueOnce(new Response(null, { status }));
}

describe('before the file is on the device', () => {
  test('consecutive blocks are one range request that ends with the file', async () => {
    await prepareSession();

    await requestBlocks(1, 2);

    expect(device.fileStore.requestedRanges).toEqual(['bytes=32768-65538']);
  });

  test('a block arrives without a transfer of the whole file', async () => {
    await prepareSession();

    expect(await requestBlocks(2)).toBe('end');
    expect(device.fileStore.fetchedBytes).toBe(0);
  });

  test('range requests share one signed URL', async () => {
    await prepareSession();

    await requestBlocks(0);
    await requestBlocks(2);

    expect(device.server.getRequests(createMediaUrlEndpoint)).toHaveLength(1);
  });

  test('an expired URL is signed again', async () => {
    await prepareSession();
    failNextRange(403);

    expect(await requestBlocks(2)).toBe('end');
    expect(device.server.getRequests(createMediaUrlEndpoint)).toHaveLength(2);
  });

  test('an expired URL that the server refuses to renew fails with the refusal', async () => {
    const { loader } = await prepareSession();
    failNextRange(403);
    refuseSigning();

    await requestBlocks(2);

    expect(loader.store.getState().error).toMatchObject({ code: 'entitlement_required' });
  });

  test('a block comes from the whole file when the server ignores Range', async () => {
    device.fileStore.ignoresRange = true;
    await prepareSession();

    expect(await requestBlocks(2)).toBe('end');
  });

  test('a block fails with a network error when offline', async () => {
    const { loader } = await prepareSession();
    await device.updateStatus({ isOnline: false });

    await requestBlocks(2);

    expect(loader.store.getState().error).toBeInstanceOf(NetworkError);
  });
});

describe('the remainder', () => {
  test('is stored once the Reader is open, so that a later block needs no connection', async () => {
    await openSession();
    await device.updateStatus({ isOnline: false });

    expect(await requestBlocks(2)).toBe('end');
  });

  test('leaves the book open on range requests when it fails', async () => {
    device.fileStore.failureFractionByKey.set(EPUB_KEY, 0.5);

    const { loader } = await openSession();

    expect(await requestBlocks(2)).toBe('end');
    expect(loader.store.getState()).toMatchObject({ status: 'open', remainderError: expect.any(NetworkError) });
  });

  test('closes a prepared book when the server refuses it', async () => {
    const session = await prepareSession();
    refuseSigning();

    device.services.reader.openSession(session);
    await flushPromises();

    expect(session.loader.store.getState()).toMatchObject({ status: 'failed', error: { status: 403 } });
  });
});

describe('a downloaded book', () => {
  test('opens without a request', async () => {
    await requestDownload(device, { ...title, coverUrl: null });
    await device.updateStatus({ isOnline: false });

    await openSession();

    expect(await requestBlocks(2)).toBe('end');
  });

  test('continues on range requests when it is removed while prepared', async () => {
    await requestDownload(device, { ...title, coverUrl: null });
    await prepareSession();

    await device.services.downloads.deleteDownload(title.id);

    expect(await requestBlocks(2)).toBe('end');
  });
});
