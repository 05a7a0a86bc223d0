import { type DownloadTask, File } from 'expo-file-system';

import { nativeFileStore as fileStore } from '@/services/files/native-file-store';

// jest-expo runs the library's own JavaScript on the in-memory native module that the library ships for tests.
const PATH = 'documents/test/books/book.epub';

beforeEach(async () => {
  await fileStore.deleteDirectory('documents/test');
  await fileStore.deleteDirectory('cache/test');
  await fileStore.writeFile(PATH, 'abcdef', 'utf8');
});

test.each([
  ['documents/a.pdf', 'file:///mock/document/a.pdf'],
  ['cache/100% of #1.pdf', 'file:///mock/cache/100%25%20of%20%231.pdf'],
] as const)('resolves path "%s" to %s', async (path, uri) => {
  expect(await fileStore.getUri(path)).toBe(uri);
});

test('reads a byte range, cut at the end of the file', async () => {
  expect([...(await fileStore.readBytes(PATH, 4, 10))]).toEqual([101, 102]);
});

test('decodes base64 content', async () => {
  await fileStore.writeFile(PATH, 'UE5H', 'base64');

  expect(await fileStore.readText(PATH)).toBe('PNG');
});

test('reports no size for a missing file', async () => {
  expect(await fileStore.getFileBytes('documents/test/missing')).toBeNull();
});

test('lists the files of subdirectories by relative path', async () => {
  expect(await fileStore.listFiles('documents/test')).toMatchObject([{ path: PATH, bytes: 6 }]);
});

test('lists nothing for a missing directory', async () => {
  expect(await fileStore.listFiles('cache/test')).toEqual([]);
});

test('copies into a directory that does not exist yet', async () => {
  await fileStore.copyFile(PATH, 'cache/test/shared/Book.epub');

  expect(await fileStore.readText('cache/test/shared/Book.epub')).toBe('abcdef');
});

test('moves over an existing file', async () => {
  await fileStore.writeFile('cache/test/partial', 'new', 'utf8');

  await fileStore.moveFile('cache/test/partial', PATH);

  expect(await fileStore.readText(PATH)).toBe('new');
});

test('deleting a missing file succeeds', async () => {
  await expect(fileStore.deleteFile('documents/test/missing')).resolves.toBeUndefined();
});

test('reports a transfer of unknown length with a null total', async () => {
  const onProgress = jest.fn();
  jest.spyOn(File, 'createDownloadTask').mockImplementation((_url, _file, options) => {
    options?.onProgress?.({ bytesWritten: 40, totalBytes: -1 });
    return { downloadAsync: async () => null } as DownloadTask;
  });

  await fileStore.downloadFile('https://media.test/book.epub', 'cache/test/partial', { onProgress });

  expect(onProgress).toHaveBeenCalledWith({ receivedBytes: 40, totalBytes: null });
});
