import { updateTitleEndpoint } from '@/domain/admin/admin-endpoints';
import type { TitleUpdate } from '@/domain/admin/admin-inputs';
import { moveAnchorsEndpoint } from '@/domain/anchors/anchor';
import { askQuestionEndpoint, getThreadEndpoint } from '@/domain/companion/companion-endpoints';
import { buildChapter } from '@/tests/support/companion-books';
import { buildPng } from '@/tests/support/editor-files';
import { buildEpub } from '@/tests/support/epub-builder';
import { buildGuideFile, GUIDED_CHAPTERS } from '@/tests/support/study-guide-builder';

import { getEditableItem, publishDraft, setListing, uploadSource } from '../support/draft-items';
import { createTestEditor, type TestEditor } from '../support/test-editor';

const itemId = 'handing-over';
const CHAPTERS = [...GUIDED_CHAPTERS, buildChapter('Later', ...Array(60).fill('The cupboard is upstairs.'))];
const NEXT_CHAPTERS = [...CHAPTERS, buildChapter('Afterword', 'Thank you.')];

let editor: TestEditor;

async function publishTitle({ chapters = CHAPTERS, yaml = 'synopsis: First words.\nprice: 5' } = {}) {
  const [result] = await editor.publishFiles({
    'book.epub': buildEpub({ chapters }),
    'title.yaml': `id: ${itemId}\n${yaml}`,
    'study-guide.yaml': buildGuideFile(),
  });
  return result;
}

const updateTitle = (body: TitleUpdate) => editor.client.sendRequest(updateTitleEndpoint, { params: { itemId }, body });
const uploadCover = async () => uploadSource(editor, await buildPng({ color: '#c81818' }), 'png');

beforeEach(async () => {
  editor = await createTestEditor();
  await publishTitle();
});

describe('a change without files', () => {
  test.each<[string, TitleUpdate]>([
    ['name', { name: 'Quokka' }],
    ['author', { authors: ['Bo Quokka'] }],
    ['synopsis', { synopsis: 'About a quokka.' }],
    ['topic', { topics: ['Quokka'] }],
  ])('makes the new %s searchable', async (_name, update) => {
    await editor.searchItemIds('quokka');

    await updateTitle(update);

    expect(await editor.searchItemIds('quokka')).toEqual([itemId]);
  });

  test('renames the title in an answer that has cited it', async () => {
    const member = await editor.server.createMember({ plan: 'visionary' });
    const params = { threadId: 'thread' };
    const body = { scope: 'general', messageId: 'question', text: 'I cannot stop micromanaging my team' } as const;
    await editor.server.sendRequest(askQuestionEndpoint, { params, body }, member);

    await updateTitle({ name: 'Quokka' });

    expect((await editor.server.sendRequest(getThreadEndpoint, { params }, member)).items).toMatchObject([
      { name: 'Quokka' },
    ]);
  });

  test('removes the narrator', async () => {
    await updateTitle({ narrator: 'Bo' });

    await updateTitle({ narrator: null });

    expect((await editor.getTitle(itemId)).narrator).toBeNull();
  });

  test('replaces the cover and its colour', async () => {
    await updateTitle({ coverKey: await uploadCover() });

    expect(await editor.getTitle(itemId)).toMatchObject({
      coverUrl: expect.stringMatching(/\/public\/covers\/\w{64}\.jpg$/),
      coverColor: '#c81818',
    });
  });

  test('keeps the version before a new cover known to anchors', async () => {
    const { contentVersion } = await editor.getTitle(itemId);
    const member = await editor.server.createMember({ plan: 'visionary' });

    await updateTitle({ coverKey: await uploadCover() });

    const body = { titleId: itemId, contentVersion, anchors: [] };
    expect(await editor.server.sendRequest(moveAnchorsEndpoint, { body }, member)).toEqual({ anchors: [] });
  });

  test('refuses a cover that is not an image', async () => {
    const coverKey = await uploadSource(editor, 'text', 'png');

    await expect(updateTitle({ coverKey })).rejects.toMatchObject({ status: 422, code: 'invalid_file' });
  });
});

describe('revisions', () => {
  test("refuse a change that would overwrite another editor's", async () => {
    const { revision } = await getEditableItem(editor, itemId);
    await updateTitle({ synopsis: 'Theirs.' });

    await expect(updateTitle({ synopsis: 'Mine.', expectedRevision: revision })).rejects.toMatchObject({
      status: 409,
      code: 'revision_conflict',
    });
  });

  test('accept exactly one of two simultaneous changes', async () => {
    const { revision } = await getEditableItem(editor, itemId);

    const results = await Promise.allSettled(
      ['Mine.', 'Theirs.'].map((synopsis) => updateTitle({ synopsis, expectedRevision: revision })),
    );

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('are unaffected by listing', async () => {
    const { revision } = await getEditableItem(editor, itemId);
    await setListing(editor, [itemId], false);

    expect(await updateTitle({ synopsis: 'Mine.', expectedRevision: revision })).toMatchObject({ outcome: 'updated' });
  });

  test("refuse files that would replace another editor's", async () => {
    const { filesRevision } = await getEditableItem(editor, itemId);
    await publishTitle({ chapters: NEXT_CHAPTERS });

    await expect(
      publishDraft(editor, itemId, { isDraft: false, expectedFilesRevision: filesRevision }),
    ).rejects.toMatchObject({ code: 'revision_conflict' });
  });
});

describe('republishing', () => {
  test('keeps every correction that the files do not change', async () => {
    await updateTitle({ name: 'Quokka', authors: ['Bo'], synopsis: 'Mine.', price: 7, coverKey: await uploadCover() });

    await publishTitle({ chapters: NEXT_CHAPTERS });

    expect(await editor.getTitle(itemId)).toMatchObject({
      name: 'Quokka',
      authors: [{ id: 'bo', name: 'Bo' }],
      synopsis: 'Mine.',
      price: 7,
      coverColor: '#c81818',
    });
  });

  test('keeps the last of two corrections, and says so', async () => {
    await updateTitle({ synopsis: 'Mine.' });
    await updateTitle({ synopsis: 'Mine again.' });

    expect(await publishTitle({ chapters: NEXT_CHAPTERS })).toMatchObject({
      details: expect.arrayContaining(['synopsis: kept the correction that an editor made on the site']),
    });
  });

  test('takes a value that has changed in the files since the correction', async () => {
    await updateTitle({ synopsis: 'Mine.' });

    await publishTitle({ yaml: 'synopsis: Newer words.' });

    expect((await editor.getTitle(itemId)).synopsis).toBe('Newer words.');
  });

  test('says that it replaced a correction', async () => {
    await updateTitle({ synopsis: 'Mine.' });

    expect(await publishTitle({ yaml: 'synopsis: Newer words.' })).toMatchObject({
      details: expect.arrayContaining([
        'synopsis: changed in the files, which replaces the correction that an editor made on the site',
      ]),
    });
  });

  test('with keepsDetails changes the files and no detail', async () => {
    const epub = buildEpub({ name: 'Second Edition', chapters: NEXT_CHAPTERS });

    await publishDraft(editor, itemId, { isDraft: false, keepsDetails: true }, epub);

    const { name, synopsis, ebook } = await editor.getTitle(itemId);
    expect([name, synopsis, ebook?.chapters.length]).toEqual(['Handing Over', 'First words.', 3]);
  });
});
