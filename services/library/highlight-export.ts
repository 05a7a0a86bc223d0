import { compare } from 'foliate-js/epubcfi.js';

import { type CatalogItem, formatAuthorNames } from '@/domain/catalog/catalog';
import type { Highlight } from '@/domain/sync/records';

import { escapeMarkdown, formatParagraphs } from '../share/markdown';

function formatTitleBlocks(item: CatalogItem | undefined, highlights: Highlight[]): string[] {
  const blocks = [`## ${escapeMarkdown(item?.name ?? 'Unknown title')}`];
  if (item) blocks.push(escapeMarkdown(formatAuthorNames(item)));

  let currentChapterName = '';
  for (const { chapterName, text, note } of highlights.sort((left, right) => compare(left.cfiRange, right.cfiRange))) {
    if (chapterName && chapterName !== currentChapterName) blocks.push(`### ${escapeMarkdown(chapterName)}`);
    currentChapterName = chapterName;
    blocks.push(formatParagraphs(text, '> '));
    if (note) blocks.push(`**Note:** ${formatParagraphs(note)}`);
  }
  return blocks;
}

/** Groups highlights by title and chapter, in the order of the book. */
export function formatHighlightsAsMarkdown(
  highlights: readonly Highlight[],
  itemById: ReadonlyMap<string, CatalogItem>,
): string {
  const titleIds = [...new Set(highlights.map(({ titleId }) => titleId))];
  const blocks = titleIds.flatMap((titleId) =>
    formatTitleBlocks(
      itemById.get(titleId),
      highlights.filter((highlight) => highlight.titleId === titleId),
    ),
  );
  return `${['# Highlights', ...blocks].join('\n\n')}\n`;
}

export function formatAttributedQuotation(text: string, item: CatalogItem | undefined): string {
  return item ? `“${text}”\n— ${formatAuthorNames(item)}, ${item.name}` : `“${text}”`;
}
