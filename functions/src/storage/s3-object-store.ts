import { DOMParser } from '@xmldom/xmldom';
import { AwsClient } from 'aws4fetch';
import { z } from 'zod';

import type { ObjectStore } from './object-store';

const baseUrlSchema = z.url().transform((url) => url.replace(/\/$/, ''));

export const s3SettingsSchema = z.object({
  /** The bucket's address, in path or virtual-hosted style. */
  S3_BUCKET_URL: baseUrlSchema,
  S3_REGION: z.string().min(1),
  S3_ACCESS_KEY_ID: z.string().min(1),
  S3_SECRET_ACCESS_KEY: z.string().min(1),
  /** An address that serves the bucket's `public/` keys without a signature. */
  PUBLIC_MEDIA_URL: baseUrlSchema,
});

interface KeyPage {
  keys: string[];
  continuationToken: string | undefined;
}

function parseKeyPage(xml: string): KeyPage {
  const document = new DOMParser().parseFromString(xml, 'text/xml');
  const readValues = (tagName: string): string[] =>
    Array.from(document.getElementsByTagName(tagName), (element) => element.textContent ?? '');
  return { keys: readValues('Key'), continuationToken: readValues('NextContinuationToken')[0] };
}

function encodeKey(key: string): string {
  return key.split('/').map(encodeURIComponent).join('/');
}

function assertSuccess(response: Response): Response {
  if (response.ok) return response;
  const { url, status } = response;
  // `status` is also a property, because `logError` omits the message.
  throw Object.assign(new Error(`S3 request to "${url}" failed with status ${status}`), { status });
}

/** Cloudflare R2 omits `Content-Length` from a HEAD that accepts gzip, and rewrites `Accept-Encoding`, so it is not signed. */
class S3Client extends AwsClient {
  override async sign(...parameters: Parameters<AwsClient['sign']>): Promise<Request> {
    const request = await super.sign(...parameters);
    if (request.method === 'HEAD') request.headers.set('Accept-Encoding', 'identity');
    return request;
  }
}

export function createS3ObjectStore(settings: z.output<typeof s3SettingsSchema>): ObjectStore {
  const client = new S3Client({
    service: 's3',
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    retries: 3,
  });

  const getObjectUrl = (key: string): string => `${settings.S3_BUCKET_URL}/${encodeKey(key)}`;

  async function signUrl(method: string, key: string, lifetimeSec: number): Promise<string> {
    const url = `${getObjectUrl(key)}?X-Amz-Expires=${lifetimeSec}`;
    return (await client.sign(url, { method, aws: { signQuery: true } })).url;
  }

  return {
    createDownloadUrl: (key, lifetimeSec) => signUrl('GET', key, lifetimeSec),
    createUploadUrl: (key, lifetimeSec) => signUrl('PUT', key, lifetimeSec),
    getPublicUrl: (key) => `${settings.PUBLIC_MEDIA_URL}/${encodeKey(key)}`,

    async getObjectSize(key) {
      const response = await client.fetch(getObjectUrl(key), { method: 'HEAD' });
      return response.status === 404 ? null : Number(assertSuccess(response).headers.get('Content-Length'));
    },

    async readObject(key) {
      const response = await client.fetch(getObjectUrl(key));
      return response.status === 404 ? null : new Uint8Array(await assertSuccess(response).arrayBuffer());
    },

    async writeObject(key, content, contentType) {
      const headers = { 'Content-Type': contentType };
      assertSuccess(await client.fetch(getObjectUrl(key), { method: 'PUT', headers, body: Buffer.from(content) }));
    },

    async deleteObject(key) {
      const response = await client.fetch(getObjectUrl(key), { method: 'DELETE' });
      if (response.status !== 404) assertSuccess(response);
    },

    async listKeys(prefix) {
      const keys: string[] = [];
      const query = new URLSearchParams({ 'list-type': '2', prefix });
      while (true) {
        const response = assertSuccess(await client.fetch(`${settings.S3_BUCKET_URL}?${query}`));
        const page = parseKeyPage(await response.text());
        keys.push(...page.keys);
        if (!page.continuationToken) return keys;
        query.set('continuation-token', page.continuationToken);
      }
    },
  };
}
