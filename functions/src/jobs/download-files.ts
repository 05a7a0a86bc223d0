import { createWriteStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import pMap from 'p-map';

import type { FetchFunction } from '@/domain/api/endpoint-request';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { calculateTotalBytes, type JobInput } from '@/domain/jobs/job-input';

import { locateJobFiles } from './job-files';
import { JOB_TIMEOUT_SEC } from './job-runner';
import type { ObjectStore } from '../storage/object-store';

const DOWNLOAD_CONCURRENCY = 8;

interface DownloadOptions {
  objectStore: ObjectStore;
  fetch: FetchFunction;
  directory: string;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Streams each file to its relative path under `directory`. */
export async function downloadJobFiles(jobId: string, input: JobInput, options: DownloadOptions): Promise<void> {
  const { objectStore, fetch, directory, signal, onProgress } = options;
  const totalBytes = calculateTotalBytes(input.files);
  let receivedBytes = 0;

  /** An upload URL stays valid after the sizes were checked, so they are enforced again. */
  async function* countBytes(chunks: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
    for await (const chunk of chunks) {
      receivedBytes += chunk.length;
      if (receivedBytes > totalBytes) throw new Error(`files of jobId "${jobId}" exceed ${totalBytes} bytes`);
      onProgress(receivedBytes / totalBytes);
      yield chunk;
    }
  }

  await pMap(
    locateJobFiles(jobId, input),
    async ({ key, path: relativePath }) => {
      const response = await fetch(await objectStore.createDownloadUrl(key, JOB_TIMEOUT_SEC), { signal });
      if (!response.ok || !response.body) {
        throw new Error(`download of key "${key}" failed with status ${response.status}`);
      }
      const filePath = path.join(directory, relativePath);
      await mkdir(path.dirname(filePath), { recursive: true });
      await pipeline(response.body, countBytes, createWriteStream(filePath), { signal });
    },
    { concurrency: DOWNLOAD_CONCURRENCY },
  );
}

/** Makes the files of `directory` one version of `title`, whatever name and author they state. */
export function writeTitleYaml(directory: string, { id, name, authors }: TitleOrCourse): Promise<void> {
  const fields = { id, name, authors: authors.map((author) => author.name) };
  // JSON is a subset of YAML.
  return writeFile(path.join(directory, 'title.yaml'), JSON.stringify(fields));
}
