import { findSituation, FOLLOW_UP_CLASS_ID, OFF_TOPIC_CLASS_ID, SITUATIONS } from '@/domain/situations/taxonomy';
import { extractTerms } from '@/functions/src/companion/situations/features';
import storedModel from '@/functions/src/companion/situations/model.json';
import { SituationModel } from '@/functions/src/companion/situations/situation-model';
import { augmentWithBackgrounds } from '@/functions/training/backgrounds';
import { calculateInputHash, trainSituationModel } from '@/functions/training/train-situation-model';
import { readTrainingMessages } from '@/functions/training/training-messages';

const MESSAGES = [
  { classId: 'pricing', text: 'should we raise prices', previousText: undefined },
  { classId: 'standup', text: 'the standup is dull', previousText: undefined },
];

test('the committed weights are those of the current messages; if not, run `npm run train:companion`', () => {
  expect(storedModel.inputHash).toBe(calculateInputHash(readTrainingMessages()));
});

test('a new message changes the input hash', () => {
  expect(calculateInputHash(MESSAGES)).not.toBe(calculateInputHash(MESSAGES.slice(1)));
});

test('the model has a class for each situation of the taxonomy', () => {
  const expectedIds = [...SITUATIONS.map(({ id }) => id), FOLLOW_UP_CLASS_ID, OFF_TOPIC_CLASS_ID];

  expect(storedModel.classIds.toSorted()).toEqual(expectedIds.toSorted());
});

test('every entry of nextIds is a situation', () => {
  expect(SITUATIONS.flatMap(({ nextIds }) => nextIds).filter((id) => !findSituation(id))).toEqual([]);
});

test('training twice gives the same weights', () => {
  expect(trainSituationModel(MESSAGES, () => [])).toEqual(trainSituationModel(MESSAGES, () => []));
});

test('a trained model prefers the class whose message had the stem', () => {
  const model = new SituationModel(trainSituationModel(MESSAGES, () => []));

  expect(model.classifyText('raising a price').get('pricing')).toBeGreaterThan(0.7);
});

test('a trained model prefers the class with the nearer embedding when no term is known', () => {
  const model = new SituationModel(
    trainSituationModel(MESSAGES, (text) => [text.includes('prices') ? [1, 0] : [0, 1]]),
  );

  expect(model.classifyText('huddle', [[0.2, 0.8]]).get('standup')).toBeGreaterThan(0.7);
});

describe('extractTerms', () => {
  test('repeats the question of a story', () => {
    expect(extractTerms('He left. Now what?').stems.join(' ')).toBe('he left . now what ? now what ?');
  });

  test('does not repeat a message that is one question', () => {
    expect(extractTerms('Now what?').stems.join(' ')).toBe('now what ?');
  });
});

describe('augmentWithBackgrounds', () => {
  test('adds a copy of a story with background sentences', () => {
    const story = 'He is late again today. '.repeat(4).trim();

    expect(augmentWithBackgrounds([story])).toEqual([story, expect.stringContaining('today. We are a bootstrapped')]);
  });

  test('adds no copy of a short message', () => {
    expect(augmentWithBackgrounds(['He is late.'])).toEqual(['He is late.']);
  });
});
