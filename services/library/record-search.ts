import { type CatalogItem, formatAuthorNames } from '@/domain/catalog/catalog';
import { normalizeSearchText } from '@/domain/common/text';

interface SearchFields<R> {
  getItemId(record: R): string;
  listTexts(record: R): (string | null)[];
}

type RecordSearch<R> = (
  records: readonly R[],
  query: string,
  itemById: ReadonlyMap<string, CatalogItem>,
) => readonly R[];

/** The search returns the records that contain every word of `query` in their texts, their item's name or its authors. */
export function createRecordSearch<R extends object>({ getItemId, listTexts }: SearchFields<R>): RecordSearch<R> {
  // Records are immutable, so each is normalized once however often the member types.
  const searchTextByRecord = new WeakMap<R, string>();

  function getSearchText(record: R): string {
    const searchText = searchTextByRecord.get(record) ?? normalizeSearchText(listTexts(record).join(' '));
    searchTextByRecord.set(record, searchText);
    return searchText;
  }

  return (records, query, itemById) => {
    const words = normalizeSearchText(query).match(/[^\s\p{P}]+/gu);
    if (!words) return records;

    const searchTextByItemId = new Map(
      [...itemById].map(([itemId, item]) => [itemId, normalizeSearchText(`${item.name} ${formatAuthorNames(item)}`)]),
    );
    return records.filter((record) => {
      const searchTexts = [getSearchText(record), searchTextByItemId.get(getItemId(record))];
      return words.every((word) => searchTexts.some((searchText) => searchText?.includes(word)));
    });
  };
}
