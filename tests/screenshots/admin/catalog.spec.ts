import { updateTitleEndpoint } from '@/domain/admin/admin-endpoints';
import { chooseImage, startImageUpload, getRow, setListing, test } from '@/tests/e2e/support/admin-catalog';
import { expireSignIn, getSiteUrl, openSite, submitSignIn } from '@/tests/e2e/support/admin-site';
import { getButton, getHeading } from '@/tests/e2e/support/controls';
import { refuseRequests } from '@/tests/e2e/support/faults';
import { createMember, sendApiRequest } from '@/tests/e2e/support/members';

import { captureSiteState } from '../support/capture-state';

const ROWS_URL_PATTERN = '**/v1/item-rows?*';
const LONG_NAME = 'The Unreasonably Complete Guide to Handing Over Work Without Taking It Back on Monday Morning';

test("the editors' sign-in", async ({ page }) => {
  const member = await createMember();
  await page.goto(getSiteUrl());
  await getHeading(page, 'Sign in').waitFor();
  await captureSiteState(page, 'site-sign-in');

  await submitSignIn(page, member, 'wrong-password');
  await page.getByRole('alert').waitFor();
  await captureSiteState(page, 'site-sign-in-refused');

  await getButton(page, 'Forgot your password?').click();
  await page.getByText('on its way').waitFor();
  await captureSiteState(page, 'site-password-reset');

  await submitSignIn(page, member);
  await getHeading(page, 'This site is for editors').waitFor();
  await captureSiteState(page, 'site-not-editor');
});

test('the Catalog table', async ({ page, editor, createDraft }) => {
  const unlistedItem = await createDraft({ name: 'The Quiet Launch' });
  await setListing(editor, [unlistedItem], true);
  await setListing(editor, [unlistedItem], false);
  const draft = await createDraft({ name: LONG_NAME });
  await openSite(page, editor);
  await page.getByRole('table').waitFor();
  await captureSiteState(page, 'site-catalog');

  await getRow(page, draft).first().getByRole('checkbox').check();
  await page
    .getByRole('row')
    .filter({ hasText: /Listed/ })
    .first()
    .getByRole('checkbox')
    .check();
  await captureSiteState(page, 'site-catalog-selection');

  await page.setViewportSize({ width: 1120, height: 700 });
  await captureSiteState(page, 'site-catalog-narrow');
  await page.setViewportSize({ width: 1280, height: 800 });

  await getButton(page, 'Unlist').click();
  await captureSiteState(page, 'site-catalog-unlist');
  await getButton(page, 'Keep listed').click();

  await getButton(page, `Actions for ${draft.name}`).first().click();
  await captureSiteState(page, 'site-catalog-row-menu');

  await page.getByRole('searchbox').fill('zeppelin');
  await page.getByRole('searchbox').click();
  await getHeading(page, 'Nothing matches').waitFor();
  await captureSiteState(page, 'site-catalog-no-match');
});

test('the Catalog without rows', async ({ page, editor }) => {
  await page.route(ROWS_URL_PATTERN, () => {});
  await openSite(page, editor);
  await captureSiteState(page, 'site-catalog-loading');

  await refuseRequests(page, ROWS_URL_PATTERN, 503, 'unavailable');
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await captureSiteState(page, 'site-catalog-failed');

  const json = { rows: [], totalCount: 0, countByStatus: { draft: 0, listed: 0, unlisted: 0 } };
  await page.route(ROWS_URL_PATTERN, (route) => route.fulfill({ json }));
  await getButton(page, 'Retry').click();
  await getHeading(page, 'The catalog is empty').waitFor();
  await captureSiteState(page, 'site-catalog-empty');

  await page.goto(getSiteUrl('/nowhere'));
  await captureSiteState(page, 'site-not-found');
});

test('the Details and Access tabs', async ({ page, editor }) => {
  await openSite(page, editor, '/items/say-the-hard-thing');
  await page.getByLabel('Synopsis').waitFor();
  await captureSiteState(page, 'site-item-details');

  await page.getByRole('tab', { name: 'Access and price' }).click();
  await captureSiteState(page, 'site-item-access');

  await page.goto(getSiteUrl('/items/feedback-that-lands/access'));
  await page.getByText('Worksheets').waitFor();
  await captureSiteState(page, 'site-course-access');

  await page.goto(getSiteUrl('/items/no-such-title'));
  await getHeading(page, 'This isn’t in the catalog').waitFor();
  await captureSiteState(page, 'site-item-missing');
});

test('a save that does not succeed', async ({ page, editor, createDraft }) => {
  const draft = await createDraft({ name: LONG_NAME });
  await openSite(page, editor, `/items/${draft.id}`);
  await page.getByLabel('Title').fill('');
  await getButton(page, 'Save').click();
  await captureSiteState(page, 'site-item-invalid');

  await page.getByLabel('Title').fill(LONG_NAME);
  await page.getByLabel('Synopsis').fill('Name the outcome, then step back.');
  await chooseImage(page, 'cover');
  await sendApiRequest(updateTitleEndpoint, { params: { itemId: draft.id }, body: { synopsis: 'Let go.' } }, editor);
  await getButton(page, 'Save').click();
  await getButton(page, 'Keep mine').waitFor();
  await captureSiteState(page, 'site-item-conflict');

  await getButton(page, 'Keep mine').click();
  await expireSignIn(page, editor, () => getButton(page, 'Save').click());
  await captureSiteState(page, 'site-sign-in-expired');
});

test('an upload in progress', async ({ page, editor }) => {
  await openSite(page, editor, '/items/hand-it-over');
  await startImageUpload(page, 'cover');
  await captureSiteState(page, 'site-item-uploading');
});
