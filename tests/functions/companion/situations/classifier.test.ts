import { classifyConversation, classifyQuery } from '@/functions/src/companion/situations/classifier';
import { rankSituations } from '@/functions/src/companion/situations/rank-sections';
import { findSafetySituation } from '@/functions/src/companion/situations/safety';

const MEETINGS_MESSAGE = 'My calendar is wall to wall meetings and most of them are pointless.';

async function findFirstSituationId(...messages: string[]) {
  return rankSituations(await classifyConversation(messages))[0]?.situation.id;
}

test('names the situation of a message', async () => {
  expect(await findFirstSituationId(MEETINGS_MESSAGE)).toBe('too-many-meetings');
});

test('keeps the situation for a follow-up that has no topic of its own', async () => {
  expect(await findFirstSituationId(MEETINGS_MESSAGE, 'And what if that doesn’t work?')).toBe('too-many-meetings');
});

test('changes the situation when the next message has another topic', async () => {
  expect(await findFirstSituationId(MEETINGS_MESSAGE, 'What should I ask in a reference check?')).toBe('references');
});

test('gives the same result whatever the case, quotation marks and spacing', async () => {
  expect(await classifyConversation(['I CAN’T  stop\nchecking their work'])).toEqual(
    await classifyConversation(["i can't stop checking their work"]),
  );
});

test('classifies a message that is not about work as off-topic', async () => {
  const classification = await classifyConversation(['What is a good recipe for banana bread?']);

  expect(classification.get('off-topic')).toBeGreaterThan(0.5);
});

test('classifies a search query', () => {
  expect(rankSituations(classifyQuery('micromanaging'))[0]?.situation.id).toBe('micromanaging');
});

describe('findSafetySituation', () => {
  async function findSafetySituationId(text: string) {
    return findSafetySituation(text, await classifyConversation([text]))?.id;
  }

  test('finds an indirect message', async () => {
    expect(await findSafetySituationId('He told me everyone would be better off without him.')).toBe('self-harm');
  });

  test('finds explicit wording in a message that is mostly about another situation', async () => {
    expect(await findSafetySituationId(`${MEETINGS_MESSAGE} One attendee makes racist remarks.`)).toBe(
      'discrimination',
    );
  });

  test('ignores a figure of speech', async () => {
    expect(await findSafetySituationId('These status meetings are killing me.')).toBeUndefined();
  });
});
