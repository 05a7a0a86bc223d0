import type { ReactElement } from 'react';

import { SIZES, SPACING } from '@/constants/layout';

import { CoverSkeleton } from '../catalog/CoverSkeleton';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';

export function CourseSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Row gap="lg">
        <CoverSkeleton size="lg" />
        <Column fill gap="md">
          <SkeletonBlock height={SPACING.xxl} />
          <SkeletonBlock width="60%" />
        </Column>
      </Row>
      <SkeletonBlock height={SIZES.control} radius="control" />
      <SkeletonBlock height={3.5 * SIZES.control} radius="card" />
      <SkeletonBlock height={1.5 * SIZES.control} radius="card" />
    </Skeleton>
  );
}
