import { syncEndpoint } from '@/domain/sync/sync';

import {
  buildBookmark,
  buildCommitment,
  buildFollow,
  buildHighlight,
  buildProgress,
  buildSavedTitle,
  buildSession,
} from '../../support/record-builders';
import { createTestServer, type TestMember } from '../support/test-server';

const server = createTestServer();
let member: TestMember;

beforeEach(async () => {
  member = await server.createMember();
});

function sendSync(records: unknown[], cursor = 0, sender = member) {
  return server.sendRequest(syncEndpoint, { body: { records, cursor } }, sender);
}

async function sendFirstReleaseSync() {
  const headers = { Authorization: `Bearer ${member.idToken}` };
  const body = JSON.stringify({ records: [], cursor: 0 });
  return (await server.fetch('http://api.test/v1/sync', { method: 'POST', headers, body })).json();
}

function buildHighlights(count: number, idPrefix = 'highlight') {
  return Array.from({ length: count }, (_, index) => buildHighlight({ id: `${idPrefix}-${index}` }));
}

test('returns all six kinds of record to another device', async () => {
  const records = [
    buildProgress(),
    buildSession(),
    buildHighlight(),
    buildBookmark(),
    buildSavedTitle(),
    buildFollow(),
  ];
  await sendSync(records);

  expect((await sendSync([])).changes).toEqual(records);
});

test('returns only the changes after the cursor', async () => {
  const { cursor } = await sendSync([buildProgress()]);
  await sendSync([buildHighlight()]);

  expect((await sendSync([], cursor)).changes).toEqual([buildHighlight()]);
});

test('the latest write wins over the furthest position', async () => {
  await sendSync([buildProgress({ percent: 80, updatedAt: 1000 })]);
  await sendSync([buildProgress({ percent: 20, updatedAt: 2000 })]);

  expect((await sendSync([])).changes).toMatchObject([{ percent: 20 }]);
});

test('returns the stored record to an up-to-date device whose write lost', async () => {
  const { cursor } = await sendSync([buildProgress({ percent: 20, updatedAt: 2000 })]);

  const { changes } = await sendSync([buildProgress({ percent: 80, updatedAt: 1000 })], cursor);

  expect(changes).toMatchObject([{ percent: 20 }]);
});

test('a repeated request does not advance the cursor', async () => {
  await sendSync([buildProgress()]);

  expect((await sendSync([buildProgress()])).cursor).toBe(1);
});

test('refuses a record dated after the server time', async () => {
  const response = await sendSync([buildProgress({ updatedAt: server.clock.getNowMs() + 1 })]);

  expect(response).toMatchObject({ results: [{ status: 'future_timestamp' }], changes: [] });
});

test('an invalid record does not block the others', async () => {
  const { results } = await sendSync([buildHighlight({ note: 'a'.repeat(5001) }), buildProgress()]);

  expect(results).toEqual([{ status: 'invalid', message: expect.stringContaining('note') }, { status: 'merged' }]);
});

test('pages more than 500 changes', async () => {
  for (const idPrefix of ['a', 'b', 'c']) await sendSync(buildHighlights(170, idPrefix));

  const firstPage = await sendSync([]);
  const secondPage = await sendSync([], firstPage.cursor);

  expect([firstPage, secondPage].map((page) => [page.changes.length, page.hasMore])).toEqual([
    [500, true],
    [10, false],
  ]);
});

test('restarts from the beginning for a cursor beyond the revision', async () => {
  await sendSync([buildProgress()]);

  expect(await sendSync([], 99)).toMatchObject({ changes: [buildProgress()], cursor: 1 });
});

test('refuses more than 200 records', async () => {
  await expect(sendSync(buildHighlights(201))).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining('200'),
  });
});

test('refuses a body over 1 MB', async () => {
  await expect(sendSync(['a'.repeat(1_000_000)])).rejects.toMatchObject({ status: 413, code: 'body_too_large' });
});

