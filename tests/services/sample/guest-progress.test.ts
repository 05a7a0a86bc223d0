import { findNewestTitleProgress } from '@/services/progress/progress-summary';
import { MEMBER_UID } from '@/tests/support/fake-server';
import { flushPromises } from '@/tests/support/flush-promises';
import { buildProgress } from '@/tests/support/record-builders';
import { createSampleDevice } from '@/tests/support/sample-device';
import type { TestDevice } from '@/tests/support/test-device';

let device: TestDevice;

beforeEach(async () => {
  device = await createSampleDevice(null).launchApp();
});

async function listenAsGuest() {
  device.server.clock.advanceTime(60_000);
  device.services.records.saveProgress({
    itemId: 'test-title',
    itemType: 'audio',
    position: '36',
    percent: 20,
    contentVersion: 'v1',
  });
  await flushPromises();
}

function storeMemberProgress(overrides: Parameters<typeof buildProgress>[0]) {
  device.server.getSyncStore().saveRecords([buildProgress({ contentVersion: 'v1', ...overrides })]);
}

function getPercent({ services } = device) {
  return services.records.getProgress('audio', 'test-title')?.percent;
}

test('a new account takes the guest’s position', async () => {
  await listenAsGuest();

  await device.switchAccount(MEMBER_UID);

  expect(getPercent()).toBe(20);
});

test('the position reaches a second device', async () => {
  await listenAsGuest();
  await device.switchAccount(MEMBER_UID);

  const secondDevice = await createSampleDevice(MEMBER_UID, device.server).launchApp();

  expect(getPercent(secondDevice)).toBe(20);
});

test('the position replaces an earlier one of the account', async () => {
  storeMemberProgress({ position: '9', percent: 5 });
  await listenAsGuest();

  await device.switchAccount(MEMBER_UID);

  expect(device.server.getSyncStore().getRecords('progress')).toMatchObject([{ percent: 20 }]);
});

test('a further position of the account stays, although it is older', async () => {
  storeMemberProgress({ position: '108', percent: 60 });
  await listenAsGuest();

  await device.switchAccount(MEMBER_UID);

  expect(getPercent()).toBe(60);
});

test('a further position that the device already holds stays', async () => {
  storeMemberProgress({ position: '108', percent: 60 });
  await device.switchAccount(MEMBER_UID);
  await device.switchAccount(null);
  await listenAsGuest();

  await device.switchAccount(MEMBER_UID);

  expect(getPercent()).toBe(60);
});

test('a further position in the other format stays the newest', async () => {
  storeMemberProgress({ itemType: 'ebook', position: 'epubcfi(/6/4!/4)', percent: 60 });
  await listenAsGuest();

  await device.switchAccount(MEMBER_UID);

  const { progress } = device.services.records.store.getState();
  expect(findNewestTitleProgress('test-title', progress)?.itemType).toBe('ebook');
});

test('a finished title stays finished', async () => {
  storeMemberProgress({ position: '9', percent: 5, completed: true });
  await listenAsGuest();

  await device.switchAccount(MEMBER_UID);

  expect(device.server.getSyncStore().getRecords('progress')).toMatchObject([{ completed: true }]);
});

describe('when the first sync fails', () => {
  async function signInOffline() {
    await listenAsGuest();
    await device.updateStatus({ isOnline: false });
    await device.switchAccount(MEMBER_UID);
  }

  test('the guest’s position shows', async () => {
    await signInOffline();

    expect(getPercent()).toBe(20);
  });

  test('a further position on the server survives the next sync', async () => {
    storeMemberProgress({ position: '108', percent: 60 });
    await signInOffline();

    await device.updateStatus({ isOnline: true });

    expect(getPercent()).toBe(60);
  });
});

test('the account takes the guest’s learning time', async () => {
  const endMs = device.server.clock.getNowMs();
  device.services.learningTime.recordInterval('test-title', { startMs: endMs, endMs: endMs + 90_000 });
  await flushPromises();

  await device.switchAccount(MEMBER_UID);

  expect(device.server.getSyncStore().getRecords('session')).toMatchObject([{ seconds: 90 }]);
});

test.each([null, 'member-2'])('uid %s sees nothing of it afterwards', async (nextUid) => {
  await listenAsGuest();
  await device.switchAccount(MEMBER_UID);
  await device.switchAccount(null);

  await device.switchAccount(nextUid);

  expect(getPercent()).toBeUndefined();
});
