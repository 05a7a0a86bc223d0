import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { ICON_SIZES } from '@/constants/layout';
import { usePalette } from '@/contexts/PaletteContext';
import type { DownloadStatus } from '@/services/downloads/download-status';

import { STATUS_APPEARANCES } from './status-appearance';
import { Icon } from '../ui/Icon';

const STROKE_WIDTH = 2.5;
const CENTER = ICON_SIZES.md / 2;
const RING = { cx: CENTER, cy: CENTER, r: CENTER - STROKE_WIDTH / 2, strokeWidth: STROKE_WIDTH, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

function ProgressRing({ percent }: { percent: number }): ReactElement {
  const { accent, controlFill } = usePalette();
  return (
    <Svg aria-hidden width={ICON_SIZES.md} height={ICON_SIZES.md}>
      <Circle {...RING} stroke={controlFill} />
      <Circle
        {...RING}
        stroke={accent}
        strokeLinecap="round"
        strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
        transform={`rotate(-90 ${CENTER} ${CENTER})`}
      />
    </Svg>
  );
}

export function DownloadStatusIcon({ status }: { status: DownloadStatus | null }): ReactElement {
  if (!status) return <Icon name="download-outline" />;
  if (status.kind === 'downloading') return <ProgressRing percent={status.percent} />;

  const { icon, color } = STATUS_APPEARANCES[status.kind];
  return <Icon name={icon} color={color} />;
}
