import path from 'node:path';

import { alignChapters } from '@/publishing/alignment/align-chapters';
import { alignTranscript } from '@/publishing/alignment/align-transcript';
import { readNarration } from '@/publishing/alignment/read-narration';
import { writeEditorFiles } from '@/tests/support/editor-files';
import {
  buildNarration,
  CREDITS,
  findMistimedSentences,
  FIRST_CHAPTER,
  FRONT_MATTER,
  SECOND_CHAPTER,
} from '@/tests/support/narration-builder';

import { writeNarrationMp3 } from './support/narration-mp3';

test.each([
  {
    layout: 'one file for the whole book',
    sentencesByFile: [[...Array(8).fill(CREDITS), FIRST_CHAPTER, SECOND_CHAPTER, CREDITS].flat()],
  },
  {
    layout: 'credits files and two files for one chapter',
    sentencesByFile: [CREDITS, FIRST_CHAPTER.slice(0, 3), FIRST_CHAPTER.slice(3), SECOND_CHAPTER, CREDITS],
  },
])('times the narrated sentences in whole-book seconds with $layout', async ({ sentencesByFile }) => {
  const files = await Promise.all(sentencesByFile.map((sentences) => writeNarrationMp3(sentences)));
  const { startSecBySentence } = await buildNarration(sentencesByFile.flat());

  const chapters = await alignChapters([FRONT_MATTER, FIRST_CHAPTER, SECOND_CHAPTER], await readNarration(files));

  const times = chapters.slice(1).flatMap((chapter) => chapter.sentenceTimes);
  expect(findMistimedSentences([...FIRST_CHAPTER, ...SECOND_CHAPTER], times, startSecBySentence)).toEqual([]);
});

test('times a lesson in a higher voice with reverberation', async () => {
  const { startSecBySentence } = await buildNarration(FIRST_CHAPTER);
  const file = await writeNarrationMp3(FIRST_CHAPTER, 'asetrate=10000,atempo=0.8,aecho=0.8:0.8:40|90:0.4|0.2');

  const { transcript, isApproximate } = await alignTranscript(FIRST_CHAPTER, [file]);

  expect(isApproximate).toBe(false);
  expect(findMistimedSentences(FIRST_CHAPTER, transcript, startSecBySentence)).toEqual([]);
});

test("keeps a lesson's unread sentence, with no duration", async () => {
  const { transcript } = await alignTranscript(
    ['Lesson transcript', ...FIRST_CHAPTER],
    [await writeNarrationMp3(FIRST_CHAPTER)],
  );

  expect(transcript[0]).toEqual({ text: 'Lesson transcript', startSec: 0, endSec: 0 });
});

test('names a file that cannot be decoded', async () => {
  const filePath = path.join(writeEditorFiles({ 'damaged.mp3': 'not audio' }), 'damaged.mp3');

  await expect(alignTranscript(FIRST_CHAPTER, [{ path: filePath, durationSec: 10 }])).rejects.toThrow(
    `ffmpeg cannot decode "${filePath}"`,
  );
});
