import { z } from 'zod';

import { isItemGoneError } from '@/domain/api/api-error';
import type { Entitlements } from '@/domain/billing/entitlements';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { type IdeaCitation, ideaCitationSchema, listIdeasEndpoint } from '@/domain/guide/guide-endpoints';

import type { ApiClient } from '../api/api-client';
import { loadPersistedCollection, type PersistedCollection } from '../storage/persisted-collection';
import type { ReadonlyStore } from '../storage/readonly-store';
import type { StorageNamespace } from '../storage/storage-namespace';

const keyIdeasSchema = z.object({ revision: z.string(), citations: z.array(ideaCitationSchema) });
type KeyIdeas = z.infer<typeof keyIdeasSchema>;

/** Changes whenever the server's ideas for `item` can: with its text, its guide, or the member's access to it. */
export function buildRevision(item: CatalogItem, entitlements: Entitlements | null): string {
  const { id, contentVersion, indexVersion, isListed, minTier } = item;
  const isPurchased = entitlements?.purchasedTitleIds.includes(id);
  return JSON.stringify([contentVersion, indexVersion, isListed, minTier, entitlements?.plan, isPurchased]);
}

/** Keeps the key ideas of finished items in the member's storage, so that the review works offline. They never sync. */
export class KeyIdeaCache {
  /** By item ID. */
  readonly store: ReadonlyStore<ReadonlyMap<string, KeyIdeas>>;

  constructor(
    private readonly collection: PersistedCollection<KeyIdeas>,
    private readonly api: ApiClient,
  ) {
    this.store = collection.store;
  }

  /** Replaces the stored ideas with those that the server now grants, so losing access removes the paid ones. */
  async refreshKeyIdeas(itemId: string, revision: string): Promise<KeyIdeas> {
    const citations = await this.fetchCitations(itemId);
    const keyIdeas = { revision, citations: citations.filter(({ idea }) => idea.isKey) };
    void this.collection.setValues({ [itemId]: keyIdeas });
    return keyIdeas;
  }

  deleteKeyIdeasExcept(retainedItemIds: readonly string[]): void {
    for (const itemId of this.store.getState().keys()) {
      if (!retainedItemIds.includes(itemId)) void this.collection.deleteValue(itemId);
    }
  }

  private async fetchCitations(itemId: string): Promise<IdeaCitation[]> {
    try {
      return (await this.api.sendRequest(listIdeasEndpoint, { params: { itemId } })).citations;
    } catch (error) {
      if (isItemGoneError(error)) return [];
      throw error;
    }
  }
}

export async function loadKeyIdeaCache(storage: StorageNamespace, api: ApiClient): Promise<KeyIdeaCache> {
  return new KeyIdeaCache(await loadPersistedCollection(storage, 'keyIdeas', keyIdeasSchema), api);
}
