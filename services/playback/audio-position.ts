import { calculateTotalDurationSec } from '@/domain/catalog/catalog';
import { clampNumber } from '@/domain/common/math';

interface Track {
  durationSec: number;
}

interface ChapterPosition {
  chapterIndex: number;
  offsetSec: number;
}

/** Converts whole-book seconds to a chapter and an offset. A position past the end stays in the last chapter. */
export function convertToChapterPosition(chapters: readonly Track[], positionSec: number): ChapterPosition {
  let startSec = 0;
  for (const [chapterIndex, { durationSec }] of chapters.entries()) {
    const isLastChapter = chapterIndex === chapters.length - 1;
    if (positionSec < startSec + durationSec || isLastChapter) {
      return { chapterIndex, offsetSec: clampNumber(positionSec - startSec, 0, durationSec) };
    }
    startSec += durationSec;
  }
  return { chapterIndex: 0, offsetSec: 0 };
}

/** The inverse of `convertToChapterPosition`. */
export function convertToBookPosition(
  chapters: readonly Track[],
  { chapterIndex, offsetSec }: ChapterPosition,
): number {
  return calculateTotalDurationSec(chapters.slice(0, chapterIndex)) + offsetSec;
}
