// foliate-js calls `Object.groupBy` and `Map.groupBy`, which need iOS 17.4.

function groupItems<Key, Item>(items: Iterable<Item>, getKey: (item: Item, index: number) => Key): Map<Key, Item[]> {
  const itemsByKey = new Map<Key, Item[]>();
  for (const [index, item] of [...items].entries()) {
    const key = getKey(item, index);
    itemsByKey.set(key, [...(itemsByKey.get(key) ?? []), item]);
  }
  return itemsByKey;
}

export function installGroupByPolyfill(): void {
  Map.groupBy ??= groupItems;
  Object.groupBy ??= (items, getKey) =>
    Object.assign(Object.create(null), Object.fromEntries(groupItems(items, getKey)));
}
