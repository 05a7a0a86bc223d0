import { startBackend } from './backend';
import { setEmulatorEnvironment, startEmulators } from './emulators';
import { findChromiumPath } from './prerequisites';
import { startWebBuild } from './web-app';
import { seedBackend } from '../seed/seed-backend';

/** With `REUSE_DEV_STACK=1`, tests use a running `npm run dev` and start nothing. */
const shouldReuseDevStack = process.env.REUSE_DEV_STACK === '1';

/** Starts what in-process API calls need: the Auth and Firestore emulators. */
export async function startDatabaseStack(): Promise<void> {
  if (shouldReuseDevStack) return setEmulatorEnvironment();
  await startEmulators({ names: ['auth', 'firestore'] });
}

/** Starts what a browser needs: a freshly seeded backend and the web build of the dev entry. */
export async function startBrowserStack(): Promise<void> {
  findChromiumPath();
  if (shouldReuseDevStack) return setEmulatorEnvironment();
  await Promise.all([startBackend().then(seedBackend), startWebBuild()]);
}
