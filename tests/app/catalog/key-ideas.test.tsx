import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@/domain/api/api-error';
import { listIdeasEndpoint } from '@/domain/guide/guide-endpoints';

import { buildCourse, buildTitle } from '../../support/catalog-builders';
import { MEMBER_UID } from '../../support/fake-server';
import { pressControl, renderApp } from '../../support/render-app';
import { buildGuide, buildIdea } from '../../support/review-device';
import { TestDevice } from '../../support/test-device';

const TITLE_PATH = 'titles/test-title';
const GUIDE = buildGuide([buildIdea(0, { isKey: false }), ...[1, 2, 3, 4, 5].map((number) => buildIdea(number))]);

let device: TestDevice;

const findHeadlines = async () => (await screen.findAllByText(/^Headline/)).map(({ children }) => children.join(''));

beforeEach(() => {
  device = new TestDevice();
  device.server.items = [buildTitle({ guideHash: 'hash' }), buildCourse({ guideHash: 'hash' })];
  device.server.guideByItemId = { 'test-title': GUIDE, 'test-course': GUIDE };
  device.fileStore.remoteFiles.set('content/test-title/ebook/book.epub', 'EPUB');
});

describe('a guest', () => {
  beforeEach(async () => {
    device.auth.setUid(null);
    await renderApp(TITLE_PATH, device);
  });

  test('sees two key ideas', async () => {
    expect(await findHeadlines()).toEqual(['Headline 1', 'Headline 2']);
  });

  test('sees the passage of an idea', async () => {
    expect(await screen.findByText('“Quotation 1”')).toBeOnTheScreen();
  });

  test('is told that the ideas are AI-drafted', async () => {
    expect(await screen.findByText('Study guide · AI-drafted')).toBeOnTheScreen();
  });

  test('sees the chapter of the next idea', async () => {
    expect(await screen.findByText('From “Chapter 2”')).toBeOnTheScreen();
  });

  test('opens Plans from the locked ideas', async () => {
    await pressControl('Unlock all 5');

    expect(await screen.findByRole('heading', { name: 'Read Handing Over' })).toBeOnTheScreen();
  });

  test('continues with Try this after signing in', async () => {
    await pressControl('Try this: Headline 2');

    await act(() => device.switchAccount(MEMBER_UID));

    expect(await screen.findByDisplayValue('Action 2')).toBeOnTheScreen();
  });
});

describe('a subscriber', () => {
  beforeEach(() => {
    device.server.account = { plan: 'strategist' };
  });

  test('can show every key idea', async () => {
    await renderApp(TITLE_PATH, device);

    await pressControl('Show all 5');

    expect(await findHeadlines()).toEqual(['Headline 1', 'Headline 2', 'Headline 3', 'Headline 4', 'Headline 5']);
  });

  test('opens the book at the passage', async () => {
    await renderApp(TITLE_PATH, device);

    await pressControl(/Quotation 1/, 'link');

    await screen.findByRole('button', { name: 'Contents' });
    expect(device.readerPage.offset).toBe(1000);
  });

  test('visits a chapter’s first key idea from Contents', async () => {
    await renderApp(`${TITLE_PATH}/read`, device);
    await pressControl('Contents');

    await pressControl(/Headline 1/, 'link');

    expect(device.readerPage.offset).toBe(1000);
  });

  test('keeps Contents, and can retry, when the ideas fail to load', async () => {
    device.server.setHandler(listIdeasEndpoint, () => Promise.reject(new ApiError(503, 'unavailable', 'overloaded')));
    await renderApp(`${TITLE_PATH}/read`, device);

    await pressControl('Contents');

    expect(await screen.findByText('Key ideas didn’t load. Retry')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Chapter 3/ })).toBeOnTheScreen();
  });

  test('sees the key ideas of a course', async () => {
    await renderApp('courses/test-course', device);

    expect(await findHeadlines()).toEqual(['Headline 1', 'Headline 2']);
  });
});

test('a new plan unlocks the ideas without leaving the screen', async () => {
  await renderApp(TITLE_PATH, device);
  await screen.findByText('Unlock all 5');

  device.server.account = { plan: 'explorer' };
  await act(() => device.services.account.refreshAccount());

  expect(await screen.findByText('Show all 5')).toBeOnTheScreen();
});

test('a title whose sample is off shows only that its ideas are locked', async () => {
  device.server.items = [buildTitle({ guideHash: 'hash', isSampleEnabled: false })];

  await renderApp(TITLE_PATH, device);

  await screen.findByText('Unlock all 5');
  expect(screen.queryByText(/^Headline/)).toBeNull();
});

test('the Author page opens the title of its quotation', async () => {
  await renderApp('authors/ada-stone', device);

  await pressControl(/“Quotation 1”.*From Giving Feedback/, 'link');

  expect(await screen.findByRole('button', { name: 'Start course' })).toBeOnTheScreen();
});
