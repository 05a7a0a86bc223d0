import { getButton, getHeading } from '@/tests/e2e/support/controls';
import { test } from '@/tests/e2e/support/fixtures';
import { createMember, launchAsMember } from '@/tests/e2e/support/members';
import { buildTitle } from '@/tests/support/catalog-builders';

import { captureState } from './support/capture-state';

const LONG_NAME =
  'An Inquiry into the Nature and Causes of Meetings, with Some Observations on the Means by Which They May Be Made Shorter';

test('Title Detail', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'explorer' }), '/titles/your-first-team');
  await getButton(page, /^Buy/).waitFor();
  await captureState(page, 'title-detail');

  await getButton(page, 'See all').click();
  await captureState(page, 'title-detail-chapters');
  await page.keyboard.press('Escape');

  await getButton(page, 'Mark as finished').click();
  await captureState(page, 'title-detail-celebration');
  await getButton(page, 'Done').click();
  await getButton(page, 'Read again').scrollIntoViewIfNeeded();
  await captureState(page, 'title-detail-finished');
});

test('Title Detail of an unlisted title with a long name and no cover', async ({ page }) => {
  await page.route('**/v1/catalog/test-title', (route) =>
    route.fulfill({ json: buildTitle({ name: LONG_NAME, isListed: false }) }),
  );
  await page.goto('/titles/test-title');
  await getHeading(page, LONG_NAME).waitFor();
  await captureState(page, 'title-detail-long-name');
});

test('Title Detail, loading and not found', async ({ page }) => {
  await page.route('**/v1/catalog/hand-it-over', () => {});
  await page.goto('/titles/hand-it-over');
  await page.getByRole('progressbar').waitFor();
  await captureState(page, 'title-detail-loading');

  await page.goto('/titles/unknown');
  await getHeading(page, 'That didn’t load').waitFor();
  await captureState(page, 'title-detail-not-found');
});
