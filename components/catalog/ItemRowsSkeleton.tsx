import type { ReactElement } from 'react';

import { COVER_ASPECT_RATIO, COVER_WIDTHS } from '@/constants/layout';

import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';

export function ItemRowsSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="lg">
          <SkeletonBlock width={COVER_WIDTHS.md} height={COVER_WIDTHS.md / COVER_ASPECT_RATIO} />
          <Column fill gap="sm">
            <SkeletonBlock width="70%" />
            <SkeletonBlock width="40%" />
            <SkeletonBlock width="55%" />
          </Column>
        </Row>
      ))}
    </Skeleton>
  );
}
