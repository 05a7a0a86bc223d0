import { encodeSentences, splitIntoBatches } from '@/functions/src/companion/situations/sentence-encoder';

const LONG_SENTENCE = 'we have a large order due at the end of the month and two people are off sick, '.repeat(5);

test('puts sentences of similar length in one batch', () => {
  expect(splitIntoBatches(['he is late again.', 'what now?'])).toEqual([['what now?', 'he is late again.']]);
});

test('puts a much longer sentence in its own batch', () => {
  expect(splitIntoBatches(['he is late.', LONG_SENTENCE, 'what now?'])).toEqual([
    ['what now?', 'he is late.'],
    [LONG_SENTENCE],
  ]);
});

test('returns the embeddings of several batches in the order of the sentences', async () => {
  const embeddings = await encodeSentences([LONG_SENTENCE, 'what now?']);

  expect(embeddings).toEqual([...(await encodeSentences([LONG_SENTENCE])), ...(await encodeSentences(['what now?']))]);
});
