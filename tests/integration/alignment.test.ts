import path from 'node:path';

import { alignBook } from '@/publishing/alignment/align-book';
import { alignTranscript } from '@/publishing/alignment/align-transcript';
import { runFfmpeg } from '@/publishing/audio/ffmpeg';
import { writeEditorFiles } from '@/tests/support/editor-files';
import {
  buildNarration,
  CREDITS,
  findMistimedSentences,
  FIRST_CHAPTER,
  FRONT_MATTER,
  SECOND_CHAPTER,
} from '@/tests/support/narration-builder';

async function writeMp3(sentences: string[], audioFilter = 'anull') {
  const { samples, durationSec } = await buildNarration(sentences);
  const directory = writeEditorFiles({ 'narration.pcm': new Uint8Array(samples.buffer) });
  const mp3Path = path.join(directory, 'narration.mp3');
  const inputOptions = ['-f', 's16le', '-ar', '8000', '-i', path.join(directory, 'narration.pcm')];
  await runFfmpeg([...inputOptions, '-af', audioFilter, '-ar', '44100', '-ac', '2', mp3Path]);
  return { path: mp3Path, durationSec };
}

describe.each([
  {
    layout: 'one file for the whole book',
    sentencesByFile: [[...Array(8).fill(CREDITS), FIRST_CHAPTER, SECOND_CHAPTER, CREDITS].flat()],
    expectedChapterIndexes: [1],
  },
  {
    layout: 'credits files and two files for one chapter',
    sentencesByFile: [CREDITS, FIRST_CHAPTER.slice(0, 3), FIRST_CHAPTER.slice(3), SECOND_CHAPTER, CREDITS],
    expectedChapterIndexes: [undefined, 1, 1, 2, undefined],
  },
])('with $layout', ({ sentencesByFile, expectedChapterIndexes }) => {
  let alignment: Awaited<ReturnType<typeof alignBook>>;

  beforeAll(async () => {
    const files = await Promise.all(sentencesByFile.map((sentences) => writeMp3(sentences)));
    alignment = await alignBook([FRONT_MATTER, FIRST_CHAPTER, SECOND_CHAPTER], files);
  });

  test('times the narrated sentences in whole-book seconds', async () => {
    const { startSecBySentence } = await buildNarration(sentencesByFile.flat());
    const times = alignment.chapters.slice(1).flatMap((chapter) => chapter.sentenceTimes);

    expect(findMistimedSentences([...FIRST_CHAPTER, ...SECOND_CHAPTER], times, startSecBySentence)).toEqual([]);
  });

  test('reports the chapter that each file begins in', () => {
    expect(alignment.chapterIndexByFile).toEqual(expectedChapterIndexes);
  });
});

test('times a lesson in a higher voice with reverberation', async () => {
  const { startSecBySentence } = await buildNarration(FIRST_CHAPTER);
  const file = await writeMp3(FIRST_CHAPTER, 'asetrate=10000,atempo=0.8,aecho=0.8:0.8:40|90:0.4|0.2');

  const { transcript, isApproximate } = await alignTranscript(FIRST_CHAPTER, [file]);

  expect(isApproximate).toBe(false);
  expect(findMistimedSentences(FIRST_CHAPTER, transcript, startSecBySentence)).toEqual([]);
});

test("keeps a lesson's unread sentence, with no duration", async () => {
  const { transcript } = await alignTranscript(
    ['Lesson transcript', ...FIRST_CHAPTER],
    [await writeMp3(FIRST_CHAPTER)],
  );

  expect(transcript[0]).toEqual({ text: 'Lesson transcript', startSec: 0, endSec: 0 });
});

test('names a file that cannot be decoded', async () => {
  const filePath = path.join(writeEditorFiles({ 'damaged.mp3': 'not audio' }), 'damaged.mp3');

  await expect(alignTranscript(FIRST_CHAPTER, [{ path: filePath, durationSec: 10 }])).rejects.toThrow(
    `ffmpeg cannot decode "${filePath}"`,
  );
});
