import { getButton, getHeading } from '@/tests/e2e/support/controls';
import { test } from '@/tests/e2e/support/fixtures';
import { createMember, launchAsMember } from '@/tests/e2e/support/members';

import { captureState } from './support/capture-state';

test('Author', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'strategist' }), '/authors/imani-thornbury');
  await getButton(page, 'Follow').click();
  await getButton(page, 'Save Hand It Over').waitFor();
  await page.getByRole('link', { name: /From / }).waitFor();
  await captureState(page, 'author');
});

test('Author, loading and offline', async ({ page }) => {
  await page.route('**/v1/authors/*', () => {});
  await page.goto('/authors/imani-thornbury');
  await page.getByRole('progressbar').waitFor();
  await captureState(page, 'author-loading');

  await getHeading(page, 'You’re offline').waitFor();
  await captureState(page, 'author-offline');
});
