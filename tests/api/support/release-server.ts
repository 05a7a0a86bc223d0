import { Timestamp } from 'firebase-admin/firestore';

import { createFakeStoreVerifier } from '@/dev/fake-store/fake-store-verifier';
import { readReleaseFixture } from '@/tests/support/release-fixtures';
import type { TestDevice } from '@/tests/support/test-device';

import { createTestServer } from './test-server';

/** The key that signed the fixtures' receipts. */
const SIGNING_KEY = 'test-signing-key';

interface ServerFixture {
  writtenAt: number;
  documents: Record<string, object>;
  /** Base64 content by key. */
  objects: Record<string, string>;
}

function reviveFirestoreValue(_key: string, value: { $timestampMs?: number; $base64?: string } | null) {
  if (value?.$timestampMs !== undefined) return Timestamp.fromMillis(value.$timestampMs);
  return value?.$base64 === undefined ? value : Buffer.from(value.$base64, 'base64');
}

/** Creates today's server on the data that release 1.0 stored, with its member and its clock at that time. */
export async function createReleaseServer() {
  const server = createTestServer({ receiptVerifiers: [createFakeStoreVerifier(SIGNING_KEY, 'https://store.test')] });
  const { firestore, objectStore } = server.dependencies;
  const member = await server.createMember();
  const fixture: ServerFixture = JSON.parse(readReleaseFixture('server', member.uid), reviveFirestoreValue);

  server.clock.nowMs = fixture.writtenAt;
  const batch = firestore.batch();
  for (const [documentPath, data] of Object.entries(fixture.documents)) batch.set(firestore.doc(documentPath), data);
  await batch.commit();
  for (const [key, content] of Object.entries(fixture.objects)) {
    await objectStore.writeObject(key, Buffer.from(content, 'base64'), 'application/octet-stream');
  }

  /** From its next launch, `device` sends its requests to this server, and is `member` whenever it is signed in. */
  function connectDevice(device: TestDevice) {
    device.auth.getIdToken = async () => member.idToken;
    device.adapterOverrides = { apiUrl: 'http://api.test', clock: server.clock, fetch: server.fetch };
    return device;
  }

  return { server, member, connectDevice };
}
