import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { formatCount } from '@/domain/common/format';
import type { Highlight } from '@/domain/sync/records';
import { useItemSummaries } from '@/hooks/catalog/use-item-summaries';
import { useMarkdownExport } from '@/hooks/library/use-highlight-sharing';
import { useNewestRecords } from '@/hooks/library/use-newest-records';
import { searchHighlights } from '@/services/library/highlight-search';

import { HighlightCard } from './HighlightCard';
import type { LibraryActions } from './library-actions';
import { LibraryList } from './LibraryList';
import { QuoteSheet } from './QuoteSheet';
import { NoteSheet } from '../reader/NoteSheet';
import type { EmptyStateProps } from '../ui/EmptyState';
import { ErrorBanner } from '../ui/ErrorBanner';
import { FixedContent } from '../ui/FixedContent';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';
import { Column, Row } from '../ui/Stack';

const NO_HIGHLIGHTS_STATE: EmptyStateProps = {
  icon: 'color-wand-outline',
  title: 'No highlights yet',
  message: 'Press and hold a passage while you read to keep it here, with a note if you like.',
};
const NO_MATCHES_STATE: EmptyStateProps = {
  icon: 'search-outline',
  title: 'No highlights match',
  message: 'Search looks at passages, notes, titles and authors. Try fewer words.',
};

export function HighlightsSection({ actions }: { actions: LibraryActions }): ReactElement {
  const { records: highlights, isLoading, failure } = useNewestRecords('highlight');
  const { itemById, error, refetch } = useItemSummaries(highlights.map(({ titleId }) => titleId));
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);
  const matches = useMemo(() => searchHighlights(highlights, query, itemById), [highlights, query, itemById]);
  const markdownExport = useMarkdownExport(itemById);
  const [sharedHighlight, setSharedHighlight] = useState<Highlight | null>(null);
  const [annotatedHighlight, setAnnotatedHighlight] = useState<Highlight | null>(null);
  const browseAction = { label: 'Find a book', onPress: actions.onBrowseCatalog };

  return (
    <>
      {highlights.length > 0 && (
        <FixedContent>
          <Row gap="sm">
            <Column fill>
              <SearchField
                label="Search highlights"
                placeholder={`Search ${formatCount(highlights.length, 'highlight')}`}
                value={searchText}
                onChangeText={setSearchText}
              />
            </Column>
            <IconButton
              icon="share-outline"
              label={`Export ${formatCount(matches.length, 'highlight')} as Markdown`}
              disabled={matches.length === 0 || error !== null || markdownExport.isPending}
              onPress={() => markdownExport.mutate(matches)}
            />
          </Row>
          {error && <ErrorBanner title="Book names didn’t load" error={error} onRetry={refetch} />}
        </FixedContent>
      )}
      <LibraryList
        rows={matches}
        query={query}
        isLoading={isLoading}
        failure={failure}
        emptyState={highlights.length > 0 ? NO_MATCHES_STATE : { ...NO_HIGHLIGHTS_STATE, action: browseAction }}
        renderRow={(highlight) => (
          <HighlightCard
            highlight={highlight}
            titleName={itemById.get(highlight.titleId)?.name}
            onOpen={actions.onOpenHighlight}
            onEditNote={setAnnotatedHighlight}
            onShare={setSharedHighlight}
          />
        )}
      />
      {annotatedHighlight && <NoteSheet highlight={annotatedHighlight} onClose={() => setAnnotatedHighlight(null)} />}
      {sharedHighlight && (
        <QuoteSheet
          highlight={sharedHighlight}
          item={itemById.get(sharedHighlight.titleId)}
          onClose={() => setSharedHighlight(null)}
        />
      )}
    </>
  );
}
