import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from './readonly-store';
import type { StorageNamespace } from './storage-namespace';

export interface PersistedCollection<Value> {
  store: ReadonlyStore<ReadonlyMap<string, Value>>;
  /** Updates the store at once, and resolves to whether the values were written. */
  setValues(valueById: Record<string, Value>): Promise<boolean>;
  deleteValue(id: string): Promise<boolean>;
}

/** Loads a map that is stored as one key per entry, so that no stored value grows with the entry count. */
export async function loadPersistedCollection<Value>(
  storage: StorageNamespace,
  name: string,
  schema: z.ZodType<Value>,
): Promise<PersistedCollection<Value>> {
  const storedEntries = [...(await storage.readValues(`${name}/`, schema))];
  const validEntries = storedEntries.filter((entry): entry is [string, Value] => entry[1] !== undefined);
  const store = createStore<ReadonlyMap<string, Value>>(() => new Map(validEntries));

  return {
    store,

    async setValues(valueById) {
      const entries = Object.entries(valueById);
      if (entries.length === 0) return true;
      store.setState(new Map([...store.getState(), ...entries]), true);
      return storage.writeValues(Object.fromEntries(entries.map(([id, value]) => [`${name}/${id}`, value])));
    },

    deleteValue(id) {
      store.setState(new Map([...store.getState()].filter(([entryId]) => entryId !== id)), true);
      return storage.deleteValue(`${name}/${id}`);
    },
  };
}
