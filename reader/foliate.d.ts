declare module 'foliate-js/epub.js' {
  export interface SpineSection {
    /** The archive path. */
    id: string;
    cfi: string;
    linear: string | null;
    /** Resolves to a `blob:` URL, which `unload` revokes. */
    load(): Promise<string>;
    unload(): void;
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
    /** Dispatches `data` for each resource, whose `detail.data` a listener can replace. */
    transformTarget: EventTarget;
    /** `sectionsOnly` comes from the patch in patches/. */
    init(options: { sectionsOnly: boolean }): Promise<this>;
  }
}

declare module 'foliate-js/paginator.js' {
  import type { EPUB } from 'foliate-js/epub.js';

  export interface PaginatorEventDetails {
    load: { doc: Document; index: number };
    relocate: { reason: 'anchor' | 'navigation' | 'page' | 'scroll' | 'snap' | null; range: Range };
    'create-overlayer': { attach(overlayer: { element: Element; redraw(): void }): void };
  }

  export class Paginator extends HTMLElement {
    /** The first and the last of `pages` are blank, and lead to the adjacent sections. */
    readonly page: number;
    readonly pages: number;
    open(book: EPUB): void;
    goTo(target: { index: number; anchor(): Range | Element | number }): Promise<void>;
    next(): Promise<void>;
    prev(): Promise<void>;
    setStyles(css: string): void;
    destroy(): void;
  }
}
