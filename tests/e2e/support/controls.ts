import type { Page } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/motion';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/**
 * Holds the press for long enough that it is not the second tap of a double tap on the previous button. The factor
 * covers `page.clock`, whose `timeStamp` can lag behind real time.
 */
export function pressSlowly(page: Page, name: string | RegExp) {
  return getButton(page, name).click({ delay: 2 * DOUBLE_TAP_INTERVAL_MS });
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

export function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}
