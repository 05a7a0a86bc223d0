import { useWindowDimensions } from 'react-native';

import { SIZES } from '@/constants/layout';

/** True on a tablet, whose window is wider than `SIZES.maxContentWidth`. */
export function useIsWideWindow(): boolean {
  return useWindowDimensions().width > SIZES.maxContentWidth;
}
