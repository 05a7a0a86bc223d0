import { useWindowDimensions } from 'react-native';

import { SIZES } from '@/constants/layout';

/** True on a small phone, and on any phone whose large text leaves as little room. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < SIZES.narrowWindowWidth;
}
