import { Element, type Node } from '@xmldom/xmldom';

import { calculateSum } from '@/domain/common/math';

import { type BookLocation, type ChapterLocation, locateElement, type Section } from './sections';
import type { OffsetRange } from './text-index';
import { findChildren, getSemanticTypes } from './xml';

const MAIN_TYPE_PATTERN = /^(bodymatter|chapter|part)$/;
const AUXILIARY_TYPE_PATTERN =
  /^(frontmatter|backmatter|acknowledgments|appendix|bibliography|colophon|copyright-page|cover|dedication|(end|foot|rear)notes|glossary|imprint|index|loi|(half)?titlepage|toc)$/;
const AUXILIARY_NAME_PATTERN =
  /^(cover( page)?|(half[ -]?)?title( page)?|(brief |table of )?contents|copyright( page| notice|\W+\d.*)?|dedication|epigraph|imprint|colophon|acknowledge?ments?|(end|foot)?notes|references|(selected )?bibliography|further reading|glossary|index|credits|appendix\b.*|about the (authors?|publisher|translator)|(also by|praise for|list of) .*|(.*gutenberg.*)?licen[cs]e)[.:]?$/i;
const GUTENBERG_FOOTER_PATTERN = /(\*{3} ?)?END OF (THE |THIS )?PROJECT GUTENBERG/i;

interface Division {
  startOffset: number;
  isMainText: boolean;
}

/** Classifies a location by the outermost semantic type that applies to it. Returns undefined when none does. */
function classifyByMarkup({ section, element }: BookLocation): boolean | undefined {
  if (!section.item.isLinear) return false;

  // A document's type is on its body, or on an element that wraps all of its content.
  const children = element === section.body ? findChildren(element) : [];
  const ancestors = children.length === 1 ? children : [];
  for (let node: Node | null = element; node instanceof Element; node = node.parentNode) ancestors.unshift(node);

  for (const types of ancestors.map(getSemanticTypes)) {
    if (types.some((type) => AUXILIARY_TYPE_PATTERN.test(type))) return false;
    if (types.some((type) => MAIN_TYPE_PATTERN.test(type))) return true;
  }
  return undefined;
}

/** An entry nested under an auxiliary one is auxiliary too, such as "Chapter 1" under "Notes". */
function classifyChapters(chapters: readonly ChapterLocation[]): Division[] {
  const isAuxiliaryByDepth: boolean[] = [];
  let hasMainTextStarted = false;
  return chapters.map((chapter) => {
    const isInBackMatter = hasMainTextStarted && isAuxiliaryByDepth[chapter.depth - 1] === true;
    const isMainText = classifyByMarkup(chapter) ?? !(isInBackMatter || AUXILIARY_NAME_PATTERN.test(chapter.name));
    isAuxiliaryByDepth[chapter.depth] = hasMainTextStarted && !isMainText;
    hasMainTextStarted ||= isMainText;
    return { startOffset: chapter.startOffset, isMainText };
  });
}

function classifySections(sections: readonly Section[]): Division[] {
  return sections.flatMap((section) => {
    const isMainText = classifyByMarkup(locateElement(section, section.body));
    return isMainText === undefined ? [] : { startOffset: section.startOffset, isMainText };
  });
}

/** Project Gutenberg appends its licence to the last chapter, with no markup to distinguish them. */
function findGutenbergFooterOffset(sections: readonly Section[], minOffset: number): number {
  for (const { body, startOffset } of sections) {
    const index = body.textContent?.search(GUTENBERG_FOOTER_PATTERN) ?? -1;
    if (index >= 0 && startOffset + index > minOffset) return startOffset + index;
  }
  return Infinity;
}

/** Finds the range between the front matter and the back matter. It is the whole book when they cannot be detected. */
export function findMainTextRange(
  sections: readonly Section[],
  chapters: readonly ChapterLocation[],
  declaredStart: BookLocation | null,
): OffsetRange {
  const characterCount = calculateSum(sections.map((section) => section.textIndex.characterCount));
  const divisions = [...classifySections(sections), ...classifyChapters(chapters)].sort(
    (left, right) => left.startOffset - right.startOffset,
  );
  const firstMainDivision = divisions.find((division) => division.isMainText);
  const firstBackDivision = divisions[divisions.findLastIndex((division) => division.isMainText) + 1];

  const startOffset = Math.max(declaredStart?.startOffset ?? 0, firstMainDivision?.startOffset ?? 0);
  const endOffset = Math.min(
    firstBackDivision?.startOffset ?? characterCount,
    findGutenbergFooterOffset(sections, startOffset),
  );
  const isFound = firstMainDivision !== undefined && startOffset < endOffset;
  return isFound ? { startOffset, endOffset } : { startOffset: 0, endOffset: characterCount };
}
