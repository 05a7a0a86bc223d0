import { synthesizeSpeech } from '@/publishing/alignment/flite';
import { SAMPLE_RATE_HZ } from '@/publishing/alignment/mel-spectrum';

export const FRONT_MATTER = [
  'Copyright 2027 by Harbour Press.',
  'No part of this book may be reproduced without permission from the publisher.',
];

export const FIRST_CHAPTER = [
  'Chapter 1. The First Week.',
  'On Monday morning the team waited to hear what their new manager would change.',
  'She asked each person to describe the hardest part of the job.',
  'By Friday she had filled a notebook and changed nothing at all.',
  'People began to bring her problems that they had hidden for years.',
];

export const SECOND_CHAPTER = [
  'Chapter 2. Handing Over.',
  'Delegation starts with a clear picture of the finished result.',
  'Agree on a date, explain the budget, and then step out of the way.',
  'Mistakes will happen, and most of them cost less than your interference.',
  'Review the outcome together while the details are still fresh.',
];

export const THIRD_CHAPTER = [
  'Chapter 3. Saying No.',
  'Every new request competes with a promise that you have already made.',
  'Keep a short list on the wall, where visitors can see what would have to wait.',
  'A quick refusal is kinder than a slow and silent delay.',
  'Offer a smaller favour when you can, and a plain reason when you cannot.',
  'Your colleagues will trust a calendar that tells them the truth.',
];

export const CREDITS = [
  'Lighthouse Audio presents an unabridged recording, read for you by Samuel Grey.',
  'Visit our shop to discover more titles from this series.',
];

/** Synthesizes `sentences` one after another, and returns the samples and when each sentence starts. */
export async function buildNarration(sentences: string[]) {
  const parts: Uint8Array[] = [];
  const startSecBySentence = new Map<string, number>();
  let durationSec = 0;
  for (const sentence of sentences) {
    const { samples } = await synthesizeSpeech(sentence);
    parts.push(new Uint8Array(samples.buffer));
    startSecBySentence.set(sentence, durationSec);
    durationSec += samples.length / SAMPLE_RATE_HZ;
  }
  return { samples: new Int16Array(new Uint8Array(Buffer.concat(parts)).buffer), startSecBySentence, durationSec };
}

/** Returns the sentences whose time is missing or over half a second from their start in the narration. */
export function findMistimedSentences(
  sentences: string[],
  times: ({ startSec: number } | undefined)[],
  startSecBySentence: Map<string, number>,
) {
  return sentences.filter(
    (sentence, index) => Math.abs((times[index]?.startSec ?? Infinity) - (startSecBySentence.get(sentence) ?? 0)) > 0.5,
  );
}
