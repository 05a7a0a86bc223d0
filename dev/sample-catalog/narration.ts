import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { transcriptSchema, type TimedSentence } from '@/domain/media/timed-text';

import { escapeHtml, extractSentences, type Chapter } from './manuscript';

export interface ChapterNarration {
  audio: Uint8Array;
  sentences: TimedSentence[];
}

/** Zero-padded, so that file names sort in chapter order. */
export function formatChapterNumber(chapterIndex: number): string {
  return String(chapterIndex + 1).padStart(2, '0');
}

export function getNarrationDirectory(titleDirectory: string): string {
  return path.join(titleDirectory, 'narration');
}

export function getNarrationPath(titleDirectory: string, chapterIndex: number, extension: 'json' | 'm4a'): string {
  return path.join(getNarrationDirectory(titleDirectory), `${formatChapterNumber(chapterIndex)}.${extension}`);
}

/** Returns one narration for each of `chapters`. Throws when a chapter was edited after it was narrated. */
export function readNarrations(titleDirectory: string, chapters: Chapter[]): Promise<ChapterNarration[]> {
  return Promise.all(
    chapters.map(async (chapter, chapterIndex) => {
      const timingsPath = getNarrationPath(titleDirectory, chapterIndex, 'json');
      const sentences = transcriptSchema.parse(JSON.parse(await readFile(timingsPath, 'utf8')));
      const narratedTexts = sentences.map((sentence) => sentence.text);
      if (!isDeepStrictEqual(narratedTexts, extractSentences(chapter.markdown).flat())) {
        throw new Error(`chapter "${chapter.name}" differs from "${timingsPath}": run tools/narrate-title.ts`);
      }
      return { sentences, audio: await readFile(getNarrationPath(titleDirectory, chapterIndex, 'm4a')) };
    }),
  );
}

/** Returns the sentences in whole-book seconds. A heading gains a period, which separates it from the next sentence. */
export function joinNarrations(narrations: ChapterNarration[]): TimedSentence[] {
  let bookEndSec = 0;
  return narrations.flatMap(({ sentences }) => {
    const chapterStartSec = bookEndSec;
    bookEndSec += sentences.at(-1)?.endSec ?? 0;
    return sentences.map(({ text, startSec, endSec }) => ({
      text: text.replace(/(?<=\w)$/, '.'),
      startSec: chapterStartSec + startSec,
      endSec: chapterStartSec + endSec,
    }));
  });
}

export function formatWebVtt(sentences: TimedSentence[]): string {
  const cues = sentences.map(
    ({ text, startSec, endSec }) =>
      `${formatTimestamp(startSec)} --> ${formatTimestamp(endSec)}\n${escapeHtml(text)}\n`,
  );
  return ['WEBVTT\n', ...cues].join('\n');
}

/** Returns `hh:mm:ss.mmm`. */
function formatTimestamp(positionSec: number): string {
  return new Date(Math.round(positionSec * 1000)).toISOString().slice(11, 23);
}
