import type { ReactElement } from 'react';

import { COVER_ASPECT_RATIO, COVER_WIDTHS } from '@/constants/layout';

import { SkeletonBlock } from '../ui/Skeleton';

export function CoverSkeleton({ size }: { size: keyof typeof COVER_WIDTHS }): ReactElement {
  return <SkeletonBlock width={COVER_WIDTHS[size]} height={COVER_WIDTHS[size] / COVER_ASPECT_RATIO} />;
}
