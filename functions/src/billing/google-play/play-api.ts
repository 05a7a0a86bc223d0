import type { z } from 'zod';

import { ApiError } from '@/domain/api/api-error';
import type { FetchFunction } from '@/domain/api/endpoint-request';

import { InvalidReceiptError } from '../receipt-verifier';

const PLAY_API_TIMEOUT_MS = 8000;

/** The response statuses for a purchase token that is malformed, unknown, another app's or long expired. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

export interface PlayApiOptions {
  packageName: string;
  /** The origin of the Google Play Developer API. */
  apiUrl: string;
  fetch: FetchFunction;
  getAccessToken(): Promise<string | null | undefined>;
}

/** Calls the Google Play Developer API for one app. A `path` is relative to that app's resource. */
export class PlayApi {
  constructor(private readonly options: PlayApiOptions) {}

  async readResource<Schema extends z.ZodType>(schema: Schema, path: string, id: string): Promise<z.output<Schema>> {
    const response = await this.sendRequest('GET', `${path}/${encodeURIComponent(id)}`);
    return schema.parse(await response.json());
  }

  async acknowledgePurchase(path: string, purchaseToken: string): Promise<void> {
    await this.sendRequest('POST', `${path}/${encodeURIComponent(purchaseToken)}:acknowledge`);
  }

  private async sendRequest(method: 'GET' | 'POST', path: string): Promise<Response> {
    const { apiUrl, fetch, getAccessToken, packageName } = this.options;
    const response = await fetch(`${apiUrl}/androidpublisher/v3/applications/${packageName}/${path}`, {
      method,
      headers: { Authorization: `Bearer ${await getAccessToken()}` },
      signal: AbortSignal.timeout(PLAY_API_TIMEOUT_MS),
    });
    if (response.ok) return response;

    const message = `Google Play answered ${method} with status ${response.status}`;
    const isTokenLookup = method === 'GET' && path.startsWith('purchases/');
    if (isTokenLookup && INVALID_TOKEN_STATUSES.includes(response.status)) throw new InvalidReceiptError(message);
    throw new ApiError(503, 'unavailable', message);
  }
}
