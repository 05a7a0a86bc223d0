import { LRUCache } from 'lru-cache';

import type { Entitlements } from '@/domain/billing/entitlements';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import {
  getAuthorQuotationEndpoint,
  type IdeaCitation,
  listIdeasEndpoint,
  listSampleIdeasEndpoint,
} from '@/domain/guide/guide-endpoints';

import { canRepresentAuthor, listIdeaCitations, selectSampleIdeas } from './item-ideas';
import type { CatalogRepository } from '../catalog/catalog-repository';
import type { IndexRepository } from '../companion/indexing/index-repository';
import { getIndexKey } from '../companion/indexing/index-storage';
import { canQuoteItem } from '../companion/replies/reply-context';
import { TitleIndex } from '../companion/retrieval/title-index';
import { createRoute, type Route } from '../http/route';

/** An idea takes about 2 KB of memory. */
const MAX_CACHED_IDEA_COUNT = 5000;
/** Each item that is searched for an author's quotation costs a read. */
const MAX_QUOTED_ITEM_COUNT = 3;

interface GuideSources {
  catalog: Pick<CatalogRepository, 'loadIndex' | 'getItem'>;
  indexes: Pick<IndexRepository, 'loadGuideIndex'>;
  readEntitlements(uid: string): Promise<Entitlements>;
}

interface ItemGuide {
  citations: IdeaCitation[];
  /** The key ideas among `citations` that satisfy `canRepresentAuthor`. */
  authorCitations: IdeaCitation[];
}

export function createGuideRoutes({ catalog, indexes, readEntitlements }: GuideSources): Route[] {
  const guideCache = new LRUCache<string, ItemGuide, { item: TitleOrCourse }>({
    maxSize: MAX_CACHED_IDEA_COUNT,
    sizeCalculation: ({ citations }) => citations.length + 1,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _staleGuide, { context: { item } }) {
      const index = new TitleIndex(await indexes.loadGuideIndex(item), item.topics);
      const citations = listIdeaCitations(item, index);
      const authorCitations = citations.filter(
        (citation) => citation.idea.isKey && canRepresentAuthor(index, citation),
      );
      return { citations, authorCitations };
    },
  });

  async function loadGuide(item: TitleOrCourse): Promise<ItemGuide> {
    if (!item.guideHash) return { citations: [], authorCitations: [] };
    return guideCache.forceFetch(getIndexKey(item), { context: { item } });
  }

  async function findSampleQuotation(item: TitleOrCourse): Promise<IdeaCitation | undefined> {
    const { citations, authorCitations } = await loadGuide(item);
    return selectSampleIdeas(item, citations)
      .citations.filter((citation) => authorCitations.includes(citation))
      .sort((left, right) => left.snippet.length - right.snippet.length)[0];
  }

  return [
    createRoute(listIdeasEndpoint, async ({ member, params }) => {
      const [item, entitlements] = await Promise.all([catalog.getItem(params.itemId), readEntitlements(member.uid)]);
      const { citations } = await loadGuide(item);
      return canQuoteItem(entitlements, item) ? { citations, lockedKeyIdeas: [] } : selectSampleIdeas(item, citations);
    }),

    createRoute(listSampleIdeasEndpoint, async ({ params }) => {
      const item = await catalog.getItem(params.itemId);
      return selectSampleIdeas(item, (await loadGuide(item)).citations);
    }),

    createRoute(getAuthorQuotationEndpoint, async ({ params }) => {
      const entries = (await catalog.loadIndex()).listEntriesByAuthors([params.authorId]);
      // A passage of a co-authored item cannot be attributed to one author.
      for (const entry of entries.filter(({ authors }) => authors.length === 1).slice(0, MAX_QUOTED_ITEM_COUNT)) {
        const citation = await findSampleQuotation(await catalog.getItem(entry.id));
        if (citation) return { quotation: { snippet: citation.snippet, item: entry } };
      }
      return { quotation: null };
    }),
  ];
}
