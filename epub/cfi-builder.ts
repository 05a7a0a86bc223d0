import { joinIndir } from 'foliate-js/epubcfi.js';

import { type DomNode, type DomPosition, isElementNode, isTextNode } from './dom-node';

interface CfiNode<Self> extends DomNode<Self> {
  getAttribute?(name: string): string | null;
}

interface NodeAddress {
  steps: string[];
  /** Adjacent text nodes share one step. This is the number of characters in those that precede the node. */
  textOffset: number;
}

function formatIdAssertion(id: string | null | undefined): string {
  return id ? `[${id.replace(/[\^[\](),;=]/g, '^$&')}]` : '';
}

/**
 * Creates the same CFIs as foliate-js's `fromRange`, for one document that does not change. `fromRange` scans all
 * siblings on each call, which is quadratic over the sentences of a long chapter; this class scans each parent once.
 */
export class CfiBuilder<N extends CfiNode<N>> {
  private readonly addressByNode = new Map<N, NodeAddress>();
  private readonly parentCfis: string[];

  /** `sectionCfi` locates a content document in the spine. It is omitted for the package document. */
  constructor(documentElement: N, sectionCfi?: string) {
    this.addressByNode.set(documentElement, { steps: [], textOffset: 0 });
    this.parentCfis = sectionCfi ? [sectionCfi] : [];
  }

  createElementCfi(element: N): string {
    return joinIndir(...this.parentCfis, this.getAddress(element).steps.join(''));
  }

  /** `start` and `end` must be in text nodes, as those of `TextIndex.findPosition` are. */
  createRangeCfi(start: DomPosition<N>, end: DomPosition<N>): string {
    const startSteps = this.getPositionSteps(start);
    const endSteps = this.getPositionSteps(end);
    const commonCount = startSteps.findIndex((step, index) => step !== endSteps[index]);
    const paths = [startSteps.slice(0, commonCount), startSteps.slice(commonCount), endSteps.slice(commonCount)];
    return joinIndir(...this.parentCfis, paths.map((steps) => steps.join('')).join(','));
  }

  private getPositionSteps({ node, offset }: DomPosition<N>): string[] {
    const { steps, textOffset } = this.getAddress(node);
    return [...steps.slice(0, -1), `${steps.at(-1)}:${textOffset + offset}`];
  }

  private getAddress(node: N): NodeAddress {
    if (!this.addressByNode.has(node) && node.parentNode) this.indexChildren(node.parentNode);
    const address = this.addressByNode.get(node);
    if (!address) throw new Error('node is not an element or a text node under documentElement');
    return address;
  }

  private indexChildren(parent: N): void {
    const { steps } = this.getAddress(parent);
    let elementCount = 0;
    let textOffset = 0;
    for (const child of Array.from(parent.childNodes)) {
      if (isElementNode(child)) {
        elementCount += 1;
        textOffset = 0;
        const step = `/${2 * elementCount}${formatIdAssertion(child.getAttribute?.('id'))}`;
        this.addressByNode.set(child, { steps: [...steps, step], textOffset });
      } else if (isTextNode(child)) {
        this.addressByNode.set(child, { steps: [...steps, `/${2 * elementCount + 1}`], textOffset });
        textOffset += child.nodeValue?.length ?? 0;
      }
    }
  }
}
