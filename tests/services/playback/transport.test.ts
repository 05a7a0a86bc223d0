import { createMediaUrlEndpoint } from '@/domain/media/media';
import { createLessonSource } from '@/services/playback/playback-source';
import { buildCourse } from '@/tests/support/catalog-builders';
import { flushPromises } from '@/tests/support/flush-promises';
import { startAudiobook } from '@/tests/support/playback';

const course = buildCourse();
const lessonSource = createLessonSource(course, course.lessons[0]!);

describe('chapters', () => {
  test('plays across files in the background', async () => {
    const { device, engine, getState, getLocalProgress } = await startAudiobook();
    await device.updateStatus({ isForeground: false });

    await engine.advanceTime(130);

    expect(engine).toMatchObject({ isPlaying: true, offsetSec: 10, track: { metadata: { title: 'Chapter 3' } } });
    expect(getState()).toMatchObject({ status: 'playing', positionSec: 130 });
    expect(getLocalProgress()?.percent).toBeCloseTo(72.2, 1);
  });

  test('starts the next chapter from a URL that was fetched ahead', async () => {
    const { device, engine, getState } = await startAudiobook();
    await engine.advanceTime(50);
    device.server.setHandler(createMediaUrlEndpoint, () => new Promise(() => {}));

    await engine.advanceTime(12);

    expect(getState()).toMatchObject({ status: 'playing', positionSec: 62 });
  });

  test('names the new chapter on the lock screen, with the same title and cover', async () => {
    const { device, engine } = await startAudiobook({ chapterDurationSec: 300, startSec: 295 });
    await device.updateStatus({ isForeground: false });

    await engine.advanceTime(10);

    expect(engine).toMatchObject({ isPlaying: true, offsetSec: 5 });
    expect(engine.track?.metadata).toEqual({
      title: 'Chapter 2',
      albumTitle: 'Handing Over',
      artist: 'Handing Over · Ada Stone',
      artworkUrl: 'https://media.test/cover.jpg',
    });
  });

  test('stays paused when the end of a file arrives just after Pause', async () => {
    const { engine, playback, getState } = await startAudiobook({ startSec: 59.9 });
    playback.pausePlayback();

    engine.emitStatus({ state: 'ended' });
    await flushPromises();

    expect(getState()).toMatchObject({ status: 'paused', positionSec: 60 });
  });

  test('continues when the engine reports a pause just before the end of a file', async () => {
    const { engine, getState } = await startAudiobook({ startSec: 59.9 });

    engine.emitStatus({ state: 'paused', offsetSec: 60 });
    engine.emitStatus({ state: 'ended' });
    await flushPromises();

    expect(getState()).toMatchObject({ status: 'playing', positionSec: 60 });
  });

  test('skips no chapter when a file is longer than declared', async () => {
    const { engine, getState } = await startAudiobook({ startSec: 58 });
    engine.fileDurationSec = 63;

    await engine.advanceTime(7);

    expect(getState()).toMatchObject({ status: 'playing', positionSec: 62 });
  });
});

describe('seeking', () => {
  test.each([
    { startSec: 50, targetSec: 80, title: 'Chapter 2', offsetSec: 20 },
    { startSec: 65, targetSec: 50, title: 'Chapter 1', offsetSec: 50 },
    { startSec: 5, targetSec: -10, title: 'Chapter 1', offsetSec: 0 },
  ])(
    'plays $title at $offsetSec s after a seek from $startSec s to $targetSec s',
    async ({ startSec, targetSec, title, offsetSec }) => {
      const { engine, playback, source } = await startAudiobook({ startSec });

      playback.seekToPosition(source, targetSec);
      await flushPromises();

      expect(engine).toMatchObject({ isPlaying: true, offsetSec, track: { metadata: { title } } });
    },
  );

  test('stays paused after a seek to another chapter', async () => {
    const { engine, playback, source, getState } = await startAudiobook();
    playback.pausePlayback();

    playback.seekToPosition(source, 130);
    await engine.advanceTime(2);

    expect(getState()).toMatchObject({ status: 'paused', positionSec: 130 });
  });

  test('applies the last of several seeks made while URLs are requested', async () => {
    const { engine, playback, source } = await startAudiobook();

    for (const positionSec of [130, 70, 100]) playback.seekToPosition(source, positionSec);
    await flushPromises();

    expect(engine).toMatchObject({ offsetSec: 40, track: { uri: expect.stringContaining('chapter1.m4a') } });
  });

  test('stays silent when paused while the URL is requested', async () => {
    const { engine, playback, source } = await startAudiobook();

    playback.seekToPosition(source, 130);
    playback.pausePlayback();
    await flushPromises();

    expect(engine.isPlaying).toBe(false);
  });

  test('returns to the previous position on Undo after a long seek', async () => {
    const { device, engine, playback, source, getState } = await startAudiobook({ startSec: 20 });
    playback.seekToPosition(source, 150);
    await engine.advanceTime(2);

    device.services.toasts.store.getState().toast?.action?.onPress();
    await flushPromises();

    expect(getState()).toMatchObject({ status: 'playing', positionSec: 20 });
  });

  test('offers no Undo for a 30 s skip', async () => {
    const { device, playback, source } = await startAudiobook();

    playback.seekToPosition(source, 30);

    expect(device.services.toasts.store.getState().toast).toBeNull();
  });
});

describe('speed', () => {
  test('keeps the rate across a chapter boundary, a lesson and a relaunch', async () => {
    const { device, engine, playback } = await startAudiobook({ rate: 1.75 });
    await engine.advanceTime(40);
    playback.playSource(lessonSource);
    await engine.advanceTime(5);

    const relaunched = await startAudiobook({ device });

    expect(relaunched.playback.getRate(relaunched.source)).toBe(1.75);
    expect(engine.rate).toBe(1.75);
  });

  test('plays a lesson at its own rate', async () => {
    const { engine, playback } = await startAudiobook({ rate: 3 });

    playback.playSource(lessonSource);

    expect(engine.rate).toBe(1);
  });

  test('keeps the engine rate when the rate of another source changes', async () => {
    const { engine, playback } = await startAudiobook({ rate: 1.5 });

    playback.setRate(lessonSource, 2);

    expect(engine.rate).toBe(1.5);
  });
});

describe('sources', () => {
  test('silences the audiobook before the narration has loaded', async () => {
    const { engine, playback } = await startAudiobook();

    playback.playSource(lessonSource);

    expect(engine.isPlaying).toBe(false);
  });

  test('resumes the audiobook where a lesson interrupted it', async () => {
    const { engine, playback, source } = await startAudiobook();
    await engine.advanceTime(23);
    playback.playSource(lessonSource);
    await engine.advanceTime(10);

    playback.playSource(source);
    await flushPromises();

    expect(engine).toMatchObject({ offsetSec: 23, track: { uri: expect.stringContaining('chapter0.m4a') } });
  });

  test('keeps the audiobook playing when a lesson that is not loaded is scrubbed', async () => {
    const { engine, playback, getState } = await startAudiobook();

    playback.seekToPosition(lessonSource, 30);
    await engine.advanceTime(2);

    expect(getState()).toMatchObject({ status: 'playing', positionSec: 2 });
    expect(playback.getPosition(lessonSource)).toBe(30);
  });

  test('unloads the audio at sign-out', async () => {
    const { device, engine } = await startAudiobook();

    await device.switchAccount(null);

    expect(engine).toMatchObject({ isPlaying: false, track: null });
  });

  test('plays nothing when a URL arrives after sign-out', async () => {
    const { device, engine, playback, source } = await startAudiobook();

    playback.seekToPosition(source, 130);
    await device.switchAccount(null);

    expect(engine).toMatchObject({ isPlaying: false, track: null });
  });
});
