import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { PlaybackSource } from '@/services/playback/playback-source';
import { isPlaybackActive } from '@/services/playback/playback-state';
import { type ReadingTimer, startCountingReadingTime } from '@/services/progress/reading-time';

import { usePlaybackStatus } from '../playback/use-playback';

/**
 * Counts silent reading of a transcript as learning time, and returns the handler for its scroll events. Once the
 * narration has played, counting resumes only with a scroll, so that a pause adds no time.
 */
export function useTranscriptReadingTime(source: PlaybackSource, isFocused: boolean): () => void {
  const { clock, deviceStatus, learningTime } = useServices();
  const isForeground = useStore(deviceStatus, (status) => status.isForeground);
  const isNarrating = isPlaybackActive(usePlaybackStatus(source));
  const [isListener, setIsListener] = useState(false);
  const timerRef = useRef<ReadingTimer | null>(null);
  if (isNarrating && !isListener) setIsListener(true);

  const courseId = source.item.id;
  const isReading = isFocused && isForeground && !isListener;
  useEffect(() => {
    if (!isReading) return undefined;
    timerRef.current = startCountingReadingTime({ clock, learningTime }, courseId);
    return () => {
      timerRef.current?.stopCounting();
      timerRef.current = null;
    };
  }, [isReading, clock, learningTime, courseId]);

  return () => {
    setIsListener(isNarrating);
    timerRef.current?.recordActivity();
  };
}
