import type { StoreApi } from 'zustand/vanilla';

/** A store as its owner exposes it. Only the owner's methods change the state. */
export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;
