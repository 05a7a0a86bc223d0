import type { ReactElement } from 'react';

import { CoverSkeleton } from '../catalog/CoverSkeleton';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';

const NAME_WIDTHS = ['75%', '55%', '85%', '60%'] as const;

export function CardsSkeleton(): ReactElement {
  return (
    <Skeleton gap="md">
      {NAME_WIDTHS.map((nameWidth) => (
        <Card key={nameWidth} padding="md">
          <Row gap="md">
            <CoverSkeleton size="sm" />
            <Column fill gap="sm">
              <SkeletonBlock width={nameWidth} />
              <SkeletonBlock width="35%" />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
