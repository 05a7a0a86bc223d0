import { postFailure } from './bridge';
import { findAdjacentIndex, type Publication } from './foliate-adapter';
import type { Anchor, Renderer, RendererListener, SectionRange } from './renderer';
import type { Section } from './section';
import { getFirstRect, SectionFrame } from './section-frame';

/** Sections stay loaded for this many view heights above and below the view. */
const LOADED_VIEW_COUNT = 4;
/** A scroll has ended when no event has followed for this long. WebKit lacks `scrollend` before iOS 26. */
const SCROLL_END_MS = 250;
/** The space above an anchor. A line within this distance of an edge does not count as visible. */
const EDGE_MARGIN_PX = 12;
const SCROLL_TOLERANCE_PX = 2;

/** What stays at its place in the view when the layout changes. */
interface ScrollAnchor {
  frame: SectionFrame;
  target: Anchor;
  /** The result of `measureAnchor` in the current layout. */
  top: number;
}

/** Lays out the sections near the view as one scrolling column. */
export class ScrollRenderer implements Renderer {
  readonly isScrolled = true;
  private readonly scroller = Object.assign(document.createElement('div'), { className: 'scroller' });
  /** In reading order. Only the first and the last can be loading. */
  private frames: SectionFrame[] = [];
  private css = '';
  /** Null while a navigation loads its section. */
  private anchor: ScrollAnchor | null = null;
  /** Differs from `scrollTop` from the start of the member's scroll until it is reported. */
  private reportedScrollTop = 0;
  private scrollEndTimer?: number;
  private readonly resizeObserver = new ResizeObserver(() => this.fitFrames(this.frames));

  constructor(
    private readonly publication: Publication,
    private readonly listener: RendererListener,
  ) {
    this.scroller.addEventListener('scroll', () => this.handleScroll());
    this.resizeObserver.observe(this.scroller);
    document.body.append(this.scroller);
  }

  setCss(css: string): void {
    this.css = css;
    for (const frame of this.frames) frame.setCss(css);
    this.fitFrames(this.frames);
  }

  async showAnchor(sectionIndex: number, getAnchor: (section: Section) => Anchor): Promise<void> {
    this.anchor = null;
    let frame = this.frames.find((candidate) => candidate.sectionIndex === sectionIndex);
    if (!frame) {
      this.removeFrames(this.frames);
      frame = this.addFrame(sectionIndex, true);
    }
    const { section } = await frame.loading;
    const target = getAnchor(section);
    this.anchor = { frame, target, top: this.measureAnchor(frame, target) };
    // The next frame fills a view while it loads, so that the last lines of `frame` can reach the top.
    this.joinSection(true, this.anchor.top);
    this.scroller.scrollTop = this.anchor.top;
    this.settleView(false);
  }

  async turnPage(isForward: boolean): Promise<void> {
    this.scroller.scrollTop += (isForward ? 1 : -1) * (this.scroller.clientHeight - 2 * EDGE_MARGIN_PX);
    this.handleScrollEnd();
  }

  isAtBookEnd(): boolean {
    const { scrollTop, clientHeight, scrollHeight } = this.scroller;
    const lastFrame = this.frames.at(-1);
    if (!lastFrame?.displayed || scrollHeight - clientHeight - scrollTop > SCROLL_TOLERANCE_PX) return false;
    return findAdjacentIndex(this.publication, lastFrame.sectionIndex, true) === undefined;
  }

  destroy(): void {
    clearTimeout(this.scrollEndTimer);
    this.resizeObserver.disconnect();
    this.removeFrames(this.frames);
    this.scroller.remove();
  }

  /** False while the view is hidden or has no section, when nothing can be measured. */
  private isShown(): boolean {
    return this.anchor !== null && this.scroller.clientHeight > 0;
  }

  private isScrolling(): boolean {
    return this.scroller.scrollTop !== this.reportedScrollTop;
  }

  private handleScroll(): void {
    // A change above the view has to set `scrollTop`, which stops a fling on iOS, so it waits for the scroll's end.
    if (this.isShown()) this.joinSection(true);
    clearTimeout(this.scrollEndTimer);
    this.scrollEndTimer = window.setTimeout(() => this.handleScrollEnd(), SCROLL_END_MS);
  }

  private handleScrollEnd(): void {
    if (!this.isShown() || !this.isScrolling()) return;
    for (const frame of this.selectNearFrames(0)) frame.loading.catch(postFailure);

    const [first] = this.findVisibleRanges();
    const frame = this.frames.find(({ displayed }) => displayed?.section === first?.section);
    if (!first || !frame) return;
    this.anchor = { frame, target: first.range, top: this.measureAnchor(frame, first.range) };
    this.settleView(false);
  }

