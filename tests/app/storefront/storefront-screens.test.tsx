import { act, fireEvent, screen } from '@testing-library/react-native';

import { searchCatalogEndpoint } from '@/domain/catalog/catalog-endpoints';

import { buildCourse, buildTitle } from '../../support/catalog-builders';
import { FakeServer } from '../../support/fake-server';
import { buildFollow, buildProgress } from '../../support/record-builders';
import { pressControl, renderApp, restartApp } from '../../support/render-app';
import { buildStorefrontDefinition } from '../../support/storefront-builder';
import { TestDevice } from '../../support/test-device';

const STALE_TIME_MS = 60_000;

let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
  server.items = [buildTitle({ readingSec: 540 }), buildCourse()];
  server.storefront = buildStorefrontDefinition();
});

const renderAsGuest = (path = '') => renderApp(path, new TestDevice(server, null));
const getHeadings = () => screen.getAllByRole('heading').map((heading) => heading.props.children);

describe('Home', () => {
  test('shows a guest the situations and then the shelves', async () => {
    await renderAsGuest();
    await screen.findByText('The basics');

    expect(getHeadings()).toEqual(['Cairnway', 'What’s on your plate?', 'The basics']);
  });

  test('does not request the newest items when there are shelves', async () => {
    await renderAsGuest();
    await screen.findByText('Start your first title');

    expect(server.getRequests(searchCatalogEndpoint)).toEqual([]);
  });

  test('shows the newest items when there are no shelves', async () => {
    server.storefront = { shelves: [], situationPages: [] };

    await renderAsGuest();

    expect(await screen.findByRole('button', { name: /Giving Feedback/ })).toBeOnTheScreen();
  });

  test('shows the stored situations at an offline launch', async () => {
    const device = await renderAsGuest();
    await screen.findByText('Too busy');
    await device.updateStatus({ isOnline: false });

    await restartApp('', device);

    expect(screen.getByText('Too busy')).toBeOnTheScreen();
  });

  test('shows the fifth situation after "More situations"', async () => {
    const page = server.storefront.situationPages[0]!;
    server.storefront.situationPages = [...'12345'].map((id) => ({ ...page, id, shortName: `Problem ${id}` }));
    await renderAsGuest();

    await pressControl('More situations');

    expect(screen.getByText('Problem 5')).toBeOnTheScreen();
  });

  test('leaves a title in progress off the shelf', async () => {
    server.getSyncStore().saveRecords([buildProgress()]);
    await renderApp('', new TestDevice(server));
    await screen.findByText('The basics');

    expect(screen.queryByText('9 min read')).toBeNull();
  });

  test('shows a followed author’s new title when the member returns to it', async () => {
    server.getSyncStore().saveRecords([buildFollow()]);
    await renderApp('', new TestDevice(server));
    await screen.findByText('New from authors you follow');
    await pressControl('Library', 'tab');
    server.items.push(buildTitle({ id: 'sequel', name: 'The Sequel' }));

    await pressControl('Home', 'tab');

    expect(await screen.findByRole('button', { name: /The Sequel/ })).toBeOnTheScreen();
  });

  test('shows a newly published shelf when the guest returns to it a minute later', async () => {
    await renderAsGuest();
    await pressControl('Pathway', 'tab');
    server.storefront.shelves[0]!.name = 'Essentials';
    await act(() => jest.advanceTimersByTimeAsync(STALE_TIME_MS + 1));

    await pressControl('Home', 'tab');

    expect(await screen.findByText('Essentials')).toBeOnTheScreen();
  });
});

describe('Catalog', () => {
  test('at rest, the featured title opens Title Detail', async () => {
    await renderAsGuest('catalog');

    await pressControl(/Let go of one task/);

    expect(await screen.findByText('How to hand work over and keep it handed over.')).toBeOnTheScreen();
  });

  test('a shelf opens with its items in the editor’s order', async () => {
    await renderAsGuest('catalog');

    await pressControl('The basics, 2 titles');

    const labels = screen.getAllByRole('button', { name: /^Save / }).map((button) => button.props.accessibilityLabel);
    expect(labels).toEqual(['Save Giving Feedback', 'Save Handing Over']);
  });

  test('a filter hides the shelves', async () => {
    await renderAsGuest('catalog?format=course');
    await screen.findByRole('button', { name: 'Save Giving Feedback' });

    expect(screen.queryByText('Editor’s shelves')).toBeNull();
  });

  test('a row shows the reading time', async () => {
    await renderAsGuest('catalog?format=ebook');

    expect(await screen.findByText('9 min read')).toBeOnTheScreen();
  });

  test('a search offers the matching situation page', async () => {
    await renderAsGuest('catalog');
    await fireEvent.changeText(screen.getByLabelText('Search the catalog'), 'too busy');

    await pressControl(/Too busy to lead/);

    expect(await screen.findByRole('button', { name: /^Step 1: Chapter 1/ })).toBeOnTheScreen();
  });
});

test.each([
  ['situations/removed', 'This page is no longer here'],
  ['shelves/removed', 'This shelf is no longer here'],
])('the link %s says that it is gone', async (path, expectedText) => {
  await renderAsGuest(path);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
