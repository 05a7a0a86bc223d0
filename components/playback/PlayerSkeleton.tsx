import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { COVER_ASPECT_RATIO, SIZES, SPACING } from '@/constants/layout';
import { PLAYER_SIZES } from '@/constants/playback';
import { useIsPlayerCompact } from '@/hooks/theme/use-is-player-compact';

import { CoverSkeleton } from '../catalog/CoverSkeleton';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';

const BUTTON_SIZES = [PLAYER_SIZES.skipIcon, PLAYER_SIZES.playButton, PLAYER_SIZES.skipIcon];
/** The share of the window height that the cover takes. */
const COVER_HEIGHT_RATIO = 0.3;

export function SentenceBlocks(): ReactElement {
  return (
    <Column gap="sm" align="center">
      <SkeletonBlock width="90%" />
      <SkeletonBlock width="60%" />
    </Column>
  );
}

function NowPlayingBlocks(): ReactElement {
  const isCompact = useIsPlayerCompact();
  const coverHeight = useWindowDimensions().height * COVER_HEIGHT_RATIO;
  const nameBlocks = (
    <>
      <SkeletonBlock width="55%" height={SPACING.xxl} />
      <SkeletonBlock width="70%" />
    </>
  );

  return isCompact ? (
    <Row gap="lg" style={styles.nowPlaying}>
      <CoverSkeleton size="lg" />
      <Column fill gap="sm">
        {nameBlocks}
      </Column>
    </Row>
  ) : (
    <Column gap="lg" align="center" justify="center" style={styles.nowPlaying}>
      <SkeletonBlock width={coverHeight * COVER_ASPECT_RATIO} height={coverHeight} />
      {nameBlocks}
    </Column>
  );
}

export function PlayerSkeleton(): ReactElement {
  return (
    <Skeleton fill gap="xl">
      <NowPlayingBlocks />
      <SentenceBlocks />
      <SkeletonBlock height={SPACING.xs} />
      <Row gap="xxxl" justify="center">
        {BUTTON_SIZES.map((size, index) => (
          <SkeletonBlock key={index} width={size} height={size} radius="round" />
        ))}
      </Row>
      <Column gap="sm">
        <SkeletonBlock height={SIZES.control} radius="card" />
        <SkeletonBlock height={SIZES.control} radius="control" />
      </Column>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ nowPlaying: { flexGrow: 1 } });
