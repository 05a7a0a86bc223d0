import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { parse } from 'yaml';

import { scoreAssessment } from '@/domain/pathway/assessment';
import { QUESTIONS } from '@/domain/pathway/assessment-questions';
import { pathwayRulesSchema, selectPathwayItems } from '@/domain/pathway/pathway-rules';

import { buildAnswers } from '../../support/pathway-builders';

const sampleRules = pathwayRulesSchema.parse(parse(readFileSync('dev/sample-catalog/pathway-rules.yaml', 'utf8')));
const sampleItems = [...new Set(sampleRules.rules.map((rule) => rule.itemId))].map((id) => ({
  id,
  kind: 'title' as const,
}));

function selectItemIds(valueById: Record<string, number>, candidates = sampleItems) {
  return selectPathwayItems(sampleRules, scoreAssessment(buildAnswers(valueById)), candidates).map(
    (item) => item.itemId,
  );
}

describe('scoring', () => {
  test('there are twelve questions', () => {
    expect(QUESTIONS).toHaveLength(12);
  });

  test('the chosen main goal ranks first although other answers score other goals', () => {
    const answers = buildAnswers({ 'main-goal': 1, 'focus-habit': 4, 'team-need': 3, 'feedback-habit': 0 });

    expect(scoreAssessment(answers).goals).toEqual(['focus', 'feedback', 'decisions']);
  });

  test.each([
    [0, 1, 'emerging'],
    [1, 1, 'developing'],
    [3, 1, 'established'],
    [3, 3, 'executive'],
  ])('experience %i with team size %i is the %s stage', (experience, teamSize, expectedStage) => {
    expect(scoreAssessment(buildAnswers({ experience, 'team-size': teamSize })).stage).toBe(expectedStage);
  });
});

describe('the sample rules', () => {
  test.each([
    ['goal', { 'main-goal': 3 }, 'hand-it-over'],
    ['role', { role: 3 }, 'what-we-will-not-do'],
    ['stage', { experience: 3, 'team-size': 1 }, 'the-long-middle'],
  ])('another %s changes the pathway', (_factor, valueById, expectedItemId) => {
    const defaultIds = selectItemIds({ aspiration: 3 });

    const addedIds = selectItemIds({ aspiration: 3, ...valueById }).filter((id) => !defaultIds.includes(id));

    expect(addedIds).toContain(expectedItemId);
  });

  test('every valid set of answers gives a non-empty pathway without duplicates', () => {
    const valuesArbitrary = fc.record(
      Object.fromEntries(QUESTIONS.map(({ id, options }) => [id, fc.nat(options.length - 1)])),
    );

    const property = fc.property(valuesArbitrary, (valueById) => {
      const itemIds = selectItemIds(valueById);
      expect(itemIds.length).toBeGreaterThan(0);
      expect(itemIds).toEqual([...new Set(itemIds)]);
    });

    fc.assert(property, { seed: 20270301, numRuns: 2000 });
  });

  test('falls back to other items when every match is finished or unlisted', () => {
    expect(selectItemIds({}, [{ id: 'new-title', kind: 'title' }])).toEqual(['new-title']);
  });
});

test('refuses rules that leave a profile without items, and names the profile', () => {
  const rules = [{ itemId: 'hand-it-over', reason: 'For managers.', roles: ['manager'] }];

  const { error } = pathwayRulesSchema.safeParse({ ...sampleRules, rules });

  expect(error?.issues[0]?.message).toBe('no rule applies to goal "feedback", role "contributor" and stage "emerging"');
});
