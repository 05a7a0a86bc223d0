import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError, NetworkError } from '@/domain/api/api-error';
import { listPasskeysEndpoint } from '@/domain/auth/passkeys';
import { catalogItemSchema } from '@/domain/catalog/catalog';
import { searchCatalogEndpoint } from '@/domain/catalog/catalog-endpoints';
import { listSuggestionsEndpoint, listThreadsEndpoint } from '@/domain/companion/companion-endpoints';
import { getStorefrontEndpoint } from '@/domain/storefront/storefront-endpoints';
import { createUnavailableBillingService } from '@/services/billing/unavailable-billing-service';

import { buildCourse, buildTitle } from '../support/catalog-builders';
import { FAILURE_CASES, type FailureCase, SCREEN_ERROR, SYNC_MAP_KEY, TITLE_NAME } from '../support/failure-cases';
import { matchPath } from '../support/fake-server';
import { flushPromises } from '../support/flush-promises';
import { buildBookmark, buildFollow, buildHighlight, buildProgress, buildSavedTitle } from '../support/record-builders';
import { pressControl, renderApp } from '../support/render-app';
import { buildGuide, buildIdea } from '../support/review-device';
import { buildStorefrontDefinition } from '../support/storefront-builder';
import { TestDevice } from '../support/test-device';

const FIRST_RETRY_DELAY_MS = 2000;
const OUTAGE_ERROR = new ApiError(503, 'unavailable', 'service is unavailable');
const SENTENCES = [{ text: 'Name the moment.', cfiRange: 'epubcfi(/6/2!/4/2,/1:0,/1:16)', startSec: 0, endSec: 60 }];
const COURSE = buildCourse();

let device: TestDevice;

beforeEach(() => {
  // The session logs a failed account request.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  device = new TestDevice();
  const { fileStore, server } = device;
  server.account = { plan: 'strategist' };
  server.items = [
    buildTitle({ syncMapKey: SYNC_MAP_KEY }),
    buildTitle({ id: 'unrelated', name: 'Unrelated Title', authors: [{ id: 'other', name: 'Other Author' }] }),
    buildTitle({ id: 'sequel', name: 'The Sequel', guideHash: 'hash' }),
    COURSE,
  ];
  server.guideByItemId.sequel = buildGuide([buildIdea(1)]);
  server.setHandler(listPasskeysEndpoint, () => ({ passkeys: [] }));
  server.setHandler(listSuggestionsEndpoint, () => ({ starters: [], situations: [] }));
  server.setHandler(listThreadsEndpoint, () => ({ threads: [] }));
  server
    .getSyncStore()
    .saveRecords([buildProgress(), buildSavedTitle(), buildBookmark(), buildHighlight(), buildFollow()]);
  for (const fileKey of [SYNC_MAP_KEY, 'content/test-title/ebook/book.epub', ...Object.keys(COURSE.bytesByFileKey)]) {
    fileStore.remoteFiles.set(fileKey, JSON.stringify(SENTENCES));
  }
});

/** Answers matching requests with status 503 until the returned function is called. */
function startOutage({ endpoint, bodyText = '' }: FailureCase) {
  const handleRequest = device.server.handleRequest.bind(device.server);
  const requestSpy = jest.spyOn(device.server, 'handleRequest').mockImplementation(async (url, init) => {
    const isMatch =
      init.method?.toLowerCase() === endpoint.method &&
      matchPath(endpoint, new URL(url).pathname) &&
      String(init.body).includes(bodyText);
    return isMatch ? new Response('Service Unavailable', { status: 503 }) : handleRequest(url, init);
  });
  return () => requestSpy.mockRestore();
}

describe.each(FAILURE_CASES)('$name, after status 503', (failureCase) => {
  const { path, sheetButton, errorText = SCREEN_ERROR, loadedText } = failureCase;

  beforeEach(async () => {
    if (failureCase.endpoint === getStorefrontEndpoint) device.server.storefront = buildStorefrontDefinition();
    const endOutage = startOutage(failureCase);
    await renderApp(path, device);
    if (sheetButton) await pressControl(sheetButton);
    await screen.findByText(errorText);
    endOutage();
  });

  test('loads when Retry is pressed', async () => {
    await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await act(flushPromises);

    expect(screen.queryByText(errorText)).toBeNull();
    expect(await screen.findAllByText(loadedText)).not.toEqual([]);
  });

  test('loads automatically', async () => {
    await act(() => jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS));
    await act(flushPromises);

    expect(screen.queryByText(errorText)).toBeNull();
    expect(await screen.findAllByText(loadedText)).not.toEqual([]);
  });
});

test('Catalog keeps its rows when the next page fails', async () => {
  device.server.setHandler(searchCatalogEndpoint, ({ query }) => {
    if (query.offset > 0) throw OUTAGE_ERROR;
    return { items: [catalogItemSchema.parse(buildTitle())], sections: [], totalCount: 2, nextOffset: 1 };
  });
  await renderApp('catalog', device);

  await fireEvent(await screen.findByText(TITLE_NAME), 'endReached');

  expect(await screen.findByText('The rest didn’t load')).toBeOnTheScreen();
  expect(screen.getByText(TITLE_NAME)).toBeOnTheScreen();
});

test('Title Detail keeps Buy, without a price, while the store does not respond', async () => {
  device.adapterOverrides.createBillingService = (session) => ({
    ...createUnavailableBillingService(session),
    listProducts: () => Promise.reject(new NetworkError()),
  });

  await renderApp('titles/test-title', device);

  expect(await screen.findByRole('button', { name: 'Buy' })).toBeOnTheScreen();
});

test('Passkeys does not show an outdated empty list when its refresh fails', async () => {
  await renderApp('profile', device);
  device.server.setHandler(listPasskeysEndpoint, () => Promise.reject(OUTAGE_ERROR));

  await pressControl('Passkeys, None');

  expect(await screen.findByText(SCREEN_ERROR)).toBeOnTheScreen();
});

test('Reader says that the narration starts near the page when the sync map fails', async () => {
  device.fileStore.remoteFiles.set(SYNC_MAP_KEY, 'not JSON');
  await renderApp('titles/test-title/read', device);

  await pressControl('Read along');

  expect(await screen.findByText(/^The narration’s timing didn’t load/)).toBeOnTheScreen();
});
