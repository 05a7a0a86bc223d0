import type { Title } from '@/domain/catalog/catalog';
import { syncEndpoint } from '@/domain/sync/sync';
import { createAudiobookSource } from '@/services/playback/playback-source';
import { createSampleEdition } from '@/services/sample/edition';
import { buildTitleWithSample } from '@/tests/support/catalog-builders';
import { MEMBER_UID } from '@/tests/support/fake-server';
import { flushPromises } from '@/tests/support/flush-promises';
import { buildProgress } from '@/tests/support/record-builders';
import { createSampleDevice } from '@/tests/support/sample-device';
import type { TestDevice } from '@/tests/support/test-device';

let device: TestDevice;

beforeEach(() => {
  device = createSampleDevice(MEMBER_UID);
});

async function playSample(durationSec: number, title: Title = buildTitleWithSample()) {
  await device.launchApp();
  await device.services.itemCache.fetchDetail(title.id);
  const source = createAudiobookSource(createSampleEdition(title));
  device.services.playback.playSource(source);
  await device.audioEngine.advanceTime(durationSec);
  return source;
}

async function upgradePlan() {
  device.server.account = { plan: 'strategist' };
  await device.services.account.refreshAccount();
  await flushPromises();
}

function getProgress() {
  return device.services.records.getProgress('audio', 'test-title');
}

test('the end of the sample is stored as a percent of the whole book, unfinished', async () => {
  await playSample(61);

  expect(getProgress()).toMatchObject({ position: '60', percent: expect.closeTo(33.3, 1), completed: false });
});

test('a further audio position is not overwritten', async () => {
  device.server.getSyncStore().saveRecords([buildProgress({ position: '108', percent: 60, contentVersion: 'v1' })]);

  await playSample(61);

  expect(getProgress()?.position).toBe('108');
});

test('a further ebook position is not superseded', async () => {
  const progress = buildProgress({
    itemType: 'ebook',
    position: 'epubcfi(/6/4!/4)',
    percent: 60,
    contentVersion: 'v1',
  });
  device.server.getSyncStore().saveRecords([progress]);

  await playSample(20);

  expect(getProgress()).toBeUndefined();
});

test('nothing is stored while the member’s positions are unknown', async () => {
  device.server.setHandler(syncEndpoint, () => Promise.reject(new TypeError('Network request failed')));

  await playSample(20);

  expect(getProgress()).toBeUndefined();
});

test('an upgrade plays on into the next chapter', async () => {
  await playSample(50);

  await upgradePlan();
  await device.audioEngine.advanceTime(20);

  expect(device.services.playback.store.getState()).toMatchObject({ status: 'playing', positionSec: 70 });
});

test('an upgrade leaves an ended sample paused at the next chapter', async () => {
  await playSample(61);

  await upgradePlan();

  expect(device.services.playback.store.getState()).toMatchObject({ status: 'paused', positionSec: 60 });
});

test('a guest’s mini player is empty after an account has taken the sample', async () => {
  device = createSampleDevice(null);
  await playSample(20);
  await device.switchAccount(MEMBER_UID);

  await device.switchAccount(null);

  expect(device.services.playback.store.getState()).toEqual({ status: 'idle' });
});

describe('a sample that follows the opening credits', () => {
  function buildTitleWithCredits() {
    const title = buildTitleWithSample();
    Object.assign(title.sample!.audio!, { chapterIndex: 1, startSec: 60, endSec: 120 });
    return title;
  }

  test('starts at its own chapter', async () => {
    await playSample(10, buildTitleWithCredits());

    expect(getProgress()?.position).toBe('70');
  });

  test('cannot be rewound into the credits', async () => {
    const source = await playSample(10, buildTitleWithCredits());

    device.services.playback.seekToPosition(source, 55);

    expect(device.services.playback.getPosition(source)).toBe(60);
  });
});
