import { strFromU8 } from 'fflate';

import { readEpub } from '@/epub/read-epub';
import { openZipArchive } from '@/reader/zip-archive';
import { buildEpub } from '@/tests/support/epub-builder';

function openBytes(bytes: Uint8Array) {
  return openZipArchive({
    byteCount: bytes.length,
    readBytes: async (startByte, byteCount) => bytes.slice(startByte, startByte + byteCount),
  });
}

async function readPublishedEntry(path: string) {
  const book = await readEpub(buildEpub({ chapters: [{ name: 'One', href: '草枕.xhtml', body: '<p>Climb.</p>' }] }));
  const readEntry = await openBytes(await book.createNormalizedEpub());
  const bytes = await readEntry(path);
  return bytes && strFromU8(bytes);
}

test('reads a stored entry of a published EPUB', async () => {
  expect(await readPublishedEntry('mimetype')).toBe('application/epub+zip');
});

test('reads a deflated entry with a non-ASCII name', async () => {
  expect(await readPublishedEntry('EPUB/草枕.xhtml')).toContain('<p>Climb.</p>');
});

test('resolves to null for a missing entry', async () => {
  expect(await readPublishedEntry('META-INF/encryption.xml')).toBeNull();
});

test('rejects a truncated file', async () => {
  await expect(openBytes(buildEpub().slice(0, 500))).rejects.toThrow('does not end with a ZIP end record');
});
