import { GOAL_LABELS } from '@/constants/pathway-labels';
import type { Habit } from '@/domain/pathway/assessment-questions';
import type { AssessmentResult, HabitRating } from '@/services/pathway/assessment-result';

/** The rating of "Often". A habit with a lower rating is not labelled a strength. */
const MIN_STRENGTH_RATING = 4;
/** The rating of "Sometimes". A habit with a lower rating is not labelled the best. */
const MIN_BEST_HABIT_RATING = 3;

export interface Finding {
  label: string;
  title: string;
  message: string;
}

const SENTENCE_BY_HABIT: Record<Habit, (frequency: string) => string> = {
  feedback: (frequency) => `When work falls short, you ${frequency} say so within a week.`,
  focus: (frequency) => `Your most important task ${frequency} gets its unbroken hour.`,
  decisions: (frequency) => `You ${frequency} make the call before people chase you.`,
  delegation: (frequency) => `Work that you hand over ${frequency} stays handed over.`,
  resilience: (frequency) => `After a hard day, you can ${frequency} switch off and sleep.`,
  coaching: (frequency) => `Faced with someone’s problem, you ${frequency} ask before you advise.`,
};

function describeTie({ ratings }: AssessmentResult, { habit, rating }: HabitRating): string {
  const [firstName, ...otherNames] = ratings
    .filter((other) => other.habit !== habit && other.rating === rating)
    .map((other) => GOAL_LABELS[other.habit]);
  if (firstName === undefined) return '';
  return otherNames.length === 0 ? ` Level with ${firstName}.` : ` Level with ${otherNames.length + 1} other habits.`;
}

function describeHabit(label: string, { habit, frequency }: HabitRating, suffix: string): Finding {
  return { label, title: GOAL_LABELS[habit], message: SENTENCE_BY_HABIT[habit](frequency.toLowerCase()) + suffix };
}

export function describeStrength(result: AssessmentResult): Finding {
  const { highest, lowest } = result;
  const frequency = highest.frequency.toLowerCase();
  const isStrength = highest.rating >= MIN_STRENGTH_RATING;
  const label = isStrength ? 'Your strength' : 'To build on';

  if (highest.rating < MIN_BEST_HABIT_RATING) {
    const message = `You rated no habit above “${frequency}”. One season can start to change that.`;
    return { label: 'Your strength', title: 'Still ahead', message };
  }
  if (highest.rating === lowest.rating) {
    const message = `You rated every habit “${frequency}”${isStrength ? '' : ', so none stands out yet'}.`;
    return { label, title: 'All six', message };
  }
  return describeHabit(label, highest, describeTie(result, highest));
}

export function describeGrowthEdge(result: AssessmentResult): Finding {
  const { highest, lowest } = result;
  if (highest.rating !== lowest.rating) return describeHabit('Your growth edge', lowest, describeTie(result, lowest));
  // With equal ratings `lowest` is the season's main goal, which the member chose.
  const message = 'No habit trails the others, so start with the skill you chose.';
  return { label: 'Your growth edge', title: GOAL_LABELS[lowest.habit], message };
}
