import type { ReactElement } from 'react';

import { SIZES, SPACING } from '@/constants/layout';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';

import { CoverSkeleton } from './CoverSkeleton';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column } from '../ui/Stack';

export function TitleSkeleton(): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Skeleton>
      <Column gap="lg" align="center">
        <CoverSkeleton size={isNarrowWindow ? 'xl' : 'hero'} />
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
