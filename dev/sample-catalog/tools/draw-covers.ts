import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { listSourceDirectories, SOURCE_DIRECTORY } from '../source-files';
import { renderPng, runWithDesignPage } from './design-renderer';

const COVER_SIZE = { widthPx: 600, heightPx: 900 };

/** The typography that all covers share. Each SVG sets its own colours, positions and title size. */
const COVER_STYLE = `<style>
svg { display: block }
.title { font-family: Fraunces; font-weight: 600; letter-spacing: -0.02em }
.byline { font: 700 27px Inter; letter-spacing: 0.13em; text-transform: uppercase }
</style>`;

async function drawCovers(): Promise<void> {
  const directories = [...(await listSourceDirectories('titles')), ...(await listSourceDirectories('courses'))];
  await runWithDesignPage(async (page) => {
    for (const directory of directories) {
      const svg = await readFile(path.join(SOURCE_DIRECTORY, 'covers', `${path.basename(directory)}.svg`), 'utf8');
      await renderPng(page, { markup: COVER_STYLE + svg, ...COVER_SIZE }, path.join(directory, 'cover.png'));
    }
  });
}

void drawCovers();
