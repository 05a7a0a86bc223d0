import { MAX_NAME_LENGTH } from '@/domain/admin/admin-inputs';
import { truncateText } from '@/domain/common/text';

import { listHeadingChapters } from './heading-chapters';
import type { TocEntry } from './navigation';
import { type BookLocation, type ChapterLocation, type LinkResolver, locateElement, type Section } from './sections';
import { extractTextBlocks } from './text-blocks';
import { collapseWhitespace, findChildren, getSemanticTypes } from './xml';

/** The chapter list is stored in the title's Firestore document, which holds 1 MiB. */
const MAX_CHAPTER_COUNT = 1500;
const NUMERAL_PATTERN = /^(\d{1,3}|[IVXLC]+)\.?$/;

function formatChapterName(label: string, { element, section }: BookLocation): string {
  if (label === '') return `Section ${section.index + 1}`;
  if (label === 'Titlepage') return 'Title Page';

  const numeral = NUMERAL_PATTERN.exec(label)?.[1];
  const isChapter = [element, ...findChildren(element).slice(0, 1)].flatMap(getSemanticTypes).includes('chapter');
  return numeral && isChapter ? `Chapter ${numeral}` : truncateText(label, MAX_NAME_LENGTH);
}

/** Stands in for a missing table of contents: one entry per section with text, named by its first heading. */
function listSectionChapters(sections: readonly Section[]): ChapterLocation[] {
  return sections.flatMap((section) => {
    const blocks = extractTextBlocks(section.body, section.textIndex);
    if (blocks.length === 0 && section.index > 0) return [];
    const name = collapseWhitespace(blocks.find((block) => block.isHeading)?.text ?? '');
    return { ...locateElement(section, section.body), name, depth: 0 };
  });
}

/** Word and Calibre export a whole book as one document, with no table of contents or with the one entry "Start". */
function completeChapters(tocChapters: ChapterLocation[], sections: readonly Section[]): ChapterLocation[] {
  if (tocChapters.length > 1) return tocChapters;
  const headingChapters = listHeadingChapters(sections);
  const hasSharedSection = new Set(headingChapters.map(({ section }) => section)).size < headingChapters.length;
  if (hasSharedSection) return headingChapters;
  return tocChapters.length > 0 ? tocChapters : listSectionChapters(sections);
}

/** Keeps the shallowest entries when there are too many. */
function limitChapterCount(chapters: readonly ChapterLocation[]): ChapterLocation[] {
  const retained = new Set([...chapters].sort((left, right) => left.depth - right.depth).slice(0, MAX_CHAPTER_COUNT));
  return chapters.filter((chapter) => retained.has(chapter));
}

/** Returns at least one chapter, in reading order. */
export function locateChapters(
  toc: readonly TocEntry[],
  sections: readonly Section[],
  resolveLink: LinkResolver,
): ChapterLocation[] {
  const tocChapters = toc.flatMap(({ name, depth, target }) => {
    const location = resolveLink(target);
    return location ? { ...location, name, depth } : [];
  });
  return limitChapterCount(completeChapters(tocChapters, sections))
    .map((chapter) => ({ ...chapter, name: formatChapterName(chapter.name, chapter) }))
    .sort((left, right) => left.startOffset - right.startOffset);
}
