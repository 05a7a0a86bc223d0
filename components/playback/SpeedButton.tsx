import { type ReactElement, useState } from 'react';

import { RADII, SIZES } from '@/constants/layout';
import { PLAYER_SIZES } from '@/constants/playback';
import { usePlaybackRate } from '@/hooks/playback/use-playback';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';
import { formatRate } from '@/services/playback/playback-settings';
import type { PlaybackSource } from '@/services/playback/playback-source';

import { SpeedSheet } from './SpeedSheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The speed control for an end of `TransportControls`. */
export function SpeedButton({ source }: { source: PlaybackSource }): ReactElement {
  const styles = useStyles();
  const rateText = formatRate(usePlaybackRate(source));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={`Speed, ${rateText}`} style={styles.button} onPress={() => setIsSheetOpen(true)}>
        <Text isCompact variant="captionStrong">
          {rateText}
        </Text>
      </Touchable>
      {isSheetOpen && <SpeedSheet source={source} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    minWidth: PLAYER_SIZES.transportSlot,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: palette.controlFill,
  },
}));
