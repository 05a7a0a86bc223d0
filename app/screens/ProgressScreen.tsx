import type { ReactElement } from 'react';

import { DailyGoalCard } from '@/components/progress/DailyGoalCard';
import { StatisticTile } from '@/components/progress/StatisticTile';
import { WeeklyChart } from '@/components/progress/WeeklyChart';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Row } from '@/components/ui/Stack';
import { useFinishedIds } from '@/hooks/progress/use-finished-ids';
import { useLearningStatistics } from '@/hooks/progress/use-learning-statistics';
import { formatHours } from '@/services/progress/learning-statistics';

import type { StackScreenProps } from '../navigation/routes';

export function ProgressScreen({ navigation }: StackScreenProps<'Progress'>): ReactElement {
  const statistics = useLearningStatistics();
  const { titleIds, courseIds } = useFinishedIds();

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
          <StatisticTile label="Courses completed" value={courseIds.length} icon="school" />
        </Row>
        <WeeklyChart statistics={statistics} />
        <DailyGoalCard statistics={statistics} />
      </ScrollContent>
    </Screen>
  );
}
