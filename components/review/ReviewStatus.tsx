import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/constants/layout';
import { formatCount } from '@/domain/common/format';
import { useCurrentDate } from '@/hooks/progress/use-current-date';
import type { DailyReviewResult } from '@/hooks/review/use-daily-review';
import { DAILY_CARD_LIMIT } from '@/services/review/daily-review';
import { formatInterval } from '@/services/review/schedule';

import { Button } from '../ui/Button';
import { Celebration } from '../ui/Celebration';
import { CenteredMessage } from '../ui/CenteredMessage';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column } from '../ui/Stack';

const SKELETON_CARD_HEIGHT = 320;

interface ReviewStatusProps {
  review: DailyReviewResult;
  /** Whether the last card was on this screen, as opposed to an earlier visit or another device. */
  isJustFinished: boolean;
  onClose(): void;
  onBrowseCatalog(): void;
}

/** What the review shows when no card remains. */
export function ReviewStatus({ review, isJustFinished, onClose, onBrowseCatalog }: ReviewStatusProps): ReactElement {
  const { doneCount, nextDate, isLoading, failure } = review;
  const currentDate = useCurrentDate();
  const canHaveMoreCards = doneCount < DAILY_CARD_LIMIT;
  const nextText = nextDate
    ? `Your next review is ${formatInterval(currentDate, nextDate)}.`
    : 'Finish a title or highlight a passage for new cards.';

  if (canHaveMoreCards && failure) return <ErrorState {...failure} />;
  if (canHaveMoreCards && isLoading) {
    return (
      <Skeleton>
        <SkeletonBlock height={SKELETON_CARD_HEIGHT} radius="card" />
        <SkeletonBlock height={SIZES.control} radius="control" />
      </Skeleton>
    );
  }
  if (isJustFinished) {
    return (
      <>
        <Column justify="center" style={styles.message}>
          <CenteredMessage
            illustration={<Celebration icon="checkmark-done" />}
            title="That’s today’s review"
            titleVariant="largeTitle"
            message={`You went through ${formatCount(doneCount, 'card')}. ${nextText}`}
          />
        </Column>
        <Button label="Done" onPress={onClose} />
      </>
    );
  }
  if (doneCount > 0 || nextDate) {
    return (
      <EmptyState
        icon="checkmark-done"
        title={doneCount > 0 ? 'Done for today' : 'Nothing to review today'}
        message={nextText}
        action={{ label: 'Done', onPress: onClose }}
      />
    );
  }
  return (
    <EmptyState
      icon="albums-outline"
      title="Nothing to review yet"
      message="Your highlights and the key ideas of what you finish come back here, up to five a day."
      action={{ label: 'Browse the catalog', onPress: onBrowseCatalog }}
    />
  );
}

const styles = StyleSheet.create({ message: { flexGrow: 1 } });
