import type { ReactElement } from 'react';

import type { ForegroundColor } from '@/constants/palettes';
import type { LearningStatistics } from '@/hooks/progress/use-learning-statistics';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';
import { formatHours } from '@/services/progress/learning-statistics';

import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface StatisticProps {
  caption: string;
  /** Read by screen readers. */
  label: string;
  value: string | number;
  color?: ForegroundColor;
}

function Statistic({ caption, label, value, color }: StatisticProps): ReactElement {
  const variant = useIsNarrowWindow() ? 'heading' : 'figure';
  return (
    <Column accessible role="group" aria-label={`${label}: ${value}`} align="center">
      <Text isCompact variant={variant} color={color}>
        {value}
      </Text>
      <Text isCompact variant="caption" color="secondaryText">
        {caption}
      </Text>
    </Column>
  );
}

interface StatisticsCardProps {
  statistics: LearningStatistics;
  titleCount: number;
  /** Null while it is unknown. */
  courseCount: number | null;
}

export function StatisticsCard({ statistics, titleCount, courseCount }: StatisticsCardProps): ReactElement {
  return (
    <Card padding="md">
      <Row wrap gap="sm" justify="space-around">
        <Statistic caption="Day streak" label="Day streak" value={statistics.streakDayCount} color="goldText" />
        <Statistic caption="Hours" label="Hours learned" value={formatHours(statistics.durationSecByDate.values())} />
        <Statistic caption={titleCount === 1 ? 'Title' : 'Titles'} label="Titles finished" value={titleCount} />
        <Statistic
          caption={courseCount === 1 ? 'Course' : 'Courses'}
          label="Courses completed"
          value={courseCount ?? '–'}
        />
      </Row>
    </Card>
  );
}
