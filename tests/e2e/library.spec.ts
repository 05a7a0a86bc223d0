import sharp from 'sharp';

import { buildHighlight } from '@/tests/support/record-builders';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createMember, launchAsMember, saveServerRecords } from './support/members';

test('a highlight is shared as a PNG of its quote card', async ({ page }, testInfo) => {
  const member = await createMember();
  await saveServerRecords(member, [buildHighlight({ titleId: 'hand-it-over' })]);
  await launchAsMember(page, member, '/library?section=highlights');
  await page.getByText('Hand It Over · Chapter 1').waitFor();
  await getButton(page, 'Share quote').click();

  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Share image').click()]);

  const imagePath = testInfo.outputPath('quote.png');
  await download.saveAs(imagePath);
  expect(await sharp(imagePath).metadata()).toMatchObject({ format: 'png', width: 348, height: 360 });
});
