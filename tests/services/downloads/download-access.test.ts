import { NetworkError } from '@/domain/api/api-error';
import type { Title } from '@/domain/catalog/catalog';
import { deleteMemberFiles } from '@/services/files/member-directories';
import { createAudiobookSource } from '@/services/playback/playback-source';

import { buildTitle } from '../../support/catalog-builders';
import {
  advanceDays,
  AUDIO_KEY,
  createStrategistDevice,
  EPUB_KEY,
  getDownload,
  getUriScheme,
  listFileNames,
  requestDownload,
} from '../../support/download-helpers';
import { flushPromises } from '../../support/flush-promises';
import type { TestDevice } from '../../support/test-device';

let device: TestDevice;

beforeEach(async () => {
  device = createStrategistDevice();
  device.server.account.planRenewsAt = device.server.clock.getNowMs();
  device.fileStore.rootDirectory = '/A';
  await requestDownload(await device.launchApp());
  device.fileStore.fetchedBytes = 0;
});

async function relaunchOffline(elapsedDayCount = 0) {
  await device.updateStatus({ isOnline: false });
  advanceDays(device, elapsedDayCount);
  await device.launchApp();
}

async function confirmAccount(account: TestDevice['server']['account']) {
  device.server.account = account;
  await device.services.account.refreshAccount();
}

async function playDownloadedTitle() {
  const { downloads, playback } = device.services;
  playback.playSource(createAudiobookSource(downloads.getDownloadedItem('test-title') as Title));
  await flushPromises();
}

describe('a cold start while the token refresh and every request hang', () => {
  beforeEach(async () => {
    device.adapterOverrides = { fetch: () => new Promise(() => {}) };
    jest.spyOn(device.auth, 'getIdToken').mockReturnValue(new Promise(() => {}));
    jest.spyOn(device.auth, 'subscribeToUid').mockReturnValue(() => {});
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    await device.launchApp();
  });

  afterEach(() => jest.useRealTimers());

  test('is still signed in', () => {
    expect(device.services.uid).toBe('member-1');
  });

  test('has the cover', () => {
    expect(device.services.downloads.coverUriStore.getState()['test-title']).toMatch(/^file:.*cover\.jpg$/);
  });

  test('has the chapters', () => {
    expect(device.services.downloads.getDownloadedItem('test-title')).toHaveProperty('audioChapters.length', 3);
  });

  test('plays before any timeout has elapsed', async () => {
    await playDownloadedTitle();

    expect(device.audioEngine.isPlaying).toBe(true);
  });
});

describe('after the system moves the app’s directory', () => {
  beforeEach(async () => {
    device.fileStore.rootDirectory = '/B';
    await relaunchOffline();
  });

  test('plays from the new directory', async () => {
    await playDownloadedTitle();

    expect(device.audioEngine.track?.uri).toMatch(/^file:\/\/\/B\/.*chapter0\.m4a$/);
  });

  test('stays done and fetches nothing', async () => {
    await device.updateStatus({ isOnline: true });

    expect([getDownload(device)?.state, device.fileStore.fetchedBytes]).toEqual(['done', 0]);
  });
});

describe('after the server confirms a lapse', () => {
  test('the download opens until the seventh day ends', async () => {
    await confirmAccount({ plan: 'none' });

    await relaunchOffline(6.99);

    expect(await getUriScheme(device, AUDIO_KEY)).toBe('file');
  });

  test('the download is removed after 7 days, also offline', async () => {
    await confirmAccount({ plan: 'none' });

    await relaunchOffline(7);

    expect([getDownload(device), listFileNames(device)]).toEqual([undefined, []]);
  });

  test('a later confirmation does not restart the countdown', async () => {
    await confirmAccount({ plan: 'none' });
    advanceDays(device, 5);
    await confirmAccount({ plan: 'none' });

    await relaunchOffline(2);

    expect(getDownload(device)).toBeUndefined();
  });

  test('a downgrade removes only the format that lapsed', async () => {
    await confirmAccount({ plan: 'explorer' });

    await relaunchOffline(7);

    expect(listFileNames(device)).toEqual(['book.epub', 'cover.jpg']);
  });

  test('renewing stops the countdown', async () => {
    await confirmAccount({ plan: 'none' });
    await confirmAccount({ plan: 'strategist' });

    await relaunchOffline(30);

    expect(await getUriScheme(device, AUDIO_KEY)).toBe('file');
  });

  test('a purchased title is kept', async () => {
    await confirmAccount({ plan: 'none', purchasedTitleIds: ['test-title'] });

    await relaunchOffline(400);

    expect(await getUriScheme(device, AUDIO_KEY)).toBe('file');
  });
});

