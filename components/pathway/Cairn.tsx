import type { ReactElement } from 'react';
import Svg, { Ellipse, type EllipseProps } from 'react-native-svg';

import { CAIRN_STONES, CAIRN_VIEW_BOX, CAIRN_WIDTHS } from '@/constants/cairn';
import { usePalette } from '@/contexts/PaletteContext';

type StoneState = 'kept' | 'gained' | 'slipped' | 'empty';

function getStoneState(stoneNumber: number, rating: number, previousRating: number): StoneState {
  if (stoneNumber <= rating) return stoneNumber <= previousRating ? 'kept' : 'gained';
  return stoneNumber <= previousRating ? 'slipped' : 'empty';
}

function Stone({ state, ...shape }: EllipseProps & { state: StoneState }): ReactElement {
  const palette = usePalette();
  if (state === 'slipped') {
    return <Ellipse {...shape} fill="none" stroke={palette.secondaryText} strokeDasharray="3 2" />;
  }
  const fillByState = { kept: palette.accent, gained: palette.gainedStone, empty: palette.controlFill };
  return <Ellipse {...shape} fill={fillByState[state]} />;
}

/** The sample of a stone in a legend. */
export function LegendStone({ state }: { state: StoneState }): ReactElement {
  const radius = CAIRN_WIDTHS.legend / 2;
  return (
    <Svg aria-hidden width={CAIRN_WIDTHS.legend} height={CAIRN_WIDTHS.legend}>
      <Stone state={state} cx={radius} cy={radius} rx={radius - 1} ry={radius / 2} />
    </Svg>
  );
}

interface CairnProps {
  rating: number;
  /** The number of stones to mark as gained or, when negative, as slipped. */
  change?: number;
  width: number;
}

/** Decorative: the text beside it states the rating. */
export function Cairn({ rating, change = 0, width }: CairnProps): ReactElement {
  const height = (width * CAIRN_VIEW_BOX.height) / CAIRN_VIEW_BOX.width;
  return (
    <Svg aria-hidden width={width} height={height} viewBox={`0 0 ${CAIRN_VIEW_BOX.width} ${CAIRN_VIEW_BOX.height}`}>
      {CAIRN_STONES.map(({ rotationDeg, ...shape }, index) => (
        <Stone
          key={index}
          {...shape}
          state={getStoneState(index + 1, rating, rating - change)}
          transform={`rotate(${rotationDeg} ${shape.cx} ${shape.cy})`}
        />
      ))}
    </Svg>
  );
}
