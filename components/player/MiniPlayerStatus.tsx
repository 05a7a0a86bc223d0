import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NetworkError } from '@/domain/api-error';
import type { PlaybackSource } from '@/domain/playback-source';
import {
  useCurrentTrack,
  useIsPlaybackFinished,
  usePlaybackError,
  useTrackTimeLeft,
} from '@/hooks/playback/use-playback';

import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The mini player's second line: the chapter and its remaining time, or why nothing plays. */
export function MiniPlayerStatus({ source }: { source: PlaybackSource }): ReactElement {
  const error = usePlaybackError(source);
  const isFinished = useIsPlaybackFinished(source);
  const { name } = useCurrentTrack(source);
  const timeLeft = useTrackTimeLeft(source);

  if (error || isFinished) {
    const errorText = error instanceof NetworkError ? 'You’re offline' : 'This didn’t play';
    return (
      <Text isCompact variant="caption" color={error ? 'goldText' : 'accent'} numberOfLines={1}>
        {error ? errorText : 'Finished'}
      </Text>
    );
  }
  return (
    <Row gap="xs">
      <Text isCompact variant="caption" color="secondaryText" numberOfLines={1}>
        {name}
      </Text>
      <Text isCompact variant="caption" color="secondaryText" style={styles.timeLeft}>
        · {timeLeft} left
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ timeLeft: { flexShrink: 0 } });
