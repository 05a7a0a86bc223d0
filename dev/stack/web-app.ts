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

/** Exports the dev entry as an optimized web build and serves it at `DEV_APP_URL`. */
export async function startWebBuild(): Promise<void> {
  await assertPortsAvailable(['app']);
  await runProcess('npm', ['run', '--silent', 'build:reader']);
  await runProcess('expo', ['export', '--platform', 'web', '--output-dir', WEB_BUILD_DIRECTORY], {
    cwd: path.join(REPOSITORY_ROOT, 'dev'),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const app = new Hono()
    .use(serveStatic({ root: WEB_BUILD_DIRECTORY }))
    .use(serveStatic({ root: WEB_BUILD_DIRECTORY, path: 'index.html' }));
  serveApp(app, LOOPBACK_HOST, DEV_PORTS.app);
}
