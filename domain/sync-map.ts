import { collapse, compare } from 'foliate-js/epubcfi.js';

import type { EbookChapter, EbookStructure } from './catalog';
import type { SyncMap, SyncMarker } from './timed-text';

/** Returns the narrated sentence that contains `cfi`, else the next one, else the last. A range counts as its start. */
export function findMarkerAtCfi(syncMap: SyncMap, cfi: string): SyncMarker | undefined {
  const startCfi = collapse(cfi);
  // A binary search, because each comparison parses a CFI and a long book has tens of thousands.
  let lowIndex = 0;
  let highIndex = syncMap.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const { cfiRange } = syncMap[middleIndex] as SyncMarker;
    if (compare(collapse(cfiRange, true), startCfi) > 0) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return syncMap[lowIndex];
}

export function findMarkerChapter(ebook: EbookStructure, marker: SyncMarker): EbookChapter | undefined {
  const startCfi = collapse(marker.cfiRange);
  return ebook.chapters.findLast((chapter) => compare(chapter.cfi, startCfi) <= 0);
}
