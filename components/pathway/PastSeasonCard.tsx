import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import type { CatalogItem } from '@/domain/catalog/catalog';
import type { Pathway } from '@/domain/pathway/pathway';
import { usePathwayStatus } from '@/hooks/pathway/use-pathway';

import { PathwayStepRow } from './PathwayStepRow';
import { ItemRowsSkeleton } from '../catalog/ItemRowsSkeleton';
import { ErrorState } from '../ui/ErrorState';
import { ExpandableCard } from '../ui/ExpandableCard';
import { Column } from '../ui/Stack';

interface PastSeasonProps {
  pathway: Pathway;
  onOpenItem(item: CatalogItem): void;
}

function PastSeasonSteps({ pathway, onOpenItem }: PastSeasonProps): ReactElement {
  const { status, error, refetch } = usePathwayStatus(pathway);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!status) return <ItemRowsSkeleton rowCount={2} />;
  return (
    <Column gap="md">
      {status.steps.map((step) => (
        <PathwayStepRow key={step.itemId} step={step} onPress={() => onOpenItem(step.item)} />
      ))}
    </Column>
  );
}

export function PastSeasonCard({ isNewest, ...props }: PastSeasonProps & { isNewest: boolean }): ReactElement {
  const { seasonName, createdAt } = props.pathway;
  return (
    <ExpandableCard label={`Began ${format(createdAt, 'PP')}`} title={seasonName} isInitiallyExpanded={isNewest}>
      <PastSeasonSteps {...props} />
    </ExpandableCard>
  );
}
