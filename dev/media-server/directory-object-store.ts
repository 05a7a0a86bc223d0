import { randomUUID } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Clock } from '@/domain/common/clock';
import type { ObjectStore } from '@/functions/src/storage/object-store';

import { calculateSignature, type MediaServerSettings } from './url-signature';

/** An `ObjectStore` on a local directory, whose URLs are served by `createMediaApp`. */
export function createDirectoryObjectStore(
  { directory, baseUrl, signingKey }: MediaServerSettings,
  clock: Clock,
): ObjectStore {
  const getFilePath = (key: string): string => path.join(directory, key);

  async function signUrl(method: string, key: string, lifetimeSec: number): Promise<string> {
    const expiresAt = clock.getNowMs() + lifetimeSec * 1000;
    return `${baseUrl}/${key}?expiresAt=${expiresAt}&signature=${calculateSignature(signingKey, method, key, expiresAt)}`;
  }

  return {
    createDownloadUrl: (key, lifetimeSec) => signUrl('GET', key, lifetimeSec),
    createUploadUrl: (key, lifetimeSec) => signUrl('PUT', key, lifetimeSec),
    getPublicUrl: (key) => `${baseUrl}/${key}`,
    getObjectSize: async (key) => statSync(getFilePath(key), { throwIfNoEntry: false })?.size ?? null,
    readObject: async (key) => (existsSync(getFilePath(key)) ? new Uint8Array(await readFile(getFilePath(key))) : null),
    deleteObject: (key) => rm(getFilePath(key), { force: true }),

    async writeObject(key, content) {
      // Renaming makes the write atomic for concurrent readers, as it is on S3.
      const temporaryPath = getFilePath(`${randomUUID()}.tmp`);
      await mkdir(path.dirname(getFilePath(key)), { recursive: true });
      await writeFile(temporaryPath, content);
      await rename(temporaryPath, getFilePath(key));
    },

    async listKeys(prefix) {
      const entries = await readdir(directory, { recursive: true, withFileTypes: true });
      return entries
        .filter((entry) => entry.isFile())
        .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)).replaceAll(path.sep, '/'))
        .filter((key) => key.startsWith(prefix));
    },
  };
}
