import { calculateSum } from '@/domain/common/math';

import { createEmbeddingVector, createTermVector, extractTerms, type Vocabulary } from './features';
import { calculateSoftmax, LinearModel, type StoredLinearModel } from './linear-model';

/** Between the weights that minimized the log loss on held-out training stories and on human-written questions. */
const LOGIT_WEIGHTS = { term: 1, embedding: 0.25, prior: 0.7 };
/** Replaces `LOGIT_WEIGHTS.term` without embeddings, whose head otherwise repeats part of the terms' evidence. */
const TERM_ONLY_WEIGHT = 1.2;

/** The probability of each situation ID, of `off-topic` and of `follow-up`. */
export type Classification = ReadonlyMap<string, number>;

/** What `npm run train:companion` writes. */
export interface StoredModel {
  /** Identifies the messages, features, settings and encoder from which the weights were trained. */
  inputHash: string;
  classIds: string[];
  /** The number of training messages of each class, which is its prior. */
  messageCounts: number[];
  terms: string[];
  inverseDocumentFrequencies: number[];
  termHead: StoredLinearModel;
  embeddingHead: StoredLinearModel;
}

/** Adds the logits of naive Bayes on a message's terms and of a linear discriminant on its embedding. */
export class SituationModel {
  private readonly vocabulary: Vocabulary;
  private readonly termHead: LinearModel;
  private readonly embeddingHead: LinearModel;

  constructor(private readonly stored: StoredModel) {
    this.vocabulary = new Map(
      stored.terms.map((term, index) => [
        term,
        { index, inverseDocumentFrequency: stored.inverseDocumentFrequencies[index] ?? 0 },
      ]),
    );
    this.termHead = new LinearModel(stored.termHead);
    this.embeddingHead = new LinearModel(stored.embeddingHead);
  }

  /** With no `sentenceEmbeddings`, only the term head is used. */
  classifyText(text: string, sentenceEmbeddings: readonly ArrayLike<number>[] = []): Classification {
    const { classIds, messageCounts } = this.stored;
    const termVector = createTermVector(extractTerms(text), this.vocabulary);
    // A bias of the term head is the log probability of a term that the class lacks, so it applies once per term.
    const termLogits = this.termHead.calculateLogits(termVector, calculateSum(termVector.map(([, value]) => value)));
    const hasEmbeddings = sentenceEmbeddings.length > 0;
    const termWeight = hasEmbeddings ? LOGIT_WEIGHTS.term : TERM_ONLY_WEIGHT;
    const embeddingLogits = hasEmbeddings
      ? this.embeddingHead.calculateLogits(createEmbeddingVector(text, sentenceEmbeddings))
      : [];
    const probabilities = calculateSoftmax(
      termLogits.map(
        (termLogit, index) =>
          termWeight * termLogit +
          LOGIT_WEIGHTS.embedding * (embeddingLogits[index] ?? 0) +
          LOGIT_WEIGHTS.prior * Math.log(messageCounts[index] ?? 1),
      ),
    );
    return new Map(classIds.map((classId, index) => [classId, probabilities[index] ?? 0]));
  }
}
