import { daysInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/constants/layout';
import type { LocalDate } from '@/domain/common/primitives';
import type { LearningStatistics } from '@/hooks/progress/use-learning-statistics';
import { formatHours, getWeekTotals } from '@/services/progress/learning-statistics';
import { getMondayDate, shiftDate } from '@/services/progress/local-date';

import { DailyGoal } from './DailyGoal';
import { DayBar, MAX_BAR_HEIGHT } from './DayBar';
import { Figure } from './Figure';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Keeps a week of a few minutes from filling the chart. */
const MIN_SCALE_SEC = 20 * 60;

function getWeekName(mondayDate: LocalDate, weekOffset: number): string {
  return ['This week', 'Last week'][weekOffset] ?? `Week of ${format(parseISO(mondayDate), 'PP')}`;
}

export function WeeklyChart({ statistics }: { statistics: LearningStatistics }): ReactElement {
  const { currentDate, durationSecByDate } = statistics;
  const [weekOffset, setWeekOffset] = useState(0);
  const mondayDate = shiftDate(getMondayDate(currentDate), -weekOffset * daysInWeek);
  const week = getWeekTotals(durationSecByDate, mondayDate);
  const durationsSec = week.map((day) => day.durationSec);
  const maxDurationSec = Math.max(...durationsSec);
  const hasEarlierWeek = [...durationSecByDate.keys()].some((date) => date < mondayDate);

  return (
    <Card gap="md">
      <Row gap="sm">
        <Column fill accessible>
          <Figure label={getWeekName(mondayDate, weekOffset)} value={formatHours(durationsSec)} unit="hours" />
        </Column>
        <IconButton
          icon="chevron-back"
          label="Previous week"
          disabled={!hasEarlierWeek}
          onPress={() => setWeekOffset(weekOffset + 1)}
        />
        <IconButton
          icon="chevron-forward"
          label="Next week"
          disabled={weekOffset === 0}
          onPress={() => setWeekOffset(weekOffset - 1)}
        />
      </Row>
      <Column justify="flex-end" style={styles.plot}>
        {maxDurationSec < 60 && (
          <Column justify="center" style={styles.emptyMessage}>
            <Text color="secondaryText" align="center">
              {weekOffset === 0
                ? 'Read or listen for a few minutes, and your week takes shape here.'
                : 'No learning time that week.'}
            </Text>
          </Column>
        )}
        <Row align="flex-end">
          {week.map((day) => (
            <DayBar
              key={day.date}
              day={day}
              scaleSec={Math.max(MIN_SCALE_SEC, maxDurationSec)}
              isToday={day.date === currentDate}
            />
          ))}
        </Row>
      </Column>
      <DailyGoal statistics={statistics} />
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { minHeight: MAX_BAR_HEIGHT + SIZES.touchTarget },
  emptyMessage: { flexGrow: 1 },
});
