import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createSampleUrlEndpoint } from '@/domain/sample/sample-files';

import {
  buyPlan,
  openReaderSample,
  postPageEvent,
  PURCHASE_LABEL,
  READER_SAMPLE_PATH,
  signIn,
  turnPastLastPage,
  turnToOffset,
} from './sample-steps';
import { buildTitle, buildTitleWithSample } from '../../support/catalog-builders';
import { buildCfi, buildCfiRange } from '../../support/fake-reader-page';
import { flushPromises } from '../../support/flush-promises';
import { pressControl, renderApp, restartApp } from '../../support/render-app';
import { createSampleDevice } from '../../support/sample-device';
import type { TestDevice } from '../../support/test-device';

let device: TestDevice;

function selectText() {
  const bounds = { top: 100, bottom: 130 };
  const selection = { text: 'Name the outcome.', cfiRange: buildCfiRange(10, 17), offset: 10, bounds };
  return postPageEvent(device, { type: 'selectionChanged', selection });
}

function getRecords() {
  return device.services.records.store.getState();
}

describe('a guest', () => {
  beforeEach(() => {
    device = createSampleDevice(null);
  });

  test('reads the sample’s own file', async () => {
    await openReaderSample(device);

    expect(device.fileStore.requestedUrls).toContainEqual(expect.stringContaining('/samples/test-title/book.epub'));
  });

  test('still signs in for the whole book', async () => {
    await renderApp('titles/test-title/read', device);

    expect(await screen.findByText('Sign in to continue')).toBeOnTheScreen();
  });

  test('gets Plans for a title that has no sample', async () => {
    device.server.items = [buildTitle()];

    await renderApp(READER_SAMPLE_PATH, device);

    expect(await screen.findByText('Read Handing Over')).toBeOnTheScreen();
  });

  test('opens the sample from a search result for its chapter', async () => {
    await renderApp('catalog', device);
    await fireEvent.changeText(screen.getByRole('searchbox'), 'Chapter 1');

    await pressControl(/^Chapter 1, Handing Over/);

    expect(await screen.findByText('0% of sample')).toBeOnTheScreen();
  });

  test('resumes after a restart', async () => {
    await openReaderSample(device);
    await turnToOffset(device, 400);

    await restartApp(READER_SAMPLE_PATH, device);

    expect(await screen.findByText('40% of sample')).toBeOnTheScreen();
  });

  test('opens a sample that was read before without a connection', async () => {
    await openReaderSample(device);
    await turnToOffset(device, 400);
    await act(() => device.updateStatus({ isOnline: false }));

    await restartApp(READER_SAMPLE_PATH, device);

    expect(await screen.findByText('40% of sample')).toBeOnTheScreen();
  });

  test('opens the sample with Retry after a failed request', async () => {
    device.server.setHandler(createSampleUrlEndpoint, () => Promise.reject(new TypeError('Network request failed')));
    await renderApp(READER_SAMPLE_PATH, device);
    device.server.setHandler(createSampleUrlEndpoint, ({ body }) => ({
      url: `https://media.test/${body.fileKey}`,
      expiresAt: 0,
    }));

    await pressControl('Retry');

    expect(await screen.findByText('0% of sample')).toBeOnTheScreen();
  });

  test('cannot slide beyond the sample', async () => {
    await openReaderSample(device);

    await fireEvent(screen.getByLabelText('Position in book'), 'slidingComplete', 100);
    await act(flushPromises);

    expect(device.readerPage.offset).toBe(999);
  });

  test('is told that search covers only the sample', async () => {
    await openReaderSample(device);
    await pressControl('Search this book');
    await fireEvent.changeText(screen.getByRole('searchbox'), 'budget');
    await waitFor(() => expect(device.readerPage.getLastCommand('searchBook')).toBeDefined());

    await postPageEvent(device, { type: 'searchFinished', query: 'budget', matches: [] });

    expect(screen.getByText('Not in this sample')).toBeOnTheScreen();
  });

  test('reads along with the sample’s audio', async () => {
    await openReaderSample(device);

    await pressControl('Read along');

    expect(device.audioEngine.track?.uri).toContain('/samples/test-title/chapter0.m4a');
  });

  test('listens from the page in the Player', async () => {
    await openReaderSample(device);
    await turnToOffset(device, 500);

    await pressControl(/left in chapter$/);
    await pressControl('Listen from here');

    expect(await screen.findByText('0:30')).toBeOnTheScreen();
  });

  test('ends on what comes next', async () => {
    await openReaderSample(device);

    await turnPastLastPage(device);

    expect(await screen.findByText('Next: Chapter 2')).toBeOnTheScreen();
  });

  test('does not finish the title at the sample’s end', async () => {
    await openReaderSample(device);

    await turnPastLastPage(device);

    expect(getRecords().progress.get('ebook:test-title')).toMatchObject({ percent: 30, completed: false });
  });

  test('returns to the last page by closing Plans once, also after a double tap', async () => {
    await openReaderSample(device);
    await turnPastLastPage(device);
    await postPageEvent(device, { type: 'endReached' });

    await pressControl('Close');

    expect(screen.getByText(/^100% of sample/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: PURCHASE_LABEL })).not.toBeOnTheScreen();
  });

  test('continues on the same page of the whole book after sign-in and purchase', async () => {
    await openReaderSample(device);
    await turnPastLastPage(device);

    await buyPlan(device, 'explorer');

    expect(await screen.findByText('30%')).toBeOnTheScreen();
    expect(device.readerPage.getLastCommand('openBook')?.target.cfi).toBe(buildCfi(900));
  });

  test('leaves the Reader with one Back after a purchase', async () => {
    await openReaderSample(device);
    await turnPastLastPage(device);
    await buyPlan(device, 'explorer');
    await screen.findByText('30%');

    await pressControl('Back');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('opens the locked chapter that led to a purchase', async () => {
    await openReaderSample(device);
    await pressControl('Contents');
    await pressControl('Chapter 3, locked');

    await buyPlan(device, 'explorer');

    expect(await screen.findByText('66%')).toBeOnTheScreen();
  });

  test('only signs in at the end of a title that is free with an account', async () => {
    device.server.items = [buildTitleWithSample({ minTier: { ebook: 'none' } })];
    await openReaderSample(device);
    await turnPastLastPage(device);

    await signIn(device);

    expect(await screen.findByText('30%')).toBeOnTheScreen();
  });

  test('gets a bookmark after signing in', async () => {
    await openReaderSample(device);
    await pressControl('Add bookmark');

    await signIn(device);

    expect(await screen.findByRole('button', { name: 'Remove bookmark' })).toBeOnTheScreen();
  });

  test('gets no bookmark from a sign-in that was closed', async () => {
    await openReaderSample(device);
    await pressControl('Add bookmark');
    await pressControl('Close');

    await signIn(device);

    expect(getRecords().bookmark.size).toBe(0);
  });

  test('gets a highlight after signing in', async () => {
    await openReaderSample(device);
    await selectText();
    await pressControl(/green/i);

    await signIn(device);

    expect(device.server.getSyncStore().getRecords('highlight')).toMatchObject([
      { text: 'Name the outcome.', color: 'green' },
    ]);
  });

  test('writes a note after signing in as a subscriber', async () => {
    device.server.account = { plan: 'explorer' };
    await openReaderSample(device);
    await selectText();
    await pressControl('Note');

    await signIn(device);

    expect(await screen.findByLabelText('Your note')).toBeOnTheScreen();
  });

  test('asks about a passage after signing in', async () => {
    await openReaderSample(device);
    await selectText();
    await pressControl('Ask');

    await signIn(device);

    expect(await screen.findByRole('tab', { name: 'Companion' })).toBeSelected();
  });
});
