import { randomUUID } from 'node:crypto';

import type { ScopeSelection } from '@/domain/companion/companion';
import {
  askQuestionEndpoint,
  deleteThreadEndpoint,
  getThreadEndpoint,
  getUsageEndpoint,
  listThreadsEndpoint,
  reportAnswerEndpoint,
} from '@/domain/companion/companion-endpoints';
import { createMediaUrlEndpoint } from '@/domain/media/media';

import { buildChapter, MANAGING_CHAPTERS } from '../../support/companion-books';
import { buildEpub, type TestChapter } from '../../support/epub-builder';
import { createTestEditor, type TestEditor } from '../support/test-editor';
import type { TestMember, TestServer } from '../support/test-server';

const params = { threadId: 'thread-1' };

let editor: TestEditor;
let server: TestServer;
let member: TestMember;

function publishBook(id: string, chapters: TestChapter[]) {
  return editor.publishFiles({ 'book.epub': buildEpub({ chapters }), 'title.yaml': `id: ${id}` });
}

function askQuestion(text: string, overrides: Partial<ScopeSelection> & { messageId?: string } = {}, sender = member) {
  const body = { scope: 'general', messageId: randomUUID(), text, ...overrides } as const;
  return server.sendRequest(askQuestionEndpoint, { params, body }, sender);
}

async function reportAnswer(reporter: TestMember) {
  const messageId = (await askQuestion('anger')).messages[1]!.id;
  await server.sendRequest(
    reportAnswerEndpoint,
    { params: { ...params, messageId }, body: { reason: 'misleading' } },
    reporter,
  );
  return messageId;
}

const getThread = (reader = member) => server.sendRequest(getThreadEndpoint, { params }, reader);
const getRemainingCount = async () => (await server.sendRequest(getUsageEndpoint, {}, member)).remainingCount;

beforeAll(async () => {
  editor = await createTestEditor();
  server = editor.server;
  await publishBook('handing-over', MANAGING_CHAPTERS);
});

beforeEach(async () => {
  member = await server.createMember({ plan: 'explorer' });
});

describe('threads', () => {
  test('stores the question and the cited reply', async () => {
    await askQuestion('anger');

    expect(await getThread()).toMatchObject({
      messages: [
        { role: 'user', text: 'anger' },
        { role: 'assistant', citations: [{ chapterName: 'Keeping Cool' }] },
      ],
      items: [{ name: 'Handing Over' }],
    });
  });

  test('lists a thread under its first question', async () => {
    await askQuestion('anger', { scope: 'book', scopeId: 'handing-over' });
    await askQuestion('trust', { scope: 'book', scopeId: 'handing-over' });

    const { threads } = await server.sendRequest(listThreadsEndpoint, {}, member);

    expect(threads).toMatchObject([{ firstQuestion: 'anger', scopeName: 'Handing Over' }]);
  });

  test('deletes a thread with its messages', async () => {
    await askQuestion('anger');

    await server.sendRequest(deleteThreadEndpoint, { params }, member);

    await expect(getThread()).rejects.toMatchObject({ status: 404 });
  });

  test("refuses a question in a scope other than the thread's", async () => {
    await askQuestion('anger');

    await expect(askQuestion('anger', { scope: 'book', scopeId: 'handing-over' })).rejects.toMatchObject({
      status: 409,
    });
  });

  test.each([
    ['a blank question', '  ', {}],
    ['a question of 1,001 characters', 'a'.repeat(1001), {}],
    ['Book scope without a title', 'anger', { scope: 'book' } as const],
    ['a body that sets the plan', 'anger', { plan: 'visionary' } as object],
  ])('refuses %s', async (_description, text, overrides) => {
    await expect(askQuestion(text, overrides)).rejects.toMatchObject({ status: 400 });
  });

  test('answers a question of 1,000 characters', async () => {
    expect((await askQuestion('anger '.repeat(200).slice(0, 1000))).messages).toHaveLength(2);
  });

  test('withholds stored quotations after the plan lapses', async () => {
    await askQuestion('anger');

    await server.dependencies.firestore.doc(`users/${member.uid}`).update({ planGrants: {} });

    expect((await getThread()).messages[1]).toMatchObject({ citations: [], lockedTitleIds: ['handing-over'] });
  });
});

