import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { REPOSITORY_ROOT } from '../stack/paths';
import { runScript } from '../stack/processes';

const BUNDLE_DIRECTORIES = ['dist/_expo/static/js/ios', 'dist/_expo/static/js/android', 'functions/lib'];
const DEV_SOURCE_PATTERN = /^(\/|(\.\.\/)*)(dev|tests|benchmarks)\//;

async function listBundledSources(directory: string): Promise<string[]> {
  const mapName = (await readdir(directory)).find((fileName) => fileName.endsWith('.map'));
  if (!mapName) throw new Error(`directory "${directory}" has no source map: run "npm run build" first`);
  const sources: string[] = JSON.parse(await readFile(path.join(directory, mapName), 'utf8')).sources;
  return sources.map((source) => source.replace(REPOSITORY_ROOT, ''));
}

runScript(async () => {
  for (const directory of BUNDLE_DIRECTORIES) {
    const sources = await listBundledSources(path.join(REPOSITORY_ROOT, directory));
    const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
    if (devSources.length > 0) throw new Error(`the bundle in "${directory}" contains ${devSources.join(', ')}`);
    console.log(`${directory}: ${sources.length} modules, none from dev/`);
  }
});
