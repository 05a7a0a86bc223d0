import { LRUCache } from 'lru-cache';

import { type VersionFiles, versionFilesSchema } from '@/domain/anchors/anchor';
import { ApiError } from '@/domain/api/api-error';
import { type Title, titleSchema } from '@/domain/catalog/catalog';
import { buildFileKey } from '@/domain/media/media';
import { type SyncMap, syncMapSchema, transcriptSchema } from '@/domain/media/timed-text';
import { type Book, readEpub } from '@/epub/read-epub';

import { createNarration, type Narration } from './audio-diff';
import { EbookText, extractEbookText, type StoredEbookText } from './ebook-text';
import type { ObjectStore } from '../storage/object-store';

/** Increment it when `StoredEbookText` changes. Each text is then extracted again when it is first needed. */
const TEXT_FORMAT_VERSION = 1;
const MAX_CACHED_FILE_COUNT = 6;

const storedVersionSchema = versionFilesSchema.extend({ transcriptKey: titleSchema.shape.transcriptKey });

/** Keys are outside `content/`, so the media route never signs them. */
function getVersionPrefix(titleId: string): string {
  return `versions/${titleId}/`;
}

function getTextKey(epubKey: string): string {
  return `texts/${epubKey}-v${TEXT_FORMAT_VERSION}.json`;
}

/** The history of each title: which files each replaced content version had, and the text of those files. */
export class VersionRepository {
  private readonly textByEpubKey = new LRUCache<string, EbookText>({
    max: MAX_CACHED_FILE_COUNT,
    // An entry that is evicted while it loads still resolves for its callers.
    ignoreFetchAbort: true,
    fetchMethod: async (epubKey) => new EbookText(await this.readEbookText(epubKey)),
  });

  constructor(private readonly objectStore: ObjectStore) {}

  async saveVersion(title: Title): Promise<void> {
    await this.writeJson(getVersionPrefix(title.id) + title.contentVersion, storedVersionSchema.parse(title));
  }

  async saveEbookText(epubKey: string, book: Book): Promise<StoredEbookText> {
    const text = extractEbookText(book);
    await this.writeJson(getTextKey(epubKey), text);
    return text;
  }

  /** Includes the current version. Versions that release 1.0 replaced are absent, though their files remain. */
  async loadVersions(title: Title): Promise<Map<string, VersionFiles>> {
    const prefix = getVersionPrefix(title.id);
    const keys = await this.objectStore.listKeys(prefix);
    const entries = await Promise.all(
      keys.map(async (key) => [key.slice(prefix.length), storedVersionSchema.parse(await this.readJson(key))] as const),
    );
    return new Map([...entries, [title.contentVersion, title]]);
  }

  /** Lists the EPUBs of all versions, also of those that the history lacks. */
  async listEpubKeys(itemId: string): Promise<string[]> {
    const fileKeys = await this.objectStore.listKeys(buildFileKey({ itemId, format: 'ebook', fileName: '' }));
    return fileKeys.filter((fileKey) => fileKey.endsWith('.epub'));
  }

  /** As `listEpubKeys`, for sync maps. */
  async listSyncMapKeys(itemId: string): Promise<string[]> {
    const fileKeys = await this.objectStore.listKeys(buildFileKey({ itemId, format: 'audio', fileName: '' }));
    return fileKeys.filter((fileKey) => fileKey.endsWith('.json'));
  }

  loadEbookText(epubKey: string): Promise<EbookText> {
    return this.textByEpubKey.forceFetch(epubKey);
  }

  /** A JSON file that publishing refused as a sync map gives no sentences. */
  async loadNarration({ audioChapters, syncMapKey, transcriptKey }: Omit<VersionFiles, 'epubKey'>): Promise<Narration> {
    const fileKey = syncMapKey ?? transcriptKey;
    const sentences = fileKey ? transcriptSchema.safeParse(await this.readJson(fileKey)).data : undefined;
    return createNarration(audioChapters, sentences ?? []);
  }

  async loadSyncMap({ syncMapKey }: VersionFiles): Promise<SyncMap> {
    return syncMapKey ? syncMapSchema.parse(await this.readJson(syncMapKey)) : [];
  }

  private async readEbookText(epubKey: string): Promise<StoredEbookText> {
    const storedText = await this.readJson(getTextKey(epubKey));
    if (storedText) return storedText as StoredEbookText;

    const epub = await this.objectStore.readObject(epubKey);
    if (!epub) throw new ApiError(404, 'not_found', `epubKey "${epubKey}" is not stored`);
    return this.saveEbookText(epubKey, await readEpub(epub));
  }

  private async readJson(key: string): Promise<unknown> {
    const content = await this.objectStore.readObject(key);
    return content && JSON.parse(new TextDecoder().decode(content));
  }

  private writeJson(key: string, value: unknown): Promise<void> {
    return this.objectStore.writeObject(key, JSON.stringify(value), 'application/json');
  }
}
