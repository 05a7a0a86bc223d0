import { clampNumber } from '@/domain/common/math';
import type {
  LocationCause,
  NarrationPosition,
  PageHighlight,
  PageStyle,
  ReaderTarget,
} from '@/domain/reader/reader-protocol';

import type { Book } from './book';
import { buildBookCss } from './book-css';
import { postEvent, postFailure } from './bridge';
import { DisplayedSections } from './displayed-sections';
import { PageRenderer } from './foliate-adapter';
import {
  createLocation,
  findAnchor,
  getPositionAtOffset,
  getStartPosition,
  getVisibleOffsets,
  type SectionPosition,
} from './location';
import type { DisplayedSection, Renderer, VisibleText } from './renderer';
import { ScrollRenderer } from './scroll-renderer';
import { Section, type SpineEntry } from './section';

/** The length of the longest citation. A longer passage is shown by its first part. */
const MAX_MEASURED_PASSAGE_LENGTH = 300;

function hasSameStart({ first: left }: VisibleText, { first: right }: VisibleText): boolean {
  return left.section === right.section && left.range.compareBoundaryPoints(Range.START_TO_START, right.range) === 0;
}

/** Displays the book, keeps the reading position through reflows, and reports each change of location. */
export class BookView {
  readonly sections = new DisplayedSections();
  /** Replaced when the member switches between pages and scrolling. */
  renderer: Renderer;
  isNarrating = false;

  private position: SectionPosition | null = null;
  private visibleText: VisibleText | null = null;
  /** The renderer drops a navigation that starts during another, so each is chained to `lastNavigation`. */
  private lastNavigation = Promise.resolve();
  private activeCause: LocationCause | null = null;
  private unreportedCause: LocationCause | null = null;

  constructor(
    readonly book: Book,
    style: PageStyle,
    private readonly onSectionDisplay: (displayed: DisplayedSection) => void,
  ) {
    this.renderer = this.createRenderer(style);
  }

  get isRightToLeft(): boolean {
    return this.book.publication.dir === 'rtl';
  }

  setStyle(style: PageStyle): Promise<void> {
    return this.enqueueNavigation(async () => {
      if (style.isScrolled === this.renderer.isScrolled) return this.renderer.setCss(buildBookCss(style));

      const { position } = this;
      this.renderer.destroy();
      this.renderer = this.createRenderer(style);
      if (position) await this.showPosition(position.section.entry, 'reflow', (section) => ({ ...position, section }));
    });
  }

  setHighlights(highlights: readonly PageHighlight[]): void {
    this.sections.setHighlights(highlights);
    this.drawNearbyHighlights();
  }

  goToTarget({ cfi = '', offset = 0, isMarked, pageCfi }: ReaderTarget, cause: LocationCause): Promise<void> {
    return this.enqueueNavigation(async () => {
      const isCfiShown = await this.showCfi(pageCfi ?? cfi, cause);
      if (!isCfiShown) await this.showOffset(offset, cause);
      else if (!pageCfi) await this.showLargerPart(cfi, cause);
      this.sections.markPassage(isCfiShown && isMarked ? cfi : null);
    });
  }

  turnPage(isForward: boolean): Promise<void> {
    return this.enqueueNavigation(async () => {
      if (isForward && this.renderer.isAtBookEnd()) return postEvent({ type: 'endReached' });
      await this.renderer.turnPage(isForward);
    });
  }

