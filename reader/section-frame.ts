import type { SpineSection } from 'foliate-js/epub.js';

import { IMAGE_SELECTOR } from './location';
import type { DisplayedSection, SectionRange } from './renderer';
import type { Section } from './section';

export function getFirstRect(target: Range | Element): DOMRect {
  return [...target.getClientRects()].find(({ width }) => width > 0) ?? target.getBoundingClientRect();
}

/** Returns the offset of the first line whose middle is below `y`, by binary search. */
function findOffsetBelow(section: Section, y: number): number {
  let lowOffset = 0;
  let highOffset = section.text.length;
  while (lowOffset < highOffset) {
    const offset = Math.floor((lowOffset + highOffset) / 2);
    const text = section.findRenderedText(section.skipWhiteSpace(offset));
    const rect = text && getFirstRect(text);
    if (!rect || rect.top + rect.height / 2 > y) highOffset = offset;
    else lowOffset = offset + 1;
  }
  return section.skipWhiteSpace(lowOffset);
}

interface FrameListener {
  onLoad(document: Document): DisplayedSection;
  onResize(): void;
}

/** One section of the scrolling column, in a frame as tall as its content. It has no height until `fitContent`. */
export class SectionFrame {
  readonly element = document.createElement('div');
  /** Settles once `element` is in the page and the section has loaded. */
  readonly loading: Promise<DisplayedSection>;
  displayed: DisplayedSection | null = null;

  private readonly iframe = document.createElement('iframe');
  private readonly style = document.createElement('style');
  private readonly resizeObserver: ResizeObserver;

  constructor(
    readonly sectionIndex: number,
    private readonly source: SpineSection,
    private readonly listener: FrameListener,
  ) {
    this.resizeObserver = new ResizeObserver(listener.onResize);
    // The same sandbox as foliate-js's frames. The Content Security Policy stops scripts.
    this.iframe.setAttribute('sandbox', 'allow-same-origin allow-scripts');
    this.iframe.setAttribute('scrolling', 'no');
    this.loading = this.loadSection();
  }

  setCss(css: string): void {
    this.style.textContent = css;
  }

  /** Sets the frame's height to that of its content, in which no picture is taller than `viewHeightPx`. */
  fitContent(viewHeightPx: number): void {
    if (!this.displayed) return;
    const { documentElement } = this.displayed.section.document;
    documentElement.style.setProperty('--view-height', `${viewHeightPx}px`);
    this.iframe.style.height = `${Math.ceil(documentElement.getBoundingClientRect().height)}px`;
    this.displayed.marks.drawMarks();
  }

  /** `top` and `bottom` are in the scroller's coordinates. Returns null when no text or picture is between them. */
  findVisibleRange(top: number, bottom: number): SectionRange | null {
    const { offsetTop, offsetHeight } = this.element;
    if (!this.displayed || offsetTop >= bottom || offsetTop + offsetHeight <= top) return null;

    const { section } = this.displayed;
    const startOffset = findOffsetBelow(section, top - offsetTop);
    const endOffset = findOffsetBelow(section, bottom - offsetTop);
    const firstText = startOffset < endOffset ? section.findRenderedText(startOffset) : null;
    const textTop = firstText ? getFirstRect(firstText).top : bottom - offsetTop;
    const leadingImage = [...section.document.querySelectorAll(IMAGE_SELECTOR)].find((image) => {
      const rect = image.getBoundingClientRect();
      return rect.height > 0 && rect.bottom > top - offsetTop && (firstText ? rect.bottom : rect.top) <= textTop;
    });
    if (!firstText && !leadingImage) return null;

    const range = section.document.createRange();
    const { body } = section.document;
    const nextText = section.findRenderedText(endOffset);
    if (nextText) range.setEnd(nextText.startContainer, nextText.startOffset);
    else range.setEnd(body, body.childNodes.length);
    if (leadingImage) range.setStart(leadingImage, 0);
    else if (firstText) range.setStart(firstText.startContainer, firstText.startOffset);
    return { section, range };
  }

  destroy(): void {
    this.resizeObserver.disconnect();
    this.element.remove();
    if (this.iframe.src) this.source.unload();
  }

  private async loadSection(): Promise<DisplayedSection> {
    this.iframe.src = await this.source.load();
    await new Promise((resolve) => {
      this.iframe.addEventListener('load', resolve, { once: true });
      this.element.append(this.iframe);
    });

    const sectionDocument = this.iframe.contentDocument;
    if (!sectionDocument?.body) throw new Error(`sectionIndex ${this.sectionIndex} failed to load`);
    sectionDocument.head?.append(this.style);
    this.displayed = this.listener.onLoad(sectionDocument);
    this.element.prepend(this.displayed.marks.element);
    this.resizeObserver.observe(sectionDocument.body);
    this.listener.onResize();
    return this.displayed;
  }
}
