import { formatPercent, formatTimecode } from '@/domain/common/format';
import type { Bookmark } from '@/domain/sync/records';
import { createAudiobookSource, formatTrackTime, parsePosition } from '@/services/playback/playback-source';

import { useItem } from '../catalog/use-item';

/** Returns a bookmark's percent as the Reader shows it, or its time as the Player does, which needs the chapters. */
export function useBookmarkLabel(bookmark: Bookmark): string {
  const { item } = useItem(bookmark.itemType === 'audio' ? bookmark.itemId : undefined);
  if (bookmark.itemType === 'ebook') return formatPercent(bookmark.percent);
  if (bookmark.itemType === 'lesson') return formatTimecode(Number(bookmark.position));
  if (item?.kind !== 'title' || !item.hasAudio) return 'Audio';

  const source = createAudiobookSource(item);
  return formatTrackTime(source, parsePosition(source, bookmark));
}
