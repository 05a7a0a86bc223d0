import { listEbookSections } from '@/domain/catalog/sections';
import type { QuotableText } from '@/domain/guide/quotable-text';
import type { SyncMap } from '@/domain/media/timed-text';

import type { Book } from './read-epub';
import { findSentenceRanges } from './sentences';

/** Returns the main text of `book`, with the narration times of `syncMap`. */
export function createBookText(book: Book, syncMap: SyncMap = []): QuotableText {
  const startSecByCfi = new Map(syncMap.map(({ cfiRange, startSec }) => [cfiRange, startSec]));
  const paragraphs = book.paragraphs
    .filter(({ isMainText }) => isMainText)
    .map(({ chapterIndex, isHeading, text, createSpan }) => ({
      chapter: chapterIndex,
      isHeading,
      text,
      createSpan,
      sentences: findSentenceRanges(text).map((range) => ({
        ...range,
        startSec: startSecByCfi.get(createSpan(range).cfiRange) ?? null,
      })),
    }));
  return { sections: listEbookSections(book.structure), paragraphs };
}
