import { useWindowDimensions } from 'react-native';

import { PLAYER_SIZES } from '@/constants/playback';

/** True on a short phone, and on any phone whose large text leaves as little height. */
export function useIsPlayerCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < PLAYER_SIZES.compactWindowHeight;
}
