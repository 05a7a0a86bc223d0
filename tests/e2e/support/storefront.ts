import { expect, type Locator, type Page } from '@playwright/test';

import { tapEdge } from './reader';

const TURN_TIMEOUT_MS = 1500;

/** Reads on until the end of a section or a sample shows `target`. */
export async function turnPagesUntilVisible(page: Page, target: Locator) {
  await expect(async () => {
    if (!(await target.isVisible())) await tapEdge(page, 'right');
    await expect(target).toBeVisible({ timeout: TURN_TIMEOUT_MS });
  }).toPass({ intervals: [0], timeout: 40_000 });
}
