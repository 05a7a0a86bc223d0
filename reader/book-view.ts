import { clampNumber } from '@/domain/common/math';
import type {
  HighlightOverlap,
  LocationCause,
  NarrationPosition,
  PageHighlight,
  PageStyle,
  ReaderTarget,
} from '@/domain/reader/reader-protocol';

import type { Book } from './book';
import { buildBookCss } from './book-css';
import { postEvent, postFailure } from './bridge';
import { Renderer } from './foliate-adapter';
import { createLocation, findAnchor, getPositionAtOffset, getStartPosition, type SectionPosition } from './location';
import { MarkLayer } from './mark-layer';
import { Section, type SpineEntry } from './section';
import { SectionHighlights } from './section-highlights';

/** The length of the longest citation. A longer passage is shown by its first part. */
const MAX_MEASURED_PASSAGE_LENGTH = 300;

export interface DisplayedSection {
  section: Section;
  marks: MarkLayer;
}

/** Displays the book, keeps the reading position through reflows, and reports each change of location. */
export class BookView {
  readonly renderer: Renderer;
  isNarrating = false;

  private spokenCfiRange: string | null = null;
  private displayed: DisplayedSection | null = null;
  private position: SectionPosition | null = null;
  private visibleRange: Range | null = null;
  private fontFaces: readonly FontFace[] = [];
  private highlights: readonly PageHighlight[] = [];
  private sectionHighlights: SectionHighlights | null = null;
  /** The renderer drops a navigation that starts during another, so each waits for the previous one. */
  private lastNavigation = Promise.resolve();
  private activeCause: LocationCause | null = null;
  private unreportedCause: LocationCause | null = null;

  constructor(
    readonly book: Book,
    private readonly onSectionDisplay: (displayed: DisplayedSection) => void,
  ) {
    this.renderer = new Renderer(book.publication, {
      onDocumentLoad: (document, sectionIndex) => this.prepareDocument(document, sectionIndex),
      onVisibleRangeChange: (range, isReflow) => this.updateVisibleRange(range, isReflow),
    });
  }

  setFontFaces(fontFaces: readonly FontFace[]): void {
    this.fontFaces = fontFaces;
    for (const fontFace of fontFaces) this.displayed?.section.document.fonts.add(fontFace);
  }

  setStyle(style: PageStyle): void {
    this.renderer.setLayout(buildBookCss(style), style.isScrolled);
  }

  setHighlights(highlights: readonly PageHighlight[]): void {
    this.highlights = highlights;
    const highlightsInSection = highlights.filter(({ cfiRange }) => this.isInDisplayedSection(cfiRange));
    this.sectionHighlights = this.displayed && new SectionHighlights(this.displayed.section, highlightsInSection);
    this.drawNearbyHighlights();
  }

  findHighlightOverlap(cfiRange: string): HighlightOverlap | undefined {
    return this.sectionHighlights?.findOverlap(cfiRange);
  }

  markSpokenSentence(cfiRange: string | null): void {
    this.spokenCfiRange = cfiRange;
    // Both marks have the same colour.
    if (cfiRange) this.displayed?.marks.setMarkedRange('passage', null);
    this.displayed?.marks.setMarkedRange('sentence', cfiRange && this.isInDisplayedSection(cfiRange) ? cfiRange : null);
  }

  clearSelection(): void {
    this.displayed?.section.document.getSelection()?.removeAllRanges();
  }

  goToTarget({ cfi = '', offset = 0, isMarked, pageCfi }: ReaderTarget, cause: LocationCause): Promise<void> {
    return this.enqueueNavigation(async () => {
      const isCfiShown = await this.showCfi(pageCfi ?? cfi, cause);
      if (!isCfiShown) await this.showOffset(offset, cause);
      else if (!pageCfi) await this.showLargerPart(cfi, cause);
      const needsMark = isCfiShown && isMarked && cfi !== this.spokenCfiRange;
      this.displayed?.marks.setMarkedRange('passage', needsMark ? cfi : null);
    });
  }

  turnPage(isForward: boolean): Promise<void> {
    return this.enqueueNavigation(async () => {
      if (isForward && this.renderer.isAtBookEnd()) return postEvent({ type: 'endReached' });
      this.renderer.setAnimated(false);
      await this.renderer.turnPage(isForward);
    });
  }

  followNarration({ cfiRange, fraction, expectedCfi }: NarrationPosition): Promise<void> {
    return this.enqueueNavigation(async () => {
      if (this.position?.cfi !== expectedCfi) return;
      if (!this.isInDisplayedSection(cfiRange)) await this.showCfi(cfiRange, 'narration');
      const section = this.displayed?.section;
      const range = section?.resolveCfi(cfiRange);
      if (!section || !range || !this.visibleRange) return;

      const { startOffset, endOffset } = section.getOffsets(range);
      const spokenOffset = section.skipWhiteSpace(startOffset + Math.floor(fraction * (endOffset - startOffset - 1)));
      const visible = section.getOffsets(this.visibleRange);
      // A sentence that began on the previous page does not turn the page back.
      if (endOffset <= visible.startOffset || spokenOffset > visible.endOffset) {
        await this.showOffset(section.entry.startOffset + spokenOffset, 'narration');
      }
    });
  }

