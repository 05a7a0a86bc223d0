import { getButton, getHeading, pressAfterDelay } from './support/controls';
import { isBackendUrl } from './support/faults';
import { expect, test } from './support/fixtures';
import { launchAsMember, readServerRecords } from './support/members';
import { waitForBook } from './support/reader';
import { createReviewer } from './support/review';

test('a review offline syncs to a second device', { tag: '@practice' }, async ({ page, context, secondDevice }) => {
  const member = await createReviewer();
  await launchAsMember(page, member);
  await getHeading(page, '5 ideas to revisit').waitFor();
  await context.route(isBackendUrl, (route) => route.abort());
  await page.reload();
  await getButton(page, 'Start review').click();
  await context.setOffline(true);

  for (const answer of ['Got it', 'Again']) {
    await pressAfterDelay(page, 'Show the idea');
    await pressAfterDelay(page, answer);
  }
  await page.getByText('3 of 5').waitFor();
  expect(await readServerRecords(member, 'review')).toEqual([]);
  await context.unrouteAll();
  await context.setOffline(false);

  await expect.poll(() => readServerRecords(member, 'review')).toHaveLength(2);
  await launchAsMember(secondDevice, member, '/review');
  await expect(secondDevice.getByText('3 of 5')).toBeVisible();
});

test('Try this on a review card saves a commitment with its passage', { tag: '@practice' }, async ({ page }) => {
  const member = await createReviewer();
  await launchAsMember(page, member, '/review');
  await getButton(page, 'Show the idea').click();

  await pressAfterDelay(page, 'Try this');
  await pressAfterDelay(page, /^Commit for /);

  await expect
    .poll(() => readServerRecords(member, 'commitment'))
    .toMatchObject([{ source: { itemId: 'the-quiet-hour', location: { format: 'ebook' } } }]);
});

test('a review card opens its passage and is still revealed afterwards', { tag: '@practice' }, async ({ page }) => {
  await launchAsMember(page, await createReviewer(), '/review');
  await getButton(page, 'Show the idea').click();

  await pressAfterDelay(page, 'Open the passage in The Quiet Hour');
  await waitForBook(page);
  await page.goBack();

  await expect(getButton(page, 'Got it')).toBeVisible();
});
