import type { ReactElement } from 'react';

import { DailyGoalCard } from '@/components/progress/DailyGoalCard';
import { StatisticsSkeleton } from '@/components/progress/StatisticsSkeleton';
import { StatisticTile } from '@/components/progress/StatisticTile';
import { WeeklyChart } from '@/components/progress/WeeklyChart';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Row } from '@/components/ui/Stack';
import { useFinishedIds } from '@/hooks/progress/use-finished-ids';
import { useLearningStatistics } from '@/hooks/progress/use-learning-statistics';
import { useFirstSync } from '@/hooks/sync/use-first-sync';
import { formatHours } from '@/services/progress/learning-statistics';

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
        <Row gap="md" align="stretch">
          <StatisticTile label="Day streak" value={statistics.streakDayCount} icon="flame" iconColor="goldText" />
          <StatisticTile label="Hours learned" value={formatHours(statistics.durationSecByDate.values())} icon="time" />
        </Row>
        <Row gap="md" align="stretch">
          <StatisticTile label="Titles finished" value={titleIds.length} icon="book" />
          <StatisticTile label="Courses completed" value={isLoading || error ? '–' : courseIds.length} icon="school" />
        </Row>
        {error && <ErrorBanner title="Your courses didn’t load" error={error} onRetry={refetch} />}
        <WeeklyChart statistics={statistics} />
        <DailyGoalCard statistics={statistics} />
      </ScrollContent>
    </Screen>
  );
}
