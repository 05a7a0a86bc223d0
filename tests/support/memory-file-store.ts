import type { FileEncoding, FilePath, FileStore, PartialFile, TransferOptions } from '@/services/files/file-store';

import type { FakeServer } from './fake-server';

/** A phone's files, and the media host that it downloads from. */
export class MemoryFileStore implements FileStore {
  readonly files = new Map<FilePath, { content: Buffer; modifiedAtMs: number }>();
  /** What the media host serves for a file key. Any other file is zeros, as many as its item declares. */
  readonly remoteFiles = new Map<string, string | Uint8Array>();
  /** The absolute directory that holds the document and cache directories. */
  rootDirectory = '/app';
  freeBytes = 64_000_000_000;
  fetchedBytes = 0;
  /** A transfer of one of these keys delivers the given fraction of the file and then never settles. */
  readonly stallFractionByKey = new Map<string, number>();
  /** The next transfer of one of these keys delivers the file up to the given fraction and then fails. */
  readonly failureFractionByKey = new Map<string, number>();
  ignoresRange = false;
  readonly requestedUrls: string[] = [];
  /** The `Range` header of each request to `handleRangeRequest`. */
  readonly requestedRanges: string[] = [];

  constructor(
    private readonly server: FakeServer,
    private readonly isOnline: () => boolean,
  ) {}

  downloadFile(url: string, path: FilePath, options: TransferOptions) {
    return this.transferFile(url, path, 0, options);
  }

  async resumeDownload(url: string, { path }: PartialFile, _segmentPath: FilePath, options: TransferOptions) {
    const offset = this.ignoresRange ? 0 : ((await this.getFileBytes(path)) ?? 0);
    return this.transferFile(url, path, offset, options);
  }

  /** Answers a `fetch` of a part of a file. */
  handleRangeRequest(url: string, range: string) {
    this.requestedRanges.push(range);
    const content = this.getRemoteContent(new URL(url).pathname.slice(1));
    if (this.ignoresRange) return new Response(content);
    const [firstByte, lastByte = 0] = range.replace('bytes=', '').split('-').map(Number);
    return new Response(content.subarray(firstByte, lastByte + 1), { status: 206 });
  }

  async getFileBytes(path: FilePath) {
    return this.files.get(path)?.content.length ?? null;
  }

  async getFreeBytes() {
    return this.freeBytes;
  }

  async getUri(path: FilePath) {
    return `file://${this.rootDirectory}/${path}`;
  }

  async listFiles(directory: FilePath) {
    return [...this.files]
      .filter(([path]) => path.startsWith(`${directory}/`))
      .map(([path, { content, modifiedAtMs }]) => ({ path, bytes: content.length, modifiedAtMs }));
  }

  async readBytes(path: FilePath, offset: number, length: number) {
    return new Uint8Array(this.getContent(path).subarray(offset, offset + length));
  }

  async readText(path: FilePath) {
    return this.getContent(path).toString();
  }

  readTextAtUri(uri: string) {
    return this.readText(uri.replace(`file://${this.rootDirectory}/`, '') as FilePath);
  }

  async writeFile(path: FilePath, content: string, encoding: FileEncoding) {
    this.setContent(path, Buffer.from(content, encoding));
  }

  async copyFile(sourcePath: FilePath, destinationPath: FilePath) {
    this.setContent(destinationPath, this.getContent(sourcePath));
  }

  async moveFile(sourcePath: FilePath, destinationPath: FilePath) {
    await this.copyFile(sourcePath, destinationPath);
    this.files.delete(sourcePath);
  }

  async deleteFile(path: FilePath) {
    this.files.delete(path);
  }

  async deleteDirectory(directory: FilePath) {
    for (const { path } of await this.listFiles(directory)) this.files.delete(path);
  }

  private async transferFile(url: string, path: FilePath, offset: number, { onProgress }: TransferOptions) {
    if (!this.isOnline()) throw new Error('Unable to download a file: the device is offline');

    this.requestedUrls.push(url);
    const key = new URL(url).pathname.slice(1);
    const content = this.getRemoteContent(key);
    const stallFraction = this.stallFractionByKey.get(key);
    const fraction = stallFraction ?? this.failureFractionByKey.get(key) ?? 1;
    const receivedContent = content.subarray(offset, content.length * fraction);
    this.setContent(path, offset > 0 ? Buffer.concat([this.getContent(path), receivedContent]) : receivedContent);
    this.fetchedBytes += receivedContent.length;
    onProgress?.({ receivedBytes: offset + receivedContent.length, totalBytes: content.length });
    if (stallFraction !== undefined) await new Promise(() => undefined);
    if (this.failureFractionByKey.delete(key)) throw new Error('Unable to download a file: the connection was lost');
  }

  private getRemoteContent(key: string) {
    const declaredBytes = this.server.items.find((item) => key in item.bytesByFileKey)?.bytesByFileKey[key];
    return Buffer.from(this.remoteFiles.get(key) ?? new Uint8Array(declaredBytes ?? 0));
  }

  private getContent(path: FilePath) {
    const file = this.files.get(path);
    if (!file) throw new Error(`no file exists at path "${path}"`);
    return file.content;
  }

  private setContent(path: FilePath, content: Buffer) {
    this.files.set(path, { content, modifiedAtMs: this.server.clock.getNowMs() });
  }
}
