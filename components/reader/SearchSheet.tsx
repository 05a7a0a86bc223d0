import type { ReactElement } from 'react';

import { formatCount } from '@/domain/common/format';
import { convertOffsetToPercent } from '@/domain/reader/ebook-position';
import { MAX_SEARCH_MATCH_COUNT, type SearchMatch } from '@/domain/reader/reader-protocol';
import type { BookSearch } from '@/hooks/reader/use-book-search';
import { useReaderTheme } from '@/hooks/reader/use-reader-theme';
import type { ReaderSession } from '@/services/reader/reader-session';
import { formatPosition, getChapterName } from '@/services/reader/reading-position';
import { getOpenSample } from '@/services/sample/edition';

import { PassageRow } from './PassageRow';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import { FixedContent } from '../ui/FixedContent';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { VirtualList } from '../ui/VirtualList';

const PROMPT: EmptyStateProps = {
  icon: 'search',
  title: 'Find a passage',
  message: 'Type a word, a name or part of a sentence.',
};
const NO_MATCHES: EmptyStateProps = {
  icon: 'search',
  title: 'Not in this book',
  message: 'Check the spelling, or try fewer words.',
};
const NO_SAMPLE_MATCHES: EmptyStateProps = {
  icon: 'search',
  title: 'Not in this sample',
  message: 'Search covers the whole book once you unlock it.',
};

interface SearchSheetProps {
  session: ReaderSession;
  search: BookSearch;
  onClose(): void;
}

function EmptyResults({ text, matches, isSample }: BookSearch & { isSample: boolean }): ReactElement {
  if (text.trim() === '') return <EmptyState {...PROMPT} />;
  if (matches) return <EmptyState {...(isSample ? NO_SAMPLE_MATCHES : NO_MATCHES)} />;
  return (
    <Skeleton gap="md">
      <SkeletonBlock width="40%" />
      <SkeletonBlock />
      <SkeletonBlock width="75%" />
    </Skeleton>
  );
}

export function SearchSheet({ session, search, onClose }: SearchSheetProps): ReactElement {
  const { ebook } = session.title;
  const isSample = getOpenSample(session.title) !== null;
  const { text, setText, matches = [] } = search;
  const { colors } = useReaderTheme();

  function openMatch({ cfiRange, offset }: SearchMatch): void {
    session.position.goToTarget({ cfi: cfiRange, offset, isMarked: true }, 'visit');
    onClose();
  }

  return (
    <Sheet title="Search" height="full" onClose={onClose}>
      <FixedContent>
        <SearchField
          autoFocus={text === ''}
          label="Search this book"
          placeholder="Word or phrase"
          value={text}
          onChangeText={setText}
        />
        {matches.length > 0 && (
          <Text role="status" variant="caption" color="secondaryText">
            {`${matches.length === MAX_SEARCH_MATCH_COUNT ? 'The first ' : ''}${formatCount(matches.length, 'result')}${isSample ? ' in this sample' : ''}`}
          </Text>
        )}
      </FixedContent>
      <VirtualList
        data={matches}
        ListEmptyComponent={<EmptyResults {...search} isSample={isSample} />}
        renderItem={({ item: match }) => (
          <PassageRow
            caption={formatPosition(convertOffsetToPercent(ebook, match.offset), getChapterName(ebook, match.offset))}
            onPress={() => openMatch(match)}
          >
            {match.textBefore}
            <Text variant="quotation" style={{ backgroundColor: colors.mark }}>
              {match.text}
            </Text>
            {match.textAfter}
          </PassageRow>
        )}
      />
    </Sheet>
  );
}
