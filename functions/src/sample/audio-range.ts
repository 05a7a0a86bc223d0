import { collapse, compare } from 'foliate-js/epubcfi.js';

import { type AudioChapter, calculateTotalDurationSec } from '@/domain/catalog/catalog';
import type { SyncMap, SyncMarker, Transcript } from '@/domain/media/timed-text';
import { findMarkerAtCfi } from '@/domain/reader/sync-map';
import { MAX_SAMPLE_FRACTION, MAX_SAMPLE_WORD_COUNT } from '@/domain/sample/sample';
import type { SampleRange } from '@/epub/sample/sample-range';

/** A fast narrator's rate, so that `MAX_UNALIGNED_SAMPLE_SEC` never holds more than `MAX_SAMPLE_WORD_COUNT` words. */
const MAX_WORDS_PER_MINUTE = 200;
const MAX_UNALIGNED_SAMPLE_SEC = (MAX_SAMPLE_WORD_COUNT / MAX_WORDS_PER_MINUTE) * 60;
/** A shorter audio chapter is the opening credits or a part's title. */
const MIN_CHAPTER_SEC = 60;
/** Credits and titles that a file may have before the sample's first sentence. */
const MAX_LEAD_IN_SEC = 120;
/** Silence or "End of chapter one" that a file may have after the sample's last sentence. */
const MAX_LEAD_OUT_SEC = 10;

/** The first part of one audio chapter, or all of it, in whole-book seconds. */
export interface AudioRange {
  chapter: AudioChapter;
  startSec: number;
  endSec: number;
  isWholeChapter: boolean;
  markers: SyncMap;
}

function listWholeChapterRanges(chapters: readonly AudioChapter[]): AudioRange[] {
  let endSec = 0;
  return chapters.map((chapter) => {
    const startSec = endSec;
    endSec += chapter.durationSec;
    return { chapter, startSec, endSec, isWholeChapter: true, markers: [] };
  });
}

/** Finds the narration of `textRange` within one audio chapter. Returns null when it does not start near that of a file. */
export function findAlignedRange(
  chapters: readonly AudioChapter[],
  syncMap: SyncMap,
  textRange: Pick<SampleRange, 'startCfi' | 'proseCfi' | 'endCfi'>,
): AudioRange | null {
  const isInText = ({ cfiRange }: SyncMarker): boolean =>
    compare(collapse(cfiRange), textRange.startCfi) >= 0 && compare(collapse(cfiRange, true), textRange.endCfi) <= 0;
  const isInFile = (marker: SyncMarker, { startSec, endSec }: AudioRange): boolean => {
    const middleSec = (marker.startSec + marker.endSec) / 2;
    return middleSec >= startSec && middleSec < endSec;
  };

  const proseMarker = findMarkerAtCfi(syncMap, textRange.proseCfi);
  const range = proseMarker && listWholeChapterRanges(chapters).find((file) => isInFile(proseMarker, file));
  if (!range || !isInText(proseMarker) || proseMarker.startSec - range.startSec > MAX_LEAD_IN_SEC) return null;

  const fileMarkers = syncMap.filter((marker) => isInFile(marker, range));
  const nextMarker = fileMarkers.slice(fileMarkers.indexOf(proseMarker)).find((marker) => !isInText(marker));
  const markers = fileMarkers.slice(0, nextMarker && fileMarkers.indexOf(nextMarker)).filter(isInText);
  const endSec = Math.min((markers.at(-1) ?? proseMarker).endSec, nextMarker?.startSec ?? Infinity);
  const isWholeChapter = !nextMarker && range.endSec - endSec <= MAX_LEAD_OUT_SEC;
  return isWholeChapter ? { ...range, markers } : { ...range, markers, endSec, isWholeChapter };
}

/** Selects the first chapter by durations alone. A chapter past the limit ends with a sentence of `transcript`, if any. */
export function findUnalignedRange(chapters: readonly AudioChapter[], transcript: Transcript): AudioRange | null {
  const totalSec = calculateTotalDurationSec(chapters);
  const minChapterSec = Math.min(MIN_CHAPTER_SEC, totalSec / chapters.length / 2);
  const range = listWholeChapterRanges(chapters).find(({ chapter }) => chapter.durationSec >= minChapterSec);
  if (!range) return null;

  const maxEndSec = range.startSec + Math.min(MAX_UNALIGNED_SAMPLE_SEC, totalSec * MAX_SAMPLE_FRACTION);
  if (range.endSec <= maxEndSec) return range;
  const lastSentence = transcript.findLast(({ endSec }) => endSec > range.startSec && endSec <= maxEndSec);
  return { ...range, endSec: lastSentence?.endSec ?? maxEndSec, isWholeChapter: false };
}
