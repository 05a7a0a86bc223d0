import type { ReactElement } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { getCatalogItemId } from '@/domain/sync/records';
import { useRecords } from '@/hooks/sync/use-records';
import type { PathwayStep } from '@/services/pathway/pathway-status';

import { StepSummary } from './StepSummary';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';

function getActivityName(item: CatalogItem): string {
  if (item.kind === 'course') return 'course';
  return item.hasEbook ? 'reading' : 'listening';
}

export function CurrentStepCard({
  step,
  onStart,
}: {
  step: PathwayStep;
  onStart(item: CatalogItem): void;
}): ReactElement {
  const { pathways, toasts } = useServices();
  const { item } = step;
  const isStarted = useRecords('progress').some((progress) => getCatalogItemId(progress) === item.id);

  function skipStep(): void {
    pathways.setItemSkipped(item.id, true);
    toasts.showToast({
      message: `Skipped ${item.name}`,
      action: { label: 'Undo', onPress: () => pathways.setItemSkipped(item.id, false) },
    });
  }

  return (
    <Card role="group" aria-label={`Current: step ${step.order + 1}`} outline="accent" padding="md" gap="md">
      <StepSummary step={step} label="Current" labelColor="accent" />
      <Row gap="sm" align="stretch">
        <Button
          isSmall
          fill
          label={isStarted ? 'Continue' : `Start ${getActivityName(item)}`}
          onPress={() => onStart(item)}
        />
        <Button isSmall isAdvancing variant="secondary" label="Skip" onPress={skipStep} />
      </Row>
    </Card>
  );
}
