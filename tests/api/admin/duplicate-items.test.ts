import { buildCourseFiles, SILENT_M4A } from '@/tests/support/editor-files';
import { buildEpub } from '@/tests/support/epub-builder';

import { createTestEditor, type TestEditor } from '../support/test-editor';

const TITLE_ID = 'handing-over-ada-stone';
const OTHER_CHAPTERS = [{ name: 'Selling', body: '<h1>Selling</h1><p>Find a buyer. Settle on a fair price.</p>' }];
const CORRECTED_CHAPTERS = [
  { name: 'Letting Go', body: '<h1>Letting Go</h1><p>Name the outcome. Agree on a date. Then leave.</p>' },
  { name: 'Checking In', body: '<h1>Checking In</h1><p>Ask what is in the way.</p>' },
];

let editor: TestEditor;

beforeEach(async () => {
  editor = await createTestEditor();
});

describe('with a published ebook', () => {
  beforeEach(() => editor.publishFiles({ 'book.epub': buildEpub() }));

  test('a corrected name without an id is refused with both ways to go on', async () => {
    const [result] = await editor.publishFiles({ 'book.epub': buildEpub({ name: 'Handing It Over' }) });

    expect(result).toMatchObject({
      message: expect.stringContaining(
        'this title is already published as "Handing Over" by Ada Stone. ' +
          'To correct that title, add "id: handing-over-ada-stone" to title.yaml. ' +
          'To publish a separate one, add "id: handing-it-over-ada-stone"',
      ),
    });
  });

  test.each([
    ['author', { authors: ['Bo Reed'] }],
    ['name and text', { name: 'Delegation', chapters: CORRECTED_CHAPTERS }],
    ['name and author', { name: 'Delegation', authors: ['Bo Reed'] }],
  ])('a corrected %s makes no second title', async (_fields, changes) => {
    await editor.publishFiles({ 'book.epub': buildEpub(changes) });

    expect(await editor.searchItemIds()).toEqual([TITLE_ID]);
  });

  test('a refused correction creates no author', async () => {
    await editor.publishFiles({ 'book.epub': buildEpub({ authors: ['Bo Reed'] }) });

    expect(await editor.server.catalog.findAuthor('bo-reed')).toBeNull();
  });

  test('a corrected name with the existing id renames the title', async () => {
    await editor.publishFiles({ 'book.epub': buildEpub({ name: 'Delegation' }), 'title.yaml': `id: ${TITLE_ID}` });

    expect((await editor.getTitle(TITLE_ID)).name).toBe('Delegation');
  });

  test.each([
    ['another book with the same name', buildEpub({ authors: ['Bo Reed'], chapters: OTHER_CHAPTERS }), ''],
    ['another book by the same author', buildEpub({ name: 'Selling Up', chapters: OTHER_CHAPTERS }), ''],
    ['a copy with an id of its own', buildEpub({ name: 'Handing Over: Team Edition' }), 'id: team-edition'],
  ])('%s is created', async (_name, epub, yaml) => {
    expect(await editor.publishFiles({ 'book.epub': epub, 'title.yaml': yaml })).toMatchObject([
      { outcome: 'created' },
    ]);
  });
});

test('an audio-only title with a corrected name and author makes no second title', async () => {
  await editor.publishFiles({ '1.m4a': SILENT_M4A, 'title.yaml': 'name: Untitled\nauthors: Unknown' });

  await editor.publishFiles({ '1.m4a': SILENT_M4A, 'title.yaml': 'name: Handing Over\nauthors: Ada Stone' });

  expect(await editor.searchItemIds()).toEqual(['untitled-unknown']);
});

test('a course with a corrected name and no id is refused with the id to add', async () => {
  const files = await buildCourseFiles();
  const yaml = String(files['course.yaml']).replace('id: coaching\n', '');
  await editor.publishFiles({ ...files, 'course.yaml': yaml });

  const [result] = await editor.publishFiles({ ...files, 'course.yaml': yaml.replace('Coaching', 'Asking Well') });

  expect(result).toMatchObject({ message: expect.stringContaining('add "id: coaching-ada-stone" to course.yaml') });
});
