import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/layout';
import type { Title } from '@/domain/catalog/catalog';
import { useSyncMap } from '@/hooks/playback/use-sync-map';
import { useIsPlayerCompact } from '@/hooks/theme/use-is-player-compact';
import { createAudiobookSource } from '@/services/playback/playback-source';

import { BookmarkButton } from './BookmarkButton';
import { ChapterSkipButton } from './ChapterSkipButton';
import { NowPlaying } from './NowPlaying';
import { PlayerActions } from './PlayerActions';
import { PlayerCaption } from './PlayerCaption';
import { Scrubber } from './Scrubber';
import { TransportControls } from './TransportControls';
import { Button } from '../ui/Button';
import { FixedContent } from '../ui/FixedContent';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Column } from '../ui/Stack';

interface AudiobookPlayerProps {
  title: Title;
  /** True when the route names a position, such as a bookmark's. */
  hasStartPosition: boolean;
  onMinimize(): void;
  onRead(): void;
  /** Called when `positionSec` is outside the sample. */
  onLocked(positionSec: number): void;
}

export function AudiobookPlayer({
  title,
  hasStartPosition,
  onMinimize,
  onRead,
  onLocked,
}: AudiobookPlayerProps): ReactElement {
  const source = createAudiobookSource(title);
  const { data: syncMap } = useSyncMap(title);
  const isCompact = useIsPlayerCompact();
  const isCoverBesideNames = isCompact && title.hasEbook;

  return (
    <>
      <View style={!isCoverBesideNames && styles.overlappingHeader}>
        <ScreenHeader
          backButton="minimize"
          onBack={onMinimize}
          actions={<BookmarkButton source={source} sentences={syncMap} />}
        />
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <NowPlaying source={source} isCompact={isCoverBesideNames} />
        <PlayerCaption title={title} hasStartPosition={hasStartPosition} />
      </ScrollView>
      <FixedContent gap={isCompact ? 'sm' : 'md'} style={styles.controls}>
        <Scrubber source={source} />
        <TransportControls
          source={source}
          isSmall={isCompact}
          leading={<ChapterSkipButton source={source} direction="previous" />}
          trailing={<ChapterSkipButton source={source} direction="next" />}
        />
        <Column gap="sm">
          <PlayerActions title={title} onLocked={onLocked} />
          {title.hasEbook && (
            <Button
              variant="secondary"
              icon="book-outline"
              label="Read from here"
              isSmall={isCompact}
              onPress={onRead}
            />
          )}
        </Column>
      </FixedContent>
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin moves the cover up between the header's two buttons.
  overlappingHeader: { zIndex: 1, marginBottom: -SPACING.xxxl },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SIZES.screenMargin },
  controls: { paddingTop: SPACING.none },
});
