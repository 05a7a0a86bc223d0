import type { ReactElement } from 'react';

import { COVER_WIDTHS } from '@/constants/layout';
import type { CatalogItem } from '@/domain/catalog/catalog';
import type { Pathway } from '@/domain/pathway/pathway';
import { usePathwayStatus } from '@/hooks/pathway/use-pathway';
import { formatStepCounts, getStepNumber, isSeasonComplete } from '@/services/pathway/pathway-status';

import { StepSummary } from './StepSummary';
import { ItemRowsSkeleton } from '../catalog/ItemRowsSkeleton';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Touchable } from '../ui/Touchable';

interface SeasonRecommendationProps {
  pathway: Pathway;
  onOpenItem(item: CatalogItem): void;
  onStartAssessment(): void;
}

export function SeasonRecommendation({
  pathway,
  onOpenItem,
  onStartAssessment,
}: SeasonRecommendationProps): ReactElement {
  const { status, error, refetch } = usePathwayStatus(pathway);
  const { seasonName } = pathway;

  if (error) return <ErrorBanner title={seasonName} error={error} onRetry={refetch} />;
  if (!status) return <ItemRowsSkeleton rowCount={1} />;

  const step = status.steps[status.currentIndex];
  if (!step) {
    const isComplete = isSeasonComplete(status);
    return (
      <Banner
        icon={isComplete ? 'trophy' : 'trail-sign-outline'}
        tone={isComplete ? 'gold' : 'accent'}
        title={isComplete ? `${seasonName} is complete` : `No steps left in ${seasonName}`}
        message={isComplete ? 'Find out what to work on next.' : formatStepCounts(status)}
        action={{ label: 'New season', onPress: onStartAssessment }}
      />
    );
  }

  return (
    <Touchable onPress={() => onOpenItem(step.item)}>
      <Card>
        <StepSummary
          step={step}
          label={`${seasonName} · ${getStepNumber(status, status.currentIndex)} of ${status.stepCount}`}
          labelColor="goldText"
          coverWidth={COVER_WIDTHS.lg}
        />
      </Card>
    </Touchable>
  );
}
