import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { UNLISTED_LABEL } from '@/constants/catalog-labels';
import { COVER_WIDTHS } from '@/constants/layout';
import { formatItemLength } from '@/domain/catalog/item-length';
import { useHasLargeText } from '@/hooks/theme/use-has-large-text';
import type { PathwayStep } from '@/services/pathway/pathway-status';

import { StepBadges } from './StepBadges';
import { Cover } from '../catalog/Cover';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';

interface PathwayStepRowProps {
  step: PathwayStep;
  onPress(): void;
  /** Undefined in a past season. */
  onRestore?(): void;
}

function formatStepCaption({ completedAt, item, state, reason }: PathwayStep): string {
  if (state === 'open') return reason;
  if (state === 'unavailable') return UNLISTED_LABEL;
  const stateText = completedAt === null ? 'Skipped' : `Finished ${format(completedAt, 'MMM d')}`;
  return [stateText, formatItemLength(item)].filter(Boolean).join(' · ');
}

export function PathwayStepRow({ step, onPress, onRestore }: PathwayStepRowProps): ReactElement {
  const { item, state } = step;
  const hasLargeText = useHasLargeText();
  const Stack = hasLargeText ? Column : Row;
  return (
    <Stack gap="sm">
      <Touchable style={!hasLargeText && styles.link} onPress={onPress}>
        <Row gap="md">
          <Cover item={item} width={COVER_WIDTHS.sm} />
          <Column fill gap="xs">
            <Text variant="smallTitle" color={state === 'open' ? 'primaryText' : 'secondaryText'} numberOfLines={3}>
              {item.name}
            </Text>
            <Text variant="caption" color="secondaryText">
              {formatStepCaption(step)}
            </Text>
            {state === 'open' && <StepBadges item={item} />}
          </Column>
        </Row>
      </Touchable>
      {state === 'skipped' && onRestore && (
        <TextButton isSmall isAdvancing label="Restore" aria-label={`Restore ${item.name}`} onPress={onRestore} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ link: { flex: 1 } });
