import type { ReactElement } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useCurrentTrack } from '@/hooks/playback/use-playback';
import { getTrack, type PlaybackSource } from '@/services/playback/playback-source';

import { IconButton } from '../ui/IconButton';

/** Further into a chapter than this, "Previous chapter" first returns to its start. */
const RESTART_THRESHOLD_SEC = 5;

const BUTTONS = {
  previous: { icon: 'play-skip-back', label: 'Previous chapter' },
  next: { icon: 'play-skip-forward', label: 'Next chapter' },
} as const;

interface ChapterSkipButtonProps {
  source: PlaybackSource;
  direction: keyof typeof BUTTONS;
}

export function ChapterSkipButton({ source, direction }: ChapterSkipButtonProps): ReactElement {
  const { playback } = useServices();
  const { index, startSec } = useCurrentTrack(source);

  function getTargetIndex(): number {
    if (direction === 'next') return index + 1;
    return playback.getPosition(source) - startSec > RESTART_THRESHOLD_SEC ? index : Math.max(0, index - 1);
  }

  return (
    <IconButton
      {...BUTTONS[direction]}
      variant="plain"
      color="secondaryText"
      disabled={direction === 'next' && index === source.tracks.length - 1}
      onPress={() => playback.seekToPosition(source, getTrack(source, getTargetIndex()).startSec)}
    />
  );
}
