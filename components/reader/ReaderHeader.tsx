import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { useBookSearch } from '@/hooks/reader/use-book-search';
import type { ControlsVisibility } from '@/hooks/reader/use-controls-visibility';
import { usePageBookmark } from '@/hooks/reader/use-ebook-bookmarks';
import { useIsBookOpen } from '@/hooks/reader/use-reader-session';
import type { ReaderSession } from '@/services/reader/reader-session';
import { getChapterName } from '@/services/reader/reading-position';

import { ContentsSheet } from './ContentsSheet';
import { CollapsedBar, HeaderBar } from './ReaderBar';
import { SearchSheet } from './SearchSheet';
import { SettingsSheet } from './SettingsSheet';
import { IconButton } from '../ui/IconButton';

interface ReaderHeaderProps extends ControlsVisibility {
  session: ReaderSession;
  onBack(): void;
}

export function ReaderHeader({ session, areControlsShown, onShowControls, onBack }: ReaderHeaderProps): ReactElement {
  const { title, position } = session;
  const [sheetName, setSheetName] = useState<'search' | 'contents' | 'settings' | null>(null);
  const chapterName = useStore(position.store, ({ location }) => getChapterName(title.ebook, location?.offset ?? 0));
  const isOpen = useIsBookOpen(session);
  const { isBookmarked, toggleBookmark } = usePageBookmark(session);
  // The search state is kept here, so that it persists when the sheet closes.
  const search = useBookSearch(session);
  const closeSheet = (): void => setSheetName(null);

  return (
    <>
      {areControlsShown ? (
        <HeaderBar onBack={onBack}>
          {isOpen && (
            <>
              <IconButton
                variant="plain"
                icon="search-outline"
                label="Search this book"
                onPress={() => setSheetName('search')}
              />
              <IconButton
                variant="plain"
                icon="list-outline"
                label="Contents"
                onPress={() => setSheetName('contents')}
              />
              <IconButton
                variant="plain"
                icon="text-outline"
                label="Reader settings"
                onPress={() => setSheetName('settings')}
              />
              <IconButton
                variant="plain"
                icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
                color={isBookmarked ? 'accent' : 'primaryText'}
                label={isBookmarked ? 'Remove bookmark' : 'Add bookmark'}
                onPress={toggleBookmark}
              />
            </>
          )}
        </HeaderBar>
      ) : (
        <CollapsedBar
          bar="header"
          text={chapterName || title.name}
          isBookmarked={isBookmarked}
          onPress={onShowControls}
        />
      )}
      {sheetName === 'search' && <SearchSheet session={session} search={search} onClose={closeSheet} />}
      {sheetName === 'contents' && <ContentsSheet session={session} onClose={closeSheet} />}
      {sheetName === 'settings' && <SettingsSheet onClose={closeSheet} />}
    </>
  );
}
