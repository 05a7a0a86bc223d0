import { playRequestedPosition } from '@/services/playback/requested-position';
import { flushPromises } from '@/tests/support/flush-promises';
import { startAudiobook } from '@/tests/support/playback';
import { buildProgress } from '@/tests/support/record-builders';

/** Listens to 1,803 s of 3,000 s, then visits `startSec`. */
async function visitPosition(startSec = 200) {
  const audiobook = await startAudiobook({ chapterDurationSec: 1000, startSec: 1800 });
  await audiobook.engine.advanceTime(3);
  audiobook.playback.visitPosition(audiobook.source, startSec);
  await flushPromises();
  return audiobook;
}

test.each([
  { durationSec: 119, expectedPosition: '1803' },
  { durationSec: 121, expectedPosition: '321' },
])('stores $expectedPosition s on a pause $durationSec s into a visit', async ({ durationSec, expectedPosition }) => {
  const { engine, playback, getLocalProgress } = await visitPosition();
  await engine.advanceTime(durationSec);

  playback.pausePlayback();

  expect(getLocalProgress()?.position).toBe(expectedPosition);
});

test('does not count paused time towards the two minutes', async () => {
  const { engine, playback, source, getLocalProgress } = await visitPosition();
  playback.pausePlayback();
  await engine.advanceTime(130);

  playback.playSource(source);
  await engine.advanceTime(10);

  expect(getLocalProgress()?.position).toBe('1803');
});

test('a skip stays within the visit', async () => {
  const { playback, source, getLocalProgress } = await visitPosition();

  playback.seekToPosition(source, 230);

  expect(getLocalProgress()?.position).toBe('1803');
});

test('Undo of a long jump out of the visit returns to the stored position', async () => {
  const { device, playback, source, getState } = await visitPosition();
  playback.seekToPosition(source, 1000);

  device.services.toasts.store.getState().toast?.action?.onPress();

  expect(getState()).toMatchObject({ positionSec: 1803 });
});

test('continuing stores the visited position', async () => {
  const { playback, getLocalProgress } = await visitPosition();

  playback.continueFromVisit();

  expect(getLocalProgress()?.position).toBe('200');
});

test('Listen resumes the stored position', async () => {
  const { playback, source, getState } = await visitPosition();

  playRequestedPosition(playback, source, {});
  await flushPromises();

  expect(getState()).toMatchObject({ status: 'playing', positionSec: 1803 });
});

test('closing the player keeps the stored position', async () => {
  const { engine, playback, getLocalProgress } = await visitPosition();
  await engine.advanceTime(20);

  playback.stopPlayback();
  await flushPromises();

  expect(getLocalProgress()?.position).toBe('1803');
});

test('a visit that plays to the end completes nothing and pauses at the stored position', async () => {
  const { engine, getState, getLocalProgress } = await visitPosition(2995);

  await engine.advanceTime(6);

  expect(getState()).toMatchObject({ status: 'paused', positionSec: 1803 });
  expect(getLocalProgress()).toMatchObject({ position: '1803', completed: false });
});

test('a position from another device becomes the return position and does not interrupt', async () => {
  const { device, playback, source } = await visitPosition();
  const updatedAt = device.server.clock.getNowMs() + 1000;
  device.server.clock.advanceTime(1000);
  device.server.getSyncStore().saveRecords([buildProgress({ position: '2500', updatedAt })]);

  await device.services.sync.syncRecords();

  expect([playback.getPosition(source), playback.getListeningPosition(source)]).toEqual([200, 2500]);
});
