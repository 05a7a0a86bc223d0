import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { FilePath } from '@/services/files/file-store';

import { FakeServer, MEMBER_UID } from './fake-server';
import { TestDevice } from './test-device';

interface DeviceFixture {
  writtenAt: number;
  values: Record<string, unknown>;
  /** Base64 content by path. */
  files: Record<string, string>;
}

/** Reads a file of tests/fixtures/release-1.0, whose README lists the contents, as the data of the member `uid`. */
export function readReleaseFixture(name: 'server' | 'member-device' | 'guest-device', uid = MEMBER_UID) {
  return readFileSync(path.join(__dirname, `../fixtures/release-1.0/${name}.json`), 'utf8')
    .replaceAll(MEMBER_UID, uid)
    .replaceAll(hash('sha256', MEMBER_UID), hash('sha256', uid));
}

/** Returns a phone, not yet launched, that holds what release 1.0 stored. Its clock is set to when that was. */
export function createReleaseDevice(owner: 'member' | 'guest', { server = new FakeServer(), uid = MEMBER_UID } = {}) {
  const { writtenAt, values, files }: DeviceFixture = JSON.parse(readReleaseFixture(`${owner}-device`, uid));
  const device = new TestDevice(server, owner === 'member' ? uid : null);
  server.clock.nowMs = writtenAt;
  for (const [key, value] of Object.entries(values)) device.storage.values.set(key, JSON.stringify(value));
  for (const [filePath, content] of Object.entries(files)) {
    device.fileStore.files.set(filePath as FilePath, {
      content: Buffer.from(content, 'base64'),
      modifiedAtMs: writtenAt,
    });
  }
  return device;
}
