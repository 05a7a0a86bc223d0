import type { ReactElement } from 'react';
import { Text as NativeText, useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE, TEXT_VARIANTS } from '@/constants/typography';
import type { PlaybackSource } from '@/domain/playback-source';
import type { SyncMap } from '@/domain/timed-text';
import { useCurrentSentenceIndex } from '@/hooks/playback/use-playback';
import { useIsSentenceHighlighted } from '@/hooks/playback/use-sentence-highlight';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const LINE_COUNT = 3;

interface CurrentSentenceProps {
  source: PlaybackSource;
  syncMap: SyncMap | undefined;
}

/** The sentence that is being spoken. Its height is fixed, so that the cover does not move between sentences. */
export function CurrentSentence({ source, syncMap }: CurrentSentenceProps): ReactElement {
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.standard);
  const isHighlighted = useIsSentenceHighlighted(source.itemId);
  const sentenceIndex = useCurrentSentenceIndex(source, syncMap);
  const marker = syncMap?.[sentenceIndex];

  return (
    <Column justify="center" style={{ minHeight: LINE_COUNT * TEXT_VARIANTS.quotation.lineHeight * fontScale }}>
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
