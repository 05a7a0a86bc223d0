import { goalSchema } from '@/domain/pathway/assessment-questions';
import { pathwayRulesSchema } from '@/domain/pathway/pathway-rules';
import { getEditableRulesEndpoint, publishPathwayRulesEndpoint } from '@/domain/pathway/rules-endpoints';
import { buildCourse, buildTitle } from '@/tests/support/catalog-builders';

import { createTestEditor, type TestEditor } from '../support/test-editor';

let editor: TestEditor;

function saveRules(itemIds: string[], expectedRevision?: string) {
  const rules = pathwayRulesSchema.parse({
    seasonNames: Object.fromEntries(goalSchema.options.map((goal) => [goal, `Season of ${goal}`])),
    maxItemCount: 6,
    rules: itemIds.map((itemId) => ({ itemId, reason: 'For everyone.' })),
  });
  return editor.client.sendRequest(publishPathwayRulesEndpoint, { body: { ...rules, expectedRevision } });
}

const getEditableRules = () => editor.client.sendRequest(getEditableRulesEndpoint, {});

beforeEach(async () => {
  editor = await createTestEditor();
  await editor.server.catalog.saveItems([buildTitle(), buildCourse()]);
});

test('the rules are null before the first save', async () => {
  expect((await getEditableRules()).definition).toBeNull();
});

test('the revision of absent rules allows the first save', async () => {
  expect(await saveRules(['test-title'], (await getEditableRules()).revision)).toMatchObject({ outcome: 'created' });
});

test('a save returns the revision for the next one', async () => {
  const { revision } = await saveRules(['test-title']);

  expect(await saveRules(['test-course'], revision)).toMatchObject({ outcome: 'updated' });
});

test('a save is refused after another editor changed the rules', async () => {
  const { revision } = await getEditableRules();
  await saveRules(['test-title']);

  await expect(saveRules(['test-course'], revision)).rejects.toMatchObject({ status: 409, code: 'revision_conflict' });
});

test('a refusal names the field of an unknown item', async () => {
  await expect(saveRules(['test-title', 'missing'])).rejects.toMatchObject({ fieldPaths: ['rules.1.itemId'] });
});
