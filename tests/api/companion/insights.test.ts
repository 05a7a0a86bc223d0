import { millisecondsInDay } from 'date-fns/constants';
import { DocumentReference } from 'firebase-admin/firestore';

import { updateTitleEndpoint } from '@/domain/admin/admin-endpoints';
import { calculateSum } from '@/domain/common/math';
import { askQuestionEndpoint } from '@/domain/companion/companion-endpoints';
import { getInsightsEndpoint } from '@/domain/companion/insight-endpoints';
import { getCountCollection } from '@/functions/src/companion/insights/daily-counts';
import { buildEpub } from '@/tests/support/epub-builder';
import { buildGuideFile, GUIDED_CHAPTERS } from '@/tests/support/study-guide-builder';

import { createTestEditor, type TestEditor } from '../support/test-editor';
import type { TestMember } from '../support/test-server';

jest.mock('@/functions/src/log-error');

const COVERED_QUESTION = 'I keep checking on my team and they say that I micromanage';
const UNCOVERED_QUESTION = 'I must plan layoffs and severance';

let editor: TestEditor;
let member: TestMember;

function askQuestion(text: string, messageId: string) {
  const input = { params: { threadId: messageId }, body: { scope: 'general', messageId, text } } as const;
  return editor.server.sendRequest(askQuestionEndpoint, input, member);
}

/** A reply does not wait for its count. Resolves with the documents once they hold `questionCount` questions. */
function waitForCounts(questionCount: number) {
  return new Promise<object[]>((resolve, reject) => {
    const unsubscribe = getCountCollection(editor.server.dependencies.firestore).onSnapshot(({ docs }) => {
      if (calculateSum(docs.map((document) => document.get('questionCount'))) < questionCount) return;
      unsubscribe();
      resolve(docs.map((document) => document.data()));
    }, reject);
  });
}

async function getInsights(questionCount: number) {
  await waitForCounts(questionCount);
  return editor.client.sendRequest(getInsightsEndpoint, { query: { dayCount: 7 } });
}

beforeEach(async () => {
  editor = await createTestEditor();
  member = await editor.server.createMember({ plan: 'explorer' });
  await editor.publishFiles({
    'book.epub': buildEpub({ chapters: GUIDED_CHAPTERS }),
    'title.yaml': 'id: guided',
    'study-guide.yaml': buildGuideFile(),
  });
});

afterEach(() => jest.restoreAllMocks());

test('counts questions, and lists the situation that no title covers', async () => {
  await askQuestion(COVERED_QUESTION, 'first');
  await askQuestion(UNCOVERED_QUESTION, 'second');

  expect(await getInsights(2)).toEqual({
    current: { questionCount: 2, notFoundCount: 1 },
    previous: { questionCount: 0, notFoundCount: 0 },
    notFoundSituationCount: 1,
    uncoveredSituations: [{ situationId: 'layoffs', questionCount: 1, previousCount: 0 }],
  });
});

test('counts a question of 7 days ago in the previous period', async () => {
  await askQuestion(UNCOVERED_QUESTION, 'first');
  await waitForCounts(1);
  editor.server.clock.nowMs += 7 * millisecondsInDay;
  await askQuestion(UNCOVERED_QUESTION, 'second');

  expect((await getInsights(2)).uncoveredSituations).toEqual([
    { situationId: 'layoffs', questionCount: 1, previousCount: 1 },
  ]);
});

test('lists a situation that only an unlisted title covers', async () => {
  await askQuestion(COVERED_QUESTION, 'first');

  await editor.client.sendRequest(updateTitleEndpoint, { params: { itemId: 'guided' }, body: { isListed: false } });

  expect((await getInsights(1)).uncoveredSituations).toMatchObject([{ situationId: 'micromanaging' }]);
});

test.each([
  ['a repeated request once', COVERED_QUESTION, 'first'],
  ['no greeting', 'Hello', 'greeting'],
])('counts %s', async (_description, text, messageId) => {
  await askQuestion(COVERED_QUESTION, 'first');
  await askQuestion(text, messageId);
  await askQuestion(UNCOVERED_QUESTION, 'last');

  expect((await getInsights(2)).current).toEqual({ questionCount: 2, notFoundCount: 1 });
});

test('stores only numbers and situation IDs', async () => {
  await askQuestion(UNCOVERED_QUESTION, 'first');

  expect(await waitForCounts(1)).toEqual([
    {
      dayIndex: expect.any(Number),
      expireTime: expect.anything(),
      questionCount: 1,
      notFoundCount: 1,
      countsBySituationId: { layoffs: { questionCount: 1, notFoundCount: 1 } },
    },
  ]);
});

test('replies while the write of the counts is pending', async () => {
  jest.spyOn(DocumentReference.prototype, 'set').mockReturnValue(new Promise(() => undefined));

  expect((await askQuestion(COVERED_QUESTION, 'first')).messages[1]).toMatchObject({ kind: 'answer' });
});

test('repeats a failed write with the next question', async () => {
  jest.spyOn(DocumentReference.prototype, 'set').mockRejectedValueOnce(new Error('Firestore is unavailable'));

  await askQuestion(COVERED_QUESTION, 'first');
  await askQuestion(COVERED_QUESTION, 'second');

  expect((await getInsights(2)).current.questionCount).toBe(2);
});
