import { statSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** Hidden files, AppleDouble files, Office lock files, and the metadata of macOS, Windows and Synology. */
const SYSTEM_FILE_PATTERN = /^(\.|~\$)|^(__MACOSX|Thumbs\.db|desktop\.ini|\$RECYCLE\.BIN|@eaDir)$/i;

const naturalOrder = new Intl.Collator('en', { numeric: true, sensitivity: 'base', ignorePunctuation: true });

interface DirectoryListing {
  filePaths: string[];
  directoryPaths: string[];
}

/** Ignores extensions, so that "Chapter 1.mp3" comes before "Chapter 1 continued.mp3". */
function compareFileNames(leftPath: string, rightPath: string): number {
  return naturalOrder.compare(path.parse(leftPath).name, path.parse(rightPath).name);
}

/** Lists a directory without system files, in natural order: "Track 2" comes before "Track 10". */
export async function listDirectory(directory: string): Promise<DirectoryListing> {
  const listing: DirectoryListing = { filePaths: [], directoryPaths: [] };
  for (const name of (await readdir(directory)).sort()) {
    if (SYSTEM_FILE_PATTERN.test(name)) continue;
    const entryPath = path.join(directory, name);
    const isDirectory = statSync(entryPath, { throwIfNoEntry: false })?.isDirectory();
    (isDirectory ? listing.directoryPaths : listing.filePaths).push(entryPath);
  }
  listing.filePaths.sort(compareFileNames);
  listing.directoryPaths.sort(naturalOrder.compare);
  return listing;
}

export async function listFilesRecursively(directory: string): Promise<string[]> {
  const { filePaths, directoryPaths } = await listDirectory(directory);
  return [filePaths, ...(await Promise.all(directoryPaths.map(listFilesRecursively)))].flat();
}
