import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { useAssessmentResult } from '@/hooks/pathway/use-assessment-result';
import { usePathwayStatus } from '@/hooks/pathway/use-pathway';
import { formatStepCounts } from '@/services/pathway/pathway-status';
import type { PastSeason } from '@/services/pathway/seasons';

import { PathwayStepRow } from './PathwayStepRow';
import { ResultSummary } from './ResultSummary';
import type { SeasonActions } from './season-actions';
import { TriedCommitments } from './TriedCommitments';
import { ItemRowsSkeleton } from '../catalog/ItemRowsSkeleton';
import { ErrorState } from '../ui/ErrorState';
import { ExpandableCard } from '../ui/ExpandableCard';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

interface PastSeasonProps {
  season: PastSeason;
  actions: SeasonActions;
}

function PastSeasonSteps({ season: { pathway, endedAt }, actions }: PastSeasonProps): ReactElement {
  const { status, error, refetch } = usePathwayStatus(pathway, endedAt);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!status) return <ItemRowsSkeleton rowCount={2} />;
  return (
    <Column gap="md">
      <Text role="heading" variant="label" color="secondaryText">
        {formatStepCounts(status)}
      </Text>
      {status.steps.map((step) => (
        <PathwayStepRow key={step.itemId} step={step} onPress={() => actions.onOpenItem(step.item)} />
      ))}
    </Column>
  );
}

export function PastSeasonCard({ season, actions, isNewest }: PastSeasonProps & { isNewest: boolean }): ReactElement {
  const { pathway, endedAt } = season;
  const result = useAssessmentResult(pathway);
  return (
    <ExpandableCard
      label={`Began ${format(pathway.createdAt, 'PP')}`}
      title={pathway.seasonName}
      isInitiallyExpanded={isNewest}
    >
      <Column gap="xl">
        {result && <ResultSummary result={result} onPress={() => actions.onOpenResult(pathway)} />}
        <PastSeasonSteps season={season} actions={actions} />
        <TriedCommitments seasonInterval={{ startMs: pathway.createdAt, endMs: endedAt }} actions={actions} />
      </Column>
    </ExpandableCard>
  );
}
