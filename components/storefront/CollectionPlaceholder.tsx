import type { ReactElement } from 'react';

import { SPACING } from '@/constants/layout';
import type { StorefrontResult } from '@/hooks/storefront/use-storefront';

import { ItemRowsSkeleton } from '../catalog/ItemRowsSkeleton';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { ScrollContent } from '../ui/ScrollContent';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column } from '../ui/Stack';

interface CollectionPlaceholderProps {
  result: StorefrontResult<unknown>;
  /** Shown when the storefront has loaded without the page or shelf. */
  removedTitle: string;
  onOpenCatalog(): void;
}

/** The loading, failed and removed states of a situation page or a shelf. */
export function CollectionPlaceholder({
  result,
  removedTitle,
  onOpenCatalog,
}: CollectionPlaceholderProps): ReactElement {
  const { isLoading, error, refetch } = result;
  return (
    <ScrollContent>
      {error && <ErrorState error={error} onRetry={refetch} />}
      {isLoading && (
        <>
          <Skeleton>
            <Column gap="md" align="center">
              <SkeletonBlock width="75%" height={SPACING.xxxl} />
              <SkeletonBlock width="40%" />
            </Column>
          </Skeleton>
          <ItemRowsSkeleton rowCount={4} />
        </>
      )}
      {!error && !isLoading && (
        <EmptyState
          icon="archive-outline"
          title={removedTitle}
          message="Our editors have replaced it. Your progress is kept."
          action={{ label: 'Browse the catalog', onPress: onOpenCatalog }}
        />
      )}
    </ScrollContent>
  );
}
