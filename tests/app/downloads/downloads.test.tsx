import { act, screen } from '@testing-library/react-native';

import { buildTitle } from '../../support/catalog-builders';
import {
  advanceDays,
  AUDIO_KEY,
  createStrategistDevice,
  listFileNames,
  requestDownload,
} from '../../support/download-helpers';
import { pressControl, renderApp } from '../../support/render-app';
import type { TestDevice } from '../../support/test-device';

const DOWNLOADS_PATH = 'library?section=downloads';
const TITLE_PATH = 'titles/test-title';

let device: TestDevice;

beforeEach(() => {
  device = createStrategistDevice();
});

describe('Download on Title Detail', () => {
  test('shows the percent received', async () => {
    device.fileStore.stallFractionByKey.set(AUDIO_KEY, 0.4);
    await renderApp(TITLE_PATH, device);

    await pressControl('Download');

    expect(screen.getByText('60%')).toBeOnTheScreen();
  });

  test('says that it waits for Wi-Fi', async () => {
    await device.updateStatus({ isMetered: true });
    await renderApp(TITLE_PATH, device);

    await pressControl('Download');

    expect(screen.getByText('This will download on Wi-Fi')).toBeOnTheScreen();
  });

  test('"Download anyway" starts a download that waits for Wi-Fi', async () => {
    device.fileStore.stallFractionByKey.set(AUDIO_KEY, 0.4);
    await device.updateStatus({ isMetered: true });
    await renderApp(TITLE_PATH, device);
    await pressControl('Download');

    await pressControl('Download anyway');

    expect(screen.getByText('60%')).toBeOnTheScreen();
  });

  test('opens Plans for a member with no format of the title', async () => {
    device.server.account = { plan: 'none' };
    await renderApp(TITLE_PATH, device);

    await pressControl('Download');

    expect(await screen.findByText('Read Handing Over')).toBeOnTheScreen();
  });

  test('starts after the purchase that unlocks it', async () => {
    device.server.account = { plan: 'none' };
    await renderApp(TITLE_PATH, device);
    await pressControl('Download');
    await screen.findByRole('button', { name: /^Get Explorer/ });

    device.billing.receiptStatus = 'paid';
    device.server.account = { plan: 'explorer' };
    await pressControl(/^Get Explorer/);

    expect(await screen.findByRole('button', { name: /^Downloaded/ })).toBeOnTheScreen();
  });
});

test('Retry finishes a download that lacked space', async () => {
  device.fileStore.freeBytes = 0;
  await requestDownload(await device.launchApp());
  await renderApp(DOWNLOADS_PATH, device);
  await screen.findByText('Not enough free space');
  device.fileStore.freeBytes = 1e9;

  await pressControl('Retry');

  expect(screen.getByText('Ebook and audio · 4 KB')).toBeOnTheScreen();
});

test('the storage used includes the files of a failed download', async () => {
  device.fileStore.stallFractionByKey.set(AUDIO_KEY, 0.9);
  await renderApp(DOWNLOADS_PATH, device);
  await act(() => requestDownload(device));

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(await screen.findByText('Download failed')).toBeOnTheScreen();
  expect(screen.getByText('3 KB on this phone')).toBeOnTheScreen();
});

test('Update adds a format that was unlocked after the download', async () => {
  device.server.account = { plan: 'explorer' };
  await requestDownload(await device.launchApp());
  device.server.account = { plan: 'strategist' };
  await renderApp(DOWNLOADS_PATH, device);

  await pressControl('Update');

  expect(screen.getByText('Ebook and audio · 4 KB')).toBeOnTheScreen();
});

describe('a downloaded title', () => {
  beforeEach(async () => {
    device.server.account.planRenewsAt = device.server.clock.getNowMs();
    await requestDownload(await device.launchApp());
  });

  test('counts toward the storage used', async () => {
    await renderApp(DOWNLOADS_PATH, device);

    expect(screen.getByText('4 KB on this phone')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await renderApp(DOWNLOADS_PATH, device);

    await pressControl('Options for Handing Over');
    await pressControl('Remove download');

    expect(listFileNames(device)).toEqual([]);
  });

  test('shows its chapters after a cold start while every request hangs', async () => {
    device.adapterOverrides = { fetch: () => new Promise(() => {}) };

    await renderApp(TITLE_PATH, device);

    expect(screen.getAllByText(/^Chapter \d$/)).toHaveLength(3);
  });

  test('offers an update for a new content version', async () => {
    device.server.items = [buildTitle({ contentVersion: 'v2' })];

    await renderApp(DOWNLOADS_PATH, device);

    expect(await screen.findByText('Update available')).toBeOnTheScreen();
  });

  test('opens in its downloaded version until it is updated', async () => {
    device.server.items = [buildTitle({ contentVersion: 'v2', name: 'Handing Over, Revised' })];

    await renderApp(TITLE_PATH, device);
    await screen.findByText('Update');

    expect(screen.getByRole('heading', { name: 'Handing Over' })).toBeOnTheScreen();
  });

  describe('two days after the plan lapsed', () => {
    beforeEach(async () => {
      device.server.account = { plan: 'none' };
      await device.launchApp();
      advanceDays(device, 2);
    });

    test('counts down', async () => {
      await renderApp(DOWNLOADS_PATH, device);

      expect(screen.getByText('Expires in 5 days')).toBeOnTheScreen();
    });

    test('still plays', async () => {
      await renderApp(TITLE_PATH, device);

      await pressControl('Listen');

      expect(device.audioEngine.track?.uri).toMatch(/^file:/);
    });
  });

  describe('offline 7 days past the renewal date', () => {
    beforeEach(async () => {
      await device.updateStatus({ isOnline: false });
      advanceDays(device, 7);
    });

    test('asks the member to go online', async () => {
      await renderApp(DOWNLOADS_PATH, device);

      expect(screen.getByText('Go online to unlock')).toBeOnTheScreen();
    });

    test('Listen asks the member to go online', async () => {
      await renderApp(TITLE_PATH, device);

      await pressControl('Listen');

      expect(screen.getByText(/^Go online to unlock this download/)).toBeOnTheScreen();
    });

    test('a link to the Player asks the member to go online', async () => {
      await renderApp(`${TITLE_PATH}/listen`, device);

      expect(await screen.findByText(/^Go online to unlock this download/)).toBeOnTheScreen();
    });

    test('does not play', async () => {
      await renderApp(TITLE_PATH, device);

      await pressControl('Listen');

      expect(device.audioEngine.isPlaying).toBe(false);
    });
  });
});
