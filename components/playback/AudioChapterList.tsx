import type { ReactElement } from 'react';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { formatTimecode } from '@/domain/common/format';
import { useCurrentTrack } from '@/hooks/playback/use-playback';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';
import { getTrack, type PlaybackSource, type Track } from '@/services/playback/playback-source';

import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { VirtualList } from '../ui/VirtualList';

/** The rows that stay in view above the current chapter. */
const LEADING_ROW_COUNT = 2;

interface ChapterRowProps {
  track: Track;
  index: number;
  isCurrent: boolean;
  onPress(): void;
}

interface AudioChapterListProps {
  source: PlaybackSource;
  onSelect(positionSec: number): void;
}

function ChapterRow({ track, index, isCurrent, onPress }: ChapterRowProps): ReactElement {
  const styles = useStyles();
  const duration = formatTimecode(track.durationSec);
  return (
    <Touchable
      aria-label={`${track.name}, ${isCurrent ? 'now playing' : duration}`}
      style={[styles.row, isCurrent && styles.currentRow]}
      onPress={onPress}
    >
      <Column align="center" style={styles.number}>
        {isCurrent ? (
          <Icon name="volume-medium" color="accent" />
        ) : (
          <Text variant="caption" color="tertiaryText">
            {index + 1}
          </Text>
        )}
      </Column>
      <Column fill>
        <Text
          variant={isCurrent ? 'bodyStrong' : 'body'}
          color={isCurrent ? 'accent' : 'primaryText'}
          numberOfLines={2}
        >
          {track.name}
        </Text>
      </Column>
      <Text variant="caption" color="secondaryText">
        {duration}
      </Text>
    </Touchable>
  );
}

export function AudioChapterList({ source, onSelect }: AudioChapterListProps): ReactElement {
  const currentIndex = useCurrentTrack(source).index;
  return (
    <VirtualList
      data={source.tracks}
      initialScrollIndex={Math.max(0, currentIndex - LEADING_ROW_COUNT)}
      renderItem={({ item, index }) => (
        <ChapterRow
          track={item}
          index={index}
          isCurrent={index === currentIndex}
          onPress={() => onSelect(getTrack(source, index).startSec)}
        />
      )}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.small,
  },
  currentRow: { backgroundColor: palette.accentTint },
  number: { minWidth: SPACING.xxl },
}));
