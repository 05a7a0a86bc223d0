import { useServices } from '@/contexts/ServicesContext';
import { buildInitialReview } from '@/domain/review/review';
import { type Answer, calculateNextSchedule, formatInterval } from '@/services/review/schedule';

import { useCurrentDate } from '../progress/use-current-date';
import { useRecord } from '../sync/use-records';

interface CardActions {
  /** Says when the card would return after `answer`. */
  describeInterval(answer: Answer): string;
  answerCard(answer: Answer): void;
  /** Offers Undo. */
  retireCard(): void;
}

export function useCardActions(cardId: string): CardActions {
  const { records, toasts } = useServices();
  const currentDate = useCurrentDate();
  const review = useRecord('review', cardId) ?? buildInitialReview(cardId);

  return {
    describeInterval: (answer) =>
      formatInterval(currentDate, calculateNextSchedule(review.schedule, answer, currentDate).dueDate),

    answerCard(answer) {
      records.updateRecord(review, { schedule: calculateNextSchedule(review.schedule, answer, currentDate) });
    },

    retireCard() {
      records.updateRecord(review, { retiredDate: currentDate });
      toasts.showToast({
        message: 'Card retired. It won’t come back.',
        action: { label: 'Undo', onPress: () => records.updateRecord(review, { retiredDate: null }) },
      });
    },
  };
}
