import { setTimeout } from 'node:timers/promises';

import pMap from 'p-map';

import { createUploadUrlsEndpoint } from '@/domain/admin/admin-endpoints';
import { NetworkError } from '@/domain/api/api-error';
import type { Endpoint, EndpointInput, EndpointResponse } from '@/domain/api/endpoint';
import { type FetchFunction, sendEndpointRequest } from '@/domain/api/endpoint-request';

import type { PublishProgress } from './progress';

const UPLOAD_CONCURRENCY = 4;
/** S3 answers some valid requests with status 500 or 503, and expects the client to repeat them. */
const UPLOAD_RETRY_DELAYS_MS = [200, 600, 1800];

export interface AdminConnection {
  baseUrl: string;
  fetch: FetchFunction;
  /** Called for each request, because a run can outlast a token. */
  getIdToken(): Promise<string>;
}

export class AdminClient {
  constructor(private readonly connection: AdminConnection) {}

  async sendRequest<E extends Endpoint>(endpoint: E, input: EndpointInput<E>): Promise<EndpointResponse<E>> {
    const { baseUrl, fetch, getIdToken } = this.connection;
    return sendEndpointRequest(endpoint, input, { baseUrl, fetch, idToken: await getIdToken() });
  }

  /** Uploads the files that the object store does not have yet. */
  async uploadFiles(
    blobByFileKey: ReadonlyMap<string, Blob>,
    reportProgress: (progress: PublishProgress) => void,
    signal?: AbortSignal,
  ): Promise<void> {
    const fileKeys = [...blobByFileKey.keys()];
    const { urlByFileKey } = await this.sendRequest(createUploadUrlsEndpoint, { body: { fileKeys } });
    const uploads = Object.entries(urlByFileKey);
    await pMap(
      uploads,
      ([fileKey, url], index) => {
        const message = `uploading file ${index + 1} of ${uploads.length}`;
        reportProgress({ step: 'uploading', message, fraction: index / uploads.length });
        return this.putBlobWithRetries(url, blobByFileKey.get(fileKey), signal);
      },
      { concurrency: UPLOAD_CONCURRENCY },
    );
  }

  private async putBlobWithRetries(url: string, body: Blob | undefined, signal?: AbortSignal): Promise<void> {
    for (const delayMs of UPLOAD_RETRY_DELAYS_MS) {
      try {
        return await this.putBlob(url, body, signal);
      } catch {
        await setTimeout(delayMs, undefined, { signal });
      }
    }
    return this.putBlob(url, body, signal);
  }

  private async putBlob(url: string, body: Blob | undefined, signal?: AbortSignal): Promise<void> {
    const { origin } = new URL(url);
    const response = await this.connection.fetch(url, { method: 'PUT', body, signal }).catch((cause: unknown) => {
      throw new NetworkError(`upload to ${origin} received no response`, { cause });
    });
    if (!response.ok) throw new Error(`upload to ${origin} failed with status ${response.status}`);
  }
}
