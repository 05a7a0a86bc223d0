import type { EbookStructure, Title } from '@/domain/catalog/catalog';
import { formatPercent } from '@/domain/common/format';
import { calculateSum, clampNumber } from '@/domain/common/math';
import { truncateText } from '@/domain/common/text';
import { findSentenceIndex, type SyncMap } from '@/domain/media/timed-text';
import { isCfiVisible } from '@/domain/reader/cfi';
import {
  convertOffsetToPercent,
  convertPercentToOffset,
  estimateReadingSec,
  findEbookChapter,
} from '@/domain/reader/ebook-position';
import type { ReaderLocation, ReaderTarget } from '@/domain/reader/reader-protocol';
import { findMarkerAtCfi } from '@/domain/reader/sync-map';
import { MAX_LABEL_LENGTH, type Progress } from '@/domain/sync/records';

import { isOfOtherVersion } from '../anchors/record-anchors';
import { type Edition, getOpenSample } from '../sample/edition';

const LONG_JUMP_CHARACTER_COUNT = 500;

export type EbookTitle = Edition<Title> & { epubKey: string; ebook: EbookStructure };

/** `cfi` is absent at the start of an unread book. */
export interface ReadingPosition {
  cfi?: string;
  offset: number;
}

type VisibleOffsets = Pick<ReaderLocation, 'offset' | 'startOffset' | 'endOffset'>;

export function isEbookTitle(title: Title): title is EbookTitle {
  return title.epubKey !== null && title.ebook !== null;
}

export function getEpubBytes({ bytesByFileKey, epubKey }: EbookTitle): number {
  return bytesByFileKey[epubKey] ?? 0;
}

export function isLastMainTextPage({ mainTextEndOffset }: EbookStructure, location: VisibleOffsets): boolean {
  return location.startOffset < mainTextEndOffset && mainTextEndOffset <= location.endOffset;
}

/** Notes, an index and other back matter never become the reading position. */
export function isAfterMainText({ mainTextEndOffset }: EbookStructure, { offset }: VisibleOffsets): boolean {
  return offset >= mainTextEndOffset;
}

/** Whether more text lies between two pages than a heading or a short unnarrated page. */
export function isLongJump(from: VisibleOffsets, to: VisibleOffsets): boolean {
  return Math.max(to.startOffset - from.endOffset, from.startOffset - to.endOffset) > LONG_JUMP_CHARACTER_COUNT;
}

export function getLocationPercent(ebook: EbookStructure, location: VisibleOffsets): number {
  return isLastMainTextPage(ebook, location) ? 100 : convertOffsetToPercent(ebook, location.offset);
}

/** The name fits a highlight or a bookmark record. It is empty before the first chapter. */
export function getChapterName(ebook: EbookStructure, offset: number): string {
  return truncateText(findEbookChapter(ebook, offset)?.name ?? '', MAX_LABEL_LENGTH);
}

export function estimateChapterRemainingSec(ebook: EbookStructure, offset: number): number {
  const nextChapter = ebook.chapters.find((chapter) => chapter.startOffset > offset);
  return estimateReadingSec(ebook, (nextChapter?.startOffset ?? calculateSum(ebook.sectionCharacterCounts)) - offset);
}

/** Returns the target of an ebook progress record or bookmark. One not yet moved to this version counts by percent. */
export function convertRecordToTarget(
  title: EbookTitle,
  record: Pick<Progress, 'position' | 'percent' | 'contentVersion'>,
): ReadingPosition {
  const offset = convertPercentToOffset(title.ebook, record.percent);
  return isOfOtherVersion(record, title) ? { offset } : { cfi: record.position, offset };
}

/** Returns the sentence that is narrated at `positionSec`, or the same percent of the text without a sync map. */
export function convertAudioToTarget(title: EbookTitle, syncMap: SyncMap, positionSec: number): ReaderTarget {
  const offset = convertPercentToOffset(
    title.ebook,
    Math.min(100, (positionSec / Math.max(1, title.durationSec)) * 100),
  );
  const marker = syncMap[Math.max(0, findSentenceIndex(syncMap, positionSec))];
  if (marker) return { cfi: marker.cfiRange, offset, isMarked: true };
  const sample = getOpenSample(title)?.ebook;
  return { offset: sample ? clampNumber(offset, sample.startOffset, sample.endOffset - 1) : offset };
}

/** The inverse of `convertAudioToTarget`. */
export function convertLocationToAudioSec(
  title: EbookTitle,
  syncMap: SyncMap,
  { cfi, offset }: Pick<ReaderLocation, 'cfi' | 'offset'>,
): number {
  return (
    findMarkerAtCfi(syncMap, cfi)?.startSec ?? (convertOffsetToPercent(title.ebook, offset) / 100) * title.durationSec
  );
}

/** "40% · Book V". */
export function formatPosition(percent: number, chapterName: string): string {
  return [formatPercent(percent), chapterName].filter(Boolean).join(' · ');
}

export function isTargetVisible({ cfi, offset = 0 }: ReaderTarget, location: ReaderLocation): boolean {
  return cfi ? isCfiVisible(cfi, location) : offset >= location.startOffset && offset < location.endOffset;
}
