import { collapse, compare, parse, type ParsedCfi } from 'foliate-js/epubcfi.js';

import type { HighlightOverlap, PageHighlight } from '@/domain/reader/reader-protocol';
import type { OffsetRange } from '@/epub/text-index';

import { extractParagraphs } from './node-text';
import type { Section } from './section';

/** The least text on each side of the visible text whose highlights are drawn, for a swipe or a scroll to reveal. */
const MIN_MARGIN_LENGTH = 1500;

/** The highlights of one section. Measuring one is slow and a section can have hundreds, so few are drawn at a time. */
export class SectionHighlights {
  private readonly entries: { highlight: PageHighlight; start: ParsedCfi; end: ParsedCfi }[];

  constructor(
    private readonly section: Section,
    highlights: readonly PageHighlight[],
  ) {
    this.entries = highlights.map((highlight) => {
      const range = parse(highlight.cfiRange);
      return { highlight, start: collapse(range), end: collapse(range, true) };
    });
  }

  /** Returns undefined when `cfiRange` shares no text with a highlight. */
  findOverlap(cfiRange: string): HighlightOverlap | undefined {
    const { section } = this;
    const parsedRange = parse(cfiRange);
    const highlights = this.entries
      .filter(
        ({ start, end }) => compare(end, collapse(parsedRange)) > 0 && compare(start, collapse(parsedRange, true)) < 0,
      )
      .map(({ highlight }) => highlight);
    if (highlights.length === 0) return undefined;

    const offsetRanges = [{ cfiRange }, ...highlights]
      .flatMap((passage) => section.resolveCfi(passage.cfiRange) ?? [])
      .map((range) => section.getOffsets(range));
    const unionCfiRange = section.createRangeCfi({
      startOffset: Math.min(...offsetRanges.map(({ startOffset }) => startOffset)),
      endOffset: Math.max(...offsetRanges.map(({ endOffset }) => endOffset)),
    });
    const contents = section.resolveCfi(unionCfiRange)?.cloneContents();
    return (
      contents && {
        cfiRange: unionCfiRange,
        text: extractParagraphs(contents),
        highlightIds: highlights.map(({ id }) => id),
      }
    );
  }

  /** The offsets of `visible` count from the start of the book, and may lie in another section. */
  selectNearRange(visible: OffsetRange): PageHighlight[] {
    const { entry, text } = this.section;
    const marginLength = Math.max(MIN_MARGIN_LENGTH, visible.endOffset - visible.startOffset);
    const startOffset = visible.startOffset - marginLength - entry.startOffset;
    const endOffset = visible.endOffset + marginLength - entry.startOffset;
    if (this.entries.length === 0 || endOffset < 0 || startOffset > text.length) return [];

    const windowStart = parse(this.section.createPointCfi(Math.max(0, startOffset)));
    const windowEnd = parse(this.section.createPointCfi(endOffset));

    return this.entries
      .filter(({ start, end }) => compare(end, windowStart) >= 0 && compare(start, windowEnd) <= 0)
      .map(({ highlight }) => highlight);
  }
}
