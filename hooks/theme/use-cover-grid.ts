import { useWindowDimensions } from 'react-native';

import { SIZES, SPACING } from '@/constants/layout';

const MIN_COVER_WIDTH = 96;
const MIN_COLUMN_COUNT = 2;

/** Divides the content width into columns that are `SPACING.lg` apart. Larger text gets fewer, wider columns. */
export function useCoverGrid(): { columnCount: number; coverWidth: number } {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, SIZES.maxContentWidth) - 2 * SIZES.screenMargin + SPACING.lg;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / (MIN_COVER_WIDTH * fontScale + SPACING.lg)));
  return { columnCount, coverWidth: Math.floor(gridWidth / columnCount - SPACING.lg) };
}
