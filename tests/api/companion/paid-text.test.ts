import { randomUUID } from 'node:crypto';

import { exportAccountEndpoint } from '@/domain/account/account-endpoints';
import { updateTitleEndpoint } from '@/domain/admin/admin-endpoints';
import type { Prompt } from '@/domain/companion/companion';
import { askQuestionEndpoint, getThreadEndpoint } from '@/domain/companion/companion-endpoints';

import { MANAGING_CHAPTERS } from '../../support/companion-books';
import { buildEpub } from '../../support/epub-builder';
import { createTestEditor, type TestEditor } from '../support/test-editor';
import type { TestMember } from '../support/test-server';

const QUOTATIONS = [
  'Delegate the outcome',
  'leave the method to the person who does the work.',
  'A manager who keeps every task',
  'the slowest part of the team.',
  'The stationery cupboard is on the second floor.',
];
const GUIDE = {
  draftedBy: 'ai',
  summary: 'A secret summary.',
  sections: [
    {
      name: 'Letting Go',
      summary: 'A secret chapter summary.',
      situations: ['do-it-myself', 'micromanaging', 'redo-work'],
      ideas: QUOTATIONS.map((quotation, index) => ({
        id: `idea-${index}`,
        key: true,
        headline: 'A secret headline',
        explanation: 'A secret explanation.',
        quotation,
        action: 'A secret action.',
        question: 'A secret question?',
      })),
    },
  ],
};
const PAID_TEXT_PATTERN = new RegExp(['secret', ...QUOTATIONS].join('|'));
const QUESTION = 'I keep doing everything myself because it is quicker than delegating';
const params = { threadId: 'thread-1' };

let editor: TestEditor;
let member: TestMember;

function sendPrompt(prompt: Prompt) {
  const body = { ...prompt, scope: 'book', scopeId: 'handing-over', messageId: randomUUID() } as const;
  return editor.server.sendRequest(askQuestionEndpoint, { params, body }, member);
}

const getThread = () => editor.server.sendRequest(getThreadEndpoint, { params }, member);
const exportAccount = () => editor.server.sendRequest(exportAccountEndpoint, {}, member);
const endPlan = () => editor.server.dependencies.firestore.doc(`users/${member.uid}`).update({ planGrants: {} });
const setListing = (isListed: boolean) =>
  editor.client.sendRequest(updateTitleEndpoint, { params: { itemId: 'handing-over' }, body: { isListed } });

beforeAll(async () => {
  editor = await createTestEditor();
  await editor.publishFiles({
    'book.epub': buildEpub({ chapters: MANAGING_CHAPTERS }),
    'title.yaml': 'id: handing-over',
    'study-guide.yaml': JSON.stringify(GUIDE),
  });
});

beforeEach(async () => {
  await setListing(true);
  member = await editor.server.createMember({ plan: 'visionary' });
});

describe.each([QUESTION, 'What is this book about?'])('the reply to "%s"', (text) => {
  test('holds guide text for a member who may read the title', async () => {
    expect(JSON.stringify(await sendPrompt({ text }))).toContain('A secret explanation.');
  });

  test('holds no paid text for a member without a plan', async () => {
    await endPlan();

    expect(JSON.stringify(await sendPrompt({ text }))).not.toMatch(PAID_TEXT_PATTERN);
  });

  test('loses its paid text when the plan ends', async () => {
    await sendPrompt({ text });

    await endPlan();

    expect(JSON.stringify(await getThread())).not.toMatch(PAID_TEXT_PATTERN);
  });

  test('is exported without paid text after the plan has ended', async () => {
    await sendPrompt({ text });

    await endPlan();

    expect(JSON.stringify(await exportAccount())).not.toMatch(PAID_TEXT_PATTERN);
  });
});

test('an export holds the quotations that the member may read', async () => {
  await sendPrompt({ text: QUESTION });

  expect(JSON.stringify(await exportAccount())).toMatch(PAID_TEXT_PATTERN);
});

test('an answer from a title that was unlisted says so, and does not blame the plan', async () => {
  await sendPrompt({ text: QUESTION });

  await setListing(false);

  expect((await getThread()).messages[1]).toMatchObject({
    text: 'This answer came from Handing Over, which is no longer in the library.',
    citations: [],
    lockedTitleIds: [],
  });
});

test('a tap on "Not quite?" does not count against the limit', async () => {
  const reply = (await sendPrompt({ text: QUESTION })).messages.find((message) => message.role === 'assistant');
  const { text, situationId } = reply!.alternatives[0]!;

  expect((await sendPrompt({ text, situationId })).usage.remainingCount).toBe(199);
});

test('a situation that the last reply did not offer counts against the limit', async () => {
  await sendPrompt({ text: QUESTION });

  expect((await sendPrompt({ text: 'Hello', situationId: 'do-it-myself' })).usage.remainingCount).toBe(198);
});
