import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { getCatalogItemId, hasPosition } from '@/domain/sync/records';
import type { PathwayStep } from '@/services/pathway/pathway-status';

import { StepBadges } from './StepBadges';
import { Cover } from '../catalog/Cover';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

function getActivityName(item: CatalogItem): string {
  if (item.kind === 'course') return 'course';
  return item.hasEbook ? 'reading' : 'listening';
}

interface CurrentStepCardProps {
  step: PathwayStep;
  stepNumber: number;
  onStart(item: CatalogItem): void;
  onSkip(): void;
}

export function CurrentStepCard({ step, stepNumber, onStart, onSkip }: CurrentStepCardProps): ReactElement {
  const { item } = step;
  const isStarted = useStore(useServices().records.store, ({ progress }) =>
    [...progress.values()].some((record) => getCatalogItemId(record) === item.id && hasPosition(record)),
  );

  return (
    <Card role="group" aria-label={`Current: step ${stepNumber}`} outline="accent" padding="md" gap="md">
      <Row gap="md">
        <Cover item={item} />
        <Column fill gap="xs">
          <Text variant="label" color="accent">
            Current
          </Text>
          <Text variant="smallTitle" numberOfLines={3}>
            {item.name}
          </Text>
          <Text variant="caption" color="secondaryText">
            {step.reason}
          </Text>
          <StepBadges item={item} />
        </Column>
      </Row>
      <Row gap="sm" align="stretch">
        <Button
          isSmall
          fill
          label={isStarted ? 'Continue' : `Start ${getActivityName(item)}`}
          onPress={() => onStart(item)}
        />
        <Button isSmall isAdvancing variant="secondary" label="Skip" onPress={onSkip} />
      </Row>
    </Card>
  );
}
