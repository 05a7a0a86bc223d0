import { LRUCache } from 'lru-cache';

import { ApiError } from '@/domain/api/api-error';
import type { Entitlements } from '@/domain/billing/entitlements';
import { type IdeaCitation, listIdeasEndpoint, listSampleIdeasEndpoint } from '@/domain/guide/guide-endpoints';

import { listIdeaCitations, selectSampleIdeas } from './item-ideas';
import type { CatalogEntry } from '../catalog/catalog-index';
import type { CatalogRepository } from '../catalog/catalog-repository';
import { getIndexKey } from '../companion/indexing/index-storage';
import type { ItemText } from '../companion/indexing/item-text';
import { canQuoteItem } from '../companion/replies/reply-context';
import { createRoute, type Route } from '../http/route';

/** An idea takes about 2 KB of memory. */
const MAX_CACHED_IDEA_COUNT = 5000;

interface GuideSources {
  catalog: Pick<CatalogRepository, 'loadIndex'>;
  indexes: { loadGuideIndex(item: CatalogEntry): Promise<Pick<ItemText, 'chapters' | 'guide'>> };
  readEntitlements(uid: string): Promise<Entitlements>;
}

export function createGuideRoutes({ catalog, indexes, readEntitlements }: GuideSources): Route[] {
  const citationCache = new LRUCache<string, IdeaCitation[], CatalogEntry>({
    maxSize: MAX_CACHED_IDEA_COUNT,
    sizeCalculation: (citations) => citations.length + 1,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleCitations, { context: item }) =>
      listIdeaCitations(item, await indexes.loadGuideIndex(item)),
  });

  async function getEntry(itemId: string): Promise<CatalogEntry> {
    const [entry] = (await catalog.loadIndex()).getEntries([itemId]);
    if (!entry) throw new ApiError(404, 'not_found', `no title or course has itemId "${itemId}"`);
    return entry;
  }

  async function loadCitations(item: CatalogEntry): Promise<IdeaCitation[]> {
    // An item that was published without an `indexVersion` predates study guides.
    return item.indexVersion ? citationCache.forceFetch(getIndexKey(item), { context: item }) : [];
  }

  return [
    createRoute(listIdeasEndpoint, async ({ member, params }) => {
      const [item, entitlements] = await Promise.all([getEntry(params.itemId), readEntitlements(member.uid)]);
      const citations = await loadCitations(item);
      return canQuoteItem(entitlements, item) ? { citations, lockedKeyIdeas: [] } : selectSampleIdeas(item, citations);
    }),

    createRoute(listSampleIdeasEndpoint, async ({ params }) => {
      const item = await getEntry(params.itemId);
      return selectSampleIdeas(item, await loadCitations(item));
    }),
  ];
}
