import type { CatalogItem, TitleOrCourse } from '@/domain/catalog/catalog';
import { estimateReadingSec } from '@/domain/reader/ebook-position';
import { isSampleAllowed, type SampleFormat, sampleFormatSchema } from '@/domain/sample/sample';

import type { CatalogEntry } from './catalog-index';

/** An entry in `catalogShards`. One that an earlier release wrote lacks the derived fields. */
export type StoredEntry =
  | CatalogEntry
  | (Omit<CatalogEntry, 'readingSec' | 'sampleFormats' | 'sampleSectionIndex'> & { readingSec?: undefined });

/** The formats that the sample of an item is expected to have before it is cut. */
function listItemFormats({
  kind,
  hasEbook,
  hasAudio,
}: Pick<CatalogItem, 'kind' | 'hasEbook' | 'hasAudio'>): SampleFormat[] {
  const hasFormat = { ebook: hasEbook, audio: hasAudio, course: kind === 'course' };
  return sampleFormatSchema.options.filter((format) => hasFormat[format]);
}

function listSampleFormats(item: TitleOrCourse): SampleFormat[] {
  if (!isSampleAllowed(item)) return [];
  return listItemFormats(item).filter((format) => item.sample === undefined || item.sample?.[format]);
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
    sampleFormats: entry.isListed ? listItemFormats(entry) : [],
    sampleSectionIndex: null,
  };
}
