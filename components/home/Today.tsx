import type { ReactElement } from 'react';

import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { useItemSummaries } from '@/hooks/catalog/use-item-summaries';
import { useDueCommitment } from '@/hooks/practice/use-commitments';
import { useProgressSummary } from '@/hooks/progress/use-progress-summary';
import { usePreparedReader } from '@/hooks/reader/use-prepared-reader';
import { useDailyReview } from '@/hooks/review/use-daily-review';
import { useFirstSync } from '@/hooks/sync/use-first-sync';

import { buildCommitmentTask, buildContinueTask, buildReviewTask } from './today-tasks';
import { TodayCard } from './TodayCard';
import { ErrorBanner } from '../ui/ErrorBanner';

interface TodayProps {
  isFocused: boolean;
  resumableItem: TitleOrCourse | undefined;
  onFollowUp(commitmentId: string): void;
  onReview(): void;
  onResume(item: TitleOrCourse): void;
}

/** Derives the day's tasks from stored records, without a request. */
export function Today({ isFocused, resumableItem, onFollowUp, onReview, onResume }: TodayProps): ReactElement {
  const commitment = useDueCommitment(isFocused);
  const { cards, doneCount, failure } = useDailyReview();
  const firstSync = useFirstSync();
  const summary = useProgressSummary(resumableItem);
  usePreparedReader(isFocused && summary?.itemType === 'ebook', { item: resumableItem });
  const { itemById } = useItemSummaries(commitment ? [commitment.source.itemId] : []);

  const tasks = [
    commitment &&
      buildCommitmentTask(commitment, itemById.get(commitment.source.itemId), () => onFollowUp(commitment.id)),
    cards.length > 0 && buildReviewTask(cards, onReview),
    resumableItem && summary && buildContinueTask(resumableItem, summary, () => onResume(resumableItem)),
  ];
  // A failed first sync has its own banner.
  const isReviewMissing = firstSync.isDone && cards.length + doneCount === 0;
  return (
    <>
      <TodayCard tasks={tasks.filter((task) => !!task)} />
      {isReviewMissing && failure && <ErrorBanner title="Your daily review didn’t load" {...failure} />}
    </>
  );
}
