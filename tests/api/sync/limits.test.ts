import { syncEndpoint } from '@/domain/sync/sync';

import { buildPathway } from '../../support/pathway-builders';
import { buildHighlight } from '../../support/record-builders';
import { createTestServer, type TestMember } from '../support/test-server';

const LIMIT_RESULT = { status: 'invalid', code: 'limit_exceeded' };
const server = createTestServer();

async function sendRecords(member: TestMember, records: unknown[]) {
  return (await server.sendRequest(syncEndpoint, { body: { records, cursor: 0 } }, member)).results;
}

function buildPathways(count: number) {
  return Array.from({ length: count }, (_, index) => buildPathway({ id: `pathway-${index}` }));
}

test('refuses the 26th pathway of an unverified account', async () => {
  const results = await sendRecords(await server.createMember({ emailVerified: false }), buildPathways(26));

  expect(results.slice(-2)).toMatchObject([{ status: 'merged' }, LIMIT_RESULT]);
});

test('accepts the 26th pathway of a verified account', async () => {
  const results = await sendRecords(await server.createMember(), buildPathways(26));

  expect(results.at(-1)).toEqual({ status: 'merged' });
});

describe('an unverified account that has sent over 3 MB', () => {
  const longText = 'a'.repeat(5000);
  const buildLongHighlight = (id: string) => buildHighlight({ id, text: longText, note: longText });
  let member: TestMember;

  beforeAll(async () => {
    member = await server.createMember({ emailVerified: false });
    for (const prefix of 'abcd') {
      await sendRecords(
        member,
        Array.from({ length: 80 }, (_, index) => buildLongHighlight(`${prefix}-${index}`)),
      );
    }
  });

  test('cannot add a highlight', async () => {
    expect(await sendRecords(member, [buildLongHighlight('another')])).toMatchObject([LIMIT_RESULT]);
  });

  test('can edit a stored highlight', async () => {
    const edited = { ...buildLongHighlight('a-0'), chapterName: longText.slice(0, 200), updatedAt: 5000 };

    expect(await sendRecords(member, [edited])).toEqual([{ status: 'merged' }]);
  });
});
