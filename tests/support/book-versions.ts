import { hash } from 'node:crypto';

import type { Anchor } from '@/domain/anchors/anchor';
import { calculateTotalDurationSec, type Title } from '@/domain/catalog/catalog';
import { buildFileKey } from '@/domain/media/media';
import type { SyncMap } from '@/domain/media/timed-text';
import { type Book, readEpub } from '@/epub/read-epub';
import { moveAnchors } from '@/functions/src/anchors/move-anchors';
import { VersionRepository } from '@/functions/src/anchors/version-repository';
import type { ObjectStore } from '@/functions/src/storage/object-store';

import { buildTitle } from './catalog-builders';
import { buildEpub } from './epub-builder';

/** The paragraphs of each chapter, by chapter name. */
export type Manuscript = Record<string, string[]>;

interface VersionOptions {
  manuscript?: Manuscript;
  /** `fileName` defaults to `name`. */
  audioChapters?: { name: string; durationSec: number; fileName?: string }[];
  /** The narrated sentences with their start times. Each ends where the next starts. */
  startSecByText?: Record<string, number>;
  /** False for a version that release 1.0 replaced, which left its files and no history. */
  isRecorded?: boolean;
}

export type BookVersion = Title & { book: Book };

export function buildManuscriptEpub(manuscript: Manuscript) {
  const chapters = Object.entries(manuscript).map(([name, paragraphs]) => ({
    name,
    body: `<h1>${name}</h1>\n${paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join('\n')}`,
  }));
  return buildEpub({ chapters });
}

/** Locates `text`, which may be any part of a paragraph, as the Reader would. */
export function locateText({ paragraphs }: Book, text: string, occurrenceIndex = 0) {
  const paragraph = paragraphs.filter((candidate) => candidate.text.includes(text))[occurrenceIndex]!;
  const startOffset = paragraph.text.indexOf(text);
  return paragraph.createSpan({ startOffset, endOffset: startOffset + text.length });
}

export function createMemoryObjectStore() {
  const contentByKey = new Map<string, Uint8Array>();
  const objectStore: Partial<ObjectStore> = {
    readObject: async (key) => contentByKey.get(key) ?? null,
    writeObject: async (key, content) => void contentByKey.set(key, Buffer.from(content)),
    listKeys: async (prefix) => [...contentByKey.keys()].filter((key) => key.startsWith(prefix)),
  };
  return objectStore as ObjectStore;
}

/** One title's versions in memory, stored as publishing stores them. */
export function createTitleHistory() {
  const objectStore = createMemoryObjectStore();
  const repository = new VersionRepository(objectStore);
  const { id: itemId } = buildTitle();
  let currentVersion: Title;

  async function storeFile(format: 'ebook' | 'audio', content: Uint8Array | string, extension: string) {
    const fileKey = buildFileKey({ itemId, format, fileName: `${hash('sha256', content)}.${extension}` });
    await objectStore.writeObject(fileKey, content, '');
    return fileKey;
  }

  async function addVersion(options: VersionOptions): Promise<BookVersion> {
    const { manuscript = { Empty: [] }, audioChapters = [], startSecByText, isRecorded = true } = options;
    const book = await readEpub(buildManuscriptEpub(manuscript));
    const durationSec = calculateTotalDurationSec(audioChapters);
    const syncMap: SyncMap = Object.entries(startSecByText ?? {}).map(([text, startSec], index, entries) => ({
      text,
      startSec,
      endSec: entries[index + 1]?.[1] ?? durationSec,
      cfiRange: 'epubcfi(/6/2!/4)',
    }));
    currentVersion = buildTitle({
      contentVersion: hash('sha1', JSON.stringify(options)),
      epubKey: await storeFile('ebook', await book.createNormalizedEpub(), 'epub'),
      ebook: book.structure,
      syncMapKey: startSecByText ? await storeFile('audio', JSON.stringify(syncMap), 'json') : null,
      audioChapters: audioChapters.map(({ name, fileName = name, durationSec }, index) => ({
        index,
        name,
        durationSec,
        audioKey: fileName,
      })),
      durationSec,
    });
    if (isRecorded) await repository.saveVersion(currentVersion);
    return { ...currentVersion, book };
  }

  return {
    addVersion,
    moveAnchors: (anchors: Anchor[], target?: Title) =>
      moveAnchors(repository, currentVersion, anchors, target && { ...target, files: target }),
  };
}
