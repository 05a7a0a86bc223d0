import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileEntry, FilePath, FileStore, TransferOptions } from './file-store';

function resolvePath(path: FilePath): [Directory, ...string[]] {
  const [rootName, ...segments] = path.split('/');
  return [rootName === 'documents' ? Paths.document : Paths.cache, ...segments];
}

function getFile(path: FilePath): File {
  return new File(...resolvePath(path));
}

function prepareDestination(path: FilePath): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function listEntries(directoryPath: FilePath): FileEntry[] {
  const directory = new Directory(...resolvePath(directoryPath));
  if (!directory.exists) return [];

  return directory.list().flatMap((entry) => {
    const path: FilePath = `${directoryPath}/${entry.name}`;
    return entry instanceof File
      ? [{ path, bytes: entry.size, modifiedAtMs: entry.lastModified ?? 0 }]
      : listEntries(path);
  });
}

async function downloadFile(url: string, path: FilePath, options: TransferOptions): Promise<void> {
  const task = File.createDownloadTask(url, prepareDestination(path), {
    signal: options.signal,
    sessionType: options.continuesInBackground ? 'background' : 'foreground',
    onProgress: ({ bytesWritten, totalBytes }) =>
      options.onProgress?.({ receivedBytes: bytesWritten, totalBytes: totalBytes < 0 ? null : totalBytes }),
  });
  await task.downloadAsync();
}

async function readBytes(path: FilePath, offset: number, length: number): Promise<Uint8Array> {
  const handle = getFile(path).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const nativeFileStore: FileStore = {
  downloadFile,
  readBytes,
  getFreeBytes: async () => Paths.availableDiskSpace,
  getUri: async (path) => getFile(path).uri,
  listFiles: async (directory) => listEntries(directory),
  readText: async (path) => getFile(path).text(),
  writeFile: async (path, content, encoding) => prepareDestination(path).write(content, { encoding }),
  copyFile: async (source, destination) => getFile(source).copy(prepareDestination(destination), { overwrite: true }),
  moveFile: async (source, destination) => getFile(source).move(prepareDestination(destination), { overwrite: true }),

  async getFileBytes(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  async deleteDirectory(path) {
    const directory = new Directory(...resolvePath(path));
    if (directory.exists) directory.delete();
  },
};
