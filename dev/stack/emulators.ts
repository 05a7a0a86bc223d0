import type { ChildProcess } from 'node:child_process';
import { createWriteStream, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import firebaseConfig from '../../firebase.dev.json';
import { DEV_PORTS, DEV_PROJECT_ID, LOOPBACK_HOST } from '../addresses';
import { REPOSITORY_ROOT } from './paths';
import { assertCommandExists, assertPortsAvailable } from './prerequisites';
import { startProcess } from './processes';

type EmulatorName = 'auth' | 'firestore' | 'functions';

interface EmulatorOptions {
  names: EmulatorName[];
  listenHost?: string;
  /** Where Auth and Firestore data is imported from and exported to. Omit it to start empty and keep nothing. */
  dataDirectory?: string;
  environment?: Record<string, string>;
}

const LOG_FILE_NAME = 'emulators.log';
const READY_PATTERN = /All emulators ready/;
/** Auth action links, which the emulator prints instead of mailing, and errors. */
const FORWARDED_LINE_PATTERN = /follow this link|"severity":"ERROR"|^Error:/;

/** Points the Admin SDK, in this process and its children, at the emulators. */
export function setEmulatorEnvironment(): void {
  Object.assign(process.env, {
    GCLOUD_PROJECT: DEV_PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${DEV_PORTS.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${DEV_PORTS.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  });
}

/** The Firebase CLI takes hosts only from its config file, so another host needs a generated copy. */
function prepareConfigFile(listenHost: string): string {
  if (listenHost === LOOPBACK_HOST) return 'firebase.dev.json';

  const config = structuredClone(firebaseConfig);
  config.emulators.auth.host = listenHost;
  config.emulators.functions.host = listenHost;
  writeFileSync(path.join(REPOSITORY_ROOT, 'firebase.lan.json'), JSON.stringify(config));
  return 'firebase.lan.json';
}

function waitUntilReady(child: ChildProcess): Promise<void> {
  const logStream = createWriteStream(path.join(REPOSITORY_ROOT, LOG_FILE_NAME));
  return new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr].filter((stream) => stream !== null)) {
      createInterface({ input }).on('line', (line) => {
        logStream.write(`${line}\n`);
        if (FORWARDED_LINE_PATTERN.test(line)) console.log(line);
        if (READY_PATTERN.test(line)) resolve();
      });
    }
    child.on('exit', (exitCode) =>
      reject(new Error(`the emulators exited with code ${exitCode}: see ${LOG_FILE_NAME}`)),
    );
  });
}

export async function startEmulators({
  names,
  listenHost = LOOPBACK_HOST,
  dataDirectory,
  environment,
}: EmulatorOptions): Promise<void> {
  assertCommandExists('firebase', 'Firebase CLI 14');
  assertCommandExists('java', 'Java 17');
  await assertPortsAvailable(names);

  const commandArguments = ['emulators:start', '--only', names.join(','), '--project', DEV_PROJECT_ID];
  commandArguments.push('--config', prepareConfigFile(listenHost));
  // Without this flag the emulator starts a process per concurrent request, which can exceed the app's timeout.
  if (names.includes('functions')) commandArguments.push('--inspect-functions');
  if (dataDirectory) commandArguments.push('--import', dataDirectory, '--export-on-exit');

  const child = startProcess('firebase', commandArguments, {
    stdio: ['ignore', 'pipe', 'pipe'],
    // In its own process group it receives one SIGINT, from cleanup. A second one would skip the export.
    detached: true,
    env: {
      ...process.env,
      ...environment,
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      FUNCTIONS_DISCOVERY_TIMEOUT: '150',
    },
  });
  await waitUntilReady(child);
  setEmulatorEnvironment();
}
