import pMap from 'p-map';
import type { z } from 'zod';

import { ApiError } from '@/domain/api/api-error';
import type { ContentFormat } from '@/domain/billing/plans';
import { buildFileKey } from '@/domain/media/media';

import type { ObjectStore } from '../storage/object-store';

const MAX_JSON_FILE_BYTES = 50_000_000;
/** Long enough to upload the longest audiobook on a slow connection. */
export const UPLOAD_URL_LIFETIME_SEC = 6 * 60 * 60;
/** An item can have thousands of files, and each concurrent request to the object store opens a connection. */
export const REQUEST_LIMIT = { concurrency: 16 };

/** A stored key gets no URL, so a published file cannot be overwritten and an interrupted run resumes. */
export async function createUploadUrls(
  objectStore: ObjectStore,
  fileKeys: readonly string[],
): Promise<Record<string, string>> {
  const urlByFileKey: Record<string, string> = {};
  async function addUploadUrl(fileKey: string): Promise<void> {
    if (await objectStore.getObjectSize(fileKey)) return;
    urlByFileKey[fileKey] = await objectStore.createUploadUrl(fileKey, UPLOAD_URL_LIFETIME_SEC);
  }

  await pMap(fileKeys, addUploadUrl, REQUEST_LIMIT);
  return urlByFileKey;
}

async function getUploadSize(objectStore: ObjectStore, fileKey: string): Promise<number> {
  const byteCount = await objectStore.getObjectSize(fileKey);
  if (!byteCount) throw new ApiError(400, 'file_missing', `fileKey "${fileKey}" is empty or has not been uploaded`);
  return byteCount;
}

export async function readUpload(objectStore: ObjectStore, fileKey: string, maxBytes: number): Promise<Uint8Array> {
  const byteCount = await getUploadSize(objectStore, fileKey);
  if (byteCount > maxBytes) {
    const message = `fileKey "${fileKey}" is ${byteCount} bytes; the limit is ${maxBytes / 1e6} MB`;
    throw new ApiError(413, 'file_too_large', message);
  }
  const content = await objectStore.readObject(fileKey);
  if (!content) throw new ApiError(400, 'file_missing', `fileKey "${fileKey}" was deleted`);
  return content;
}

/** Returns the size of each file, after checking that its key is guarded by the entitlement to `format` of `itemId`. */
export async function measureContentFiles(
  objectStore: ObjectStore,
  { itemId, format }: { itemId: string; format: ContentFormat },
  fileKeys: readonly string[],
): Promise<Record<string, number>> {
  const prefix = buildFileKey({ itemId, format, fileName: '' });
  const foreignKey = fileKeys.find((fileKey) => !fileKey.startsWith(prefix));
  if (foreignKey) throw new ApiError(400, 'invalid_request', `fileKey "${foreignKey}" must start with "${prefix}"`);

  return Object.fromEntries(
    await pMap(fileKeys, async (fileKey) => [fileKey, await getUploadSize(objectStore, fileKey)], REQUEST_LIMIT),
  );
}

export async function assertTimedTextFile(objectStore: ObjectStore, fileKey: string, schema: z.ZodType): Promise<void> {
  const content = await readUpload(objectStore, fileKey, MAX_JSON_FILE_BYTES);
  try {
    schema.parse(JSON.parse(new TextDecoder().decode(content)));
  } catch {
    throw new ApiError(422, 'invalid_file', `fileKey "${fileKey}" is not a JSON list of timed sentences`);
  }
}
