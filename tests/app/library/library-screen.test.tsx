import { fireEvent, screen } from '@testing-library/react-native';
import { captureRef } from 'react-native-view-shot';

import type { MemberRecord } from '@/domain/sync/records';

import { buildBookmark, buildFollow, buildHighlight, buildSavedTitle } from '../../support/record-builders';
import { pressControl, renderApp } from '../../support/render-app';
import { TestDevice } from '../../support/test-device';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => btoa('PNG')) }));

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
  device.server.account = { plan: 'strategist' };
});

async function renderSection(section: string, records: MemberRecord[]) {
  device.server.getSyncStore().saveRecords(records);
  await renderApp(`library?section=${section}`, device);
}

test('asks a guest to sign in', async () => {
  await renderApp('library', new TestDevice(device.server, null));

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a link with an unknown section shows Reading', async () => {
  await renderApp('library?section=unknown', device);

  expect(screen.getByText('Nothing started yet')).toBeOnTheScreen();
});

test('switches to the section whose tab is pressed', async () => {
  await renderApp('library', device);

  await pressControl('Bookmarks', 'tab');

  expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
});

describe.each([
  ['saved', buildSavedTitle(), 'Remove from Saved', 'Nothing saved yet'],
  ['bookmarks', buildBookmark(), 'Delete bookmark', 'No bookmarks yet'],
])('the options of an item in %s', (section, record, deleteLabel, emptyTitle) => {
  async function selectOption(name: string | RegExp) {
    await renderSection(section, [record]);
    await pressControl(/^Options for/);
    await pressControl(name);
  }

  test('open the Reader', async () => {
    await selectOption('Read');

    expect(await screen.findByRole('button', { name: 'Listen from here' })).toBeOnTheScreen();
  });

  test('open the Player', async () => {
    await selectOption('Listen');

    expect(await screen.findByRole('button', { name: 'Minimize' })).toBeOnTheScreen();
  });

  test('open the Author page', async () => {
    await selectOption('More by Ada Stone');

    expect(await screen.findByText('Ada writes about delegation.')).toBeOnTheScreen();
  });

  test('open Plans for a locked format', async () => {
    device.server.account = { plan: 'explorer' };

    await selectOption(/Comes with Strategist/);

    expect(await screen.findByText('Listen to Handing Over')).toBeOnTheScreen();
  });

  test('delete it', async () => {
    await selectOption(deleteLabel);

    expect(screen.getByText(emptyTitle)).toBeOnTheScreen();
  });
});

test('an audio bookmark plays from its position', async () => {
  await renderSection('bookmarks', [buildBookmark({ position: '90' })]);

  await pressControl(/Chapter 2/);

  expect(device.services.playback.store.getState()).toMatchObject({ positionSec: 90 });
});

test('saved titles show after a cold start offline', async () => {
  await renderSection('saved', [buildSavedTitle()]);
  await screen.findByText('Handing Over');
  await screen.unmount();
  await device.updateStatus({ isOnline: false });

  await renderApp('library?section=saved', device);

  expect(screen.getByText('Handing Over')).toBeOnTheScreen();
});

test('a followed author opens the Author page', async () => {
  await renderSection('following', [buildFollow()]);

  await pressControl(/Ada writes about delegation/);

  expect(await screen.findByRole('heading', { name: 'Ada Stone' })).toBeOnTheScreen();
});

describe('highlights', () => {
  const secondHighlight = buildHighlight({ id: 'highlight-2', text: 'Ask one more question.' });

  test('search narrows the list', async () => {
    await renderSection('highlights', [buildHighlight(), secondHighlight]);

    await fireEvent.changeText(screen.getByLabelText('Search highlights'), 'question');

    expect(screen.getAllByRole('button', { name: 'Share quote' })).toHaveLength(1);
  });

  test('export shares the search results as a Markdown file', async () => {
    await renderSection('highlights', [buildHighlight(), secondHighlight]);
    await fireEvent.changeText(screen.getByLabelText('Search highlights'), 'question');

    await pressControl('Export 1 highlight as Markdown');

    expect(device.shareSheet.sharedFiles).toEqual([
      {
        fileName: 'Cairnway highlights.md',
        text: '# Highlights\n\n## Handing Over\n\nAda Stone\n\n### Chapter 1\n\n> Ask one more question.\n',
      },
    ]);
  });

  test('Undo restores a deleted highlight with its note', async () => {
    await renderSection('highlights', [buildHighlight({ note: 'Try on Monday' })]);
    await pressControl('Delete highlight');
    await screen.findByText('No highlights yet');

    await pressControl('Undo');

    expect(screen.getByText('Try on Monday')).toBeOnTheScreen();
  });

  describe('the quote sheet', () => {
    beforeEach(async () => {
      await renderSection('highlights', [buildHighlight()]);
      await pressControl('Share quote');
    });

    test('shares the card as an image', async () => {
      await pressControl('Share image');

      expect(device.shareSheet.sharedFiles).toEqual([{ fileName: 'Cairnway quote.png', text: 'PNG' }]);
    });

    test('says when the image could not be made', async () => {
      jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
      jest.mocked(captureRef).mockRejectedValueOnce(new Error('Failed to snapshot view tag 1'));

      await pressControl('Share image');

      expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t share the image. Please try again.');
    });

    test('copies the text with its source', async () => {
      await pressControl('Copy text');

      expect(device.shareSheet.copiedTexts).toEqual(['“Hand over the outcome.”\n— Ada Stone, Handing Over']);
    });
  });
});
