import type { ChildProcess } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

import { startProcess } from './processes';
import { EXPO_ENVIRONMENT } from './web-app';
import { DEV_APP_URL, DEV_PORTS, LOOPBACK_HOST } from '../addresses';

const POLL_INTERVAL_MS = 500;

async function waitForPage(expo: ChildProcess): Promise<string> {
  while (expo.exitCode === null) {
    const response = await fetch(DEV_APP_URL).catch(() => null);
    if (response?.ok) return response.text();
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Expo exited with code ${expo.exitCode}`);
}

/** Starts Expo on the dev entry, and resolves once the browser preview's bundle is built. */
export async function startExpoServer(host: string): Promise<ChildProcess> {
  const hostOption = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  const expo = startProcess('expo', ['start', 'dev', '--dev-client', '--port', String(DEV_PORTS.app), hostOption], {
    env: {
      // Without a terminal nobody can open React Native DevTools, so Expo need not download them.
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
      ...process.env,
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_DEV_HOST: host,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });

  const bundlePath = (await waitForPage(expo)).match(/<script src="([^"]+)"/)?.[1];
  await (await fetch(`${DEV_APP_URL}${bundlePath}`)).arrayBuffer();
  return expo;
}
