import type { ReactElement } from 'react';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { formatTimecode } from '@/domain/common/format';
import { useCurrentTrack } from '@/hooks/playback/use-playback';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';
import {
  getTrack,
  getWholeSource,
  isPositionLocked,
  type PlaybackSource,
  type Track,
} from '@/services/playback/playback-source';

import { LockIcon } from '../sample/LockIcon';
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
  isLocked: boolean;
  onPress(): void;
}

interface AudioChapterListProps {
  source: PlaybackSource;
  onSelect(positionSec: number): void;
}

function ChapterRow({ track, index, isCurrent, isLocked, onPress }: ChapterRowProps): ReactElement {
  const styles = useStyles();
  const duration = formatTimecode(track.durationSec);
  return (
    <Touchable
      aria-label={`${track.name}, ${isCurrent ? 'now playing' : duration}${isLocked ? ', locked' : ''}`}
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
      {isLocked && <LockIcon />}
      <Text variant="caption" color="secondaryText">
        {duration}
      </Text>
    </Touchable>
  );
}

export function AudioChapterList({ source, onSelect }: AudioChapterListProps): ReactElement {
  const currentIndex = useCurrentTrack(source).index;
  const wholeSource = getWholeSource(source);

  function renderRow(index: number): ReactElement {
    const track = getTrack(wholeSource, index);
    return (
      <ChapterRow
        track={track}
        index={index}
        isCurrent={index === currentIndex}
        isLocked={isPositionLocked(source, track.startSec)}
        onPress={() => onSelect(track.startSec)}
      />
    );
  }

  return (
    <VirtualList
      data={wholeSource.tracks}
      initialScrollIndex={Math.max(0, currentIndex - LEADING_ROW_COUNT)}
      renderItem={({ index }) => renderRow(index)}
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
