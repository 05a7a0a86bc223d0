import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { SIZES } from '@/constants/layout';
import { PLAYER_SIZES } from '@/constants/playback';
import { usePalette } from '@/contexts/PaletteContext';
import { useServices } from '@/contexts/ServicesContext';
import { SKIP_SEC } from '@/services/playback/playback-settings';
import type { PlaybackSource } from '@/services/playback/playback-source';

import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A clockwise arrow around the origin. Ionicons has none with room for a number. */
const VIEW_BOX = '-24 -24 48 48';
const ARC_PATH = 'M0 -17.5A17.5 17.5 0 1 0 15.2 -8.7';
const ARROWHEAD_PATH = 'M0 -22L7 -17.5L0 -13Z';

interface SkipButtonProps {
  source: PlaybackSource;
  direction: keyof typeof SKIP_SEC;
}

export function SkipButton({ source, direction }: SkipButtonProps): ReactElement {
  const { playback } = useServices();
  const { primaryText } = usePalette();
  const skipSec = SKIP_SEC[direction];
  const sign = direction === 'back' ? -1 : 1;

  return (
    <Touchable
      aria-label={`${direction === 'back' ? 'Back' : 'Forward'} ${skipSec} seconds`}
      style={styles.button}
      onPress={() => playback.seekToPosition(source, playback.getPosition(source) + sign * skipSec)}
    >
      <Svg aria-hidden width={PLAYER_SIZES.skipIcon} height={PLAYER_SIZES.skipIcon} viewBox={VIEW_BOX}>
        <G transform={`scale(${sign} 1)`} stroke={primaryText} strokeLinecap="round" strokeLinejoin="round">
          <Path d={ARC_PATH} fill="none" strokeWidth={2.75} />
          <Path d={ARROWHEAD_PATH} fill={primaryText} strokeWidth={1.5} />
        </G>
      </Svg>
      <Text aria-hidden variant="captionStrong" allowFontScaling={false} style={styles.seconds}>
        {skipSec}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZES.control, height: SIZES.control, alignItems: 'center', justifyContent: 'center' },
  seconds: { position: 'absolute' },
});
