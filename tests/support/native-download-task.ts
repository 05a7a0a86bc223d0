import type { File } from 'expo-file-system';
import { Platform } from 'react-native';

type Headers = Record<string, string> | undefined;
type ProgressListener = (progress: { bytesWritten: number; totalBytes: number }) => void;

/** A media host that serves one file. */
export class FakeMediaHost {
  ignoresRange = false;
  validUrl = 'https://media.test/chapter.m4a?signature=1';
  /** The connection is lost once this many bytes have been sent in all. */
  maxSentBytes = Infinity;
  sentBytes = 0;
  readonly requestedRanges: (string | undefined)[] = [];

  constructor(public content: Uint8Array) {}

  handleRequest(url: string, range: string | undefined) {
    if (url !== this.validUrl) throw new Error('Unable to download a file: HTTP 403');
    this.requestedRanges.push(range);
    const match = this.ignoresRange ? null : /^bytes=(\d+)-(\d*)$/.exec(range ?? '');
    const body = match
      ? this.content.subarray(Number(match[1]), match[2] ? Number(match[2]) + 1 : undefined)
      : this.content;
    const receivedBody = body.slice(0, this.maxSentBytes - this.sentBytes);
    this.sentBytes += receivedBody.length;
    return { isPartial: match !== null, contentLength: body.length, receivedBody };
  }
}

/** Makes expo-file-system's native download task behave as its Kotlin or Swift source does, against `host`. */
export function mockNativeDownloadTask(host: FakeMediaHost) {
  const { prototype } = jest.requireActual(
    '../../node_modules/expo-file-system/mocks/FileSystem',
  ).FileSystemDownloadTask;
  let progressListener: ProgressListener | undefined;

  /** `FileSystemDownloadTask.kt` writes each chunk to the destination, after truncating it unless the status is 206. */
  async function downloadOnAndroid(url: string, file: File, range: string | undefined, offset: number) {
    const { isPartial, contentLength, receivedBody } = host.handleRequest(url, range);
    const keptBytes = isPartial && file.exists ? (await file.bytes()).subarray(0, offset) : new Uint8Array(0);
    await file.write(new Uint8Array(Buffer.concat([keptBytes, receivedBody])));
    progressListener?.({ bytesWritten: file.size, totalBytes: keptBytes.length + contentLength });
    if (receivedBody.length < contentLength) throw new Error('Unable to download a file: unexpected end of stream');
    return file.uri;
  }

  /** `FileSystemDownloadTask.swift` replaces the destination with the body of any 2xx response, once it is complete. */
  async function downloadOnIos(url: string, file: File, range: string | undefined) {
    const { contentLength, receivedBody } = host.handleRequest(url, range);
    progressListener?.({ bytesWritten: receivedBody.length, totalBytes: contentLength });
    if (receivedBody.length < contentLength) throw new Error('Unable to download a file: the connection was lost');
    await file.write(receivedBody);
    return file.uri;
  }

  prototype.addListener = (_eventName: string, listener: ProgressListener) => {
    progressListener = listener;
    return { remove: () => (progressListener = undefined) };
  };
  prototype.start = (url: string, file: File, { headers }: { headers: Headers }) =>
    Platform.OS === 'ios' ? downloadOnIos(url, file, headers?.Range) : downloadOnAndroid(url, file, headers?.Range, 0);
  prototype.resume = async (url: string, file: File, resumeData: string) => {
    // On iOS, `resumeData` is opaque and only a paused task produces it.
    if (Platform.OS === 'ios') throw new Error('Invalid resume data');
    return downloadOnAndroid(url, file, `bytes=${resumeData}-`, Number(resumeData));
  };
}
