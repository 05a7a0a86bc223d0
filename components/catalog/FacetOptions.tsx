import type { ReactElement } from 'react';

import { SPACING } from '@/constants/layout';
import type { Facet } from '@/domain/catalog/catalog-endpoints';

import { ErrorState } from '../ui/ErrorState';
import { OptionRow } from '../ui/OptionRow';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const SKELETON_WIDTHS = ['60%', '45%', '70%', '50%'] as const;

export interface FacetSelection {
  selectedId: string | undefined;
  onSelect(facet: Facet): void;
  /** Adds a first option that removes the selection. */
  clearOption?: { label: string; onPress(): void };
}

interface FacetOptionsProps extends FacetSelection {
  facets: readonly Facet[] | undefined;
  error: Error | null;
  onRetry(): void;
}

export function FacetOptions({
  facets,
  error,
  onRetry,
  selectedId,
  onSelect,
  clearOption,
}: FacetOptionsProps): ReactElement {
  if (!facets && error) return <ErrorState error={error} onRetry={onRetry} />;
  if (!facets) {
    return (
      <Skeleton gap="xxl">
        {SKELETON_WIDTHS.map((width) => (
          <SkeletonBlock key={width} width={width} height={SPACING.xxl} />
        ))}
      </Skeleton>
    );
  }

  return (
    <Column role="radiogroup">
      {clearOption && <OptionRow isSelected={selectedId === undefined} {...clearOption} />}
      {facets.map((facet) => (
        <OptionRow
          key={facet.id}
          label={facet.name}
          value={String(facet.itemCount)}
          isSelected={facet.id === selectedId}
          onPress={() => onSelect(facet)}
        />
      ))}
      {facets.length === 0 && <Text color="secondaryText">Nothing matches.</Text>}
    </Column>
  );
}
