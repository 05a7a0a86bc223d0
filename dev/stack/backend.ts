import { randomUUID } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { build, context } from 'esbuild';

import { sendEndpointRequest } from '@/domain/api/endpoint-request';
import { searchCatalogEndpoint } from '@/domain/catalog/catalog-endpoints';
import { systemClock } from '@/domain/common/clock';
import { getFunctionsBuildOptions, getSiteBuildOptions } from '@/functions/build-options';

import { serveApp } from './serve-app';
import { DEV_PORTS, getDevUrls, LOOPBACK_HOST } from '../addresses';
import { startEmulators } from './emulators';
import { startMailServer } from './mail-server';
import { DEV_OUTPUT_DIRECTORY, REPOSITORY_ROOT } from './paths';
import { assertPortsAvailable } from './prerequisites';
import { createFakeStoreApp } from '../fake-store/fake-store-app';
import { createMediaApp } from '../media-server/media-app';

interface BackendOptions {
  /** The address at which devices reach this machine. */
  host?: string;
  /** Whether data survives a restart. */
  isPersistent?: boolean;
}

const FUNCTIONS_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/functions');
const BUNDLE_OPTIONS = [
  getFunctionsBuildOptions(FUNCTIONS_DIRECTORY),
  getSiteBuildOptions(FUNCTIONS_DIRECTORY, path.join(REPOSITORY_ROOT, 'dev/admin-site.ts')),
];

/** Rebuilds the functions and the editors' site when their source changes; the emulator then reloads the functions. */
export async function watchFunctions(): Promise<void> {
  for (const options of BUNDLE_OPTIONS) await (await context(options)).watch();
}

/** Starts the three emulators, the media server and the mail server, and resolves once the API answers. */
export async function startBackend({ host = LOOPBACK_HOST, isPersistent = false }: BackendOptions = {}): Promise<void> {
  await assertPortsAvailable(['media', 'store', 'smtp']);

  // Stored cover URLs contain the host, so each host has its own data.
  const stateDirectory = path.join(DEV_OUTPUT_DIRECTORY, isPersistent ? `data-${host}` : 'data-temporary');
  const mediaSettings = {
    directory: path.join(stateDirectory, 'media'),
    baseUrl: getDevUrls(host).media,
    signingKey: randomUUID(),
  };
  if (!isPersistent) await rm(stateDirectory, { recursive: true, force: true });
  await mkdir(mediaSettings.directory, { recursive: true });

  const listenHost = host === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';
  const storeSettings = {
    filePath: path.join(stateDirectory, 'fake-store.json'),
    signingKey: mediaSettings.signingKey,
    apiUrl: getDevUrls().api,
  };
  serveApp(createMediaApp(mediaSettings, systemClock), listenHost, DEV_PORTS.media);
  serveApp(createFakeStoreApp(storeSettings), listenHost, DEV_PORTS.store);
  await startMailServer();
  await Promise.all(BUNDLE_OPTIONS.map((options) => build(options)));
  await startEmulators({
    names: ['auth', 'firestore', 'functions'],
    listenHost,
    dataDirectory: isPersistent ? path.join(stateDirectory, 'emulators') : undefined,
    environment: {
      DEV_HOST: host,
      DEV_MEDIA_DIRECTORY: mediaSettings.directory,
      DEV_SIGNING_KEY: mediaSettings.signingKey,
    },
  });

  // The first request starts the functions process, which would otherwise delay the app's first screen.
  await sendEndpointRequest(searchCatalogEndpoint, { query: {} }, { fetch, baseUrl: getDevUrls().api });
}
