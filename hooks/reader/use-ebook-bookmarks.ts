import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { isCfiVisible } from '@/domain/reader/cfi';
import type { Bookmark } from '@/domain/sync/records';
import type { ReaderSession } from '@/services/reader/reader-session';
import { getChapterName, getLocationPercent } from '@/services/reader/reading-position';
import type { NewRecord } from '@/services/sync/record-service';

import { useAccountAction } from '../sample/use-account-action';
import { useRecords } from '../sync/use-records';

export function useEbookBookmarks(titleId: string): Bookmark[] {
  const bookmarks = useRecords('bookmark');
  return useMemo(
    () => bookmarks.filter(({ itemId, itemType }) => itemId === titleId && itemType === 'ebook'),
    [bookmarks, titleId],
  );
}

export function usePageBookmark({ title, position }: ReaderSession): { isBookmarked: boolean; toggleBookmark(): void } {
  const { records } = useServices();
  const bookmarks = useEbookBookmarks(title.id);
  const bookmark = useStore(position.store, ({ location }) =>
    bookmarks.find((candidate) => location && isCfiVisible(candidate.position, location)),
  );

  const addRecord = useAccountAction('bookmark', (fields: NewRecord) => records.addRecord(fields));

  function addBookmark(): void {
    const { location } = position.store.getState();
    if (!location) return;
    addRecord({
      kind: 'bookmark',
      itemId: title.id,
      itemType: 'ebook',
      courseId: null,
      contentVersion: title.contentVersion,
      // As in the footer, so that every screen shows one percent for the bookmark.
      position: location.cfi,
      percent: getLocationPercent(title.ebook, location),
      chapterName: getChapterName(title.ebook, location.offset),
      excerpt: location.excerpt,
    });
  }

  return {
    isBookmarked: bookmark !== undefined,
    toggleBookmark: bookmark ? () => records.deleteRecord(bookmark) : addBookmark,
  };
}
