import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { REPOSITORY_ROOT } from '../stack/paths';
import { runScript } from '../stack/processes';

const DEV_DIRECTORIES = ['dev', 'tests', 'benchmarks'];
const SITE_DIRECTORIES = ['admin-site', 'node_modules/@mantine', 'node_modules/react-router'];

const FORBIDDEN_DIRECTORIES_BY_BUNDLE = {
  'dist/_expo/static/js/ios': [...DEV_DIRECTORIES, ...SITE_DIRECTORIES],
  'dist/_expo/static/js/android': [...DEV_DIRECTORIES, ...SITE_DIRECTORIES],
  'functions/lib': [...DEV_DIRECTORIES, ...SITE_DIRECTORIES],
  'functions/lib/site': [...DEV_DIRECTORIES, 'node_modules/react-native'],
};

/** Returns paths relative to the repository's root. */
async function listBundledSources(directory: string): Promise<string[]> {
  const mapName = (await readdir(directory)).find((fileName) => /(?<!\.css)\.map$/.test(fileName));
  if (!mapName) throw new Error(`directory "${directory}" has no source map: run "npm run build" first`);
  const sources: string[] = JSON.parse(await readFile(path.join(directory, mapName), 'utf8')).sources;
  return sources.map((source) => source.replace(REPOSITORY_ROOT, '').replace(/^(\/|(\.\.\/)*)/, ''));
}

runScript(async () => {
  for (const [directory, forbiddenDirectories] of Object.entries(FORBIDDEN_DIRECTORIES_BY_BUNDLE)) {
    const sources = await listBundledSources(path.join(REPOSITORY_ROOT, directory));
    const forbiddenSources = sources.filter((source) =>
      forbiddenDirectories.some((name) => source.startsWith(`${name}/`)),
    );
    if (forbiddenSources.length > 0) {
      throw new Error(`the bundle in "${directory}" contains ${forbiddenSources.join(', ')}`);
    }
    console.log(`${directory}: ${sources.length} modules, none from ${forbiddenDirectories.join(', ')}`);
  }
});
