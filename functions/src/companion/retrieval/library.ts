import { Mutex } from 'async-mutex';
import { Timestamp } from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import { ApiError } from '@/domain/api/api-error';

import { rankTitles, type RankedTitle } from './rank-titles';
import { TitleIndex } from './title-index';
import type { CatalogEntry } from '../../catalog/catalog-index';
import { getIndexKey, getSketchCollection } from '../indexing/index-storage';
import type { IndexDependencies } from '../indexing/index-title';
import type { TitleSketch } from '../indexing/term-sketch';

/** A sentence takes about 1.5 KB of memory with its share of the index. */
const MAX_CACHED_SENTENCE_COUNT = 300_000;

const sketchDocumentSchema = z.object({
  sketch: z.custom<Uint8Array>(ArrayBuffer.isView),
  termCount: z.int(),
  updatedAt: z.custom<Timestamp>((value) => value instanceof Timestamp),
});

/** Reads the published indexes. An instance holds every title's sketch, and the text of recently used titles only. */
export class Library {
  private readonly sketchByTitleId = new Map<string, TitleSketch>();
  private readonly sketchMutex = new Mutex();
  private sketchesUpdatedAt = Timestamp.fromMillis(0);
  private readonly indexCache = new LRUCache<string, TitleIndex, CatalogEntry>({
    maxSize: MAX_CACHED_SENTENCE_COUNT,
    sizeCalculation: (index) => index.sentences.length + 1,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleIndex, { context: title }) => this.readIndex(title),
  });

  constructor(private readonly dependencies: IndexDependencies) {}

  /** Concurrent first requests wait for one read of the sketches instead of each making their own. */
  refreshSketches(): Promise<void> {
    return this.sketchMutex.runExclusive(() => this.readChangedSketches());
  }

  loadIndex(title: CatalogEntry): Promise<TitleIndex> {
    return this.indexCache.forceFetch([getIndexKey(title), ...title.topics].join(), { context: title });
  }

  /** Orders `titles` by how likely each is to answer `question`, without loading any of them. */
  rankTitles(titles: readonly CatalogEntry[], question: string): RankedTitle[] {
    return rankTitles(titles, this.sketchByTitleId, question);
  }

  private async readIndex(title: CatalogEntry): Promise<TitleIndex> {
    const indexKey = getIndexKey(title);
    const content = await this.dependencies.objectStore.readObject(indexKey);
    if (!content) {
      throw new ApiError(503, 'index_missing', `indexKey "${indexKey}" does not exist; republish the title`);
    }
    return new TitleIndex(JSON.parse(new TextDecoder().decode(content)), title.topics);
  }

  private async readChangedSketches(): Promise<void> {
    const sketches = getSketchCollection(this.dependencies.firestore);
    const snapshot = await sketches.orderBy('updatedAt').startAfter(this.sketchesUpdatedAt).get();
    for (const document of snapshot.docs) {
      const { updatedAt, ...titleSketch } = sketchDocumentSchema.parse(document.data());
      this.sketchByTitleId.set(document.id, titleSketch);
      this.sketchesUpdatedAt = updatedAt;
    }
  }
}