  private drawNearbyHighlights(): void {
    if (!this.sectionHighlights || !this.visibleRange) return;
    this.displayed?.marks.setMarks('highlight', this.sectionHighlights.selectNearRange(this.visibleRange));
  }

  private enqueueNavigation(navigate: () => Promise<void>): Promise<void> {
    this.lastNavigation = this.lastNavigation.then(navigate).catch(postFailure);
    return this.lastNavigation;
  }

  private isInDisplayedSection(cfi: string): boolean {
    return this.book.findEntryOfCfi(cfi) === this.displayed?.section.entry;
  }

  /** Resolves to whether `cfi` names a position in this book. */
  private async showCfi(cfi: string, cause: LocationCause): Promise<boolean> {
    const entry = this.book.findEntryOfCfi(cfi);
    if (!entry) return false;

    let isResolved = false;
    await this.showPosition(entry, cause, (section) => {
      const range = section.resolveCfi(cfi);
      isResolved = range !== null;
      return range ? getStartPosition(section, range) : getPositionAtOffset(section, 0);
    });
    return isResolved;
  }

  /** Turns to the next page if most of the range `cfi`, which starts on the visible page, lies beyond its end. */
  private async showLargerPart(cfi: string, cause: LocationCause): Promise<void> {
    const section = this.displayed?.section;
    const range = section?.resolveCfi(cfi);
    if (!section || !range || range.collapsed || !this.visibleRange || this.renderer.isScrolled) return;

    const { startOffset, endOffset } = section.getOffsets(range);
    const pageEndOffset = section.getOffsets(this.visibleRange).endOffset;
    const middleOffset = startOffset + Math.min(endOffset - startOffset, MAX_MEASURED_PASSAGE_LENGTH) / 2;
    if (middleOffset > pageEndOffset) await this.showOffset(section.entry.startOffset + pageEndOffset, cause);
  }

  private showOffset(bookOffset: number, cause: LocationCause): Promise<void> {
    const entry = this.book.getEntryAtOffset(bookOffset);
    return this.showPosition(entry, cause, (section) =>
      getPositionAtOffset(section, clampNumber(bookOffset - entry.startOffset, 0, section.text.length)),
    );
  }

  private async showPosition(
    entry: SpineEntry,
    cause: LocationCause,
    getPosition: (section: Section) => SectionPosition,
  ): Promise<void> {
    this.activeCause = cause;
    await this.renderer.showAnchor(entry.index, () => {
      if (!this.displayed) return 0;
      this.position = getPosition(this.displayed.section);
      return findAnchor(this.displayed.section, this.position);
    });
    this.activeCause = null;
  }

  private prepareDocument(document: Document, sectionIndex: number): MarkLayer {
    const section = new Section(document, this.book.getEntry(sectionIndex));
    this.displayed = { section, marks: new MarkLayer(section) };
    this.position = null;
    this.visibleRange = null;
    this.setFontFaces(this.fontFaces);
    this.setHighlights(this.highlights);
    this.markSpokenSentence(this.spokenCfiRange);
    this.onSectionDisplay(this.displayed);
    return this.displayed.marks;
  }

  private updateVisibleRange(range: Range, isReflow: boolean): void {
    const section = this.displayed?.section;
    // A new section reflows once with the previous section's anchor before it is given its own.
    if (!section || (isReflow && !this.position)) return;

    const isSamePage = this.visibleRange?.compareBoundaryPoints(Range.START_TO_START, range) === 0;
    const cause = this.activeCause ?? (isReflow || isSamePage ? 'reflow' : 'turn');
    this.visibleRange = range.cloneRange();
    if (cause === 'turn') this.position = getStartPosition(section, range);
    this.scheduleReport(cause);
  }

  /** One navigation relocates several times. They are reported once, after the frame that shows the page. */
  private scheduleReport(cause: LocationCause): void {
    if (this.unreportedCause === null) requestAnimationFrame(() => setTimeout(() => this.reportLocation()));
    if (this.unreportedCause === null || cause !== 'reflow') this.unreportedCause = cause;
  }

  private reportLocation(): void {
    const { displayed, position, visibleRange, unreportedCause: cause } = this;
    this.unreportedCause = null;
    if (!displayed || !position || !visibleRange || !cause) return;
    const location = createLocation(displayed.section, position, visibleRange, this.renderer.isAtSectionEdge(true));
    postEvent({ type: 'locationChanged', location, cause });
    this.drawNearbyHighlights();
  }
}
