import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { CardsSkeleton } from './CardsSkeleton';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import { ErrorBanner } from '../ui/ErrorBanner';
import { ErrorState } from '../ui/ErrorState';
import { ScrollContent } from '../ui/ScrollContent';
import { Text } from '../ui/Text';
import { VirtualList } from '../ui/VirtualList';

interface LibraryListProps<Row> {
  rows: readonly Row[];
  renderRow(row: Row): ReactElement;
  emptyState: EmptyStateProps;
  /** A line above the cards. */
  caption?: string;
  footer?: ReactElement;
  /** The search that selected `rows`. The list returns to its top when it changes. */
  query?: string;
  isLoading?: boolean;
  /** Replaces the skeleton of cards. */
  skeleton?: ReactElement;
  /** Set when some or all rows could not be loaded. */
  failure?: { error: Error; onRetry(): void } | null;
}

/** The cards of one Library section, with its loading, empty and error states. */
export function LibraryList<Row extends { id: string }>({
  rows,
  renderRow,
  emptyState,
  caption,
  footer,
  query,
  isLoading,
  skeleton = <CardsSkeleton />,
  failure,
}: LibraryListProps<Row>): ReactElement {
  const listRef = useRef<FlashListRef<Row>>(null);
  useLayoutEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query]);

  if (rows.length === 0) {
    return (
      <ScrollContent>
        {failure && <ErrorState {...failure} />}
        {!failure && (isLoading ? skeleton : <EmptyState {...emptyState} />)}
      </ScrollContent>
    );
  }

  const header = caption ? (
    <Text variant="caption" color="secondaryText" style={styles.row}>
      {caption}
    </Text>
  ) : null;

  return (
    <VirtualList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      ListHeaderComponent={header}
      ListFooterComponent={failure ? <ErrorBanner title="Some items didn’t load" {...failure} /> : footer}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm } });
