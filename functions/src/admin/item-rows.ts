import type { GuideCoverage, ItemRow, ItemRowFilters } from '@/domain/admin/item-endpoints';
import { getItemStatus, type ItemStatus } from '@/domain/admin/item-status';
import { formatAuthorNames } from '@/domain/catalog/catalog';
import { normalizeSearchText } from '@/domain/common/text';

import { type CatalogEntry, type CatalogIndex, compareNewestFirst, matchesFilters } from '../catalog/catalog-index';
import type { OutlineSection } from '../catalog/outline';
import type { OutlineMap } from '../catalog/outline-repository';

interface IndexedRow {
  entry: CatalogEntry;
  row: ItemRow;
  searchText: string;
}

/** An outline that an earlier release stored has no `ideaCount`, and each of its guided sections has an idea. */
function hasIdeas({ ideaCount, guideTerms }: OutlineSection): boolean {
  return ideaCount === undefined ? guideTerms !== '' : ideaCount > 0;
}

function getCoverage({ sectionCount, guidedSectionCount }: ItemRow): GuideCoverage {
  if (guidedSectionCount === 0) return 'none';
  return guidedSectionCount < sectionCount ? 'partial' : 'complete';
}

function compareDraftsFirst(left: CatalogEntry, right: CatalogEntry): number {
  return Number(right.isDraft ?? false) - Number(left.isDraft ?? false) || compareNewestFirst(left, right);
}

function createIndexedRow(entry: CatalogEntry, outlines: OutlineMap): IndexedRow {
  const sections = outlines.get(entry.id)?.sections ?? [];
  const counts = { sectionCount: sections.length, guidedSectionCount: sections.filter(hasIdeas).length };
  return {
    entry,
    row: { ...entry, ...counts, status: getItemStatus(entry) },
    searchText: normalizeSearchText(`${entry.name} ${formatAuthorNames(entry)}`),
  };
}

/** The editors' view of one revision of the catalog. */
export class ItemRows {
  private readonly rowById: ReadonlyMap<string, IndexedRow>;

  constructor(
    readonly index: CatalogIndex,
    readonly outlines: OutlineMap,
  ) {
    const entries = index.listAllEntries().sort(compareDraftsFirst);
    this.rowById = new Map(entries.map((entry) => [entry.id, createIndexedRow(entry, outlines)]));
  }

  getRows(itemIds: readonly string[]): ItemRow[] {
    return itemIds.flatMap((itemId) => this.rowById.get(itemId)?.row ?? []);
  }

  searchRows({ text = '', status, coverage, ...filters }: ItemRowFilters): {
    rows: ItemRow[];
    countByStatus: Record<ItemStatus, number>;
  } {
    const words = normalizeSearchText(text).split(/\s+/);
    const rows = [...this.rowById.values()]
      .filter(
        ({ entry, searchText }) => matchesFilters(entry, filters) && words.every((word) => searchText.includes(word)),
      )
      .map(({ row }) => row)
      .filter((row) => !coverage || getCoverage(row) === coverage);

    const countByStatus = { draft: 0, listed: 0, unlisted: 0 };
    for (const row of rows) countByStatus[row.status] += 1;
    return { rows: rows.filter((row) => !status || row.status === status), countByStatus };
  }
}
