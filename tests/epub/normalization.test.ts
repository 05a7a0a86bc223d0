import { strFromU8, unzipSync, zipSync } from 'fflate';

import { readEpub } from '@/epub/read-epub';
import { buildEpub, buildXhtml, type TestEpub } from '@/tests/support/epub-builder';

async function readNormalizedFiles(options: TestEpub) {
  const book = await readEpub(buildEpub(options));
  return unzipSync(await book.createNormalizedEpub());
}

async function normalizeBody(document: string | Uint8Array) {
  const files = await readNormalizedFiles({ files: { 'EPUB/chapter-1.xhtml': document } });
  return /<body[^>]*>(.*)<\/body>/s.exec(strFromU8(files['EPUB/chapter-1.xhtml']!))?.[1];
}

test.each([
  ['named entities', '<p>caf&eacute;&mdash;bar</p>', '<p>café—bar</p>'],
  ['a bare ampersand', '<p>R&D and Q & A</p>', '<p>R&amp;D and Q &amp; A</p>'],
  ['unclosed tags', '<p>One<br>two<p>Three', '<p>One<br/>two</p><p>Three</p>'],
  ['misnested tags', '<p><b><i>One</b></i></p>', '<p><b><i>One</i></b></p>'],
  ['an unquoted attribute', '<p class=lead>One</p>', '<p class="lead">One</p>'],
  ['an undeclared prefix', '<p>One<o:p></o:p></p>', '<p>One<span></span></p>'],
  [
    'a self-closing tag beside a fault',
    '<script src="a.js"/><p>One<br></p>',
    '<script src="a.js"></script><p>One<br/></p>',
  ],
  ['an empty namespace declaration', '<p xmlns:o="">One</p>', '<p>One</p>'],
  ['a template', '<p>One</p><template>Unused</template>', '<p>One</p>'],
  ['control characters', '<p>One&#13;&#12;\u0003</p>', '<p>One</p>'],
  ['a comment with two hyphens', '<p>One<!-- a -- b --></p>', '<p>One</p>'],
])('stores XHTML with %s as well-formed XML', async (_fault, body, expectedBody) => {
  expect(await normalizeBody(buildXhtml(body))).toBe(expectedBody);
});

test('keeps a line separator, as XML 1.0 does', async () => {
  expect(await normalizeBody(buildXhtml('<p>One\u2028two</p>'))).toBe('<p>One\u2028two</p>');
});

test('converts upper-case HTML without a namespace', async () => {
  expect(await normalizeBody('<HTML><BODY><P>One</P></BODY></HTML>')).toBe('<p>One</p>');
});

test.each([
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${buildXhtml('<p>café</p>')}`)],
  ['UTF-16', Buffer.from(`\ufeff${buildXhtml('<p>café</p>')}`, 'utf16le')],
  [
    'declared Latin-1',
    Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${buildXhtml('<p>café</p>')}`, 'latin1'),
  ],
])('converts %s to UTF-8', async (_encoding, document) => {
  expect(await normalizeBody(new Uint8Array(document))).toBe('<p>café</p>');
});

test('ignores a stale charset in a meta element, as an XML parser does', async () => {
  const document = buildXhtml('<p>café</p>').replace('<head>', '<head><meta charset="iso-8859-1"/>');

  expect(await normalizeBody(`<?xml version="1.0" encoding="UTF-8"?>${document}`)).toBe('<p>café</p>');
});

test('resolves percent-encoded and non-ASCII names', async () => {
  const book = await readEpub(
    buildEpub({ chapters: [{ name: 'One', href: 'text/%E4%B8%80%20é.xhtml', body: 'One' }] }),
  );

  expect(book.sectionPaths).toEqual(['EPUB/text/一 é.xhtml']);
});

test("stores an entry under the manifest's name when their case differs", async () => {
  const files = await readNormalizedFiles({
    files: { 'EPUB/chapter-1.xhtml': null, 'EPUB/Chapter-1.XHTML': buildXhtml('One') },
  });

  expect(Object.keys(files)).toContain('EPUB/chapter-1.xhtml');
});

test('reads a package document that does not declare its prefixes', async () => {
  const packageSource = strFromU8(unzipSync(buildEpub())['EPUB/package.opf']!).replace(/xmlns:\w+="[^"]*"/g, '');

  const book = await readEpub(buildEpub({ files: { 'EPUB/package.opf': packageSource } }));

  expect(book.metadata.name).toBe('Handing Over');
});

test('reads a book that was zipped with its parent directory', async () => {
  const book = await readEpub(zipSync({ 'My Book': unzipSync(buildEpub()) }));

  expect(book.metadata.name).toBe('Handing Over');
});

test('omits narration and files outside the manifest from the ebook', async () => {
  const files = await readNormalizedFiles({
    chapters: [
      { body: '<p id="a">One.</p>', overlay: '<par><text src="chapter-1.xhtml#a"/><audio src="one.m4a"/></par>' },
    ],
    manifest: '<item id="audio" href="one.m4a" media-type="audio/mp4"/>',
    files: { 'EPUB/one.m4a': 'audio', '.DS_Store': 'metadata' },
  });

  expect(Object.keys(files)).toEqual([
    'mimetype',
    'META-INF/container.xml',
    'EPUB/nav.xhtml',
    'EPUB/chapter-1.xhtml',
    'EPUB/package.opf',
  ]);
});

test('the normalized EPUB has the same sentences and CFIs as a malformed source', async () => {
  const book = await readEpub(buildEpub({ chapters: [{ body: '<p>One&nbsp;two.&#13;\r\n<b>Three.<p>Four & five.' }] }));

  const { paragraphs } = await readEpub(await book.createNormalizedEpub());

  expect(paragraphs.map(({ sentences }) => sentences)).toEqual(book.paragraphs.map(({ sentences }) => sentences));
});
