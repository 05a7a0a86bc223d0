import { calculateSum } from '@/domain/common/math';

import type { AlignedChapter } from '../alignment/align-book';

/** Speech that is all in the text covers about 85% of its duration; the rest is pauses. */
const MIN_MATCHED_SHARE = 0.4;
/** The share of an audio chapter's sentences that can precede the ebook chapter which names it. */
const LEAD_IN_SHARE = 0.25;

/** What alignment found in one audio chapter. */
export interface ChapterCoverage {
  /** The share of its duration, from 0 to 1, in which a sentence was matched acoustically. */
  matchedShare: number;
  /** The share of its narrated characters that were matched. Undefined when it has no text, such as credits. */
  confidence?: number;
  /** The ebook chapter that it narrates after any title page, or the last lines of the chapter before. */
  ebookChapterName?: string;
}

export function countCharacters(sentences: readonly { text: string }[]): number {
  return calculateSum(sentences.map(({ text }) => text.length));
}

/** A sentence belongs to the audio chapter that holds its midpoint, since its lead-in may reach into the one before. */
export function measureCoverage<Chapter extends { durationSec: number }>(
  audioChapters: readonly Chapter[],
  textChapters: readonly AlignedChapter[],
): (Chapter & ChapterCoverage)[] {
  const allSentences = textChapters.flatMap(({ name, narratedSentences }) =>
    narratedSentences.map((sentence) => ({
      ...sentence,
      chapterName: name,
      midpointSec: (sentence.startSec + sentence.endSec) / 2,
    })),
  );

  let chapterEndSec = 0;
  return audioChapters.map((chapter) => {
    const chapterStartSec = chapterEndSec;
    chapterEndSec += chapter.durationSec;
    const sentences = allSentences.filter(
      ({ midpointSec }) => midpointSec >= chapterStartSec && midpointSec < chapterEndSec,
    );
    const matchedSentences = sentences.filter(({ isInterpolated }) => !isInterpolated);
    return {
      ...chapter,
      matchedShare:
        calculateSum(matchedSentences.map(({ startSec, endSec }) => endSec - startSec)) / chapter.durationSec,
      confidence: sentences.length > 0 ? countCharacters(matchedSentences) / countCharacters(sentences) : undefined,
      ebookChapterName: matchedSentences[Math.floor(matchedSentences.length * LEAD_IN_SHARE)]?.chapterName,
    };
  });
}

export function isMatched({ matchedShare }: ChapterCoverage): boolean {
  return matchedShare >= MIN_MATCHED_SHARE;
}
