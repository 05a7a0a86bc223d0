import type { ReactElement } from 'react';

import { AUTHOR_PHOTO_SIZE } from '@/constants/author';
import { SIZES, SPACING } from '@/constants/layout';

import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column } from '../ui/Stack';

export function AuthorSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Column gap="md" align="center">
        <SkeletonBlock width={AUTHOR_PHOTO_SIZE} height={AUTHOR_PHOTO_SIZE} radius="round" />
        <SkeletonBlock width="60%" height={SPACING.xxxl} />
        <SkeletonBlock width="45%" />
      </Column>
      <SkeletonBlock height={SIZES.control} radius="control" />
      <SkeletonBlock />
      <SkeletonBlock />
      <SkeletonBlock width="70%" />
    </Skeleton>
  );
}
