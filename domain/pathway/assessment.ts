import { z } from 'zod';

import {
  type AnswerOption,
  type Goal,
  goalSchema,
  QUESTIONS,
  roleSchema,
  type Stage,
  stageSchema,
} from './assessment-questions';
import { calculateSum } from '../common/math';

export const GOAL_COUNT = 3;

export const answerSchema = z.object({ questionId: z.string().max(100), value: z.number() });
type Answer = z.infer<typeof answerSchema>;

function listAnswerErrors(answers: readonly Answer[]): string[] {
  const unknownQuestionErrors = answers
    .filter(({ questionId }) => !QUESTIONS.some(({ id }) => id === questionId))
    .map(({ questionId }) => `questionId "${questionId}" is unknown`);

  const questionErrors = QUESTIONS.flatMap(({ id, options }) => {
    const [answer, ...repeatedAnswers] = answers.filter(({ questionId }) => questionId === id);
    if (!answer) return `questionId "${id}" has no answer`;
    if (repeatedAnswers.length > 0) return `questionId "${id}" has more than one answer`;
    return options[answer.value]
      ? []
      : `questionId "${id}" has value ${answer.value}; expected an integer from 0 to ${options.length - 1}`;
  });
  return [...unknownQuestionErrors, ...questionErrors];
}

export const MAX_ANSWER_COUNT = 50;

/** Exactly one valid answer to every question. */
export const answersSchema = z
  .array(answerSchema)
  .max(MAX_ANSWER_COUNT)
  .superRefine((answers, context) => {
    const [firstError] = listAnswerErrors(answers);
    if (firstError) context.addIssue(firstError);
  });

export const leaderProfileSchema = z.object({
  /** The strongest goal first. */
  goals: z.tuple([goalSchema], goalSchema),
  role: roleSchema,
  stage: stageSchema,
});
export type LeaderProfile = z.infer<typeof leaderProfileSchema>;

function calculateStage(chosenOptions: readonly AnswerOption[]): Stage {
  const points = calculateSum(chosenOptions.map((option) => option.stagePoints ?? 0));
  if (points <= 1) return 'emerging';
  if (points <= 3) return 'developing';
  return points <= 5 ? 'established' : 'executive';
}

/** Goals with equal points keep the order of `goalSchema`. */
function rankGoals(chosenOptions: readonly AnswerOption[]): Goal[] {
  return goalSchema.options
    .map((goal) => ({ goal, points: calculateSum(chosenOptions.map((option) => option.goalPoints?.[goal] ?? 0)) }))
    .filter(({ points }) => points > 0)
    .sort((left, right) => right.points - left.points)
    .map(({ goal }) => goal);
}

/** `answers` must satisfy `answersSchema`. */
export function scoreAssessment(answers: readonly Answer[]): LeaderProfile {
  const chosenOptions = answers.flatMap(
    ({ questionId, value }) => QUESTIONS.find(({ id }) => id === questionId)?.options[value] ?? [],
  );
  return leaderProfileSchema.parse({
    goals: rankGoals(chosenOptions).slice(0, GOAL_COUNT),
    role: chosenOptions.find((option) => option.role)?.role,
    stage: calculateStage(chosenOptions),
  });
}
