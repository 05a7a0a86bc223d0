import { type CatalogItem, formatAuthorNames } from '@/domain/catalog/catalog';
import { normalizeSearchText } from '@/domain/common/text';
import type { Highlight } from '@/domain/sync/records';

/** Records are immutable, so each is normalized once however often the member types. */
const searchTextByHighlight = new WeakMap<Highlight, string>();

function getSearchText(highlight: Highlight): string {
  const searchText =
    searchTextByHighlight.get(highlight) ??
    normalizeSearchText([highlight.text, highlight.note, highlight.chapterName].join(' '));
  searchTextByHighlight.set(highlight, searchText);
  return searchText;
}

/** Returns the highlights that contain every word of `query` in their text, note, chapter, title or author. */
export function searchHighlights(
  highlights: readonly Highlight[],
  query: string,
  itemById: ReadonlyMap<string, CatalogItem>,
): readonly Highlight[] {
  const words = normalizeSearchText(query).match(/[^\s\p{P}]+/gu);
  if (!words) return highlights;

  const searchTextByItemId = new Map(
    [...itemById].map(([itemId, item]) => [itemId, normalizeSearchText(`${item.name} ${formatAuthorNames(item)}`)]),
  );
  return highlights.filter((highlight) => {
    const searchTexts = [getSearchText(highlight), searchTextByItemId.get(highlight.titleId)];
    return words.every((word) => searchTexts.some((searchText) => searchText?.includes(word)));
  });
}
