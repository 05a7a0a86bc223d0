import { getEditableItemEndpoint, lookUpItemRowsEndpoint } from '@/domain/admin/item-endpoints';
import type { ItemStatus } from '@/domain/admin/item-status';

import type { ItemSummary } from './publication';
import type { AdminClient } from '../admin-client';

export async function findStoredStatus(client: AdminClient, itemId: string): Promise<ItemStatus | undefined> {
  const { rows } = await client.sendRequest(lookUpItemRowsEndpoint, { body: { itemIds: [itemId] } });
  return rows[0]?.status;
}

/** The server does not store a chapter's source file or confidence, or the doubts. */
export async function getStoredSummary(client: AdminClient, itemId: string): Promise<ItemSummary> {
  const { item, status } = await client.sendRequest(getEditableItemEndpoint, { params: { itemId } });
  const title = item.kind === 'title' ? item : undefined;
  return {
    status,
    hasCover: item.coverUrl !== null,
    ebookChapterNames: title?.ebook?.chapters.map(({ name }) => name) ?? [],
    audioChapters:
      title?.audioChapters.map(({ name, durationSec }) => ({
        name,
        durationSec,
        sourceFile: null,
        confidence: null,
      })) ?? [],
    doubts: [],
  };
}
