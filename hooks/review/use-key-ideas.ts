import { useQueries } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/contexts/ServicesContext';
import { type IdeaCitation, listIdeasEndpoint } from '@/domain/guide/guide-endpoints';
import { buildRevision } from '@/services/review/key-idea-cache';

import { useAccount } from '../account/use-account';
import { useItemSummaries } from '../catalog/use-item-summaries';
import { useCompletionTimes } from '../progress/use-completion-times';

export interface KeyIdeaStatus {
  /** True while the ideas of an item that the device does not hold are being fetched. */
  isLoading: boolean;
  /** Set only when an item's ideas are missing because of it. */
  error: Error | null;
  refetch(): void;
}

/** Returns the stored key ideas of finished items, the latest finished first, and fetches those that are outdated. */
export function useKeyIdeas(): KeyIdeaStatus & { citations: IdeaCitation[] } {
  const { keyIdeas, queryKeys } = useServices();
  const account = useAccount();
  const { completedAtByItemId, ...completion } = useCompletionTimes();
  const itemIds = Object.entries(completedAtByItemId)
    .sort(([, leftTime], [, rightTime]) => rightTime - leftTime)
    .map(([itemId]) => itemId);
  const { itemById, ...summaries } = useItemSummaries(itemIds);
  const storedByItemId = useStore(keyIdeas.store);
  const citations = useStore(
    keyIdeas.store,
    useShallow((stored) => itemIds.flatMap((itemId) => stored.get(itemId)?.citations ?? [])),
  );

  const outdatedItems = itemIds
    .flatMap((itemId) => itemById.get(itemId) ?? [])
    .map((item) => ({ itemId: item.id, revision: buildRevision(item, account) }))
    .filter(({ itemId, revision }) => storedByItemId.get(itemId)?.revision !== revision);
  const queries = useQueries({
    queries: outdatedItems.map(({ itemId, revision }) => ({
      queryKey: queryKeys.getEndpointKey(listIdeasEndpoint, { itemId, revision }),
      queryFn: () => keyIdeas.refreshKeyIdeas(itemId, revision),
      // A `revision` can recur, as when a lapsed plan is renewed, and its ideas must then be stored again.
      staleTime: 0,
    })),
  });

  const missingQueries = queries.filter((_query, index) => !storedByItemId.has(outdatedItems[index]?.itemId ?? ''));
  const statuses = [completion, summaries, ...missingQueries];
  return {
    citations,
    isLoading: statuses.some((status) => status.isLoading),
    error: statuses.find((status) => status.error)?.error ?? null,
    refetch: () => statuses.forEach((status) => void status.refetch()),
  };
}
