import { createHash } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import path from 'node:path';

import { getMimeType } from 'hono/utils/mime';

import { SOURCE_KEY_PREFIX } from '@/domain/admin/admin-inputs';
import { buildFileKey, type FileKeyParts } from '@/domain/media/media';

import type { PublishProgress } from '../progress';
import { readImage } from '../sources/read-image';

/** Where a file goes: to the server as a source to convert, or straight to the members entitled to a format. */
export type Destination = 'source' | Omit<FileKeyParts, 'fileName'>;

export async function hashBlob(blob: Blob): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of blob.stream()) hash.update(chunk);
  return hash.digest('hex');
}

export function getExtension(filePath: string): string {
  return path.extname(filePath).slice(1).toLowerCase();
}

/** Holds the temporary files and the pending uploads of one item. Each `add` method returns the file's key. */
export class Workspace {
  readonly blobByFileKey = new Map<string, Blob>();

  constructor(
    readonly temporaryDirectory: string,
    readonly reportProgress: (progress: PublishProgress) => void,
    readonly signal?: AbortSignal,
  ) {}

  async addBlob(destination: Destination, blob: Blob, extension: string): Promise<string> {
    const fileName = `${await hashBlob(blob)}.${extension}`;
    const fileKey =
      destination === 'source' ? SOURCE_KEY_PREFIX + fileName : buildFileKey({ ...destination, fileName });
    const type = extension === 'm4a' ? 'audio/mp4' : (getMimeType(fileName) ?? 'application/octet-stream');
    this.blobByFileKey.set(fileKey, new Blob([blob], { type }));
    return fileKey;
  }

  async addAudio(destination: Destination, filePath: string): Promise<string> {
    return this.addBlob(destination, await openAsBlob(filePath), 'm4a');
  }

  addJson(destination: Destination, value: unknown): Promise<string> {
    return this.addBlob(destination, new Blob([JSON.stringify(value)]), 'json');
  }

  async addSourceImage(filePath: string): Promise<string> {
    return this.addBlob('source', await readImage(filePath), getExtension(filePath));
  }
}
