import { getAccountEndpoint } from '@/domain/account/account';
import { deleteAccountEndpoint } from '@/domain/account/account-endpoints';
import { syncEndpoint } from '@/domain/sync/sync';

import { buildHighlight } from '../../support/record-builders';
import { dumpDocuments } from '../support/account-helpers';
import { createTestServer, type TestMember } from '../support/test-server';

jest.mock('@/functions/src/log-error');

const server = createTestServer();
const { auth, firestore } = server.dependencies;
let member: TestMember;

function syncHighlight(id: string) {
  return server.sendRequest(syncEndpoint, { body: { cursor: 0, records: [buildHighlight({ id })] } }, member);
}

beforeEach(async () => {
  server.clock.nowMs = Date.now();
  member = await server.createMember();
  await syncHighlight('first');
});

afterEach(() => jest.restoreAllMocks());

test('a minute of syncs makes one Auth lookup', async () => {
  server.clock.nowMs += 60_000;
  const getUser = jest.spyOn(auth, 'getUser');

  for (const id of ['a', 'b', 'c', 'd', 'e', 'f']) {
    await syncHighlight(id);
    server.clock.nowMs += 10_000;
  }

  expect(getUser).toHaveBeenCalledTimes(1);
});

test('sync refuses a disabled account after a minute', async () => {
  await auth.updateUser(member.uid, { disabled: true });
  server.clock.nowMs += 60_000;

  await expect(syncHighlight('late')).rejects.toMatchObject({ status: 401 });
});

test('an account route refuses a disabled account at once', async () => {
  await auth.updateUser(member.uid, { disabled: true });

  await expect(server.sendRequest(getAccountEndpoint, {}, member)).rejects.toMatchObject({ status: 401 });
});

test('concurrent syncs with a cached session leave no record of a deleted account', async () => {
  await server.sendRequest(deleteAccountEndpoint, {}, member);

  await Promise.allSettled(['a', 'b'].map(syncHighlight));

  expect((await dumpDocuments(firestore)).filter((line) => line.includes(member.uid))).toEqual([]);
});

test('a failed Auth lookup is not cached', async () => {
  server.clock.nowMs += 60_000;
  jest.spyOn(auth, 'getUser').mockRejectedValueOnce(new Error('quota exceeded'));
  await expect(syncHighlight('a')).rejects.toMatchObject({ status: 503 });

  expect((await syncHighlight('a')).results).toEqual([{ status: 'merged' }]);
});
