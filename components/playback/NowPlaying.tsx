import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { COVER_ASPECT_RATIO, COVER_WIDTHS, SIZES, SPACING } from '@/constants/layout';
import { PLAYER_SIZES } from '@/constants/playback';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { useCurrentTrack } from '@/hooks/playback/use-playback';
import { formatSourceCredit, type PlaybackSource } from '@/services/playback/playback-source';

import { Cover } from '../catalog/Cover';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface NowPlayingProps {
  source: PlaybackSource;
  /** Puts a small cover beside the names. */
  isCompact: boolean;
}

/** The largest cover that fits the space which the rest of the screen leaves. */
function FittedCover({ item }: { item: CatalogItem }): ReactElement {
  const [coverWidth, setCoverWidth] = useState(0);

  function fitCover({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setCoverWidth(Math.min(layout.width, layout.height * COVER_ASPECT_RATIO, PLAYER_SIZES.maxCoverWidth));
  }

  return (
    <View style={styles.coverArea} onLayout={fitCover}>
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        {coverWidth > 0 && <Cover item={item} width={coverWidth} />}
      </Column>
    </View>
  );
}

/** The cover, the chapter and the book. */
export function NowPlaying({ source, isCompact }: NowPlayingProps): ReactElement {
  const { name } = useCurrentTrack(source);
  const align = isCompact ? 'left' : 'center';
  const names = (
    <Column gap="xs" fill={isCompact}>
      <Text
        isCompact
        role="heading"
        variant={isCompact ? 'smallTitle' : 'title'}
        align={align}
        numberOfLines={isCompact ? 3 : 2}
      >
        {name}
      </Text>
      <Text isCompact variant={isCompact ? 'caption' : 'body'} color="secondaryText" align={align} numberOfLines={2}>
        {formatSourceCredit(source)}
      </Text>
    </Column>
  );

  return isCompact ? (
    <Row gap="lg" style={styles.container}>
      <Cover item={source.item} width={COVER_WIDTHS.lg} />
      {names}
    </Row>
  ) : (
    <Column gap="lg" style={styles.container}>
      <FittedCover item={source.item} />
      {names}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  // The margins keep the cover clear of the header's buttons.
  coverArea: {
    flexGrow: 1,
    marginHorizontal: SIZES.touchTarget + SPACING.lg,
    minHeight: COVER_WIDTHS.lg / COVER_ASPECT_RATIO,
  },
});
