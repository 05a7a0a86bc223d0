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
import { useFirstSync } from '@/hooks/sync/use-first-sync';

import { useSeasonActions } from '../hooks/use-season-actions';
import type { StackScreenProps } from '../navigation/routes';

export function PastSeasonsScreen({ navigation }: StackScreenProps<'PastSeasons'>): ReactElement {
  const pastSeasons = useStore(useServices().pathways.store, (state) => state.pastSeasons);
  const firstSync = useFirstSync();
  const actions = useSeasonActions();

  return (
    <Screen>
      <ScreenHeader title="Past seasons" onBack={navigation.goBack} />
      <ScrollContent gap="md">
        {pastSeasons.map((season, index) => (
          <PastSeasonCard key={season.pathway.id} season={season} isNewest={index === 0} actions={actions} />
        ))}
        {firstSync.failure && <ErrorState {...firstSync.failure} />}
        {firstSync.isLoading && <ItemRowsSkeleton rowCount={3} />}
        {firstSync.isDone && pastSeasons.length === 0 && (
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
