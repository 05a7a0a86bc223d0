import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { formatDuration, formatTimecode } from '@/domain/common/format';
import { useCurrentTrack, usePlaybackPosition, usePlaybackRate } from '@/hooks/playback/use-playback';
import { isAudiobookSample, type PlaybackSource } from '@/services/playback/playback-source';

import { Slider } from '../ui/Slider';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface ScrubberProps {
  source: PlaybackSource;
  /** Puts the times beside the slider, and leaves out the time left in the book. */
  isInline?: boolean;
}

interface Drag {
  /** The slider keeps this as its `value`, because a changing `value` would pull the thumb from under the finger. */
  startOffsetSec: number;
  offsetSec: number;
}

function TimeLabel({ children }: { children: string }): ReactElement {
  return (
    <Text isCompact variant="caption" color="secondaryText" numberOfLines={1} style={styles.time}>
      {children}
    </Text>
  );
}

/** Shows and changes the position within the current track. It re-renders once per second of audio. */
export function Scrubber({ source, isInline }: ScrubberProps): ReactElement {
  const { playback } = useServices();
  const rate = usePlaybackRate(source);
  const { startSec, durationSec } = useCurrentTrack(source);
  const playedSec = usePlaybackPosition(source, (positionSec) => Math.round(positionSec - startSec));
  const [drag, setDrag] = useState<Drag | null>(null);
  const offsetSec = Math.min(drag?.offsetSec ?? playedSec, durationSec);

  function seekToOffset(targetOffsetSec: number): void {
    setDrag(null);
    playback.seekToPosition(source, startSec + targetOffsetSec);
  }

  const elapsedLabel = <TimeLabel>{formatTimecode(offsetSec)}</TimeLabel>;
  const remainingLabel = <TimeLabel>{`−${formatTimecode(durationSec - offsetSec)}`}</TimeLabel>;
  const slider = (
    <Slider
      label="Playback position"
      minimumValue={0}
      maximumValue={durationSec}
      value={drag?.startOffsetSec ?? offsetSec}
      valueText={`${formatTimecode(offsetSec)} of ${formatTimecode(durationSec)}`}
      style={isInline && styles.inlineSlider}
      onSlidingStart={() => setDrag({ startOffsetSec: offsetSec, offsetSec })}
      onValueChange={(value) => setDrag((current) => current && { ...current, offsetSec: value })}
      onSlidingComplete={seekToOffset}
    />
  );

  if (isInline) {
    return (
      <Row gap="sm">
        {elapsedLabel}
        {slider}
        {remainingLabel}
      </Row>
    );
  }
  return (
    <Column>
      {slider}
      <Row gap="sm" justify="space-between" style={styles.times}>
        {elapsedLabel}
        <TimeLabel>{`${formatDuration((source.durationSec - startSec - offsetSec) / rate)} left in ${isAudiobookSample(source) ? 'sample' : 'book'}`}</TimeLabel>
        {remainingLabel}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  inlineSlider: { flex: 1 },
  times: { marginTop: -SPACING.sm, pointerEvents: 'none' },
  time: { fontVariant: ['tabular-nums'] },
});
