import pMap from 'p-map';

import { parseSettings } from '@/domain/common/validation';
import type { ObjectStore } from '@/functions/src/storage/object-store';
import { createS3ObjectStore, s3SettingsSchema } from '@/functions/src/storage/s3-object-store';

import { startSeaweedFs } from './support/seaweedfs';

const PRIVATE_KEY = 'titles/first/audio/01.m4a';

let seaweedFs: Awaited<ReturnType<typeof startSeaweedFs>>;
let store: ObjectStore;

beforeAll(async () => {
  seaweedFs = await startSeaweedFs();
  store = createS3ObjectStore(parseSettings(s3SettingsSchema, seaweedFs.environment));
  await store.writeObject(PRIVATE_KEY, '0123456789', 'audio/mp4');
});

afterAll(() => seaweedFs?.stopServer());

test('reads the bytes that were written', async () => {
  await store.writeObject('binary', Uint8Array.of(0, 128, 255), 'application/octet-stream');

  expect(await store.readObject('binary')).toEqual(Uint8Array.of(0, 128, 255));
});

test('reports the size of an object', async () => {
  expect(await store.getObjectSize(PRIVATE_KEY)).toBe(10);
});

test('reports the uncompressed size of compressible text', async () => {
  await store.writeObject('large.json', ' '.repeat(500_000), 'application/json');

  expect(await store.getObjectSize('large.json')).toBe(500_000);
});

test('returns null for a missing object', async () => {
  expect([await store.readObject('missing'), await store.getObjectSize('missing')]).toEqual([null, null]);
});

test('deletes an object', async () => {
  await store.writeObject('deleted', 'text', 'text/plain');

  await store.deleteObject('deleted');

  expect(await store.readObject('deleted')).toBeNull();
});

test('deleting a missing object succeeds', async () => {
  await expect(store.deleteObject('missing')).resolves.toBeUndefined();
});

test('keeps a key that contains URL syntax', async () => {
  await store.writeObject('names/Q&A #1? 100% café+.pdf', 'text', 'application/pdf');

  expect(await store.listKeys('names/')).toEqual(['names/Q&A #1? 100% café+.pdf']);
});

test('lists more keys than one page holds', async () => {
  const keys = Array.from({ length: 1001 }, (_, index) => `many/${index}`);
  await pMap(keys, (key) => store.writeObject(key, 'text', 'text/plain'), { concurrency: 16 });

  expect((await store.listKeys('many/')).sort()).toEqual(keys.sort());
});

test('a download URL serves a range', async () => {
  const response = await fetch(await store.createDownloadUrl(PRIVATE_KEY, 60), { headers: { Range: 'bytes=2-4' } });

  expect([response.status, await response.text()]).toEqual([206, '234']);
});

test('a download URL expires', async () => {
  jest.useFakeTimers({ now: Date.now() - 120_000, doNotFake: ['nextTick', 'queueMicrotask'] });
  const url = await store.createDownloadUrl(PRIVATE_KEY, 60);
  jest.useRealTimers();

  expect((await fetch(url)).status).toBe(403);
});

test('a download URL does not allow an upload', async () => {
  const response = await fetch(await store.createDownloadUrl(PRIVATE_KEY, 60), { method: 'PUT', body: 'text' });

  expect(response.status).toBe(403);
});

test('an upload URL stores the content and its type', async () => {
  const headers = { 'Content-Type': 'image/jpeg' };
  await fetch(await store.createUploadUrl('uploaded', 60), { method: 'PUT', headers, body: 'photo' });

  const response = await fetch(await store.createDownloadUrl('uploaded', 60));
  expect([response.headers.get('Content-Type'), await response.text()]).toEqual(['image/jpeg', 'photo']);
});

test('a public key is served without a signature', async () => {
  await store.writeObject('public/cover.jpg', 'cover', 'image/jpeg');

  expect(await (await fetch(store.getPublicUrl('public/cover.jpg'))).text()).toBe('cover');
});

test('a read with wrong credentials throws instead of returning null', async () => {
  const settings = parseSettings(s3SettingsSchema, { ...seaweedFs.environment, S3_SECRET_ACCESS_KEY: 'wrong' });

  await expect(createS3ObjectStore(settings).readObject(PRIVATE_KEY)).rejects.toThrow('status 403');
});
