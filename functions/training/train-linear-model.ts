import seedrandom from 'seedrandom';

import {
  calculateLogits,
  calculateSoftmax,
  type LinearModel,
  type SparseVector,
} from '../src/companion/situations/linear-model';

export interface Example {
  vector: SparseVector;
  classIndex: number;
}

export interface DescentSettings {
  seed: string;
  epochCount: number;
  /** Falls linearly to 0 over the epochs. */
  learningRate: number;
  /** The share of an example's features that each step omits. */
  dropoutRate: number;
}

function shuffleExamples(examples: readonly Example[], getRandom: () => number): Example[] {
  return examples
    .map((example) => ({ example, order: getRandom() }))
    .sort((left, right) => left.order - right.order)
    .map(({ example }) => example);
}

function applyGradient(model: LinearModel, { vector, classIndex }: Example, learningRate: number): void {
  const { classCount, weights } = model;
  const errors = calculateSoftmax(calculateLogits(model, vector));
  errors[classIndex] = (errors[classIndex] ?? 0) - 1;
  for (const [featureIndex, value] of vector) {
    const offset = featureIndex * classCount;
    for (let index = 0; index < classCount; index += 1) {
      weights[offset + index] = (weights[offset + index] ?? 0) - learningRate * value * (errors[index] ?? 0);
    }
  }
}

/** Minimizes cross-entropy by stochastic gradient descent. The same arguments give the same weights. */
export function trainLinearModel(
  examples: readonly Example[],
  { featureCount, classCount }: { featureCount: number; classCount: number },
  { seed, epochCount, learningRate, dropoutRate }: DescentSettings,
): LinearModel {
  const getRandom = seedrandom(seed);
  const model = { classCount, weights: new Float32Array(featureCount * classCount) };
  for (let epochIndex = 0; epochIndex < epochCount; epochIndex += 1) {
    for (const example of shuffleExamples(examples, getRandom)) {
      const vector: SparseVector = example.vector
        .filter(() => getRandom() >= dropoutRate)
        .map(([featureIndex, value]) => [featureIndex, value / (1 - dropoutRate)]);
      applyGradient(model, { ...example, vector }, learningRate * (1 - epochIndex / epochCount));
    }
  }
  return model;
}
