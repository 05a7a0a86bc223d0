import type { ReactElement } from 'react';

import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';

const TILE_HEIGHT = 96;
const CHART_HEIGHT = 240;

function TileRow(): ReactElement {
  return (
    <Row gap="md">
      {['left', 'right'].map((side) => (
        <Column key={side} fill>
          <SkeletonBlock height={TILE_HEIGHT} radius="card" />
        </Column>
      ))}
    </Row>
  );
}

export function StatisticsSkeleton(): ReactElement {
  return (
    <Skeleton gap="md">
      <TileRow />
      <TileRow />
      <SkeletonBlock height={CHART_HEIGHT} radius="card" />
    </Skeleton>
  );
}
