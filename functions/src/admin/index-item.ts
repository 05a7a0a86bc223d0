import { hash } from 'node:crypto';

import type { TitleOrCourse } from '@/domain/catalog/catalog';
import type { AnchoredGuide } from '@/domain/guide/anchored-guide';
import type { QuotableText } from '@/domain/guide/quotable-text';
import type { StudyGuide } from '@/domain/guide/study-guide';
import { SITUATIONS } from '@/domain/situations/taxonomy';
import type { Book } from '@/epub/read-epub';

import type { AdminContext } from './admin-context';
import { calculateIndexVersion, getGuideKey } from '../companion/indexing/index-storage';
import { createItemText } from '../companion/indexing/item-text';
import { readPublishedGuide, readPublishedText } from '../companion/indexing/published-text';

export interface IndexResult {
  item: TitleOrCourse;
  notices: string[];
}

/** The import is dynamic so that the `api` function, which shares this bundle, starts without the YAML parser. */
async function parseNewGuide(guideFile: string, text: QuotableText): Promise<StudyGuide> {
  const { parseGuideFile } = await import('@/domain/guide/guide-file');
  return parseGuideFile(guideFile, SITUATIONS, text);
}

async function storeGuide({ objectStore }: AdminContext, itemId: string, guide: StudyGuide): Promise<string> {
  const content = JSON.stringify({ ...guide, id: itemId });
  const guideHash = hash('sha256', content);
  await objectStore.writeObject(getGuideKey(itemId, guideHash), content, 'application/json');
  return guideHash;
}

function describeHiddenPassages(guide: StudyGuide, anchoredGuide: AnchoredGuide | null): string[] {
  const anchoredIdeas = anchoredGuide?.sections.flatMap(({ ideas }) => ideas) ?? [];
  return guide.sections.flatMap(({ name, ideas }) =>
    ideas.flatMap(({ id, example }) => {
      const anchoredIdea = anchoredIdeas.find((idea) => idea.id === id);
      if (anchoredIdea && (anchoredIdea.example || !example)) return [];
      const subject = anchoredIdea ? `the example of idea "${id}"` : `idea "${id}"`;
      return `study guide: ${subject} is hidden, because its passage in "${name}" has changed; publish a corrected guide`;
    }),
  );
}

/**
 * Stores the index of `item`, and returns the item with its `guideHash` and `indexVersion`. `newGuide`, or else the guide
 * of `item.guideHash`, is anchored in `text` as far as it fits.
 */
export async function indexText(
  context: AdminContext,
  item: TitleOrCourse,
  text: QuotableText,
  newGuide: StudyGuide | null,
): Promise<IndexResult> {
  const guide = newGuide ?? (await readPublishedGuide(context.objectStore, item));
  const guideHash = newGuide ? await storeGuide(context, item.id, newGuide) : item.guideHash;

  const indexedItem = { ...item, guideHash, indexVersion: calculateIndexVersion({ ...item, guideHash }) };
  const index = await context.indexes.saveIndex(indexedItem, createItemText(text, guide));
  return { item: indexedItem, notices: guide ? describeHiddenPassages(guide, index.guide) : [] };
}

/** Indexes the published text of `item`. A new `guideFile` is refused unless all of it is found in the text. */
export async function indexItem(
  context: AdminContext,
  item: TitleOrCourse,
  { guideFile, book }: { guideFile?: string; book?: Book },
): Promise<IndexResult> {
  const text = await readPublishedText(context.objectStore, item, book);
  return indexText(context, item, text, guideFile === undefined ? null : await parseNewGuide(guideFile, text));
}
