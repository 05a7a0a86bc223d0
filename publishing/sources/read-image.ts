import sharp from 'sharp';

import { MAX_IMAGE_BYTES } from '@/domain/admin/admin-inputs';
import { getErrorMessage } from '@/domain/common/error-message';

import { readBoundedFile, runWithFileContext } from './read-file';

/** Leaves enough detail to zoom into on a phone. */
const SLIDE_SIZE = { width: 2048, height: 2048, fit: 'inside', withoutEnlargement: true } as const;

export async function assertDecodableImage(content: Uint8Array): Promise<void> {
  try {
    await sharp(content, { failOn: 'error' }).resize(1, 1, { fit: 'fill' }).toBuffer();
  } catch (cause) {
    throw new Error(`image cannot be decoded: ${getErrorMessage(cause)}`, { cause });
  }
}

/** Reads a cover or a photo, which the server resizes. */
export function readImage(filePath: string): Promise<Blob> {
  return runWithFileContext(filePath, async () => {
    const content = await readBoundedFile(filePath, MAX_IMAGE_BYTES);
    await assertDecodableImage(content);
    return new Blob([content]);
  });
}

export function convertSlide(filePath: string): Promise<Blob> {
  return runWithFileContext(filePath, async () => {
    const image = sharp(await readBoundedFile(filePath, MAX_IMAGE_BYTES), { autoOrient: true, failOn: 'error' });
    const content = await image.resize(SLIDE_SIZE).webp({ quality: 90 }).toBuffer();
    return new Blob([new Uint8Array(content)]);
  });
}
