import { ApiError } from '@/domain/api/api-error';
import type { TitleOrCourse } from '@/domain/catalog/catalog';

import type { AdminContext } from './admin-context';

type Listing = Pick<TitleOrCourse, 'isDraft' | 'isListed' | 'publishedAt'>;

/** Members may own or have saved any item that has been listed, so it can neither become a draft nor be deleted. */
export function assertDraft({ id, isDraft }: Pick<TitleOrCourse, 'id' | 'isDraft'>): void {
  if (isDraft) return;
  const message = `itemId "${id}" has been released to members, so it can only be unlisted and is never a draft again`;
  throw new ApiError(409, 'already_released', message);
}

/** Listing a draft releases it, and dates it `nowMs`. Unlisting leaves a draft as it is. */
export function applyListing<Item extends Listing>(item: Item, isListed: boolean, nowMs: number): Item {
  return item.isDraft && isListed ? { ...item, isDraft: false, isListed, publishedAt: nowMs } : { ...item, isListed };
}

/** Resolves to the IDs of the items that changed. After an interruption, the same call changes the remaining ones. */
export async function setListing(
  { catalog, clock }: AdminContext,
  itemIds: readonly string[],
  isListed: boolean,
): Promise<string[]> {
  const index = await catalog.loadIndex();
  const entries = index.getEntries([...new Set(itemIds)]).filter((entry) => entry.isListed !== isListed);
  await catalog.updateItems(entries, (item) => applyListing(item, isListed, clock.getNowMs()));
  return entries.map(({ id }) => id);
}
