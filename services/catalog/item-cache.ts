import { type CatalogItem, catalogItemSchema, type TitleOrCourse, titleOrCourseSchema } from '@/domain/catalog/catalog';
import { getItemEndpoint, lookUpItemsEndpoint, MAX_LOOKUP_ID_COUNT } from '@/domain/catalog/catalog-endpoints';

import type { ApiClient } from '../api/api-client';
import { loadPersistedCollection, type PersistedCollection } from '../storage/persisted-collection';
import type { ReadonlyStore } from '../storage/readonly-store';
import type { StorageNamespace } from '../storage/storage-namespace';

/** Keeps fetched titles and courses on the device, so that Home, Library and Pathway show at once and offline. */
export class ItemCache {
  readonly summaryStore: ReadonlyStore<ReadonlyMap<string, CatalogItem>>;
  readonly detailStore: ReadonlyStore<ReadonlyMap<string, TitleOrCourse>>;

  constructor(
    private readonly summaries: PersistedCollection<CatalogItem>,
    private readonly details: PersistedCollection<TitleOrCourse>,
    private readonly api: ApiClient,
  ) {
    this.summaryStore = summaries.store;
    this.detailStore = details.store;
  }

  async fetchDetail(itemId: string): Promise<TitleOrCourse> {
    const item = await this.api.sendRequest(getItemEndpoint, { params: { itemId } });
    void this.details.setValues({ [itemId]: item });
    this.storeSummaries([item]);
    return item;
  }

  async fetchSummaries(itemIds: readonly string[]): Promise<CatalogItem[]> {
    const items: CatalogItem[] = [];
    for (let offset = 0; offset < itemIds.length; offset += MAX_LOOKUP_ID_COUNT) {
      const body = { itemIds: itemIds.slice(offset, offset + MAX_LOOKUP_ID_COUNT) };
      items.push(...(await this.api.sendRequest(lookUpItemsEndpoint, { body })).items);
    }
    this.storeSummaries(items);
    return items;
  }

  storeSummaries(items: readonly CatalogItem[]): void {
    void this.summaries.setValues(Object.fromEntries(items.map((item) => [item.id, catalogItemSchema.parse(item)])));
  }

  /** Details are large, so only those that an offline launch needs outlive the launch that fetched them. */
  deleteDetailsExcept(retainedItemIds: readonly string[]): void {
    for (const itemId of this.details.store.getState().keys()) {
      if (!retainedItemIds.includes(itemId)) void this.details.deleteValue(itemId);
    }
  }
}

export async function loadItemCache(storage: StorageNamespace, api: ApiClient): Promise<ItemCache> {
  const [summaries, details] = await Promise.all([
    loadPersistedCollection(storage, 'itemSummaries', catalogItemSchema),
    loadPersistedCollection(storage, 'itemDetails', titleOrCourseSchema),
  ]);
  return new ItemCache(summaries, details, api);
}
