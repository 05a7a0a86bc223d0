import type { EbookChapter } from '@/domain/catalog/catalog';

import { findIndexAtOffset } from './offset-search';
import type { Section } from './sections';
import { findSentenceRanges } from './sentences';
import { extractTextBlocks, getSectionOffset, type TextBlock } from './text-blocks';
import type { OffsetRange } from './text-index';
import { collapseWhitespace } from './xml';

/** Its offsets count characters from the start of the book. */
export interface BookSentence extends OffsetRange {
  /** Verbatim, except that whitespace is collapsed and note references and page numbers are omitted. */
  text: string;
  cfiRange: string;
}

export interface BookParagraph {
  /** An index into the spine. */
  sectionIndex: number;
  /** The `index` of the last chapter that starts at or before the paragraph; 0 before the first chapter. */
  chapterIndex: number;
  isHeading: boolean;
  /** True for a footnote or an endnote. */
  isNote: boolean;
  /** False for front matter, back matter and notes. */
  isMainText: boolean;
  /** Never empty. */
  sentences: BookSentence[];
  /** The paragraph's prose, with its whitespace unchanged. */
  text: string;
  /** Locates any part of `text`, such as a clause, in the book. */
  createSpan(range: OffsetRange): BookSentence;
}

function createSentence(section: Section, block: TextBlock, range: OffsetRange): BookSentence {
  const startOffset = getSectionOffset(block, range.startOffset);
  const endOffset = getSectionOffset(block, range.endOffset - 1) + 1;
  const start = section.textIndex.findPosition(startOffset, 'start');
  const end = section.textIndex.findPosition(endOffset, 'end');
  if (!start || !end) throw new Error(`section "${section.item.path}" has no text at offset ${startOffset}`);

  return {
    text: collapseWhitespace(block.text.slice(range.startOffset, range.endOffset)),
    cfiRange: section.cfiBuilder.createRangeCfi(start, end),
    startOffset: section.startOffset + startOffset,
    endOffset: section.startOffset + endOffset,
  };
}

function isOffsetInRange(offset: number, { startOffset, endOffset }: OffsetRange): boolean {
  return offset >= startOffset && offset < endOffset;
}

export function extractParagraphs(
  section: Section,
  chapters: readonly EbookChapter[],
  mainTextRange: OffsetRange,
): BookParagraph[] {
  return extractTextBlocks(section.body, section.textIndex).flatMap((block) => {
    const createSpan = (range: OffsetRange): BookSentence => createSentence(section, block, range);
    const sentences = findSentenceRanges(block.text).map(createSpan);
    const startOffset = sentences[0]?.startOffset;
    if (startOffset === undefined) return [];
    return {
      sectionIndex: section.index,
      chapterIndex: findIndexAtOffset(chapters, startOffset),
      isHeading: block.isHeading,
      isNote: block.isNote,
      isMainText: section.item.isLinear && !block.isNote && isOffsetInRange(startOffset, mainTextRange),
      sentences,
      text: block.text,
      createSpan,
    };
  });
}
