import { NO_ENTITLEMENTS } from '@/domain/billing/entitlements';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { CatalogIndex } from '@/functions/src/catalog/catalog-index';
import { buildIndex } from '@/functions/src/companion/indexing/build-index';
import type { ItemText } from '@/functions/src/companion/indexing/item-text';
import { createTitleSketch } from '@/functions/src/companion/indexing/term-sketch';
import type { ReplySources } from '@/functions/src/companion/replies/reply-context';
import { rankTitles } from '@/functions/src/companion/retrieval/rank-titles';
import { TitleIndex } from '@/functions/src/companion/retrieval/title-index';

/** What the companion answers an Explorer from, with the indexes in memory instead of Firestore and the object store. */
export function createMemorySources(entries: readonly { item: TitleOrCourse; text?: ItemText }[]): ReplySources {
  const ebooks = entries.flatMap(({ item, text }) => (text ? { ...item, index: buildIndex(text) } : []));
  const indexById = new Map(ebooks.map(({ id, index, topics }) => [id, new TitleIndex(index, topics)]));
  const sketchById = new Map(ebooks.map(({ id, index }) => [id, createTitleSketch(index)]));
  return {
    catalog: new CatalogIndex(entries.map(({ item }) => item)),
    entitlements: { ...NO_ENTITLEMENTS, plan: 'explorer' },
    library: {
      loadIndex: async ({ id }) => indexById.get(id)!,
      rankTitles: (titles, question) => rankTitles(titles, sketchById, question),
    },
  };
}
