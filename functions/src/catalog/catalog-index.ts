import { z } from 'zod';

import { catalogItemSchema } from '@/domain/catalog/catalog';
import type { CatalogFilters, Facet } from '@/domain/catalog/catalog-endpoints';
import { listMainFormats } from '@/domain/catalog/item-formats';

export const catalogEntrySchema = catalogItemSchema.extend({
  contentVersion: z.string(),
});
export type CatalogEntry = z.infer<typeof catalogEntrySchema>;

export function matchesFilters(entry: CatalogEntry, { format, topic, authorId }: CatalogFilters): boolean {
  return (
    (!format || listMainFormats(entry).includes(format)) &&
    (!topic || entry.topics.includes(topic)) &&
    (!authorId || entry.authors.some((author) => author.id === authorId))
  );
}

function countFacets(values: readonly Pick<Facet, 'id' | 'name'>[]): Facet[] {
  const facetById = new Map<string, Facet>();
  for (const { id, name } of values) {
    facetById.set(id, { id, name, itemCount: (facetById.get(id)?.itemCount ?? 0) + 1 });
  }
  return [...facetById.values()].sort(
    (left, right) => right.itemCount - left.itemCount || left.name.localeCompare(right.name),
  );
}

export function compareNewestFirst(left: CatalogEntry, right: CatalogEntry): number {
  return right.publishedAt - left.publishedAt || left.id.localeCompare(right.id);
}

function groupByAuthorId(entries: readonly CatalogEntry[]): Map<string, CatalogEntry[]> {
  const entriesByAuthorId = new Map<string, CatalogEntry[]>();
  for (const entry of entries) {
    for (const { id } of entry.authors) {
      const authorEntries = entriesByAuthorId.get(id) ?? [];
      authorEntries.push(entry);
      entriesByAuthorId.set(id, authorEntries);
    }
  }
  return entriesByAuthorId;
}

/** An immutable in-memory view of the catalog. Derived structures are built on first use. */
export class CatalogIndex {
  /** Newest first. */
  readonly listedEntries: readonly CatalogEntry[];
  private readonly entryById: ReadonlyMap<string, CatalogEntry>;
  private topics?: Facet[];
  private authors?: Facet[];
  private entriesByAuthorId?: Map<string, CatalogEntry[]>;

  /** `revision` counts the changes that the stored catalog had when `entries` were read. */
  constructor(
    entries: readonly CatalogEntry[],
    readonly revision = 0,
  ) {
    this.entryById = new Map(entries.map((entry) => [entry.id, entry]));
    this.listedEntries = [...this.entryById.values()].filter((entry) => entry.isListed).sort(compareNewestFirst);
  }

  /** Includes unlisted items and omits unknown IDs. */
  getEntries(itemIds: readonly string[]): CatalogEntry[] {
    return itemIds.flatMap((itemId) => this.entryById.get(itemId) ?? []);
  }

  /** Includes unlisted items. */
  listAllEntries(): CatalogEntry[] {
    return [...this.entryById.values()];
  }

  /** Newest first. */
  filterEntries(filters: Omit<CatalogFilters, 'text'>): readonly CatalogEntry[] {
    const { format, topic, authorId } = filters;
    const candidates = authorId ? this.listEntriesByAuthors([authorId]) : this.listedEntries;
    return format || topic ? candidates.filter((entry) => matchesFilters(entry, filters)) : candidates;
  }

  /** Returns the listed items of any of the authors, newest first. */
  listEntriesByAuthors(authorIds: readonly string[]): CatalogEntry[] {
    this.entriesByAuthorId ??= groupByAuthorId(this.listedEntries);
    const entries = [...new Set(authorIds)].flatMap((authorId) => this.entriesByAuthorId?.get(authorId) ?? []);
    return [...new Set(entries)].sort(compareNewestFirst);
  }

  listTopics(): Facet[] {
    this.topics ??= countFacets(
      this.listedEntries.flatMap((entry) => entry.topics.map((name) => ({ id: name, name }))),
    );
    return this.topics;
  }

  listAuthors(): Facet[] {
    this.authors ??= countFacets(this.listedEntries.flatMap((entry) => entry.authors));
    return this.authors;
  }
}
