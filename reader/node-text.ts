import { joinParagraphs } from './plain-text';

const BLOCK_SELECTOR = 'p, li, div, blockquote, tr, br, h1, h2, h3, h4, h5, h6';
const PARAGRAPH_SEPARATOR = '\u2029';

/** Returns the text of `clone` with a blank line between blocks. It inserts text nodes, so `clone` must be a copy. */
export function extractParagraphs(clone: Element | DocumentFragment): string {
  for (const block of clone.querySelectorAll(BLOCK_SELECTOR)) block.after(PARAGRAPH_SEPARATOR);
  return joinParagraphs(clone.textContent.split(PARAGRAPH_SEPARATOR));
}
