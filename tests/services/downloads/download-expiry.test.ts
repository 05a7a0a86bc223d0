import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { NetworkError } from '@/domain/api/api-error';

import {
  advanceDays,
  AUDIO_KEY,
  createStrategistDevice,
  getDownload,
  getUriScheme,
  listFileNames,
  requestDownload,
} from '../../support/download-helpers';
import type { TestDevice } from '../../support/test-device';

let device: TestDevice;
let startMs: number;

beforeEach(async () => {
  device = createStrategistDevice();
  startMs = device.server.clock.getNowMs();
  await requestDownload(await device.launchApp());
});

const getDayMs = (dayIndex: number) => startMs + dayIndex * millisecondsInDay;

async function confirmAccount(account: TestDevice['server']['account']) {
  device.server.clock.advanceTime(1);
  device.server.account = account;
  await device.services.account.refreshAccount();
}

async function relaunchOffline() {
  await device.updateStatus({ isOnline: false });
  await device.launchApp();
}

test('a download is removed at once when its plan ended 30 days ago', async () => {
  await confirmAccount({ plan: 'none', planEndTimes: { strategist: getDayMs(-30) } });

  expect(getDownload(device)).toBeUndefined();
});

test.each([
  ['a plan', { planEndTimes: { strategist: -5 } }, { ebook: 2, audio: 2 }],
  ['a downgraded plan', { planEndTimes: { strategist: -5, explorer: -1 } }, { ebook: 6, audio: 2 }],
  [
    'a refunded title',
    { planEndTimes: { strategist: -30 }, titleEndTimes: { 'test-title': -3 } },
    { ebook: 4, audio: 4 },
  ],
])('the 7 days count from the end of %s', async (_description, endDays, expectedRemovalDays) => {
  const convertDays = (dayByKey: Record<string, number> = {}) =>
    Object.fromEntries(Object.entries(dayByKey).map(([key, dayIndex]) => [key, getDayMs(dayIndex)]));
  const endTimes = Object.fromEntries(Object.entries(endDays).map(([field, days]) => [field, convertDays(days)]));

  await confirmAccount({ plan: 'none', ...endTimes });

  expect(getDownload(device)?.removalTimeByFormat).toEqual(convertDays(expectedRemovalDays));
});

test('the server’s end time corrects a countdown that the device started', async () => {
  await confirmAccount({ plan: 'none' });

  await confirmAccount({ plan: 'none', planEndTimes: { strategist: getDayMs(-5) } });

  expect(getDownload(device)?.removalTimeByFormat.audio).toBe(getDayMs(2));
});

test('a device clock that is a year behind does not delay the removal', async () => {
  device.clockSkewMs = -365 * millisecondsInDay;

  await confirmAccount({ plan: 'none', planEndTimes: { strategist: getDayMs(-30) } });

  expect(getDownload(device)).toBeUndefined();
});

describe('on day 5 of a countdown', () => {
  beforeEach(async () => {
    await confirmAccount({ plan: 'none', planEndTimes: { strategist: startMs } });
    advanceDays(device, 5);
    await relaunchOffline();
  });

  test('setting the clock back locks the download while the app runs', async () => {
    device.clockSkewMs = -4 * millisecondsInDay;

    await expect(getUriScheme(device, AUDIO_KEY)).rejects.toThrow(NetworkError);
  });

  test('a correction of a few minutes locks nothing', async () => {
    device.clockSkewMs = -5 * millisecondsInMinute;

    await relaunchOffline();

    expect(await getUriScheme(device, AUDIO_KEY)).toBe('file');
  });

  describe('after the clock is set back and the app relaunches offline', () => {
    beforeEach(async () => {
      device.clockSkewMs = -30 * millisecondsInDay;
      await relaunchOffline();
    });

    test('the download stays locked at the next relaunch, with its files', async () => {
      await relaunchOffline();

      await expect(getUriScheme(device, AUDIO_KEY)).rejects.toThrow(NetworkError);
      expect(listFileNames(device)).toHaveLength(5);
    });

    test('the download is still removed on day 7', async () => {
      advanceDays(device, 2);

      await relaunchOffline();

      expect(getDownload(device)).toBeUndefined();
    });

    test('the download opens again once the server has stated the time', async () => {
      await device.updateStatus({ isOnline: true });

      expect(await getUriScheme(device, AUDIO_KEY)).toBe('file');
    });
  });
});

test('setting the clock back does not unlock a download that is 7 days past its renewal', async () => {
  await confirmAccount({ plan: 'strategist', planRenewsAt: getDayMs(1) });
  advanceDays(device, 8);
  await relaunchOffline();

  device.clockSkewMs = -8 * millisecondsInDay;
  await relaunchOffline();

  await expect(getUriScheme(device, AUDIO_KEY)).rejects.toThrow(NetworkError);
});

test('setting the clock back does not lock a plan before its renewal date', async () => {
  await confirmAccount({ plan: 'strategist', planRenewsAt: getDayMs(20) });

  device.clockSkewMs = -30 * millisecondsInDay;
  await relaunchOffline();

  expect(await getUriScheme(device, AUDIO_KEY)).toBe('file');
});
