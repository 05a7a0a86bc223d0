import { collapse } from 'foliate-js/epubcfi.js';

import { MAX_SAMPLE_FRACTION, MAX_SAMPLE_WORD_COUNT } from '@/domain/sample/sample';

import { findFirstChapter } from './first-chapter';
import type { BookParagraph, BookSentence } from '../paragraphs';
import type { Book } from '../read-epub';
import { locateElement, type Section } from '../sections';
import { isBlockElement } from '../text-blocks';
import type { OffsetRange } from '../text-index';
import { countWords } from '../word-count';
import { findClosestElement } from '../xml';

/** The text of a sample. Its offsets count characters from the start of the book. */
export interface SampleRange extends OffsetRange {
  chapterIndex: number;
  /** `chapterIndex` when the range ends inside that chapter, and null when no main text follows. */
  nextChapterIndex: number | null;
  /** The linear spine items that the range spans. */
  sections: Section[];
  startCfi: string;
  /** The start of the first sentence that is not a heading. */
  proseCfi: string;
  endCfi: string;
}

interface ParagraphSentence extends BookSentence {
  paragraph: BookParagraph;
}

function isParagraphEnd({ paragraph, endOffset }: ParagraphSentence): boolean {
  return paragraph.sentences.at(-1)?.endOffset === endOffset;
}

/** Ends with the last whole paragraph of prose, or with the last sentence when the first paragraph is too long. */
function takeSentences(paragraphs: readonly BookParagraph[], maxWordCount: number): ParagraphSentence[] {
  let wordCount = 0;
  const sentences = paragraphs
    .flatMap((paragraph) => paragraph.sentences.map((sentence) => ({ ...sentence, paragraph })))
    .filter((sentence) => (wordCount += countWords([sentence])) <= maxWordCount);
  const prose = sentences.filter(({ paragraph }) => !paragraph.isHeading);
  const lastSentence = prose.findLast(isParagraphEnd) ?? prose.at(-1);
  return lastSentence ? sentences.slice(0, sentences.indexOf(lastSentence) + 1) : [];
}

/** Extends a paragraph's last sentence to the end of its element, which includes a note reference after it. */
function findEndOffset({ sections, paragraphs }: Book, sentence: ParagraphSentence): number {
  const section = sections[sentence.paragraph.sectionIndex];
  const position = section?.textIndex.findPosition(sentence.endOffset - section.startOffset, 'end');
  const block = position && findClosestElement(position.node, isBlockElement);
  if (!section || !block || !isParagraphEnd(sentence)) return sentence.endOffset;

  const nextSentence = paragraphs[paragraphs.indexOf(sentence.paragraph) + 1]?.sentences[0];
  const blockEndOffset = locateElement(section, block).endOffset;
  // A block such as a `div` can hold later paragraphs too.
  return blockEndOffset <= (nextSentence?.startOffset ?? Infinity) ? blockEndOffset : sentence.endOffset;
}

/** Selects the first chapter, as far as the limits of a sample allow. Returns null when not one sentence fits. */
export function findSampleRange(book: Book): SampleRange | null {
  const firstChapter = findFirstChapter(book);
  if (!firstChapter) return null;

  const { chapter, endIndex, paragraphs } = firstChapter;
  const { chapters, wordCount, mainTextStartOffset } = book.structure;
  const sentences = takeSentences(paragraphs, Math.min(MAX_SAMPLE_WORD_COUNT, wordCount * MAX_SAMPLE_FRACTION));
  const [first, last] = [sentences[0], sentences.at(-1)];
  const firstProse = sentences.find(({ paragraph }) => !paragraph.isHeading);
  if (!first || !last || !firstProse) return null;

  const sections = book.sections
    .slice(first.paragraph.sectionIndex, last.paragraph.sectionIndex + 1)
    .filter(({ item }) => item.isLinear);
  const isWholeChapter = last.paragraph === paragraphs.findLast(({ isHeading }) => !isHeading) && isParagraphEnd(last);
  const followingIndex = chapters[endIndex]?.isMainText ? endIndex : null;
  return {
    chapterIndex: chapter.index,
    nextChapterIndex: isWholeChapter ? followingIndex : chapter.index,
    sections,
    startOffset: Math.max(
      Math.min(chapter.startOffset, first.startOffset),
      mainTextStartOffset,
      sections[0]?.startOffset ?? 0,
    ),
    endOffset: findEndOffset(book, last),
    startCfi: collapse(first.cfiRange),
    proseCfi: collapse(firstProse.cfiRange),
    endCfi: collapse(last.cfiRange, true),
  };
}
