import type { ReactElement } from 'react';

import { COVER_ASPECT_RATIO, COVER_WIDTHS, SIZES } from '@/constants/layout';
import { PAID_PLANS } from '@/domain/plans';

import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';

export function PlansSkeleton(): ReactElement {
  return (
    <Skeleton gap="md">
      <Row gap="lg">
        <SkeletonBlock width={COVER_WIDTHS.md} height={COVER_WIDTHS.md / COVER_ASPECT_RATIO} />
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
