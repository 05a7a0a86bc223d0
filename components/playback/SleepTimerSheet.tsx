import type { ReactElement } from 'react';

import { RADII, SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { useCurrentTrack, useRemainingTimeText } from '@/hooks/playback/use-playback';
import { useSleepCountdown, useSleepTimerSetting } from '@/hooks/playback/use-sleep-timer';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';
import { SLEEP_TIMER_EXTENSION_MINUTES, SLEEP_TIMER_MINUTES } from '@/services/playback/playback-settings';
import type { PlaybackSource } from '@/services/playback/playback-source';

import { Button } from '../ui/Button';
import { OptionRow } from '../ui/OptionRow';
import { Sheet } from '../ui/Sheet';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface SleepTimerSheetProps {
  source: PlaybackSource;
  onClose(): void;
}

function Countdown(): ReactElement | null {
  const styles = useStyles();
  const { sleepTimer } = useServices().playback;
  const countdown = useSleepCountdown();
  if (countdown === null) return null;

  return (
    <Row wrap gap="md" justify="space-between" style={styles.countdown}>
      <Column>
        <Text variant="caption" color="secondaryText">
          Pausing in
        </Text>
        <Text variant="figure" color="accent" style={styles.timecode}>
          {countdown}
        </Text>
      </Column>
      <Button
        isSmall
        label={`Add ${SLEEP_TIMER_EXTENSION_MINUTES} min`}
        onPress={() => sleepTimer.extendCountdown(SLEEP_TIMER_EXTENSION_MINUTES)}
      />
    </Row>
  );
}

export function SleepTimerSheet({ source, onClose }: SleepTimerSheetProps): ReactElement {
  const { sleepTimer } = useServices().playback;
  const currentSetting = useSleepTimerSetting();
  const { startSec, durationSec } = useCurrentTrack(source);
  const chapterRemainingText = useRemainingTimeText(source, startSec + durationSec);
  const options = [
    { setting: 'off', label: 'Off', applySetting: () => sleepTimer.cancelTimer() },
    ...SLEEP_TIMER_MINUTES.map((minutes) => ({
      setting: minutes,
      label: `${minutes} minutes`,
      applySetting: () => sleepTimer.startCountdown(minutes),
    })),
    { setting: 'endOfChapter', label: 'End of chapter', applySetting: () => sleepTimer.stopAtEndOfChapter() },
  ];

  return (
    <Sheet title="Sleep timer" gap="sm" onClose={onClose}>
      <Countdown />
      <Column role="radiogroup" aria-label="Pause after">
        {options.map(({ setting, label, applySetting }) => (
          <OptionRow
            key={setting}
            label={label}
            value={setting === 'endOfChapter' ? chapterRemainingText : undefined}
            isSelected={setting === currentSetting}
            onPress={() => {
              applySetting();
              onClose();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}

const useStyles = createStylesHook((palette) => ({
  countdown: { padding: SPACING.lg, borderRadius: RADII.control, backgroundColor: palette.accentTint },
  timecode: { fontVariant: ['tabular-nums'] },
}));
