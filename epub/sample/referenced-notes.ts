import type { Element } from '@xmldom/xmldom';

import type { SampleRange } from './sample-range';
import { resolveHref } from '../href';
import { type BookLocation, type LinkResolver, locateElement, type Section } from '../sections';
import { isNoteElement, isUntypedNoteReference } from '../text-blocks';
import { findClosestElement, findElements, getSemanticTypes } from '../xml';

const SINGLE_NOTE_TYPE_PATTERN = /^(foot|end|rear)note$/;
/** The elements that the Reader shows as a note. */
const NOTE_TAG_PATTERN = /^(aside|li|dd|p|div)$/;
/** A longer element without a note's type may wrap a whole chapter. */
const MAX_UNTYPED_NOTE_LENGTH = 10_000;

function isSingleNote(element: Element): boolean {
  return getSemanticTypes(element).some((type) => SINGLE_NOTE_TYPE_PATTERN.test(type));
}

function findNote(link: Element, { section, element }: BookLocation): BookLocation | null {
  const typedNote = findClosestElement(element, isSingleNote);
  if (typedNote) return locateElement(section, typedNote);

  const isNoteReference = getSemanticTypes(link).includes('noteref') || isUntypedNoteReference(link);
  const block =
    isNoteReference && findClosestElement(element, ({ localName }) => NOTE_TAG_PATTERN.test(localName ?? ''));
  if (!block || block.contains(link)) return null;
  const note = locateElement(section, block);
  return note.endOffset - note.startOffset <= MAX_UNTYPED_NOTE_LENGTH ? note : null;
}

function listLinks(section: Section, range: SampleRange): Element[] {
  return findElements(section.body, 'a').filter((link) => {
    const { startOffset } = locateElement(section, link);
    return (
      startOffset >= range.startOffset && startOffset < range.endOffset && !findClosestElement(link, isNoteElement)
    );
  });
}

/** Finds the notes that the text of `range` links to. A link inside a note is not followed. */
export function findReferencedNotes(range: SampleRange, resolveLink: LinkResolver): BookLocation[] {
  return range.sections.flatMap((section) =>
    listLinks(section, range).flatMap((link) => {
      const target = resolveLink(resolveHref(link.getAttribute('href') ?? '', section.item.path));
      return (target && findNote(link, target)) ?? [];
    }),
  );
}
