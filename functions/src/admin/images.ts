import { hash } from 'node:crypto';

import sharp from 'sharp';

import { MAX_IMAGE_BYTES } from '@/domain/admin/admin-inputs';
import { ApiError } from '@/domain/api/api-error';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { PUBLIC_KEY_PREFIX } from '@/domain/media/media';

import { readUpload } from './uploaded-files';
import type { ObjectStore } from '../storage/object-store';

const COVER_SIZE = { width: 900, height: 1200, fit: 'inside' } as const;
const PHOTO_SIZE = { width: 512, height: 512, fit: 'cover' } as const;

/** For items without a cover. Each is dark enough for white text. */
const DEFAULT_COVER_COLORS = ['#1F4D3A', '#1F3A5F', '#6B2D3C', '#7A4419', '#43356B', '#17525C'] as const;

type Cover = Pick<CatalogItem, 'coverUrl' | 'coverColor'>;

async function convertToJpeg(content: Uint8Array, size: typeof COVER_SIZE | typeof PHOTO_SIZE): Promise<Buffer> {
  try {
    return await sharp(content, { autoOrient: true, failOn: 'error' })
      .resize({ ...size, withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer();
  } catch (error) {
    throw new ApiError(422, 'invalid_file', `image cannot be decoded: ${error}`);
  }
}

async function storePublicJpeg(objectStore: ObjectStore, directory: string, jpeg: Buffer): Promise<string> {
  const key = `${PUBLIC_KEY_PREFIX}${directory}/${hash('sha256', jpeg)}.jpg`;
  await objectStore.writeObject(key, jpeg, 'image/jpeg');
  return objectStore.getPublicUrl(key);
}

function selectDefaultColor(itemId: string): string {
  const index = hash('sha256', itemId, 'buffer').readUInt8() % DEFAULT_COVER_COLORS.length;
  return DEFAULT_COVER_COLORS[index] ?? DEFAULT_COVER_COLORS[0];
}

export async function storeCover(objectStore: ObjectStore, itemId: string, content: Uint8Array | null): Promise<Cover> {
  if (!content) return { coverUrl: null, coverColor: selectDefaultColor(itemId) };

  const jpeg = await convertToJpeg(content, COVER_SIZE);
  const { r, g, b } = (await sharp(jpeg).stats()).dominant;
  return {
    coverUrl: await storePublicJpeg(objectStore, 'covers', jpeg),
    coverColor: `#${Buffer.from([r, g, b]).toString('hex')}`,
  };
}

/** Returns the photo's public URL. */
export async function storeAuthorPhoto(objectStore: ObjectStore, photoKey: string): Promise<string> {
  const content = await readUpload(objectStore, photoKey, MAX_IMAGE_BYTES);
  return storePublicJpeg(objectStore, 'authors', await convertToJpeg(content, PHOTO_SIZE));
}
