import type { GestureResponderEvent } from 'react-native';

import { SIZES } from '@/constants/layout';
import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/motion';

/** Shared by all controls, because the second tap lands on whichever control has replaced the first. */
let advancingPress: { timeStamp: number; pageX: number; pageY: number } | null = null;

export function recordAdvancingPress({ timeStamp, nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
  advancingPress = { timeStamp, pageX, pageY };
}

/** Compares the events' own `timeStamp`, since rendering the next step can delay the second event's handler. */
export function isSecondTap({ timeStamp, nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
  if (!advancingPress) return false;
  // A keyboard or screen reader press has no coordinates. Its distance is NaN, which counts as the same point.
  if (Math.hypot(pageX - advancingPress.pageX, pageY - advancingPress.pageY) > SIZES.touchTarget) return false;
  return Math.abs(timeStamp - advancingPress.timeStamp) < DOUBLE_TAP_INTERVAL_MS;
}
