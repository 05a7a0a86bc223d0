import { hash } from 'node:crypto';

import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { ApiError } from '@/domain/api/api-error';
import { type Author, authorSchema, type TitleOrCourse, titleOrCourseSchema } from '@/domain/catalog/catalog';

import { type CatalogEntry, catalogEntrySchema, CatalogIndex } from './catalog-index';
import type { ItemOutline } from './outline';
import { writeOutlines } from './outline-storage';

/** An entry is about 600 bytes and a document holds 1 MiB, so 64 shards hold about 100,000 items. */
const SHARD_COUNT = 64;

/** Holds the `revision` of the newest change. */
const STATE_PATH = 'catalog/state';

const COLLECTION_BY_KIND = { title: 'titles', course: 'courses' } as const;

/** Entries are JSON strings: Firestore decodes one string much faster than a nested map. */
const shardSchema = z.object({ revision: z.int(), entryJsonById: z.record(z.string(), z.string()) });

function getShardId(itemId: string): string {
  return String(hash('sha256', itemId, 'buffer').readUInt8() % SHARD_COUNT);
}

/**
 * Stores authors, titles and courses. Each item's list entry is also kept in `catalogShards`, so an instance loads
 * the whole catalog in at most `SHARD_COUNT` reads and afterwards checks it for changes in one.
 */
export class CatalogRepository {
  private index = new CatalogIndex([]);

  constructor(private readonly firestore: Firestore) {}

  async loadIndex(): Promise<CatalogIndex> {
    const revision: number = (await this.firestore.doc(STATE_PATH).get()).get('revision') ?? 0;
    if (revision <= this.index.revision) return this.index;

    const snapshot = await this.firestore.collection('catalogShards').where('revision', '>', this.index.revision).get();
    // A concurrent call may have applied newer shards while this query ran.
    const shards = snapshot.docs
      .map((document) => shardSchema.parse(document.data()))
      .filter((shard) => shard.revision > this.index.revision);

    // A revision that changed only the storefront has no shard.
    const newestRevision = Math.max(revision, ...shards.map((shard) => shard.revision));
    if (newestRevision > this.index.revision) {
      const entryJsons = shards.flatMap((shard) => Object.values(shard.entryJsonById));
      const entries = entryJsons.map((json): CatalogEntry => JSON.parse(json));
      this.index = this.index.mergeEntries(entries, newestRevision);
    }
    return this.index;
  }

  /** Returns null when no item of that kind has the ID. */
  async findItem<Kind extends TitleOrCourse['kind']>(
    kind: Kind,
    itemId: string,
  ): Promise<Extract<TitleOrCourse, { kind: Kind }> | null> {
    const snapshot = await this.getItemDocument(kind, itemId).get();
    return snapshot.exists
      ? (titleOrCourseSchema.parse(snapshot.data()) as Extract<TitleOrCourse, { kind: Kind }>)
      : null;
  }

  /** Throws a 404 when neither a title nor a course has the ID. */
  async getItem(itemId: string): Promise<TitleOrCourse> {
    const item = (await this.findItem('title', itemId)) ?? (await this.findItem('course', itemId));
    if (!item) throw new ApiError(404, 'not_found', `no title or course has itemId "${itemId}"`);
    return item;
  }

  async findTitleIdsByWordCount(wordCount: number): Promise<string[]> {
    const query = this.firestore.collection(COLLECTION_BY_KIND.title).where('ebook.wordCount', '==', wordCount);
    return (await query.select().get()).docs.map((document) => document.id);
  }

  /**
   * Writes the items and their list entries in one transaction, so members see all of a change or none of it. `outlines`
   * must hold the outline of each item whose synopsis, sections or guide changed.
   */
  async saveItems(items: readonly TitleOrCourse[], outlines: readonly ItemOutline[] = []): Promise<void> {
    await this.commitRevision((transaction, revision) => {
      writeOutlines(this.firestore, transaction, outlines, revision);
      for (const item of items) {
        const entryJsonById = { [item.id]: JSON.stringify(catalogEntrySchema.parse(item)) };
        const shardDocument = this.firestore.collection('catalogShards').doc(getShardId(item.id));
        transaction.set(shardDocument, { revision, entryJsonById }, { merge: true });
        transaction.set(this.getItemDocument(item.kind, item.id), item);
      }
    });
  }

  /** Runs `writeChanges` in a transaction that increments the revision, which makes every instance load a new index. */
  async commitRevision(writeChanges: (transaction: Transaction, revision: number) => void): Promise<void> {
    const stateDocument = this.firestore.doc(STATE_PATH);
    await this.firestore.runTransaction(async (transaction) => {
      const revision: number = ((await transaction.get(stateDocument)).get('revision') ?? 0) + 1;
      transaction.set(stateDocument, { revision });
      writeChanges(transaction, revision);
    });
  }

  /** Writes nothing when the catalog has changed since `revision`, because `outlines` may then be outdated. */
  async saveRebuiltOutlines(outlines: readonly ItemOutline[], revision: number): Promise<void> {
    await this.firestore.runTransaction(async (transaction) => {
      const state = await transaction.get(this.firestore.doc(STATE_PATH));
      if (state.get('revision') === revision) writeOutlines(this.firestore, transaction, outlines, revision);
    });
  }

  async findAuthor(authorId: string): Promise<Author | null> {
    const snapshot = await this.firestore.collection('authors').doc(authorId).get();
    return snapshot.exists ? authorSchema.parse(snapshot.data()) : null;
  }

  async saveAuthor(author: Author): Promise<void> {
    await this.firestore.collection('authors').doc(author.id).set(author);
  }

  private getItemDocument(kind: TitleOrCourse['kind'], itemId: string): DocumentReference {
    return this.firestore.collection(COLLECTION_BY_KIND[kind]).doc(itemId);
  }
}
