import type { Page } from '@playwright/test';

import { seedHistory } from '@/dev/seed/seed-history';
import type { CatalogItem, Course } from '@/domain/catalog/catalog';
import { getButton, selectTab } from '@/tests/e2e/support/controls';
import { test } from '@/tests/e2e/support/fixtures';
import { createMember, launchAsMember, saveServerRecords } from '@/tests/e2e/support/members';
import { buildPathway } from '@/tests/support/pathway-builders';
import { buildProgress, buildSavedTitle } from '@/tests/support/record-builders';

import { captureState } from './support/capture-state';

/** Changes the catalog for one page only, since tests share the server. */
async function editResponses<Body>(page: Page, urlPattern: string, editBody: (body: Body) => Body) {
  await page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: editBody(await response.json()) });
  });
}

test('An unlisted title', async ({ page }) => {
  const unlistedId = 'the-quiet-hour';
  const unlistItem = (item: CatalogItem) => ({ ...item, isListed: item.id !== unlistedId });
  await editResponses(page, `**/v1/catalog/${unlistedId}`, unlistItem);
  await editResponses<{ items: CatalogItem[] }>(page, '**/v1/catalog/lookup', ({ items }) => ({
    items: items.map(unlistItem),
  }));
  const member = await createMember({ plan: 'strategist' });
  const itemIds = ['your-first-team', unlistedId, 'small-promises', 'hand-it-over'];
  const items = itemIds.map(
    (itemId, order) => ({ itemId, itemType: 'title', order, reason: 'For your goal: focus.' }) as const,
  );
  await saveServerRecords(member, [
    buildPathway({ items, skippedItemIds: ['your-first-team'] }),
    buildSavedTitle({ titleId: unlistedId }),
    buildSavedTitle({ titleId: 'small-promises' }),
    buildProgress({ itemId: unlistedId }),
  ]);

  await launchAsMember(page, member);
  await page.getByText('No longer in the library').waitFor();
  await captureState(page, 'unlisted-home');

  await selectTab(page, 'Pathway');
  await getButton(page, 'Skip').waitFor();
  await captureState(page, 'unlisted-pathway');

  await selectTab(page, 'Library');
  await selectTab(page, 'Saved');
  await getButton(page, 'Remove from Saved').waitFor();
  await captureState(page, 'unlisted-saved');

  await page.goto(`/titles/${unlistedId}`);
  await page.getByText(/can’t be opened any more/).waitFor();
  await captureState(page, 'unlisted-title-detail');
});

test('A complete course with new lessons', async ({ page }) => {
  await editResponses<Course>(page, '**/v1/catalog/feedback-that-lands', (course) => ({
    ...course,
    lessons: course.lessons.map((lesson, index) => ({ ...lesson, addedAt: index < 3 ? 0 : Date.now() })),
  }));
  const member = await createMember({ plan: 'strategist' });
  await seedHistory(member.idToken);

  await launchAsMember(page, member, '/courses/feedback-that-lands');
  await page.getByText('Course complete').waitFor();
  await captureState(page, 'course-new-lessons');
});
