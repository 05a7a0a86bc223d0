import { calculateSum } from '@/domain/common/math';

import { type ChapterCoverage, isMatched, measureCoverage } from './chapter-coverage';
import type { PlannedChapter } from './plan-chapters';
import { alignBook, type AlignedChapter, type TextChapter } from '../alignment/align-book';
import { locateFiles } from '../alignment/locate-files';
import type { NarrationFile } from '../alignment/read-narration';

export type EncodedChapter = PlannedChapter & NarrationFile;

export interface AlignedNarration {
  audioChapters: (EncodedChapter & ChapterCoverage)[];
  textChapters: AlignedChapter[];
}

export async function alignNarration(
  audioChapters: readonly EncodedChapter[],
  text: readonly TextChapter[],
  signal?: AbortSignal,
): Promise<AlignedNarration> {
  const textChapters = await alignBook(text, audioChapters, signal);
  return { audioChapters: measureCoverage(audioChapters, textChapters), textChapters };
}

/**
 * Sorts `items` by `positions`. One without a position, such as credits, stays at the start or the end of the book, or
 * else after the item that it follows.
 */
export function sortByTextPosition<Item>(items: readonly Item[], positions: readonly (number | undefined)[]): Item[] {
  const lastLocatedIndex = positions.findLastIndex((position) => position !== undefined);
  let position = -1;
  return items
    .map((item, index) => {
      position = index > lastLocatedIndex ? Number.MAX_SAFE_INTEGER : (positions[index] ?? position);
      return { item, position };
    })
    .sort((left, right) => left.position - right.position)
    .map(({ item }) => item);
}

function calculateMatchedSec({ audioChapters }: AlignedNarration): number {
  return calculateSum(audioChapters.map(({ matchedShare, durationSec }) => matchedShare * durationSec));
}

/** Moves the files that `narration` did not match to where their text is. The chapters of one file stay together. */
export async function reorderByText(narration: AlignedNarration, signal?: AbortSignal): Promise<AlignedNarration> {
  const { audioChapters, textChapters } = narration;
  const files = [...new Set(audioChapters.map(({ file }) => file))];
  if (files.length === 1 || audioChapters.every(isMatched)) return narration;

  const sentences = textChapters.flatMap((chapter) => chapter.sentences.map(({ text }) => text));
  const chapterPositions = await locateFiles(sentences, audioChapters, signal);
  const filePositions = files.map((file) =>
    chapterPositions.find((position, index) => position !== undefined && audioChapters[index]?.file === file),
  );
  const sortedFiles = sortByTextPosition(files, filePositions);
  if (sortedFiles.every((file, index) => file === files[index])) return narration;

  const sortedChapters = sortedFiles.flatMap((file) => audioChapters.filter((chapter) => chapter.file === file));
  const reordered = await alignNarration(sortedChapters, textChapters, signal);
  return calculateMatchedSec(reordered) > calculateMatchedSec(narration) ? reordered : narration;
}
