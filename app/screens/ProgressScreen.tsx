import type { ReactElement } from 'react';

import { JournalSection } from '@/components/practice/JournalSection';
import { StatisticsCard } from '@/components/progress/StatisticsCard';
import { StatisticsSkeleton } from '@/components/progress/StatisticsSkeleton';
import { WeeklyChart } from '@/components/progress/WeeklyChart';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useFinishedIds } from '@/hooks/progress/use-finished-ids';
import { useLearningStatistics } from '@/hooks/progress/use-learning-statistics';
import { useFirstSync } from '@/hooks/sync/use-first-sync';

import type { StackScreenProps } from '../navigation/routes';

export function ProgressScreen({ navigation }: StackScreenProps<'Progress'>): ReactElement {
  const firstSync = useFirstSync();
  const statistics = useLearningStatistics();
  const { titleIds, courseIds, isLoading, error, refetch } = useFinishedIds();

  if (!firstSync.isDone) {
    return (
      <Screen>
        <ScreenHeader title="Progress" onBack={navigation.goBack} />
        <ScrollContent>
          {firstSync.failure ? <ErrorState {...firstSync.failure} /> : <StatisticsSkeleton />}
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Progress" onBack={navigation.goBack} />
      <ScrollContent gap="md">
        <StatisticsCard
          statistics={statistics}
          titleCount={titleIds.length}
          courseCount={isLoading || error ? null : courseIds.length}
        />
        {error && <ErrorBanner title="Your courses didn’t load" error={error} onRetry={refetch} />}
        <WeeklyChart statistics={statistics} />
        <JournalSection
          onOpenCommitment={({ id }) => navigation.navigate('FollowUp', { commitmentId: id })}
          onOpenJournal={() => navigation.navigate('Journal')}
        />
      </ScrollContent>
    </Screen>
  );
}
