import { syncEndpoint } from '@/domain/sync/sync';
import { syncRecords } from '@/functions/src/sync/sync-records';
import type { FakeServer } from '@/tests/support/fake-server';
import { flushPromises } from '@/tests/support/flush-promises';

/** Blocks the sync responses of `server` until the returned function is called. */
export function delaySyncResponses(server: FakeServer) {
  let resolveDelay = () => {};
  const delay = new Promise<void>((resolve) => (resolveDelay = resolve));
  server.setHandler(syncEndpoint, async ({ body }) => {
    await delay;
    return syncRecords(server.getSyncStore(), body, server.clock.getNowMs());
  });
  return async function releaseResponses() {
    resolveDelay();
    await flushPromises();
  };
}
