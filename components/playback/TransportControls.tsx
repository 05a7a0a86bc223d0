import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PLAYER_SIZES } from '@/constants/playback';
import type { PlaybackSource } from '@/services/playback/playback-source';

import { PlayPauseButton } from './PlayPauseButton';
import { SkipButton } from './SkipButton';
import { Row } from '../ui/Stack';

interface TransportControlsProps {
  source: PlaybackSource;
  /** The controls at the two ends of the row. */
  leading: ReactNode;
  trailing: ReactNode;
  isSmall?: boolean;
}

export function TransportControls({ source, leading, trailing, isSmall }: TransportControlsProps): ReactElement {
  return (
    <Row justify="space-between">
      <Row style={styles.slot}>{leading}</Row>
      <SkipButton source={source} direction="back" />
      <PlayPauseButton source={source} variant={isSmall ? 'small' : 'large'} />
      <SkipButton source={source} direction="forward" />
      <Row justify="flex-end" style={styles.slot}>
        {trailing}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ slot: { minWidth: PLAYER_SIZES.transportSlot } });
