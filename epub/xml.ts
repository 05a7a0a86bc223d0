import { isAscii, isUtf8 } from 'node:buffer';

import {
  DOMParser,
  Element,
  NAMESPACE,
  type Node,
  onWarningStopParsing,
  ParseError,
  XMLSerializer,
} from '@xmldom/xmldom';
import { decodeBuffer } from 'encoding-sniffer';

import type { EpubArchive } from './archive';
import { EpubError } from './epub-error';

const MAX_DOCUMENT_BYTES = 5_000_000;
const REPLACEMENT_CHARACTER = '\ufffd';

/** Prefixes that books often use without declaring them. */
export const NAMESPACE_BY_PREFIX = new Map([
  ['dc', 'http://purl.org/dc/elements/1.1/'],
  ['epub', 'http://www.idpf.org/2007/ops'],
  ['opf', 'http://www.idpf.org/2007/opf'],
  ['xlink', 'http://www.w3.org/1999/xlink'],
  ['xml', NAMESPACE.XML],
]);

/** Characters that XML forbids, and the carriage return, which a parser would convert and so shift offsets. */
const UNSTORABLE_CHARACTER_PATTERN = /[^\t\n\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** Returns the root element. With `isStrict`, faults that xmldom can recover from also throw a `ParseError`. */
export function parseXml(source: string, { isStrict }: { isStrict: boolean }): Element {
  const parser = new DOMParser({
    locator: false,
    xmlns: Object.fromEntries(NAMESPACE_BY_PREFIX),
    onError: isStrict ? onWarningStopParsing : () => undefined,
    // Browsers follow XML 1.0 here, and xmldom follows XML 1.1 by default.
    normalizeLineEndings: (text) => text.replace(/\r\n?/g, '\n'),
  });
  // This media type makes the parser expand HTML's named entities.
  const root = parser.parseFromString(source.trimStart(), 'application/xhtml+xml').documentElement;
  if (!root) throw new ParseError('missing root element');
  return root;
}

/** Serializes `root` as a well-formed document without comments. */
export function serializeXml(root: Element): string {
  const xml = new XMLSerializer().serializeToString(root, {
    nodeFilter: (node) => (node.nodeType === node.COMMENT_NODE ? null : node),
  });
  return `<?xml version="1.0" encoding="UTF-8"?>\n${xml.replace(UNSTORABLE_CHARACTER_PATTERN, '')}`;
}

export async function readMarkup(archive: EpubArchive, path: string): Promise<string> {
  const content = Buffer.from(await archive.readFile(path, MAX_DOCUMENT_BYTES));
  // XML states its encoding in the first tag. A later <meta charset> is often left over from a conversion.
  const maxBytes = content.indexOf('>') + 1;
  // Text in another encoding is almost never valid UTF-8, so valid UTF-8 overrides a stale declaration.
  const userEncoding = isUtf8(content) && !isAscii(content) ? 'utf-8' : undefined;
  const markup = decodeBuffer(content, { userEncoding, defaultEncoding: 'utf-8', maxBytes });
  if (markup.includes(REPLACEMENT_CHARACTER) && !isUtf8(content)) {
    throw new EpubError(`"${path}" is not valid UTF-8; it is encrypted or has an undeclared encoding`);
  }
  return markup;
}

export async function readXml(archive: EpubArchive, path: string): Promise<Element> {
  const source = await readMarkup(archive, path);
  try {
    return parseXml(source, { isStrict: false });
  } catch (cause) {
    if (!(cause instanceof ParseError)) throw cause;
    throw new EpubError(`"${path}" is not well-formed XML: ${cause.message}`, { cause });
  }
}

/** Finds descendants in any namespace. */
export function findElements(root: Element, localName: string): Element[] {
  return Array.from(root.getElementsByTagNameNS('*', localName));
}

export function findChildren(parent: Element, localName?: string): Element[] {
  return Array.from(parent.childNodes).filter(
    (child): child is Element => child.nodeType === child.ELEMENT_NODE && (!localName || child.localName === localName),
  );
}

/** Returns `node` or its nearest ancestor that satisfies `isMatch`. */
export function findClosestElement(node: Node | null, isMatch: (element: Element) => boolean): Element | null {
  if (!node) return null;
  return node instanceof Element && isMatch(node) ? node : findClosestElement(node.parentNode, isMatch);
}

/** Splits a space-separated attribute. */
export function getAttributeTokens(element: Element, attributeName: string): string[] {
  return element.getAttribute(attributeName)?.match(/\S+/g) ?? [];
}

/** Returns the `epub:type` values and the equivalent ARIA roles, so `role="doc-noteref"` gives `noteref`. */
export function getSemanticTypes(element: Element): string[] {
  const roles = getAttributeTokens(element, 'role').map((role) => role.replace(/^doc-/, ''));
  return [...getAttributeTokens(element, 'epub:type'), ...roles];
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\p{White_Space}+/gu, ' ').trim();
}

export function getElementText(element: Element | undefined): string {
  return collapseWhitespace(element?.textContent ?? '');
}
