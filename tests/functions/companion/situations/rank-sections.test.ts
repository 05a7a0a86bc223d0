import { SITUATIONS } from '@/domain/situations/taxonomy';
import {
  calculateNovelty,
  isMessageCovered,
  rankSections,
  selectCoveringSections,
} from '@/functions/src/companion/situations/rank-sections';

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

describe('selectCoveringSections', () => {
  const sections = [buildSection(['standup']), buildSection(['standup']), buildSection(['brainstorm'])];

  function selectSituationIds(probabilityById: Record<string, number>) {
    const classification = buildClassification(probabilityById);
    const selected = selectCoveringSections(classification, rankSections(classification, sections), 2);
    return selected.map(({ situationId }) => situationId);
  }

  test('adds the second situation when the first is uncertain', () => {
    expect(selectSituationIds({ standup: 0.6, brainstorm: 0.4 })).toEqual(['standup', 'brainstorm']);
  });

  test('repeats the first situation when it is nearly certain', () => {
    expect(selectSituationIds({ standup: 0.95, brainstorm: 0.05 })).toEqual(['standup', 'standup']);
  });
});

describe('calculateNovelty', () => {
  const classification = buildClassification({ standup: 0.5, brainstorm: 0.5 });

  test('returns 1 for a section that shares no tag with those shown', () => {
    expect(calculateNovelty(classification, buildSection(['brainstorm']), [buildSection(['standup'])])).toBe(1);
  });

  test('discounts a section whose situation has been shown', () => {
    expect(calculateNovelty(classification, buildSection(['standup']), [buildSection(['standup'])])).toBeCloseTo(0.2);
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

  describe('in a large catalog', () => {
    const otherIds = SITUATIONS.map(({ id }) => id).filter((id) => id !== 'pricing' && id !== 'gossip');

    test('accepts an uncovered first class when several less probable classes are covered', () => {
      const story = buildClassification({ pricing: 0.55, standup: 0.15, brainstorm: 0.15, retrospective: 0.15 });

      expect(isMessageCovered(story, [buildSection(otherIds)])).toBe(true);
    });

    test('needs more probability for a related tag than for a main tag', () => {
      const story = buildClassification({ gossip: 0.7, pricing: 0.3 });

      expect(isMessageCovered(story, [buildSection([...otherIds, 'gossip'])])).toBe(true);
      expect(isMessageCovered(story, [buildSection(otherIds, ['gossip'])])).toBe(false);
    });

    test('refuses a message whose off-topic probability is 0.2', () => {
      const offTopicClassification = buildClassification({ 'off-topic': 0.2, standup: 0.4, brainstorm: 0.4 });

      expect(isMessageCovered(offTopicClassification, [buildSection(otherIds)])).toBe(false);
    });
  });

  test('refuses a minority probability for sections that cover most situations', () => {
    const situationIds = SITUATIONS.map(({ id }) => id).filter((id) => id !== 'pricing');

    expect(isMessageCovered(classification, [buildSection(situationIds)])).toBe(false);
  });
});
