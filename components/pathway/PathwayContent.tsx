import type { ReactElement } from 'react';

import { GOAL_LABELS, STAGE_LABELS } from '@/constants/pathway-labels';
import type { Pathway } from '@/domain/pathway/pathway';
import { usePathwayStatus } from '@/hooks/pathway/use-pathway';

import { type PathwayActions, PathwayTimeline } from './PathwayTimeline';
import { ItemRowsSkeleton } from '../catalog/ItemRowsSkeleton';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Celebration } from '../ui/Celebration';
import { Chip } from '../ui/Chip';
import { ErrorState } from '../ui/ErrorState';
import { HorizontalScroll } from '../ui/HorizontalScroll';
import { Text } from '../ui/Text';

interface PathwayContentProps extends PathwayActions {
  pathway: Pathway;
  onStartAssessment(): void;
}

export function PathwayContent({ pathway, onStartAssessment, ...actions }: PathwayContentProps): ReactElement {
  const { status, error, refetch } = usePathwayStatus(pathway);
  const { assessment } = pathway;

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!status) return <ItemRowsSkeleton />;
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
      {status.currentIndex === -1 && (
        <Card gap="md">
          <Celebration />
          <Text role="heading" variant="title" align="center">
            Season complete
          </Text>
          <Text color="secondaryText" align="center">
            You’re not where you started. Twelve questions will show what to work on next.
          </Text>
          <Button label="Start a new season" onPress={onStartAssessment} />
        </Card>
      )}
      <PathwayTimeline status={status} {...actions} />
    </>
  );
}