test('stores a note that ends in half an emoji, with the rest of its batch', async () => {
  await sendSync([buildHighlight({ note: 'Well done 🎉 \ud83d' }), buildProgress()]);

  expect((await sendSync([])).changes).toMatchObject([{ note: 'Well done 🎉 \ufffd' }, { kind: 'progress' }]);
});

test('keeps edits of different fields', async () => {
  const version = { updatedAt: 2000, deviceId: 'device-b' };
  await sendSync([buildHighlight({ note: 'Try this', fieldVersions: { note: version } })]);

  const { changes } = await sendSync([buildHighlight({ color: 'pink', fieldVersions: { color: version } })]);

  expect(changes).toMatchObject([{ note: 'Try this', color: 'pink' }]);
});

test('refuses a field edit dated after the server time', async () => {
  const version = { updatedAt: server.clock.getNowMs() + 1, deviceId: 'device-b' };

  const { results } = await sendSync([buildHighlight({ fieldVersions: { note: version } })]);

  expect(results).toEqual([{ status: 'future_timestamp' }]);
});

test.each([
  ['kind', { kind: 'reflection' }, 'reflection'],
  ['value', { color: 'purple' }, 'color'],
  ['field', { tags: [['nested']] }, 'tags'],
  ['field version', { fieldVersions: { id: { updatedAt: 1, deviceId: 'a' } } }, 'fieldVersions'],
])('refuses to store an unknown %s, and names it', async (_part, fields, name) => {
  expect(await sendSync([{ ...buildHighlight(), ...fields }])).toMatchObject({
    results: [{ status: 'invalid', message: expect.stringContaining(name) }],
    changes: [],
  });
});

describe('with documents that another release stored', () => {
  const unknownRecord = { kind: 'reflection', id: 'one', updatedAt: 1000, deviceId: 'device-z', mood: 'calm' };
  const purpleHighlight = { ...buildHighlight(), color: 'purple', tags: ['team'] };

  beforeEach(async () => {
    const user = server.dependencies.firestore.doc(`users/${member.uid}`);
    await user
      .collection('records')
      .doc('reflection:one')
      .set({ ...unknownRecord, revision: 1 });
    await user
      .collection('records')
      .doc('highlight:highlight-1')
      .set({ ...purpleHighlight, revision: 2 });
    await user.collection('sync').doc('state').set({ revision: 2 });
  });

  test('returns them whole', async () => {
    expect((await sendSync([])).changes).toEqual([unknownRecord, purpleHighlight]);
  });

  test('keeps an unknown value and field through an edit', async () => {
    const fieldVersions = { note: { updatedAt: 2000, deviceId: 'device-b' } };

    const { changes } = await sendSync([{ ...purpleHighlight, note: 'Try this', fieldVersions }], 2);

    expect(changes).toMatchObject([{ color: 'purple', tags: ['team'], note: 'Try this' }]);
  });

  test('sends release 1.0, which has no version header, only what it can read', async () => {
    expect((await sendFirstReleaseSync()).changes).toEqual([buildHighlight({ color: 'yellow' })]);
  });
});

describe('ownership', () => {
  describe.each([buildHighlight(), buildCommitment()])('of a $kind', (record) => {
    beforeEach(() => sendSync([record]));

    test('another member does not receive it', async () => {
      expect((await sendSync([], 0, await server.createMember())).changes).toEqual([]);
    });

    test('another member who sends the same record ID and userId does not change it', async () => {
      const deletion = { ...record, deletedAt: 2000, updatedAt: 2000, userId: member.uid };
      await sendSync([deletion], 0, await server.createMember());

      expect((await sendSync([])).changes).toEqual([record]);
    });
  });

  test.each(['plan', 'editor', 'uid'])('refuses a body that carries "%s"', async (fieldName) => {
    const body = { records: [], cursor: 0, [fieldName]: 'visionary' };

    await expect(server.sendRequest(syncEndpoint, { body }, member)).rejects.toMatchObject({ status: 400 });
  });
});
