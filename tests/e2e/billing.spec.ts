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
