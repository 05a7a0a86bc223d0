import { EPUB } from 'foliate-js/epub.js';
import { Paginator, type PaginatorEventDetails } from 'foliate-js/paginator.js';

import type { Anchor, DisplayedSection, Renderer, RendererListener } from './renderer';
import type { Section } from './section';
import type { EntryReader } from './zip-archive';

export type Publication = EPUB;

/** A page has half of `gap` at each side. */
const PAGE_ATTRIBUTES = { margin: '12px', 'max-inline-size': '700px', gap: '12%', flow: 'paginated' };

const reducedMotionQuery = matchMedia('(prefers-reduced-motion: reduce)');

/** A scrolled section's frame is as tall as its content, so a length in `vh` would grow without end. */
function replaceViewportHeights(css: string): string {
  return css.replace(/(\d*\.?\d+)vh\b/gi, (_, percent) => `${(Number(percent) * innerHeight) / 100}px`);
}

export async function openPublication(readEntry: EntryReader): Promise<Publication> {
  // foliate-js decodes paths with `decodeURI`, which leaves the escapes of reserved characters such as "&".
  const readPath: EntryReader = async (path) =>
    (await readEntry(path)) ?? readEntry(path.replace(/%[2-4][\dA-F]/gi, decodeURIComponent));

  // The title supplies the chapters and the metadata. Parsing the latter needs `Object.groupBy`, so iOS 17.4.
  const publication = await new EPUB({
    loadText: (path) => readPath(path).then((bytes) => bytes && new TextDecoder().decode(bytes)),
    loadBlob: async (path) => new Blob([(await readPath(path)) ?? '']),
    // Sizes serve only foliate-js's own percent, which counts bytes and is not used.
    getSize: () => 0,
  }).init({ sectionsOnly: true });

  publication.transformTarget.addEventListener('data', (event) => {
    const resource = (event as CustomEvent<{ type: string; data: string | Promise<string> }>).detail;
    if (resource.type === 'text/css') resource.data = Promise.resolve(resource.data).then(replaceViewportHeights);
  });
  return publication;
}

/** Returns the next or the previous section in reading order, or undefined at an end of the book. */
export function findAdjacentIndex(
  { sections }: Publication,
  sectionIndex: number,
  isForward: boolean,
): number | undefined {
  const linearIndexes = [...sections.keys()].filter((index) => sections[index]?.linear !== 'no');
  return isForward
    ? linearIndexes.find((index) => index > sectionIndex)
    : linearIndexes.findLast((index) => index < sectionIndex);
}

/** Lays out one section at a time, in pages. */
export class PageRenderer implements Renderer {
  readonly isScrolled = false;
  private readonly paginator = new Paginator();
  private displayed: DisplayedSection | null = null;

  constructor(
    private readonly publication: Publication,
    private readonly listener: RendererListener,
  ) {
    this.addListener('load', ({ doc, index }) => {
      if (this.displayed) listener.onSectionUnload(this.displayed.section.entry.index);
      this.displayed = listener.onSectionLoad(doc, index);
      doc.addEventListener('touchend', () => this.animateSwipe());
    });
    this.addListener('create-overlayer', ({ attach }) => {
      const marks = this.displayed?.marks;
      if (marks) attach({ element: marks.element, redraw: () => marks.drawMarks() });
    });
    this.addListener('relocate', ({ range, reason }) => this.reportVisibleText(range, reason === 'anchor'));
    this.paginator.addEventListener('touchend', () => this.animateSwipe());

    for (const [name, value] of Object.entries(PAGE_ATTRIBUTES)) this.paginator.setAttribute(name, value);
    this.paginator.open(publication);
    document.body.append(this.paginator);
  }

  setCss(css: string): void {
    this.paginator.setStyles(css);
  }

  async showAnchor(sectionIndex: number, getAnchor: (section: Section) => Anchor): Promise<void> {
    await this.paginator.goTo({
      index: sectionIndex,
      anchor: () => (this.displayed ? getAnchor(this.displayed.section) : 0),
    });
    // foliate-js only logs a section that fails to load.
    if (this.displayed?.section.entry.index !== sectionIndex) {
      throw new Error(`sectionIndex ${sectionIndex} failed to load`);
    }
  }

  turnPage(isForward: boolean): Promise<void> {
    this.paginator.removeAttribute('animated');
    return isForward ? this.paginator.next() : this.paginator.prev();
  }

  isAtBookEnd(): boolean {
    if (!this.displayed || !this.isOnLastPage()) return false;
    return findAdjacentIndex(this.publication, this.displayed.section.entry.index, true) === undefined;
  }

  destroy(): void {
    this.paginator.remove();
    if (!this.displayed) return;
    this.paginator.destroy();
    this.listener.onSectionUnload(this.displayed.section.entry.index);
  }

  private animateSwipe(): void {
    this.paginator.toggleAttribute('animated', !reducedMotionQuery.matches);
  }

  private isOnLastPage(): boolean {
    return this.paginator.page >= this.paginator.pages - 2;
  }

  private reportVisibleText(pageRange: Range, isReflow: boolean): void {
    const { page, pages, clientHeight } = this.paginator;
    const section = this.displayed?.section;
    // The first and the last of `pages` are blank, and `clientHeight` is 0 while another screen hides the view.
    if (!section || clientHeight === 0 || page <= 0 || page >= pages - 1) return;

    const range = pageRange.cloneRange();
    const { body } = section.document;
    if (this.isOnLastPage()) range.setEnd(body, body.childNodes.length);
    const visible = { section, range };
    this.listener.onVisibleTextChange({ first: visible, last: visible }, isReflow);
  }

  private addListener<Name extends keyof PaginatorEventDetails>(
    name: Name,
    listener: (detail: PaginatorEventDetails[Name]) => void,
  ): void {
    this.paginator.addEventListener(name, (event: Event) => listener((event as CustomEvent).detail));
  }
}
