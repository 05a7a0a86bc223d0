import type { TitleOrCourse } from '@/domain/catalog/catalog';

import type { FieldGroups } from './corrections';

/** The parts of an item that an editor changes without its files. An author's name belongs to the author. */
export function getItemDetails(item: TitleOrCourse): FieldGroups {
  const { name, authorIds, synopsis, topics, hiddenTopics, coverUrl, coverColor, minTier } = item;
  return {
    name: { name },
    authors: { authorIds },
    synopsis: { synopsis },
    topics: { topics, hiddenTopics },
    cover: { coverUrl, coverColor },
    minTier: { minTier },
    sample: { isSampleEnabled: item.isSampleEnabled },
    ...(item.kind === 'title' && {
      narrator: { narrator: item.narrator },
      price: { price: item.price, currency: item.currency },
    }),
  };
}

/** The parts of an item that only publishing changes. File keys contain a hash of the content. */
export function getItemFiles(item: TitleOrCourse): unknown[] {
  return item.kind === 'title'
    ? [item.epubKey, item.audioChapters, item.syncMapKey, item.transcriptKey]
    : [item.modules, item.lessons, item.attachments];
}
