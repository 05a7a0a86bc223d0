import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileEntry, FilePath, FileStore } from './file-store';
import { downloadToFile, resumeToFile } from './native-download';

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
  readBytes,
  downloadFile: async (url, path, options) => downloadToFile(url, prepareDestination(path), options),
  getFreeBytes: async () => Paths.availableDiskSpace,
  getUri: async (path) => getFile(path).uri,
  listFiles: async (directory) => listEntries(directory),
  readText: async (path) => getFile(path).text(),
  writeFile: async (path, content, encoding) => prepareDestination(path).write(content, { encoding }),
  copyFile: async (source, destination) => getFile(source).copy(prepareDestination(destination), { overwrite: true }),
  moveFile: async (source, destination) => getFile(source).move(prepareDestination(destination), { overwrite: true }),

  async resumeDownload(url, { path, totalBytes }, segmentPath, options) {
    const partialFile = { file: prepareDestination(path), segmentFile: prepareDestination(segmentPath), totalBytes };
    await resumeToFile(url, partialFile, options);
  },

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
