import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ApiError } from '@/domain/api/api-error';
import { createMediaUrlEndpoint } from '@/domain/media/media';
import type { ReaderEvent } from '@/domain/reader/reader-protocol';

import { pressAndroidBack, testOnAndroid } from '../../support/android-back';
import { buildTitle } from '../../support/catalog-builders';
import { buildCfiRange, buildSyncMap } from '../../support/fake-reader-page';
import { flushPromises } from '../../support/flush-promises';
import { buildHighlight } from '../../support/record-builders';
import { pressControl, renderApp } from '../../support/render-app';
import { TestDevice } from '../../support/test-device';

const SYNC_MAP_KEY = 'content/test-title/audio/sync.json';
const BOUNDS = { top: 100, bottom: 130 };

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
  device.server.account = { plan: 'strategist' };
  device.server.items = [
    buildTitle({ syncMapKey: SYNC_MAP_KEY }),
    buildTitle({ id: 'next-title', name: 'Stepping Back' }),
  ];
  device.fileStore.remoteFiles.set('content/test-title/ebook/book.epub', 'EPUB');
  device.fileStore.remoteFiles.set(SYNC_MAP_KEY, JSON.stringify(buildSyncMap()));
});

async function openReader(query = '') {
  await renderApp(`titles/test-title/read${query}`, device);
  await screen.findByRole('button', { name: 'Contents' });
}

async function postPageEvent(event: ReaderEvent) {
  await act(async () => device.readerPage.postEvent(event));
}

function selectText(text = 'Name the outcome.') {
  return postPageEvent({
    type: 'selectionChanged',
    selection: { text, cfiRange: buildCfiRange(10, 17), offset: 10, bounds: BOUNDS },
  });
}

async function slideToPercent(percent: number) {
  await fireEvent(screen.getByLabelText('Position in book'), 'slidingComplete', percent);
  await act(flushPromises);
}

async function typeNote(note: string) {
  await selectText();
  await pressControl('Note');
  await fireEvent.changeText(screen.getByLabelText('Your note'), note);
}

function getHighlights() {
  return [...device.services.records.store.getState().highlight.values()];
}

describe('opening', () => {
  test('Retry opens the book once the server answers again', async () => {
    device.server.setHandler(createMediaUrlEndpoint, () => Promise.reject(new TypeError('Network request failed')));
    await renderApp('titles/test-title/read', device);
    await screen.findByText('You’re offline');

    device.server.setHandler(createMediaUrlEndpoint, ({ body }) => ({
      url: `https://media.test/${body.fileKey}`,
      expiresAt: 0,
    }));
    await pressControl('Retry');

    expect(await screen.findByText('1 min left in chapter')).toBeOnTheScreen();
  });

  test('a 403 from the server opens Plans', async () => {
    device.server.setHandler(createMediaUrlEndpoint, () =>
      Promise.reject(new ApiError(403, 'entitlement_required', 'locked')),
    );

    await renderApp('titles/test-title/read', device);

    expect(await screen.findByText('Read Handing Over')).toBeOnTheScreen();
  });

  test('audioSec opens on the sentence that is narrated then', async () => {
    await openReader('?audioSec=64');

    expect(device.readerPage.getLastCommand('openBook')?.target).toMatchObject({
      cfi: 'epubcfi(/6/4!/4/2,/1:50,/1:99)',
      isMarked: true,
    });
  });

  test('the stored settings reach the page before the book does', async () => {
    await device.launchApp();
    device.services.readerSettings.updateSettings({ fontSizePt: 32 });
    await flushPromises();

    await openReader();

    expect(device.readerPage.commands.slice(0, 3)).toMatchObject([
      { type: 'setFonts' },
      { type: 'setStyle', style: { fontSizePt: 32 } },
      { type: 'openBook' },
    ]);
  });

  test('the offer of a newer audio position navigates to its sentence', async () => {
    await openReader();
    await act(async () =>
      device.services.records.saveProgress({ itemId: 'test-title', itemType: 'audio', position: '91', percent: 50 }),
    );

    await pressControl('Go there');

    expect(device.readerPage.offset).toBe(1500);
  });
});

