import { readFileSync } from 'node:fs';

import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';

import { findChromiumPath } from '@/dev/stack/prerequisites';

interface ImageDesign {
  /** HTML or inline SVG. */
  markup: string;
  widthPx: number;
  heightPx: number;
}

const FONTS = [
  { family: 'Fraunces', weight: 600, file: 'fraunces/600SemiBold/Fraunces_600SemiBold.ttf' },
  { family: 'Inter', weight: 400, file: 'inter/400Regular/Inter_400Regular.ttf' },
  { family: 'Inter', weight: 600, file: 'inter/600SemiBold/Inter_600SemiBold.ttf' },
  { family: 'Inter', weight: 700, file: 'inter/700Bold/Inter_700Bold.ttf' },
];

/** Calls `render` with a Chromium page that has `FONTS` loaded, then closes the browser. */
export async function runWithDesignPage(render: (page: Page) => Promise<void>): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath(), args: ['--disable-lcd-text'] });
  try {
    const page = await browser.newPage();
    await page.setContent(`<!doctype html><style>${FONTS.map(createFontFace).join('')} body { margin: 0 }</style>`);
    await page.evaluate('Promise.all([...document.fonts].map((font) => font.load()))');
    await render(page);
  } finally {
    await browser.close();
  }
}

/** Replaces only the body, so the fonts stay loaded. */
export async function setPageMarkup(page: Page, markup: string): Promise<void> {
  await page.locator('body').evaluate((body, html) => {
    body.innerHTML = html;
  }, markup);
}

/** Writes an indexed-colour PNG, which keeps flat artwork sharp and small. */
export async function renderPng(page: Page, design: ImageDesign, outputPath: string): Promise<void> {
  await page.setViewportSize({ width: design.widthPx, height: design.heightPx });
  await setPageMarkup(page, design.markup);
  const screenshot = await page.screenshot();
  await sharp(screenshot).png({ palette: true, dither: 0 }).toFile(outputPath);
}

function createFontFace({ family, weight, file }: (typeof FONTS)[number]): string {
  const base64 = readFileSync(require.resolve(`@expo-google-fonts/${file}`), 'base64');
  return `@font-face { font-family: ${family}; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}) }`;
}
