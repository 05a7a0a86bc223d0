import type { ReactElement } from 'react';

import type { CatalogItem } from '@/domain/catalog/catalog';
import type { CatalogSearch } from '@/hooks/catalog/use-catalog-search';

import { ItemRowsSkeleton } from './ItemRowsSkeleton';
import type { ButtonProps } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { ErrorState } from '../ui/ErrorState';
import { ScrollContent } from '../ui/ScrollContent';
import { VirtualList } from '../ui/VirtualList';

interface CatalogResultsProps {
  search: CatalogSearch;
  renderRow(item: CatalogItem): ReactElement;
  header?: ReactElement;
  emptyState: ReactElement;
  /** Offered under Retry. */
  errorAction?: ButtonProps;
}

/** The pages of a catalog search, with its loading, empty and error states. */
export function CatalogResults({
  search,
  renderRow,
  header,
  emptyState,
  errorAction,
}: CatalogResultsProps): ReactElement {
  const { items, error, isFetchNextPageError, hasNextPage, fetchNextPage, refetch } = search;

  if ((error && !isFetchNextPageError) || !items?.length) {
    return (
      <ScrollContent>
        {header}
        {error && <ErrorState error={error} onRetry={refetch} secondaryAction={errorAction} />}
        {!error && (items ? emptyState : <ItemRowsSkeleton />)}
      </ScrollContent>
    );
  }

  const footer = error ? (
    <ErrorBanner title="The rest didn’t load" error={error} onRetry={fetchNextPage} />
  ) : (
    <ItemRowsSkeleton rowCount={1} />
  );

  return (
    <VirtualList
      // `key` resets the scroll offset when the first result changes.
      key={items[0]?.id}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      ListFooterComponent={hasNextPage ? footer : null}
      onEndReached={fetchNextPage}
      onEndReachedThreshold={1}
    />
  );
}
