import { createMediaUrlEndpoint } from '@/domain/media/media';
import { createLessonSource } from '@/services/playback/playback-source';
import { buildCourse } from '@/tests/support/catalog-builders';
import { buildCfiRange } from '@/tests/support/fake-reader-page';
import { flushPromises } from '@/tests/support/flush-promises';
import { startAudiobook } from '@/tests/support/playback';

const HOUR_SEC = 3600;

function buildSentences(startTimesSec: number[]) {
  return startTimesSec.map((startSec) => ({
    text: 'A sentence.',
    cfiRange: buildCfiRange(0, 11),
    startSec,
    endSec: startSec + 1,
  }));
}

async function pauseAt750Sec(sentenceStartsSec?: number[]) {
  const options = { chapterDurationSec: 1000, syncMap: sentenceStartsSec && buildSentences(sentenceStartsSec) };
  const audiobook = await startAudiobook({ ...options, startSec: 740 });
  const { device, engine, playback, source } = audiobook;
  await engine.advanceTime(10);
  playback.pausePlayback();
  await flushPromises();

  async function resumeAfter(pauseSec: number) {
    device.server.clock.advanceTime(pauseSec * 1000);
    playback.playSource(source);
    await flushPromises();
    return engine.offsetSec;
  }

  async function relaunchAfter(pauseSec: number) {
    device.killApp();
    device.server.clock.advanceTime(pauseSec * 1000);
    return (await startAudiobook({ ...options, device })).engine.offsetSec;
  }
  return { ...audiobook, resumeAfter, relaunchAfter };
}

test.each([
  { pauseSec: 15, expectedSec: 750 },
  { pauseSec: 60, expectedSec: 748 },
  { pauseSec: 600, expectedSec: 746 },
  { pauseSec: 48 * HOUR_SEC, expectedSec: 743 },
])('resumes from 750 s at $expectedSec s after a pause of $pauseSec s', async ({ pauseSec, expectedSec }) => {
  const { resumeAfter } = await pauseAt750Sec();

  expect(await resumeAfter(pauseSec)).toBe(expectedSec);
});

test.each([
  { pauseSec: 15, expectedSec: 750 },
  { pauseSec: 60, expectedSec: 747.5 },
  { pauseSec: HOUR_SEC, expectedSec: 742 },
])('resumes at $expectedSec s after a pause of $pauseSec s with a sync map', async ({ pauseSec, expectedSec }) => {
  const { resumeAfter } = await pauseAt750Sec([735, 742, 747.5, 752]);

  expect(await resumeAfter(pauseSec)).toBe(expectedSec);
});

test('does not go to a sentence start more than 9 s back', async () => {
  const { resumeAfter } = await pauseAt750Sec([730, 760]);

  expect(await resumeAfter(HOUR_SEC)).toBe(743);
});

test('rewinds by time when the sync map cannot be loaded', async () => {
  const { device, resumeAfter } = await pauseAt750Sec([747.5]);
  device.server.setHandler(createMediaUrlEndpoint, () => Promise.reject(new TypeError('Network request failed')));

  expect(await resumeAfter(60)).toBe(748);
});

test('rewinds when the lock screen resumes', async () => {
  const { device, engine } = await pauseAt750Sec([747.5]);
  device.server.clock.advanceTime(60_000);

  engine.setPlaying(true);
  await flushPromises();

  expect(engine).toMatchObject({ isPlaying: true, offsetSec: 747.5 });
});

test('rewinds after a relaunch', async () => {
  const { relaunchAfter } = await pauseAt750Sec([735, 742, 747.5]);

  expect(await relaunchAfter(HOUR_SEC)).toBe(742);
});

test('resumes within 10 s an hour after a kill at 754.5 s, when 750 s was stored', async () => {
  const { engine, resumeAfter, relaunchAfter } = await pauseAt750Sec([735, 742]);
  await resumeAfter(1);
  await engine.advanceTime(4.5);

  expect(await relaunchAfter(HOUR_SEC)).toBe(746);
});

describe('after a rewind and one second of audio', () => {
  async function pauseAgain() {
    const audiobook = await pauseAt750Sec();
    await audiobook.resumeAfter(HOUR_SEC);
    await audiobook.engine.advanceTime(1);
    audiobook.playback.pausePlayback();
    await flushPromises();
    return audiobook;
  }

  test('the stored position has not moved back', async () => {
    const { getLocalProgress } = await pauseAgain();

    expect(getLocalProgress()?.position).toBe('750');
  });

  test('another long pause does not rewind further', async () => {
    const { resumeAfter } = await pauseAgain();

    expect(await resumeAfter(HOUR_SEC)).toBe(743);
  });

  test('a relaunch does not rewind further', async () => {
    const { relaunchAfter } = await pauseAgain();

    expect(await relaunchAfter(HOUR_SEC)).toBe(743);
  });

  test('a short pause does not rewind', async () => {
    const { resumeAfter } = await pauseAgain();

    expect(await resumeAfter(5)).toBe(744);
  });
});

test('does not rewind into the previous chapter', async () => {
  const { device, playback, source, getState } = await startAudiobook({ startSec: 61 });
  playback.pausePlayback();
  device.server.clock.advanceTime(HOUR_SEC * 1000);

  playback.playSource(source);

  expect(getState()).toMatchObject({ positionSec: 60 });
});

test('resumes a lesson at a sentence start of its transcript', async () => {
  const { device, engine, playback } = await startAudiobook();
  const course = buildCourse();
  const lesson = course.lessons[0]!;
  device.fileStore.remoteFiles.set(lesson.transcriptKey, JSON.stringify(buildSentences([20, 27, 33])));
  playback.playSource(createLessonSource(course, lesson), 30);
  playback.pausePlayback();
  device.server.clock.advanceTime(60_000);

  playback.playSource(createLessonSource(course, lesson));
  await flushPromises();

  expect(engine.offsetSec).toBe(27);
});
