import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COVER_WIDTHS, SPACING } from '@/constants/layout';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { formatPageDuration, type SituationPage } from '@/domain/storefront/storefront';
import { useDoneStepIds } from '@/hooks/storefront/use-done-step-ids';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';

import { CoverFan } from './CoverFan';
import { TintedCard } from './TintedCard';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export const MIN_TILE_HEIGHT = 138;

interface SituationTileProps {
  page: SituationPage;
  coverItems: readonly CatalogItem[];
  onPress(): void;
}

function formatStatus(page: SituationPage, doneCount: number): string {
  if (doneCount === 0) return formatPageDuration(page);
  return doneCount === page.steps.length ? 'Done' : `${doneCount} of ${page.steps.length}`;
}

export function SituationTile({ page, coverItems, onPress }: SituationTileProps): ReactElement {
  const status = formatStatus(page, useDoneStepIds(page).length);
  const isNarrowWindow = useIsNarrowWindow();
  const coverWidth = isNarrowWindow ? COVER_WIDTHS.xs : COVER_WIDTHS.sm;
  return (
    <TintedCard
      item={coverItems[0]}
      aria-label={`${page.shortName}, ${status}`}
      style={[styles.tile, !isNarrowWindow && styles.tallTile]}
      onPress={onPress}
    >
      <Text isCompact variant="smallTitle" numberOfLines={3}>
        {page.shortName}
      </Text>
      <Row gap="xs" align="flex-end" justify="space-between">
        <Text isCompact variant="caption" color="secondaryText">
          {status}
        </Text>
        <CoverFan items={coverItems} coverWidth={coverWidth} />
      </Row>
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.xs, padding: SPACING.md },
  tallTile: { minHeight: MIN_TILE_HEIGHT },
});
