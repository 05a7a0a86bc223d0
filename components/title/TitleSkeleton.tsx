import type { ReactElement } from 'react';

import { COVER_ASPECT_RATIO, COVER_WIDTHS, SIZES, SPACING } from '@/constants/layout';

import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column } from '../ui/Stack';

export function TitleSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Column gap="lg" align="center">
        <SkeletonBlock width={COVER_WIDTHS.hero} height={COVER_WIDTHS.hero / COVER_ASPECT_RATIO} />
        <SkeletonBlock width="60%" height={SPACING.xxxl} />
        <SkeletonBlock width="35%" />
      </Column>
      <SkeletonBlock height={SIZES.control} radius="control" />
      <SkeletonBlock height={SIZES.control + SPACING.lg} radius="card" />
      <SkeletonBlock />
      <SkeletonBlock width="80%" />
    </Skeleton>
  );
}
