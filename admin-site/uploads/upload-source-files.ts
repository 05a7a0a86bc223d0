import pMap from 'p-map';

import { createUploadUrlsEndpoint } from '@/domain/admin/admin-endpoints';
import { SOURCE_KEY_PREFIX } from '@/domain/admin/admin-inputs';
import { NetworkError } from '@/domain/api/api-error';
import type { Endpoint, EndpointInput, EndpointResponse } from '@/domain/api/endpoint';
import { calculateSum } from '@/domain/common/math';

/** `DraftForm` disables Save while a mutation with this key is pending, because its file is not in the form yet. */
export const UPLOAD_MUTATION_KEY = ['upload'];

const UPLOAD_CONCURRENCY = 4;
/** `crypto.subtle` has no streaming digest, so each file that is being hashed is held in memory. */
const HASH_CONCURRENCY = 2;
/** S3 answers some valid requests with status 500 or 503, and expects the client to repeat them. */
const RETRY_DELAYS_MS = [200, 600, 1800];
const FALLBACK_EXTENSION = 'bin';

export interface UploadOptions {
  sendRequest<E extends Endpoint>(endpoint: E, input: EndpointInput<E>): Promise<EndpointResponse<E>>;
  signal?: AbortSignal;
  /** `fraction` is the share of all bytes that the object store has, from 0 to 1. */
  onProgress?(fraction: number): void;
}

export class UploadError extends NetworkError {
  constructor(
    readonly fileName: string,
    status: number,
  ) {
    super(`upload of "${fileName}" ended with status ${status}`);
  }
}

interface PutRequest {
  url: string;
  file: File;
  signal?: AbortSignal;
  onSent(byteCount: number): void;
}

async function createSourceKey(file: File): Promise<string> {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', await file.arrayBuffer()));
  const hash = Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
  const extension = /\.(\w{1,10})$/.exec(file.name)?.[1]?.toLowerCase() ?? FALLBACK_EXTENSION;
  return `${SOURCE_KEY_PREFIX}${hash}.${extension}`;
}

/** It uses `XMLHttpRequest` because `fetch` reports no upload progress. */
function putFile({ url, file, signal, onSent }: PutRequest): Promise<void> {
  signal?.throwIfAborted();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const abortRequest = (): void => request.abort();
    signal?.addEventListener('abort', abortRequest);
    request.upload.onprogress = (event) => onSent(event.loaded);
    request.onloadend = () => {
      signal?.removeEventListener('abort', abortRequest);
      if (request.status >= 200 && request.status < 300) resolve();
      else reject(new UploadError(file.name, request.status));
    };
    request.open('PUT', url);
    request.send(file);
  });
}

async function putFileWithRetries(request: PutRequest): Promise<void> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await putFile(request);
    } catch {
      request.signal?.throwIfAborted();
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
  return putFile(request);
}

/** Sends each file to its signed URL. A file without one counts as sent, since the object store already has it. */
export async function putFiles(
  uploads: readonly { file: File; url: string | undefined }[],
  { signal, onProgress }: Omit<UploadOptions, 'sendRequest'>,
): Promise<void> {
  const totalBytes = calculateSum(uploads.map(({ file }) => file.size));
  const sentByteCounts = uploads.map(() => 0);

  await pMap(
    uploads,
    async ({ file, url }, index) => {
      function onSent(byteCount: number): void {
        sentByteCounts[index] = byteCount;
        onProgress?.(calculateSum(sentByteCounts) / Math.max(1, totalBytes));
      }

      if (url) await putFileWithRetries({ url, file, signal, onSent });
      onSent(file.size);
    },
    { concurrency: UPLOAD_CONCURRENCY, signal },
  );
}

/** Sends the files that the object store lacks by signed URL. Resolves to each file's source key, in order. */
export async function uploadSourceFiles(files: readonly File[], options: UploadOptions): Promise<string[]> {
  const fileKeys = await pMap(files, createSourceKey, { concurrency: HASH_CONCURRENCY, signal: options.signal });
  const { urlByFileKey } = await options.sendRequest(createUploadUrlsEndpoint, { body: { fileKeys } });
  await putFiles(
    files.map((file, index) => ({ file, url: urlByFileKey[fileKeys[index] ?? ''] })),
    options,
  );
  return fileKeys;
}
