import { EPUB } from 'foliate-js/epub.js';
import { type Anchor, Paginator, type PaginatorEventDetails } from 'foliate-js/paginator.js';

import type { EntryReader } from './zip-archive';

export type { Anchor };
export type Publication = EPUB;

const COMMON_ATTRIBUTES = { margin: '12px', 'max-inline-size': '700px' };
/** A page has half of `gap` at each side, and a scrolling column has all of it. */
const PAGE_ATTRIBUTES = { ...COMMON_ATTRIBUTES, gap: '12%', flow: 'paginated' };
const SCROLL_ATTRIBUTES = { ...COMMON_ATTRIBUTES, gap: '6.4%', flow: 'scrolled' };
const SCROLL_EDGE_TOLERANCE_PX = 2;

export function openPublication(readEntry: EntryReader): Promise<Publication> {
  // foliate-js decodes paths with `decodeURI`, which leaves the escapes of reserved characters such as "&".
  const readPath: EntryReader = async (path) =>
    (await readEntry(path)) ?? readEntry(path.replace(/%[2-4][\dA-F]/gi, decodeURIComponent));

  // The title supplies the chapters and the metadata. Parsing the latter needs `Object.groupBy`, so iOS 17.4.
  return new EPUB({
    loadText: (path) => readPath(path).then((bytes) => bytes && new TextDecoder().decode(bytes)),
    loadBlob: async (path) => new Blob([(await readPath(path)) ?? '']),
    // Sizes serve only foliate-js's own percent, which counts bytes and is not used.
    getSize: () => 0,
  }).init({ sectionsOnly: true });
}

interface Overlay {
  element: Element;
  drawMarks(): void;
}

interface RendererListener {
  /** Called before the document's first layout. Returns the overlay that moves with its text. */
  onDocumentLoad(document: Document, sectionIndex: number): Overlay;
  onVisibleRangeChange(range: Range, isReflow: boolean): void;
}

/** Lays out one section at a time, in pages or as a scrolling column. */
export class Renderer {
  private readonly paginator = new Paginator();
  private overlay: Overlay | null = null;
  private sectionIndex = -1;

  constructor(
    private readonly publication: Publication,
    listener: RendererListener,
  ) {
    this.addListener('load', ({ doc, index }) => {
      this.sectionIndex = index;
      this.overlay = listener.onDocumentLoad(doc, index);
    });
    this.addListener('create-overlayer', ({ attach }) => {
      const { overlay } = this;
      if (overlay) attach({ element: overlay.element, redraw: () => overlay.drawMarks() });
    });
    this.addListener('relocate', ({ range, reason }) => {
      if (this.isShowingContent()) listener.onVisibleRangeChange(range, reason === 'anchor');
    });

    this.paginator.open(publication);
    document.body.append(this.paginator);
  }

  get isScrolled(): boolean {
    return this.paginator.scrolled;
  }

  /** True for pages of horizontal text, and for scrolled vertical text. */
  get isAxisHorizontal(): boolean {
    return this.paginator.scrollProp === 'scrollLeft';
  }

  get isRightToLeft(): boolean {
    return this.publication.dir === 'rtl';
  }

  setLayout(css: string, isScrolled: boolean): void {
    this.paginator.setStyles(css);
    for (const [name, value] of Object.entries(isScrolled ? SCROLL_ATTRIBUTES : PAGE_ATTRIBUTES)) {
      if (this.paginator.getAttribute(name) !== value) this.paginator.setAttribute(name, value);
    }
  }

  setAnimated(isAnimated: boolean): void {
    this.paginator.toggleAttribute('animated', isAnimated);
  }

  /** `getAnchor` is called once the section's document has loaded. */
  async showAnchor(sectionIndex: number, getAnchor: () => Anchor): Promise<void> {
    await this.paginator.goTo({ index: sectionIndex, anchor: getAnchor });
    // foliate-js only logs a section that fails to load.
    if (this.sectionIndex !== sectionIndex) throw new Error(`sectionIndex ${sectionIndex} failed to load`);
  }

  turnPage(isForward: boolean): Promise<void> {
    return isForward ? this.paginator.next() : this.paginator.prev();
  }

  isAtSectionEdge(isForward: boolean): boolean {
    const { scrolled, start, end, viewSize, page, pages } = this.paginator;
    if (scrolled) return (isForward ? viewSize - end : start) <= SCROLL_EDGE_TOLERANCE_PX;
    return isForward ? page >= pages - 2 : page <= 1;
  }

  isAtBookEnd(): boolean {
    const laterSections = this.publication.sections.slice(this.sectionIndex + 1);
    return laterSections.every((section) => section.linear === 'no') && this.isAtSectionEdge(true);
  }

  /** False on the blank page between two sections, and while another screen hides the view. */
  private isShowingContent(): boolean {
    const { scrolled, page, pages, clientHeight } = this.paginator;
    return clientHeight > 0 && (scrolled || (page > 0 && page < pages - 1));
  }

  private addListener<Name extends keyof PaginatorEventDetails>(
    name: Name,
    listener: (detail: PaginatorEventDetails[Name]) => void,
  ): void {
    this.paginator.addEventListener(name, (event: Event) => listener((event as CustomEvent).detail));
  }
}