describe('controls', () => {
  test('a page turn hides the controls', async () => {
    await openReader();

    await act(async () => device.readerPage.turnPage());

    expect(screen.queryByRole('button', { name: 'Contents' })).toBeNull();
  });

  test('a slider jump can be undone', async () => {
    await openReader();
    await slideToPercent(70);

    await pressControl('Return to 0%');

    expect(device.readerPage.offset).toBe(0);
  });

  test('Contents opens a chapter', async () => {
    await openReader();

    await pressControl('Contents');
    await pressControl(/Chapter 3/);

    expect(screen.getByText('66%')).toBeOnTheScreen();
  });

  test('choosing a font sends the page only that font', async () => {
    await openReader();

    await pressControl('Reader settings');
    await pressControl('Atkinson', 'radio');

    const families = device.readerPage.getLastCommand('setFonts')?.files.map(({ family }) => family);
    expect(new Set(families)).toEqual(new Set(['Atkinson']));
  });

  test('a bookmark navigates to its page', async () => {
    await openReader();
    await slideToPercent(40);
    await pressControl('Add bookmark');
    await slideToPercent(80);

    await pressControl('Contents');
    await pressControl('Bookmarks', 'radio');
    await pressControl(/Text at 1200/);

    expect(screen.getByRole('button', { name: 'Remove bookmark' })).toBeOnTheScreen();
  });

  test('"Listen from here" plays from the first sentence of the page', async () => {
    await openReader();
    await slideToPercent(40);

    await pressControl('Listen from here');

    expect(device.services.playback.store.getState()).toMatchObject({ positionSec: 72 });
  });

  test('an external link opens only after the member agrees', async () => {
    await openReader();
    await postPageEvent({ type: 'externalLinkTapped', url: 'https://example.com/' });
    expect(Linking.openURL).not.toHaveBeenCalled();

    await pressControl('Open link');

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/');
  });

  test('a link to another app is not offered', async () => {
    await openReader();

    await postPageEvent({ type: 'externalLinkTapped', url: 'cairnway://profile/delete' });

    expect(screen.queryByText('Open this link?')).toBeNull();
  });

  test('the end of the book suggests another title on its topic', async () => {
    await openReader();
    await slideToPercent(100);

    await postPageEvent({ type: 'endReached' });

    expect(await screen.findByText('More on Delegation')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save Stepping Back' })).toBeOnTheScreen();
  });
});

describe('highlights', () => {
  beforeEach(() => openReader());

  test('a colour saves the selection as a highlight', async () => {
    await selectText();

    await pressControl('Highlight blue');

    expect(getHighlights()).toMatchObject([
      { color: 'blue', text: 'Name the outcome.', chapterName: 'Chapter 1', note: null },
    ]);
  });

  test('a tapped highlight changes colour in place', async () => {
    await act(async () => device.services.records.saveRecord(buildHighlight()));
    device.server.clock.advanceTime(1000);
    await postPageEvent({ type: 'highlightTapped', id: 'highlight-1', bounds: BOUNDS });

    await pressControl('Highlight pink');

    expect(getHighlights()).toMatchObject([{ id: 'highlight-1', color: 'pink' }]);
  });

  test('the page receives no highlight beyond the adjacent sections', async () => {
    await act(async () => {
      device.services.records.saveRecord(buildHighlight());
      device.services.records.saveRecord(buildHighlight({ id: 'highlight-2', cfiRange: buildCfiRange(2000, 9) }));
    });

    expect(device.readerPage.getLastCommand('setHighlights')?.highlights).toMatchObject([{ id: 'highlight-1' }]);
  });

  test('a selection past the limit is refused with the limit', async () => {
    await selectText('a'.repeat(5001));

    await pressControl('Highlight yellow');

    expect(screen.getByText('A highlight holds up to 5,000 characters. Select less text.')).toBeOnTheScreen();
  });

  test('Copy puts the selection on the clipboard', async () => {
    await selectText();

    await pressControl('Copy');

    expect(device.shareSheet.copiedTexts).toEqual(['Name the outcome.']);
  });

  test('Ask opens the Companion', async () => {
    await selectText();

    await pressControl('Ask');

    expect(screen.getByRole('tab', { name: 'Companion', selected: true })).toBeOnTheScreen();
  });

  test('a note is saved with its highlight', async () => {
    await typeNote(' Try on Monday. ');

    await pressControl('Save note');

    expect(getHighlights()).toMatchObject([{ note: 'Try on Monday.' }]);
  });

  test('dismissing an unsaved note asks first and keeps the text', async () => {
    await typeNote('Try on Monday.');

    await pressControl('Dismiss');
    await pressControl('Keep writing');

    expect(screen.getByDisplayValue('Try on Monday.')).toBeOnTheScreen();
  });

  test('a note past the limit says by how much', async () => {
    await typeNote('a'.repeat(5003));

    expect(screen.getByText('This note is 3 characters too long.')).toBeOnTheScreen();
  });
});

testOnAndroid('Android’s Back closes the Highlight menu and stays in the book', async () => {
  await openReader();
  await selectText();

  await pressAndroidBack();

  expect(screen.queryByLabelText('Highlight menu')).toBeNull();
  expect(screen.getByRole('button', { name: 'Contents' })).toBeOnTheScreen();
});
