import type { EbookChapter } from '@/domain/catalog/catalog';
import { findSectionEndIndex } from '@/domain/catalog/sections';

import type { BookParagraph } from '../paragraphs';
import type { Book } from '../read-epub';
import { countWords } from '../word-count';

const CHAPTER_NAME_PATTERN = /^chapter\b/i;
const PART_NAME_PATTERN = /^(part|book|volume)\b/i;

/** A shorter entry is a title page, an epigraph or a dedication. */
const MIN_CHAPTER_WORD_COUNT = 100;
/** A part's own text below this count is its title page, and nested entries that average less are verses. */
const PAGE_WORD_COUNT = 300;

interface FirstChapter {
  chapter: EbookChapter;
  /** The index of the entry that follows `chapter` and its subsections. */
  endIndex: number;
  paragraphs: BookParagraph[];
}

function listParagraphs({ paragraphs }: Book, startIndex: number, endIndex: number): BookParagraph[] {
  return paragraphs.filter(
    ({ isMainText, chapterIndex }) => isMainText && chapterIndex >= startIndex && chapterIndex < endIndex,
  );
}

function countProseWords(book: Book, startIndex: number, endIndex: number): number {
  const paragraphs = listParagraphs(book, startIndex, endIndex);
  return countWords(paragraphs.flatMap(({ isHeading, sentences }) => (isHeading ? [] : sentences)));
}

/** Whether the entries nested in `entry` are chapters, and not the subsections or verses of one chapter. */
function hasNestedChapters(book: Book, entry: EbookChapter): boolean {
  const { chapters } = book.structure;
  const endIndex = findSectionEndIndex(chapters, entry);
  const children = chapters.slice(entry.index + 1, endIndex).filter(({ depth }) => depth === entry.depth + 1);
  if (children.length === 0 || CHAPTER_NAME_PATTERN.test(entry.name)) return false;
  if (children.some(({ name }) => CHAPTER_NAME_PATTERN.test(name))) return true;

  const isPart =
    PART_NAME_PATTERN.test(entry.name) || countProseWords(book, entry.index, entry.index + 1) < PAGE_WORD_COUNT;
  return isPart && countProseWords(book, entry.index + 1, endIndex) / children.length >= PAGE_WORD_COUNT;
}

/**
 * Finds the first entry of the main text that is not a title page or an epigraph. Returns null for a book without
 * prose.
 */
export function findFirstChapter(book: Book): FirstChapter | null {
  const { chapters, wordCount } = book.structure;
  const mainChapters = chapters.filter(({ isMainText }) => isMainText);
  // In a book of very short chapters, a quarter of the average length is enough.
  const sufficientWordCount = Math.max(1, wordCount / mainChapters.length / 4);

  for (const chapter of mainChapters) {
    const isContainer = hasNestedChapters(book, chapter);
    const endIndex = isContainer ? chapter.index + 1 : findSectionEndIndex(chapters, chapter);
    const minWordCount = isContainer || PART_NAME_PATTERN.test(chapter.name) ? PAGE_WORD_COUNT : MIN_CHAPTER_WORD_COUNT;
    if (countProseWords(book, chapter.index, endIndex) >= Math.min(minWordCount, sufficientWordCount)) {
      return { chapter, endIndex, paragraphs: listParagraphs(book, chapter.index, endIndex) };
    }
  }
  return null;
}
