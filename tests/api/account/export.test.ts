import { exportAccountEndpoint } from '@/domain/account/account-endpoints';
import { syncEndpoint } from '@/domain/sync/sync';

import { buildCommitment, buildHighlight } from '../../support/record-builders';
import { addPasskey } from '../support/test-authenticator';
import { createTestServer, type TestMember } from '../support/test-server';

const server = createTestServer();
let member: TestMember;

beforeEach(async () => {
  member = await server.createMember();
});

function exportAccount() {
  return server.sendRequest(exportAccountEndpoint, {}, member);
}

test('includes the account and its passkeys', async () => {
  const passkey = await addPasskey(server, member);

  expect(await exportAccount()).toMatchObject({ account: { email: member.email }, passkeys: [passkey] });
});

test('includes synced records', async () => {
  const highlight = buildHighlight({ note: 'Try this on Monday', updatedAt: server.clock.nowMs });
  await server.sendRequest(syncEndpoint, { body: { cursor: 0, records: [highlight] } }, member);

  expect(Object.values((await exportAccount()).documents)).toContainEqual(expect.objectContaining(highlight));
});

test('includes a commitment with its passage and note', async () => {
  const commitment = buildCommitment({ outcome: 'well', note: 'Sam was ready.' });
  await server.sendRequest(syncEndpoint, { body: { cursor: 0, records: [commitment] } }, member);

  expect(Object.values((await exportAccount()).documents)).toContainEqual(expect.objectContaining(commitment));
});

test('includes any subcollection, also under a parent without fields', async () => {
  const path = `users/${member.uid}/journals/first/entries/monday`;
  await server.dependencies.firestore.doc(path).set({ text: 'A good day' });

  expect((await exportAccount()).documents[path]).toEqual({ text: 'A good day' });
});

test('includes nothing of another member', async () => {
  await addPasskey(server, await server.createMember({ plan: 'visionary' }));

  const { documents, passkeys } = await exportAccount();

  expect({ documents, passkeys }).toEqual({ documents: { [`users/${member.uid}`]: {} }, passkeys: [] });
});
