import type { ReactElement } from 'react';

import { CoverSkeleton } from './CoverSkeleton';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';

export function ItemRowsSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="lg">
          <CoverSkeleton size="md" />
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
