import { act, screen } from '@testing-library/react-native';

import { RECORD_LIMITS } from '@/functions/src/sync/record-limits';
import { flushPromises } from '@/tests/support/flush-promises';
import { buildHighlight } from '@/tests/support/record-builders';
import { pressControl, renderApp, restartApp } from '@/tests/support/render-app';
import type { TestDevice } from '@/tests/support/test-device';

let device: TestDevice;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  device = await renderApp();
  device.server.getSyncStore().setLimits({ byteCount: 0, pathwayCount: 0 });
  await act(async () => {
    device.services.records.saveRecord(buildHighlight());
    await flushPromises();
  });
});

afterEach(() => jest.restoreAllMocks());

test('Home says that the account’s storage is full', () => {
  expect(screen.getByText('Your account’s storage is full')).toBeOnTheScreen();
});

test('Retry backs up a highlight that was refused before a restart', async () => {
  await restartApp('', device);
  device.server.getSyncStore().setLimits(RECORD_LIMITS.verified);

  await pressControl('Retry');

  expect(device.server.getSyncStore().getRecords('highlight')).toHaveLength(1);
});
