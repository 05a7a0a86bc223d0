import { syncEndpoint } from '@/domain/sync/sync';
import { getFinishedTitleIds } from '@/services/progress/completion';
import { createStrategistDevice, requestDownload } from '@/tests/support/download-helpers';
import { flushPromises } from '@/tests/support/flush-promises';
import { startAudiobook } from '@/tests/support/playback';
import { buildProgress } from '@/tests/support/record-builders';
import { TestDevice } from '@/tests/support/test-device';

import { delaySyncResponses } from '../sync/delay-sync-responses';

function saveRemotePosition({ server }: TestDevice, positionSec: number) {
  server.clock.advanceTime(100);
  server
    .getSyncStore()
    .saveRecords([buildProgress({ position: String(positionSec), updatedAt: server.clock.getNowMs() })]);
}

describe('saving', () => {
  test.each([
    { rate: 1, expectedSec: 755 },
    { rate: 3, expectedSec: 774 },
  ])('resumes at $expectedSec s after a kill 9 s past 750 s at $rate×', async ({ rate, expectedSec }) => {
    const { device, engine } = await startAudiobook({ chapterDurationSec: 1000, startSec: 750, rate });
    await device.updateStatus({ isOnline: false });
    await engine.advanceTime(9);

    const relaunched = await startAudiobook({ chapterDurationSec: 1000, device });

    expect(relaunched.getState()).toMatchObject({ positionSec: expectedSec });
  });

  test('resumes at a chosen start after a kill 3 s later', async () => {
    const { device, engine } = await startAudiobook({ chapterDurationSec: 1000, startSec: 523 });
    await engine.advanceTime(3);

    const relaunched = await startAudiobook({ chapterDurationSec: 1000, device });

    expect(relaunched.getState()).toMatchObject({ positionSec: 523 });
  });

  test('sends progress every 10 s', async () => {
    const { device, engine } = await startAudiobook();
    const initialRequestCount = device.server.getRequests(syncEndpoint).length;

    await engine.advanceTime(35);

    const sentRecords = device.server
      .getRequests(syncEndpoint)
      .slice(initialRequestCount)
      .map(({ body }) => body.records);
    expect(sentRecords).toEqual(
      ['10', '20', '30'].map((position) => expect.arrayContaining([expect.objectContaining({ position })])),
    );
  });

  test('sends the exact position on pause', async () => {
    const { engine, playback, getServerProgress } = await startAudiobook();
    await engine.advanceTime(12.5);

    playback.pausePlayback();
    await flushPromises();

    expect(getServerProgress()?.position).toBe('12.5');
  });

  test('sends the exact position on leaving the foreground', async () => {
    const { device, engine, getServerProgress } = await startAudiobook();
    await engine.advanceTime(13);

    await device.updateStatus({ isForeground: false });

    expect(getServerProgress()?.position).toBe('13');
  });

  test('writes nothing when the member opens a title and does not move', async () => {
    const { device, playback, getLocalProgress } = await startAudiobook();

    playback.pausePlayback();
    await device.updateStatus({ isForeground: false });

    expect(getLocalProgress()).toBeUndefined();
  });
});

describe('a download played offline from the server’s 600 s to 2,400 s, then a kill and an online relaunch', () => {
  let device: TestDevice;
  let playedUri: string | undefined;

  beforeEach(async () => {
    device = createStrategistDevice();
    saveRemotePosition(device, 600);
    await requestDownload(await device.launchApp());
    await device.updateStatus({ isOnline: false });

    const { engine, playback } = await startAudiobook({ device, chapterDurationSec: 3000, rate: 3 });
    playedUri = engine.track?.uri;
    await engine.advanceTime(600);
    playback.pausePlayback();
    await flushPromises();

    device.killApp();
    await device.updateStatus({ isOnline: true });
    await device.launchApp();
  });

  test('was played from the local file', () => {
    expect(playedUri).toMatch(/^file:/);
  });

  test('has position 2,400 s on the phone and on the server', () => {
    expect(device.services.records.getProgress('audio', 'test-title')?.position).toBe('2400');
    expect(device.server.getSyncStore().getRecords('progress')).toMatchObject([{ position: '2400' }]);
  });

  test('leaves the queue empty', async () => {
    await device.services.sync.syncRecords();

    expect(device.server.getRequests(syncEndpoint).at(-1)?.body.records).toEqual([]);
  });
});

