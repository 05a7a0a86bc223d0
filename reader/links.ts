import type { ReaderEvent } from '@/domain/reader/reader-protocol';

import type { Book } from './book';
import { extractParagraphs } from './node-text';
import type { Section } from './section';

export const NOTE_REFERENCE_SELECTOR = 'a[*|type~="noteref"], a[role~="doc-noteref"]';
const BACK_LINK_SELECTOR = '[*|type~="backlink"], [role~="doc-backlink"]';
const NOTE_SELECTOR = 'aside, li, dd, p, div';
const URL_SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:/i;

/** Books without EPUB 3 semantics mark a note with a superscript or a label such as "[3]" or "*" after some text. */
export function isNoteReference(link: Element): boolean {
  if (link.matches(NOTE_REFERENCE_SELECTOR)) return true;
  const label = link.textContent.trim();
  const hasNoteLabel =
    Boolean(link.closest('sup') ?? link.querySelector('sup')) || /^(\[\w{1,4}\]|[*†‡]+)$/.test(label);
  if (!hasNoteLabel) return false;
  const isBackLink =
    link.matches(BACK_LINK_SELECTOR) || link.closest(NOTE_SELECTOR)?.textContent.trim().startsWith(label);
  return !isBackLink;
}

function extractNoteText(target: Element): string {
  const note = target.closest(NOTE_SELECTOR)?.cloneNode(true) as Element | undefined;
  if (!note) return '';
  for (const backLink of note.querySelectorAll(BACK_LINK_SELECTOR)) backLink.remove();
  return extractParagraphs(note);
}

/** Describes a tapped `link` for the app. Resolves to null when it has no target. */
export async function createLinkEvent(book: Book, source: Section, link: Element): Promise<ReaderEvent | null> {
  const href = (link.getAttribute('href') ?? link.getAttribute('xlink:href') ?? '').trim();
  if (URL_SCHEME_PATTERN.test(href)) return { type: 'externalLinkTapped', url: href };

  const target = await book.resolveLink(source, href);
  if (!target) return null;

  const cfi = target.section.createElementCfi(target.element);
  const text = isNoteReference(link) ? extractNoteText(target.element) : '';
  if (text === '') return { type: 'internalLinkTapped', cfi };
  return { type: 'footnoteTapped', footnote: { label: link.textContent.trim(), text, cfi } };
}
