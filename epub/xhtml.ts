import { type Element, NAMESPACE, ParseError } from '@xmldom/xmldom';

import type { EpubArchive } from './archive';
import { parseHtml } from './html-repair';
import { findChildren, parseXml, readMarkup, serializeXml } from './xml';

export interface XhtmlDocument {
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

/** Reads a content document and repairs it. The Reader would parse a malformed one as HTML, which shifts CFIs. */
export async function readXhtml(archive: EpubArchive, path: string): Promise<XhtmlDocument> {
  const source = serializeXml(parseXhtml(await readMarkup(archive, path)));
  // Offsets and CFIs must describe the stored text, so the tree is parsed from it.
  return { source, root: parseXml(source, { isStrict: false }) };
}
