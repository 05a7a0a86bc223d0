import { act, screen } from '@testing-library/react-native';

import { createMediaUrlEndpoint } from '@/domain/media/media';
import { PREPARATION_DELAY_MS } from '@/hooks/reader/use-prepared-reader';

import { buildTitle } from '../../support/catalog-builders';
import { createStrategistDevice, EPUB_KEY, requestDownload } from '../../support/download-helpers';
import { buildCfi } from '../../support/fake-reader-page';
import { flushPromises } from '../../support/flush-promises';
import { pressControl, renderApp } from '../../support/render-app';
import type { TestDevice } from '../../support/test-device';

let device: TestDevice;

beforeEach(() => {
  device = createStrategistDevice();
});

async function advanceTime(durationMs = PREPARATION_DELAY_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(flushPromises);
}

async function prepareOnTitleDetail() {
  await renderApp('titles/test-title', device);
  await advanceTime();
}

function savePosition(offset: number, itemType: 'ebook' | 'audio' = 'ebook') {
  const position = itemType === 'ebook' ? buildCfi(offset) : '60';
  device.services.records.saveProgress({ itemId: 'test-title', itemType, position, percent: offset / 30 });
}

function countPages() {
  return device.services.reader.store.getState().sessions.length;
}

function getEmptyPage() {
  return device.services.reader.store.getState().emptyPage;
}

function countOpenings() {
  return device.readerPage.commands.filter(({ type }) => type === 'openBook').length;
}

describe('on Title Detail', () => {
  test('Read shows the prepared page without opening the book again', async () => {
    await prepareOnTitleDetail();
    expect(countOpenings()).toBe(1);

    await pressControl('Read');

    expect(screen.getByLabelText('Position in book')).toBeOnTheScreen();
    expect(countOpenings()).toBe(1);
  });

  test('preparing writes no record', async () => {
    await prepareOnTitleDetail();

    expect(device.services.records.store.getState().progress.size).toBe(0);
  });

  test('a locked title is not prepared', async () => {
    device.server.account = { plan: 'none' };

    await prepareOnTitleDetail();

    expect(device.server.getRequests(createMediaUrlEndpoint)).toEqual([]);
  });

  test.each([
    [1_000_000, 1],
    [1_000_001, 0],
  ])('on a metered connection, a book of %i bytes has %i prepared pages', async (bytes, expectedCount) => {
    device.server.items = [buildTitle({ bytesByFileKey: { [EPUB_KEY]: bytes } })];
    device.status.setState({ isMetered: true });

    await prepareOnTitleDetail();

    expect(countPages()).toBe(expectedCount);
  });

  test('a chapter opens on that chapter, and not on the prepared page', async () => {
    await prepareOnTitleDetail();

    await pressControl(/Chapter 3/);

    expect(device.readerPage.getLastCommand('openBook')).toMatchObject({ cause: 'jump' });
  });

  test('a chapter opens in the empty page', async () => {
    await prepareOnTitleDetail();
    const emptyPage = getEmptyPage();

    await pressControl(/Chapter 3/);

    expect(device.services.reader.store.getState().sessions.map(({ page }) => page)).toEqual([emptyPage]);
    expect(screen.getByLabelText('Position in book')).toBeOnTheScreen();
  });

  test('a Reader on the prepared page releases the empty page', async () => {
    await prepareOnTitleDetail();

    await pressControl('Read');
    await advanceTime();

    expect(getEmptyPage()).toBeNull();
  });

  test('the background releases the empty page', async () => {
    await prepareOnTitleDetail();

    await act(() => device.updateStatus({ isForeground: false }));

    expect(getEmptyPage()).toBeNull();
  });

  test('a title without an ebook starts no empty page', async () => {
    device.server.items = [buildTitle({ hasEbook: false, epubKey: null, ebook: null })];

    await prepareOnTitleDetail();

    expect(getEmptyPage()).toBeNull();
  });

  test('Read opens at a position that was stored after the preparation', async () => {
    await prepareOnTitleDetail();
    await act(async () => savePosition(1200));

    await pressControl('Read');

    expect(device.readerPage.offset).toBe(1200);
  });

  test('Read opens the book after its preparation has failed', async () => {
    await prepareOnTitleDetail();
    await act(async () => device.readerPage.postEvent({ type: 'pageFailed', message: 'sectionIndex 0 failed' }));

    await pressControl('Read');

    expect(screen.getByRole('button', { name: 'Contents' })).toBeOnTheScreen();
  });

  test('the background releases the prepared page', async () => {
    await prepareOnTitleDetail();

    await act(() => device.updateStatus({ isForeground: false }));

    expect(countPages()).toBe(0);
  });

  test('the background keeps the page of an open Reader', async () => {
    await prepareOnTitleDetail();
    await pressControl('Read');

    await act(() => device.updateStatus({ isForeground: false }));

    expect(countPages()).toBe(1);
  });

  test('signing out releases the prepared page', async () => {
    await prepareOnTitleDetail();
    const { reader } = device.services;

    await act(() => device.switchAccount(null));
    await advanceTime();

    expect([reader.store.getState().sessions, countPages()]).toEqual([[], 0]);
  });
});

