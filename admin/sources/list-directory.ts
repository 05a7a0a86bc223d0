import { statSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** Hidden files, AppleDouble files, Office lock files, and what macOS, Windows and Synology leave behind. */
const SYSTEM_FILE_PATTERN = /^(\.|~\$)|^(__MACOSX|Thumbs\.db|desktop\.ini|\$RECYCLE\.BIN|@eaDir)$/i;

const naturalOrder = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

interface DirectoryListing {
  filePaths: string[];
  directoryPaths: string[];
}

/** Lists a directory without system files, in natural order: "Track 2" comes before "Track 10". */
export async function listDirectory(directory: string): Promise<DirectoryListing> {
  const listing: DirectoryListing = { filePaths: [], directoryPaths: [] };
  for (const name of (await readdir(directory)).sort(naturalOrder.compare)) {
    if (SYSTEM_FILE_PATTERN.test(name)) continue;
    const entryPath = path.join(directory, name);
    const isDirectory = statSync(entryPath, { throwIfNoEntry: false })?.isDirectory();
    (isDirectory ? listing.directoryPaths : listing.filePaths).push(entryPath);
  }
  return listing;
}

export async function listFilesRecursively(directory: string): Promise<string[]> {
  const { filePaths, directoryPaths } = await listDirectory(directory);
  return [filePaths, ...(await Promise.all(directoryPaths.map(listFilesRecursively)))].flat();
}
