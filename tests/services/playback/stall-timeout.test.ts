import { StalledStreamError } from '@/services/playback/stall-timeout';
import { flushPromises } from '@/tests/support/flush-promises';
import { startAudiobook } from '@/tests/support/playback';

const FAILED_STATE = { status: 'failed', positionSec: 30, error: expect.any(StalledStreamError) };

async function stallStream(durationSec: number) {
  const audiobook = await startAudiobook({ startSec: 30 });
  await audiobook.engine.stallTrack();
  audiobook.device.server.clock.advanceTime(durationSec * 1000);
  return audiobook;
}

test('fails after 20 s without any status', async () => {
  const { engine, getState } = await startAudiobook({ startSec: 30 });
  jest.useFakeTimers();
  engine.emitStatus({ state: 'buffering', offsetSec: 30 });

  jest.advanceTimersByTime(20_000);
  jest.useRealTimers();

  expect(getState()).toMatchObject(FAILED_STATE);
});

describe('while timers are suspended', () => {
  test.each([
    { durationSec: 19, expectedStatus: 'buffering' },
    { durationSec: 20, expectedStatus: 'failed' },
  ])('a status after $durationSec s leaves it $expectedStatus', async ({ durationSec, expectedStatus }) => {
    const { engine, getState } = await stallStream(durationSec);

    await engine.stallTrack();

    expect(getState().status).toBe(expectedStatus);
  });

  test('fails on the return to the foreground', async () => {
    const { device, getState } = await stallStream(0);
    await device.updateStatus({ isForeground: false });
    device.server.clock.advanceTime(60_000);

    await device.updateStatus({ isForeground: true });

    expect(getState()).toMatchObject(FAILED_STATE);
  });
});

test('audio between two stalls restarts the timeout', async () => {
  const { device, engine, getState } = await stallStream(15);
  engine.setPlaying(true);
  await engine.advanceTime(1);
  await engine.stallTrack();
  device.server.clock.advanceTime(15_000);

  await engine.stallTrack();

  expect(getState().status).toBe('buffering');
});

test('Retry loads the stream again at its position', async () => {
  const { engine, playback, source, getState } = await stallStream(20);
  await engine.stallTrack();

  playback.playSource(source);
  await flushPromises();

  expect(getState()).toMatchObject({ status: 'playing', positionSec: 30 });
});
