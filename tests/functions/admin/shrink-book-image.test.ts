import { unzipSync } from 'fflate';
import sharp from 'sharp';

import { readEpub } from '@/epub/read-epub';
import { shrinkBookImage } from '@/functions/src/admin/shrink-book-image';
import { buildEpub } from '@/tests/support/epub-builder';

function createImage(width: number, height: number, format: 'jpeg' | 'png' = 'jpeg') {
  return sharp({ create: { width, height, channels: 3, background: 'gray' } }).toFormat(format);
}

test.each(['jpeg', 'png'] as const)('scales a %s of 16 megapixels to 4 in the same format', async (format) => {
  const image = await shrinkBookImage(await createImage(8000, 2000, format).toBuffer());

  expect(await sharp(image).metadata()).toMatchObject({ format, width: 4000, height: 1000 });
});

test('applies the EXIF orientation, which the scaled image no longer has', async () => {
  const image = await shrinkBookImage(await createImage(8000, 2000).withMetadata({ orientation: 6 }).toBuffer());

  expect(await sharp(image).metadata()).toMatchObject({ width: 1000, height: 4000 });
});

test('keeps the bytes of an image of 4 megapixels', async () => {
  const image = await createImage(2000, 2000).toBuffer();

  expect(await shrinkBookImage(image)).toBe(image);
});

test('keeps the bytes of an undecodable image', async () => {
  const image = Buffer.from('not an image');

  expect(await shrinkBookImage(image)).toBe(image);
});

test('the normalized EPUB holds the scaled image at its path', async () => {
  const manifest = '<item id="map" href="map.jpg" media-type="image/jpeg"/>';
  const files = { 'EPUB/map.jpg': await createImage(8000, 2000).toBuffer() };
  const book = await readEpub(buildEpub({ manifest, files }));

  const entries = unzipSync(await book.createNormalizedEpub(shrinkBookImage));

  expect(await sharp(entries['EPUB/map.jpg']).metadata()).toMatchObject({ width: 4000 });
});
