import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COVER_WIDTHS, SPACING } from '@/constants/layout';
import type { CatalogItem } from '@/domain/catalog/catalog';
import type { LocalDate } from '@/domain/common/primitives';
import type { Commitment } from '@/domain/practice/commitment';
import { formatDay, OUTCOME_NAMES } from '@/services/practice/practice-wording';

import { OUTCOME_ICONS } from './outcome-icons';
import { SourceCover } from './SourceCover';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface JournalRowProps {
  commitment: Commitment;
  item: CatalogItem | undefined;
  currentDate: LocalDate;
  onOpen(commitment: Commitment): void;
}

function StatusBadge({ commitment, currentDate }: Pick<JournalRowProps, 'commitment' | 'currentDate'>): ReactElement {
  const { outcome, localDate } = commitment;
  if (outcome === null) {
    return <Badge icon="flag-outline" tone="gold" label={localDate > currentDate ? 'Planned' : 'Open'} />;
  }
  const tone = outcome === 'well' ? 'accent' : 'neutral';
  return <Badge icon={OUTCOME_ICONS[outcome]} tone={tone} label={OUTCOME_NAMES[outcome]} />;
}

export function JournalRow({ commitment, item, currentDate, onOpen }: JournalRowProps): ReactElement {
  const { action, localDate, note, source } = commitment;
  return (
    <Touchable style={styles.row} onPress={() => onOpen(commitment)}>
      <SourceCover source={source} item={item} width={COVER_WIDTHS.xs} />
      <Column fill gap="xs">
        <Row wrap gap="sm" justify="space-between">
          <StatusBadge commitment={commitment} currentDate={currentDate} />
          <Text variant="caption" color="secondaryText">
            {formatDay(localDate, currentDate)}
          </Text>
        </Row>
        <Text variant="bodyStrong" numberOfLines={3}>
          {action}
        </Text>
        {note !== '' && (
          <Text variant="caption" color="secondaryText" numberOfLines={3}>
            {note}
          </Text>
        )}
        <Text variant="footnote" color="tertiaryText" numberOfLines={1}>
          {[item?.name ?? source.itemName, source.sectionName].filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, paddingVertical: SPACING.md },
});
