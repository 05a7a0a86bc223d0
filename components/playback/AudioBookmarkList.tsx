import type { ReactElement } from 'react';

import type { Bookmark } from '@/domain/sync/records';
import { useAudioBookmarks } from '@/hooks/playback/use-audio-bookmarks';
import {
  formatTrackTime,
  getWholeSource,
  parsePosition,
  type PlaybackSource,
} from '@/services/playback/playback-source';

import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { VirtualList } from '../ui/VirtualList';

interface AudioBookmarkListProps {
  source: PlaybackSource;
  onSelect(positionSec: number): void;
}

export function AudioBookmarkList({ source, onSelect }: AudioBookmarkListProps): ReactElement {
  const bookmarks = useAudioBookmarks(source);

  function renderRow(bookmark: Bookmark): ReactElement {
    const positionSec = parsePosition(source, bookmark);
    return (
      <ListRow
        icon="bookmark"
        label={bookmark.chapterName}
        description={bookmark.excerpt || undefined}
        value={formatTrackTime(getWholeSource(source), positionSec)}
        accessory={null}
        onPress={() => onSelect(positionSec)}
      />
    );
  }

  return (
    <VirtualList
      data={bookmarks}
      keyExtractor={(bookmark) => bookmark.id}
      renderItem={({ item }) => renderRow(item)}
      ListEmptyComponent={
        <EmptyState
          icon="bookmark-outline"
          title="No bookmarks yet"
          message="Tap the bookmark at the top of the player to keep a moment you want to hear again."
        />
      }
    />
  );
}
