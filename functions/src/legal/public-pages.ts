import { Hono } from 'hono';
import { html, raw } from 'hono/html';
import { NONCE, secureHeaders, type SecureHeadersVariables } from 'hono/secure-headers';

import { type Palette, PALETTES } from '@/constants/palettes';
import accountDeletion from '@/legal/account-deletion.json';
import privacyPolicy from '@/legal/privacy-policy.json';
import termsOfUse from '@/legal/terms-of-use.json';

interface PublicPage {
  /** Relative, because the function's own path differs between deployments. */
  path: string;
  linkLabel: string;
  title: string;
  effectiveDate?: string;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}

type Markup = ReturnType<typeof html>;

const PAGES: PublicPage[] = [
  { path: 'privacy', linkLabel: 'Privacy', ...privacyPolicy },
  { path: 'terms', linkLabel: 'Terms', ...termsOfUse },
  { path: 'delete-account', linkLabel: 'Delete your account', ...accountDeletion },
];

function formatColors({ backgroundGradient, primaryText, secondaryText, accent }: Palette): string {
  return `:root { background: ${backgroundGradient[1]}; color: ${primaryText}; --secondary: ${secondaryText}; --accent: ${accent} }`;
}

const STYLE_SHEET = `
  ${formatColors(PALETTES.light)}
  @media (prefers-color-scheme: dark) { ${formatColors(PALETTES.dark)} }
  body { max-width: 40rem; margin: auto; padding: 1.5rem 1.25rem 4rem; font: 1.0625rem/1.6 system-ui, sans-serif }
  nav { display: flex; flex-wrap: wrap; align-items: baseline; gap: 0.5rem 1.25rem; margin-bottom: 2.5rem }
  nav strong { margin-right: auto; font-size: 1.375rem }
  nav strong, h1, h2 { font-family: Georgia, serif; line-height: 1.2 }
  h2 { margin: 2rem 0 0; font-size: 1.25rem }
  p { color: var(--secondary) }
  a { color: var(--accent); overflow-wrap: anywhere }
`;

function renderSection({ heading, paragraphs }: PublicPage['sections'][number]): Markup {
  return html`<h2>${heading}</h2>
    ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}`;
}

function renderPage(page: PublicPage, supportEmail: string, nonce: string): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${page.title} · Cairnway</title>
        <style nonce="${nonce}">
          ${raw(STYLE_SHEET)}
        </style>
      </head>
      <body>
        <nav>
          <strong>Cairnway</strong>
          ${PAGES.map(({ path, linkLabel }) => html`<a href="${path}">${linkLabel}</a>`)}
        </nav>
        <main>
          <h1>${page.title}</h1>
          ${page.effectiveDate && html`<p>Effective ${page.effectiveDate}</p>`}
          <p><strong>${page.summary}</strong></p>
          ${page.sections.map(renderSection)}
          <h2>Contact</h2>
          <p><a href="mailto:${supportEmail}">${supportEmail}</a></p>
        </main>
      </body>
    </html>`;
}

/** The web pages whose addresses the App Store and Google Play ask for. */
export function createPublicPages(supportEmail: string): Hono<{ Variables: Required<SecureHeadersVariables> }> {
  const app = new Hono<{ Variables: Required<SecureHeadersVariables> }>();
  const securityHeaders = secureHeaders({ contentSecurityPolicy: { defaultSrc: ["'none'"], styleSrc: [NONCE] } });
  for (const page of PAGES) {
    app.get(`/${page.path}`, securityHeaders, (context) =>
      context.html(renderPage(page, supportEmail, context.var.secureHeadersNonce)),
    );
  }
  return app;
}
