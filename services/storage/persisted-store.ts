import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StorageNamespace } from './storage-namespace';

/** Loads a store that is written back, as one value, on every change. For state of bounded size. */
export async function loadPersistedStore<State extends object>(
  storage: StorageNamespace,
  name: string,
  schema: z.ZodType<State>,
  initialState: NoInfer<State>,
): Promise<StoreApi<State>> {
  const storedState = await storage.readValue(name, schema);
  const store = createStore<State>(() => storedState ?? initialState);
  store.subscribe((state) => void storage.writeValues({ [name]: state }));
  return store;
}
