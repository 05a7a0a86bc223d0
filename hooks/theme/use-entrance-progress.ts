import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

/** Runs from 0 to 1 after mounting. With Reduce Motion, Reanimated jumps straight to 1. */
export function useEntranceProgress(durationMs: number, delayMs = 0): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: durationMs, easing: Easing.out(Easing.cubic) })));
  }, [progress, durationMs, delayMs]);
  return progress;
}
