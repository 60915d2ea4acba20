export function computeDotProduct(left: Float64Array, right: Float64Array): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) sum += left[index] * right[index];
  return sum;
}

/** Adds `scale * source` to `target`, over the length of `target`. */
export function addScaled(target: Float64Array, source: ArrayLike<number>, scale: number): void {
  for (let index = 0; index < target.length; index++) target[index] += scale * source[index];
}

export function normalizeVector(vector: Float64Array): Float64Array {
  const norm = Math.sqrt(computeDotProduct(vector, vector));
  return vector.map((value) => value / norm);
}

/** Scales `vector` so that its largest magnitude is 127, and rounds it. */
export function quantizeVector(vector: Float64Array): Int8Array {
  const maxMagnitude = Math.max(...vector.map(Math.abs));
  return new Int8Array(vector.map((value) => Math.round((127 * value) / maxMagnitude)));
}
