import { gunzipSync, gzipSync } from 'node:zlib';

import { calculateSum } from '@/domain/common/math';

const MAX_STORED_WEIGHT = 127;

export type SparseVector = [featureIndex: number, value: number][];

export interface StoredLinearModel {
  /** Gzipped signed bytes in base64. A feature's weight for a class is at `featureIndex * classCount + classIndex`. */
  weights: string;
  /** The weight that a byte of 1 stands for. */
  weightStep: number;
  /** One for each class. */
  biases: number[];
}

/** `weightRows` has a row for each feature and a column for each class. */
export function encodeLinearModel(weightRows: readonly number[][], biases: number[]): StoredLinearModel {
  const weights = weightRows.flat();
  const weightStep = weights.reduce((maximum, weight) => Math.max(maximum, Math.abs(weight)), 0) / MAX_STORED_WEIGHT;
  const bytes = Int8Array.from(weights, (weight) => Math.round(weight / weightStep));
  return { weights: gzipSync(bytes).toString('base64'), weightStep, biases };
}

export class LinearModel {
  private readonly weights: Int8Array;

  constructor(private readonly stored: StoredLinearModel) {
    this.weights = new Int8Array(gunzipSync(Buffer.from(stored.weights, 'base64')));
  }

  /** Returns, for each class, the product of `vector` and its weights, plus `biasFactor` times its bias. */
  calculateLogits(vector: SparseVector, biasFactor = 1): number[] {
    const { biases, weightStep } = this.stored;
    const classCount = biases.length;
    const products = new Float64Array(classCount);
    for (const [featureIndex, value] of vector) {
      const offset = featureIndex * classCount;
      for (let classIndex = 0; classIndex < classCount; classIndex += 1) {
        products[classIndex] = (products[classIndex] ?? 0) + value * (this.weights[offset + classIndex] ?? 0);
      }
    }
    return biases.map((bias, classIndex) => weightStep * (products[classIndex] ?? 0) + biasFactor * bias);
  }
}

export function calculateSoftmax(logits: readonly number[]): number[] {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const total = calculateSum(exponentials);
  return exponentials.map((value) => value / total);
}
