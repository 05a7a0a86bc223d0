import { Matrix, solve } from 'ml-matrix';

import { encodeLinearModel, type SparseVector, type StoredLinearModel } from '../src/companion/situations/linear-model';

/** The training vectors of each class. */
export type VectorsByClass = readonly (readonly SparseVector[])[];

/** Fits multinomial naive Bayes with additive `smoothing`. Weights are relative to a feature that the class lacks. */
export function trainNaiveBayes(
  vectorsByClass: VectorsByClass,
  featureCount: number,
  smoothing: number,
): StoredLinearModel {
  const sums = Matrix.zeros(featureCount, vectorsByClass.length);
  vectorsByClass.forEach((vectors, classIndex) => {
    for (const [featureIndex, value] of vectors.flat()) {
      sums.set(featureIndex, classIndex, sums.get(featureIndex, classIndex) + value);
    }
  });
  const biases = sums.sum('column').map((total) => Math.log(smoothing / (total + smoothing * featureCount)));
  return encodeLinearModel(Matrix.div(sums, smoothing).log1p().to2DArray(), biases);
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