describe('ownership', () => {
  let otherMember: TestMember;

  beforeEach(async () => {
    otherMember = await server.createMember({ plan: 'explorer' });
    await askQuestion('anger');
  });

  test('a guest cannot read a thread', async () => {
    await expect(server.sendRequest(getThreadEndpoint, { params })).rejects.toMatchObject({ status: 401 });
  });

  test('another member cannot read a thread', async () => {
    await expect(getThread(otherMember)).rejects.toMatchObject({ status: 404 });
  });

  test('another member cannot list a thread', async () => {
    expect(await server.sendRequest(listThreadsEndpoint, {}, otherMember)).toEqual({ threads: [] });
  });

  test('another member cannot add to a thread', async () => {
    await askQuestion('trust', {}, otherMember);

    expect((await getThread()).messages).toHaveLength(2);
  });

  test('another member cannot delete a thread', async () => {
    await server.sendRequest(deleteThreadEndpoint, { params }, otherMember);

    expect((await getThread()).messages).toHaveLength(2);
  });

  test('another member cannot report its answer', async () => {
    await expect(reportAnswer(otherMember)).rejects.toMatchObject({ status: 404 });
  });
});

describe('daily limit', () => {
  test('answers exactly 20 of 50 concurrent questions', async () => {
    const statuses = await Promise.all(
      Array.from({ length: 50 }, () =>
        askQuestion('anger').then(
          () => 200,
          (error) => error.status,
        ),
      ),
    );

    expect(statuses.sort()).toEqual([...Array(20).fill(200), ...Array(30).fill(429)]);
  });

  test('is 200 on Visionary', async () => {
    const { usage } = await askQuestion('anger', {}, await server.createMember({ plan: 'visionary' }));

    expect(usage).toMatchObject({ limit: 200, remainingCount: 199 });
  });

  test('does not count a failed request', async () => {
    await expect(askQuestion('anger', { scope: 'book', scopeId: 'unknown' })).rejects.toMatchObject({ status: 404 });

    expect(await getRemainingCount()).toBe(20);
  });

  test.each(['Hello!', 'Thanks, that helps'])('does not count "%s"', async (text) => {
    await askQuestion(text);

    expect(await getRemainingCount()).toBe(20);
  });

  test('counts a repeated request once', async () => {
    await askQuestion('anger', { messageId: 'message-1' });
    await askQuestion('anger', { messageId: 'message-1' });

    expect(await getRemainingCount()).toBe(19);
  });

  test('is not restored by deleting the thread', async () => {
    await askQuestion('anger');

    await server.sendRequest(deleteThreadEndpoint, { params }, member);

    expect(await getRemainingCount()).toBe(19);
  });

  test('resets at midnight UTC', async () => {
    await askQuestion('anger');

    server.clock.advanceTime(new Date(server.clock.getNowMs()).setUTCHours(24, 0, 0, 0) - server.clock.getNowMs());

    expect(await getRemainingCount()).toBe(20);
  });
});

describe('index', () => {
  const findIndexKey = async (titleId: string) =>
    (await server.dependencies.objectStore.listKeys(`companion/${titleId}/`))[0]!;

  test('is never signed by the media route', async () => {
    const request = server.sendRequest(
      createMediaUrlEndpoint,
      { body: { fileKey: await findIndexKey('handing-over') } },
      member,
    );

    await expect(request).rejects.toMatchObject({ status: 404 });
  });

  test('follows a new version of a title', async () => {
    await publishBook('orchards', [buildChapter('Pruning', 'Prune the orchard in winter.')]);
    await askQuestion('orchard');
    await publishBook('orchards', [buildChapter('Pruning', 'Prune the orchard in spring.')]);

    const { messages } = await askQuestion('orchard');

    expect(messages.at(-1)).toMatchObject({ citations: [{ snippet: 'Prune the orchard in spring.' }] });
  });

  test('is rebuilt when it is missing', async () => {
    const chapters = [buildChapter('Hives', 'Bees swarm in May.')];
    await publishBook('hives', chapters);
    await server.dependencies.objectStore.deleteObject(await findIndexKey('hives'));

    expect((await askQuestion('bees')).messages[1]).toMatchObject({ citations: [{ snippet: 'Bees swarm in May.' }] });
  });
});
