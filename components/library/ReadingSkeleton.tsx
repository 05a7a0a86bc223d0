import type { ReactElement } from 'react';

import { COVER_ASPECT_RATIO } from '@/constants/layout';
import { useCoverGrid } from '@/hooks/theme/use-cover-grid';

import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';

const HEADING_WIDTHS = ['35%', '25%'] as const;

export function ReadingSkeleton(): ReactElement {
  const { columnCount, coverWidth } = useCoverGrid();
  return (
    <Skeleton gap="xxl">
      {HEADING_WIDTHS.map((headingWidth) => (
        <Column key={headingWidth} gap="lg">
          <SkeletonBlock width={headingWidth} />
          <Row gap="lg">
            {Array.from({ length: columnCount }, (_value, index) => (
              <Column key={index} gap="sm">
                <SkeletonBlock width={coverWidth} height={coverWidth / COVER_ASPECT_RATIO} />
                <SkeletonBlock width="80%" />
                <SkeletonBlock width="50%" />
              </Column>
            ))}
          </Row>
        </Column>
      ))}
    </Skeleton>
  );
}
