import { getButton, getHeading } from '@/tests/e2e/support/controls';
import { test } from '@/tests/e2e/support/fixtures';
import { createMember, launchAsMember } from '@/tests/e2e/support/members';

import { captureState } from './support/capture-state';

test('Catalog', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'explorer' }), '/catalog');
  await getHeading(page, 'Editor’s shelves').waitFor();
  await captureState(page, 'catalog');

  await getButton(page, /^Save /)
    .first()
    .click();
  await page.mouse.wheel(0, 600);
  await captureState(page, 'catalog-list');

  for (const filterName of ['Format', 'Topic', 'Author']) {
    await getButton(page, filterName).click();
    await page.getByRole('radio').nth(1).waitFor();
    await captureState(page, `catalog-${filterName.toLowerCase()}-filter`);
    await page.getByRole('radio').first().click();
  }

  await page.getByRole('searchbox').fill('zymurgy');
  await getHeading(page, 'Nothing matches').waitFor();
  await captureState(page, 'catalog-empty');
});

test('Catalog, loading and offline', async ({ page }) => {
  await page.route('**/v1/catalog?*', () => {});
  await page.goto('/catalog');
  await page.getByRole('progressbar').first().waitFor();
  await captureState(page, 'catalog-loading');

  await getHeading(page, 'You’re offline').waitFor();
  await captureState(page, 'catalog-offline');
});

test('Catalog, search results', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'explorer' }), '/catalog');
  await page.getByRole('searchbox').fill('difficult conversation');
  await getHeading(page, 'Chapters and lessons').waitFor();
  await captureState(page, 'catalog-search');

  await page.getByRole('searchbox').fill('leadership');
  await getHeading(page, 'More titles').scrollIntoViewIfNeeded();
  await captureState(page, 'catalog-search-sections');
});
