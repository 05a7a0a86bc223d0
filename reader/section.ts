import { collapse, parse, toRange } from 'foliate-js/epubcfi.js';

import { CfiBuilder } from '@/epub/cfi-builder';
import { isTextNode } from '@/epub/dom-node';
import { type OffsetRange, TextIndex } from '@/epub/text-index';

export interface SpineEntry {
  index: number;
  cfi: string;
  /** Characters of the book that precede the section. */
  startOffset: number;
}

/** One document of the book. It converts between DOM ranges, CFIs and offsets into `text`. */
export class Section {
  readonly text: string;
  private readonly textIndex: TextIndex<Node>;
  private readonly cfiBuilder: CfiBuilder<Node>;

  constructor(
    readonly document: Document,
    readonly entry: SpineEntry,
  ) {
    this.text = document.body.textContent;
    this.textIndex = new TextIndex<Node>(document.body);
    this.cfiBuilder = new CfiBuilder<Node>(document.documentElement, entry.cfi);
  }

  /** Returns null for a CFI that names no node of this document, as one from another content version may. */
  resolveCfi(cfi: string): Range | null {
    try {
      const parsedCfi = parse(cfi);
      // The first list of steps locates the section in the spine.
      ('parent' in parsedCfi ? parsedCfi.parent : parsedCfi).shift();
      return toRange(this.document, parsedCfi);
    } catch {
      return null;
    }
  }

  getOffsets(range: Range): OffsetRange {
    return {
      startOffset: this.textIndex.getCharacterOffset({ node: range.startContainer, offset: range.startOffset }),
      endOffset: this.textIndex.getCharacterOffset({ node: range.endContainer, offset: range.endOffset }),
    };
  }

  getNodeOffsets(node: Node): OffsetRange {
    return this.textIndex.getNodeRange(node);
  }

  /** Returns the offset of the first character at or after `offset` that is not white space. */
  skipWhiteSpace(offset: number): number {
    const pattern = /\S/g;
    pattern.lastIndex = offset;
    return pattern.exec(this.text)?.index ?? this.text.length;
  }

  /** Yields one range for each text node within the offsets. */
  *iterateTextRanges({ startOffset, endOffset }: OffsetRange): Generator<Range> {
    let offset = startOffset;
    while (offset < Math.min(endOffset, this.text.length)) {
      const start = this.textIndex.findPosition(offset);
      if (!start?.node.nodeValue) return;
      const length = Math.min(start.node.nodeValue.length - start.offset, endOffset - offset);
      const range = this.document.createRange();
      range.setStart(start.node, start.offset);
      range.setEnd(start.node, start.offset + length);
      yield range;
      offset += length;
    }
  }

  /** Returns the rest of the first text node at or after `startOffset` that is not hidden. */
  findRenderedText(startOffset: number): Range | null {
    for (const range of this.iterateTextRanges({ startOffset, endOffset: this.text.length })) {
      if (range.getBoundingClientRect().width > 0) return range;
    }
    return null;
  }

  createElementCfi(element: Node): string {
    return this.cfiBuilder.createElementCfi(element);
  }

  /** Both ends are put in text nodes, because a range that ends on an element does not survive a round trip. */
  createRangeCfi({ startOffset, endOffset }: OffsetRange): string {
    const start = this.textIndex.findPosition(startOffset, 'start');
    const end = this.textIndex.findPosition(endOffset, 'end');
    return start && end ? this.cfiBuilder.createRangeCfi(start, end) : this.createElementCfi(this.document.body);
  }

  createPointCfi(offset: number): string {
    const isAtEnd = offset >= this.text.length;
    const startOffset = isAtEnd ? this.text.length - 1 : offset;
    return collapse(this.createRangeCfi({ startOffset, endOffset: startOffset + 1 }), isAtEnd);
  }

  /** Returns the offset of the character at a point of the document's viewport, or null away from any text. */
  findOffsetAtPoint(x: number, y: number): number | null {
    const caret = this.document.caretRangeFromPoint(x, y);
    if (!caret || !isTextNode(caret.startContainer)) return null;
    const { left, top, height } = caret.getBoundingClientRect();
    const isOnText = Math.hypot(x - left, y - (top + height / 2)) <= height;
    return isOnText ? this.getOffsets(caret).startOffset : null;
  }
}
