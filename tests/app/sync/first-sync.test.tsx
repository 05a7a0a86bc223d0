import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@/domain/api/api-error';
import { syncEndpoint } from '@/domain/sync/sync';
import { syncRecords } from '@/functions/src/sync/sync-records';
import { buildProgress, buildSession } from '@/tests/support/record-builders';
import { pressControl, renderApp, restartApp } from '@/tests/support/render-app';
import { TestDevice } from '@/tests/support/test-device';

let device: TestDevice;
let isFailing: (cursor: number) => boolean;

/** The member has a 1-day streak. The server sends one record per page. */
beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
  device = new TestDevice();
  const { server } = device;
  server.getSyncStore().saveRecords([buildProgress(), buildSession()]);
  isFailing = () => true;
  server.setHandler(syncEndpoint, ({ body }) => {
    if (isFailing(body.cursor)) throw new ApiError(503, 'unavailable', 'server is unavailable');
    return syncRecords(server.getSyncStore(), body, server.clock.getNowMs(), 1);
  });
});

afterEach(() => jest.restoreAllMocks());

describe('Home after a failed first sync', () => {
  beforeEach(() => renderApp('', device));

  test('says so', () => {
    expect(screen.getByText('Your progress didn’t load')).toBeOnTheScreen();
  });

  test('shows no 0-day streak', () => {
    expect(screen.queryByRole('button', { name: '0-day streak' })).toBeNull();
  });

  test('does not say "Start your first title"', () => {
    expect(screen.queryByText('Start your first title')).toBeNull();
  });

  test('loads on Retry', async () => {
    isFailing = () => false;

    await pressControl('Retry');

    expect(screen.getByRole('button', { name: '1-day streak' })).toBeOnTheScreen();
  });

  test('tries again automatically after 2 seconds', async () => {
    isFailing = () => false;

    await act(() => jest.advanceTimersByTimeAsync(2000));

    expect(await screen.findByRole('button', { name: '1-day streak' })).toBeOnTheScreen();
  });
});

test.each([
  'progress',
  'library?section=reading',
  'library?section=saved',
  'library?section=bookmarks',
  'library?section=highlights',
  'library?section=following',
])('%s shows a failed first sync as an error', async (path) => {
  await renderApp(path, device);

  expect(screen.getByText('That didn’t load')).toBeOnTheScreen();
});

test('a first sync that failed after its first page still shows as failed after a restart', async () => {
  isFailing = (cursor) => cursor > 0;
  await renderApp('progress', device);

  await restartApp('progress', device);

  expect(screen.getByText('That didn’t load')).toBeOnTheScreen();
});

test('a member without records who has synced once sees no error offline', async () => {
  device = await renderApp('progress');
  await act(() => device.updateStatus({ isOnline: false }));

  await restartApp('progress', device);

  expect(screen.getByLabelText('Day streak: 0')).toBeOnTheScreen();
});