describe('on Home', () => {
  async function launchWithPosition(itemType: 'ebook' | 'audio') {
    await device.launchApp();
    savePosition(1200, itemType);
    await flushPromises();
    await renderApp('', device);
  }

  test('the launch starts no page', async () => {
    await launchWithPosition('ebook');

    expect(countPages()).toBe(0);
  });

  test('the book to continue is prepared at its position', async () => {
    await launchWithPosition('ebook');

    await advanceTime();

    expect(device.readerPage.offset).toBe(1200);
  });

  test('a title that continues as audio is not prepared', async () => {
    await launchWithPosition('audio');

    await advanceTime();

    expect([countPages(), getEmptyPage()]).toEqual([0, null]);
  });
});

describe('in Library', () => {
  async function prepareInLibrary({ isMetered = false, isOnDevice = false } = {}) {
    await device.launchApp();
    savePosition(1200);
    await device.services.itemCache.fetchDetail('test-title');
    if (isOnDevice) await requestDownload(device);
    await device.updateStatus({ isMetered });
    await renderApp('library', device);
    await advanceTime();
  }

  test('the book that was read last opens on its prepared page', async () => {
    await prepareInLibrary();
    expect(device.readerPage.offset).toBe(1200);

    await pressControl(/^Continue Handing Over/);

    expect(screen.getByLabelText('Position in book')).toBeOnTheScreen();
    expect(countOpenings()).toBe(1);
  });

  test('on a metered connection, a book on the device is prepared', async () => {
    await prepareInLibrary({ isMetered: true, isOnDevice: true });

    expect(countPages()).toBe(1);
  });

  test('on a metered connection, no URL is signed for a book that is not on the device', async () => {
    await prepareInLibrary({ isMetered: true });

    expect(device.server.getRequests(createMediaUrlEndpoint)).toEqual([]);
  });

  test('a book that is not prepared opens at its position in the empty page', async () => {
    await prepareInLibrary({ isMetered: true });

    await pressControl(/^Continue Handing Over/);

    expect(device.readerPage.commands.map(({ type }) => type)).toEqual([
      'setFonts',
      'setStyle',
      'openBook',
      'setHighlights',
    ]);
    expect(device.readerPage.offset).toBe(1200);
  });
});

test.each(['companion', 'situations/stuck-decision'])('the screen at "%s" starts an empty page', async (path) => {
  await renderApp(path, device);

  await advanceTime();

  expect(getEmptyPage()?.isStarted).toBe(true);
});

test('the rest of a book is fetched again after its transfer has failed', async () => {
  device.fileStore.failureFractionByKey.set(EPUB_KEY, 0.5);
  await renderApp('titles/test-title/read', device);

  await advanceTime(2000);

  expect(await device.services.contentFiles.findLocalPath(EPUB_KEY)).not.toBeNull();
});
