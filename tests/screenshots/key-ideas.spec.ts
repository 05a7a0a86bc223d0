import type { Locator } from '@playwright/test';

import { getButton, getHeading } from '@/tests/e2e/support/controls';
import { test } from '@/tests/e2e/support/fixtures';
import { createMember, launchAsMember } from '@/tests/e2e/support/members';
import { launchReader } from '@/tests/e2e/support/reader';

import { captureState } from './support/capture-state';

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('Title Detail, for a guest', async ({ page }) => {
  await page.goto('/titles/hand-it-over');
  await getButton(page, /^Unlock all/).waitFor();
  await captureState(page, 'title-detail-guest');

  await scrollToTop(getHeading(page, 'Key ideas'));
  await captureState(page, 'key-ideas');

  await scrollToTop(getButton(page, /^Try this/).last());
  await captureState(page, 'key-ideas-locked');

  await scrollToTop(getHeading(page, 'Related titles'));
  await captureState(page, 'related-titles');
});

test('Key ideas of a course', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'strategist' }), '/courses/feedback-that-lands');
  await scrollToTop(getButton(page, /^Try this/).first());
  await captureState(page, 'key-ideas-course');
});

test('Key ideas that failed to load', async ({ page }) => {
  await page.route('**/sample-ideas', (route) => route.fulfill({ status: 503 }));
  await page.goto('/titles/hand-it-over');
  await scrollToTop(getHeading(page, 'About'));
  await page.getByText('The key ideas didn’t load').waitFor();
  await captureState(page, 'key-ideas-failed');
});

test('Key ideas in Contents', async ({ page }) => {
  await launchReader(page, 'hand-it-over');
  await getButton(page, 'Contents').click();
  await page.getByRole('dialog').getByText('Count the cost over a year').waitFor();
  await captureState(page, 'key-ideas-contents');
});