  /** Reports the visible text, and moves the loaded sections along with the view. */
  private settleView(isReflow: boolean): void {
    const { scrollTop, clientHeight } = this.scroller;
    this.reportedScrollTop = scrollTop;
    const ranges = this.findVisibleRanges();
    const [first, last] = [ranges[0], ranges.at(-1)];
    if (first && last) this.listener.onVisibleTextChange({ first, last }, isReflow);

    // One more view than is loaded, so that a short scroll back and forth does not load a section again.
    const keptFrames = this.selectNearFrames((LOADED_VIEW_COUNT + 1) * clientHeight);
    this.keepAnchor(() => this.removeFrames(this.frames.filter((frame) => !keptFrames.includes(frame))));
    this.joinSection(true);
    this.joinSection(false);
  }

  private selectNearFrames(distancePx: number): SectionFrame[] {
    const { scrollTop, clientHeight } = this.scroller;
    return this.frames.filter(
      ({ element: { offsetTop, offsetHeight } }) =>
        offsetTop + offsetHeight >= scrollTop - distancePx && offsetTop <= scrollTop + clientHeight + distancePx,
    );
  }

  private findVisibleRanges(): SectionRange[] {
    const { scrollTop, clientHeight } = this.scroller;
    return this.frames.flatMap(
      (frame) => frame.findVisibleRange(scrollTop + EDGE_MARGIN_PX, scrollTop + clientHeight - EDGE_MARGIN_PX) ?? [],
    );
  }

  /** Starts to load the section after or before the loaded ones, if a view at `viewTop` is near their edge. */
  private joinSection(isForward: boolean, viewTop = this.scroller.scrollTop): void {
    const { clientHeight, scrollHeight } = this.scroller;
    const edgeFrame = this.frames.at(isForward ? -1 : 0);
    const distancePx = isForward ? scrollHeight - clientHeight - viewTop : viewTop;
    if (!edgeFrame?.displayed || distancePx > LOADED_VIEW_COUNT * clientHeight) return;

    const sectionIndex = findAdjacentIndex(this.publication, edgeFrame.sectionIndex, isForward);
    // A failure to load matters only once the frame is in view, when `handleScrollEnd` reports it.
    if (sectionIndex !== undefined) void Promise.allSettled([this.addFrame(sectionIndex, isForward).loading]);
  }

  private addFrame(sectionIndex: number, isAtEnd: boolean): SectionFrame {
    const source = this.publication.sections[sectionIndex];
    if (!source) throw new Error(`sectionIndex ${sectionIndex} is outside the spine`);
    const frame: SectionFrame = new SectionFrame(sectionIndex, source, {
      onLoad: (document) => this.listener.onSectionLoad(document, sectionIndex),
      onResize: () => this.fitFrames([frame]),
    });
    frame.setCss(this.css);
    this.frames = isAtEnd ? [...this.frames, frame] : [frame, ...this.frames];
    this.scroller.insertAdjacentElement(isAtEnd ? 'beforeend' : 'afterbegin', frame.element);
    return frame;
  }

  private removeFrames(frames: readonly SectionFrame[]): void {
    this.frames = this.frames.filter((frame) => !frames.includes(frame));
    for (const frame of frames) {
      frame.destroy();
      if (frame.displayed) this.listener.onSectionUnload(frame.sectionIndex);
    }
  }

  private fitFrames(frames: readonly SectionFrame[]): void {
    const { clientHeight } = this.scroller;
    if (clientHeight === 0) return;
    this.keepAnchor(() => frames.forEach((frame) => frame.fitContent(clientHeight)));
    if (this.isScrolling()) this.handleScroll();
    else if (this.isShown()) this.settleView(true);
  }

  /** Scrolls by the distance that `changeLayout` moves the anchor. WebKit has no scroll anchoring of its own. */
  private keepAnchor(changeLayout: () => void): void {
    const { anchor, scroller } = this;
    const { scrollTop } = scroller;
    changeLayout();
    if (!anchor?.frame.element.isConnected) return;

    const top = this.measureAnchor(anchor.frame, anchor.target);
    if (top !== anchor.top) scroller.scrollTop = scrollTop + top - anchor.top;
    this.reportedScrollTop += scroller.scrollTop - scrollTop;
    anchor.top = top;
  }

  /** Returns the `scrollTop` that shows `target` at the top of the view. */
  private measureAnchor({ element }: SectionFrame, target: Anchor): number {
    const top =
      typeof target === 'number'
        ? target * Math.max(0, element.offsetHeight - this.scroller.clientHeight)
        : getFirstRect(target).top - EDGE_MARGIN_PX;
    return Math.round(element.offsetTop + top);
  }
}
