import { rateGenerality } from '@/functions/src/companion/replies/generality';
import { buildChapter, indexTestBook } from '@/tests/support/companion-books';

async function rateText(text: string) {
  const book = await indexTestBook([buildChapter('Notes on Work', text)]);
  return rateGenerality(book.text.sentences.at(-1)!);
}

test.each([
  ['particular people', 'Good leaders hear the people before a vote.', 'Good leaders hear people before the vote.'],
  ['a named person', 'Martha grows stronger with daily practice.', 'Courage grows stronger with daily practice.'],
  [
    'an action in progress',
    'A teacher is writing plain letters to parents.',
    'A teacher writes plain letters to parents.',
  ],
  [
    'a guess about the past',
    'A crew must have rested before a long march.',
    'A crew must rest before a long day of marching.',
  ],
])('rates a sentence about %s below a general one', async (_description, particularText, generalText) => {
  expect(await rateText(particularText)).toBeLessThan(await rateText(generalText));
});
