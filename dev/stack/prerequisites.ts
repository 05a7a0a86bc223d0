import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { DEV_PORTS, LOOPBACK_HOST } from '../addresses';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function assertCommandExists(command: string, productName: string): void {
  if (!which.sync(command, { nothrow: true })) throw new Error(`"${command}" is not on PATH: install ${productName}`);
}

export function findChromiumPath(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const chromiumPath = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!chromiumPath) throw new Error('"chromium" is not on PATH: install Chromium or set CHROMIUM_PATH');
  return chromiumPath;
}

export async function assertPortsAvailable(serverNames: readonly (keyof typeof DEV_PORTS)[]): Promise<void> {
  for (const serverName of serverNames) {
    const port = DEV_PORTS[serverName];
    const server = createServer().listen(port, LOOPBACK_HOST);
    try {
      await once(server, 'listening');
    } catch (cause) {
      throw new Error(`port ${port} (${serverName}) is in use: stop the process that listens on it`, { cause });
    }
    await once(server.close(), 'close');
  }
}
