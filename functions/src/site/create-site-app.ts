import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type MiddlewareHandler } from 'hono';
import { compress } from 'hono/compress';
import { etag } from 'hono/etag';
import { html } from 'hono/html';
import { NONCE, secureHeaders, type SecureHeadersVariables } from 'hono/secure-headers';

import { SITE_ROOT_ELEMENT_ID, type SitePageSettings } from '@/domain/admin/site-page';

import type { SiteSettings } from './site-settings';

const SELF = "'self'";
const NONE = "'none'";

function getOrigins(urls: string[]): string[] {
  return urls.map((url) => new URL(url).origin);
}

function createSecurityHeaders({ authUrls, mediaUrls }: SiteSettings): MiddlewareHandler {
  // "blob:" previews a file that the editor has chosen. "data:" is for the icons in Mantine's style sheet.
  const mediaSources = [SELF, 'blob:', ...getOrigins(mediaUrls)];
  return secureHeaders({
    xFrameOptions: 'DENY',
    // A Firebase API key can be restricted by referrer.
    referrerPolicy: 'strict-origin',
    contentSecurityPolicy: {
      defaultSrc: [NONE],
      scriptSrc: [NONCE],
      styleSrc: [SELF, NONCE],
      fontSrc: [SELF],
      imgSrc: [...mediaSources, 'data:'],
      mediaSrc: mediaSources,
      connectSrc: [SELF, ...getOrigins([...authUrls, ...mediaUrls])],
      baseUri: [NONE],
      formAction: [NONE],
      frameAncestors: [NONE],
    },
  });
}

/**
 * The function receives "/" for both "/admin" and "/admin/", against which a relative URL resolves differently.
 * The page therefore computes the URLs of its assets from `location.pathname`.
 */
function renderPage({ firebaseApiKey, nonce }: SitePageSettings): ReturnType<typeof html> {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="robots" content="noindex" />
        <title>Cairnway Editors</title>
      </head>
      <body>
        <div id="${SITE_ROOT_ELEMENT_ID}" data-firebase-api-key="${firebaseApiKey}" data-nonce="${nonce}"></div>
        <noscript>Turn on JavaScript to edit the Cairnway catalog.</noscript>
        <script nonce="${nonce}">
          const assetPath = location.pathname + (location.pathname.endsWith('/') ? '' : '/') + 'site/';
          const appendElement = (tagName, properties) =>
            document.head.append(Object.assign(document.createElement(tagName), properties));
          appendElement('link', { rel: 'icon', href: assetPath + 'icon.png' });
          appendElement('link', { rel: 'stylesheet', href: assetPath + 'main.css' });
          appendElement('script', { src: assetPath + 'main.js', nonce: document.currentScript.nonce });
        </script>
      </body>
    </html>`;
}

/** Serves the editors' site from `<buildDirectory>/site`, and passes every other request to `adminApi`. */
export function createSiteApp(settings: SiteSettings, buildDirectory: string, adminApi: Hono): Pick<Hono, 'fetch'> {
  const securityHeaders = createSecurityHeaders(settings);
  const app = new Hono<{ Variables: Required<SecureHeadersVariables> }>();

  app.get('/', securityHeaders, (context) => {
    context.header('Cache-Control', 'no-store');
    return context.html(renderPage({ firebaseApiKey: settings.firebaseApiKey, nonce: context.var.secureHeadersNonce }));
  });
  app.get(
    '/site/*',
    securityHeaders,
    compress(),
    etag(),
    // File names stay the same across deployments, so a browser must revalidate.
    (context, next) => {
      context.header('Cache-Control', 'no-cache');
      return next();
    },
    serveStatic({ root: buildDirectory }),
  );
  app.notFound(({ req: request }) => adminApi.fetch(request.raw));
  return app;
}
