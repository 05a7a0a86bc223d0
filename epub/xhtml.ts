import { type Element, NAMESPACE, ParseError } from '@xmldom/xmldom';

import type { EpubArchive } from './archive';
import { EpubError } from './epub-error';
import { removeFixedFontSizes } from './fixed-font-sizes';
import { parseHtml } from './html-repair';
import { findChildren, findElements, parseXml, readMarkup, serializeXml } from './xml';

/** Bounds the recursion of every tree walk, in the Reader too. */
const MAX_ELEMENT_DEPTH = 500;

interface XhtmlDocument {
  /** Well-formed XML, with named entities expanded. */
  source: string;
  root: Element;
}

function parseXhtml(source: string): Element {
  try {
    const root = parseXml(source, { isStrict: true });
    if (findChildren(root, 'body')[0]?.namespaceURI === NAMESPACE.HTML) return root;
  } catch (error) {
    if (!(error instanceof ParseError)) throw error;
  }
  return parseHtml(source);
}

function assertBoundedDepth(root: Element, path: string): void {
  let elements = [root];
  for (let depth = 1; elements.length > 0; depth += 1) {
    if (depth > MAX_ELEMENT_DEPTH) throw new EpubError(`"${path}" nests elements more than ${MAX_ELEMENT_DEPTH} deep`);
    elements = elements.flatMap((element) => findChildren(element));
  }
}

/** Browsers reject these namespace declarations and keep a template's content outside the tree; xmldom does neither. */
function removeIncompatibleMarkup(root: Element): void {
  for (const element of [root, ...findElements(root, '*')]) {
    if (element.localName === 'template') element.parentNode?.removeChild(element);
    for (const { name, prefix, value } of Array.from(element.attributes)) {
      if (name === 'xmlns:xml' || (prefix === 'xmlns' && value === '')) element.removeAttribute(name);
    }
  }
}

/** Reads a content document and repairs it. The Reader would parse a malformed one as HTML, which shifts CFIs. */
export async function readXhtml(archive: EpubArchive, path: string): Promise<XhtmlDocument> {
  const root = parseXhtml(await readMarkup(archive, path));
  assertBoundedDepth(root, path);
  removeIncompatibleMarkup(root);
  removeFixedFontSizes(root);
  const source = serializeXml(root);
  // Offsets and CFIs must describe the stored text, so the tree is parsed from it.
  return { source, root: parseXml(source, { isStrict: false }) };
}
