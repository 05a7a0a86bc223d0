import type { ReactElement } from 'react';

import { COVER_ASPECT_RATIO, COVER_WIDTHS, SIZES, SPACING } from '@/constants/layout';

import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';

export function CourseSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Row gap="lg">
        <SkeletonBlock width={COVER_WIDTHS.lg} height={COVER_WIDTHS.lg / COVER_ASPECT_RATIO} />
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
