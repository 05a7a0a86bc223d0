import { updateTitleEndpoint } from '@/domain/admin/admin-endpoints';
import { getItemEndpoint } from '@/domain/catalog/catalog-endpoints';
import { getAuthorQuotationEndpoint } from '@/domain/guide/guide-endpoints';

import { buildChapter } from '../../support/companion-books';
import { buildEpub } from '../../support/epub-builder';
import { buildGuideFile, GUIDE_QUOTATIONS } from '../../support/study-guide-builder';
import { createTestEditor, type TestEditor } from '../support/test-editor';

const params = { itemId: 'handing-over' };
const PAID_QUOTATIONS = GUIDE_QUOTATIONS.slice(2);

let editor: TestEditor;

/** `freeQuotations` are the passages of the two key ideas in the sample. */
async function publishTitle(freeQuotations = GUIDE_QUOTATIONS.slice(0, 2)) {
  const quotations = [...freeQuotations, ...PAID_QUOTATIONS];
  await editor.publishFiles({
    'book.epub': buildEpub({ chapters: [buildChapter('Letting Go', ...quotations)] }),
    'title.yaml': 'id: handing-over',
    'study-guide.yaml': buildGuideFile({ quotations }),
  });
}

async function getSnippet() {
  const { authorIds } = await editor.server.sendRequest(getItemEndpoint, { params });
  const authorParams = { authorId: authorIds[0]! };
  return (await editor.server.sendRequest(getAuthorQuotationEndpoint, { params: authorParams })).quotation?.snippet;
}

beforeEach(async () => {
  editor = await createTestEditor();
});

test('is the shorter free passage, although a paid one is shorter still', async () => {
  await publishTitle();

  expect(await getSnippet()).toBe('Delegate the outcome and leave the method alone.');
});

test('is never another speaker’s words', async () => {
  await publishTitle(['“Keep every task for yourself.”', 'Delegate the outcome and leave the method alone.']);

  expect(await getSnippet()).toBe('Delegate the outcome and leave the method alone.');
});

test('is absent when each free passage depends on the text before it', async () => {
  await publishTitle(['But the work came back unfinished.', 'This is why a brief needs a date.']);

  expect(await getSnippet()).toBeUndefined();
});

test.each([{ isListed: false }, { sample: false }])('is absent for a title with %j', async (body) => {
  await publishTitle();

  await editor.client.sendRequest(updateTitleEndpoint, { params, body });

  expect(await getSnippet()).toBeUndefined();
});
