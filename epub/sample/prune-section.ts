import { Element, NAMESPACE, type Node, Text } from '@xmldom/xmldom';

import type { Section } from '../sections';
import { isNoteElement } from '../text-blocks';
import { type OffsetRange, TextIndex } from '../text-index';
import { findChildren, parseXml } from '../xml';

/** What a section keeps, in whole-book offsets. An element with a note's type is kept only by `noteRanges`. */
export interface RetainedRanges {
  textRanges: readonly OffsetRange[];
  noteRanges: readonly OffsetRange[];
}

/** An element without text, such as an image, counts as the character that follows it. */
export function overlapsAnyRange({ startOffset, endOffset }: OffsetRange, ranges: readonly OffsetRange[]): boolean {
  return ranges.some(
    (range) => startOffset < range.endOffset && Math.max(endOffset, startOffset + 1) > range.startOffset,
  );
}

function maskText(text: string, textOffset: number, ranges: readonly OffsetRange[]): string {
  const isRetained = (offset: number): boolean => overlapsAnyRange({ startOffset: offset, endOffset: offset }, ranges);
  return text
    .split('')
    .map((character, index) => (isRetained(textOffset + index) ? character : ' '))
    .join('');
}

/** Keeps the CFI step and the character count of `element`, and nothing else of it. */
function replaceWithPlaceholder(element: Element): void {
  const placeholder = element.ownerDocument?.createElementNS(NAMESPACE.HTML, 'span');
  if (!placeholder) throw new Error(`element "${element.tagName}" has no ownerDocument`);
  placeholder.setAttribute('hidden', '');
  placeholder.setAttribute('style', 'display: none !important');
  placeholder.textContent = ' '.repeat(element.textContent?.length ?? 0);
  element.parentNode?.replaceChild(placeholder, element);
}

/**
 * Returns the root of a copy of `section` that holds only the retained ranges. What precedes them becomes hidden spaces
 * and what follows them is removed, so every retained character has the CFI and the offset that it has in `section`.
 */
export function pruneSection(section: Section, { textRanges, noteRanges }: RetainedRanges): Element {
  const root = parseXml(section.source, { isStrict: false });
  const [body] = findChildren(root, 'body');
  if (!body) throw new Error(`spine item "${section.item.path}" has no body`);

  const textIndex = new TextIndex<Node>(body);
  const allRanges = [...textRanges, ...noteRanges];
  const lastOffset = Math.max(section.startOffset, ...allRanges.map(({ endOffset }) => endOffset));

  function pruneChildren(parent: Element, parentRanges: readonly OffsetRange[]): void {
    for (const child of Array.from(parent.childNodes)) {
      const nodeRange = textIndex.getNodeRange(child);
      const startOffset = section.startOffset + nodeRange.startOffset;
      const endOffset = section.startOffset + nodeRange.endOffset;
      if (startOffset >= lastOffset) {
        parent.removeChild(child);
      } else if (child instanceof Text) {
        child.textContent = maskText(child.data.slice(0, lastOffset - startOffset), startOffset, parentRanges);
      } else if (child instanceof Element) {
        const ranges = isNoteElement(child) ? noteRanges : parentRanges;
        if (overlapsAnyRange({ startOffset, endOffset }, ranges)) pruneChildren(child, ranges);
        else replaceWithPlaceholder(child);
      }
    }
  }

  pruneChildren(body, allRanges);
  return root;
}
