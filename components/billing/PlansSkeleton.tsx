import type { ReactElement } from 'react';

import { SIZES } from '@/constants/layout';
import { PAID_PLANS } from '@/domain/billing/plans';

import { CoverSkeleton } from '../catalog/CoverSkeleton';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';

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
      {PAID_PLANS.map((plan) => (
        <SkeletonBlock key={plan} height={2 * SIZES.touchTarget} radius="card" />
      ))}
    </Skeleton>
  );
}
