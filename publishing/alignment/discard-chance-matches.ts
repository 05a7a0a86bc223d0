import { calculateSum } from '@/domain/common/math';

import { countCharacters, type LocatedSentence, selectNarrated } from './located-sentence';
import { FRAME_RATE_HZ } from './mel-spectrum';

const MIN_AUDIO_SHARE = 0.2;
const MIN_BOOK_FRAME_COUNT = 600 * FRAME_RATE_HZ;
const MIN_CHAPTER_SHARE = 0.5;
const MIN_CHAPTER_CHARACTER_COUNT = 150;

/** Removes the matches of a book, or of a chapter, that has too few of them to be what the narrator is reading. */
export function discardChanceMatches(chapters: readonly LocatedSentence[][], frameCount: number): LocatedSentence[][] {
  const hasBookMatch = isBookNarrated(chapters.flat(), frameCount);
  return chapters.map((sentences) =>
    hasBookMatch && isChapterNarrated(sentences)
      ? sentences
      : sentences.map((sentence) => ({ ...sentence, frames: undefined })),
  );
}

function isBookNarrated(sentences: readonly LocatedSentence[], frameCount: number): boolean {
  const matchedFrameCount = calculateSum(sentences.map(({ frames }) => (frames ? frames.end - frames.start : 0)));
  return matchedFrameCount >= Math.min(MIN_AUDIO_SHARE * frameCount, MIN_BOOK_FRAME_COUNT);
}

/** Credits often repeat a line of unread front matter, such as the title. */
function isChapterNarrated(sentences: readonly LocatedSentence[]): boolean {
  const minCharacterCount = Math.min(MIN_CHAPTER_SHARE * countCharacters(sentences), MIN_CHAPTER_CHARACTER_COUNT);
  return countCharacters(selectNarrated(sentences)) >= minCharacterCount;
}
