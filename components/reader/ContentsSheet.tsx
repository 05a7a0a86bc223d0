import { type ReactElement, useMemo, useState } from 'react';

import { HIGHLIGHT_COLORS } from '@/constants/highlight-colors';
import { sortInReadingOrder } from '@/domain/reader/cfi';
import type { ReaderTarget } from '@/domain/reader/reader-protocol';
import { useEbookBookmarks } from '@/hooks/reader/use-ebook-bookmarks';
import { useTitleHighlights } from '@/hooks/reader/use-page-highlights';
import { useReaderLocation } from '@/hooks/reader/use-reader-session';
import type { ReaderSession } from '@/services/reader/reader-session';
import { convertRecordToTarget, type EbookTitle, formatPosition } from '@/services/reader/reading-position';
import { isTargetLocked } from '@/services/sample/sample-text';

import { ChapterList } from './ChapterList';
import { PassageRow } from './PassageRow';
import { EmptyState } from '../ui/EmptyState';
import { FixedContent } from '../ui/FixedContent';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { VirtualList } from '../ui/VirtualList';

const LIST_OPTIONS = [
  { value: 'chapters', label: 'Chapters' },
  { value: 'bookmarks', label: 'Bookmarks' },
  { value: 'highlights', label: 'Highlights' },
] as const;

interface RecordListProps {
  title: EbookTitle;
  onVisit(target: ReaderTarget): void;
}

function BookmarkList({ title, onVisit }: RecordListProps): ReactElement {
  return (
    <VirtualList
      data={sortInReadingOrder(useEbookBookmarks(title.id), ({ position }) => position)}
      ListEmptyComponent={
        <EmptyState
          icon="bookmark-outline"
          title="No bookmarks in this book"
          message="Tap the ribbon at the top of a page to find it again here."
        />
      }
      renderItem={({ item }) => (
        <PassageRow
          caption={formatPosition(item.percent, item.chapterName)}
          onPress={() => onVisit(convertRecordToTarget(title, item))}
        >
          {item.excerpt}
        </PassageRow>
      )}
    />
  );
}

function HighlightList({ title, onVisit }: RecordListProps): ReactElement {
  const highlights = useTitleHighlights(title.id);
  return (
    <VirtualList
      data={useMemo(() => sortInReadingOrder(highlights, ({ cfiRange }) => cfiRange), [highlights])}
      ListEmptyComponent={
        <EmptyState
          icon="color-wand-outline"
          title="No highlights in this book"
          message="Press and hold a word, drag over a passage, then pick a colour."
        />
      }
      renderItem={({ item }) => (
        <PassageRow
          caption={item.chapterName}
          note={item.note}
          barColor={HIGHLIGHT_COLORS[item.color]}
          onPress={() => onVisit({ cfi: item.cfiRange })}
        >
          {item.text}
        </PassageRow>
      )}
    />
  );
}

export function ContentsSheet({ session, onClose }: { session: ReaderSession; onClose(): void }): ReactElement {
  const { title, position } = session;
  const location = useReaderLocation(session);
  const [listName, setListName] = useState<(typeof LIST_OPTIONS)[number]['value']>('chapters');

  function openTarget(target: ReaderTarget, cause: 'visit' | 'jump' = 'visit'): void {
    position.goToTarget(target, cause);
    onClose();
  }

  return (
    <Sheet title={title.name} height="full" onClose={onClose}>
      <FixedContent>
        <SegmentedControl label="List" options={LIST_OPTIONS} value={listName} onChange={(name) => setListName(name)} />
      </FixedContent>
      {listName === 'chapters' && (
        <ChapterList
          title={title}
          currentOffset={location?.offset ?? 0}
          isLocked={({ cfi }) => isTargetLocked(title, { cfi }, 'jump')}
          onOpenChapter={({ cfi, startOffset }) => openTarget({ cfi, offset: startOffset }, 'jump')}
          onOpenPassage={(cfi) => openTarget({ cfi })}
        />
      )}
      {listName === 'bookmarks' && <BookmarkList title={title} onVisit={openTarget} />}
      {listName === 'highlights' && <HighlightList title={title} onVisit={openTarget} />}
    </Sheet>
  );
}
