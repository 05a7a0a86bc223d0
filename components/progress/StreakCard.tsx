import type { ReactElement } from 'react';

import { formatCount } from '@/domain/common/format';
import { useLearningStatistics } from '@/hooks/progress/use-learning-statistics';
import { type DayTotal, formatHours, getWeekTotals } from '@/services/progress/learning-statistics';
import { STREAK_MINIMUM_SEC } from '@/services/progress/streaks';

import { Figure } from './Figure';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { StepMarker } from '../ui/StepMarker';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function DayDot({ day, isToday }: { day: DayTotal; isToday: boolean }): ReactElement {
  return (
    <Column gap="xs" align="center">
      <StepMarker isDone={day.durationSec >= STREAK_MINIMUM_SEC} isCurrent={isToday} />
      <Text
        isCompact
        variant={isToday ? 'footnoteStrong' : 'footnote'}
        color={isToday ? 'primaryText' : 'secondaryText'}
      >
        {day.weekdayName.charAt(0)}
      </Text>
    </Column>
  );
}

export function StreakCard({ onPress }: { onPress(): void }): ReactElement {
  const { currentDate, durationSecByDate, todaySec, streakDayCount } = useLearningStatistics();
  const week = getWeekTotals(durationSecByDate, currentDate);
  const weekHours = formatHours(week.map((day) => day.durationSec));
  const todayMinutes = Math.floor(todaySec / 60);
  const label = `Streak ${formatCount(streakDayCount, 'day')}, ${weekHours} hours this week, ${formatCount(todayMinutes, 'minute')} today`;

  return (
    <Touchable aria-label={label} onPress={onPress}>
      <Card gap="md">
        <Row wrap gap="sm" justify="space-between">
          <Figure label="Streak" value={streakDayCount} unit={streakDayCount === 1 ? 'day' : 'days'} />
          <Figure label="This week" value={weekHours} unit="hours" />
          <Figure
            label="Today"
            value={todayMinutes}
            unit={todaySec < STREAK_MINIMUM_SEC ? `of ${STREAK_MINIMUM_SEC / 60} min` : 'min'}
          />
        </Row>
        <Row justify="space-between">
          {week.map((day) => (
            <DayDot key={day.date} day={day} isToday={day.date === currentDate} />
          ))}
        </Row>
      </Card>
    </Touchable>
  );
}
