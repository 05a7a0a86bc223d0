import { collapse, compare, parse, type ParsedCfi } from 'foliate-js/epubcfi.js';

import type { PageHighlight } from '@/domain/reader/reader-protocol';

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

  selectNearRange(visibleRange: Range): PageHighlight[] {
    if (this.entries.length === 0) return [];
    const { startOffset, endOffset } = this.section.getOffsets(visibleRange);
    const marginLength = Math.max(MIN_MARGIN_LENGTH, endOffset - startOffset);
    const windowStart = parse(this.section.createPointCfi(Math.max(0, startOffset - marginLength)));
    const windowEnd = parse(this.section.createPointCfi(endOffset + marginLength));

    return this.entries
      .filter(({ start, end }) => compare(end, windowStart) >= 0 && compare(start, windowEnd) <= 0)
      .map(({ highlight }) => highlight);
  }
}
