import type { Page } from '@playwright/test';

import { QUESTIONS } from '@/domain/pathway/assessment-questions';

import { getHeading, pressAfterDelay } from './controls';

/** Chooses the second option of each choice and leaves each slider in the middle. */
export async function answerQuestions(page: Page, startIndex = 0, endIndex = QUESTIONS.length) {
  for (const question of QUESTIONS.slice(startIndex, endIndex)) {
    await getHeading(page, question.prompt).waitFor();
    if (question.kind === 'choice') await page.getByRole('radio').nth(1).click();
    await pressAfterDelay(page, /^(Continue|See my pathway)$/);
  }
}
