import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COVER_WIDTHS, RADII, SIZES, SPACING } from '@/constants/layout';
import { PLAYER_SIZES } from '@/constants/playback';
import { useServices } from '@/contexts/ServicesContext';
import { useLoadedSource, usePlaybackPosition } from '@/hooks/playback/use-playback';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';
import type { PlaybackSource } from '@/services/playback/playback-source';

import { MiniPlayerStatus } from './MiniPlayerStatus';
import { PlayPauseButton } from './PlayPauseButton';
import { Cover } from '../catalog/Cover';
import { Entrance } from '../ui/Entrance';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function ProgressLine({ source }: { source: PlaybackSource }): ReactElement {
  const { startSec, durationSec } = source;
  const percent = usePlaybackPosition(source, (sec) => Math.round(((sec - startSec) / (durationSec - startSec)) * 100));
  return <View style={[useStyles().progress, { width: `${percent}%` }]} />;
}

/** Shows the loaded audiobook or lesson, and nothing when there is none. */
export function MiniPlayer({ onOpen }: { onOpen(source: PlaybackSource): void }): ReactElement | null {
  const styles = useStyles();
  const { playback } = useServices();
  const source = useLoadedSource();
  if (!source) return null;

  return (
    <Entrance style={styles.container}>
      <Row style={styles.bar}>
        <Touchable
          aria-label={`Now playing: ${source.item.name}`}
          style={styles.summary}
          onPress={() => onOpen(source)}
        >
          <Cover item={source.item} width={COVER_WIDTHS.xs} />
          <Column fill>
            <Text isCompact variant="bodyStrong" numberOfLines={1}>
              {source.item.name}
            </Text>
            <MiniPlayerStatus source={source} />
          </Column>
        </Touchable>
        <PlayPauseButton source={source} variant="plain" />
        <IconButton
          icon="close"
          label="Close player"
          variant="plain"
          color="secondaryText"
          onPress={() => playback.stopPlayback()}
        />
        <ProgressLine source={source} />
      </Row>
    </Entrance>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    padding: SPACING.sm,
    paddingTop: SPACING.none,
  },
  bar: {
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: palette.elevatedFill,
    boxShadow: palette.cardShadow,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  progress: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: PLAYER_SIZES.miniProgressHeight,
    backgroundColor: palette.accent,
  },
}));
