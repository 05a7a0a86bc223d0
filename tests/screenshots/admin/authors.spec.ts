import { updateAuthorEndpoint } from '@/domain/admin/author-endpoints';
import { createAuthor } from '@/tests/e2e/support/admin-authors';
import { chooseImage, createUniqueWord, test } from '@/tests/e2e/support/admin-catalog';
import { getSiteUrl, openSite } from '@/tests/e2e/support/admin-site';
import { getButton, getHeading } from '@/tests/e2e/support/controls';
import { refuseRequests } from '@/tests/e2e/support/faults';
import { sendApiRequest } from '@/tests/e2e/support/members';

import { captureSiteState } from '../support/capture-state';

const AUTHORS_URL_PATTERN = '**/v1/authors';

test('the Authors page', async ({ page, editor }) => {
  await openSite(page, editor, '/authors');
  await page.getByRole('link', { name: 'Imani Thornbury' }).waitFor();
  await captureSiteState(page, 'site-authors');

  await page.getByRole('link', { name: 'Imani Thornbury' }).click();
  await page.getByRole('link', { name: 'Hand It Over' }).waitFor();
  await captureSiteState(page, 'site-author');

  await page.getByRole('searchbox').fill('zeppelin');
  await page.goto(getSiteUrl('/authors/unknown'));
  await getHeading(page, 'This author isn’t here').waitFor();
  await captureSiteState(page, 'site-author-missing');
});

test('a new author', async ({ page, editor }) => {
  await openSite(page, editor, '/new-author');
  await page.getByRole('link', { name: 'Imani Thornbury' }).waitFor();
  await captureSiteState(page, 'site-author-new');

  await page.getByLabel('Name', { exact: true }).fill('Imani Thornbury');
  await chooseImage(page, 'portrait');
  await getButton(page, 'Add author').click();
  await page.getByRole('alert').waitFor();
  await captureSiteState(page, 'site-author-refused');
});

test('an author whom another editor changed', async ({ page, editor }) => {
  const author = await createAuthor(editor, `Maximiliana Featherstonehaugh-Cholmondeley ${createUniqueWord()}`);
  await openSite(page, editor, `/authors/${author.id}`);
  await page.getByLabel('Biography').fill('Led a crew of forty.');
  await sendApiRequest(updateAuthorEndpoint, { params: { authorId: author.id }, body: { bio: 'Theirs.' } }, editor);
  await getButton(page, 'Save').click();
  await getButton(page, 'Keep mine').waitFor();
  await captureSiteState(page, 'site-author-conflict');
});

test('the Authors page without a list', async ({ page, editor }) => {
  await refuseRequests(page, AUTHORS_URL_PATTERN, 503, 'unavailable');
  await openSite(page, editor, '/authors');
  await getButton(page, 'Retry').waitFor();
  await captureSiteState(page, 'site-authors-failed');

  await page.route(AUTHORS_URL_PATTERN, (route) => route.fulfill({ json: { authors: [] } }));
  await getButton(page, 'Retry').click();
  await getHeading(page, 'No authors yet').waitFor();
  await captureSiteState(page, 'site-authors-empty');
});
