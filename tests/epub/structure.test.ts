import { readEpub } from '@/epub/read-epub';
import { buildEpub, buildXhtml, type TestChapter, type TestEpub } from '@/tests/support/epub-builder';

const TEN_CHARACTERS = '<p>Go on now.</p>';

async function readStructure(options: TestEpub) {
  return (await readEpub(buildEpub(options))).structure;
}

async function listMainChapterNames(chapters: Omit<TestChapter, 'body'>[]) {
  const structure = await readStructure({
    chapters: chapters.map((chapter) => ({ ...chapter, body: TEN_CHARACTERS })),
  });
  return structure.chapters.filter((chapter) => chapter.isMainText).map((chapter) => chapter.name);
}

test('counts the characters of each section', async () => {
  const structure = await readStructure({ chapters: [{ body: TEN_CHARACTERS }, { body: '<p>A <b>b</b></p>' }] });

  expect(structure.sectionCharacterCounts).toEqual([10, 3]);
});

test('locates nested entries of the navigation document', async () => {
  const toc = `<nav epub:type="toc"><ol><li><span>Part One</span><ol>
    <li><a href="chapter-1.xhtml">Start</a></li><li><a href="chapter-1.xhtml#end">End</a></li>
  </ol></li></ol></nav>`;

  const { chapters } = await readStructure({
    chapters: [{ body: `${TEN_CHARACTERS}<h2 id="end">End</h2>` }],
    files: { 'EPUB/nav.xhtml': buildXhtml(toc) },
  });

  expect(chapters).toMatchObject([
    { name: 'Part One', depth: 0, cfi: 'epubcfi(/6/2!/4)', startOffset: 0 },
    { name: 'Start', depth: 1, cfi: 'epubcfi(/6/2!/4)', startOffset: 0 },
    { name: 'End', depth: 1, cfi: 'epubcfi(/6/2!/4/4[end])', startOffset: 10 },
  ]);
});

test('reads the contents of an EPUB 2 from its NCX', async () => {
  const ncx = `<ncx xmlns="http://www.daisy.org/z3986/2005/ncx/"><navMap>
    <navPoint><navLabel><text>From the NCX</text></navLabel><content src="chapter-2.xhtml"/></navPoint>
  </navMap></ncx>`;

  const { chapters } = await readStructure({
    manifest: '<item id="ncx" href="toc.ncx" media-type="application/x-dtbncx+xml"/>',
    files: { 'EPUB/nav.xhtml': null, 'EPUB/toc.ncx': ncx },
  });

  expect(chapters).toMatchObject([{ name: 'From the NCX', cfi: 'epubcfi(/6/4!/4)' }]);
});

test('names chapters by their headings when the book has no contents', async () => {
  const { chapters } = await readStructure({ chapters: [{ body: '<h1>Trust</h1>' }, { body: TEN_CHARACTERS }] });

  expect(chapters.map((chapter) => chapter.name)).toEqual(['Trust', 'Section 2']);
});

test('completes the name of a chapter that has only a numeral', async () => {
  expect(await listMainChapterNames([{ name: 'IV', type: 'chapter' }])).toEqual(['Chapter IV']);
});

test('finds the main text by semantic types', async () => {
  const chapters = [
    { name: 'Before', type: 'frontmatter' },
    { name: 'Notes', type: 'bodymatter' },
    { name: 'After', type: 'backmatter' },
  ];

  expect(await listMainChapterNames(chapters)).toEqual(['Notes']);
});

test('finds the main text by chapter names when the book has no semantic types', async () => {
  const chapters = ['Title Page', 'Contents', 'Trust', 'A Licence', 'Acknowledgements', 'Index'].map((name) => ({
    name,
  }));

  expect(await listMainChapterNames(chapters)).toEqual(['Trust', 'A Licence']);
});

test('takes the whole book as main text when all of it is marked as front matter', async () => {
  expect(await listMainChapterNames([{ name: 'Preface', type: 'frontmatter' }])).toEqual(['Preface']);
});

test('measures only the main text', async () => {
  const chapters = ['frontmatter', 'bodymatter', 'backmatter'].map((type) => ({ type, body: TEN_CHARACTERS }));

  expect(await readStructure({ chapters })).toMatchObject({
    mainTextStartOffset: 10,
    mainTextEndOffset: 20,
    wordCount: 3,
  });
});

test("ends the main text before Project Gutenberg's licence", async () => {
  const body = `${TEN_CHARACTERS}<p>*** END OF THE PROJECT GUTENBERG EBOOK ***</p><p>Terms of use.</p>`;

  expect((await readStructure({ chapters: [{ name: 'One', body }] })).mainTextEndOffset).toBe(10);
});
