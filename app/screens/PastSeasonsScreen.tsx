import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ItemRowsSkeleton } from '@/components/catalog/ItemRowsSkeleton';
import { PastSeasonCard } from '@/components/pathway/PastSeasonCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useServices } from '@/contexts/ServicesContext';
import { mergePathways } from '@/domain/pathway/pathway';
import { listPathwaysEndpoint } from '@/domain/pathway/pathway-endpoints';
import { useEndpointQuery } from '@/hooks/api/use-endpoint-query';

import { useItemActions } from '../hooks/use-item-actions';
import type { StackScreenProps } from '../navigation/routes';

export function PastSeasonsScreen({ navigation }: StackScreenProps<'PastSeasons'>): ReactElement {
  const { currentPathway, pendingPathways } = useStore(useServices().pathways.store);
  const { data, error, isLoading, refetch } = useEndpointQuery(listPathwaysEndpoint, {}, { staleTime: 0 });
  const { onOpenItem } = useItemActions();
  const pastPathways = mergePathways([...(data?.pathways ?? []), ...pendingPathways]).filter(
    ({ id }) => id !== currentPathway?.id,
  );

  return (
    <Screen>
      <ScreenHeader title="Past seasons" onBack={navigation.goBack} />
      <ScrollContent gap="md">
        {pastPathways.map((pathway, index) => (
          <PastSeasonCard key={pathway.id} pathway={pathway} isNewest={index === 0} onOpenItem={onOpenItem} />
        ))}
        {isLoading && <ItemRowsSkeleton rowCount={3} />}
        {error && <ErrorState error={error} onRetry={refetch} />}
        {!isLoading && !error && pastPathways.length === 0 && (
          <EmptyState
            icon="time-outline"
            title="No past seasons yet"
            message="When you retake the assessment, the season you leave is kept here."
            action={{ label: 'Back to my pathway', onPress: () => navigation.popTo('Tabs', { screen: 'Pathway' }) }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
