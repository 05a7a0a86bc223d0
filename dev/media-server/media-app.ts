import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type HonoRequest } from 'hono';
import { cors } from 'hono/cors';

import type { Clock } from '@/domain/common/clock';
import { PUBLIC_KEY_PREFIX } from '@/domain/media/media';

import { createDirectoryObjectStore } from './directory-object-store';
import { calculateSignature, type MediaServerSettings } from './url-signature';

function getObjectKey(request: HonoRequest): string {
  return request.path.slice(1);
}

/** Serves a directory as an S3 bucket would: expiring signed GET and PUT requests, public keys and ranges. */
export function createMediaApp(settings: MediaServerSettings, clock: Clock): Hono {
  const objectStore = createDirectoryObjectStore(settings, clock);

  function isAuthorized(request: HonoRequest): boolean {
    const key = getObjectKey(request);
    if (request.method === 'GET' && key.startsWith(PUBLIC_KEY_PREFIX)) return true;

    const expiresAt = Number(request.query('expiresAt'));
    const expectedSignature = calculateSignature(settings.signingKey, request.method, key, expiresAt);
    return expiresAt > clock.getNowMs() && request.query('signature') === expectedSignature;
  }

  return new Hono()
    .use(cors({ exposeHeaders: ['Content-Length', 'Content-Range'] }))
    .use(async (context, next) =>
      isAuthorized(context.req) ? next() : context.text('signature is invalid or expired', 403),
    )
    .get('*', serveStatic({ root: settings.directory }))
    .put('*', async (context) => {
      const content = new Uint8Array(await context.req.arrayBuffer());
      await objectStore.writeObject(getObjectKey(context.req), content, context.req.header('Content-Type') ?? '');
      return context.body(null);
    });
}
