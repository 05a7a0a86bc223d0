import { gunzipSync, gzipSync } from 'node:zlib';

import { calculateSum, clampNumber } from '@/domain/common/math';

/** Weights are stored as signed bytes in this unit. */
const WEIGHT_STEP = 0.2;
const MAX_STORED_WEIGHT = 127;

export type SparseVector = [featureIndex: number, value: number][];

/** A softmax regression. The weight of a feature for a class is at `featureIndex * classCount + classIndex`. */
export interface LinearModel {
  classCount: number;
  weights: Float32Array;
}

export function calculateLogits({ classCount, weights }: LinearModel, vector: SparseVector): Float64Array {
  const logits = new Float64Array(classCount);
  for (const [featureIndex, value] of vector) {
    const offset = featureIndex * classCount;
    for (let classIndex = 0; classIndex < classCount; classIndex += 1) {
      logits[classIndex] = (logits[classIndex] ?? 0) + value * (weights[offset + classIndex] ?? 0);
    }
  }
  return logits;
}

export function calculateSoftmax(logits: Float64Array): Float64Array {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const total = calculateSum([...exponentials]);
  return exponentials.map((value) => value / total);
}

export function encodeWeights(weights: Float32Array): string {
  const bytes = Int8Array.from(weights, (weight) =>
    clampNumber(Math.round(weight / WEIGHT_STEP), -MAX_STORED_WEIGHT, MAX_STORED_WEIGHT),
  );
  return gzipSync(bytes).toString('base64');
}

export function decodeWeights(base64: string): Float32Array {
  const weights = new Float32Array(new Int8Array(gunzipSync(Buffer.from(base64, 'base64'))));
  // `map` takes five times as long for these millions of weights, and an instance's first answer waits for them.
  for (let index = 0; index < weights.length; index += 1) weights[index] = (weights[index] ?? 0) * WEIGHT_STEP;
  return weights;
}
