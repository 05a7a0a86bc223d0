import sharp from 'sharp';

import { readEpub } from '@/epub/read-epub';
import { buildPng, SILENT_M4A } from '@/tests/support/editor-files';
import { buildEpub } from '@/tests/support/epub-builder';

import { createTestEditor, type TestEditor } from '../support/test-editor';

const TITLE_ID = 'handing-over-ada-stone';

let editor: TestEditor;

beforeEach(async () => {
  editor = await createTestEditor();
});

function buildNarratedEpub() {
  const chapters = ['First', 'Second'].map((name, index) => ({
    name,
    body: `<p id="a">${name} words.</p>`,
    overlay: `<par><text src="chapter-${index + 1}.xhtml#a"/><audio src="${name}.m4a" clipBegin="1s" clipEnd="9s"/></par>`,
  }));
  return buildEpub({ chapters, files: { 'EPUB/First.m4a': SILENT_M4A, 'EPUB/Second.m4a': SILENT_M4A } });
}

test('an EPUB on its own becomes a title with its metadata and chapters', async () => {
  await editor.publishFiles({ 'book.epub': buildEpub() });

  expect(await editor.getTitle(TITLE_ID)).toMatchObject({
    name: 'Handing Over',
    authors: [{ id: 'ada-stone', name: 'Ada Stone' }],
    hasEbook: true,
    hasAudio: false,
    price: 9.99,
    ebook: { chapters: [{ name: 'Letting Go' }, { name: 'Checking In' }] },
  });
});

test('a member can download the published EPUB', async () => {
  await editor.publishFiles({ 'book.epub': buildEpub() });

  const response = await editor.downloadFile((await editor.getTitle(TITLE_ID)).epubKey);

  expect((await readEpub(new Uint8Array(await response.arrayBuffer()))).metadata.name).toBe('Handing Over');
});

test("title.yaml overrides the EPUB's metadata", async () => {
  const yaml = 'id: let-go\nname: Let Go\ntopics: [Trust]\nprice: 4.50\nminTier: { ebook: none }';

  await editor.publishFiles({ 'book.epub': buildEpub(), 'title.yaml': yaml });

  expect(await editor.getTitle('let-go')).toMatchObject({
    name: 'Let Go',
    topics: ['Trust'],
    price: 4.5,
    minTier: { ebook: 'none' },
  });
});

test('books of the same name by different authors are separate titles', async () => {
  await editor.publishFiles({
    'a.epub': buildEpub({ name: 'Essays', authors: ['Emerson'] }),
    'b.epub': buildEpub({ name: 'Essays', authors: ['Montaigne'], chapters: [{ body: '<p>Que sais-je?</p>' }] }),
  });

  expect(await editor.searchItemIds()).toEqual(['essays-emerson', 'essays-montaigne']);
});

test('a large cover is public at a size for phones', async () => {
  await editor.publishFiles({ 'book.epub': buildEpub(), 'Cover.PNG': await buildPng({ width: 2000, height: 3000 }) });

  const response = await editor.server.fetch((await editor.getTitle(TITLE_ID)).coverUrl!);

  expect(await sharp(Buffer.from(await response.arrayBuffer())).metadata()).toMatchObject({
    format: 'jpeg',
    width: 800,
    height: 1200,
  });
});

test("coverColor is the colour of the EPUB's cover", async () => {
  const manifest = '<item id="art" href="art.png" media-type="image/png" properties="cover-image"/>';

  await editor.publishFiles({
    'book.epub': buildEpub({ manifest, files: { 'EPUB/art.png': await buildPng({ color: '#b83828' }) } }),
  });

  expect((await editor.getTitle(TITLE_ID)).coverColor).toBe('#b83828');
});

test('a title without a cover still has a colour', async () => {
  await editor.publishFiles({ 'book.epub': buildEpub() });

  expect(await editor.getTitle(TITLE_ID)).toMatchObject({
    coverUrl: null,
    coverColor: expect.stringMatching(/^#\w{6}$/),
  });
});

test('Media Overlays become audio chapters', async () => {
  await editor.publishFiles({ 'book.epub': buildNarratedEpub() });

  expect((await editor.getTitle(TITLE_ID)).audioChapters).toMatchObject([
    { index: 0, name: 'First', durationSec: 10 },
    { index: 1, name: 'Second', durationSec: 10 },
  ]);
});

test('Media Overlays become a sync map in whole-book seconds', async () => {
  await editor.publishFiles({ 'book.epub': buildNarratedEpub() });

  const response = await editor.downloadFile((await editor.getTitle(TITLE_ID)).syncMapKey);

  expect(await response.json()).toMatchObject([
    { text: 'First words.', cfiRange: 'epubcfi(/6/2!/4/2[a],/1:0,/1:12)', startSec: 1 },
    { text: 'Second words.', cfiRange: 'epubcfi(/6/4!/4/2[a],/1:0,/1:13)', startSec: 11 },
  ]);
});

test('audio files become chapters in natural order', async () => {
  await editor.publishFiles({
    'title.yaml': 'name: Handing Over\nauthors: Ada Stone',
    ...Object.fromEntries(Array.from({ length: 10 }, (_, index) => [`Track ${index + 1}.M4A`, SILENT_M4A])),
    '._Track 2.M4A': 'resource fork',
  });

  const { audioChapters } = await editor.getTitle(TITLE_ID);

  expect(audioChapters.slice(-2).map((chapter) => chapter.name)).toEqual(['Track 9', 'Track 10']);
});

test('a bad item does not stop the items after it', async () => {
  const results = await editor.publishFiles({ 'a.epub': 'not a ZIP file', 'b.epub': buildEpub() });

  expect(results.map((result) => result.outcome)).toEqual(['failed', 'created']);
});
