import { setListingEndpoint } from '@/domain/admin/item-endpoints';
import { publishFiles, SILENT_M4A } from '@/tests/support/editor-files';
import { buildEpub } from '@/tests/support/epub-builder';

import { createTestEditor, type TestEditor } from '../support/test-editor';

const ORDERED_FILES = { 'title.yaml': 'id: steady\nname: Steady\nauthors: Ada Stone', '1 Plan.m4a': SILENT_M4A };
const DOUBTFUL_FILES = { ...ORDERED_FILES, 'Interview.m4a': SILENT_M4A };

let editor: TestEditor;

beforeEach(async () => {
  editor = await createTestEditor();
});

test('isDraft keeps a new title from members', async () => {
  await publishFiles(ORDERED_FILES, { client: editor.client, isDraft: true });

  expect(await editor.searchItemIds()).toEqual([]);
});

test('a new title in a doubtful order becomes a draft', async () => {
  expect(await editor.publishFiles(DOUBTFUL_FILES)).toMatchObject([{ item: { status: 'draft' } }]);
});

test('an explicit order settles the doubt', async () => {
  await publishFiles(DOUBTFUL_FILES, { client: editor.client, audioOrder: ['1 Plan.m4a', 'Interview.m4a'] });

  expect((await editor.getTitle('steady')).audioChapters).toMatchObject([{ name: 'Plan' }, { name: 'Interview' }]);
});

test('an unchanged title is described from its stored version', async () => {
  await editor.publishFiles({ 'book.epub': buildEpub() });

  expect(await editor.publishFiles({ 'book.epub': buildEpub() })).toMatchObject([
    { outcome: 'unchanged', item: { status: 'listed', ebookChapterNames: ['Letting Go', 'Checking In'] } },
  ]);
});

describe('doubtful files for a released title', () => {
  beforeEach(() => editor.publishFiles(ORDERED_FILES));

  test('leave its files as they are', async () => {
    await editor.publishFiles(DOUBTFUL_FILES);

    expect((await editor.getTitle('steady')).audioChapters).toHaveLength(1);
  });

  test('are refused with the doubt and the fix', async () => {
    expect(await editor.publishFiles(DOUBTFUL_FILES)).toMatchObject([
      { message: expect.stringMatching(/Interview\.m4a\.\nThe listed version was kept/) },
    ]);
  });

  test('are accepted once it is unlisted', async () => {
    await editor.client.sendRequest(setListingEndpoint, { body: { itemIds: ['steady'], isListed: false } });

    expect(await editor.publishFiles(DOUBTFUL_FILES)).toMatchObject([
      { outcome: 'updated', item: { status: 'unlisted' } },
    ]);
  });
});
