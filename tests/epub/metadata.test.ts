import { readEpub } from '@/epub/read-epub';
import { selectTopics } from '@/epub/topics';
import { buildEpub, type TestEpub } from '@/tests/support/epub-builder';

async function readMetadata(options: TestEpub) {
  return (await readEpub(buildEpub(options))).metadata;
}

test('collapses whitespace in the name', async () => {
  expect((await readMetadata({ name: '  Handing \n\t Over ' })).name).toBe('Handing Over');
});

test('accepts an unescaped ampersand in the name', async () => {
  expect((await readMetadata({ name: 'Give & Take' })).name).toBe('Give & Take');
});

test('lists authors in order, without translators', async () => {
  const metadata = '<dc:creator opf:role="trl">Tom Translator</dc:creator>';

  expect((await readMetadata({ authors: ['Zoe Young', 'Ada Stone'], metadata })).authors).toEqual([
    'Zoe Young',
    'Ada Stone',
  ]);
});

test('splits a creator at semicolons', async () => {
  expect((await readMetadata({ authors: ['Ada Stone; Bo Reed;'] })).authors).toEqual(['Ada Stone', 'Bo Reed']);
});

test('credits a book without a creator to an unknown author', async () => {
  expect((await readMetadata({ authors: [] })).authors).toEqual(['Unknown author']);
});

test('converts an HTML description to plain paragraphs', async () => {
  const metadata =
    '<dc:description>&lt;p>A &lt;i>short&lt;/i> book.&lt;/p>\n&lt;p>Q &amp;amp; A.&lt;/p></dc:description>';

  expect((await readMetadata({ metadata })).synopsis).toBe('A short book.\n\nQ & A.');
});

test.each([
  ['EPUB 3', '', 'properties="cover-image"'],
  ['EPUB 2', '<meta name="cover" content="art"/>', ''],
])('finds the cover of an %s', async (_version, metadata, properties) => {
  const manifest = `<item id="art" href="images/front.png" media-type="image/png" ${properties}/>`;

  const book = await readEpub(buildEpub({ metadata, manifest, files: { 'EPUB/images/front.png': 'png' } }));

  expect(book.coverPath).toBe('EPUB/images/front.png');
});

test.each([
  ['Ethics--Early works to 1800', ['Ethics']],
  ['BUSINESS & ECONOMICS / Leadership', ['Leadership']],
  ['SELF-HELP / General', ['Self-help']],
  ['coaching; trust', ['Coaching', 'Trust']],
  ['Keller, Helen, 1880-1968', []],
  ['United States--History--Campaigns', []],
  ['Nonfiction', []],
])('reduces the subject "%s" to %j', (subject, expectedTopics) => {
  expect(selectTopics([subject])).toEqual(expectedTopics);
});
