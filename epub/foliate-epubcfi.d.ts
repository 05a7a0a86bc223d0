declare module 'foliate-js/epubcfi.js' {
  export interface CfiStep {
    index: number;
    id?: string;
    offset?: number;
  }

  /** One list of steps per document: the package document, then the content document. */
  export type CfiPath = CfiStep[][];
  export type ParsedCfi = CfiPath | { parent: CfiPath; start: CfiPath; end: CfiPath };

  export function parse(cfi: string): ParsedCfi;
  /** Returns the start of a range CFI, or its end when `toEnd` is true. */
  export function collapse<Cfi extends string | ParsedCfi>(
    cfi: Cfi,
    toEnd?: boolean,
  ): Cfi extends string ? string : ParsedCfi;
  export function compare(left: string | ParsedCfi, right: string | ParsedCfi): number;
  export function joinIndir(...cfis: string[]): string;
  export function fromRange(range: AbstractRange): string;
  export function toRange(document: Document, cfi: ParsedCfi): Range;
}
