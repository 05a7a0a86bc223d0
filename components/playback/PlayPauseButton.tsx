import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ICON_SIZES, RADII, SIZES } from '@/constants/layout';
import { PLAYER_SIZES } from '@/constants/playback';
import { usePalette } from '@/contexts/PaletteContext';
import { useServices } from '@/contexts/ServicesContext';
import { useIsStalled } from '@/hooks/playback/use-is-stalled';
import { usePlaybackStatus } from '@/hooks/playback/use-playback';
import type { PlaybackSource } from '@/services/playback/playback-source';
import { isPlaybackActive } from '@/services/playback/playback-state';

import { Touchable } from '../ui/Touchable';

const VARIANTS = {
  large: { size: PLAYER_SIZES.playButton, iconSize: PLAYER_SIZES.playIcon, isFilled: true },
  small: { size: PLAYER_SIZES.smallPlayButton, iconSize: PLAYER_SIZES.playIcon, isFilled: true },
  plain: { size: SIZES.touchTarget, iconSize: ICON_SIZES.lg, isFilled: false },
};

interface PlayPauseButtonProps {
  source: PlaybackSource;
  variant: keyof typeof VARIANTS;
}

export function PlayPauseButton({ source, variant }: PlayPauseButtonProps): ReactElement {
  const { playback } = useServices();
  const palette = usePalette();
  const isActive = isPlaybackActive(usePlaybackStatus(source));
  const isStalled = useIsStalled(source);
  const { size, iconSize, isFilled } = VARIANTS[variant];
  const color = isFilled ? palette.onAccent : palette.primaryText;

  return (
    <Touchable
      aria-label={isActive ? 'Pause' : 'Play'}
      aria-busy={isStalled}
      style={[styles.button, { width: size, height: size }, isFilled && { backgroundColor: palette.accent }]}
      onPress={() => playback.togglePlayback(source)}
    >
      {isStalled ? (
        <ActivityIndicator aria-hidden size={isFilled ? 'large' : 'small'} color={color} />
      ) : (
        <Ionicons
          aria-hidden
          name={isActive ? 'pause' : 'play'}
          size={iconSize}
          color={color}
          style={!isActive && styles.playIcon}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
  // A triangle looks centred when it stands slightly to the right.
  playIcon: { marginLeft: '5%' },
});
