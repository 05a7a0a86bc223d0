import {
  FREQUENCY_LABELS,
  getHabitQuestionId,
  type Goal,
  type Habit,
  HABITS,
} from '@/domain/pathway/assessment-questions';
import type { Pathway } from '@/domain/pathway/pathway';

type Assessment = NonNullable<Pathway['assessment']>;

export interface HabitRating {
  habit: Habit;
  /** From 1 to `FREQUENCY_LABELS.length`. */
  rating: number;
  /** The entry of `FREQUENCY_LABELS` for `rating`. */
  frequency: string;
  /** The difference from the previous assessment; 0 without one. */
  change: number;
}

export interface AssessmentResult {
  takenAt: number;
  ratings: HabitRating[];
  hasPreviousAssessment: boolean;
  /** Among equal ratings, the one that rose most, and then one that is not a goal of the season. */
  highest: HabitRating;
  /** Among equal ratings, the earliest of the season's goals, and then the one that fell most. */
  lowest: HabitRating;
}

function findRating({ answers }: Assessment, habit: Habit): Omit<HabitRating, 'change'> | undefined {
  const value = answers.find(({ questionId }) => questionId === getHabitQuestionId(habit))?.value ?? -1;
  const frequency = FREQUENCY_LABELS[value];
  return frequency === undefined ? undefined : { habit, rating: value + 1, frequency };
}

function findPreviousAssessment({ takenAt }: Assessment, pathways: readonly Pathway[]): Assessment | undefined {
  return pathways
    .flatMap(({ assessment }) => (assessment && assessment.takenAt < takenAt ? assessment : []))
    .sort((left, right) => left.takenAt - right.takenAt)
    .at(-1);
}

function getGoalRank(goals: readonly Goal[], { habit }: HabitRating): number {
  return goals.includes(habit) ? goals.indexOf(habit) : goals.length;
}

/** Returns null when `pathway` has no assessment, or no answer to a habit question that this release knows. */
export function buildAssessmentResult({ assessment }: Pathway, pathways: readonly Pathway[]): AssessmentResult | null {
  if (!assessment) return null;
  const previousAssessment = findPreviousAssessment(assessment, pathways);
  const ratings = HABITS.flatMap((habit) => {
    const current = findRating(assessment, habit);
    const previous = previousAssessment && findRating(previousAssessment, habit);
    return current ? { ...current, change: previous ? current.rating - previous.rating : 0 } : [];
  });

  const compareGoalRanks = (left: HabitRating, right: HabitRating): number =>
    getGoalRank(assessment.goals, left) - getGoalRank(assessment.goals, right);
  const [highest] = [...ratings].sort(
    (left, right) => right.rating - left.rating || right.change - left.change || compareGoalRanks(right, left),
  );
  const [lowest] = [...ratings].sort(
    (left, right) => left.rating - right.rating || compareGoalRanks(left, right) || left.change - right.change,
  );
  if (!highest || !lowest) return null;
  return {
    takenAt: assessment.takenAt,
    ratings,
    hasPreviousAssessment: previousAssessment !== undefined,
    highest,
    lowest,
  };
}
