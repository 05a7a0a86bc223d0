import { readFile } from 'node:fs/promises';

import { renderPng, runWithDesignPage } from '../design-renderer';
import { getOutputPath, listCourseSources } from './course-files';
import { SLIDE_STYLE } from './slide-style';

const SLIDE_SIZE = { widthPx: 1280, heightPx: 720 };

void runWithDesignPage(async (page) => {
  for (const svgPath of await listCourseSources('.svg')) {
    const markup = SLIDE_STYLE + (await readFile(svgPath, 'utf8'));
    await renderPng(page, { markup, ...SLIDE_SIZE }, getOutputPath(svgPath, '.png'));
  }
});
