import { type ReactElement, useMemo } from 'react';

import { formatCount } from '@/domain/common/format';
import type { LearningStatistics } from '@/hooks/progress/use-learning-statistics';
import { calculateLongestStreak, STREAK_MINIMUM_SEC } from '@/services/progress/streaks';

import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

function getGoalMessage({ todaySec, streakDayCount }: LearningStatistics): string {
  const remainingMinutes = Math.ceil((STREAK_MINIMUM_SEC - todaySec) / 60);
  if (remainingMinutes <= 0) return 'Today counts toward your streak';
  const remainingText = formatCount(remainingMinutes, todaySec < 60 ? 'minute' : 'more minute');
  return `${remainingText} to ${streakDayCount > 0 ? 'keep your' : 'start a'} streak`;
}

export function DailyGoalCard({ statistics }: { statistics: LearningStatistics }): ReactElement {
  const { durationSecByDate, todaySec } = statistics;
  const longestStreakDayCount = useMemo(() => calculateLongestStreak(durationSecByDate), [durationSecByDate]);

  return (
    <Card>
      <Row gap="md">
        <IconCircle icon="flame" tone="gold" />
        <Column fill gap="xs">
          <Text variant="bodyStrong">{getGoalMessage(statistics)}</Text>
          <ProgressBar label="Today’s goal" percent={(todaySec / STREAK_MINIMUM_SEC) * 100} />
          <Text variant="caption" color="secondaryText">
            Longest streak: {formatCount(longestStreakDayCount, 'day')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
