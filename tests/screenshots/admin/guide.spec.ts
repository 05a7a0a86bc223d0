import { publishGuideEndpoint } from '@/domain/admin/admin-endpoints';
import { getGuideDraftEndpoint, saveGuideDraftEndpoint } from '@/domain/guide/draft-endpoints';
import { getRow, readItem, test } from '@/tests/e2e/support/admin-catalog';
import {
  getField,
  GUIDED_BOOK,
  openQuotationPicker,
  pickSituation,
  selectSection,
  waitForAutosave,
} from '@/tests/e2e/support/admin-guide';
import { getSiteUrl, openSite } from '@/tests/e2e/support/admin-site';
import { getButton } from '@/tests/e2e/support/controls';
import { refuseRequests } from '@/tests/e2e/support/faults';
import { sendApiRequest } from '@/tests/e2e/support/members';
import { buildChapter, MANAGING_CHAPTERS } from '@/tests/support/companion-books';
import { buildDraft, GUIDE_QUOTATIONS } from '@/tests/support/study-guide-builder';

import { captureSiteState } from '../support/capture-state';

const DRAFT_URL_PATTERN = '**/guide-draft';
const LONG_CHAPTER = buildChapter(
  'In Which the Author Explains at Unreasonable Length Why Nobody Reads the Brief',
  'Read it aloud.',
);

test('a published guide', async ({ page, editor }) => {
  await openSite(page, editor, '/items/say-the-hard-thing/guide');
  await selectSection(page, 'The First Thirty Seconds');
  await page.getByText('Anchored in').waitFor();
  await captureSiteState(page, 'site-guide-idea');

  await getButton(page, 'Change the quotation').click();
  await captureSiteState(page, 'site-guide-picker');
  await page.keyboard.press('Escape');

  await getButton(page, 'Move to chapter').click();
  await captureSiteState(page, 'site-guide-move');
  await page.keyboard.press('Escape');

  await getButton(page, 'About this chapter').click();
  await captureSiteState(page, 'site-guide-chapter');

  await selectSection(page, 'The whole guide');
  await captureSiteState(page, 'site-guide-overview');

  await getButton(page, 'Remove guide').click();
  await captureSiteState(page, 'site-guide-remove');
  await getButton(page, 'Keep it').click();

  await page.goto(getSiteUrl('/items/feedback-that-lands/guide'));
  await page.getByText('Anchored in the lesson').waitFor();
  await captureSiteState(page, 'site-guide-course');
});

test('a first guide', async ({ page, editor, createDraft }) => {
  const title = await createDraft({ chapters: [...MANAGING_CHAPTERS, LONG_CHAPTER] });
  await openSite(page, editor, `/items/${title.id}/guide`);
  await getField(page, 'Summary of the book').waitFor();
  await captureSiteState(page, 'site-guide-empty');

  await selectSection(page, 'Letting Go');
  await page.getByRole('region', { name: 'Suggestions' }).waitFor();
  await captureSiteState(page, 'site-guide-suggestions');

  await openQuotationPicker(page);
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Shift+ArrowDown');
  await captureSiteState(page, 'site-guide-picker-problem');
  await page.keyboard.press('Escape');

  await getButton(page, 'Publish guide').click();
  await getButton(page, 'New idea in “Letting Go”').click();
  await captureSiteState(page, 'site-guide-problems');
});

test('a draft that is not saved', async ({ page, editor, createDraft }) => {
  const params = { itemId: (await createDraft(GUIDED_BOOK)).id };
  await openSite(page, editor, `/items/${params.itemId}/guide`);
  await getField(page, 'Idea').waitFor();
  await refuseRequests(page, DRAFT_URL_PATTERN, 503, 'unavailable');
  await getField(page, 'Idea').fill('Leave the method alone');
  await getButton(page, 'Retry').waitFor();
  await captureSiteState(page, 'site-guide-not-saved');

  const { revision } = await sendApiRequest(getGuideDraftEndpoint, { params }, editor);
  await sendApiRequest(
    saveGuideDraftEndpoint,
    { params, body: { draft: buildDraft(), expectedRevision: revision } },
    editor,
  );
  await page.unrouteAll();
  await page.reload();
  await getButton(page, 'Keep mine').waitFor();
  await captureSiteState(page, 'site-guide-conflict');

  await getButton(page, 'Keep mine').click();
  await waitForAutosave(page);
  const guideFile = GUIDED_BOOK.guideFile.replace('The book', 'A book');
  await sendApiRequest(publishGuideEndpoint, { params, body: { guideFile } }, editor);
  await page.reload();
  await page.getByText('since this draft began').waitFor();
  await captureSiteState(page, 'site-guide-outdated');
});

test('a guide with a hidden idea', async ({ page, editor, createDraft }) => {
  const { id } = await createDraft(GUIDED_BOOK);
  const sentences = ['Delegate the result and leave the method alone.', ...GUIDE_QUOTATIONS.slice(1)];
  await createDraft({ id, chapters: [buildChapter('Letting Go', ...sentences)] });
  await openSite(page, editor, `/items/${id}/guide`);
  await page.getByText('This quotation is not in').waitFor();
  await captureSiteState(page, 'site-guide-hidden');
});

test('the tab without a guide to show', async ({ page, editor, createDraft }) => {
  const title = await createDraft();
  await page.route(DRAFT_URL_PATTERN, () => {});
  await openSite(page, editor, `/items/${title.id}/guide`);
  await page.getByRole('tablist').waitFor();
  await captureSiteState(page, 'site-guide-loading');

  await refuseRequests(page, DRAFT_URL_PATTERN, 503, 'unavailable');
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await captureSiteState(page, 'site-guide-failed');

  const editableItem = await readItem(editor, title);
  const json = { ...editableItem, item: { ...editableItem.item, hasEbook: false } };
  await page.route(`**/v1/items/${title.id}`, (route) => route.fulfill({ json }));
  await page.reload();
  await page.getByText('There’s no text to quote yet').waitFor();
  await captureSiteState(page, 'site-guide-no-text');
});

test('tagging a situation from the Catalog table', async ({ page, editor, createDraft }) => {
  const titles = [await createDraft(), await createDraft(GUIDED_BOOK)];
  await openSite(page, editor);
  for (const title of titles) await getRow(page, title).getByRole('checkbox').check();
  await getButton(page, 'Tag situation').click();
  await captureSiteState(page, 'site-tag-start');

  await pickSituation(page, 'Situation', 'An unclear brief');
  await page.getByText('No published guide to tag.').waitFor();
  await captureSiteState(page, 'site-tag-chapters');

  await refuseRequests(page, '**/situations', 503, 'unavailable');
  await getButton(page, 'Tag and publish').click();
  await page.getByRole('alert').waitFor();
  await captureSiteState(page, 'site-tag-failed');
});
