import { Mutex } from 'async-mutex';

import type { TitleOrCourse } from '@/domain/catalog/catalog';

import type { CatalogEntry, CatalogIndex } from './catalog-index';
import type { CatalogRepository } from './catalog-repository';
import { createOutline, type ItemOutline } from './outline';
import { readOutlines } from './outline-storage';
import type { IndexRepository } from '../companion/indexing/index-repository';
import type { ServerDependencies } from '../dependencies';
import { logError } from '../log-error';

/** A request starts no further batch after this time, and later requests continue. */
const REBUILD_BUDGET_MS = 2000;
const REBUILD_BATCH_SIZE = 50;
const RETRY_DELAY_MS = 60_000;

export type OutlineMap = ReadonlyMap<string, ItemOutline>;

/** Holds the outline of every item, and rebuilds any that is missing from Firestore or has an older format. */
export class OutlineRepository {
  private readonly mutex = new Mutex();
  private readonly retryTimeByItemId = new Map<string, number>();
  private outlineByItemId: OutlineMap = new Map();
  private revision = 0;
  private loadedCatalog?: CatalogIndex;
  private missingEntries: CatalogEntry[] = [];

  constructor(
    private readonly dependencies: Pick<ServerDependencies, 'firestore' | 'clock'>,
    private readonly catalog: Pick<CatalogRepository, 'getItem' | 'saveRebuiltOutlines'>,
    private readonly indexes: Pick<IndexRepository, 'loadGuideIndex'>,
  ) {}

  async buildOutline(item: TitleOrCourse): Promise<ItemOutline> {
    return createOutline(item, item.guideHash ? (await this.indexes.loadGuideIndex(item)).guide : null);
  }

  /**
   * Reads nothing while `catalog` is the same object, and returns the same map while no outline changes. An item whose
   * outline is not rebuilt yet is absent.
   */
  loadOutlines(catalog: CatalogIndex): Promise<OutlineMap> {
    return this.mutex.runExclusive(async () => {
      if (catalog !== this.loadedCatalog) {
        const { outlines, revision } = await readOutlines(this.dependencies.firestore, this.revision);
        this.missingEntries = catalog.listAllEntries();
        this.addOutlines(outlines);
        this.revision = revision;
        this.loadedCatalog = catalog;
      }
      await this.rebuildMissingOutlines(catalog.revision);
      return this.outlineByItemId;
    });
  }

  private addOutlines(outlines: readonly ItemOutline[]): void {
    if (outlines.length > 0) {
      const entries = outlines.map((outline) => [outline.itemId, outline] as const);
      this.outlineByItemId = new Map([...this.outlineByItemId, ...entries]);
    }
    this.missingEntries = this.missingEntries.filter(({ id }) => !this.outlineByItemId.has(id));
  }

  private async rebuildMissingOutlines(catalogRevision: number): Promise<void> {
    const { clock } = this.dependencies;
    const startMs = clock.getNowMs();
    const entries = this.missingEntries.filter(({ id }) => (this.retryTimeByItemId.get(id) ?? 0) <= startMs);

    while (entries.length > 0 && clock.getNowMs() - startMs <= REBUILD_BUDGET_MS) {
      const batch = entries.splice(0, REBUILD_BATCH_SIZE);
      const outlines = (await Promise.all(batch.map(({ id }) => this.rebuildOutline(id)))).flat();
      this.addOutlines(outlines);
      // The outlines are in memory, so a failed write only leaves the rebuild to another instance.
      await this.catalog
        .saveRebuiltOutlines(outlines, catalogRevision)
        .catch((error: unknown) => logError('saving rebuilt outlines failed', error));
    }
  }

  private async rebuildOutline(itemId: string): Promise<ItemOutline[]> {
    try {
      return [await this.buildOutline(await this.catalog.getItem(itemId))];
    } catch (error) {
      logError(`rebuilding the outline of itemId "${itemId}" failed`, error);
      this.retryTimeByItemId.set(itemId, this.dependencies.clock.getNowMs() + RETRY_DELAY_MS);
      return [];
    }
  }
}
