import { hash } from 'node:crypto';

import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';

import { ApiError } from '@/domain/api/api-error';

import type { ServerDependencies } from '../dependencies';
import { getClientAddress } from '../http/guest-rate-limit';

const RATE_LIMITS = {
  codesPerAddressHourly: { maxCount: 5, windowMs: millisecondsInHour },
  codesPerAddressDaily: { maxCount: 10, windowMs: millisecondsInDay },
  signInsPerClient: { maxCount: 100, windowMs: millisecondsInHour },
  deletionChecksPerClient: { maxCount: 100, windowMs: millisecondsInHour },
  contactMessages: { maxCount: 5, windowMs: millisecondsInHour },
  avatarUploads: { maxCount: 20, windowMs: millisecondsInHour },
  exports: { maxCount: 10, windowMs: millisecondsInHour },
} as const;

/** Counts one request by `subject` in a fixed window, or throws 429. Only a hash of `subject` is stored. */
export async function consumeRateLimit(
  { firestore, clock }: ServerDependencies,
  limitName: keyof typeof RATE_LIMITS,
  subject: string,
): Promise<void> {
  const { maxCount, windowMs } = RATE_LIMITS[limitName];
  const document = firestore.collection('rateLimits').doc(hash('sha256', `${limitName} ${subject}`));

  await firestore.runTransaction(async (transaction) => {
    const counter = (await transaction.get(document)).data();
    const nowMs = clock.getNowMs();
    if (!counter || counter.expireTime.toMillis() <= nowMs) {
      transaction.set(document, { count: 1, expireTime: Timestamp.fromMillis(nowMs + windowMs) });
    } else if (counter.count < maxCount) {
      transaction.update(document, { count: counter.count + 1 });
    } else {
      throw new ApiError(
        429,
        'rate_limited',
        `limit "${limitName}" allows ${maxCount} requests in ${windowMs / millisecondsInHour} h`,
      );
    }
  });
}

/** Limits a public route by IP address. */
export async function consumeClientRateLimit(
  dependencies: ServerDependencies,
  limitName: 'signInsPerClient' | 'deletionChecksPerClient',
  headers: Headers,
): Promise<void> {
  const clientAddress = getClientAddress(headers);
  if (clientAddress) await consumeRateLimit(dependencies, limitName, clientAddress);
}
