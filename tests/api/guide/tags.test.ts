import { askQuestionEndpoint } from '@/domain/companion/companion-endpoints';
import {
  getGuideDraftEndpoint,
  listTaggableSectionsEndpoint,
  saveGuideDraftEndpoint,
  tagSectionEndpoint,
} from '@/domain/guide/draft-endpoints';
import { buildChapter } from '@/tests/support/companion-books';
import type { EditorFiles } from '@/tests/support/editor-files';
import { buildEpub } from '@/tests/support/epub-builder';
import { buildDraft, buildGuideFile, GUIDE_QUOTATIONS, GUIDED_CHAPTERS } from '@/tests/support/study-guide-builder';

import { createTestEditor, type TestEditor } from '../support/test-editor';

const params = { itemId: 'guided' };
const TAG = { situationId: 'layoffs' };
const QUESTION = 'I must plan layoffs and severance';

let editor: TestEditor;

function publishBook(otherFiles: EditorFiles, chapters = GUIDED_CHAPTERS) {
  return editor.publishFiles({ 'book.epub': buildEpub({ chapters }), 'title.yaml': 'id: guided', ...otherFiles });
}

const tagSection = (sectionIndex = 0, body = TAG) =>
  editor.client.sendRequest(tagSectionEndpoint, { params: { ...params, sectionIndex }, body });
const listSections = async () =>
  (await editor.client.sendRequest(listTaggableSectionsEndpoint, { params, query: TAG })).sections;

beforeEach(async () => {
  editor = await createTestEditor();
  await publishBook({ 'study-guide.yaml': buildGuideFile() });
});

test('lists the sections of the guide', async () => {
  expect(await listSections()).toEqual([{ index: 0, name: 'Letting Go', isTagged: false }]);
});

test('makes search find the title by the situation', async () => {
  expect(await editor.searchItemIds(QUESTION)).toEqual([]);

  await tagSection();

  expect(await editor.searchItemIds(QUESTION)).toEqual(['guided']);
});

test('makes the companion answer the situation', async () => {
  await tagSection();

  const { messages } = await editor.server.sendRequest(
    askQuestionEndpoint,
    { params: { threadId: 'thread' }, body: { scope: 'general', messageId: 'message', text: QUESTION } },
    await editor.server.createMember({ plan: 'explorer' }),
  );

  expect(messages[1]).toMatchObject({ kind: 'answer', situation: { id: 'layoffs' } });
});

test('adds the situation to a draft, which stays unpublished', async () => {
  const { revision } = await editor.client.sendRequest(getGuideDraftEndpoint, { params });
  await editor.client.sendRequest(saveGuideDraftEndpoint, {
    params,
    body: { draft: buildDraft(), expectedRevision: revision },
  });

  await tagSection();

  expect(await editor.client.sendRequest(getGuideDraftEndpoint, { params })).toMatchObject({
    status: 'changed',
    draft: { sections: [{ situations: ['micromanaging', 'layoffs'] }] },
  });
});

test('tags a guide that has a hidden idea', async () => {
  await publishBook({}, [buildChapter('Letting Go', ...GUIDE_QUOTATIONS.slice(1))]);

  await tagSection();

  expect(await listSections()).toMatchObject([{ isTagged: true }]);
});

test('refuses a section that the guide lacks', async () => {
  await expect(tagSection(3)).rejects.toMatchObject({ status: 404 });
});

test('refuses an unknown situation', async () => {
  await expect(tagSection(0, { situationId: 'zebras' })).rejects.toMatchObject({ status: 400 });
});
