import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { listMainFormats } from '@/domain/catalog/item-formats';
import { estimateReadingSec } from '@/domain/reader/ebook-position';
import { isSampleAllowed, type SampleFormat } from '@/domain/sample/sample';

import type { CatalogEntry } from './catalog-index';

/** An entry in `catalogShards`. One that an earlier release wrote lacks the derived fields. */
export type StoredEntry =
  | CatalogEntry
  | (Omit<CatalogEntry, 'readingSec' | 'sampleFormats' | 'sampleSectionIndex'> & { readingSec?: undefined });

function listSampleFormats(item: TitleOrCourse): SampleFormat[] {
  if (!isSampleAllowed(item)) return [];
  return listMainFormats(item).filter((format) => item.sample === undefined || item.sample?.[format]);
}

/** Sets the fields of the list entry that follow from other fields of `item`. */
export function deriveListFields<Item extends TitleOrCourse>(item: Item): Item {
  const readingSec = item.kind === 'title' && item.ebook ? Math.round(estimateReadingSec(item.ebook)) : 0;
  const sampleSectionIndex = item.sample?.sectionIndex ?? null;
  return { ...item, readingSec, sampleFormats: listSampleFormats(item), sampleSectionIndex };
}

export function addListFields(entry: StoredEntry): CatalogEntry {
  if (entry.readingSec !== undefined) return entry;
  return {
    ...entry,
    readingSec: 0,
    sampleFormats: entry.isListed ? listMainFormats(entry) : [],
    sampleSectionIndex: null,
  };
}
