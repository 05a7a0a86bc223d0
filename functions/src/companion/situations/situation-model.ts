import { createEmbeddingVector, createTermVector, extractTerms, type Vocabulary } from './features';
import { calculateLogits, calculateSoftmax, decodeWeights, type LinearModel } from './linear-model';

/** The weight of the embedding head's logits against the term head's, from cross-validation. */
const EMBEDDING_HEAD_WEIGHT = 0.63;

/** The probability of each situation ID, of `off-topic` and of `follow-up`. */
export type Classification = ReadonlyMap<string, number>;

/** What `npm run train:companion` writes. */
export interface StoredModel {
  /** Identifies the messages, features, settings and encoder from which the weights were trained. */
  inputHash: string;
  classIds: string[];
  terms: string[];
  inverseDocumentFrequencies: number[];
  meanEmbedding: number[];
  termWeights: string;
  embeddingWeights: string;
}

/** Two softmax regressions whose logits are added: one on a message's terms and one on its embedding. */
export class SituationModel {
  private readonly vocabulary: Vocabulary;
  private readonly termHead: LinearModel;
  private readonly embeddingHead: LinearModel;

  constructor(private readonly stored: StoredModel) {
    const classCount = stored.classIds.length;
    this.vocabulary = new Map(
      stored.terms.map((term, index) => [
        term,
        { index, inverseDocumentFrequency: stored.inverseDocumentFrequencies[index] ?? 0 },
      ]),
    );
    this.termHead = { classCount, weights: decodeWeights(stored.termWeights) };
    this.embeddingHead = { classCount, weights: decodeWeights(stored.embeddingWeights) };
  }

  /** With no `sentenceEmbeddings`, only the term head is used. */
  classifyText(text: string, sentenceEmbeddings: readonly ArrayLike<number>[] = []): Classification {
    const { classIds, meanEmbedding } = this.stored;
    const embeddingVector =
      sentenceEmbeddings.length > 0 ? createEmbeddingVector(sentenceEmbeddings, meanEmbedding) : [];
    const embeddingLogits = calculateLogits(this.embeddingHead, embeddingVector);
    const logits = calculateLogits(this.termHead, createTermVector(extractTerms(text), this.vocabulary)).map(
      (logit, index) => logit + EMBEDDING_HEAD_WEIGHT * (embeddingLogits[index] ?? 0),
    );
    const probabilities = calculateSoftmax(logits);
    return new Map(classIds.map((classId, index) => [classId, probabilities[index] ?? 0]));
  }
}
