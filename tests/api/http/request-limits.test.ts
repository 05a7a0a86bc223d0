import { z } from 'zod';

import { createAdminRoutes } from '@/functions/src/create-admin-api';
import { createApiRoutes } from '@/functions/src/create-api';

import { createTestServer } from '../support/test-server';

const server = createTestServer();

describe('the guest rate limit', () => {
  const ASSOCIATION_PATH = '/.well-known/assetlinks.json';

  async function sendFrom(address: string, path = ASSOCIATION_PATH, init: RequestInit = {}) {
    return (await server.fetch(`http://api.test${path}`, { ...init, headers: { 'X-Forwarded-For': address } })).status;
  }

  beforeEach(async () => {
    server.clock.nowMs += 60_000;
    for (let count = 0; count < 599; count += 1) await sendFrom('192.0.2.1');
  });

  test('admits 600 requests of an address in a minute', async () => {
    expect([await sendFrom('192.0.2.1'), await sendFrom('192.0.2.1')]).toEqual([200, 429]);
  });

  describe('once reached', () => {
    beforeEach(() => sendFrom('192.0.2.1'));

    test('refuses a sample', async () => {
      const body = JSON.stringify({ itemId: 'test-title', format: 'ebook' });

      expect(await sendFrom('192.0.2.1', '/v1/sample-urls', { method: 'POST', body })).toBe(429);
    });

    test('ignores a forged entry of X-Forwarded-For', async () => {
      expect(await sendFrom('192.0.2.2, 192.0.2.1')).toBe(429);
    });

    test('admits another address', async () => {
      expect(await sendFrom('192.0.2.2')).toBe(200);
    });

    test('admits the address in the next minute', async () => {
      server.clock.nowMs += 60_000;

      expect(await sendFrom('192.0.2.1')).toBe(200);
    });

    test('does not apply to a store’s webhook', async () => {
      expect(await sendFrom('192.0.2.1', '/v1/billing/webhooks/none', { method: 'POST', body: '{}' })).not.toBe(429);
    });
  });
});

test('400 KB of invalid finishedItemIds gets an error below 5 KB', async () => {
  const body = JSON.stringify({ answers: {}, finishedItemIds: Array(200_000).fill(0) });

  const response = await server.fetch('http://api.test/v1/assessment-scores', { method: 'POST', body });

  expect((await response.text()).length).toBeLessThan(5000);
});

/** Returns the path of each array without `maxItems` in a JSON Schema. */
function findUnboundedArrays(node: unknown, path: string): string[] {
  if (typeof node !== 'object' || node === null) return [];
  const isUnbounded = 'type' in node && node.type === 'array' && !('maxItems' in node);
  const childPaths = Object.entries(node).flatMap(([key, child]) => findUnboundedArrays(child, `${path}.${key}`));
  return isUnbounded ? [path, ...childPaths] : childPaths;
}

test('every array in a request has a maximum length', () => {
  const routes = [...createApiRoutes(server.dependencies), ...createAdminRoutes(server.dependencies)];

  const paths = routes.flatMap(({ endpoint }) =>
    findUnboundedArrays(z.toJSONSchema(endpoint.request, { io: 'input' }), endpoint.path),
  );

  expect(paths).toEqual([]);
});
