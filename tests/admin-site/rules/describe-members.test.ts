import { describeProfiles } from '@/admin-site/rules/describe-members';
import { listUncoveredProfiles, type Rule } from '@/domain/pathway/pathway-rules';

function describeUncovered(...conditions: Partial<Rule>[]) {
  const rules = conditions.map((condition) => ({ itemId: 'test-title', reason: 'It fits.', ...condition }));
  return describeProfiles(listUncoveredProfiles(rules));
}

test('a rule without conditions leaves nobody out', () => {
  expect(describeUncovered({})).toEqual([]);
});

test('goals without a rule share a line', () => {
  expect(
    describeUncovered({ goals: ['feedback', 'focus', 'decisions', 'delegation', 'resilience', 'coaching'] }),
  ).toEqual(['Strategy, Trust: any role (any stage)']);
});

test('each role is named with its own stages', () => {
  expect(
    describeUncovered(
      { roles: ['contributor', 'manager'] },
      { roles: ['director'], stages: ['emerging', 'developing', 'established'] },
    ),
  ).toEqual(['Any goal: Director (Executive); Founder (any stage)']);
});
