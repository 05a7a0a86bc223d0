import path from 'node:path';

import type { BuildOptions } from 'esbuild';

import functionsPackage from './package.json';

/** Bundles `<sourceDirectory>/src/index.ts`. Only the dependencies of `functions/package.json` stay external. */
export function getFunctionsBuildOptions(sourceDirectory: string): BuildOptions {
  return {
    entryPoints: [path.join(sourceDirectory, 'src/index.ts')],
    outfile: path.join(sourceDirectory, 'lib/index.js'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    mainFields: ['module', 'main'],
    external: Object.keys(functionsPackage.dependencies),
    // `import()` of an external CommonJS package would parse it twice, once to find its exports.
    supported: { 'dynamic-import': false },
    sourcemap: true,
  };
}

/** Bundles the editors' site from `entryPath` into `<sourceDirectory>/lib/site`, which the `admin` function serves. */
export function getSiteBuildOptions(sourceDirectory: string, entryPath: string): BuildOptions {
  return {
    entryPoints: { main: entryPath, icon: path.join(__dirname, '../assets/icon.png') },
    outdir: path.join(sourceDirectory, 'lib/site'),
    bundle: true,
    minify: true,
    target: 'es2022',
    jsx: 'automatic',
    loader: { '.png': 'copy', '.woff2': 'file', '.woff': 'file' },
    sourcemap: true,
  };
}
