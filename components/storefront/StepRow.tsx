import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COVER_WIDTHS, SPACING } from '@/constants/layout';
import { formatDuration } from '@/domain/common/format';
import type { SituationStep } from '@/domain/storefront/storefront';
import { useStepAccess } from '@/hooks/storefront/use-step-access';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';

import { Cover } from '../catalog/Cover';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { StepMarker } from '../ui/StepMarker';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const LABEL_BY_TARGET_KIND = { ebook: 'read', audio: 'listen', lesson: 'lesson' } as const;

interface StepRowProps {
  step: SituationStep;
  number: number;
  isDone: boolean;
  isCurrent: boolean;
  onPress(): void;
}

export function StepRow({ step, number, isDone, isCurrent, onPress }: StepRowProps): ReactElement {
  const { item, section } = step;
  const access = useStepAccess()(step);
  const isNarrowWindow = useIsNarrowWindow();
  const caption = `${formatDuration(section.durationSec)} ${LABEL_BY_TARGET_KIND[section.target.kind]} · ${item.name}`;
  const label = [`Step ${number}: ${section.name}`, caption, access !== 'unlocked' && access, isDone && 'done'];

  return (
    <Touchable aria-label={label.filter(Boolean).join(', ')} style={styles.row} onPress={onPress}>
      <StepMarker isDone={isDone} isCurrent={isCurrent} label={number} />
      <Column fill>
        <Text variant="bodyStrong" color={isDone ? 'secondaryText' : 'primaryText'} numberOfLines={3}>
          {section.name}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {caption}
        </Text>
      </Column>
      {access === 'free' && <Badge label="Free" />}
      {access === 'locked' && <Icon name="lock-closed" size="sm" color="goldText" />}
      {!isNarrowWindow && <Cover item={item} width={COVER_WIDTHS.xs} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
});
