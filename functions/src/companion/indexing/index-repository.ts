import { Mutex } from 'async-mutex';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { buildIndex, type StoredIndex } from './build-index';
import { getGuideIndexKey, getIndexKey, getSketchCollection, type IndexedItem } from './index-storage';
import { createItemText, extractGuideText, type ItemText } from './item-text';
import { readPublishedGuide, readPublishedText } from './published-text';
import { createTitleSketch, type TitleSketch } from './term-sketch';
import type { CatalogEntry } from '../../catalog/catalog-index';
import type { CatalogRepository } from '../../catalog/catalog-repository';
import type { ServerDependencies } from '../../dependencies';
import { logError } from '../../log-error';

/** A request starts no further rebuild of a sketch after this time, and later requests continue. */
const REBUILD_BUDGET_MS = 1000;
const RETRY_DELAY_MS = 10 * 60_000;

export type IndexDependencies = Pick<ServerDependencies, 'firestore' | 'objectStore' | 'clock'>;

const sketchDocumentSchema = z.object({
  indexKey: z.string(),
  sketch: z.custom<Uint8Array>(ArrayBuffer.isView),
  termCount: z.int(),
  updatedAt: z.custom<Timestamp>((value) => value instanceof Timestamp),
});

/** A title without an ebook can have a transcript only if it was published with an `indexVersion`. */
function mayHaveText({ kind, hasEbook, indexVersion }: CatalogEntry): boolean {
  return kind === 'course' || hasEbook || indexVersion !== undefined;
}

/** One curly quote would make V8 decode the whole file as UTF-16, so escaping to ASCII loads it 40% faster. */
function serializeIndex(index: StoredIndex): string {
  const escapeCodeUnit = (codeUnit: string): string => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return JSON.stringify(index).replace(/[\u0080-\uffff]/g, escapeCodeUnit);
}

/** Stores each item's index and sketch. Both derive from the published files, so it rebuilds any that is outdated. */
export class IndexRepository {
  private readonly sketchByItemId = new Map<string, TitleSketch & { indexKey: string }>();
  private readonly retryTimeByIndexKey = new Map<string, number>();
  private readonly sketchMutex = new Mutex();
  /** Parsing one EPUB can take hundreds of megabytes, so an instance rebuilds one index at a time. */
  private readonly rebuildMutex = new Mutex();
  private sketchesUpdatedAt = Timestamp.fromMillis(0);

  constructor(
    private readonly dependencies: IndexDependencies,
    private readonly catalog: Pick<CatalogRepository, 'getItem'>,
  ) {}

  /** Must run before `item` is saved, so that no member waits for its index. */
  async saveIndex(item: IndexedItem, text: ItemText): Promise<StoredIndex> {
    const index = buildIndex(text);
    await Promise.all([this.writeIndex(getIndexKey(item), index), this.saveGuideIndex(item, text)]);
    await this.saveSketch(item, index);
    return index;
  }

  /** Does not cache the result. */
  async loadIndex(item: IndexedItem): Promise<StoredIndex> {
    return (
      (await this.readIndex(getIndexKey(item))) ?? this.rebuildMutex.runExclusive(() => this.rebuildIndex(item.id))
    );
  }

  /** Loads the guide with only the paragraphs that it quotes, so its size does not depend on the book's. */
  async loadGuideIndex(item: IndexedItem): Promise<StoredIndex> {
    return (await this.readIndex(getGuideIndexKey(item))) ?? this.saveGuideIndex(item, await this.loadIndex(item));
  }

  /**
   * Reads nothing while each of `entries` has a current sketch in memory. A sketch of an older format stays in use until
   * it is rebuilt. Concurrent calls share one read.
   */
  loadSketches(entries: readonly CatalogEntry[]): Promise<ReadonlyMap<string, TitleSketch>> {
    return this.sketchMutex.runExclusive(async () => {
      const items = entries.filter((entry) => mayHaveText(entry) && !this.hasCurrentSketch(entry));
      if (items.length > 0) {
        await this.readChangedSketches();
        await this.rebuildOutdatedSketches(items);
      }
      return this.sketchByItemId;
    });
  }

  private async readIndex(key: string): Promise<StoredIndex | null> {
    const content = await this.dependencies.objectStore.readObject(key);
    return content && JSON.parse(new TextDecoder().decode(content));
  }

  private writeIndex(key: string, index: StoredIndex): Promise<void> {
    return this.dependencies.objectStore.writeObject(key, serializeIndex(index), 'application/json');
  }

  private async saveGuideIndex(item: IndexedItem, text: ItemText): Promise<StoredIndex> {
    const index = buildIndex(extractGuideText(text));
    await this.writeIndex(getGuideIndexKey(item), index);
    return index;
  }

  private async rebuildIndex(itemId: string): Promise<StoredIndex> {
    const { objectStore } = this.dependencies;
    const item = await this.catalog.getItem(itemId);
    // Another request may have rebuilt it while this one waited for `rebuildMutex`.
    const index = await this.readIndex(getIndexKey(item));
    if (index) return index;

    const [text, guide] = await Promise.all([
      readPublishedText(objectStore, item),
      readPublishedGuide(objectStore, item),
    ]);
    return this.saveIndex(item, createItemText(text, guide));
  }

  private async saveSketch(item: IndexedItem, index: StoredIndex): Promise<void> {
    const sketch = { indexKey: getIndexKey(item), ...createTitleSketch(index) };
    const document = getSketchCollection(this.dependencies.firestore).doc(item.id);
    await document.set({ ...sketch, updatedAt: FieldValue.serverTimestamp() });
    this.sketchByItemId.set(item.id, sketch);
  }

  private async readChangedSketches(): Promise<void> {
    const sketches = getSketchCollection(this.dependencies.firestore);
    const snapshot = await sketches.orderBy('updatedAt').startAfter(this.sketchesUpdatedAt).get();
    for (const document of snapshot.docs) {
      const { updatedAt, ...sketch } = sketchDocumentSchema.parse(document.data());
      this.sketchByItemId.set(document.id, sketch);
      this.sketchesUpdatedAt = updatedAt;
    }
  }

  private hasCurrentSketch(item: IndexedItem): boolean {
    return this.sketchByItemId.get(item.id)?.indexKey === getIndexKey(item);
  }

  private async rebuildOutdatedSketches(items: readonly IndexedItem[]): Promise<void> {
    const { clock } = this.dependencies;
    const startMs = clock.getNowMs();
    const outdatedItems = items
      .filter((item) => !this.hasCurrentSketch(item))
      .filter((item) => (this.retryTimeByIndexKey.get(getIndexKey(item)) ?? 0) <= startMs)
      // An item without any sketch cannot be ranked, so it comes first.
      .sort((left, right) => Number(this.sketchByItemId.has(left.id)) - Number(this.sketchByItemId.has(right.id)));

    for (const item of outdatedItems) {
      if (clock.getNowMs() - startMs > REBUILD_BUDGET_MS) return;
      try {
        const index = await this.loadIndex(item);
        if (!this.hasCurrentSketch(item)) await this.saveSketch(item, index);
      } catch (error) {
        logError(`rebuilding the index of itemId "${item.id}" failed`, error);
        this.retryTimeByIndexKey.set(getIndexKey(item), startMs + RETRY_DELAY_MS);
      }
    }
  }
}
