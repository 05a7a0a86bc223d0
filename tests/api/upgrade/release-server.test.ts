import { getAccountEndpoint } from '@/domain/account/account';
import { exportAccountEndpoint } from '@/domain/account/account-endpoints';
import { listPasskeysEndpoint } from '@/domain/auth/passkeys';
import { getSubscriptionEndpoint, listPurchasesEndpoint } from '@/domain/billing/billing';
import { searchCatalogEndpoint } from '@/domain/catalog/catalog-endpoints';
import { askQuestionEndpoint, getThreadEndpoint } from '@/domain/companion/companion-endpoints';
import { listReportsEndpoint } from '@/domain/companion/insight-endpoints';
import { scoreAssessmentEndpoint } from '@/domain/pathway/pathway-endpoints';
import { buildAnswers } from '@/tests/support/pathway-builders';
import { createReleaseDevice } from '@/tests/support/release-fixtures';
import { TestDevice } from '@/tests/support/test-device';

import { createReleaseServer } from '../support/release-server';
import { createTestEditor, type TestEditor } from '../support/test-editor';

let release: Awaited<ReturnType<typeof createReleaseServer>>;
let editor: TestEditor;

beforeAll(async () => {
  release = await createReleaseServer();
  editor = await createTestEditor(release.server);
});

describe('the catalog', () => {
  test('lists the ebook and the course', async () => {
    expect((await editor.searchItemIds()).sort()).toEqual(['coaching', 'handing-over']);
  });

  test('finds the ebook by its topic', async () => {
    const { items } = await release.server.sendRequest(searchCatalogEndpoint, { query: { text: 'delegation' } });

    expect(items[0]?.id).toBe('handing-over');
  });

  test('keeps the lesson IDs', async () => {
    const { lessons } = await editor.getCourse('coaching');

    expect(lessons.map(({ id }) => id)).toEqual(['coaching_ask-first', 'coaching_then-listen']);
  });

  test('serves every file of both items', async () => {
    const items = [await editor.getTitle('handing-over'), await editor.getCourse('coaching')];
    const fileKeys = items.flatMap((item) => Object.keys(item.bytesByFileKey));

    const responses = await Promise.all(fileKeys.map((fileKey) => editor.downloadFile(fileKey, release.member)));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200, 200, 200]);
  });

  test('scores an assessment with the published rules', async () => {
    const draft = await release.server.sendRequest(scoreAssessmentEndpoint, { body: { answers: buildAnswers() } });

    expect(draft.items.map(({ itemId }) => itemId)).toEqual(['handing-over', 'coaching']);
  });
});

describe('the member', () => {
  test('keeps the plan, the bought title and the phone number', async () => {
    expect(await release.server.sendRequest(getAccountEndpoint, {}, release.member)).toMatchObject({
      plan: 'visionary',
      purchasedTitleIds: ['handing-over'],
      phoneNumber: '+1 415 555 0132',
    });
  });

  test('keeps the purchase', async () => {
    const { purchases } = await release.server.sendRequest(listPurchasesEndpoint, {}, release.member);

    expect(purchases).toContainEqual(expect.objectContaining({ titleId: 'handing-over', status: 'paid' }));
  });

  test('keeps the subscription', async () => {
    expect(await release.server.sendRequest(getSubscriptionEndpoint, {}, release.member)).toMatchObject({
      subscription: { productId: 'plan.visionary.monthly' },
    });
  });

  test('keeps the passkey', async () => {
    expect(await release.server.sendRequest(listPasskeysEndpoint, {}, release.member)).toMatchObject({
      passkeys: [{ deviceName: 'iPhone' }],
    });
  });

  test('can export every record', async () => {
    const { documents } = await release.server.sendRequest(exportAccountEndpoint, {}, release.member);

    expect(JSON.stringify(documents)).toContain('Try this with Priya.');
  });
});

describe('the companion', () => {
  test('opens the thread with its citations', async () => {
    const params = { threadId: 'thread-1' };

    const { messages } = await release.server.sendRequest(getThreadEndpoint, { params }, release.member);

    expect(messages).toMatchObject([
      { text: 'How does delegation start?' },
      { isReported: true, citations: [{ cfiRange: 'epubcfi(/6/2!/4/4[p0],/1:0,/1:133)' }, { startSec: 5 }] },
    ]);
  });

  test('lists the report', async () => {
    const { reports } = await editor.client.sendRequest(listReportsEndpoint, { query: { status: 'open' } });

    expect(reports).toMatchObject([{ question: 'How does delegation start?', reason: 'irrelevant' }]);
  });

  test('answers from the ebook without republishing', async () => {
    const body = {
      scope: 'book',
      scopeId: 'handing-over',
      messageId: 'q',
      text: 'How does delegation start?',
    } as const;
    const params = { threadId: 'thread-2' };

    const { messages } = await release.server.sendRequest(askQuestionEndpoint, { params, body }, release.member);

    expect(JSON.stringify(messages.at(-1))).toContain('Delegation starts with a clear picture');
  });
});

test("a new phone receives the server's records and those that the upgraded phone had not sent", async () => {
  const { member, connectDevice } = await createReleaseServer();
  const upgradedDevice = await connectDevice(createReleaseDevice('member', { uid: member.uid })).launchApp();
  await upgradedDevice.services.sync.syncRecords();

  const newDevice = await connectDevice(new TestDevice(undefined, member.uid)).launchApp();
  await newDevice.services.sync.syncRecords();

  const { progress, session, highlight, bookmark, savedTitle, follow } = newDevice.services.records.store.getState();
  expect([progress, session, highlight, bookmark, savedTitle, follow].map(({ size }) => size)).toEqual([
    3, 1, 2, 2, 2, 1,
  ]);
});
