import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createS3ObjectStore } from '@/functions/src/storage/s3-object-store';

/** Answers a HEAD for a 1,234-byte JSON object as Cloudflare R2 does. */
const server = createServer(({ headers }, response) => {
  if (headers.authorization?.includes('accept-encoding')) response.writeHead(403);
  else if (headers['accept-encoding']?.includes('gzip')) response.writeHead(200, { 'Content-Encoding': 'gzip' });
  else response.writeHead(200, { 'Content-Length': 1234 });
  response.end();
});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

test('returns the size of an object that the bucket would compress', async () => {
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const objectStore = createS3ObjectStore({
    S3_BUCKET_URL: url,
    S3_REGION: 'auto',
    S3_ACCESS_KEY_ID: 'key-id',
    S3_SECRET_ACCESS_KEY: 'secret',
    PUBLIC_MEDIA_URL: url,
  });

  expect(await objectStore.getObjectSize('sync-map.json')).toBe(1234);
});
