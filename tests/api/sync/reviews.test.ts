import { deleteAccountEndpoint, exportAccountEndpoint } from '@/domain/account/account-endpoints';
import { syncEndpoint } from '@/domain/sync/sync';
import { buildReview, buildSchedule } from '@/tests/support/record-builders';

import { dumpDocuments } from '../support/account-helpers';
import { createTestServer, type TestMember } from '../support/test-server';

const REVIEW = buildReview({ id: 'test-title:idea-1' });
const server = createTestServer();
let owner: TestMember;

function sendSync(member: TestMember, records: unknown[] = []) {
  return server.sendRequest(syncEndpoint, { body: { cursor: 0, records } }, member);
}

beforeEach(async () => {
  owner = await server.createMember();
  await sendSync(owner, [REVIEW]);
});

test('another member does not receive a review', async () => {
  expect((await sendSync(await server.createMember())).changes).toEqual([]);
});

test('another member who sends the same ID does not change a review', async () => {
  await sendSync(await server.createMember(), [{ ...REVIEW, retiredDate: '2027-03-01', updatedAt: 2000 }]);

  expect((await sendSync(owner)).changes).toEqual([REVIEW]);
});

test.each([
  ['text', { explanation: 'Guide text' }],
  ['a difficulty of 0', { schedule: buildSchedule({ difficulty: 0 }) }],
])('a review with %s is invalid', async (_name, fields) => {
  const { results } = await sendSync(owner, [{ ...REVIEW, ...fields, updatedAt: 2000 }]);

  expect(results).toMatchObject([{ status: 'invalid' }]);
});

test('the export includes reviews', async () => {
  const { documents } = await server.sendRequest(exportAccountEndpoint, {}, owner);

  expect(Object.values(documents)).toContainEqual(expect.objectContaining(REVIEW));
});

test('deleting the account deletes its reviews', async () => {
  await server.sendRequest(deleteAccountEndpoint, {}, owner);

  const lines = await dumpDocuments(server.dependencies.firestore);
  expect(lines.filter((line) => line.includes(owner.uid))).toEqual([]);
});
