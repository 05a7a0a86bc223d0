import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/typography';

/** True when the system's `fontScale` is too large for two columns of text on a phone. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MAX_FONT_SCALE.compact;
}
