import type { Page } from '@playwright/test';

import { purchaseStatusSchema } from '@/domain/billing/billing';
import { openActionLink } from '@/tests/e2e/support/action-links';
import { answerQuestions } from '@/tests/e2e/support/assessment';
import { setPurchaseOutcome } from '@/tests/e2e/support/billing';
import { getButton, getHeading } from '@/tests/e2e/support/controls';
import { test } from '@/tests/e2e/support/fixtures';
import { createMember, launchAsMember } from '@/tests/e2e/support/members';
import { buildPendingOrder, buildPurchase, buildSubscription } from '@/tests/support/fake-billing-service';

import { captureState } from './support/capture-state';

const LOCKED_AUDIO_PATH = '/plans?itemId=your-first-team&format=audio';

async function captureWithText(page: Page, text: string, stateName: string) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureState(page, stateName);
}

function patchResponse(page: Page, path: string, changes: object) {
  return page.route(`**${path}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...changes } });
  });
}

test('Plans, for a guest', async ({ page }) => {
  await page.goto('/plans');
  await captureWithText(page, 'Choose your plan', 'plans-guest');
  await page.goto('/plans?reason=companionLimit');
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await captureState(page, 'plans-companion-limit');

  await patchResponse(page, '/v1/catalog/feedback-that-lands', { name: 'Feedback That Lands Well '.repeat(5) });
  await page.goto('/plans?itemId=feedback-that-lands&format=worksheet');
  await page.getByRole('radio', { name: /^Explorer/ }).click();
  await captureState(page, 'plans-insufficient-long-name');

  await page.route('**/v1/catalog/your-first-team', () => {});
  await page.goto(LOCKED_AUDIO_PATH);
  await page.getByRole('progressbar').waitFor();
  await captureState(page, 'plans-loading');
});

test('Plans, at the end of a sample', async ({ page }) => {
  await page.goto('/assessment');
  await answerQuestions(page);
  await page.getByRole('group', { name: 'Current: step 1' }).waitFor();
  await page.goto('/plans?itemId=hand-it-over&format=ebook&reason=sampleEnd&nextSectionIndex=1');
  await captureWithText(page, 'Pathway steps', 'plans-sample-end');

  await getButton(page, /^Get /).click();
  await captureWithText(page, 'Create an account', 'plans-sign-up');
});

test('Plans, without a store', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'explorer' }), LOCKED_AUDIO_PATH);
  await page.evaluate(() => {
    const { checkout, queryClient } = cairnwayDev.getServices()!;
    checkout.listProducts = () => Promise.reject(new Error('no store'));
    return queryClient.resetQueries();
  });
  await captureWithText(page, 'The store isn’t available', 'plans-store-unavailable');
});

test('Plans, checkout', async ({ page }) => {
  await page.clock.install();
  await launchAsMember(page, await createMember({ plan: 'explorer' }), LOCKED_AUDIO_PATH);
  await captureWithText(page, 'Buy this title once', 'plans');

  const purchaseButton = getButton(page, /^Get Strategist/);
  for (const outcome of ['fail', 'cancel'] as const) {
    await setPurchaseOutcome(page, outcome);
    await purchaseButton.click();
    await captureWithText(page, 'You haven’t been charged', `plans-${outcome}`);
  }

  await page.route('**/v1/billing/checkouts', () => {}, { times: 1 });
  await purchaseButton.click();
  await captureState(page, 'plans-paying');
  await page.clock.fastForward('00:10');

  await setPurchaseOutcome(page, 'pending');
  await purchaseButton.click();
  await captureWithText(page, 'Confirming your payment', 'plans-confirming');
  await page.clock.fastForward('01:00');
  await captureWithText(page, 'Processing, we’ll notify you', 'plans-processing');

  await page.reload();
  await getButton(page, 'Processing, we’ll notify you').waitFor();
  await captureState(page, 'plans-pending');
});

test('Plans, verification and success', async ({ page }) => {
  // Drops the timer with which the success message closes itself.
  await page.addInitScript(
    '{ const start = setTimeout; setTimeout = (task, ms, ...rest) => ms === 1800 ? 0 : start(task, ms, ...rest); }',
  );
  const member = await createMember({ emailVerified: false });
  await launchAsMember(page, member, '/plans?itemId=your-first-team');
  await captureWithText(page, 'Buy for $8.99', 'plans-buy-once');
  await getButton(page, 'Buy for $8.99').click();
  await captureWithText(page, 'Verify your email to buy', 'plans-verification');

  await page.evaluate(() => cairnwayDev.getServices()?.auth.sendVerificationEmail());
  await openActionLink(member.email, 'VERIFY_EMAIL');
  await page.evaluate(() => cairnwayDev.getServices()?.account.refreshAccount());
  await captureWithText(page, 'Email verified', 'plans-verified');
  await getButton(page, 'Continue to payment').click();
  await captureWithText(page, 'You’re all set', 'plans-success');
});

test('Subscription', async ({ page }) => {
  await launchAsMember(page, await createMember(), '/profile/subscription');
  await captureWithText(page, 'See plans', 'subscription-none');
  await getButton(page, 'See plans').click();
  await getButton(page, /^Get Strategist/).click();
  await captureWithText(page, 'Renews on', 'subscription');

  await getButton(page, 'Change plan').click();
  await page.getByRole('radio', { name: /^Explorer/ }).click();
  await captureState(page, 'plans-downgrade');
  await getButton(page, /^Switch to Explorer/).click();
  await captureWithText(page, 'Changes to annual Explorer', 'subscription-downgrade');

  await getButton(page, 'Keep Strategist').click();
  await captureWithText(page, 'No charge until', 'plans-resume');
  await getButton(page, 'Close').click();

  await patchResponse(page, '/v1/billing/subscription', { subscription: buildSubscription({ isInGracePeriod: true }) });
  await page.reload();
  await captureWithText(page, 'Your last payment failed', 'subscription-grace-period');

  await page.route('**/v1/billing/subscription', () => {});
  await page.reload();
  await page.getByRole('progressbar').waitFor();
  await captureState(page, 'subscription-loading');
  await getHeading(page, 'You’re offline').waitFor();
  await captureState(page, 'subscription-offline');
});

test('Subscription, billed twice', async ({ page }) => {
  const productId = 'plan.explorer.annual';
  const otherSubscriptions = [buildSubscription({ productId, nextProductId: productId })];
  await patchResponse(page, '/v1/account', { planPeriod: 'monthly' });
  await patchResponse(page, '/v1/billing/subscription', { subscription: buildSubscription(), otherSubscriptions });
  await launchAsMember(page, await createMember({ plan: 'strategist' }), '/profile/subscription');
  await captureWithText(page, 'You’re paying for 2 subscriptions', 'subscription-billed-twice');
});

test('An order of another device', async ({ page }) => {
  const orders = ['plan.strategist.annual', 'title.your_first_team'].map((productId) => buildPendingOrder(productId));
  await patchResponse(page, '/v1/billing/pending-orders', { orders });
  await launchAsMember(page, await createMember(), '/profile/subscription');
  await captureWithText(page, 'is processing', 'subscription-pending');
  await getButton(page, 'See plans').click();
  await page.getByRole('radio', { name: /^Explorer/ }).click();
  await captureState(page, 'plans-blocked');
  await page.goto('/titles/your-first-team');
  await captureWithText(page, 'Processing', 'title-processing');
});

test('A payment sheet on another device', async ({ page }) => {
  const openOrder = buildPendingOrder('plan.visionary.monthly', { status: 'open' });
  await patchResponse(page, '/v1/billing/pending-orders', { orders: [openOrder] });
  await launchAsMember(page, await createMember(), '/plans');
  await captureWithText(page, 'Checkout is open', 'plans-open-elsewhere');
});

test('Plans, checking the plan', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'explorer' }));
  await page.route('**/v1/billing/subscription', () => {});
  await page.goto(LOCKED_AUDIO_PATH);
  await getButton(page, 'Checking your plan').waitFor();
  await captureState(page, 'plans-checking');

  const failure = { status: 503, json: { code: 'unavailable', message: 'the server is overloaded' } };
  await page.route('**/v1/billing/subscription', (route) => route.fulfill(failure));
  await page.reload();
  await captureWithText(page, 'We couldn’t check your plan', 'plans-check-failed');
});

test('Library, Purchased', async ({ page }) => {
  await launchAsMember(page, await createMember(), '/library?section=purchased');
  await captureWithText(page, 'No purchases yet', 'library-purchased-empty');

  const purchasedAt = Date.now();
  const purchases = ['the-quiet-hour', 'your-first-team', 'hand-it-over', 'small-promises'].map((titleId, index) =>
    buildPurchase({ id: titleId, titleId, purchasedAt, status: purchaseStatusSchema.options[index] }),
  );
  await patchResponse(page, '/v1/billing/purchases', { purchases });
  await page.reload();
  await captureWithText(page, 'Refunded', 'library-purchased');

  await patchResponse(page, '/v1/billing/purchases', {
    purchases: [
      buildPurchase({ id: 'second', titleId: 'hand-it-over', purchasedAt }),
      buildPurchase({ id: 'first', titleId: 'hand-it-over', purchasedAt }),
      buildPurchase({ titleId: 'small-promises', purchasedAt, status: 'pending', isUnconfirmed: true }),
    ],
  });
  await page.reload();
  await captureWithText(page, 'Not confirmed', 'library-purchased-twice');
});
