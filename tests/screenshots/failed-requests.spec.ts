import type { Page } from '@playwright/test';

import { connectToEmulators } from '@/dev/seed/create-login';

import { captureState } from './support/capture-state';
import { test } from '../e2e/support/fixtures';
import { submitSignIn } from '../e2e/support/forms';
import { createMember, launchAsMember, saveServerRecords } from '../e2e/support/members';
import { buildFollow, buildHighlight } from '../support/record-builders';

const OUTAGE_RESPONSE = { status: 503, json: { code: 'unavailable', message: '' } };

function failRoute(page: Page, pattern: string) {
  return page.route(pattern, (route) => route.fulfill(OUTAGE_RESPONSE));
}

test('Home, failed sections', async ({ page }) => {
  const member = await createMember();
  await saveServerRecords(member, [buildFollow({ authorId: 'imani-thornbury', authorName: 'Imani Thornbury' })]);
  await failRoute(page, '**/v1/account');
  await failRoute(page, '**/v1/catalog/newest');
  await page.goto('/sign-in');
  await submitSignIn(page, member.email);
  await page.getByText('Followed authors didn’t load').waitFor();
  await captureState(page, 'home-failed-sections');
});

test('Highlights, failed book names', async ({ page }) => {
  const member = await createMember();
  await saveServerRecords(member, [buildHighlight({ titleId: 'hand-it-over' })]);
  await failRoute(page, '**/v1/catalog/lookup');
  await launchAsMember(page, member, '/library?section=highlights');
  await page.getByText('Book names didn’t load').waitFor();
  await captureState(page, 'library-highlights-failed-names');
});

test('Player, failed sync map', async ({ page }) => {
  await page.route(/\/content\/.*\.json/, (route) => route.fulfill(OUTAGE_RESPONSE));
  await launchAsMember(page, await createMember({ plan: 'strategist' }), '/titles/hand-it-over/listen');
  await page.getByText('The text didn’t load.').waitFor();
  await captureState(page, 'player-failed-text');
});

test('An account that was deleted elsewhere', async ({ page }) => {
  const member = await createMember();
  await launchAsMember(page, member);
  await connectToEmulators().auth.deleteUser(member.uid);
  await page.evaluate(() => cairnwayDev.getServices()?.account.refreshInBackground());
  await page.getByText(/^Your account was deleted/).waitFor();
  await captureState(page, 'account-deleted-elsewhere');
});

test('Plans, failed title', async ({ page }) => {
  await failRoute(page, '**/v1/catalog/hand-it-over');
  await page.goto('/plans?itemId=hand-it-over');
  await page.getByText('This title’s offers didn’t load').waitFor();
  await captureState(page, 'plans-failed-title');
});