describe('completion', () => {
  test('completes a book whose last file ends 4 s before its declared duration', async () => {
    const { engine, getState, getServerProgress } = await startAudiobook({ chapterDurationSec: 600, startSec: 1790 });
    engine.fileDurationSec = 596;

    await engine.advanceTime(6);

    expect(getState().status).toBe('finished');
    expect(getServerProgress()).toMatchObject({ completed: true, percent: 100 });
  });

  test('counts one finished title when the last file ends 4 s early', async () => {
    const { device, engine } = await startAudiobook({ chapterDurationSec: 600, startSec: 1790 });
    engine.fileDurationSec = 596;

    await engine.advanceTime(6);

    expect(getFinishedTitleIds(device.server.getSyncStore().getRecords('progress')).size).toBe(1);
  });

  test('counts a book once when it is finished twice', async () => {
    const { device, engine, playback, source } = await startAudiobook({ startSec: 178 });
    await engine.advanceTime(2);

    playback.playSource(source, 178);
    await engine.advanceTime(2);

    expect(getFinishedTitleIds(device.server.getSyncStore().getRecords('progress')).size).toBe(1);
  });

  test('starts a finished book again and keeps it completed', async () => {
    const { engine, playback, source, getLocalProgress } = await startAudiobook({ startSec: 178 });
    await engine.advanceTime(2);

    playback.playSource(source);
    await engine.advanceTime(5);

    expect(getLocalProgress()).toMatchObject({ position: '5', completed: true });
  });
});

describe('another device', () => {
  test('goes to a newer position that a slow sync delivers after Play', async () => {
    const { device, engine, playback, source, getState, getServerProgress } = await startAudiobook();
    playback.pausePlayback();
    saveRemotePosition(device, 140);
    const releaseResponses = delaySyncResponses(device.server);
    playback.playSource(source);
    await engine.advanceTime(8);

    await releaseResponses();

    expect(getState()).toMatchObject({ status: 'playing', positionSec: 140 });
    expect(getServerProgress()).toMatchObject({ position: '140', deviceId: 'device-a' });
  });

  test('goes to a newer position while paused, and writes nothing', async () => {
    const { device, engine, playback, getState, getLocalProgress } = await startAudiobook();
    await engine.advanceTime(12);
    playback.pausePlayback();
    saveRemotePosition(device, 140);

    await device.services.sync.syncRecords();
    await flushPromises();

    expect(getState()).toMatchObject({ status: 'paused', positionSec: 140 });
    expect(getLocalProgress()?.deviceId).toBe('device-a');
  });

  test('offers a newer position once the member has moved', async () => {
    const { device, engine, getState } = await startAudiobook();
    await engine.advanceTime(12);
    saveRemotePosition(device, 140);

    await device.services.sync.syncRecords();

    expect(getState()).toMatchObject({ positionSec: 12 });
    expect(device.services.remoteAudioPosition.store.getState().offer?.positionSec).toBe(140);
  });
});

describe('learning time', () => {
  function getSessionSeconds({ services }: TestDevice) {
    return [...services.records.store.getState().session.values()].map((session) => session.seconds);
  }

  test('counts real time at 3×', async () => {
    const { device, engine, playback } = await startAudiobook({ rate: 3 });

    await engine.advanceTime(45);
    playback.pausePlayback();

    expect(getSessionSeconds(device)).toEqual([45]);
  });

  test('counts neither pauses nor seeks', async () => {
    const { device, engine, playback, source } = await startAudiobook();
    await engine.advanceTime(7);
    playback.pausePlayback();
    await engine.advanceTime(30);

    playback.playSource(source, 120);
    await engine.advanceTime(6);
    playback.pausePlayback();

    expect(getSessionSeconds(device)).toEqual([13]);
  });

  test('does not count a change of the clock', async () => {
    const { device, engine, playback } = await startAudiobook();
    await engine.advanceTime(7);

    device.clockSkewMs = 10 * 60_000;
    await engine.advanceTime(5.5);
    playback.pausePlayback();

    expect(getSessionSeconds(device)).toEqual([12]);
  });
});
