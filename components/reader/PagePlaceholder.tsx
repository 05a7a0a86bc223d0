import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/constants/layout';

import { ErrorState } from '../ui/ErrorState';
import { ScrollContent } from '../ui/ScrollContent';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column } from '../ui/Stack';

const LINE_WIDTHS = ['100%', '96%', '100%', '92%', '58%', '100%', '94%', '100%', '97%', '100%', '40%'] as const;

export function PageSkeleton(): ReactElement {
  return (
    <Column fill style={styles.page}>
      <Skeleton>
        <Column align="center" style={styles.heading}>
          <SkeletonBlock width="50%" height={SPACING.xxl} />
        </Column>
        {LINE_WIDTHS.map((width, index) => (
          <SkeletonBlock key={index} width={width} height={SPACING.md} />
        ))}
      </Skeleton>
    </Column>
  );
}

/** The loading and error states of the page. */
export function PagePlaceholder({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  if (error) {
    return (
      <ScrollContent>
        <ErrorState error={error} onRetry={onRetry} />
      </ScrollContent>
    );
  }
  return <PageSkeleton />;
}

const styles = StyleSheet.create({
  page: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    overflow: 'hidden',
    padding: SPACING.xxl,
  },
  heading: { marginVertical: SPACING.lg },
});
