import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import type { Transcript } from '@/domain/media/timed-text';
import { useTranscriptReadingTime } from '@/hooks/course/use-transcript-reading-time';
import { useCurrentSentenceIndex } from '@/hooks/playback/use-playback';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';
import type { PlaybackSource } from '@/services/playback/playback-source';

import { Button } from '../ui/Button';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The distance of the spoken sentence from the top of the viewport, as a fraction of its height. */
const SCROLL_ANCHOR_RATIO = 0.2;
const SCROLL_EVENT_THROTTLE_MS = 100;

interface TranscriptViewProps {
  source: PlaybackSource;
  transcript: Transcript;
  /** False while another screen covers the lesson. */
  isFocused: boolean;
}

/** Scrolls to the spoken sentence until a manual scroll. Tapping a sentence plays from it and resumes the scrolling. */
export function TranscriptView({ source, transcript, isFocused }: TranscriptViewProps): ReactElement {
  const styles = useStyles();
  const { playback } = useServices();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [topByIndex, setTopByIndex] = useState<Record<number, number>>({});
  const currentIndex = useCurrentSentenceIndex(source, transcript);
  const recordScroll = useTranscriptReadingTime(source, isFocused);
  const followedOffset = Math.max(0, (topByIndex[currentIndex] ?? 0) - viewportHeight * SCROLL_ANCHOR_RATIO);

  useEffect(() => {
    if (isFollowing) scrollViewRef.current?.scrollTo({ y: followedOffset, animated: !isMotionReduced });
  }, [isFollowing, followedOffset, isMotionReduced]);

  function playFromPosition(startSec: number): void {
    setIsFollowing(true);
    if (playback.isVisiting(source)) playback.visitPosition(source, startSec);
    else playback.playSource(source, startSec);
  }

  return (
    <Column fill onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}>
      <ScrollView
        ref={scrollViewRef}
        role="group"
        aria-label="Transcript"
        contentContainerStyle={styles.content}
        scrollEventThrottle={SCROLL_EVENT_THROTTLE_MS}
        onScroll={recordScroll}
        onScrollBeginDrag={() => setIsFollowing(false)}
      >
        {transcript.map(({ text, startSec }, index) => (
          <Touchable
            key={index}
            accessibilityHint={index === currentIndex ? 'Current sentence' : 'Plays from this sentence'}
            style={[styles.sentence, index === currentIndex && styles.currentSentence]}
            onLayout={({ nativeEvent: { layout } }) => setTopByIndex((tops) => ({ ...tops, [index]: layout.y }))}
            onPress={() => playFromPosition(startSec)}
          >
            <Text variant="quotation" color={index === currentIndex ? 'primaryText' : 'secondaryText'}>
              {text}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
      {!isFollowing && (
        <Button
          isSmall
          icon="locate"
          label="Follow narration"
          style={styles.followButton}
          onPress={() => setIsFollowing(true)}
        />
      )}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  content: { paddingHorizontal: SIZES.screenMargin - SPACING.sm, paddingBottom: SIZES.control },
  sentence: { minHeight: SIZES.touchTarget, justifyContent: 'center', padding: SPACING.sm, borderRadius: RADII.small },
  currentSentence: { backgroundColor: palette.accentTint },
  followButton: { position: 'absolute', bottom: SPACING.sm, alignSelf: 'center', boxShadow: palette.elevatedShadow },
}));
