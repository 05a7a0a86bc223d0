import sharp from 'sharp';

/** About 2,400 by 1,600, which is more than the Reader's image viewer shows at its greatest zoom on a phone. */
const MAX_PIXEL_COUNT = 4_000_000;

/**
 * Scales an image down to `MAX_PIXEL_COUNT` in its own format, so that its path and media type stay valid. Returns
 * `content` for an image that is small enough, animated or undecodable, or that would not become a smaller file.
 */
export async function shrinkBookImage(content: Uint8Array): Promise<Uint8Array> {
  const shrunkContent = await scaleImage(content).catch(() => content);
  return shrunkContent.length < content.length ? shrunkContent : content;
}

async function scaleImage(content: Uint8Array): Promise<Uint8Array> {
  const image = sharp(content, { autoOrient: true, failOn: 'error' });
  const { autoOrient: size, pages = 1 } = await image.metadata();
  const scale = Math.sqrt(MAX_PIXEL_COUNT / (size.width * size.height));
  if (scale >= 1 || pages > 1) return content;
  return image.resize({ width: Math.floor(size.width * scale) }).toBuffer();
}
