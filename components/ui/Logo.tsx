import type { ReactElement } from 'react';
import Svg, { Ellipse } from 'react-native-svg';

import { LOGO_STONES, LOGO_VIEW_BOX_SIZE } from '@/constants/logo';
import { usePalette } from '@/contexts/PaletteContext';

export function Logo({ size }: { size: number }): ReactElement {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}`}>
      {LOGO_STONES.map(({ color, rotationDeg, ...shape }) => (
        <Ellipse
          key={color}
          {...shape}
          fill={palette[color]}
          transform={`rotate(${rotationDeg} ${shape.cx} ${shape.cy})`}
        />
      ))}
    </Svg>
  );
}
