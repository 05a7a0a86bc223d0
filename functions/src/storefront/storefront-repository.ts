import { isDeepStrictEqual } from 'node:util';

import { Mutex } from 'async-mutex';
import type { Firestore } from 'firebase-admin/firestore';

import type { PublishOutcome } from '@/domain/admin/admin-endpoints';
import { listSections, type Section } from '@/domain/catalog/sections';
import type { Storefront } from '@/domain/storefront/storefront';
import type { PagesDefinition, StorefrontDefinition } from '@/domain/storefront/storefront-definition';

import {
  listStepDefinitions,
  resolveStorefront,
  type StoredStorefront,
  storedStorefrontSchema,
  type StorefrontCatalog,
} from './resolve-storefront';
import type { CatalogEntry, CatalogIndex } from '../catalog/catalog-index';
import type { CatalogRepository } from '../catalog/catalog-repository';

const STOREFRONT_PATH = 'storefront/current';
export const EMPTY_STOREFRONT: StoredStorefront = {
  definition: { shelves: [], situationPages: [] },
  referenceByStepId: {},
};

export interface LoadedStorefront {
  definition: StorefrontDefinition;
  storefront: Storefront;
}

/** Saving a storefront increments the catalog's revision, so the read that checks the catalog also checks the storefront. */
export class StorefrontRepository {
  private readonly mutex = new Mutex();
  /** The catalog replaces an entry object whenever its item changes. */
  private readonly sectionsByEntry = new WeakMap<CatalogEntry, Section[]>();
  private cache?: { index: CatalogIndex; loaded: LoadedStorefront };

  constructor(
    private readonly firestore: Firestore,
    private readonly catalog: Pick<CatalogRepository, 'getItem' | 'commitRevision'>,
  ) {}

  /** Reads nothing while `index` is the same object. */
  loadStorefront(index: CatalogIndex): Promise<LoadedStorefront> {
    return this.mutex.runExclusive(async () => {
      if (this.cache?.index !== index) {
        const stored = (await this.findStoredStorefront()) ?? EMPTY_STOREFRONT;
        const storefront = resolveStorefront(stored, await this.loadSections(stored.definition, index));
        this.cache = { index, loaded: { definition: stored.definition, storefront } };
      }
      return this.cache.loaded;
    });
  }

  async loadSections(definition: PagesDefinition, index: CatalogIndex): Promise<StorefrontCatalog> {
    const itemIds = new Set(listStepDefinitions(definition).map((step) => step.item));
    const sectionLists = await Promise.all(
      index.getEntries([...itemIds]).map(async (entry) => {
        const sections = this.sectionsByEntry.get(entry) ?? listSections(await this.catalog.getItem(entry.id));
        this.sectionsByEntry.set(entry, sections);
        return [entry.id, sections] as const;
      }),
    );
    return { index, sectionsByItemId: new Map(sectionLists) };
  }

  async findStoredStorefront(): Promise<StoredStorefront | null> {
    const snapshot = await this.firestore.doc(STOREFRONT_PATH).get();
    return snapshot.exists ? storedStorefrontSchema.parse(snapshot.data()) : null;
  }

  /** Reads and replaces the storefront in one transaction. */
  async updateStorefront(update: (stored: StoredStorefront) => StoredStorefront): Promise<void> {
    const document = this.firestore.doc(STOREFRONT_PATH);
    await this.catalog.commitRevision(async (transaction) => {
      const snapshot = await transaction.get(document);
      transaction.set(document, update(storedStorefrontSchema.parse(snapshot.data() ?? EMPTY_STOREFRONT)));
    });
  }

  async saveStorefront(stored: StoredStorefront): Promise<PublishOutcome> {
    const previous = await this.findStoredStorefront();
    if (isDeepStrictEqual(previous, stored)) return 'unchanged';

    await this.catalog.commitRevision((transaction) => transaction.set(this.firestore.doc(STOREFRONT_PATH), stored));
    return previous ? 'updated' : 'created';
  }
}
