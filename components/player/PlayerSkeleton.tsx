import type { ReactElement } from 'react';

import { SIZES, SPACING } from '@/constants/layout';
import { PLAYER_SIZES } from '@/constants/player';

import { CoverSkeleton } from '../catalog/CoverSkeleton';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';

const BUTTON_SIZES = [PLAYER_SIZES.skipIcon, PLAYER_SIZES.playButton, PLAYER_SIZES.skipIcon];

export function SentenceBlocks(): ReactElement {
  return (
    <Column gap="sm" align="center">
      <SkeletonBlock width="90%" />
      <SkeletonBlock width="60%" />
    </Column>
  );
}

export function PlayerSkeleton(): ReactElement {
  return (
    <Skeleton gap="xxxl">
      <Column gap="lg" align="center">
        <CoverSkeleton size="hero" />
        <SkeletonBlock width="55%" height={SPACING.xxl} />
        <SkeletonBlock width="70%" />
      </Column>
      <SentenceBlocks />
      <SkeletonBlock height={SPACING.xs} />
      <Row gap="xxxl" justify="center">
        {BUTTON_SIZES.map((size, index) => (
          <SkeletonBlock key={index} width={size} height={size} radius="round" />
        ))}
      </Row>
      <Column gap="sm">
        <SkeletonBlock height={SIZES.control} radius="card" />
        <SkeletonBlock height={SIZES.control} radius="control" />
      </Column>
    </Skeleton>
  );
}
