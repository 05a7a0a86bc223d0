import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { formatCount } from '@/domain/common/format';
import type { Commitment } from '@/domain/practice/commitment';
import { useItemSummaries } from '@/hooks/catalog/use-item-summaries';
import { useCommitments } from '@/hooks/practice/use-commitments';
import { useJournalExport } from '@/hooks/practice/use-journal-export';
import { useCurrentDate } from '@/hooks/progress/use-current-date';
import { useFirstSync } from '@/hooks/sync/use-first-sync';
import { searchCommitments } from '@/services/practice/journal-search';

import { JournalRow } from './JournalRow';
import { LibraryList } from '../library/LibraryList';
import { Card } from '../ui/Card';
import type { EmptyStateProps } from '../ui/EmptyState';
import { FixedContent } from '../ui/FixedContent';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';
import { Column, Row } from '../ui/Stack';

export const EMPTY_JOURNAL: EmptyStateProps = {
  icon: 'flag-outline',
  title: 'Nothing tried yet',
  message: 'Tap “Try this” on an idea or a highlight and pick a day. How it went is kept here.',
};
const NO_MATCHES_STATE: EmptyStateProps = {
  icon: 'search-outline',
  title: 'No commitments match',
  message: 'Search looks at actions, notes, passages and titles. Try fewer words.',
};

interface JournalListProps {
  onOpenCommitment(commitment: Commitment): void;
  onAskCompanion(): void;
}

/** Every commitment, with search and export. */
export function JournalList({ onOpenCommitment, onAskCompanion }: JournalListProps): ReactElement {
  const commitments = useCommitments();
  const { isLoading, failure } = useFirstSync();
  const { itemById } = useItemSummaries(commitments.map(({ source }) => source.itemId));
  const currentDate = useCurrentDate();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);
  const matches = useMemo(() => searchCommitments(commitments, query, itemById), [commitments, query, itemById]);
  const journalExport = useJournalExport();
  const askAction = { label: 'Ask the companion', onPress: onAskCompanion };

  return (
    <>
      {commitments.length > 0 && (
        <FixedContent>
          <Row gap="sm">
            <Column fill>
              <SearchField
                label="Search your journal"
                placeholder="Search journal"
                value={searchText}
                onChangeText={setSearchText}
              />
            </Column>
            <IconButton
              icon="share-outline"
              label={`Export ${formatCount(matches.length, 'commitment')} as Markdown`}
              disabled={matches.length === 0 || journalExport.isPending}
              onPress={() => journalExport.mutate(matches)}
            />
          </Row>
        </FixedContent>
      )}
      <LibraryList
        rows={matches}
        caption={formatCount(matches.length, 'commitment')}
        query={query}
        isLoading={isLoading && commitments.length === 0}
        failure={failure}
        emptyState={commitments.length > 0 ? NO_MATCHES_STATE : { ...EMPTY_JOURNAL, action: askAction }}
        renderRow={(commitment) => (
          <Card padding="xs">
            <Column style={styles.row}>
              <JournalRow
                commitment={commitment}
                item={itemById.get(commitment.source.itemId)}
                currentDate={currentDate}
                onOpen={onOpenCommitment}
              />
            </Column>
          </Card>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: SPACING.md } });
