import type { ReactElement } from 'react';

import { SIZES } from '@/constants/layout';

import { CoverSkeleton } from '../catalog/CoverSkeleton';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';

const TABLE_ROW_COUNT = 5;

export function PlansSkeleton(): ReactElement {
  return (
    <Skeleton gap="md">
      <Row gap="lg">
        <CoverSkeleton size="md" />
        <Column fill gap="sm">
          <SkeletonBlock width="85%" />
          <SkeletonBlock width="60%" />
        </Column>
      </Row>
      <SkeletonBlock height={SIZES.touchTarget} radius="control" />
      <SkeletonBlock height={TABLE_ROW_COUNT * SIZES.touchTarget} radius="card" />
    </Skeleton>
  );
}
