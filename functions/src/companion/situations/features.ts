import { stem } from 'porter2';

import { calculateSum } from '@/domain/common/math';

import type { SparseVector } from './linear-model';
import { EMBEDDING_LENGTH } from './sentence-encoder';

const TOKEN_PATTERN = /[\p{L}\p{N}]+|[.?!]/gu;
const BIGRAM_WEIGHT = 0.6;
/** The first sentence of a long message usually states its subject. */
const FIRST_SENTENCE_WEIGHT = 3;

export interface VocabularyEntry {
  index: number;
  inverseDocumentFrequency: number;
}
export type Vocabulary = ReadonlyMap<string, VocabularyEntry>;

export interface Terms {
  stems: string[];
  /** Adjacent stems, joined by a space. */
  bigrams: string[];
}

/** Removes the differences of case, accents, quotation marks and spacing that a keyboard causes. */
function normalizeMessage(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[’‘]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

/** The encoder reads at most 128 tokens of one input, so a message is encoded sentence by sentence. */
export function splitSentences(text: string): string[] {
  return normalizeMessage(text)
    .split(/(?<=[.?!]) /)
    .filter(Boolean);
}

/** The questions of a story occur twice in the result, because they say more about the problem than its background. */
export function extractTerms(text: string): Terms {
  const sentences = splitSentences(text);
  const questions = sentences.length > 1 ? sentences.filter((sentence) => sentence.endsWith('?')) : [];
  const tokens = [...sentences, ...questions].join(' ').replaceAll("'", '').match(TOKEN_PATTERN) ?? [];
  const stems = tokens.map((token) => stem(token));
  return { stems, bigrams: stems.slice(1).map((term, index) => `${stems[index]} ${term}`) };
}

function scaleVector(vector: SparseVector, length: number): SparseVector {
  const factor = length / (Math.hypot(...vector.map(([, value]) => value)) || 1);
  return vector.map(([index, value]) => [index, value * factor]);
}

function calculateTfIdf(terms: readonly string[], vocabulary: Vocabulary): SparseVector {
  const countByEntry = new Map<VocabularyEntry, number>();
  for (const entry of terms.flatMap((term) => vocabulary.get(term) ?? [])) {
    countByEntry.set(entry, (countByEntry.get(entry) ?? 0) + 1);
  }
  return [...countByEntry].map(([entry, count]) => [
    entry.index,
    (1 + Math.log(count)) * entry.inverseDocumentFrequency,
  ]);
}

export function createTermVector({ stems, bigrams }: Terms, vocabulary: Vocabulary): SparseVector {
  return [
    ...scaleVector(calculateTfIdf(stems, vocabulary), 1),
    ...scaleVector(calculateTfIdf(bigrams, vocabulary), BIGRAM_WEIGHT),
  ];
}

/** Returns the normalized mean of the embeddings of `text`'s sentences, in which a longer sentence weighs more. */
export function createEmbeddingVector(text: string, sentenceEmbeddings: readonly ArrayLike<number>[]): SparseVector {
  const weights = splitSentences(text).map(
    (sentence, index) => Math.sqrt(sentence.length) * (index === 0 ? FIRST_SENTENCE_WEIGHT : 1),
  );
  const sum = Array.from({ length: EMBEDDING_LENGTH }, (_, featureIndex): [number, number] => [
    featureIndex,
    calculateSum(sentenceEmbeddings.map((embedding, index) => (weights[index] ?? 0) * (embedding[featureIndex] ?? 0))),
  ]);
  return scaleVector(sum, 1);
}
