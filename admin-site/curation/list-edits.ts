const ENTRY_ID_LENGTH = 8;

/** A random ID that satisfies `slugSchema`, so that renaming an entry never changes it. */
export function createEntryId(): string {
  return crypto.randomUUID().slice(0, ENTRY_ID_LENGTH);
}

export function moveEntry<Entry>(entries: readonly Entry[], fromIndex: number, toIndex: number): Entry[] {
  return entries.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, ...entries.slice(fromIndex, fromIndex + 1));
}
