import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { AwsClient } from 'aws4fetch';
import which from 'which';

import { LOOPBACK_HOST } from '@/dev/addresses';

const BUCKET_NAME = 'cairnway';
const POLL_INTERVAL_MS = 250;
const START_TIMEOUT_MS = 50_000;
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((name) => [`-${name}.port`, `-${name}.port.grpc`]);

async function findFreePorts(portCount: number) {
  const servers = Array.from({ length: portCount }, () => createServer().listen(0, LOOPBACK_HOST));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** Retries until the server has started. */
async function createBucket(client: AwsClient, bucketUrl: string) {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const response = await client.fetch(bucketUrl, { method: 'PUT' }).catch(() => null);
    if (response?.ok) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`bucket "${bucketUrl}" was not created within ${START_TIMEOUT_MS} ms`);
}

/** Starts SeaweedFS on free loopback ports, with one bucket whose `public/` keys anyone may read. */
export async function startSeaweedFs() {
  const executablePath = await which('weed');
  const directory = await mkdtemp(path.join(tmpdir(), 'cairnway-seaweedfs-'));
  const credentials = { accessKey: randomUUID(), secretKey: randomUUID() };
  const identities = [
    { name: 'server', credentials: [credentials], actions: ['Admin', 'Read', 'Write', 'List'] },
    { name: 'anonymous', actions: [`Read:${BUCKET_NAME}/public/*`] },
  ];
  await writeFile(path.join(directory, 's3.json'), JSON.stringify({ identities }));

  const ports = await findFreePorts(PORT_FLAGS.length);
  const flags = [
    ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
    `-ip=${LOOPBACK_HOST}`,
    `-ip.bind=${LOOPBACK_HOST}`,
    `-dir=${directory}`,
    '-filer.localSocket=filer.sock',
    '-master.peers=none',
    '-master.telemetry=false',
    '-master.volumeSizeLimitMB=64',
    '-s3',
    '-s3.config=s3.json',
    '-s3.localSocket=s3.sock',
    '-s3.port.iceberg=0',
  ];
  const child = spawn(executablePath, [`-logdir=${directory}`, 'server', ...flags], {
    cwd: directory,
    stdio: 'ignore',
  });
  const childExit = once(child, 'exit');

  async function stopServer() {
    child.kill('SIGKILL');
    await childExit;
    await rm(directory, { recursive: true });
  }

  const bucketUrl = `http://${LOOPBACK_HOST}:${ports[0]}/${BUCKET_NAME}`;
  const { accessKey: accessKeyId, secretKey: secretAccessKey } = credentials;
  try {
    await createBucket(new AwsClient({ service: 's3', accessKeyId, secretAccessKey, retries: 0 }), bucketUrl);
  } catch (error) {
    await stopServer();
    throw error;
  }

  const environment = {
    S3_BUCKET_URL: bucketUrl,
    S3_REGION: 'us-east-1',
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
    PUBLIC_MEDIA_URL: bucketUrl,
  };
  return { environment, stopServer };
}
