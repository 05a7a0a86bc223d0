import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import unicodeRangeBySubset from '@fontsource/literata/unicode.json';
import { buildSync } from 'esbuild';

import type { FontFile } from '@/domain/reader/reader-protocol';

const OUTPUT_DIRECTORY = path.join(__dirname, 'generated');

/** Every Fontsource family divides its characters into the same subsets. */
const SUBSETS = ['latin-ext', 'latin'] as const;
const TEXT_VARIANTS = ['400-normal', '400-italic', '700-normal', '700-italic'];
const FONT_PACKAGES = [
  { family: 'Literata', packageName: 'literata', variants: TEXT_VARIANTS },
  { family: 'Inter', packageName: 'inter', variants: TEXT_VARIANTS },
  { family: 'Atkinson', packageName: 'atkinson-hyperlegible', variants: TEXT_VARIANTS },
  { family: 'Fraunces', packageName: 'fraunces', variants: ['600-normal'] },
];

/** On a phone the section spans the whole width. Chromium loses a touch that lands just beside its frame. */
const PAGE_CSS = `
html { background: var(--page-color); }
html, body { height: 100%; margin: 0; overflow: hidden; -webkit-tap-highlight-color: transparent; }
foliate-paginator::part(container) { isolation: isolate; scrollbar-width: none; }
@media (max-width: 700px) { foliate-paginator::part(container) { grid-column: 1 / -1; } }
.scroller { position: relative; height: 100%; overflow: hidden auto; overflow-anchor: none; isolation: isolate; scrollbar-width: none; }
.scroller > div { position: relative; }
.scroller > div:last-child { min-height: 100%; }
.scroller iframe { display: block; width: 100%; height: 0; border: 0; }
dialog { display: flex; min-width: 100%; min-height: 100%; padding: 0; border: 0; outline: 0; background: var(--page-color); }
dialog img { flex: none; margin: auto; background: var(--image-color); }`;

function readFontFiles({ family, packageName, variants }: (typeof FONT_PACKAGES)[number]): FontFile[] {
  return SUBSETS.flatMap((subset) =>
    variants.map((variant) => {
      const [weight = '', style = ''] = variant.split('-');
      const filePath = require.resolve(`@fontsource/${packageName}/files/${packageName}-${subset}-${variant}.woff2`);
      return {
        family,
        descriptors: { weight, style, unicodeRange: unicodeRangeBySubset[subset] },
        isPreloaded: subset === 'latin' && variant !== '700-italic',
        base64: readFileSync(filePath, 'base64'),
      };
    }),
  );
}

function bundleScript(): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'main.ts')],
    bundle: true,
    minify: true,
    write: false,
    format: 'esm',
    target: ['safari16.4', 'chrome105'],
    legalComments: 'none',
  });
  return outputFiles.map((file) => file.text).join('');
}

/** A book's documents are `blob:` frames, which inherit this policy. It is what stops their scripts and requests. */
function buildContentSecurityPolicy(script: string): string {
  return [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
    "style-src 'unsafe-inline' blob:",
    'img-src blob: data:',
    'font-src blob: data:',
    'media-src blob:',
    'frame-src blob:',
    "form-action 'none'",
  ].join('; ');
}

function buildPageHtml(script: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${buildContentSecurityPolicy(script)}">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=1">
<style>${PAGE_CSS}</style>
</head>
<body><script type="module">${script}</script></body>
</html>`;
}

function writeModule(fileName: string, exportName: string, value: unknown): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `export const ${exportName} = ${JSON.stringify(value)};\n`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeModule('page-html.ts', 'READER_PAGE_HTML', buildPageHtml(bundleScript()));
writeModule('font-files.ts', 'READER_FONT_FILES', FONT_PACKAGES.flatMap(readFontFiles));
