import type { Element, Node } from '@xmldom/xmldom';

import { type EpubArchive, getPathKey } from './archive';
import { CfiBuilder } from './cfi-builder';
import { EpubError } from './epub-error';
import type { LinkTarget } from './href';
import type { SpineItem } from './package-document';
import { type OffsetRange, TextIndex } from './text-index';
import { readXhtml } from './xhtml';
import { findChildren, findElements } from './xml';

/** A parsed spine item. */
export interface Section {
  index: number;
  item: SpineItem;
  /** The normalized XHTML. */
  source: string;
  body: Element;
  elementById: ReadonlyMap<string, Element>;
  /** Characters of the book that precede the section. */
  startOffset: number;
  textIndex: TextIndex<Node>;
  cfiBuilder: CfiBuilder<Node>;
}

/** An element and its whole-book character range. */
export interface BookLocation extends OffsetRange {
  section: Section;
  element: Element;
}

export interface ChapterLocation extends BookLocation {
  name: string;
  depth: number;
}

function indexElementsById(body: Element): Map<string, Element> {
  const elementById = new Map<string, Element>();
  for (const element of findElements(body, '*')) {
    const id = element.getAttribute('id') ?? element.getAttribute('name');
    if (id && !elementById.has(id)) elementById.set(id, element);
  }
  return elementById;
}

export async function readSections(archive: EpubArchive, spine: readonly SpineItem[]): Promise<Section[]> {
  const sections: Section[] = [];
  let startOffset = 0;
  for (const [index, item] of spine.entries()) {
    const { source, root } = await readXhtml(archive, item.path);
    const [body] = findChildren(root, 'body');
    if (!body) throw new EpubError(`spine item "${item.path}" has no body`);

    const textIndex = new TextIndex<Node>(body);
    const cfiBuilder = new CfiBuilder<Node>(root, item.cfi);
    sections.push({
      index,
      item,
      source,
      body,
      elementById: indexElementsById(body),
      startOffset,
      textIndex,
      cfiBuilder,
    });
    startOffset += textIndex.characterCount;
  }
  return sections;
}

export function locateElement(section: Section, element: Element): BookLocation {
  const { startOffset, endOffset } = section.textIndex.getNodeRange(element);
  return {
    section,
    element,
    startOffset: section.startOffset + startOffset,
    endOffset: section.startOffset + endOffset,
  };
}

/** Returns null for a link that leaves the spine. An unknown fragment resolves to the body, as in a browser. */
export type LinkResolver = (target: LinkTarget) => BookLocation | null;

export function createLinkResolver(sections: readonly Section[]): LinkResolver {
  const sectionByPathKey = new Map(sections.map((section) => [getPathKey(section.item.path), section]));
  return ({ path, fragment }) => {
    const section = sectionByPathKey.get(getPathKey(path));
    return section ? locateElement(section, section.elementById.get(fragment) ?? section.body) : null;
  };
}
