import { startAudiobook } from '@/tests/support/playback';

async function startCountdown(rate = 1) {
  const audiobook = await startAudiobook({ chapterDurationSec: 600, rate });
  audiobook.playback.sleepTimer.startCountdown(15);
  return audiobook;
}

afterEach(() => jest.useRealTimers());

test('pauses after 900 real seconds at 1.5×', async () => {
  const { engine, getState } = await startCountdown(1.5);

  await engine.advanceTime(910);

  expect(getState()).toMatchObject({ status: 'paused', positionSec: 1350 });
  expect(engine.isPlaying).toBe(false);
});

test('fades out over the last 5 s', async () => {
  const { engine } = await startCountdown();
  await engine.advanceTime(894);

  const volumes = [];
  for (let second = 0; second < 5; second += 1) {
    await engine.advanceTime(1);
    volumes.push(engine.volume);
  }

  expect(volumes).toEqual([1, 0.8, 0.6, 0.4, 0.2]);
});

test('plays at full volume after it has expired', async () => {
  const { engine, playback, source } = await startCountdown();
  await engine.advanceTime(900);

  playback.playSource(source);
  await engine.advanceTime(1);

  expect(engine).toMatchObject({ isPlaying: true, volume: 1 });
});

describe('in the background with JavaScript timers suspended', () => {
  async function startSuspendedCountdown() {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    const audiobook = await startCountdown();
    await audiobook.device.updateStatus({ isForeground: false });
    return audiobook;
  }

  test('pauses at 900 s', async () => {
    const { engine, getState } = await startSuspendedCountdown();

    await engine.advanceTime(910);

    expect(getState()).toMatchObject({ status: 'paused', positionSec: 900 });
  });

  test('sends progress every 10 s', async () => {
    const { engine, getServerProgress } = await startSuspendedCountdown();

    const positions = [];
    for (let step = 0; step < 3; step += 1) {
      await engine.advanceTime(10);
      positions.push(getServerProgress()?.position);
    }

    expect(positions).toEqual(['10', '20', '30']);
  });
});

test('does not count while paused', async () => {
  const { engine, playback, source } = await startCountdown();
  await engine.advanceTime(100);
  playback.pausePlayback();
  await engine.advanceTime(300);

  playback.playSource(source);
  await engine.advanceTime(10);

  expect(playback.sleepTimer.store.getState()).toMatchObject({ remainingSec: 790 });
});

test('keeps playing at full volume when extended during the fade', async () => {
  const { engine, playback } = await startCountdown();
  await engine.advanceTime(898);

  playback.sleepTimer.extendCountdown(15);
  await engine.advanceTime(10);

  expect(engine).toMatchObject({ isPlaying: true, volume: 1 });
  expect(playback.sleepTimer.store.getState()).toMatchObject({ remainingSec: 892 });
});

test('keeps playing at full volume when cancelled during the fade', async () => {
  const { engine, playback } = await startCountdown();
  await engine.advanceTime(898);

  playback.sleepTimer.cancelTimer();
  await engine.advanceTime(10);

  expect(engine).toMatchObject({ isPlaying: true, volume: 1 });
});

describe('end of chapter', () => {
  test('pauses at the start of the next chapter', async () => {
    const { engine, playback, getState, getServerProgress } = await startAudiobook({ startSec: 40 });
    playback.sleepTimer.stopAtEndOfChapter();

    await engine.advanceTime(30);

    expect(getState()).toMatchObject({ status: 'paused', positionSec: 60 });
    expect(getServerProgress()?.position).toBe('60');
    expect(engine).toMatchObject({ isPlaying: false, volume: 1 });
  });

  test('fades over 5 real seconds at 2×', async () => {
    const { engine, playback } = await startAudiobook({ startSec: 40, rate: 2 });
    playback.sleepTimer.stopAtEndOfChapter();

    await engine.advanceTime(7.5);

    expect(engine.volume).toBe(0.5);
  });
});
