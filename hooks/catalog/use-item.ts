import { skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { ApiError } from '@/domain/api/api-error';
import type { TitleOrCourse } from '@/domain/catalog/catalog';

interface ItemResult<Item> {
  /** Undefined while loading and after an error. */
  item: Item | undefined;
  /** Set only when there is no item to show. */
  error: Error | null;
  refetch(): void;
}

/** Returns the last fetched version of a title or course at once, and refreshes it from the server. */
export function useLatestItem(itemId: string | undefined): ItemResult<TitleOrCourse> {
  const { itemCache, queryKeys } = useServices();
  const item = useStore(itemCache.detailStore, (details) => (itemId ? details.get(itemId) : undefined));
  const query = useQuery({
    queryKey: queryKeys.getItemKey(itemId),
    queryFn: itemId ? () => itemCache.fetchDetail(itemId) : skipToken,
    // Signing in changes the key. Keeping the item keeps the screen mounted, with the guest's pending action.
    placeholderData: (previousItem) => (previousItem?.id === itemId ? previousItem : undefined),
  });
  return { item: item ?? query.data, error: item ? null : query.error, refetch: () => void query.refetch() };
}

/** Selects the version of a title or course to open: the latest, unless the device has downloaded another one. */
export function selectOpenedVersion(
  latestItem: TitleOrCourse | undefined,
  downloadedItem: TitleOrCourse | undefined,
): TitleOrCourse | undefined {
  return !downloadedItem || downloadedItem.contentVersion === latestItem?.contentVersion ? latestItem : downloadedItem;
}

/** Returns the version of a title or course that `selectOpenedVersion` selects, unless another one is playing. */
export function useItem(itemId: string | undefined): ItemResult<TitleOrCourse> {
  const { downloads, openVersions } = useServices();
  const downloadedItem = useStore(downloads.store, () => downloads.getDownloadedItem(itemId ?? ''));
  const openTitle = useStore(openVersions.store, () => openVersions.getTitle(itemId ?? ''));
  const result = useLatestItem(itemId);
  const item = selectOpenedVersion(result.item, openTitle ?? downloadedItem);
  return item === result.item ? result : { ...result, item, error: null };
}

/** As `useItem`, for a screen that shows one kind. A link to the other kind gives a not-found error. */
export function useItemOfKind<Kind extends TitleOrCourse['kind']>(
  kind: Kind,
  itemId: string,
): ItemResult<Extract<TitleOrCourse, { kind: Kind }>> {
  const result = useItem(itemId);
  if (result.item && result.item.kind !== kind) {
    return { ...result, item: undefined, error: new ApiError(404, 'not_found', `itemId "${itemId}" is not a ${kind}`) };
  }
  return result as ItemResult<Extract<TitleOrCourse, { kind: Kind }>>;
}
