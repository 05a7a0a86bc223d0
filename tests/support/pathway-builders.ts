import { scoreAssessment } from '@/domain/pathway/assessment';
import { getHabitQuestionId, HABITS, QUESTIONS } from '@/domain/pathway/assessment-questions';
import type { Pathway } from '@/domain/pathway/pathway';

/** Answers every question with its first option, except those in `valueById`. */
export function buildAnswers(valueById: Record<string, number> = {}) {
  return QUESTIONS.map(({ id }) => ({ questionId: id, value: valueById[id] ?? 0 }));
}

/** `ratings` are from 1 to 5, in the order of `HABITS`. The main goal is feedback unless `valueById` changes it. */
export function buildAssessment(ratings: number[], takenAt: number, valueById: Record<string, number> = {}) {
  const habitEntries = HABITS.map((habit, index) => [getHabitQuestionId(habit), ratings[index]! - 1]);
  const answers = buildAnswers({ ...Object.fromEntries(habitEntries), ...valueById });
  return { ...scoreAssessment(answers), answers, takenAt };
}

export function buildPathway(overrides: Partial<Pathway> = {}): Pathway {
  return {
    kind: 'pathway',
    id: 'pathway-1',
    seasonName: 'Season of Focus',
    items: [
      { itemId: 'test-title', itemType: 'title', order: 0, reason: 'You want to delegate.' },
      { itemId: 'test-course', itemType: 'course', order: 1, reason: 'You want to give feedback.' },
    ],
    assessment: null,
    needsConfirmation: false,
    skippedItemIds: [],
    archive: null,
    createdAt: 1000,
    updatedAt: 1000,
    deviceId: 'device-a',
    ...overrides,
  };
}
