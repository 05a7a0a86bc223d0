import type { QueryKey } from '@tanstack/react-query';

import type { Endpoint } from '@/domain/api/endpoint';

/** The key of every query. A shorter key matches all queries that start with it. */
export interface QueryKeys {
  /** Matches every query of the session's member. */
  getMemberKey(): QueryKey;
  /** Without `input`, it matches every query on `endpoint`. */
  getEndpointKey(endpoint: Endpoint, input?: object): QueryKey;
  getItemKey(itemId: string | undefined): QueryKey;
  getItemSummariesKey(itemIds: readonly string[]): QueryKey;
  /** `itemId` is the title that is priced besides the plans. */
  getProductsKey(itemId: string | null): QueryKey;
  getFilesKey(fileKeys: readonly (string | null | undefined)[]): QueryKey;
}

/** Keys start with `uid`, except those of public endpoints, whose results outlive a change of account. */
export function createQueryKeys(uid: string | null): QueryKeys {
  return {
    getMemberKey: () => [uid],
    getEndpointKey: ({ access, path }, input) => [
      access === 'public' ? 'public' : uid,
      path,
      ...(input ? [input] : []),
    ],
    getItemKey: (itemId) => [uid, 'item', itemId],
    getItemSummariesKey: (itemIds) => [uid, 'itemSummaries', itemIds],
    getProductsKey: (itemId) => [uid, 'products', itemId],
    getFilesKey: (fileKeys) => [uid, 'files', ...fileKeys],
  };
}
