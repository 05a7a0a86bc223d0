import type { Anchor, MovedAnchor } from '@/domain/anchors/anchor';
import { truncateText } from '@/domain/common/text';
import { type Bookmark, hasPosition, type Highlight, MAX_LABEL_LENGTH, type Progress } from '@/domain/sync/records';

/** A record that points into a title. A new kind needs a case in each function of this file. */
export type AnchoredRecord = Progress | Bookmark | Highlight;

/** Progress is first, so that it is in the first request. */
export const ANCHORED_KINDS = ['progress', 'bookmark', 'highlight'] as const;

export function getTitleId(record: AnchoredRecord): string {
  return record.kind === 'highlight' ? record.titleId : record.itemId;
}

/** Returns null for a lesson, and for a title that was finished without being opened. */
export function getRecordAnchor(record: AnchoredRecord): Anchor | null {
  const { contentVersion } = record;
  if (record.kind === 'highlight') {
    return { format: 'ebook', contentVersion, position: record.cfiRange, text: record.text };
  }
  if (record.itemType === 'lesson' || (record.kind === 'progress' && !hasPosition(record))) return null;
  return { format: record.itemType, contentVersion, position: record.position, percent: record.percent };
}

/** Returns `record` as it is in `contentVersion`. Its `updatedAt` stays, because the member has not moved. */
export function applyMove(record: AnchoredRecord, contentVersion: string, move: MovedAnchor): AnchoredRecord {
  const { position, percent } = move;
  const chapterName = truncateText(move.chapterName, MAX_LABEL_LENGTH);
  switch (record.kind) {
    case 'progress':
      return { ...record, contentVersion, position, percent };
    case 'bookmark':
      return { ...record, contentVersion, position, percent, chapterName };
    case 'highlight':
      return { ...record, contentVersion, cfiRange: position, chapterName };
  }
}

/** False for a record without a `contentVersion`, which is most likely of the version that is open. */
export function isOfOtherVersion(record: { contentVersion?: string }, title: { contentVersion?: string }): boolean {
  return record.contentVersion !== undefined && record.contentVersion !== title.contentVersion;
}
