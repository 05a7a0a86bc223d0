import { act, screen } from '@testing-library/react-native';

import { fillFields } from '../../support/fill-fields';
import { buildHighlight } from '../../support/record-builders';
import { pressControl, renderApp, restartApp } from '../../support/render-app';
import { TestDevice } from '../../support/test-device';

const HIGHLIGHTS_PATH = 'library?section=highlights';

let device: TestDevice;

async function renderHighlight(note: string | null) {
  device = new TestDevice();
  device.server.getSyncStore().saveRecords([buildHighlight({ note })]);
  await renderApp(HIGHLIGHTS_PATH, device);
}

function getNotes() {
  return [...device.services.records.store.getState().highlight.values()].map(({ note }) => note);
}

test('shows a note of 40 lines without a line limit', async () => {
  await renderHighlight('One line.\n'.repeat(40));

  expect((await screen.findByText(/^One line/)).props.numberOfLines).toBeUndefined();
});

test('adds a note to a highlight', async () => {
  await renderHighlight(null);
  await pressControl('Add a note');
  await fillFields({ 'Your note': 'Try on Monday.' });

  await pressControl('Save note');

  expect(screen.getByText('Try on Monday.')).toBeOnTheScreen();
});

describe('while a note is being edited', () => {
  beforeEach(async () => {
    await renderHighlight('Try on Monday.');
    await pressControl('Edit note');
    await fillFields({ 'Your note': 'Try on Friday.' });
  });

  test('saving sends it to the server', async () => {
    await pressControl('Save note');

    expect(device.server.getSyncStore().getRecords('highlight')).toMatchObject([{ note: 'Try on Friday.' }]);
  });

  test('saving an empty text removes the note', async () => {
    await fillFields({ 'Your note': ' ' });

    await pressControl('Save note');

    expect(getNotes()).toEqual([null]);
  });

  test('saving keeps it although the highlight was deleted meanwhile', async () => {
    await act(async () => device.services.records.deleteRecord(buildHighlight()));

    await pressControl('Save note');

    expect(getNotes()).toEqual(['Try on Friday.']);
  });

  test('a restart leaves the saved note and offers the unsaved text', async () => {
    await restartApp(HIGHLIGHTS_PATH, device);

    await pressControl('Finish your unsaved note');

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Try on Friday.');
    expect(getNotes()).toEqual(['Try on Monday.']);
  });

  test('discarding leaves no unsaved text', async () => {
    await pressControl('Dismiss');
    await pressControl('Discard');

    await pressControl('Edit note');

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Try on Monday.');
  });
});

test('offers a note that was being written on a new selection in the Reader when the app was killed', async () => {
  const { cfiRange, text } = buildHighlight();
  const selection = { cfiRange, text, offset: 10, bounds: { top: 100, bottom: 130 } };
  device = new TestDevice();
  device.server.account = { plan: 'explorer' };
  device.fileStore.remoteFiles.set('content/test-title/ebook/book.epub', 'EPUB');
  await renderApp('titles/test-title/read', device);
  await screen.findByRole('button', { name: 'Contents' });
  await act(async () => device.readerPage.postEvent({ type: 'selectionChanged', selection }));
  await pressControl('Note');
  await fillFields({ 'Your note': 'Try on Monday.' });

  await restartApp(HIGHLIGHTS_PATH, device);
  await pressControl('Finish your unsaved note');

  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Try on Monday.');
});
