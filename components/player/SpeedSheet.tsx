import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { formatRate, RATE_RANGE } from '@/domain/playback-settings';
import type { PlaybackSource } from '@/domain/playback-source';
import { usePlaybackRate, useTimeLeft } from '@/hooks/playback/use-playback';

import { IconButton } from '../ui/IconButton';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { Slider } from '../ui/Slider';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const PRESET_OPTIONS = [1, 1.25, 1.5, 2, 3].map((rate) => ({ value: String(rate), label: formatRate(rate) }));

interface SpeedSheetProps {
  source: PlaybackSource;
  onClose(): void;
}

export function SpeedSheet({ source, onClose }: SpeedSheetProps): ReactElement {
  const { playback } = useServices();
  const rate = usePlaybackRate(source);
  const timeLeft = useTimeLeft(source);
  const { minimum, maximum, step } = RATE_RANGE;
  const setRate = (newRate: number): void => playback.setRate(source, newRate);

  return (
    <Sheet title="Speed" gap="lg" onClose={onClose}>
      <Column align="center" gap="xs">
        <Text variant="figure">{formatRate(rate)}</Text>
        <Text variant="caption" color="secondaryText">
          {timeLeft} left at this speed
        </Text>
      </Column>
      <Row gap="md">
        <IconButton icon="remove" label="Slower" disabled={rate <= minimum} onPress={() => setRate(rate - step)} />
        <Slider
          label="Playback speed"
          minimumValue={minimum}
          maximumValue={maximum}
          step={step}
          value={rate}
          valueText={formatRate(rate)}
          style={styles.slider}
          onValueChange={setRate}
        />
        <IconButton icon="add" label="Faster" disabled={rate >= maximum} onPress={() => setRate(rate + step)} />
      </Row>
      <SegmentedControl
        label="Common speeds"
        options={PRESET_OPTIONS}
        value={String(rate)}
        onChange={(value) => setRate(Number(value))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1 } });
