import type { MoveOffset } from '../ui/MoveButtons';

const ENTRY_ID_LENGTH = 8;

/** A random ID that satisfies `slugSchema`, so that renaming an entry never changes it. */
export function createEntryId(): string {
  return crypto.randomUUID().slice(0, ENTRY_ID_LENGTH);
}

export function moveEntry<Entry>(entries: readonly Entry[], fromIndex: number, toIndex: number): Entry[] {
  return entries.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, ...entries.slice(fromIndex, fromIndex + 1));
}

/** Moves `entry` by one position. At either end of its list it moves into the adjacent list, if there is one. */
export function moveNestedEntry<Entry>(lists: Entry[][], entry: Entry, offset: MoveOffset): Entry[][] {
  const listIndex = lists.findIndex((list) => list.includes(entry));
  const list = lists[listIndex] ?? [];
  const index = list.indexOf(entry);
  if (list[index + offset]) return lists.with(listIndex, moveEntry(list, index, index + offset));

  const targetList = lists[listIndex + offset];
  if (!targetList) return lists;
  return lists
    .with(listIndex, list.toSpliced(index, 1))
    .with(listIndex + offset, offset === 1 ? [entry, ...targetList] : [...targetList, entry]);
}
