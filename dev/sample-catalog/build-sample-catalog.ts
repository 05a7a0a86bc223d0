import { existsSync } from 'node:fs';
import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createEpub } from './epub/create-epub';
import { readChapters } from './manuscript';
import {
  formatChapterNumber,
  formatWebVtt,
  getNarrationDirectory,
  getNarrationPath,
  joinNarrations,
  readNarrations,
} from './narration';
import { listSourceDirectories, readMetadata, SOURCE_DIRECTORY } from './source-files';

/** Committed in the editors' directory format already. */
const COPIED_PATHS = ['authors', 'courses', 'pathway-rules.yaml', 'storefront.yaml', 'topics.yaml'];
/** The manuscripts of these titles are only narration scripts. */
export const AUDIO_ONLY_TITLE_IDS = ['steady-under-load'];

/** Writes authors/, titles/, courses/ and the YAML files in the format that `npm run publish:catalog` reads. */
export async function buildSampleCatalog(outputDirectory: string): Promise<void> {
  await copyPaths(COPIED_PATHS, SOURCE_DIRECTORY, outputDirectory);

  for (const titleDirectory of await listSourceDirectories('titles')) {
    const titleId = path.basename(titleDirectory);
    const titleOutputDirectory = path.join(outputDirectory, 'titles', titleId);
    await copyPaths(['title.yaml', 'cover.png', 'study-guide.yaml'], titleDirectory, titleOutputDirectory);
    if (AUDIO_ONLY_TITLE_IDS.includes(titleId)) await writeAudiobook(titleDirectory, titleOutputDirectory);
    else await writeFile(path.join(titleOutputDirectory, `${titleId}.epub`), await buildSampleEpub(titleDirectory));
  }
}

async function copyPaths(relativePaths: string[], sourceDirectory: string, outputDirectory: string): Promise<void> {
  for (const relativePath of relativePaths) {
    await cp(path.join(sourceDirectory, relativePath), path.join(outputDirectory, relativePath), { recursive: true });
  }
}

async function writeAudiobook(titleDirectory: string, outputDirectory: string): Promise<void> {
  const chapters = await readChapters(titleDirectory);
  for (const [index, { name }] of chapters.entries()) {
    const outputPath = path.join(outputDirectory, `${formatChapterNumber(index)} ${name}.m4a`);
    await cp(getNarrationPath(titleDirectory, index, 'm4a'), outputPath);
  }
  const transcript = joinNarrations(await readNarrations(titleDirectory, chapters));
  await writeFile(path.join(outputDirectory, 'transcript.vtt'), formatWebVtt(transcript));
}

export async function buildSampleEpub(titleDirectory: string): Promise<Uint8Array> {
  const chapters = await readChapters(titleDirectory);
  const isNarrated = existsSync(getNarrationDirectory(titleDirectory));
  return createEpub({
    metadata: await readMetadata(path.join(titleDirectory, 'title.yaml')),
    coverPng: await readFile(path.join(titleDirectory, 'cover.png')),
    chapters,
    narrations: isNarrated ? await readNarrations(titleDirectory, chapters) : [],
  });
}
