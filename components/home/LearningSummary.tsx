import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { formatDuration } from '@/domain/common/format';
import { calculateSum } from '@/domain/common/math';
import { useLearningStatistics } from '@/hooks/progress/use-learning-statistics';
import { useFirstSync } from '@/hooks/sync/use-first-sync';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';
import { formatHours, getWeekTotals } from '@/services/progress/learning-statistics';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A shorter time shows in minutes, because it is less than "0.1 h". */
const MIN_HOURS_DURATION_SEC = 360;

/** The streak and the week's learning time. Both open Progress. */
export function LearningSummary({ onPress }: { onPress(): void }): ReactElement {
  const styles = useStyles();
  const isNarrowWindow = useIsNarrowWindow();
  const { isDone: isKnown } = useFirstSync();
  const { currentDate, durationSecByDate, streakDayCount } = useLearningStatistics();
  const weekSec = calculateSum(getWeekTotals(durationSecByDate, currentDate).map((day) => day.durationSec));
  const weekText = weekSec < MIN_HOURS_DURATION_SEC ? formatDuration(weekSec) : `${formatHours([weekSec])} h`;
  const segmentStyle = [styles.segment, isNarrowWindow && styles.narrowSegment];

  return (
    <Row style={styles.container}>
      <Touchable
        aria-label={isKnown ? `${streakDayCount}-day streak` : 'Progress'}
        style={segmentStyle}
        onPress={onPress}
      >
        <Icon name={isKnown && streakDayCount > 0 ? 'flame' : 'flame-outline'} size="sm" color="goldText" />
        <Text isCompact variant="bodyStrong" color="goldText">
          {isKnown ? streakDayCount : '–'}
        </Text>
      </Touchable>
      {isKnown && weekSec > 0 && (
        <>
          <View style={styles.divider} />
          <Touchable aria-label={`${weekText} this week`} style={segmentStyle} onPress={onPress}>
            {!isNarrowWindow && <Icon name="time-outline" size="sm" color="accent" />}
            <Text isCompact variant="bodyStrong">
              {weekText}
            </Text>
          </Touchable>
        </>
      )}
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { paddingHorizontal: SPACING.xs, borderRadius: RADII.round, backgroundColor: palette.controlFill },
  segment: {
    minWidth: SIZES.touchTarget,
    height: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  narrowSegment: { paddingHorizontal: SPACING.sm },
  divider: { width: 1, height: SPACING.lg, backgroundColor: palette.inputBorder },
}));
