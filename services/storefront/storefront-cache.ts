import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { areJsonValuesEqual } from '@/domain/common/json';
import { type Storefront, storefrontSchema } from '@/domain/storefront/storefront';

import { loadPersistedStore } from '../storage/persisted-store';
import type { ReadonlyStore } from '../storage/readonly-store';
import type { StorageNamespace } from '../storage/storage-namespace';

const stateSchema = z.object({ storefront: storefrontSchema.nullable() });
type StorefrontState = z.infer<typeof stateSchema>;

/** Keeps the last fetched storefront on the device, for every account, so that Home shows at once and offline. */
export class StorefrontCache {
  readonly store: ReadonlyStore<StorefrontState>;

  constructor(private readonly state: StoreApi<StorefrontState>) {
    this.store = state;
  }

  saveStorefront(storefront: Storefront): void {
    if (!areJsonValuesEqual(storefront, this.state.getState().storefront)) this.state.setState({ storefront });
  }
}

export async function loadStorefrontCache(deviceStorage: StorageNamespace): Promise<StorefrontCache> {
  return new StorefrontCache(await loadPersistedStore(deviceStorage, 'storefront', stateSchema, { storefront: null }));
}
