import { readFileSync } from 'node:fs';
import path from 'node:path';

const MIN_STORY_WORD_COUNT = 20;
const BACKGROUNDS = readFileSync(path.join(__dirname, 'backgrounds.txt'), 'utf8').trim().split('\n');

/**
 * Returns `texts` and a copy of each story among them with two sentences of backgrounds.txt. Every class then has words
 * such as "sprint" and "investor", which otherwise outweigh the problem in a story that only mentions them.
 */
export function augmentWithBackgrounds(texts: readonly string[]): string[] {
  const stories = texts.filter((text) => text.split(' ').length >= MIN_STORY_WORD_COUNT);
  const getBackground = (index: number): string | undefined => BACKGROUNDS[index % BACKGROUNDS.length];
  return [
    ...texts,
    ...stories.map((story, index) => [story, getBackground(2 * index), getBackground(2 * index + 1)].join(' ')),
  ];
}
