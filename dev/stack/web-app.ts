import path from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { serveApp } from './serve-app';
import { DEV_PORTS, LOOPBACK_HOST } from '../addresses';
import { DEV_OUTPUT_DIRECTORY, REPOSITORY_ROOT } from './paths';
import { assertPortsAvailable } from './prerequisites';
import { runProcess } from './processes';

const WEB_BUILD_DIRECTORY = path.join(DEV_OUTPUT_DIRECTORY, 'web');

export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // A lazily bundled module is requested relative to dev/, where node_modules does not exist.
  EXPO_NO_METRO_LAZY: '1',
};

/** Exports the dev entry of the checkout at `repositoryRoot` as an optimized web build. */
export async function exportWebBuild(repositoryRoot: string, outputDirectory: string): Promise<void> {
  const expoPath = path.join(repositoryRoot, 'node_modules/.bin/expo');
  await runProcess(expoPath, ['export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: path.join(repositoryRoot, 'dev'),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export function serveWebBuild(directory: string, port: number): void {
  const app = new Hono()
    .use(serveStatic({ root: directory }))
    .use(serveStatic({ root: directory, path: 'index.html' }));
  serveApp(app, LOOPBACK_HOST, port);
}

/** Builds this checkout's dev entry and serves it at `DEV_APP_URL`. */
export async function startWebBuild(): Promise<void> {
  await assertPortsAvailable(['app']);
  await runProcess('npm', ['run', '--silent', 'build:reader']);
  await exportWebBuild(REPOSITORY_ROOT, WEB_BUILD_DIRECTORY);
  serveWebBuild(WEB_BUILD_DIRECTORY, DEV_PORTS.app);
}
