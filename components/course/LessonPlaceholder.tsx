import type { ReactElement } from 'react';

import { SIZES } from '@/constants/layout';

import { ErrorState } from '../ui/ErrorState';
import { ScrollContent } from '../ui/ScrollContent';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

const LINE_WIDTHS = ['100%', '70%', '95%', '55%', '90%'] as const;

/** The loading and error states of the slide and the transcript. */
export function LessonPlaceholder({ error, onRetry }: { error: Error | null; onRetry(): void }): ReactElement {
  return (
    <ScrollContent>
      {error ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : (
        <Skeleton>
          <SkeletonBlock height={3.75 * SIZES.control} radius="card" />
          {LINE_WIDTHS.map((width) => (
            <SkeletonBlock key={width} width={width} />
          ))}
        </Skeleton>
      )}
    </ScrollContent>
  );
}
