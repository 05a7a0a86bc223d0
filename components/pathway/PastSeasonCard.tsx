import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import type { CatalogItem } from '@/domain/catalog/catalog';
import { usePathwayStatus } from '@/hooks/pathway/use-pathway';
import { formatStepCounts } from '@/services/pathway/pathway-status';
import type { PastSeason } from '@/services/pathway/seasons';

import { PathwayStepRow } from './PathwayStepRow';
import { ItemRowsSkeleton } from '../catalog/ItemRowsSkeleton';
import { ErrorState } from '../ui/ErrorState';
import { ExpandableCard } from '../ui/ExpandableCard';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

interface PastSeasonProps {
  season: PastSeason;
  onOpenItem(item: CatalogItem): void;
}

function PastSeasonSteps({ season: { pathway, endedAt }, onOpenItem }: PastSeasonProps): ReactElement {
  const { status, error, refetch } = usePathwayStatus(pathway, endedAt);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!status) return <ItemRowsSkeleton rowCount={2} />;
  return (
    <Column gap="md">
      <Text variant="captionStrong" color="secondaryText">
        {formatStepCounts(status)}
      </Text>
      {status.steps.map((step) => (
        <PathwayStepRow key={step.itemId} step={step} onPress={() => onOpenItem(step.item)} />
      ))}
    </Column>
  );
}

export function PastSeasonCard({ isNewest, ...props }: PastSeasonProps & { isNewest: boolean }): ReactElement {
  const { seasonName, createdAt } = props.season.pathway;
  return (
    <ExpandableCard label={`Began ${format(createdAt, 'PP')}`} title={seasonName} isInitiallyExpanded={isNewest}>
      <PastSeasonSteps {...props} />
    </ExpandableCard>
  );
}
