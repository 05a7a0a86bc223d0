import type { FilePath, FileStore } from './file-store';

interface MemberDirectories {
  downloads: FilePath;
  /** Streamed files, which the system may delete at any time. */
  contentCache: FilePath;
  /** Transfers that cannot be resumed, and segments of those that can. Nothing here is ever opened. */
  partialFiles: FilePath;
  /** Copies under readable names, for the share sheet. */
  sharedFiles: FilePath;
}

export function getMemberDirectories(uid: string | null): MemberDirectories {
  const owner = uid === null ? 'guest' : `members/${uid}`;
  return {
    downloads: `documents/${owner}/downloads`,
    contentCache: `cache/${owner}/content`,
    partialFiles: `cache/${owner}/partial`,
    sharedFiles: `cache/${owner}/shared`,
  };
}

export async function deleteMemberFiles(fileStore: FileStore, uid: string): Promise<void> {
  await Promise.all(Object.values(getMemberDirectories(uid)).map((directory) => fileStore.deleteDirectory(directory)));
}

export async function deleteTemporaryFiles(fileStore: FileStore, uid: string | null): Promise<void> {
  const { partialFiles, sharedFiles } = getMemberDirectories(uid);
  await Promise.all([fileStore.deleteDirectory(partialFiles), fileStore.deleteDirectory(sharedFiles)]);
}
