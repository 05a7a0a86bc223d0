import sharp from 'sharp';

import { buildHighlight } from '@/tests/support/record-builders';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createMember, launchAsMember, saveServerRecords } from './support/members';

test('a highlight is shared as a PNG of its quote card', async ({ page }, testInfo) => {
  const member = await createMember();
  await saveServerRecords(member, [buildHighlight({ titleId: 'hand-it-over' })]);
  await launchAsMember(page, member, '/library?section=highlights');
  await page.getByText(/^Hand It Over/).waitFor();
  await getButton(page, 'Share quote').click();

  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Share image').click()]);

  const imagePath = testInfo.outputPath('quote.png');
  await download.saveAs(imagePath);
  expect(await sharp(imagePath).metadata()).toMatchObject({ format: 'png', width: 348, height: 360 });
});

test('the search field keeps its focus when a search returns the list to its top', async ({ page }) => {
  const member = await createMember();
  const highlights = Array.from({ length: 8 }, (_, index) =>
    buildHighlight({ id: `h${index}`, titleId: 'hand-it-over', text: `Passage ${index}`, createdAt: 100 - index }),
  );
  await saveServerRecords(member, highlights);
  await launchAsMember(page, member, '/library?section=highlights');
  await getButton(page, 'Passage 6').scrollIntoViewIfNeeded();
  await expect(getButton(page, 'Passage 0')).not.toBeInViewport();

  await page.getByRole('searchbox').fill('passage');

  await expect(getButton(page, 'Passage 0')).toBeInViewport();
  await expect(page.getByRole('searchbox')).toBeFocused();
});
