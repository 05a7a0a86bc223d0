import { type ReactElement, useMemo } from 'react';

import { SPACING } from '@/constants/layout';
import { formatCount } from '@/domain/common/format';
import type { LearningStatistics } from '@/hooks/progress/use-learning-statistics';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';
import { calculateLongestStreak, STREAK_MINIMUM_SEC } from '@/services/progress/streaks';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

function getGoalMessage({ todaySec, streakDayCount }: LearningStatistics): string {
  const remainingMinutes = Math.ceil((STREAK_MINIMUM_SEC - todaySec) / 60);
  if (remainingMinutes <= 0) return 'Today counts';
  const remainingText = formatCount(remainingMinutes, todaySec < 60 ? 'minute' : 'more minute');
  return `${remainingText} to ${streakDayCount > 0 ? 'keep your' : 'start a'} streak`;
}

/** The time that remains to today's goal, beside the longest streak. */
export function DailyGoal({ statistics }: { statistics: LearningStatistics }): ReactElement {
  const { durationSecByDate } = statistics;
  const longestStreakDayCount = useMemo(() => calculateLongestStreak(durationSecByDate), [durationSecByDate]);
  const styles = useStyles();

  return (
    <Row wrap gap="xs" justify="space-between" style={styles.row}>
      <Row gap="xs" style={styles.goal}>
        <Icon name="flame" size="sm" color="goldText" />
        <Text variant="captionStrong">{getGoalMessage(statistics)}</Text>
      </Row>
      <Text variant="caption" color="secondaryText">
        Longest streak: {formatCount(longestStreakDayCount, 'day')}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: palette.cardBorder },
  goal: { maxWidth: '100%' },
}));
