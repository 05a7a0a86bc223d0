import { strToU8, zipSync } from 'fflate';

import { readEpub } from '@/epub/read-epub';
import { buildEpub } from '@/tests/support/epub-builder';

const CENTRAL_HEADER_SIZE = 46;
const CRC_FIELD_OFFSET = 16;
const UNPACKED_SIZE_FIELD_OFFSET = 24;

/** Overwrites a field in the first chapter's central directory header. */
function buildPatchedEpub(fieldOffset: number, value: number) {
  const content = Buffer.from(buildEpub());
  content.writeUInt32LE(value, content.lastIndexOf('EPUB/chapter-1.xhtml') - CENTRAL_HEADER_SIZE + fieldOffset);
  return new Uint8Array(content);
}

function buildEncryptedEpub(algorithm: string) {
  const encryption = `<encryption><EncryptedData xmlns="http://www.w3.org/2001/04/xmlenc#">
    <EncryptionMethod Algorithm="${algorithm}"/><CipherData><CipherReference URI="EPUB/secret"/></CipherData>
  </EncryptedData></encryption>`;
  return buildEpub({ files: { 'META-INF/encryption.xml': encryption } });
}

test('refuses a truncated archive', async () => {
  await expect(readEpub(buildEpub().slice(0, 500))).rejects.toThrow('archive is damaged or is not a ZIP file');
});

test('refuses an entry that fails its checksum', async () => {
  await expect(readEpub(buildPatchedEpub(CRC_FIELD_OFFSET, 1))).rejects.toThrow('damaged at "EPUB/chapter-1.xhtml"');
});

test('refuses an entry that is larger than it declares', async () => {
  await expect(readEpub(buildPatchedEpub(UNPACKED_SIZE_FIELD_OFFSET, 10))).rejects.toThrow(
    'damaged at "EPUB/chapter-1.xhtml"',
  );
});

test('refuses an archive that unpacks to more than 500 MB', async () => {
  await expect(readEpub(buildPatchedEpub(UNPACKED_SIZE_FIELD_OFFSET, 500_000_001))).rejects.toThrow(
    'the limit is 500 MB',
  );
});

test('refuses more than 10,000 entries', async () => {
  const files = Object.fromEntries(Array.from({ length: 10_000 }, (_, index) => [`extra/${index}`, '']));

  await expect(readEpub(buildEpub({ files }))).rejects.toThrow('the limit of 10000 entries');
});

test('refuses a spine item over 5 MB', async () => {
  const content = buildEpub({ chapters: [{ body: 'a'.repeat(5_000_000) }] });

  await expect(readEpub(content)).rejects.toThrow(/"EPUB\/chapter-1.xhtml" is \d+ bytes; the limit is 5 MB/);
});

test('refuses a ZIP file that is not an EPUB', async () => {
  await expect(readEpub(zipSync({ 'notes.txt': strToU8('Hello') }))).rejects.toThrow('it is not an EPUB');
});

test('refuses a chapter in an undeclared encoding', async () => {
  const content = buildEpub({
    files: { 'EPUB/chapter-1.xhtml': new Uint8Array(Buffer.from('<p>café</p>', 'latin1')) },
  });

  await expect(readEpub(content)).rejects.toThrow('"EPUB/chapter-1.xhtml" is not valid UTF-8');
});

test('refuses DRM', async () => {
  const content = buildEncryptedEpub('http://www.w3.org/2001/04/xmlenc#aes128-cbc');

  await expect(readEpub(content)).rejects.toThrow('"EPUB/secret" is encrypted with DRM');
});

test('does not classify font obfuscation as DRM', async () => {
  const book = await readEpub(buildEncryptedEpub('http://www.idpf.org/2008/embedding'));

  expect(book.metadata.name).toBe('Handing Over');
});

test('refuses a fixed layout', async () => {
  const content = buildEpub({ metadata: '<meta property="rendition:layout">pre-paginated</meta>' });

  await expect(readEpub(content)).rejects.toThrow('describes a fixed layout');
});

test('refuses a spine item that is listed twice', async () => {
  const content = buildEpub({ spine: '<itemref idref="chapter-1"/>' });

  await expect(readEpub(content)).rejects.toThrow('spine item "EPUB/chapter-1.xhtml" is listed more than once');
});

test('refuses a spine item that is not XHTML', async () => {
  const content = buildEpub({
    manifest: '<item id="map" href="map.svg" media-type="image/svg+xml"/>',
    spine: '<itemref idref="map"/>',
  });

  await expect(readEpub(content)).rejects.toThrow('spine item "EPUB/map.svg" has media type "image/svg+xml"');
});

test('refuses a book that lacks one of its chapters', async () => {
  const content = buildEpub({ files: { 'EPUB/chapter-2.xhtml': null } });

  await expect(readEpub(content)).rejects.toThrow('"EPUB/chapter-2.xhtml" is missing from the archive');
});

test.each([
  ['closed', '<div>'.repeat(20_000) + '</div>'.repeat(20_000)],
  ['unclosed', '<span>'.repeat(20_000)],
])('refuses %s elements nested more than 500 deep', async (_kind, body) => {
  await expect(readEpub(buildEpub({ chapters: [{ body }] }))).rejects.toThrow('"EPUB/chapter-1.xhtml" nests elements');
});
