import { type ChapterLocation, locateElement, type Section } from './sections';
import { extractTextBlocks } from './text-blocks';
import { collapseWhitespace, findElements } from './xml';

const HEADING_TAG_PATTERN = /^h[1-6]$/;
const CHAPTER_NAME_PATTERN = /^chapter\b/i;

/** A heading's `depth` is its level: 1 for `h1`. */
function listHeadings(section: Section): ChapterLocation[] {
  return findElements(section.body, '*')
    .filter(({ localName }) => HEADING_TAG_PATTERN.test(localName ?? ''))
    .map((element) => {
      const text = extractTextBlocks(element, section.textIndex)
        .map((block) => block.text)
        .join(' ');
      return {
        ...locateElement(section, element),
        name: collapseWhitespace(text),
        depth: Number(element.localName?.slice(1)),
      };
    })
    .filter(({ name }) => name !== '');
}

function areAdjacent(first: ChapterLocation, second: ChapterLocation): boolean {
  if (first.section !== second.section) return false;
  const { body, startOffset } = first.section;
  // Indentation is short, so the text of a long document is rarely read here.
  const gapLength = second.startOffset - first.endOffset;
  return (
    gapLength < 20 && !body.textContent?.slice(first.endOffset - startOffset, second.startOffset - startOffset).trim()
  );
}

/** Joins a title such as "Letting Go" to the "Chapter 1" that directly precedes it at the same level. */
function joinAdjacentHeadings(headings: readonly ChapterLocation[]): ChapterLocation[] {
  const joined: ChapterLocation[] = [];
  for (const heading of headings) {
    const previous = joined.at(-1);
    if (previous?.depth === heading.depth && areAdjacent(previous, heading)) previous.name += `: ${heading.name}`;
    else joined.push({ ...heading });
  }
  return joined;
}

/**
 * Returns the headings that start chapters: those of the highest level that occurs twice, and any named "Chapter".
 * A first heading above that level is the book's title.
 */
export function listHeadingChapters(sections: readonly Section[]): ChapterLocation[] {
  const headings = joinAdjacentHeadings(sections.flatMap(listHeadings));
  const levels = headings.map(({ depth }) => depth).sort();
  const chapterLevel = levels.find((level, index) => level === levels[index + 1]) ?? 0;
  return headings
    .filter(({ depth }, index) => index > 0 || depth >= chapterLevel)
    .filter(({ depth, name }) => depth <= chapterLevel || CHAPTER_NAME_PATTERN.test(name))
    .map((heading) => ({ ...heading, depth: 0 }));
}
