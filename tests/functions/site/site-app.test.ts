import path from 'node:path';

import { Hono } from 'hono';

import { createSiteApp } from '@/functions/src/site/create-site-app';
import { siteSettingsSchema } from '@/functions/src/site/site-settings';
import { writeEditorFiles } from '@/tests/support/editor-files';

const settings = siteSettingsSchema.parse({
  WEB_API_KEY: 'web-key',
  S3_BUCKET_URL: 'https://s3.example.com/cairnway',
  PUBLIC_MEDIA_URL: 'https://media.example.com',
});
const buildDirectory = path.join(writeEditorFiles({ 'lib/index.js': 'server', 'lib/site/main.js': 'site' }), 'lib');
const adminApi = new Hono().all('*', (context) => context.text('admin API', 404));
const app = createSiteApp(settings, buildDirectory, adminApi);

async function requestPath(requestPath: string, headers: Record<string, string> = {}) {
  return app.fetch(new Request(`http://admin.test${requestPath}`, { headers }));
}

async function readPage() {
  const response = await requestPath('/');
  const html = await response.text();
  return { nonce: /<script nonce="(.+?)"/.exec(html)![1]!, policy: response.headers.get('Content-Security-Policy')! };
}

test('the policy admits only the nonce, Firebase Auth and the object store', async () => {
  const { nonce, policy } = await readPage();

  expect(policy.replaceAll(nonce, 'N').split('; ')).toEqual([
    "default-src 'none'",
    "script-src 'nonce-N'",
    "style-src 'self' 'nonce-N'",
    "font-src 'self'",
    "img-src 'self' blob: https://s3.example.com https://media.example.com data:",
    "media-src 'self' blob: https://s3.example.com https://media.example.com",
    "connect-src 'self' https://identitytoolkit.googleapis.com https://securetoken.googleapis.com https://s3.example.com https://media.example.com",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ]);
});

test('each response has a new nonce', async () => {
  expect((await readPage()).nonce).not.toBe((await readPage()).nonce);
});

test('an unchanged asset is answered with status 304', async () => {
  const etag = (await requestPath('/site/main.js')).headers.get('ETag')!;

  expect((await requestPath('/site/main.js', { 'If-None-Match': etag })).status).toBe(304);
});

test.each(['/v1/items', '/index.js', '/site/..%2Findex.js', '/site/missing.js'])(
  '%s is passed to the admin API',
  async (otherPath) => {
    expect(await (await requestPath(otherPath)).text()).toBe('admin API');
  },
);
