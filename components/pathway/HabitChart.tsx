import type { ReactElement } from 'react';

import { CAIRN_STONES, CAIRN_WIDTHS } from '@/constants/cairn';
import { SPACING } from '@/constants/layout';
import { GOAL_LABELS } from '@/constants/pathway-labels';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';
import { useHasLargeText } from '@/hooks/theme/use-has-large-text';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';
import type { AssessmentResult, HabitRating } from '@/services/pathway/assessment-result';

import { Cairn, LegendStone } from './Cairn';
import { Card } from '../ui/Card';
import { Entrance } from '../ui/Entrance';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

function formatAccessibleLabel({ habit, rating, frequency, change }: HabitRating): string {
  const label = `${GOAL_LABELS[habit]}: ${frequency}, ${rating} of ${CAIRN_STONES.length}`;
  return change === 0 ? label : `${label}, ${change > 0 ? 'up' : 'down'} ${Math.abs(change)} since last season`;
}

function HabitCairn({ habitRating }: { habitRating: HabitRating }): ReactElement {
  const { habit, rating, frequency, change } = habitRating;
  const isNarrow = useIsNarrowWindow();
  return (
    <Column accessible role="img" aria-label={formatAccessibleLabel(habitRating)} align="center" gap="sm">
      <Cairn rating={rating} change={change} width={isNarrow ? CAIRN_WIDTHS.compact : CAIRN_WIDTHS.large} />
      <Column>
        <Text variant={isNarrow ? 'captionStrong' : 'bodyStrong'} align="center">
          {GOAL_LABELS[habit]}
          {change !== 0 && (
            <Text variant="footnoteStrong" color={change > 0 ? 'accent' : 'secondaryText'}>
              {change > 0 ? ` +${change}` : ` −${-change}`}
            </Text>
          )}
        </Text>
        <Text variant={isNarrow ? 'footnote' : 'caption'} color="secondaryText" align="center">
          {frequency}
        </Text>
      </Column>
    </Column>
  );
}

function ChangeLegend(): ReactElement {
  return (
    <Row aria-hidden wrap gap="sm" justify="space-between">
      <Text variant="footnote" color="secondaryText">
        Since last season
      </Text>
      <Row gap="xs">
        <LegendStone state="gained" />
        <Text variant="footnote" color="secondaryText" style={useStyles().legendLabel}>
          Gained
        </Text>
        <LegendStone state="slipped" />
        <Text variant="footnote" color="secondaryText">
          Slipped
        </Text>
      </Row>
    </Row>
  );
}

export function HabitChart({ result: { ratings, hasPreviousAssessment } }: { result: AssessmentResult }): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Card padding="sm">
      <Row wrap align="flex-start">
        {ratings.map((habitRating, index) => (
          <Entrance key={habitRating.habit} index={index} style={[styles.cell, hasLargeText && styles.wideCell]}>
            <HabitCairn habitRating={habitRating} />
          </Entrance>
        ))}
      </Row>
      <Column style={styles.footer}>
        {ratings.some(({ change }) => change !== 0) ? (
          <ChangeLegend />
        ) : (
          <Text variant="footnote" color="secondaryText" align="center">
            {hasPreviousAssessment ? 'No change since last season.' : 'Your starting point for later seasons.'}
          </Text>
        )}
      </Column>
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  cell: { width: '33.3%', paddingVertical: SPACING.md },
  wideCell: { width: '50%' },
  footer: {
    marginHorizontal: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    borderTopWidth: 1,
    borderColor: palette.cardBorder,
  },
  legendLabel: { marginRight: SPACING.xs },
}));