describe('a device that is offline 7 days past the renewal date', () => {
  beforeEach(() => relaunchOffline(7));

  test('does not open the download', async () => {
    await expect(getUriScheme(device, AUDIO_KEY)).rejects.toThrow(NetworkError);
  });

  test('deletes nothing', async () => {
    await relaunchOffline(60);

    expect(listFileNames(device)).toHaveLength(5);
  });

  test('opens the download after the next sync', async () => {
    device.server.account.planRenewsAt = Date.parse('2027-04-01');

    await device.updateStatus({ isOnline: true });

    expect(await getUriScheme(device, AUDIO_KEY)).toBe('file');
  });
});

describe('an update', () => {
  const correctedKey = 'content/test-title/ebook/corrected.epub';

  beforeEach(() => {
    const bytesByFileKey = { [correctedKey]: 700, [AUDIO_KEY]: 1000 };
    device.server.items = [buildTitle({ contentVersion: 'v2', epubKey: correctedKey, bytesByFileKey })];
  });

  test('fetches only the files that changed', async () => {
    await requestDownload(device);

    expect(device.fileStore.fetchedBytes).toBe(700);
  });

  test('deletes the files of the previous version', async () => {
    await requestDownload(device);

    expect(listFileNames(device)).toEqual(['chapter1.m4a', 'corrected.epub']);
  });

  test('leaves the previous version usable until it is done', async () => {
    await device.updateStatus({ isMetered: true });

    await requestDownload(device);

    expect(await getUriScheme(device, EPUB_KEY)).toBe('file');
  });

  test('returns to the previous version when it is cancelled', async () => {
    await device.updateStatus({ isMetered: true });
    await requestDownload(device);

    device.services.downloads.cancelDownload('test-title');

    expect(getDownload(device)).toMatchObject({ state: 'done', item: { contentVersion: 'v1' } });
  });
});

test('a download whose files are gone is failed at launch', async () => {
  device.fileStore.files.clear();

  await device.launchApp();

  expect(getDownload(device)?.state).toBe('failed');
});

describe('a download with a truncated file', () => {
  beforeEach(async () => {
    await device.fileStore.writeFile(await device.services.contentFiles.getLocalPath(EPUB_KEY), 'PK', 'utf8');
    await device.launchApp();
  });

  test('is failed at launch', () => {
    expect(getDownload(device)?.state).toBe('failed');
  });

  test('has the whole file after a retry', async () => {
    await requestDownload(device);

    await relaunchOffline();

    expect(await device.fileStore.getFileBytes(await device.services.contentFiles.getLocalPath(EPUB_KEY))).toBe(1000);
  });
});

test('another member cannot open the download', async () => {
  await device.switchAccount('member-2');

  expect(await getUriScheme(device, AUDIO_KEY)).toBe('https');
});

test('deleting a member’s files leaves another member’s', async () => {
  await device.switchAccount('member-2');
  await device.services.contentFiles.getLocalPath(EPUB_KEY);

  await deleteMemberFiles(device.fileStore, 'member-1');

  expect([...device.fileStore.files.keys()]).toEqual([`cache/members/member-2/content/${EPUB_KEY}`]);
});
