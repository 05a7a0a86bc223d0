import { isMessageCovered, rankSections } from '@/functions/src/companion/situations/rank-sections';
import { SITUATIONS } from '@/functions/src/companion/situations/taxonomy';

function buildSection(situations: string[], relatedSituations: string[] = []) {
  return { situations, relatedSituations };
}

function buildClassification(probabilityById: Record<string, number>) {
  return new Map(Object.entries(probabilityById));
}

describe('rankSections', () => {
  test('counts a related tag half', () => {
    const sections = [buildSection([], ['standup']), buildSection(['standup'])];

    expect(rankSections(buildClassification({ standup: 1 }), sections).map(({ score }) => score)).toEqual([1, 0.5]);
  });

  test('adds the probabilities of a section’s tags', () => {
    const classification = buildClassification({ standup: 0.25, brainstorm: 0.5 });

    expect(rankSections(classification, [buildSection(['standup', 'brainstorm'])])).toMatchObject([
      { score: 0.75, situationId: 'brainstorm' },
    ]);
  });

  test('omits a section without a probable tag', () => {
    expect(rankSections(buildClassification({ pricing: 1 }), [buildSection(['standup'])])).toEqual([]);
  });
});

describe('isMessageCovered', () => {
  const classification = buildClassification({ standup: 0.3, pricing: 0.7 });

  test('accepts a minority probability for sections that cover few situations', () => {
    expect(isMessageCovered(classification, [buildSection(['standup'])])).toBe(true);
  });

  test('accepts a certain situation that is only a related tag', () => {
    const situationIds = SITUATIONS.map(({ id }) => id).filter((id) => id !== 'gossip');

    expect(isMessageCovered(buildClassification({ gossip: 1 }), [buildSection(situationIds, ['gossip'])])).toBe(true);
  });

  test('refuses a minority probability for sections that cover most situations', () => {
    const situationIds = SITUATIONS.map(({ id }) => id).filter((id) => id !== 'pricing');

    expect(isMessageCovered(classification, [buildSection(situationIds)])).toBe(false);
  });
});
