import { collapse, compare } from 'foliate-js/epubcfi.js';

import type { EbookChapter, EbookStructure } from '../catalog/catalog';
import { searchLastIndex } from '../common/binary-search';
import type { SyncMap, SyncMarker } from '../media/timed-text';

/** Returns the narrated sentence that contains `cfi`, else the next one, else the last. A range counts as its start. */
export function findMarkerAtCfi(syncMap: SyncMap, cfi: string): SyncMarker | undefined {
  const startCfi = collapse(cfi);
  const precedingIndex = searchLastIndex(syncMap, ({ cfiRange }) => compare(collapse(cfiRange, true), startCfi) <= 0);
  return syncMap[precedingIndex + 1] ?? syncMap.at(-1);
}

export function findMarkerChapter(ebook: EbookStructure, marker: SyncMarker): EbookChapter | undefined {
  const startCfi = collapse(marker.cfiRange);
  return ebook.chapters.findLast((chapter) => compare(chapter.cfi, startCfi) <= 0);
}
