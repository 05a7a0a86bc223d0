import { act, screen } from '@testing-library/react-native';

import { buildTitle } from '../../support/catalog-builders';
import { buildCfi, buildCfiRange, buildSyncMap } from '../../support/fake-reader-page';
import { MEMBER_UID } from '../../support/fake-server';
import { flushPromises } from '../../support/flush-promises';
import { buildProgress } from '../../support/record-builders';
import { pressControl, renderApp } from '../../support/render-app';
import { TestDevice } from '../../support/test-device';

const SYNC_MAP_KEY = 'content/test-title/audio/sync.json';

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
  device.server.account = { plan: 'strategist' };
  device.server.items = [buildTitle({ syncMapKey: SYNC_MAP_KEY })];
  device.fileStore.remoteFiles.set('content/test-title/ebook/book.epub', 'EPUB');
  device.fileStore.remoteFiles.set(SYNC_MAP_KEY, JSON.stringify(buildSyncMap()));
  device.server
    .getSyncStore()
    .saveRecords([buildProgress({ itemType: 'ebook', position: buildCfi(1200), percent: 40 })]);
});

async function openReader(query = '') {
  await renderApp(`titles/test-title/read${query}`, device);
  await screen.findByRole('button', { name: 'Contents' });
  await act(flushPromises);
}

function turnPage() {
  return act(async () => device.readerPage.turnPage());
}

function getPercent() {
  return device.services.records.getProgress('ebook', 'test-title')?.percent;
}

describe('after a page turn during a visit', () => {
  beforeEach(async () => {
    await openReader(`?cfi=${encodeURIComponent(buildCfi(200))}`);
    await turnPage();
  });

  test('"Return to 40%" shows the reading position', async () => {
    await pressControl('Return to 40%');

    expect(device.readerPage.offset).toBe(1200);
  });

  test('"Continue here" stores the visible page', async () => {
    await pressControl('Continue here');

    expect(getPercent()).toBe(10);
  });
});

describe('a chapter opened from Title Detail', () => {
  beforeEach(async () => {
    await renderApp('titles/test-title', device);
    await screen.findByText('Chapter 3');
    await pressControl(/Chapter 3/);
    await screen.findByRole('button', { name: 'Contents' });
    await act(flushPromises);
  });

  test('becomes the position', () => {
    expect(getPercent()).toBeCloseTo(66.7, 1);
  });

  test('is not opened again after a new sign-in', async () => {
    await turnPage();

    await act(() => device.switchAccount(null));
    await act(() => device.switchAccount(MEMBER_UID));
    await screen.findByRole('button', { name: 'Contents' });

    expect(getPercent()).toBe(70);
  });
});

describe('switching format', () => {
  test('"Listen from here" continues a read-along that was paused on the page', async () => {
    await openReader();
    await pressControl('Read along');
    await act(() => device.audioEngine.advanceTime(4));
    await pressControl('Pause narration');

    await pressControl('Listen from here');

    expect(device.services.playback.store.getState()).toMatchObject({ status: 'playing', positionSec: 76 });
  });

  test('"Read from here" keeps a page that starts in the middle of the sentence', async () => {
    const sentence = { cfiRange: buildCfiRange(1130, 90), text: 'A long sentence.', startSec: 70, endSec: 76 };
    device.fileStore.remoteFiles.set(SYNC_MAP_KEY, JSON.stringify([sentence]));
    await openReader();
    await pressControl('Listen from here');

    await pressControl('Read from here');

    expect(device.readerPage.offset).toBe(1200);
  });

  test('a reconnection stays silent after "Read from here" on a failed stream', async () => {
    await openReader();
    await pressControl('Listen from here');
    await act(() => device.updateStatus({ isOnline: false }));
    await act(() => device.audioEngine.failTrack());
    await pressControl('Read from here');

    await act(() => device.updateStatus({ isOnline: true }));

    expect(device.audioEngine.isPlaying).toBe(false);
  });
});
