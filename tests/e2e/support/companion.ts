import type { Page } from '@playwright/test';

import { getButton } from './controls';

export async function askCompanion(page: Page, question: string) {
  await page.getByLabel('Your question').fill(question);
  await getButton(page, 'Send').click();
}

export function getCitations(page: Page) {
  return page.getByRole('link', { name: /“/ });
}
