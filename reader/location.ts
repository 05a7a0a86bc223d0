import type { ReaderLocation } from '@/domain/reader/reader-protocol';
import { isElementNode } from '@/epub/dom-node';
import type { OffsetRange } from '@/epub/text-index';

import { getTextAfter } from './plain-text';
import type { Anchor, VisibleText } from './renderer';
import type { Section } from './section';

const EXCERPT_LENGTH = 140;
export const IMAGE_SELECTOR = 'img, svg';

/** `offset` is relative to `section`. */
export interface SectionPosition {
  section: Section;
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
  return { section, cfi: section.createPointCfi(section.skipWhiteSpace(offset)), offset };
}

export function getStartPosition(section: Section, range: Range): SectionPosition {
  const offset = section.getOffsets(range).startOffset;
  const image = findLeadingImage(range);
  return image ? { section, cfi: section.createElementCfi(image), offset } : getPositionAtOffset(section, offset);
}

/** Returns the first rendered content at or after a position. The renderer ignores an anchor that has no box. */
export function findAnchor({ section, cfi, offset }: SectionPosition): Anchor {
  const range = section.resolveCfi(cfi);
  const image = range && findLeadingImage(range);
  if (image) return image;

  const startOffset = section.skipWhiteSpace(offset);
  if (startOffset === section.skipWhiteSpace(0)) return 0;
  return section.findRenderedText(startOffset) ?? 1;
}

/** The offsets count characters from the start of the book. */
export function getVisibleOffsets({ first, last }: VisibleText): OffsetRange {
  return {
    startOffset: first.section.entry.startOffset + first.section.getOffsets(first.range).startOffset,
    endOffset: last.section.entry.startOffset + last.section.getOffsets(last.range).endOffset,
  };
}

export function createLocation(position: SectionPosition, { first, last }: VisibleText): ReaderLocation {
  const start = getStartPosition(first.section, first.range);
  const startOffset = first.section.skipWhiteSpace(start.offset);
  const endOffset = last.section.skipWhiteSpace(last.section.getOffsets(last.range).endOffset);
  return {
    cfi: position.cfi,
    offset: position.section.entry.startOffset + position.offset,
    excerpt: getTextAfter(first.section.text, startOffset, EXCERPT_LENGTH),
    startCfi: start.cfi,
    endCfi: last.section.createPointCfi(endOffset),
    startOffset: first.section.entry.startOffset + startOffset,
    endOffset: last.section.entry.startOffset + endOffset,
  };
}
