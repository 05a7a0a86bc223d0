import { randomUUID } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import { getErrorMessage } from '@/domain/common/error-message';
import { checkHealthEndpoint } from '@/domain/health/health-endpoints';

import type { ServerDependencies } from '../dependencies';
import { createRoute, type Route } from '../http/route';
import type { ObjectStore } from '../storage/object-store';

const TEST_MAIL = { subject: 'Cairnway can send mail', text: 'You asked for this message with a health check.\n' };

async function checkFirestore(firestore: Firestore): Promise<void> {
  const document = await firestore.collection('healthChecks').add({});
  await document.delete();
}

/** Needs each permission that the server uses: put, get, list and delete. */
async function checkBucket(objectStore: ObjectStore): Promise<void> {
  const key = `health-checks/${randomUUID()}.json`;
  await objectStore.writeObject(key, '{}', 'application/json');
  const [byteCount, listedKeys] = await Promise.all([objectStore.getObjectSize(key), objectStore.listKeys(key)]);
  await objectStore.deleteObject(key);
  if (byteCount !== 2) throw new Error(`key "${key}" has size ${byteCount}; expected 2`);
  if (!listedKeys.includes(key)) throw new Error(`key "${key}" is missing from the bucket's listing`);
}

export function createHealthRoute({
  firestore,
  objectStore,
  mailer,
}: Pick<ServerDependencies, 'firestore' | 'objectStore' | 'mailer'>): Route {
  return createRoute(checkHealthEndpoint, async ({ member }) => {
    const checkByService = {
      Firestore: checkFirestore(firestore),
      Bucket: checkBucket(objectStore),
      SMTP: mailer.sendMail({ ...TEST_MAIL, to: member.email }),
    };
    const checks = Object.entries(checkByService).map(async ([service, check]) => ({
      service,
      error: await check.then(() => null, getErrorMessage),
    }));
    return { checks: await Promise.all(checks) };
  });
}
