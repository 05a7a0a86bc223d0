import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { extractSentences, readChapters } from '../manuscript';
import { getNarrationDirectory, getNarrationPath } from '../narration';
import { SOURCE_DIRECTORY } from '../source-files';
import { synthesizeNarration } from './synthesize-narration';

async function narrateTitle(titleDirectory: string): Promise<void> {
  const chapters = await readChapters(titleDirectory);
  const narrationDirectory = getNarrationDirectory(titleDirectory);
  await rm(narrationDirectory, { recursive: true, force: true });
  await mkdir(narrationDirectory);

  for (const [index, chapter] of chapters.entries()) {
    const audioPath = getNarrationPath(titleDirectory, index, 'm4a');
    const timings = await synthesizeNarration(extractSentences(chapter.markdown), audioPath);
    await writeFile(getNarrationPath(titleDirectory, index, 'json'), `${JSON.stringify(timings, null, 2)}\n`);
    console.log(`Wrote ${audioPath}`);
  }
}

const [titleId] = process.argv.slice(2);
if (!titleId) throw new Error('missing argument: narrate-title.ts <titleId>');
void narrateTitle(path.join(SOURCE_DIRECTORY, 'titles', titleId));
