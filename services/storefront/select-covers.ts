import type { CatalogItem } from '@/domain/catalog/catalog';
import type { SituationPage } from '@/domain/storefront/storefront';

/** Returns each item of `page` once, in the order of its first step. */
export function listPageItems({ steps }: SituationPage): CatalogItem[] {
  return [...new Map(steps.map(({ item }) => [item.id, item])).values()];
}

/**
 * Selects up to `coverCount` covers for each list of `itemLists`. The first is always the list's first item. The others
 * are not in `shownItems`, not the first of any list and not selected for an earlier list.
 */
export function selectCovers(
  itemLists: readonly (readonly CatalogItem[])[],
  coverCount: number,
  shownItems: readonly CatalogItem[],
): CatalogItem[][] {
  const shownIds = new Set([...shownItems, ...itemLists.flatMap((items) => items.slice(0, 1))].map(({ id }) => id));
  return itemLists.map((items) => {
    const otherItems = items.slice(1).filter(({ id }) => !shownIds.has(id));
    const covers = [...items.slice(0, 1), ...otherItems].slice(0, coverCount);
    for (const { id } of covers) shownIds.add(id);
    return covers;
  });
}
