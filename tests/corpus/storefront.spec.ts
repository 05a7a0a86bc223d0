import { getButton, selectTab } from '@/tests/e2e/support/controls';
import { expect, test } from '@/tests/e2e/support/fixtures';
import { setTitleListing } from '@/tests/e2e/support/publish-epub';

import { listCorpusFiles, publishCorpusFile } from './support/corpus-files';

const titleIds: string[] = [];

test.afterAll(async () => {
  for (const titleId of titleIds) await setTitleListing(titleId, false);
});

test('with every real book published, Home and Catalog open on the editor’s choice', async ({ page }, testInfo) => {
  for (const relativePath of listCorpusFiles('books')) titleIds.push((await publishCorpusFile(relativePath)).id);

  await page.goto('/');
  await expect(getButton(page, /^A hard conversation,/)).toBeInViewport();
  await expect(getButton(page, /^Your First Team/)).toBeInViewport();
  await page.screenshot({ path: testInfo.outputPath('home.png'), animations: 'disabled' });

  await selectTab(page, 'Catalog');
  await expect(getButton(page, /The launch went well/)).toBeInViewport();
  await expect(getButton(page, 'Better conversations, 3 titles')).toBeInViewport();
  await page.screenshot({ path: testInfo.outputPath('catalog.png'), animations: 'disabled' });
});
