import type { ReactElement } from 'react';

import { GOAL_LABELS, STAGE_LABELS } from '@/constants/pathway-labels';
import type { CatalogItem } from '@/domain/catalog/catalog';
import type { Pathway } from '@/domain/pathway/pathway';
import { useAssessmentResult } from '@/hooks/pathway/use-assessment-result';
import { usePathwayStatus } from '@/hooks/pathway/use-pathway';
import { formatSeasonLength } from '@/services/pathway/pathway-status';

import { PathwayTimeline } from './PathwayTimeline';
import { ResultSummary } from './ResultSummary';
import type { SeasonActions } from './season-actions';
import { SeasonEndCard } from './SeasonEndCard';
import { ItemRowsSkeleton } from '../catalog/ItemRowsSkeleton';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ErrorBanner } from '../ui/ErrorBanner';
import { ErrorState } from '../ui/ErrorState';
import { HorizontalScroll } from '../ui/HorizontalScroll';
import { Section } from '../ui/Section';

interface PathwayContentProps {
  pathway: Pathway;
  actions: SeasonActions;
  onStartItem(item: CatalogItem): void;
  onStartAssessment(): void;
}

export function PathwayContent({
  pathway,
  actions,
  onStartItem,
  onStartAssessment,
}: PathwayContentProps): ReactElement {
  const { status, error, refetch } = usePathwayStatus(pathway);
  const result = useAssessmentResult(pathway);
  const { assessment } = pathway;

  if (!status) return error ? <ErrorState error={error} onRetry={refetch} /> : <ItemRowsSkeleton />;
  return (
    <>
      {assessment && (
        <HorizontalScroll>
          {assessment.goals.map((goal) => (
            <Chip key={goal} label={GOAL_LABELS[goal]} />
          ))}
          <Chip label={STAGE_LABELS[assessment.stage]} icon="trending-up" />
        </HorizontalScroll>
      )}
      {error && <ErrorBanner title="Your course progress didn’t load" error={error} onRetry={refetch} />}
      {status.currentIndex === -1 && (
        <SeasonEndCard pathway={pathway} status={status} actions={actions} onStartAssessment={onStartAssessment} />
      )}
      {result && (
        <Card>
          <ResultSummary result={result} onPress={() => actions.onOpenResult(pathway)} />
        </Card>
      )}
      <Section title={formatSeasonLength(status)}>
        <PathwayTimeline pathway={pathway} status={status} onOpenItem={actions.onOpenItem} onStartItem={onStartItem} />
      </Section>
    </>
  );
}
