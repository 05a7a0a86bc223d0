import { act, screen } from '@testing-library/react-native';

import { moveAnchorsEndpoint } from '@/domain/anchors/anchor';
import type { MemberRecord } from '@/domain/sync/records';
import { requestDownload } from '@/tests/support/download-helpers';
import { buildCfi, buildCfiRange } from '@/tests/support/fake-reader-page';
import { flushPromises } from '@/tests/support/flush-promises';
import { buildBookmark, buildHighlight, buildProgress } from '@/tests/support/record-builders';
import { pressControl, renderApp } from '@/tests/support/render-app';
import { failMoves, SECOND_VERSION, serveMoves } from '@/tests/support/republished-title';
import { TestDevice } from '@/tests/support/test-device';

const READER_PATH = 'titles/test-title/read';
const READING = buildProgress({ itemType: 'ebook', contentVersion: 'v1', position: buildCfi(300), percent: 10 });

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
  device.server.account = { plan: 'strategist' };
  device.server.items = [SECOND_VERSION];
  device.fileStore.remoteFiles.set('content/test-title/ebook/book.epub', new Uint8Array(1000));
  serveMoves(device.server);
});

/** Stores the records on the device, as a launch before the republish would have. */
async function storeRecords(...records: MemberRecord[]) {
  await device.launchApp();
  for (const record of records) device.services.records.saveRecord(record);
  await flushPromises();
}

async function getOpeningTarget() {
  await screen.findByRole('button', { name: 'Contents' });
  return device.readerPage.getLastCommand('openBook')?.target;
}

describe('the Reader', () => {
  test('opens at the moved position', async () => {
    await storeRecords(READING);

    await renderApp(READER_PATH, device);

    expect(await getOpeningTarget()).toMatchObject({ cfi: buildCfi(1300) });
  });

  test('opens without a request when the position is of its version', async () => {
    await storeRecords({ ...READING, contentVersion: 'v2' });

    await renderApp(READER_PATH, device);

    expect(await getOpeningTarget()).toMatchObject({ cfi: buildCfi(300) });
    expect(device.server.getRequests(moveAnchorsEndpoint)).toEqual([]);
  });

  test('offers Retry when the move fails, and then opens at the moved position', async () => {
    await storeRecords(READING);
    failMoves(device.server);
    await renderApp(READER_PATH, device);
    await screen.findByRole('button', { name: 'Retry' });
    serveMoves(device.server);

    await pressControl('Retry');

    expect(await getOpeningTarget()).toMatchObject({ cfi: buildCfi(1300) });
  });

  test('opens a download by percent when the move fails, and says so', async () => {
    failMoves(device.server);
    await storeRecords(READING);
    await device.services.itemCache.fetchDetail('test-title');
    await requestDownload(device);

    await renderApp(READER_PATH, device);

    expect(await getOpeningTarget()).toEqual({ offset: 300 });
    expect(screen.getByText('This title was updated, so your place may be a little off.')).toBeOnTheScreen();
  });

  test('marks a citation of another version at its moved range', async () => {
    const cfiRange = encodeURIComponent(buildCfiRange(200, 40));

    await renderApp(`${READER_PATH}?markedCfiRange=${cfiRange}&contentVersion=v1`, device);

    expect(await getOpeningTarget()).toEqual({ cfi: buildCfiRange(1200, 40), isMarked: true });
  });

  test('draws a highlight at its moved range', async () => {
    await storeRecords(READING, buildHighlight({ cfiRange: buildCfiRange(310, 20) }));

    await renderApp(READER_PATH, device);
    await getOpeningTarget();

    expect(device.readerPage.getLastCommand('setHighlights')?.highlights).toMatchObject([
      { cfiRange: buildCfiRange(1310, 20) },
    ]);
  });
});

test('the Player resumes at the moved position', async () => {
  await storeRecords(buildProgress({ contentVersion: 'v1', position: '18' }));

  await renderApp('titles/test-title/listen', device);
  await act(flushPromises);

  expect(device.services.playback.store.getState()).toMatchObject({ status: 'playing', positionSec: 78 });
});

describe('a bookmark in Library', () => {
  test('shows its time in the chapter, as the Player does', async () => {
    await storeRecords(buildBookmark({ contentVersion: 'v2', position: '90' }));

    await renderApp('library?section=bookmarks', device);

    expect(await screen.findByText('0:30')).toBeOnTheScreen();
  });

  test('shows its percent rounded down, as the Reader does', async () => {
    await storeRecords(
      buildBookmark({ itemType: 'ebook', contentVersion: 'v2', position: buildCfi(590), percent: 19.7 }),
    );

    await renderApp('library?section=bookmarks', device);

    expect(await screen.findByText('19%')).toBeOnTheScreen();
  });

  test('shows the percent and the chapter of the new version', async () => {
    await storeRecords(
      buildBookmark({ itemType: 'ebook', contentVersion: 'v1', position: buildCfi(1200), percent: 40 }),
    );

    await renderApp('library?section=bookmarks', device);

    expect(await screen.findByText('73%')).toBeOnTheScreen();
    expect(screen.getByText('Chapter 3')).toBeOnTheScreen();
  });
});
