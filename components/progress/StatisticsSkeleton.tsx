import type { ReactElement } from 'react';

import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

const FIGURES_HEIGHT = 76;
const CHART_HEIGHT = 240;

export function StatisticsSkeleton(): ReactElement {
  return (
    <Skeleton gap="md">
      <SkeletonBlock height={FIGURES_HEIGHT} radius="card" />
      <SkeletonBlock height={CHART_HEIGHT} radius="card" />
    </Skeleton>
  );
}
