/** The members that a browser node and an xmldom node have in common. */
export interface DomNode<Self> {
  readonly nodeType: number;
  readonly nodeValue: string | null;
  readonly parentNode: Self | null;
  readonly childNodes: ArrayLike<Self>;
}

/** A boundary point, as in a DOM range: `offset` counts characters in a text node and children in an element. */
export interface DomPosition<N> {
  node: N;
  offset: number;
}

const ELEMENT_NODE = 1;
const TEXT_NODE = 3;
const CDATA_SECTION_NODE = 4;

export function isElementNode({ nodeType }: { nodeType: number }): boolean {
  return nodeType === ELEMENT_NODE;
}

export function isTextNode({ nodeType }: { nodeType: number }): boolean {
  return nodeType === TEXT_NODE || nodeType === CDATA_SECTION_NODE;
}
