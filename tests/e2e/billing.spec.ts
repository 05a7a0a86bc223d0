import { listPurchasesEndpoint } from '@/domain/billing/billing';

import { openActionLink } from './support/action-links';
import { applyStoreAction, setPurchaseOutcome } from './support/billing';
import { getButton, getHeading, selectTab } from './support/controls';
import { expect, test } from './support/fixtures';
import { createMember, launchAsMember, sendApiRequest } from './support/members';

test(
  'check 9: buying a title unlocks its audio by itself and shows as paid',
  { tag: '@acceptance' },
  async ({ page }) => {
    await launchAsMember(page, await createMember({ plan: 'explorer' }), '/titles/hand-it-over');
    await getButton(page, /^Listen/).click();
    await page.getByRole('radio', { name: 'Buy this title once' }).click();

    await getButton(page, 'Buy for $4.99').click();

    await getButton(page, 'Pause').click();
    await getButton(page, 'Minimize').click();
    await getButton(page, 'Back').click();
    await selectTab(page, 'Library');
    await selectTab(page, 'Purchased');
    await expect(getButton(page, /^Hand It Over.*\$4\.99 Paid$/)).toBeVisible();
  },
);

test('subscribing changes the current plan', async ({ page }) => {
  await launchAsMember(page, await createMember(), '/profile/subscription');
  await getButton(page, 'See plans').click();
  await page.getByRole('radio', { name: 'Monthly' }).click();

  await getButton(page, 'Get Strategist for $11.99 a month').click();

  await expect(getHeading(page, 'Strategist')).toBeVisible();
  await expect(page.getByText('Billed each month. Renews on')).toBeVisible();
});

test('a purchase that settles while the app is closed is announced after a relaunch', async ({ page }) => {
  const member = await createMember();
  const listPurchases = async () => (await sendApiRequest(listPurchasesEndpoint, {}, member)).purchases;
  await launchAsMember(page, member, '/plans?itemId=hand-it-over');
  await setPurchaseOutcome(page, 'pending');
  await getButton(page, 'Buy for $4.99').click();
  await expect.poll(listPurchases).toMatchObject([{ status: 'pending' }]);

  await applyStoreAction(page, member, 'settle');
  await page.goto('/');

  await expect(page.getByText('Hand It Over is yours to keep.')).toBeVisible();
  expect(await listPurchases()).toMatchObject([{ status: 'paid' }]);
});

test('a pending plan blocks every plan on a second device, and both learn when it settles', async ({
  page,
  secondDevice,
}) => {
  const member = await createMember();
  await launchAsMember(page, member, '/plans');
  await setPurchaseOutcome(page, 'defer');
  await getButton(page, /^Get Strategist/).dblclick();
  await getHeading(page, 'Processing, we’ll notify you').waitFor();

  await launchAsMember(secondDevice, member, '/plans');
  await secondDevice.getByText('when Strategist is ready').waitFor();
  await secondDevice.getByRole('radio', { name: /^Visionary/ }).click();
  await expect(getButton(secondDevice, 'Waiting for your other order')).toBeDisabled();

  await applyStoreAction(await page.context().newPage(), member, 'settle');

  await Promise.all(
    [page, secondDevice].map((device) => device.getByText('Your Strategist plan is active.').first().waitFor()),
  );
});

test('a cancelled payment sheet does not block a second device, whose purchase then plays on the first', async ({
  page,
  secondDevice,
}) => {
  const member = await createMember({ plan: 'explorer' });
  await launchAsMember(page, member, '/titles/hand-it-over');
  await setPurchaseOutcome(page, 'cancel');
  await getButton(page, 'Buy $4.99').click();
  await getButton(page, 'Buy for $4.99').click();
  await page.getByText('Purchase cancelled').first().waitFor();
  await getButton(page, 'Close').click();

  await launchAsMember(secondDevice, member, '/plans?itemId=hand-it-over');
  await getButton(secondDevice, 'Buy for $4.99').click();
  await getHeading(secondDevice, 'You’re all set').waitFor();
  await getButton(page, /^Listen/).click();

  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('a scheduled downgrade can be undone', async ({ page }) => {
  await launchAsMember(page, await createMember(), '/profile/subscription');
  await getButton(page, 'See plans').click();
  await getButton(page, /^Get Strategist/).click();
  await getButton(page, 'Change plan').click();
  await page.getByRole('radio', { name: /^Explorer/ }).click();
  await getButton(page, /^Switch to Explorer/).click();

  await getButton(page, 'Keep Strategist').click();
  await getButton(page, 'Keep Strategist for $95.99 a year').click();

  await expect(page.getByText('Billed each year. Renews on')).toBeVisible();
});

test('a member who verifies their email outside the app buys without signing in again', async ({ page }) => {
  const member = await createMember({ emailVerified: false });
  await launchAsMember(page, member, '/plans?itemId=hand-it-over');
  await getButton(page, 'Buy for $4.99').click();
  await getButton(page, 'Send a new link').click();
  await page.getByText('We sent you a new link').waitFor();

  await openActionLink(member.email, 'VERIFY_EMAIL');
  await getButton(page, 'I’ve opened the link').click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(page.getByText('Verify your email')).toBeHidden();
  expect(await sendApiRequest(listPurchasesEndpoint, {}, member)).toMatchObject({ purchases: [{ status: 'paid' }] });
});
