import { type Document, DOMImplementation, type Element } from '@xmldom/xmldom';
import { defaultTreeAdapter, type DefaultTreeAdapterTypes, parse } from 'parse5';

import { NAMESPACE_BY_PREFIX } from './xml';

const XML_NAME_PATTERN = /^[a-z_][\w.-]*$/i;
const SELF_CLOSING_TAG_PATTERN = /<(?!br\b)([a-z][\w:-]*)(\s[^<>]*)?\/>/gi;
const DOCTYPE_PATTERN = /<!DOCTYPE[^[>]*(\[[^\]]*\])?\s*>/i;

function copyAttributes(source: DefaultTreeAdapterTypes.Element, target: Element): void {
  for (const attribute of source.attrs) {
    const name = attribute.prefix ? `${attribute.prefix}:${attribute.name}` : attribute.name;
    const [prefix = '', ...localParts] = name.split(':');
    const namespace = NAMESPACE_BY_PREFIX.get(prefix);
    if (namespace && XML_NAME_PATTERN.test(localParts.join(':'))) {
      target.setAttributeNS(namespace, name, attribute.value);
    } else if (XML_NAME_PATTERN.test(name) && name !== 'xmlns') target.setAttribute(name, attribute.value);
  }
}

function createElement(source: DefaultTreeAdapterTypes.Element, document: Document): Element {
  // Word exports tags such as <o:p>, whose prefix is not declared.
  const tagName = XML_NAME_PATTERN.test(source.tagName) ? source.tagName : 'span';
  const element = document.createElementNS(source.namespaceURI, tagName);
  copyAttributes(source, element);
  return element;
}

/** Iterates and does not recurse, because unclosed tags can nest to any depth. */
function convertTree(sourceRoot: DefaultTreeAdapterTypes.Element): Element {
  const document = new DOMImplementation().createDocument(null, '');
  const root = createElement(sourceRoot, document);
  const queue = [{ source: sourceRoot, target: root }];
  for (const { source, target } of queue) {
    for (const child of source.childNodes) {
      if (defaultTreeAdapter.isTextNode(child)) {
        target.appendChild(document.createTextNode(child.value));
      } else if (defaultTreeAdapter.isElementNode(child)) {
        const element = createElement(child, document);
        target.appendChild(element);
        queue.push({ source: child, target: element });
      }
    }
  }
  return root;
}

/** Parses markup with a browser's error recovery and returns its `html` element as an XML tree. */
export function parseHtml(source: string): Element {
  // HTML reads <title/> or <a id="x"/> as a start tag, which would swallow the text after it.
  const html = source.replace(DOCTYPE_PATTERN, '').replace(SELF_CLOSING_TAG_PATTERN, '<$1$2></$1>');
  const root = parse(html, { scriptingEnabled: false }).childNodes.find(defaultTreeAdapter.isElementNode);
  if (!root) throw new Error('parse5 returned a document without a root element');
  return convertTree(root);
}
