import type { FileEntry, FilePath, FileStore, PartialFile, TransferOptions } from '@/services/files/file-store';

const CACHE_NAME = 'cairnway-files';

function buildCacheKey(path: FilePath): string {
  return `/files?${new URLSearchParams({ path })}`;
}

function findResponse(path: FilePath): Promise<Response | undefined> {
  return caches.match(buildCacheKey(path), { cacheName: CACHE_NAME });
}

async function findEntry(path: FilePath): Promise<FileEntry | null> {
  const headers = (await findResponse(path))?.headers;
  if (!headers) return null;
  return { path, bytes: Number(headers.get('Content-Length')), modifiedAtMs: Number(headers.get('Modified-At-Ms')) };
}

async function readBlob(path: FilePath): Promise<Blob> {
  const response = await findResponse(path);
  if (!response) throw new Error(`no file exists at path "${path}"`);
  return response.blob();
}

async function writeBlob(path: FilePath, blob: Blob): Promise<void> {
  const headers = { 'Content-Length': String(blob.size), 'Modified-At-Ms': String(Date.now()) };
  await (await caches.open(CACHE_NAME)).put(buildCacheKey(path), new Response(blob, { headers }));
}

async function downloadFile(url: string, path: FilePath, { signal, onProgress }: TransferOptions): Promise<void> {
  const response = await fetch(url, { signal, cache: 'no-store' });
  if (!response.ok || !response.body) throw new Error(`download to path "${path}" returned status ${response.status}`);

  const totalBytes = Number(response.headers.get('Content-Length')) || null;
  let receivedBytes = 0;
  const progressReporter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      receivedBytes += chunk.length;
      onProgress?.({ receivedBytes, totalBytes });
      controller.enqueue(chunk);
    },
  });
  await writeBlob(path, await new Response(response.body.pipeThrough(progressReporter), response).blob());
}

/** Stores the file after each chunk, because the Cache API cannot append and a reload ends the transfer. */
async function resumeDownload(url: string, { path, totalBytes }: PartialFile, options: TransferOptions): Promise<void> {
  const { signal, onProgress } = options;
  const storedBytes = (await (await findResponse(path))?.arrayBuffer()) ?? new ArrayBuffer(0);
  const headers = { Range: `bytes=${storedBytes.byteLength}-` };
  const response = await fetch(url, { signal, headers, cache: 'no-store' });
  if (!response.ok || !response.body) throw new Error(`download to path "${path}" returned status ${response.status}`);

  let blob = new Blob(response.status === 206 ? [storedBytes] : []);
  const writer = new WritableStream<Uint8Array<ArrayBuffer>>({
    async write(chunk) {
      blob = new Blob([blob, chunk]);
      await writeBlob(path, blob);
      onProgress?.({ receivedBytes: blob.size, totalBytes });
    },
  });
  await response.body.pipeTo(writer, { signal });
}

async function listFiles(directory: FilePath): Promise<FileEntry[]> {
  const requests = await (await caches.open(CACHE_NAME)).keys();
  const paths = requests.map(({ url }) => new URL(url).searchParams.get('path') as FilePath);
  const entries = await Promise.all(paths.filter((path) => path.startsWith(`${directory}/`)).map(findEntry));
  return entries.filter((entry) => entry !== null);
}

async function copyFile(sourcePath: FilePath, destinationPath: FilePath): Promise<void> {
  await writeBlob(destinationPath, await readBlob(sourcePath));
}

async function deleteFile(path: FilePath): Promise<void> {
  await (await caches.open(CACHE_NAME)).delete(buildCacheKey(path));
}

/** Keeps files in the Cache API, because expo-file-system has no web implementation. */
export const browserFileStore: FileStore = {
  downloadFile,
  resumeDownload: (url, partialFile, _segmentPath, options) => resumeDownload(url, partialFile, options),
  listFiles,
  copyFile,
  deleteFile,
  getFileBytes: async (path) => (await findEntry(path))?.bytes ?? null,
  getUri: async (path) => URL.createObjectURL(await readBlob(path)),
  readText: async (path) => (await readBlob(path)).text(),

  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  async readBytes(path, offset, length) {
    return new Uint8Array(await (await readBlob(path)).slice(offset, offset + length).arrayBuffer());
  },

  async writeFile(path, content, encoding) {
    const part = encoding === 'utf8' ? content : Uint8Array.from(atob(content), (character) => character.charCodeAt(0));
    await writeBlob(path, new Blob([part]));
  },

  async moveFile(sourcePath, destinationPath) {
    await copyFile(sourcePath, destinationPath);
    await deleteFile(sourcePath);
  },

  async deleteDirectory(directory) {
    await Promise.all((await listFiles(directory)).map(({ path }) => deleteFile(path)));
  },
};
