import { useServices } from '@/contexts/ServicesContext';
import { truncateText } from '@/domain/common/text';
import { findSentenceIndex, type TimedSentence } from '@/domain/media/timed-text';
import { type Bookmark, MAX_LABEL_LENGTH } from '@/domain/sync/records';
import {
  convertToLocation,
  formatPlaybackPosition,
  getTrackAtPosition,
  isSameSource,
  parsePosition,
  type PlaybackSource,
} from '@/services/playback/playback-source';

import { useAccountAction } from '../sample/use-account-action';
import { useAddRecord } from '../sync/use-add-record';
import { useRecords } from '../sync/use-records';

/** A second press within this distance is a double tap, not a second bookmark. */
const MIN_BOOKMARK_DISTANCE_SEC = 3;

/** The bookmarks of `source`, in playing order. */
export function useAudioBookmarks(source: PlaybackSource): Bookmark[] {
  return useRecords('bookmark')
    .filter((bookmark) => isSameSource(source, bookmark))
    .sort((left, right) => left.percent - right.percent);
}

/** Returns the action that bookmarks the current position of `source`. */
export function useAddBookmark(source: PlaybackSource, sentences: readonly TimedSentence[]): () => void {
  const { playback, toasts } = useServices();
  const addRecord = useAccountAction('bookmark', useAddRecord());
  const bookmarkPositionsSec = useAudioBookmarks(source).map((bookmark) => parsePosition(source, bookmark));

  return () => {
    const positionSec = playback.getPosition(source);
    const isBookmarked = bookmarkPositionsSec.some((sec) => Math.abs(sec - positionSec) < MIN_BOOKMARK_DISTANCE_SEC);
    if (isBookmarked) return toasts.showToast({ message: 'Already bookmarked' });

    addRecord(
      {
        kind: 'bookmark',
        ...convertToLocation(source, positionSec),
        chapterName: truncateText(getTrackAtPosition(source, positionSec).name, MAX_LABEL_LENGTH),
        excerpt: truncateText(sentences[findSentenceIndex(sentences, positionSec)]?.text ?? '', MAX_LABEL_LENGTH),
      },
      `Bookmarked ${formatPlaybackPosition(source, positionSec)}`,
    );
  };
}
