import type { ReactElement } from 'react';

import { useStorefront } from '@/hooks/storefront/use-storefront';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';
import { listPageItems, selectCovers } from '@/services/storefront/select-covers';

import { CardGrid } from './CardGrid';
import { MIN_TILE_HEIGHT, SituationTile } from './SituationTile';
import { Entrance } from '../ui/Entrance';
import { Section } from '../ui/Section';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const HEADING = 'What’s on your plate?';
const EXPAND_LABEL = 'More situations';
const TILE_COVER_COUNT = 2;
const SKELETON = { headingHeight: 36, tileCount: 4 } as const;

interface SituationGridProps {
  /** True when the grid is the screen's first section, which has a large heading. */
  isLeading?: boolean;
  onOpenPage(pageId: string): void;
}

function GridSkeleton(): ReactElement {
  const tiles = Array.from({ length: SKELETON.tileCount }, (_, index) => (
    <SkeletonBlock key={index} height={MIN_TILE_HEIGHT} radius="card" />
  ));
  return (
    <Skeleton gap="md">
      <SkeletonBlock width="80%" height={SKELETON.headingHeight} />
      <CardGrid cards={tiles} expandLabel={EXPAND_LABEL} />
    </Skeleton>
  );
}

/** Home's tiles of situation pages. `HomeShelves` shows the error of their shared request. */
export function SituationGrid({ isLeading, onOpenPage }: SituationGridProps): ReactElement | null {
  const { part: storefront, isLoading } = useStorefront();
  const isNarrowWindow = useIsNarrowWindow();
  if (isLoading && isLeading) return <GridSkeleton />;
  if (!storefront?.situationPages.length) return null;

  const { situationPages, shelves } = storefront;
  const coverLists = selectCovers(situationPages.map(listPageItems), TILE_COVER_COUNT, shelves[0]?.items ?? []);
  const tiles = situationPages.map((page, index) => (
    <SituationTile key={page.id} page={page} coverItems={coverLists[index] ?? []} onPress={() => onOpenPage(page.id)} />
  ));
  const grid = <CardGrid cards={tiles} expandLabel={EXPAND_LABEL} />;

  if (!isLeading) return <Section title={HEADING}>{grid}</Section>;
  return (
    <Entrance>
      <Column gap="md">
        <Text role="heading" variant={isNarrowWindow ? 'title' : 'largeTitle'}>
          {HEADING}
        </Text>
        {grid}
      </Column>
    </Entrance>
  );
}
