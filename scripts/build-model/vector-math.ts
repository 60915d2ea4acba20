export function computeDotProduct(left: ArrayLike<number>, right: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) sum += left[index] * right[index];
  return sum;
}

/** Adds `scale * source` to `target`, over the length of `target`. */
export function addScaled(target: Float64Array, source: ArrayLike<number>, scale: number): void {
  for (let index = 0; index < target.length; index++) target[index] += scale * source[index];
}

export function computeNorm(vector: ArrayLike<number>): number {
  return Math.sqrt(computeDotProduct(vector, vector));
}

export function normalizeVector(vector: Float64Array): Float64Array {
  const norm = computeNorm(vector);
  return vector.map((value) => value / norm);
}

/** Returns `scale * vector`, rounded and clamped to int8. */
export function quantizeVector(vector: Float64Array, scale: number): Int8Array {
  return new Int8Array(vector.map((value) => Math.max(-127, Math.min(127, Math.round(scale * value)))));
}
