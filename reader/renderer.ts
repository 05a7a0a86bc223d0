import type { MarkLayer } from './mark-layer';
import type { Section } from './section';

/** A number is a fraction of the section. */
export type Anchor = Range | Element | number;

export interface DisplayedSection {
  section: Section;
  marks: MarkLayer;
}

export interface SectionRange {
  section: Section;
  range: Range;
}

/** `first` and `last` are the same unless a boundary between sections is in view. */
export interface VisibleText {
  first: SectionRange;
  last: SectionRange;
}

export interface RendererListener {
  /** Called before the document's first layout. */
  onSectionLoad(document: Document, sectionIndex: number): DisplayedSection;
  onSectionUnload(sectionIndex: number): void;
  onVisibleTextChange(visibleText: VisibleText, isReflow: boolean): void;
}

/** Lays out the book, in pages or as a scrolling column. */
export interface Renderer {
  readonly isScrolled: boolean;
  setCss(css: string): void;
  /** `getAnchor` is called once the section's document has loaded. */
  showAnchor(sectionIndex: number, getAnchor: (section: Section) => Anchor): Promise<void>;
  turnPage(isForward: boolean): Promise<void>;
  isAtBookEnd(): boolean;
  /** Removes the renderer from the page and unloads its sections. */
  destroy(): void;
}
