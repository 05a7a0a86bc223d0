import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { RADII } from '@/constants/layout';
import { usePalette } from '@/contexts/PaletteContext';
import { formatCount } from '@/domain/common/format';
import type { DayTotal } from '@/services/progress/learning-statistics';

import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const BAR_WIDTH = 26;
const MIN_BAR_HEIGHT = 6;
export const MAX_BAR_HEIGHT = 76;

interface DayBarProps {
  day: DayTotal;
  /** The duration that fills the chart's height. */
  scaleSec: number;
  isToday: boolean;
}

export function DayBar({ day: { weekdayName, durationSec }, scaleSec, isToday }: DayBarProps): ReactElement {
  const palette = usePalette();
  const minutes = Math.floor(durationSec / 60);
  const height = Math.max(MIN_BAR_HEIGHT, (durationSec / scaleSec) * MAX_BAR_HEIGHT);
  const activeColor = isToday ? palette.goldFill : palette.accent;

  return (
    <Column
      fill
      accessible
      role="img"
      aria-label={`${weekdayName}: ${formatCount(minutes, 'minute')}`}
      gap="xs"
      align="center"
    >
      {minutes > 0 && (
        <Text variant="footnote" color="secondaryText" allowFontScaling={false}>
          {minutes}m
        </Text>
      )}
      <Svg width={BAR_WIDTH} height={height}>
        <Rect
          width={BAR_WIDTH}
          height={height}
          rx={Math.min(RADII.badge, height / 2)}
          fill={minutes > 0 ? activeColor : palette.controlFill}
        />
      </Svg>
      <Text isCompact variant={isToday ? 'captionStrong' : 'caption'} color={isToday ? 'primaryText' : 'secondaryText'}>
        {weekdayName.charAt(0)}
      </Text>
    </Column>
  );
}