  followNarration({ cfiRange, fraction, expectedCfi }: NarrationPosition): Promise<void> {
    return this.enqueueNavigation(async () => {
      if (this.position?.cfi !== expectedCfi) return;
      if (!this.sections.findSection(cfiRange)) await this.showCfi(cfiRange, 'narration');
      const section = this.sections.findSection(cfiRange);
      const range = section?.resolveCfi(cfiRange);
      if (!section || !range || !this.visibleText) return;

      const { startOffset, endOffset } = section.getOffsets(range);
      const spokenOffset = section.skipWhiteSpace(startOffset + Math.floor(fraction * (endOffset - startOffset - 1)));
      const sectionOffset = section.entry.startOffset;
      const visible = getVisibleOffsets(this.visibleText);
      // A sentence that began on the previous page does not turn the page back.
      if (sectionOffset + endOffset <= visible.startOffset || sectionOffset + spokenOffset > visible.endOffset) {
        await this.showOffset(sectionOffset + spokenOffset, 'narration');
      }
    });
  }

  private createRenderer(style: PageStyle): Renderer {
    const renderer = new (style.isScrolled ? ScrollRenderer : PageRenderer)(this.book.publication, {
      onSectionLoad: (document, sectionIndex) => this.addSection(document, sectionIndex),
      onSectionUnload: (sectionIndex) => this.removeSection(sectionIndex),
      onVisibleTextChange: (visibleText, isReflow) => this.updateVisibleText(visibleText, isReflow),
    });
    renderer.setCss(buildBookCss(style));
    return renderer;
  }

  private drawNearbyHighlights(): void {
    if (this.visibleText) this.sections.drawNearbyHighlights(getVisibleOffsets(this.visibleText));
  }

  private enqueueNavigation(navigate: () => Promise<void>): Promise<void> {
    this.lastNavigation = this.lastNavigation.then(navigate).catch(postFailure);
    return this.lastNavigation;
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
    const section = this.sections.findSection(cfi);
    const range = section?.resolveCfi(cfi);
    if (!section || !range || range.collapsed || !this.visibleText || this.renderer.isScrolled) return;

    const { startOffset, endOffset } = section.getOffsets(range);
    const pageEndOffset = getVisibleOffsets(this.visibleText).endOffset;
    const middleOffset = startOffset + Math.min(endOffset - startOffset, MAX_MEASURED_PASSAGE_LENGTH) / 2;
    if (section.entry.startOffset + middleOffset > pageEndOffset) await this.showOffset(pageEndOffset, cause);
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
    await this.renderer.showAnchor(entry.index, (section) => {
      this.position = getPosition(section);
      return findAnchor(this.position);
    });
    this.activeCause = null;
  }

  private addSection(document: Document, sectionIndex: number): DisplayedSection {
    const displayed = this.sections.addSection(new Section(document, this.book.getEntry(sectionIndex)));
    this.onSectionDisplay(displayed);
    return displayed;
  }

  private removeSection(sectionIndex: number): void {
    this.sections.removeSection(sectionIndex);
    if (this.position?.section.entry.index !== sectionIndex) return;
    this.position = null;
    this.visibleText = null;
  }

  private updateVisibleText(visibleText: VisibleText, isReflow: boolean): void {
    // A new section reflows once with the previous section's anchor before it is given its own.
    if (isReflow && !this.position) return;

    const isSamePage = this.visibleText !== null && hasSameStart(this.visibleText, visibleText);
    const cause = this.activeCause ?? (isReflow || isSamePage ? 'reflow' : 'turn');
    this.visibleText = visibleText;
    if (cause === 'turn') this.position = getStartPosition(visibleText.first.section, visibleText.first.range);
    this.scheduleReport(cause);
  }

  /** One navigation relocates several times. They are reported once, after the frame that shows the page. */
  private scheduleReport(cause: LocationCause): void {
    if (this.unreportedCause === null) requestAnimationFrame(() => setTimeout(() => this.reportLocation()));
    if (this.unreportedCause === null || cause !== 'reflow') this.unreportedCause = cause;
  }

  private reportLocation(): void {
    const { position, visibleText, unreportedCause: cause } = this;
    this.unreportedCause = null;
    if (!position || !visibleText || !cause) return;
    postEvent({ type: 'locationChanged', location: createLocation(position, visibleText), cause });
    this.drawNearbyHighlights();
  }
}
