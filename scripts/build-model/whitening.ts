import { addScaled, computeDotProduct } from './vector-math';

/** Row `i` has `i + 1` values. */
type LowerTriangularMatrix = Float64Array[];

function computeMean(vectors: readonly Float64Array[]): Float64Array {
  const mean = new Float64Array(vectors[0].length);
  for (const vector of vectors) addScaled(mean, vector, 1 / vectors.length);
  return mean;
}

function computeCovariance(centeredVectors: readonly Float64Array[]): LowerTriangularMatrix {
  const rows = Array.from(centeredVectors[0], (_, index) => new Float64Array(index + 1));
  for (const vector of centeredVectors) {
    rows.forEach((row, index) => addScaled(row, vector, vector[index] / centeredVectors.length));
  }
  return rows;
}

/** Solves `matrix * x = values` for the first `matrix.length` values, by forward substitution. */
function solveLowerTriangular(matrix: LowerTriangularMatrix, values: Float64Array): Float64Array {
  const solution = new Float64Array(matrix.length);
  matrix.forEach((row, index) => {
    solution[index] = (values[index] - computeDotProduct(row, solution)) / row[index];
  });
  return solution;
}

function computeCholeskyFactor(covariance: LowerTriangularMatrix): LowerTriangularMatrix {
  const factor: LowerTriangularMatrix = [];
  covariance.forEach((row, index) => {
    const offDiagonal = solveLowerTriangular(factor, row);
    const diagonal = Math.sqrt(row[index] - computeDotProduct(offDiagonal, offDiagonal));
    factor.push(Float64Array.of(...offDiagonal, diagonal));
  });
  return factor;
}

/** Returns the affine map that gives `samples` a zero mean and an identity covariance. */
export function fitWhitening(samples: readonly Float64Array[]): (vector: Float64Array) => Float64Array {
  const mean = computeMean(samples);
  const centerVector = (vector: Float64Array): Float64Array =>
    vector.map((value, index) => value - mean[index]);
  const factor = computeCholeskyFactor(computeCovariance(samples.map(centerVector)));
  return (vector) => solveLowerTriangular(factor, centerVector(vector));
}
