import type { EbookChapter } from '@/domain/catalog/catalog';
import { type Citation, MAX_SNIPPET_LENGTH } from '@/domain/companion/companion';
import type { SyncMap } from '@/domain/media/timed-text';
import type { BookParagraph } from '@/epub/paragraphs';
import type { Book } from '@/epub/read-epub';
import { findSentenceRanges } from '@/epub/sentences';
import type { OffsetRange } from '@/epub/text-index';

/** In order of preference. A match is the text between two clauses. */
const CLAUSE_BOUNDARY_PATTERNS = [
  /(?<=[;:?!]["”’]?)\s+/g,
  /(?<=,)\s+(?=(?:and|but|for|so|yet|because|although|though|while)\s)/g,
  /(?<=,)\s+|(?<=—)\s*/g,
  /\s+/g,
  /(?=.)/gu,
];
const MIN_CLAUSE_LENGTH = 60;

/** A sentence, or the clauses of one that fit in a snippet. */
export interface Sentence extends Pick<Citation, 'chapter' | 'cfiRange' | 'startSec' | 'isStartCut' | 'isEndCut'> {
  text: string;
  /** What separates it from the text before it: a space, or nothing after a dash and in Chinese or Japanese. */
  separator: string;
  paragraphIndex: number;
  isHeading: boolean;
}

/** The main text of a title. */
export interface TitleText {
  chapters: EbookChapter[];
  sentences: Sentence[];
}

function findClauseBoundary(text: string): RegExpExecArray | undefined {
  const maxIndex = Math.min(MAX_SNIPPET_LENGTH, text.length - MIN_CLAUSE_LENGTH);
  const prefix = text.slice(0, maxIndex + MIN_CLAUSE_LENGTH);
  return CLAUSE_BOUNDARY_PATTERNS.map((pattern) =>
    [...prefix.matchAll(pattern)].findLast(({ index }) => index >= MIN_CLAUSE_LENGTH && index <= maxIndex),
  ).find(Boolean);
}

function splitIntoClauses(text: string, sentenceRange: OffsetRange): OffsetRange[] {
  const ranges: OffsetRange[] = [];
  let remainder = text.slice(sentenceRange.startOffset, sentenceRange.endOffset);
  while (remainder) {
    const startOffset = sentenceRange.endOffset - remainder.length;
    const boundary = remainder.length > MAX_SNIPPET_LENGTH ? findClauseBoundary(remainder) : undefined;
    const clause = remainder.slice(0, boundary?.index);
    ranges.push({ startOffset, endOffset: startOffset + clause.trimEnd().length });
    remainder = remainder.slice(clause.length).trimStart();
  }
  return ranges;
}

function extractSentences(
  paragraph: BookParagraph,
  paragraphIndex: number,
  startSecByCfi: ReadonlyMap<string, number>,
): Sentence[] {
  return findSentenceRanges(paragraph.text).flatMap((sentenceRange) => {
    const startSec = startSecByCfi.get(paragraph.createSpan(sentenceRange).cfiRange) ?? null;
    return splitIntoClauses(paragraph.text, sentenceRange).map((range) => {
      const { text, cfiRange } = paragraph.createSpan(range);
      return {
        text,
        separator: /\s/.test(paragraph.text.charAt(range.startOffset - 1)) ? ' ' : '',
        cfiRange,
        startSec,
        paragraphIndex,
        chapter: paragraph.chapterIndex,
        isHeading: paragraph.isHeading,
        isStartCut: range.startOffset > sentenceRange.startOffset,
        isEndCut: range.endOffset < sentenceRange.endOffset,
      };
    });
  });
}

export function extractTitleText(book: Book, syncMap: SyncMap): TitleText {
  const startSecByCfi = new Map(syncMap.map(({ cfiRange, startSec }) => [cfiRange, startSec]));
  return {
    chapters: book.structure.chapters,
    sentences: book.paragraphs
      .filter((paragraph) => paragraph.isMainText)
      .flatMap((paragraph, paragraphIndex) => extractSentences(paragraph, paragraphIndex, startSecByCfi)),
  };
}
