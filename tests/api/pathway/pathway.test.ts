import { goalSchema } from '@/domain/pathway/assessment-questions';
import { scoreAssessmentEndpoint } from '@/domain/pathway/pathway-endpoints';
import { pathwayRulesSchema } from '@/domain/pathway/pathway-rules';
import { publishPathwayRulesEndpoint } from '@/domain/pathway/rules-endpoints';

import { buildCourse, buildTitle } from '../../support/catalog-builders';
import { buildAnswers } from '../../support/pathway-builders';
import { createTestServer, type TestMember } from '../support/test-server';

const server = createTestServer();
let editor: TestMember;

function publishRules(...itemIds: string[]) {
  const body = pathwayRulesSchema.parse({
    seasonNames: Object.fromEntries(goalSchema.options.map((goal) => [goal, `Season of ${goal}`])),
    maxItemCount: 6,
    rules: itemIds.map((itemId) => ({ itemId, reason: 'For everyone.' })),
  });
  return server.sendRequest(publishPathwayRulesEndpoint, { body }, editor);
}

beforeAll(async () => {
  editor = await server.createMember({ isEditor: true });
  await server.catalog.saveItems([buildTitle(), buildCourse(), buildTitle({ id: 'unlisted', isListed: false })]);
  await publishRules('test-title', 'unlisted', 'test-course');
});

test('refuses rules that name an unpublished item', async () => {
  await expect(publishRules('missing')).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining('"missing"'),
  });
});

describe('scoring', () => {
  test('gives a guest a season of listed items', async () => {
    expect(await server.sendRequest(scoreAssessmentEndpoint, { body: { answers: buildAnswers() } })).toMatchObject({
      seasonName: 'Season of feedback',
      items: [
        { itemId: 'test-title', itemType: 'title' },
        { itemId: 'test-course', itemType: 'course' },
      ],
    });
  });

  test('excludes finished items', async () => {
    const body = { answers: buildAnswers(), finishedItemIds: ['test-title'] };

    expect((await server.sendRequest(scoreAssessmentEndpoint, { body })).items).toMatchObject([
      { itemId: 'test-course' },
    ]);
  });

  test.each([
    [buildAnswers({ role: 4 }), 'questionId "role" has value 4'],
    [buildAnswers({ 'focus-habit': 1.5 }), 'questionId "focus-habit" has value 1.5'],
    [buildAnswers().slice(0, -1), 'questionId "aspiration" has no answer'],
    [[...buildAnswers(), { questionId: 'role', value: 1 }], 'questionId "role" has more than one answer'],
    [[...buildAnswers(), { questionId: 'salary', value: 1 }], 'questionId "salary" is unknown'],
  ])('answers 400 and names the question in case %#', async (answers, expectedMessage) => {
    await expect(server.sendRequest(scoreAssessmentEndpoint, { body: { answers } })).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining(expectedMessage),
    });
  });
});
