import { millisecondsInMinute } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';

import { ApiError } from '@/domain/api/api-error';
import type { Endpoint } from '@/domain/api/endpoint';
import { receiveStoreWebhookEndpoint } from '@/domain/billing/billing';
import type { Clock } from '@/domain/common/clock';

/** A launch sends about ten requests, and the members of one office or mobile carrier can share an address. */
const MAX_REQUESTS_PER_MINUTE = 600;
const MAX_ADDRESS_COUNT = 50_000;

/** Google's front end appends the address that it saw to `X-Forwarded-For`. A caller can forge the earlier entries. */
export function getClientAddress(headers: Headers): string | undefined {
  return headers.get('X-Forwarded-For')?.split(',').at(-1)?.trim();
}

/** Counts requests to public routes by IP address, in this instance's memory, so that a request costs no write. */
export class GuestRateLimiter {
  private readonly counterByAddress = new LRUCache<string, { minute: number; requestCount: number }>({
    max: MAX_ADDRESS_COUNT,
  });

  constructor(private readonly clock: Clock) {}

  /** Throws 429 beyond `MAX_REQUESTS_PER_MINUTE`. */
  countRequest(endpoint: Endpoint, headers: Headers): void {
    const address = getClientAddress(headers);
    // A store sends the notifications of all members from a few addresses.
    if (!address || endpoint.access !== 'public' || endpoint === receiveStoreWebhookEndpoint) return;

    const minute = Math.floor(this.clock.getNowMs() / millisecondsInMinute);
    const counter = this.counterByAddress.get(address);
    const requestCount = counter?.minute === minute ? counter.requestCount + 1 : 1;
    this.counterByAddress.set(address, { minute, requestCount });
    if (requestCount > MAX_REQUESTS_PER_MINUTE) {
      throw new ApiError(429, 'rate_limited', `an address may send ${MAX_REQUESTS_PER_MINUTE} requests a minute`);
    }
  }
}
