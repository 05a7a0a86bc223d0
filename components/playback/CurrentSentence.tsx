import type { ReactElement } from 'react';
import { Text as NativeText, useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE, TEXT_VARIANTS } from '@/constants/typography';
import type { Title } from '@/domain/catalog/catalog';
import { useCurrentSentenceIndex } from '@/hooks/playback/use-playback';
import { useIsSentenceHighlighted } from '@/hooks/playback/use-sentence-highlight';
import { useSyncMap } from '@/hooks/playback/use-sync-map';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';
import { createAudiobookSource } from '@/services/playback/playback-source';

import { SentenceBlocks } from './PlayerSkeleton';
import { Skeleton } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const LINE_COUNT = 3;

/** The sentence that is being spoken. Its height is fixed, so that the cover does not move between sentences. */
export function CurrentSentence({ title }: { title: Title }): ReactElement {
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.standard);
  const isHighlighted = useIsSentenceHighlighted(title.id);
  const { data: syncMap, isLoading, isLoadingError, refetch } = useSyncMap(title);
  const sentenceIndex = useCurrentSentenceIndex(createAudiobookSource(title), syncMap);
  const marker = syncMap?.[sentenceIndex];

  return (
    <Column justify="center" style={{ minHeight: LINE_COUNT * TEXT_VARIANTS.quotation.lineHeight * fontScale }}>
      {isLoading && (
        <Skeleton>
          <SentenceBlocks />
        </Skeleton>
      )}
      {isLoadingError && (
        <Row wrap gap="xs" justify="center">
          <Text color="secondaryText">The text didn’t load.</Text>
          <TextButton label="Retry" onPress={refetch} />
        </Row>
      )}
      {marker && (
        <Text variant="quotation" color="secondaryText" align="center" numberOfLines={LINE_COUNT}>
          <NativeText style={isHighlighted(marker) && styles.highlight}>{marker.text}</NativeText>
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  highlight: { color: palette.primaryText, backgroundColor: palette.goldTint },
}));
