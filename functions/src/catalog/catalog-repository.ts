import { hash } from 'node:crypto';

import {
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';

import { ApiError } from '@/domain/api/api-error';
import {
  type Author,
  catalogItemSchema,
  type TitleOrCourse,
  titleOrCourseSchema,
  titleSchema,
} from '@/domain/catalog/catalog';

import { assertDocumentIsOneOf } from './assert-document';
import { createMissingAuthors, deleteEmptyAuthors, getAuthorDocument, parseAuthor } from './author-storage';
import { type CatalogEntry, catalogEntrySchema, CatalogIndex } from './catalog-index';
import { addListFields, deriveListFields, type StoredEntry } from './list-fields';
import type { ItemOutline } from './outline';
import { deleteOutline, writeOutlines } from './outline-storage';
import { logError } from '../log-error';

/** An entry is about 600 bytes and a document holds 1 MiB, so 64 shards hold about 100,000 items. */
const SHARD_COUNT = 64;

/** Holds the `revision` of the newest change. */
const STATE_PATH = 'catalog/state';

/** The number of items in one transaction of `updateItems`, to stay far below its limit of 10 MiB. */
const UPDATE_BATCH_SIZE = 50;

const COLLECTION_BY_KIND = { title: 'titles', course: 'courses' } as const;

/** Entries are JSON strings: Firestore decodes one string much faster than a nested map. */
const shardSchema = z.object({ revision: z.int(), entryJsonById: z.record(z.string(), z.string()) });

const itemTopicsSchema = titleSchema
  .pick({ id: true, topics: true, hiddenTopics: true })
  .extend({ kind: catalogItemSchema.shape.kind });

/** A repository for members behaves as if no draft, and no author of only drafts, were stored. */
export type CatalogAudience = 'members' | 'editors';

type ItemReference = Pick<TitleOrCourse, 'kind' | 'id'>;

function parseItem(snapshot: DocumentSnapshot): TitleOrCourse {
  return deriveListFields(titleOrCourseSchema.parse(snapshot.data()));
}

function collectAuthorIds(entries: readonly CatalogEntry[]): Set<string> {
  return new Set(entries.flatMap(({ authors }) => authors.map(({ id }) => id)));
}

function getShardId(itemId: string): string {
  return String(hash('sha256', itemId, 'buffer').readUInt8() % SHARD_COUNT);
}

/**
 * Stores authors, titles and courses. Each item's list entry is also kept in `catalogShards`, so an instance loads
 * the whole catalog in at most `SHARD_COUNT` reads and afterwards checks it for changes in one.
 */
export class CatalogRepository {
  private index = new CatalogIndex([]);
  /** Includes drafts. */
  private readonly entriesByShardId = new Map<string, CatalogEntry[]>();
  private hiddenAuthorIds: ReadonlySet<string> = new Set();
  /** The ebooks whose stored entry has no `readingSec`, because an earlier release wrote it. */
  private readonly outdatedTitleIds = new Set<string>();
  private isUpgrading = false;

  constructor(
    private readonly firestore: Firestore,
    private readonly audience: CatalogAudience = 'members',
  ) {}

  /** While any entry is outdated, a call first rewrites one batch of them. */
  async loadIndex(): Promise<CatalogIndex> {
    const index = await this.readIndex();
    if (this.outdatedTitleIds.size === 0 || this.isUpgrading) return index;
    await this.upgradeEntries();
    return this.readIndex();
  }

  /** Returns null when no item of that kind has the ID. */
  async findItem<Kind extends TitleOrCourse['kind']>(
    kind: Kind,
    itemId: string,
  ): Promise<Extract<TitleOrCourse, { kind: Kind }> | null> {
    const snapshot = await this.getItemDocument(kind, itemId).get();
    const item = snapshot.exists ? (parseItem(snapshot) as Extract<TitleOrCourse, { kind: Kind }>) : null;
    return item && this.isVisible(item) ? item : null;
  }

  async findAnyItem(itemId: string): Promise<TitleOrCourse | null> {
    return (await this.findItem('title', itemId)) ?? this.findItem('course', itemId);
  }

  /** Throws a 404 when neither a title nor a course has the ID. */
  async getItem(itemId: string): Promise<TitleOrCourse> {
    const item = await this.findAnyItem(itemId);
    if (!item) throw new ApiError(404, 'not_found', `no title or course has itemId "${itemId}"`);
    return item;
  }

  async findTitleIdsByWordCount(wordCount: number): Promise<string[]> {
    const query = this.firestore.collection(COLLECTION_BY_KIND.title).where('ebook.wordCount', '==', wordCount);
    return (await query.select().get()).docs.map((document) => document.id);
  }

  /** Costs one read for each title and course. */
  async listItemTopics(): Promise<z.infer<typeof itemTopicsSchema>[]> {
    const fieldNames = Object.keys(itemTopicsSchema.shape);
    const snapshots = await Promise.all(
      Object.values(COLLECTION_BY_KIND).map((name) =>
        this.firestore
          .collection(name)
          .select(...fieldNames)
          .get(),
      ),
    );
    return snapshots.flatMap(({ docs }) => docs.map((document) => itemTopicsSchema.parse(document.data())));
  }

  /**
   * Writes the items and their list entries in one transaction, so members see all of a change or none of it. `outlines`
   * must hold the outline of each item whose synopsis, sections or guide changed.
   */
  async saveItems(items: readonly TitleOrCourse[], outlines: readonly ItemOutline[] = []): Promise<void> {
    await this.commitRevision((transaction, revision) => {
      writeOutlines(this.firestore, transaction, outlines, revision);
      this.writeItems(transaction, items, revision);
    });
  }

  /**
   * As `saveItems`, and creates the authors of `item` that are not stored. Throws a 409 when the stored document is
   * neither `storedItem` nor already `item`.
   */
  async replaceItem(storedItem: TitleOrCourse | null, item: TitleOrCourse, outline: ItemOutline): Promise<void> {
    await this.commitRevision(async (transaction, revision) => {
      assertDocumentIsOneOf(await transaction.get(this.getItemDocument(item.kind, item.id)), parseItem, [
        storedItem,
        item,
      ]);
      await createMissingAuthors(this.firestore, transaction, item.authors);
      writeOutlines(this.firestore, transaction, [outline], revision);
      this.writeItems(transaction, [item], revision);
    });
  }

  /**
   * Also deletes each author who has no other item, biography or portrait, because members could otherwise fetch that
   * name. Throws a 409 when the stored document is no longer `item`.
   */
  async deleteItem(item: TitleOrCourse): Promise<void> {
    await this.commitRevision(async (transaction, revision) => {
      assertDocumentIsOneOf(await transaction.get(this.getItemDocument(item.kind, item.id)), parseItem, [item, null]);
      // `transaction` has read the revision, which every change writes, so this index is still current at its commit.
      const otherEntries = (await this.readIndex()).listAllEntries().filter(({ id }) => id !== item.id);
      const otherAuthorIds = collectAuthorIds(otherEntries);
      const unusedAuthorIds = item.authorIds.filter((id) => !otherAuthorIds.has(id));
      await deleteEmptyAuthors(this.firestore, transaction, unusedAuthorIds);
      deleteOutline(this.firestore, transaction, item.id);
      this.writeEntry(transaction, item.id, FieldValue.delete(), revision);
      transaction.delete(this.getItemDocument(item.kind, item.id));
    });
  }

  /**
   * Applies `update` to the stored items and rewrites their list entries, in one transaction for each
   * `UPDATE_BATCH_SIZE` of them. Outlines stay as they are.
   */
  async updateItems(references: readonly ItemReference[], update = (item: TitleOrCourse) => item): Promise<void> {
    const documents = references.map(({ kind, id }) => this.getItemDocument(kind, id));
    for (let offset = 0; offset < documents.length; offset += UPDATE_BATCH_SIZE) {
      await this.commitRevision(async (transaction, revision) => {
        const snapshots = await transaction.getAll(...documents.slice(offset, offset + UPDATE_BATCH_SIZE));
        const items = snapshots.filter(({ exists }) => exists).map(parseItem);
        this.writeItems(transaction, items.map(update), revision);
      });
    }
  }

  /** Runs `writeChanges` in a transaction that increments the revision, which makes every instance load a new index. */
  async commitRevision(writeChanges: (transaction: Transaction, revision: number) => unknown): Promise<void> {
    const stateDocument = this.firestore.doc(STATE_PATH);
    await this.firestore.runTransaction(async (transaction) => {
      const revision: number = ((await transaction.get(stateDocument)).get('revision') ?? 0) + 1;
      await writeChanges(transaction, revision);
      transaction.set(stateDocument, { revision });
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
    const [snapshot] = await Promise.all([getAuthorDocument(this.firestore, authorId).get(), this.readIndex()]);
    return snapshot.exists && !this.hiddenAuthorIds.has(authorId) ? parseAuthor(snapshot) : null;
  }

  /** Throws a 409 when the stored document is neither `storedAuthor` nor already `author`. */
  async replaceAuthor(storedAuthor: Author | null, author: Author): Promise<void> {
    const document = getAuthorDocument(this.firestore, author.id);
    await this.firestore.runTransaction(async (transaction) => {
      assertDocumentIsOneOf(await transaction.get(document), parseAuthor, [storedAuthor, author]);
      transaction.set(document, author);
    });
  }

  private isVisible({ isDraft }: Pick<CatalogEntry, 'isDraft'>): boolean {
    return !isDraft || this.audience === 'editors';
  }

  private async readIndex(): Promise<CatalogIndex> {
    const revision: number = (await this.firestore.doc(STATE_PATH).get()).get('revision') ?? 0;
    if (revision <= this.index.revision) return this.index;

    const snapshot = await this.firestore.collection('catalogShards').where('revision', '>', this.index.revision).get();
    // A concurrent call may have applied newer shards while this query ran.
    const shards = snapshot.docs
      .map((document) => ({ id: document.id, ...shardSchema.parse(document.data()) }))
      .filter((shard) => shard.revision > this.index.revision);

    // A revision that changed only the storefront has no shard.
    const newestRevision = Math.max(revision, ...shards.map((shard) => shard.revision));
    if (newestRevision > this.index.revision) {
      for (const { id, entryJsonById } of shards) this.applyShard(id, Object.values(entryJsonById));
      const entries = [...this.entriesByShardId.values()].flat();
      const visibleEntries = entries.filter((entry) => this.isVisible(entry));
      const visibleAuthorIds = collectAuthorIds(visibleEntries);
      this.hiddenAuthorIds = new Set([...collectAuthorIds(entries)].filter((id) => !visibleAuthorIds.has(id)));
      this.index = new CatalogIndex(visibleEntries, newestRevision);
    }
    return this.index;
  }

  private applyShard(shardId: string, entryJsons: readonly string[]): void {
    const entries = entryJsons.map((json): StoredEntry => JSON.parse(json));
    for (const { id, hasEbook, readingSec } of entries) {
      if (hasEbook && readingSec === undefined) this.outdatedTitleIds.add(id);
      else this.outdatedTitleIds.delete(id);
    }
    this.entriesByShardId.set(shardId, entries.map(addListFields));
  }

  /** A batch leaves `outdatedTitleIds` before it is tried, so a failure is not repeated on every request. */
  private async upgradeEntries(): Promise<void> {
    const titleIds = [...this.outdatedTitleIds].slice(0, UPDATE_BATCH_SIZE);
    for (const titleId of titleIds) this.outdatedTitleIds.delete(titleId);
    const references = titleIds.map((id): ItemReference => ({ kind: 'title', id }));
    this.isUpgrading = true;
    await this.updateItems(references).catch((error: unknown) => logError('upgrading list entries failed', error));
    this.isUpgrading = false;
  }

  private writeItems(transaction: Transaction, items: readonly TitleOrCourse[], revision: number): void {
    for (const item of items.map(deriveListFields)) {
      this.writeEntry(transaction, item.id, JSON.stringify(catalogEntrySchema.parse(item)), revision);
      transaction.set(this.getItemDocument(item.kind, item.id), item);
    }
  }

  private writeEntry(transaction: Transaction, itemId: string, entryJson: string | FieldValue, revision: number): void {
    const shardDocument = this.firestore.collection('catalogShards').doc(getShardId(itemId));
    transaction.set(shardDocument, { revision, entryJsonById: { [itemId]: entryJson } }, { merge: true });
  }

  private getItemDocument(kind: TitleOrCourse['kind'], itemId: string): DocumentReference {
    return this.firestore.collection(COLLECTION_BY_KIND[kind]).doc(itemId);
  }
}
