import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { usePlaybackStatus } from '@/hooks/playback/use-playback';
import type { PlaybackSource } from '@/services/playback/playback-source';

import type { StackScreenProps } from '../navigation/routes';

type ScreenProps = StackScreenProps<'Player' | 'Lesson'>;

/** Removes the route's `startSec` once `source` plays, so that a remount after a new sign-in does not seek back to it. */
export function useConsumeStartPosition(source: PlaybackSource): void {
  const navigation = useNavigation<ScreenProps['navigation']>();
  const { startSec } = useRoute<ScreenProps['route']>().params;
  const isPlaying = usePlaybackStatus(source) === 'playing';

  useEffect(() => {
    if (isPlaying && startSec !== undefined) navigation.setParams({ startSec: undefined });
  }, [isPlaying, startSec, navigation]);
}

/** Removes the route's `startCfi` and `audioSec` once the book is open, so that a remount does not jump back to them. */
export function useConsumeReaderJump(isBookOpen: boolean): void {
  const navigation = useNavigation<StackScreenProps<'Reader'>['navigation']>();
  const { startCfi, audioSec } = useRoute<StackScreenProps<'Reader'>['route']>().params;
  const hasJump = startCfi !== undefined || audioSec !== undefined;

  useEffect(() => {
    if (isBookOpen && hasJump) navigation.setParams({ startCfi: undefined, audioSec: undefined });
  }, [isBookOpen, hasJump, navigation]);
}
