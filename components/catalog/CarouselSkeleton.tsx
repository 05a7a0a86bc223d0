import type { ReactElement } from 'react';

import { CoverSkeleton } from './CoverSkeleton';
import { Skeleton } from '../ui/Skeleton';
import { Row } from '../ui/Stack';

const COVER_COUNT = 3;

export function CarouselSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Row gap="lg">
        {Array.from({ length: COVER_COUNT }, (_, index) => (
          <CoverSkeleton key={index} size="xl" />
        ))}
      </Row>
    </Skeleton>
  );
}
