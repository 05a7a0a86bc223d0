import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COVER_WIDTHS, SPACING } from '@/constants/layout';
import type { SectionResult } from '@/domain/catalog/catalog-endpoints';
import { getTextFormat } from '@/domain/catalog/sections';
import { formatDuration } from '@/domain/common/format';
import { isSectionFree } from '@/domain/sample/sample-sections';
import { useIsFormatLocked } from '@/hooks/billing/use-is-format-locked';

import { Cover } from './Cover';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ICON_BY_FORMAT = { ebook: 'book-outline', audio: 'headset-outline', course: 'play-outline' } as const;

interface SectionResultRowProps {
  result: SectionResult;
  onPress(): void;
}

function formatSource({ item, section }: SectionResult): string {
  if (section.number === null) return item.name;
  return `${item.kind === 'course' ? 'Lesson' : 'Chapter'} ${section.number} · ${item.name}`;
}

export function SectionResultRow({ result, onPress }: SectionResultRowProps): ReactElement {
  const { item, section } = result;
  const format = getTextFormat(item);
  const isLocked = useIsFormatLocked()(item, format) && !isSectionFree(result);
  const source = formatSource(result);
  const duration = formatDuration(section.durationSec);
  const label = [section.name, source, duration, isLocked && 'locked'].filter(Boolean).join(', ');

  return (
    <Touchable aria-label={label} style={styles.row} onPress={onPress}>
      <Cover item={item} width={COVER_WIDTHS.xs} />
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={2}>
          {section.name}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {source}
        </Text>
      </Column>
      <Row gap="xs">
        <Icon
          name={isLocked ? 'lock-closed' : ICON_BY_FORMAT[format]}
          size="xs"
          color={isLocked ? 'goldText' : 'secondaryText'}
        />
        <Text variant="caption" color="secondaryText">
          {duration}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
});
