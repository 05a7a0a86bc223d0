import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentTrack, useIsPlaybackFinished, useRemainingTimeText } from '@/hooks/playback/use-playback';
import { usePlaybackNotice } from '@/hooks/playback/use-playback-notice';
import type { PlaybackSource } from '@/services/playback/playback-source';
import { getOpenSample } from '@/services/sample/edition';

import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The mini player's second line: the chapter and the time left, or why nothing plays. */
export function MiniPlayerStatus({ source }: { source: PlaybackSource }): ReactElement {
  const notice = usePlaybackNotice(source);
  const isFinished = useIsPlaybackFinished(source);
  const { name } = useCurrentTrack(source);
  const isSample = getOpenSample(source.item) !== null;
  const remainingTimeText = useRemainingTimeText(source);

  if (notice || isFinished) {
    return (
      <Text isCompact variant="caption" color={notice ? 'goldText' : 'accent'} numberOfLines={1}>
        {notice?.title ?? (isSample ? 'End of your free sample' : 'Finished')}
      </Text>
    );
  }
  return (
    <Row gap="xs">
      <Text isCompact variant="caption" color="secondaryText" numberOfLines={1}>
        {isSample ? 'Free sample' : name}
      </Text>
      <Text isCompact variant="caption" color="secondaryText" style={styles.remainingTimeText}>
        · {remainingTimeText} left
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ remainingTimeText: { flexShrink: 0 } });
