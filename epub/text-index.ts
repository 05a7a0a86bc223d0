import { type DomNode, type DomPosition, isTextNode } from './dom-node';
import { findIndexAtOffset } from './offset-search';

export interface OffsetRange {
  startOffset: number;
  endOffset: number;
}

/**
 * Converts between DOM positions and character offsets in one section. A character offset is an index into
 * `body.textContent`. Publishing and the Reader both use this class, so their counts agree.
 */
export class TextIndex<N extends DomNode<N>> {
  readonly characterCount: number;
  /** The non-empty text nodes, in document order. */
  readonly textRuns: (OffsetRange & { node: N })[] = [];
  private readonly rangeByNode = new Map<N, OffsetRange>();

  /** The index is a snapshot: create another after changing the nodes under `body`. */
  constructor(body: N) {
    this.characterCount = this.indexNode(body, 0);
  }

  /** A node outside the body spans the whole section. */
  getNodeRange(node: N): OffsetRange {
    return this.rangeByNode.get(node) ?? { startOffset: 0, endOffset: this.characterCount };
  }

  getCharacterOffset({ node, offset }: DomPosition<N>): number {
    if (isTextNode(node)) return this.getNodeRange(node).startOffset + offset;
    const nextChild = node.childNodes[offset];
    return nextChild ? this.getNodeRange(nextChild).startOffset : this.getNodeRange(node).endOffset;
  }

  /**
   * The inverse of `getCharacterOffset`. The position is always in a text node: between two of them, a range's `start`
   * is in the later one and its `end` in the earlier one. Returns null when the section has no text.
   */
  findPosition(characterOffset: number, boundary: 'start' | 'end' = 'start'): DomPosition<N> | null {
    const containedOffset = boundary === 'start' ? characterOffset : characterOffset - 1;
    const run = this.textRuns[findIndexAtOffset(this.textRuns, containedOffset)];
    return run ? { node: run.node, offset: Math.min(characterOffset, run.endOffset) - run.startOffset } : null;
  }

  private indexNode(node: N, startOffset: number): number {
    let endOffset = startOffset;
    if (isTextNode(node) && node.nodeValue) {
      endOffset += node.nodeValue.length;
      this.textRuns.push({ node, startOffset, endOffset });
    }
    for (const child of Array.from(node.childNodes)) endOffset = this.indexNode(child, endOffset);
    this.rangeByNode.set(node, { startOffset, endOffset });
    return endOffset;
  }
}
