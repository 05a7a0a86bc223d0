import type { ReaderLocation } from '@/domain/reader/reader-protocol';
import { isElementNode } from '@/epub/dom-node';

import type { Anchor } from './foliate-adapter';
import { getTextAfter } from './plain-text';
import type { Section } from './section';

const EXCERPT_LENGTH = 140;
const IMAGE_SELECTOR = 'img, svg';

/** `offset` is relative to the section. */
export interface SectionPosition {
  cfi: string;
  offset: number;
}

/** A page that starts with a picture has no character to stand for it, so its position is the element. */
function findLeadingImage({ startContainer }: Range): Element | null {
  if (!isElementNode(startContainer)) return null;
  const element = startContainer as Element;
  const hasImage = element.matches(IMAGE_SELECTOR) || element.querySelector(IMAGE_SELECTOR) !== null;
  return hasImage && element.getClientRects().length > 0 ? element : null;
}

export function getPositionAtOffset(section: Section, offset: number): SectionPosition {
  return { cfi: section.createPointCfi(section.skipWhiteSpace(offset)), offset };
}

export function getStartPosition(section: Section, range: Range): SectionPosition {
  const offset = section.getOffsets(range).startOffset;
  const image = findLeadingImage(range);
  return image ? { cfi: section.createElementCfi(image), offset } : getPositionAtOffset(section, offset);
}

/** Returns the first rendered content at or after `position`. The renderer ignores an anchor that has no box. */
export function findAnchor(section: Section, position: SectionPosition): Anchor {
  const range = section.resolveCfi(position.cfi);
  const image = range && findLeadingImage(range);
  if (image) return image;

  const startOffset = section.skipWhiteSpace(position.offset);
  if (startOffset === section.skipWhiteSpace(0)) return 0;
  for (const textRange of section.iterateTextRanges({ startOffset, endOffset: section.text.length })) {
    if (textRange.getBoundingClientRect().width > 0) return textRange;
  }
  return 1;
}

export function createLocation(
  section: Section,
  position: SectionPosition,
  visibleRange: Range,
  isAtSectionEnd: boolean,
): ReaderLocation {
  const start = getStartPosition(section, visibleRange);
  const startOffset = section.skipWhiteSpace(start.offset);
  const endOffset = isAtSectionEnd
    ? section.text.length
    : section.skipWhiteSpace(section.getOffsets(visibleRange).endOffset);
  return {
    cfi: position.cfi,
    offset: section.entry.startOffset + position.offset,
    excerpt: getTextAfter(section.text, startOffset, EXCERPT_LENGTH),
    startCfi: start.cfi,
    endCfi: section.createPointCfi(endOffset),
    startOffset: section.entry.startOffset + startOffset,
    endOffset: section.entry.startOffset + endOffset,
  };
}
