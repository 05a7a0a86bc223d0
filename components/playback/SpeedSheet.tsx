import type { ReactElement } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { usePlaybackRate, useRemainingTimeText } from '@/hooks/playback/use-playback';
import { formatRate, RATE_RANGE } from '@/services/playback/playback-settings';
import type { PlaybackSource } from '@/services/playback/playback-source';

import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { StepperSlider } from '../ui/StepperSlider';
import { Text } from '../ui/Text';

const PRESET_OPTIONS = [1, 1.25, 1.5, 2, 3].map((rate) => ({ value: String(rate), label: formatRate(rate) }));

interface SpeedSheetProps {
  source: PlaybackSource;
  onClose(): void;
}

export function SpeedSheet({ source, onClose }: SpeedSheetProps): ReactElement {
  const { playback } = useServices();
  const rate = usePlaybackRate(source);
  const remainingTimeText = useRemainingTimeText(source);

  const setRate = (newRate: number): void => playback.setRate(source, newRate);

  return (
    <Sheet title="Speed" gap="lg" onClose={onClose}>
      <Column align="center" gap="xs">
        <Text variant="figure">{formatRate(rate)}</Text>
        <Text variant="caption" color="secondaryText">
          {remainingTimeText} left at this speed
        </Text>
      </Column>
      <StepperSlider
        label="Playback speed"
        decrementLabel="Slower"
        incrementLabel="Faster"
        range={RATE_RANGE}
        value={rate}
        valueText={formatRate(rate)}
        onChange={setRate}
      />
      <SegmentedControl
        label="Common speeds"
        options={PRESET_OPTIONS}
        value={String(rate)}
        onChange={(value) => setRate(Number(value))}
      />
    </Sheet>
  );
}
