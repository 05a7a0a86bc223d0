import type { Page } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/motion';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Waits for long enough that the press is not the second tap of a double tap on the previous button. */
export async function pressAfterDelay(page: Page, name: string | RegExp) {
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  await getButton(page, name).click();
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

export function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}
