import type { FilePath, FileStore } from '../files/file-store';

/** Deletes the oldest files of `directory` until the rest fit in `maxBytes`. */
export async function trimCache(fileStore: FileStore, directory: FilePath, maxBytes: number): Promise<void> {
  const files = await fileStore.listFiles(directory);
  files.sort((left, right) => right.modifiedAtMs - left.modifiedAtMs);

  let totalBytes = 0;
  for (const file of files) {
    totalBytes += file.bytes;
    if (totalBytes > maxBytes) await fileStore.deleteFile(file.path);
  }
}
