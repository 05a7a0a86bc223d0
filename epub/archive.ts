import { type Entry, type FileEntry, Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js';

import { calculateSum } from '@/domain/common/math';

import { EpubError } from './epub-error';

export const MAX_EPUB_BYTES = 100_000_000;
const MAX_UNPACKED_BYTES = 500_000_000;
const MAX_ENTRY_COUNT = 10_000;

export const CONTAINER_PATH = 'META-INF/container.xml';

/** macOS and Windows ignore case and Unicode form, so a book made there can differ from its manifest in both. */
export function getPathKey(path: string): string {
  return path.normalize('NFC').toLowerCase().replaceAll('\\', '/');
}

async function listEntries(content: Uint8Array): Promise<Entry[]> {
  const reader = new ZipReader(new Uint8ArrayReader(content), { filenameEncoding: 'utf-8', useWebWorkers: false });
  const entries: Entry[] = [];
  try {
    for await (const entry of reader.getEntriesGenerator()) {
      entries.push(entry);
      if (entries.length > MAX_ENTRY_COUNT) break;
    }
  } catch (cause) {
    throw new EpubError('archive is damaged or is not a ZIP file', { cause });
  }
  return entries;
}

function assertWithinLimits(entries: readonly Entry[]): void {
  if (entries.length > MAX_ENTRY_COUNT) throw new EpubError(`archive exceeds the limit of ${MAX_ENTRY_COUNT} entries`);

  // zip.js stops inflating an entry at its declared size, so the declared sizes bound the real ones.
  const unpackedBytes = calculateSum(entries.map((entry) => entry.uncompressedSize));
  if (unpackedBytes > MAX_UNPACKED_BYTES) {
    throw new EpubError(`archive unpacks to ${unpackedBytes} bytes; the limit is ${MAX_UNPACKED_BYTES / 1e6} MB`);
  }
}

/** The files of an EPUB. Each is inflated and checked against its CRC when it is read. */
export class EpubArchive {
  private constructor(private readonly entryByPathKey: ReadonlyMap<string, FileEntry>) {}

  static async openArchive(content: Uint8Array): Promise<EpubArchive> {
    const entries = await listEntries(content);
    assertWithinLimits(entries);

    const files = entries.filter((entry) => !entry.directory);
    const pathKeys = files.map((file) => getPathKey(file.filename)).sort((left, right) => left.length - right.length);
    const containerKey = pathKeys.find((pathKey) => pathKey.endsWith(getPathKey(CONTAINER_PATH)));
    if (!containerKey) throw new EpubError(`archive has no "${CONTAINER_PATH}", so it is not an EPUB`);

    // Zipping a book's directory, and not its contents, puts the directory name in front of every path.
    const rootPrefix = containerKey.slice(0, -CONTAINER_PATH.length);
    return new EpubArchive(new Map(files.map((file) => [getPathKey(file.filename).replace(rootPrefix, ''), file])));
  }

  hasFile(path: string): boolean {
    return this.entryByPathKey.has(getPathKey(path));
  }

  async readFile(path: string, maxBytes = MAX_UNPACKED_BYTES): Promise<Uint8Array> {
    const entry = this.entryByPathKey.get(getPathKey(path));
    if (!entry) throw new EpubError(`"${path}" is missing from the archive`);
    if (entry.encrypted) throw new EpubError(`"${path}" is protected by a password`);
    if (entry.uncompressedSize > maxBytes) {
      throw new EpubError(`"${path}" is ${entry.uncompressedSize} bytes; the limit is ${maxBytes / 1e6} MB`);
    }
    try {
      return await entry.getData(new Uint8ArrayWriter(), { checkCrc32: true });
    } catch (cause) {
      throw new EpubError(`archive is damaged at "${path}"`, { cause });
    }
  }
}
