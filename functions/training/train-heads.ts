import { Matrix, solve } from 'ml-matrix';

import { calculateSum } from '@/domain/common/math';

import { encodeLinearModel, type SparseVector, type StoredLinearModel } from '../src/companion/situations/linear-model';

/** The training vectors of each class. */
export type VectorsByClass = readonly (readonly SparseVector[])[];

/**
 * Fits multinomial naive Bayes. A feature's pseudocount is `smoothing.uniform` plus `smoothing.pooled` times its mean
 * over the classes, so a common term that a class lacks by chance counts little against it. Weights are relative to a
 * feature that the class lacks.
 */
export function trainNaiveBayes(
  vectorsByClass: VectorsByClass,
  featureCount: number,
  smoothing: { uniform: number; pooled: number },
): StoredLinearModel {
  const sums = Matrix.zeros(featureCount, vectorsByClass.length);
  vectorsByClass.forEach((vectors, classIndex) => {
    for (const [featureIndex, value] of vectors.flat()) {
      sums.set(featureIndex, classIndex, sums.get(featureIndex, classIndex) + value);
    }
  });
  const pseudocounts = sums.mean('row').map((mean) => smoothing.uniform + smoothing.pooled * mean);
  const pseudocountSum = calculateSum(pseudocounts);
  const biases = sums.sum('column').map((classSum) => -Math.log1p(classSum / pseudocountSum));
  return encodeLinearModel(sums.divColumnVector(pseudocounts).log1p().to2DArray(), biases);
}

/** Fits linear discriminant analysis to vectors that list every feature. `ridge` is added to each feature's variance. */
export function trainLinearDiscriminant(vectorsByClass: VectorsByClass, ridge: number): StoredLinearModel {
  const matrices = vectorsByClass.map(
    (vectors) => new Matrix(vectors.map((vector) => vector.map(([, value]) => value))),
  );
  const means = new Matrix(matrices.map((matrix) => matrix.mean('column')));
  const residuals = new Matrix(matrices.flatMap((matrix) => matrix.center('column').to2DArray()));
  const covariance = residuals.transpose().mmul(residuals).div(residuals.rows);

  // Centring the means changes every class's logit alike, and keeps the weights small for quantization.
  const overallMean = means.mean('column');
  const centredMeans = means.clone().subRowVector(overallMean).transpose();
  const weights = solve(covariance.add(Matrix.eye(means.columns, means.columns, ridge)), centredMeans);
  const midpoints = means.addRowVector(overallMean).div(2).transpose();
  return encodeLinearModel(weights.to2DArray(), midpoints.mul(weights).neg().sum('column'));
}
