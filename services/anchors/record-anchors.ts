import type { Anchor, MovedAnchor } from '@/domain/anchors/anchor';
import { truncateText } from '@/domain/common/text';
import type { Commitment, SourceLocation } from '@/domain/practice/commitment';
import { type Bookmark, hasPosition, type Highlight, MAX_LABEL_LENGTH, type Progress } from '@/domain/sync/records';

/** A record that points into a title. A new kind needs a case in each function of this file. */
export type AnchoredRecord = Progress | Bookmark | Highlight | Commitment;

/** Progress is first, so that it is in the first request. */
export const ANCHORED_KINDS = ['progress', 'bookmark', 'highlight', 'commitment'] as const;

export function getTitleId(record: AnchoredRecord): string {
  if (record.kind === 'commitment') return record.source.itemId;
  return record.kind === 'highlight' ? record.titleId : record.itemId;
}

function getSourceAnchor(location: SourceLocation | null): Anchor | null {
  if (location === null || location.format === 'course') return null;
  const position = location.format === 'ebook' ? location.cfiRange : String(location.startSec);
  return { format: location.format, contentVersion: location.contentVersion, position };
}

/** Returns null for a lesson, for a commitment from a whole title, and for a title that was finished without being opened. */
export function getRecordAnchor(record: AnchoredRecord): Anchor | null {
  if (record.kind === 'commitment') return getSourceAnchor(record.source.location);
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
    case 'commitment': {
      const location: SourceLocation =
        record.source.location?.format === 'audio'
          ? { format: 'audio', startSec: Number(position), contentVersion }
          : { format: 'ebook', cfiRange: position, contentVersion };
      return { ...record, source: { ...record.source, sectionName: chapterName, location } };
    }
  }
}

/** False for a record without a `contentVersion`, which is most likely of the version that is open. */
export function isOfOtherVersion(record: { contentVersion?: string }, title: { contentVersion?: string }): boolean {
  return record.contentVersion !== undefined && record.contentVersion !== title.contentVersion;
}
