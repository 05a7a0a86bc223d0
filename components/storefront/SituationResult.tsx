import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COVER_WIDTHS, SPACING } from '@/constants/layout';
import { formatPageLength, type SituationPage } from '@/domain/storefront/storefront';
import { useHasLargeText } from '@/hooks/theme/use-has-large-text';
import { listPageItems } from '@/services/storefront/select-covers';

import { CoverFan } from './CoverFan';
import { TintedCard } from './TintedCard';
import { GroupHeading } from '../ui/GroupHeading';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The situation page that a search offers above its titles. */
export function SituationResult({ page, onPress }: { page: SituationPage; onPress(): void }): ReactElement {
  const items = listPageItems(page);
  const hasLargeText = useHasLargeText();
  return (
    <Column gap="xs" style={styles.container}>
      <GroupHeading>Situation</GroupHeading>
      <TintedCard item={items[0]} style={styles.card} onPress={onPress}>
        <Column fill gap="xs">
          <Text variant="smallTitle">{page.name}</Text>
          <Text variant="captionStrong" color="accent">
            {formatPageLength(page)}
          </Text>
        </Column>
        {!hasLargeText && <CoverFan items={items} coverWidth={COVER_WIDTHS.sm} />}
      </TintedCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.xs },
  card: { flexDirection: 'row', alignItems: 'center' },
});
