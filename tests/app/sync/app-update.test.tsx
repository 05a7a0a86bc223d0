import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ApiError } from '@/domain/api/api-error';
import { syncEndpoint } from '@/domain/sync/sync';
import { syncRecords } from '@/functions/src/sync/sync-records';
import { flushPromises } from '@/tests/support/flush-promises';
import { buildHighlight } from '@/tests/support/record-builders';
import { pressControl, renderApp, restartApp } from '@/tests/support/render-app';
import type { TestDevice } from '@/tests/support/test-device';

let device: TestDevice;
let isVersionRefused: boolean;
let openURL: jest.SpyInstance;

/** The minimum version is raised while the app is open, and the member then adds a highlight. */
beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  device = await renderApp();
  const { server } = device;
  isVersionRefused = true;
  server.setHandler(syncEndpoint, ({ body }) => {
    if (isVersionRefused) throw new ApiError(426, 'update_required', 'app version is older than the minimum');
    return syncRecords(server.getSyncStore(), body, server.clock.getNowMs());
  });
  await act(async () => {
    device.services.records.saveRecord(buildHighlight());
    await flushPromises();
  });
});

afterEach(() => jest.restoreAllMocks());

test('a refused version shows "Update Cairnway" in place of the app', () => {
  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual(['Update Cairnway']);
});

test('"Update now" opens the store', async () => {
  await pressControl('Update now');

  expect(openURL).toHaveBeenCalledWith('https://store.test/cairnway');
});

test('a store that does not open is reported', async () => {
  openURL.mockRejectedValueOnce(new Error('no app handles the URL'));

  await pressControl('Update now');

  expect(screen.getByText(/Couldn’t open the store/)).toBeOnTheScreen();
});

test('"Continue offline" returns to Home, which keeps a reminder through further refusals', async () => {
  await pressControl('Continue offline');
  await act(() => device.services.sync.syncRecords());

  expect(await screen.findByText('Until then, your changes stay on this phone.')).toBeOnTheScreen();
});

test('the refused highlight syncs after the update', async () => {
  isVersionRefused = false;

  await restartApp('', device);

  expect(device.server.getSyncStore().getRecords('highlight')).toHaveLength(1);
});
