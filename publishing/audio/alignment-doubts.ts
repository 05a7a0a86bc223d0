import path from 'node:path';

import { calculateTotalDurationSec } from '@/domain/catalog/catalog';

import { countCharacters, isMatched } from './chapter-coverage';
import type { OrderDoubt } from './file-order';
import type { AlignedNarration } from './text-order';
import type { AlignedChapter } from '../alignment/align-book';
import { listSpokenWords } from '../alignment/spoken-words';
import { formatNameList } from '../pipeline/details';

/** With less audio than this, a failed match does not prove that the book differs. */
const MIN_CONCLUSIVE_DURATION_SEC = 60;
const MAX_CREDITS_DURATION_SEC = 90;
/** A narrator skips less than both of these in a chapter: a caption, a table or a part's title page. */
const MAX_UNREAD_SHARE = 0.25;
const MAX_UNREAD_CHARACTER_COUNT = 300;

function hasAnyMatch({ textChapters }: AlignedNarration): boolean {
  return textChapters.some(({ confidence }) => confidence > 0);
}

/** Throws when the audio is long enough to be recognized, the text can be pronounced, and nothing matches. */
export function assertSameBook(narration: AlignedNarration): void {
  if (hasAnyMatch(narration)) return;
  const sentences = narration.textChapters.flatMap((chapter) => chapter.sentences);
  const isPronounceable =
    sentences.filter(({ text }) => listSpokenWords(text).length > 0).length > sentences.length / 2;
  if (isPronounceable && calculateTotalDurationSec(narration.audioChapters) >= MIN_CONCLUSIVE_DURATION_SEC) {
    throw new Error('The audio does not narrate this ebook. Check that both are the same book and edition.');
  }
}

function isLargelyUnread({ sentences, narratedSentences }: AlignedChapter): boolean {
  const unreadCount = countCharacters(sentences) - countCharacters(narratedSentences);
  return unreadCount > Math.max(MAX_UNREAD_CHARACTER_COUNT, MAX_UNREAD_SHARE * countCharacters(sentences));
}

function createDoubts(description: string, names: readonly string[]): string[] {
  return names.length > 0 ? [`${description}: ${formatNameList([...new Set(names)])}.`] : [];
}

/** Returns the doubts of the alignment, and those of `orderDoubts` that the ebook's text does not settle. */
export function findAlignmentDoubts(narration: AlignedNarration, orderDoubts: readonly OrderDoubt[]): string[] {
  if (!hasAnyMatch(narration)) {
    return [...orderDoubts.map(({ message }) => message), "The audio could not be matched with the ebook's text."];
  }

  const { audioChapters, textChapters } = narration;
  const mainChapters = textChapters.filter(({ isMainText }) => isMainText);
  const matchedFiles = new Set(audioChapters.filter(isMatched).map(({ file }) => file));
  const unmatchedAudio = audioChapters.filter(
    (chapter) => !isMatched(chapter) && chapter.durationSec > MAX_CREDITS_DURATION_SEC,
  );
  return [
    ...orderDoubts.filter(({ files }) => files.some((file) => !matchedFiles.has(file))).map(({ message }) => message),
    ...createDoubts(
      'The narration of these chapters is missing or incomplete',
      mainChapters.filter(isLargelyUnread).map(({ name }) => name),
    ),
    ...createDoubts(
      'The narration differs from the text of these chapters',
      mainChapters.filter(({ isApproximate }) => isApproximate).map(({ name }) => name),
    ),
    ...createDoubts(
      'Much of this audio is not in the ebook',
      unmatchedAudio.map(({ file }) => path.basename(file.path)),
    ),
  ];
}
