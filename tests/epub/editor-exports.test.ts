import { strFromU8, unzipSync } from 'fflate';

import { removeFixedCssSizes } from '@/epub/fixed-font-sizes';
import { readEpub } from '@/epub/read-epub';
import { buildEpub, buildXhtml, type TestChapter, type TestEpub } from '@/tests/support/epub-builder';

const TEXT = '<p>Go on now.</p>';

async function readNormalizedFile(options: TestEpub, path: string) {
  const book = await readEpub(buildEpub(options));
  return strFromU8(unzipSync(await book.createNormalizedEpub())[path]!);
}

describe('the cover', () => {
  async function findCoverPath(chapters: TestChapter[]) {
    const manifest = '<item id="art" href="art.png" media-type="image/png"/>';
    return (await readEpub(buildEpub({ chapters, manifest, files: { 'EPUB/art.png': 'png' } }))).coverPath;
  }

  test.each<[string, TestChapter]>([
    ['a first page without text', { body: '<div><img src="art.png"/></div>' }],
    ['an SVG page', { body: '<svg xmlns="http://www.w3.org/2000/svg"><image xlink:href="art.png"/></svg>' }],
    ['a page that is declared the cover', { type: 'cover', body: '<h1>Cover</h1><img src="art.png"/>' }],
  ])('is the image of %s', async (_page, chapter) => {
    expect(await findCoverPath([chapter, { body: TEXT }])).toBe('EPUB/art.png');
  });

  test('is not an illustration in the first chapter', async () => {
    expect(await findCoverPath([{ body: `<img src="art.png"/>${TEXT}` }])).toBeNull();
  });
});

test.each<[string, TestChapter, string[]]>([
  ['headings', { body: `<h1>Plan</h1>${TEXT}<h2>Why</h2>${TEXT}<h1>Act</h1>${TEXT}` }, ['Plan', 'Act']],
  ["the book's title on top", { body: `<h1>Steady</h1><h2>Plan</h2>${TEXT}<h2>Act</h2>${TEXT}` }, ['Plan', 'Act']],
  ['the one entry "Start"', { name: 'Start', body: `<h2>Plan</h2>${TEXT}<h2>Act</h2>${TEXT}` }, ['Plan', 'Act']],
  [
    'a number above each title',
    { body: `<h1>Chapter 1</h1>\n<h1>Plan</h1>${TEXT}<h1>Chapter 2</h1><h1>Act</h1>${TEXT}` },
    ['Chapter 1: Plan', 'Chapter 2: Act'],
  ],
  [
    'parts',
    { body: `<h1>Part I</h1><h2>Chapter 1</h2>${TEXT}<h1>Part II</h1><h2>Chapter 2</h2>${TEXT}` },
    ['Part I', 'Chapter 1', 'Part II', 'Chapter 2'],
  ],
])('finds the chapters of one document with %s', async (_layout, chapter, expectedNames) => {
  const { structure } = await readEpub(buildEpub({ chapters: [chapter] }));

  expect(structure.chapters.map(({ name }) => name)).toEqual(expectedNames);
});

describe('fixed text sizes', () => {
  test.each([
    ['font-size:11px;color:red', 'color:red'],
    ['p { line-height: 14pt !important }', 'p { }'],
    ['font: bold 11px/14px Arial', 'font: bold 1em Arial'],
    ['font-size: x-small', 'font-size: smaller'],
    ['font-size: 3em; line-height: 0.8; margin: 4px', 'font-size: 3em; line-height: 0.8; margin: 4px'],
  ])('"%s" becomes "%s"', (css, expectedCss) => {
    expect(removeFixedCssSizes(css)).toBe(expectedCss);
  });

  test('are removed from the markup', async () => {
    const chapters = [{ body: '<p><span style="font-size:11px">Go</span> <font size="1">on.</font></p>' }];

    expect(await readNormalizedFile({ chapters }, 'EPUB/chapter-1.xhtml')).toContain(
      '<p><span style="">Go</span> <font>on.</font></p>',
    );
  });

  test('are removed from a style sheet', async () => {
    const manifest = '<item id="css" href="book.css" media-type="text/css"/>';
    const files = { 'EPUB/book.css': '.c1 { font-size: 11pt; content: "é" }' };

    expect(await readNormalizedFile({ manifest, files }, 'EPUB/book.css')).toBe('.c1 {  content: "é" }');
  });
});

test.each(['utf8', 'latin1'] as const)('reads %s text that declares ISO-8859-1', async (encoding) => {
  const document = Buffer.from(
    `<?xml version="1.0" encoding="iso-8859-1"?>${buildXhtml('<p>Zoë Müller</p>')}`,
    encoding,
  );

  const book = await readEpub(buildEpub({ files: { 'EPUB/chapter-1.xhtml': document } }));

  expect(book.paragraphs[0]?.text).toBe('Zoë Müller');
});
