import type { Title } from '@/domain/catalog/catalog';
import { createBookText } from '@/epub/book-text';
import { readEpub } from '@/epub/read-epub';
import { createItemText } from '@/functions/src/companion/indexing/item-text';

import { buildTitle } from './catalog-builders';
import { buildEpub, type TestChapter } from './epub-builder';

export function buildChapter(name: string, ...paragraphs: string[]): TestChapter {
  return { name, body: `<h1>${name}</h1>${paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join('\n')}` };
}

export const MANAGING_CHAPTERS = [
  buildChapter(
    'Letting Go',
    'Delegate the outcome and leave the method to the person who does the work.',
    'A manager who keeps every task becomes the slowest part of the team.',
    'The stationery cupboard is on the second floor.',
  ),
  buildChapter(
    'Keeping Cool',
    'Never make a decision in anger, because the anger passes and the decision stays.',
    'Honour the quiet colleague who brings you an unwelcome fact.',
    'The lifts stop at six.',
  ),
  buildChapter(
    'Small Steps',
    'Trust grows each time a manager keeps a small promise to the team.',
    'A broken promise should be named before anyone has to ask about it.',
    'Parking permits renew in March.',
  ),
];

export async function indexTestBook(chapters: TestChapter[], overrides: Partial<Title> = {}) {
  const book = await readEpub(buildEpub({ chapters }));
  return { book, item: buildTitle(overrides), text: createItemText(createBookText(book)) };
}
