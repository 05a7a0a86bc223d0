import { hash } from 'node:crypto';
import { extname } from 'node:path';

import { getMimeType } from 'hono/utils/mime';

import { buildSampleKey } from '@/domain/sample/sample-files';

import type { ObjectStore } from '../storage/object-store';
import { readPublishedFile } from '../storage/published-files';

/** Stores the files of one item's sample. Each method resolves to the new file's key. */
export class SampleFiles {
  readonly bytesByFileKey: Record<string, number> = {};

  constructor(
    private readonly objectStore: ObjectStore,
    private readonly itemId: string,
  ) {}

  /** The key is the hash of `identity`, which replaces `content` for a file whose bytes hold its creation time. */
  async writeFile(content: Uint8Array, extension: string, identity: Uint8Array | string = content): Promise<string> {
    const fileKey = buildSampleKey(this.itemId, hash('sha256', identity) + extension);
    const contentType = extension === '.m4a' ? 'audio/mp4' : (getMimeType(fileKey) ?? 'application/octet-stream');
    await this.objectStore.writeObject(fileKey, content, contentType);
    this.bytesByFileKey[fileKey] = content.length;
    return fileKey;
  }

  async copyFile(sourceKey: string): Promise<string> {
    return this.writeFile(await readPublishedFile(this.objectStore, sourceKey), extname(sourceKey));
  }
}
