import { setTimeout } from 'node:timers/promises';

import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import sharp from 'sharp';

import { createAvatarUploadEndpoint, publishAvatarEndpoint } from '@/domain/account/account-endpoints';

import type { TestMember, TestServer } from './test-server';

/** Firebase Auth compares `auth_time` in whole seconds, so a revocation does not apply to a sign-in of the same second. */
export async function waitForNextSecond() {
  const nextSecondMs = (Math.floor(Date.now() / 1000) + 1) * 1000;
  while (Date.now() < nextSecondMs) await setTimeout(nextSecondMs - Date.now());
}

export function createTestImage() {
  return sharp({ create: { width: 800, height: 600, channels: 3, background: 'green' } }).jpeg();
}

export async function uploadAvatar(server: TestServer, member: TestMember, content?: Buffer) {
  const { uploadUrl } = await server.sendRequest(createAvatarUploadEndpoint, {}, member);
  await server.fetch(uploadUrl, {
    method: 'PUT',
    body: new Uint8Array(content ?? (await createTestImage().toBuffer())),
  });
  return (await server.sendRequest(publishAvatarEndpoint, {}, member)).avatarUrl;
}

/** Returns the path and the JSON of every document below `parent`, one string for each. */
export async function dumpDocuments(parent: Firestore | DocumentReference): Promise<string[]> {
  const lines: string[] = [];
  for (const collection of await parent.listCollections()) {
    for (const document of await collection.listDocuments()) {
      lines.push(
        `${document.path} ${JSON.stringify((await document.get()).data())}`,
        ...(await dumpDocuments(document)),
      );
    }
  }
  return lines;
}
