declare module 'foliate-js/epub.js' {
  export interface SpineSection {
    /** The archive path. */
    id: string;
    cfi: string;
    linear: string | null;
    load(): Promise<string>;
    createDocument(): Promise<Document>;
    resolveHref(href: string): string;
  }

  export class EPUB {
    constructor(loader: {
      loadText(path: string): Promise<string | null>;
      loadBlob(path: string): Promise<Blob>;
      getSize(path: string): number;
    });
    sections: SpineSection[];
    dir: string | null;
    /** `sectionsOnly` comes from the patch in patches/. */
    init(options: { sectionsOnly: boolean }): Promise<this>;
  }
}

declare module 'foliate-js/paginator.js' {
  import type { EPUB } from 'foliate-js/epub.js';

  /** A number is a fraction of the section. */
  export type Anchor = Range | Element | number;

  export interface PaginatorEventDetails {
    load: { doc: Document; index: number };
    relocate: { reason: 'anchor' | 'navigation' | 'page' | 'scroll' | 'snap' | null; range: Range };
    'create-overlayer': { attach(overlayer: { element: Element; redraw(): void }): void };
  }

  export class Paginator extends HTMLElement {
    readonly scrolled: boolean;
    readonly scrollProp: 'scrollLeft' | 'scrollTop';
    /** The first and the last of `pages` are blank, and lead to the adjacent sections. */
    readonly page: number;
    readonly pages: number;
    readonly start: number;
    readonly end: number;
    readonly viewSize: number;
    open(book: EPUB): void;
    goTo(target: { index: number; anchor(): Anchor }): Promise<void>;
    next(): Promise<void>;
    prev(): Promise<void>;
    setStyles(css: string): void;
  }
}
