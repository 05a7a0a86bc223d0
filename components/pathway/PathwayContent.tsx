import type { ReactElement } from 'react';

import { GOAL_LABELS, STAGE_LABELS } from '@/constants/pathway-labels';
import type { Pathway } from '@/domain/pathway/pathway';
import { usePathwayStatus } from '@/hooks/pathway/use-pathway';

import { type PathwayActions, PathwayTimeline } from './PathwayTimeline';
import { SeasonEndCard } from './SeasonEndCard';
import { ItemRowsSkeleton } from '../catalog/ItemRowsSkeleton';
import { Chip } from '../ui/Chip';
import { ErrorBanner } from '../ui/ErrorBanner';
import { ErrorState } from '../ui/ErrorState';
import { HorizontalScroll } from '../ui/HorizontalScroll';

interface PathwayContentProps extends PathwayActions {
  pathway: Pathway;
  onStartAssessment(): void;
}

export function PathwayContent({ pathway, onStartAssessment, ...actions }: PathwayContentProps): ReactElement {
  const { status, error, refetch } = usePathwayStatus(pathway);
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
      {status.currentIndex === -1 && <SeasonEndCard status={status} onStartAssessment={onStartAssessment} />}
      <PathwayTimeline pathway={pathway} status={status} {...actions} />
    </>
  );
}
